import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { radii, spacing, useTheme } from '@/theme';

import { getFill, type ChartTone } from './chart-tone';

export interface LegendItem {
  label: string;
  valueText: string;
  tone: ChartTone;
  /** For a reference line. */
  isLine?: boolean;
}

/** A chart's legend with the value of each series at the selected item. */
export function ValueLegend({ items }: { items: readonly LegendItem[] }) {
  const { colors } = useTheme();
  return (
    <Column gap={6}>
      {items.map(({ label, valueText, tone, isLine }) => (
        <Row key={label} gap={spacing.sm} accessible role="group" aria-label={`${label}, ${valueText}`}>
          <View style={[styles.swatch, isLine && styles.line, { backgroundColor: getFill(colors, tone) }]} />
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Text variant="strong">{valueText}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  line: { height: 2 },
  label: { flex: 1 },
});
