import { Polyline } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ChartFrame, type ChartProps, type Plot } from './chart-frame';
import { getFill, type ChartTone } from './chart-tone';
import { sampleEvenly } from './scale';
import { SelectionMarker } from './selection-marker';

const MAXIMUM_LABEL_COUNT = 6;

interface LineChartProps extends ChartProps {
  /** One for each index of a series' `values`. */
  labels: readonly string[];
  series: readonly { tone: ChartTone; values: readonly number[]; isDashed?: boolean }[];
}

export function LineChart({ labels, series, ...frameProps }: LineChartProps) {
  const { colors } = useTheme();
  const { selectedIndex } = frameProps;
  const lastIndex = Math.max(1, labels.length - 1);

  function renderPlot(plot: Plot) {
    return (
      <>
        {series.map(({ tone, values, isDashed }) => (
          <Polyline
            strokeDasharray={isDashed ? '6 4' : undefined}
            key={tone}
            points={values
              .map((value, index) => `${plot.getX(index / lastIndex)},${plot.getY(value)}`)
              .join(' ')}
            fill="none"
            stroke={getFill(colors, tone)}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        ))}
        <SelectionMarker
          plot={plot}
          fraction={selectedIndex / lastIndex}
          points={series.map(({ tone, values }) => ({ tone, value: values[selectedIndex] ?? 0 }))}
        />
      </>
    );
  }

  return (
    <ChartFrame
      {...frameProps}
      itemCount={labels.length}
      getIndexAt={(fraction) => Math.round(fraction * lastIndex)}
      minimumValue={0}
      maximumValue={Math.max(...series.flatMap(({ values }) => values))}
      axisLabels={sampleEvenly(
        labels.map((text, index) => ({ fraction: index / lastIndex, text })),
        MAXIMUM_LABEL_COUNT,
      )}
      renderPlot={renderPlot}
    />
  );
}
