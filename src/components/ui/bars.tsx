import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, spacing, useTheme, type ColorName, type Tone } from '@/theme';

import { Dot } from './icon';
import { Row } from './layout';
import { Text } from './text';

const ANIMATION = { duration: 240 };

function BarSegment({ share, color }: { share: number; color?: ColorName }) {
  const { colors } = useTheme();
  const sizeStyle = useAnimatedStyle(() => ({ flexGrow: withTiming(share * 100, ANIMATION) }));
  return (
    <Animated.View
      style={[color && styles.segment, color && { backgroundColor: colors[color] }, sizeStyle]}
    />
  );
}

interface ProgressBarProps {
  /** 0 to 1; a value outside the range is clamped. */
  fraction: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, accessibilityLabel, tone = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const share = Math.min(1, Math.max(0, fraction || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {share > 0 && <BarSegment share={share} color={`${tone}Fill`} />}
      <BarSegment share={1 - share} />
    </View>
  );
}

interface StackedBarProps {
  segments: readonly { label: string; value: number; tone: Tone }[];
  /** The text summary of the chart. */
  accessibilityLabel: string;
}

/** Shows each positive value as its share of the total. */
export function StackedBar({ segments, accessibilityLabel }: StackedBarProps) {
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const total = visibleSegments.reduce((sum, segment) => sum + segment.value, 0);
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.stack}>
      {visibleSegments.map((segment) => (
        <BarSegment key={segment.label} share={segment.value / total} color={`${segment.tone}Fill`} />
      ))}
    </View>
  );
}

export function Legend({ items }: { items: readonly { label: string; tone: Tone }[] }) {
  return (
    <Row wrap style={{ rowGap: spacing.xs }}>
      {items.map((item) => (
        <Row key={item.label} gap={5}>
          <Dot tone={item.tone} />
          <Text variant="label" weight="regular" color="textMuted">
            {item.label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface SegmentedProgressProps {
  segmentCount: number;
  /** Counted from 1. */
  currentSegment: number;
  currentColor?: ColorName;
  thickness?: number;
}

/** Decorative: the text beside it states the position. */
export function SegmentedProgress({
  segmentCount,
  currentSegment,
  currentColor = 'primary',
  thickness = 8,
}: SegmentedProgressProps) {
  const { colors } = useTheme();

  function getSegmentColor(segment: number) {
    if (segment === currentSegment) return colors[currentColor];
    return segment < currentSegment ? colors.primary : colors.border;
  }

  return (
    <Row gap={3} aria-hidden>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[styles.step, { height: thickness, backgroundColor: getSegmentColor(index + 1) }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: radii.pill },
  stack: { flexDirection: 'row', height: 10, gap: 2 },
  segment: { minWidth: 6, borderRadius: radii.pill },
  step: { flex: 1, borderRadius: radii.pill },
});
