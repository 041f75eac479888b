import { StyleSheet, View } from 'react-native';

import { Column, Deferred, Legend, Row, StackedBar, Text } from '@/components/ui';
import type { Tone } from '@/theme';

interface ComparisonBar {
  label: string;
  valueText: string;
  /** In the order of `parts`. */
  values: readonly number[];
}

interface ComparisonBarsProps {
  bars: readonly ComparisonBar[];
  parts: readonly { label: string; tone: Tone }[];
}

/** Labelled stacked bars on one scale, with a legend of the parts that occur. */
export function ComparisonBars({ bars, parts }: ComparisonBarsProps) {
  const getTotal = ({ values }: ComparisonBar) =>
    values.reduce((total, value) => total + Math.max(0, value), 0);
  const largestTotal = Math.max(1, ...bars.map(getTotal));
  const visibleParts = parts.filter((_, index) => bars.some((bar) => (bar.values[index] ?? 0) > 0));
  return (
    <Deferred>
      <Column>
        {bars.map((bar, barIndex) => (
          <Column key={barIndex} gap={6}>
            <Row justify="space-between" aria-hidden>
              <Text variant="caption" color="textMuted" style={styles.label}>
                {bar.label}
              </Text>
              <Text variant="strong">{bar.valueText}</Text>
            </Row>
            <View style={{ width: `${(100 * getTotal(bar)) / largestTotal}%` }}>
              <StackedBar
                accessibilityLabel={`${bar.label}, ${bar.valueText}`}
                segments={parts.map((part, index) => ({ ...part, value: bar.values[index] ?? 0 }))}
              />
            </View>
          </Column>
        ))}
        {visibleParts.length > 1 && <Legend items={visibleParts} />}
      </Column>
    </Deferred>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
