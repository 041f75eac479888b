import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Text as SvgText } from 'react-native-svg';

import { Deferred } from '@/components/ui';
import { playSelectionHaptic } from '@/services/haptics';
import { fontFamilies, useTheme } from '@/theme';

import { clamp, listValueTicks } from './scale';

const HEIGHT = 172;
const MARGIN = { top: 10, right: 8, bottom: 24, left: 46 };
const AXIS_LABEL_BASELINE = HEIGHT - 4;
const LABEL_FONT_SIZE = 11;
const LABEL_HALF_WIDTH = 18;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Converts chart data to drawing coordinates. A `fraction` is 0 at the plot's left edge and 1 at its right edge. */
export interface Plot {
  getX: (fraction: number) => number;
  getY: (value: number) => number;
  top: number;
  bottom: number;
  width: number;
}

export interface AxisLabel {
  fraction: number;
  text: string;
}

/** The props that every chart passes on to its frame. */
export interface ChartProps {
  /** The text summary of the chart. */
  accessibilityLabel: string;
  /** Describes the selected item to a screen reader. */
  selectionText: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
  formatValue: (value: number) => string;
  /** Names the horizontal axis when its labels are bare numbers. */
  axisTitle?: string;
}

interface ChartFrameProps extends ChartProps {
  itemCount: number;
  getIndexAt: (fraction: number) => number;
  minimumValue: number;
  maximumValue: number;
  axisLabels: readonly AxisLabel[];
  renderPlot: (plot: Plot) => ReactNode;
}

function Drawing({
  plot,
  width,
  minimumValue,
  maximumValue,
  ...props
}: ChartFrameProps & { plot: Plot; width: number }) {
  const { colors } = useTheme();
  const labelStyle = { fill: colors.textMuted, fontFamily: fontFamilies.regular, fontSize: LABEL_FONT_SIZE };
  return (
    <Svg width={width} height={HEIGHT}>
      {listValueTicks(minimumValue, maximumValue).map((value) => (
        <Fragment key={value}>
          <Line
            x1={plot.getX(0)}
            x2={plot.getX(1)}
            y1={plot.getY(value)}
            y2={plot.getY(value)}
            stroke={colors.heroBorder}
            strokeDasharray="3 4"
          />
          <SvgText x={0} y={plot.getY(value) + LABEL_FONT_SIZE / 3} {...labelStyle}>
            {props.formatValue(value)}
          </SvgText>
        </Fragment>
      ))}
      {props.axisTitle !== undefined && (
        <SvgText x={0} y={AXIS_LABEL_BASELINE} {...labelStyle} fontFamily={fontFamilies.semibold}>
          {props.axisTitle}
        </SvgText>
      )}
      {props.axisLabels.map(({ fraction, text }) => (
        <SvgText
          key={fraction}
          x={Math.min(plot.getX(fraction), width - LABEL_HALF_WIDTH)}
          y={AXIS_LABEL_BASELINE}
          textAnchor="middle"
          {...labelStyle}
        >
          {text}
        </SvgText>
      ))}
      {props.renderPlot(plot)}
    </Svg>
  );
}

function SelectableChart(props: ChartFrameProps) {
  const { selectedIndex, itemCount, minimumValue, maximumValue } = props;
  const [width, setWidth] = useState(0);

  const plotWidth = width - MARGIN.left - MARGIN.right;
  const bottom = HEIGHT - MARGIN.bottom;
  const plot: Plot = {
    getX: (fraction) => MARGIN.left + fraction * plotWidth,
    getY: (value) =>
      bottom - ((value - minimumValue) / (maximumValue - minimumValue || 1)) * (bottom - MARGIN.top),
    top: MARGIN.top,
    bottom,
    width: plotWidth,
  };

  function selectIndex(index: number) {
    const validIndex = clamp(index, 0, itemCount - 1);
    if (validIndex === selectedIndex) return;
    playSelectionHaptic();
    props.onSelect(validIndex);
  }

  function selectAtTouch({ x }: { x: number }) {
    selectIndex(props.getIndexAt(clamp((x - MARGIN.left) / plotWidth, 0, 1)));
  }

  // A vertical drag fails the pan, so the screen still scrolls from the chart.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('chart-pan')
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .runOnJS(true)
      .onUpdate(selectAtTouch),
    Gesture.Tap().runOnJS(true).onEnd(selectAtTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS maps only this spelling, not role="slider", to its adjustable trait.
        accessibilityRole="adjustable"
        aria-label={props.accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={itemCount - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={props.selectionText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={(event) =>
          selectIndex(selectedIndex + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height: HEIGHT }}
      >
        <Deferred>{plotWidth > 0 && <Drawing {...props} plot={plot} width={width} />}</Deferred>
      </View>
    </GestureDetector>
  );
}

/** Draws the axes, and selects an item by tap, horizontal drag or a screen reader's adjust gesture. */
export function ChartFrame(props: ChartFrameProps) {
  return (
    <Deferred>
      <SelectableChart {...props} />
    </Deferred>
  );
}
