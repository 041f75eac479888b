import { G, Line, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ChartFrame, type ChartProps, type Plot } from './chart-frame';
import { getFill, type ChartTone } from './chart-tone';
import { createRoundedRectanglePath } from './rounded-rectangle';
import { sampleEvenly } from './scale';

const MAXIMUM_LABEL_COUNT = 6;
const MAXIMUM_COLUMN_WIDTH = 32;
const COLUMN_WIDTH_FRACTION = 0.72;
const UNSELECTED_OPACITY = 0.62;

interface ChartColumn {
  /** Adjacent columns with the same label, such as a month, are labelled once. */
  label: string;
  /** Stacked from the bottom, in the order of `tones`. */
  values: readonly number[];
}

interface ColumnChartProps extends ChartProps {
  columns: readonly ChartColumn[];
  tones: readonly ChartTone[];
  /** A dashed horizontal line, such as a goal. */
  reference?: { value: number; tone: ChartTone };
}

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function ColumnChart({ columns, tones, reference, ...frameProps }: ColumnChartProps) {
  const { colors } = useTheme();
  const getFraction = (index: number) => (index + 0.5) / columns.length;
  const distinctLabels = columns
    .map((column, index) => ({ fraction: getFraction(index), text: column.label }))
    .filter(({ text }, index) => text !== columns[index - 1]?.label);

  /** The outline of one tone's part of a column; empty when that part has no height. */
  function getSegmentPath(plot: Plot, columnIndex: number, toneIndex: number): string {
    const values = columns[columnIndex]?.values ?? [];
    const width = Math.min(MAXIMUM_COLUMN_WIDTH, (plot.width / columns.length) * COLUMN_WIDTH_FRACTION);
    const top = plot.getY(sumValues(values.slice(0, toneIndex + 1)));
    const height = plot.getY(sumValues(values.slice(0, toneIndex))) - top;
    if (height <= 0) return '';
    const left = plot.getX(getFraction(columnIndex)) - width / 2;
    return createRoundedRectanglePath(
      { left, top, width, height: Math.max(1, height - 1) },
      Math.min(4, width / 4),
    );
  }

  // Every SVG element is a native view, so all the segments of a tone share one path.
  function renderPlot(plot: Plot) {
    return (
      <>
        {tones.map((tone, toneIndex) => (
          <G key={toneIndex} fill={getFill(colors, tone)}>
            <Path
              d={columns.map((_, columnIndex) => getSegmentPath(plot, columnIndex, toneIndex)).join('')}
              fillOpacity={UNSELECTED_OPACITY}
            />
            <Path d={getSegmentPath(plot, frameProps.selectedIndex, toneIndex)} />
          </G>
        ))}
        {reference && (
          <Line
            x1={plot.getX(0)}
            x2={plot.getX(1)}
            y1={plot.getY(reference.value)}
            y2={plot.getY(reference.value)}
            stroke={getFill(colors, reference.tone)}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        )}
      </>
    );
  }

  return (
    <ChartFrame
      {...frameProps}
      itemCount={columns.length}
      getIndexAt={(fraction) => Math.floor(fraction * columns.length)}
      minimumValue={0}
      maximumValue={Math.max(reference?.value ?? 0, ...columns.map((column) => sumValues(column.values)))}
      axisLabels={sampleEvenly(distinctLabels, MAXIMUM_LABEL_COUNT)}
      renderPlot={renderPlot}
    />
  );
}
