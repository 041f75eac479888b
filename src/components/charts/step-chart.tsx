import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ChartFrame, type AxisLabel, type ChartProps, type Plot } from './chart-frame';
import { SelectionMarker } from './selection-marker';

/** The space below the lowest value and above the highest, as fractions of the values' range. */
const PADDING = { below: 0.2, above: 0.05 };
const MINIMUM_RANGE_FRACTION = 0.1;

interface StepPoint {
  fraction: number;
  value: number;
  isHighlighted?: boolean;
}

interface StepChartProps extends ChartProps {
  /** In order of `fraction`. Each value holds until the next point. */
  points: readonly StepPoint[];
  axisLabels: readonly AxisLabel[];
}

export function StepChart({ points, ...frameProps }: StepChartProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const values = points.map((point) => point.value);
  const lowestValue = Math.min(...values);
  const highestValue = Math.max(...values);
  const range = Math.max(highestValue - lowestValue, highestValue * MINIMUM_RANGE_FRACTION);
  const selectedPoint = points[frameProps.selectedIndex];

  function renderPlot(plot: Plot) {
    const linePath = `${points
      .map(({ fraction, value }, index) =>
        index === 0
          ? `M${plot.getX(fraction)} ${plot.getY(value)}`
          : `H${plot.getX(fraction)}V${plot.getY(value)}`,
      )
      .join('')}H${plot.getX(1)}`;
    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accentFill} stopOpacity={0.4} />
            <Stop offset="1" stopColor={colors.accentFill} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${linePath}V${plot.bottom}H${plot.getX(0)}Z`} fill={`url(#${gradientId})`} />
        <Path d={linePath} fill="none" stroke={colors.accentFill} strokeWidth={2.5} strokeLinejoin="round" />
        {points
          .filter((point) => point.isHighlighted)
          .map(({ fraction, value }) => (
            <Circle
              key={fraction}
              cx={plot.getX(fraction)}
              cy={plot.getY(value)}
              r={5}
              fill={colors.successFill}
              stroke={colors.hero}
              strokeWidth={2}
            />
          ))}
        {selectedPoint && (
          <SelectionMarker
            plot={plot}
            fraction={selectedPoint.fraction}
            points={[
              { value: selectedPoint.value, tone: selectedPoint.isHighlighted ? 'success' : 'accent' },
            ]}
          />
        )}
      </>
    );
  }

  return (
    <ChartFrame
      {...frameProps}
      itemCount={points.length}
      getIndexAt={(fraction) => points.findLastIndex((point) => point.fraction <= fraction)}
      minimumValue={Math.max(0, lowestValue - range * PADDING.below)}
      maximumValue={lowestValue + range * (1 + PADDING.above)}
      renderPlot={renderPlot}
    />
  );
}
