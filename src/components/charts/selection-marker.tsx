import { Circle, Line } from 'react-native-svg';

import { useTheme } from '@/theme';

import type { Plot } from './chart-frame';
import { getFill, type ChartTone } from './chart-tone';

interface SelectionMarkerProps {
  plot: Plot;
  fraction: number;
  points: readonly { value: number; tone: ChartTone }[];
}

/** A vertical line with a dot on each series. */
export function SelectionMarker({ plot, fraction, points }: SelectionMarkerProps) {
  const { colors } = useTheme();
  const x = plot.getX(fraction);
  return (
    <>
      <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.textMuted} strokeOpacity={0.5} />
      {points.map(({ value, tone }) => (
        <Circle
          key={tone}
          cx={x}
          cy={plot.getY(value)}
          r={6}
          fill={getFill(colors, tone)}
          stroke={colors.hero}
          strokeWidth={2}
        />
      ))}
    </>
  );
}
