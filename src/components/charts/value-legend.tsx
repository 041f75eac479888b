import { StyleSheet } from 'react-native';

import { Column, Dot, Row, Text } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

/** A chart's legend with the value of each series at the selected item. */
export function ValueLegend({
  items,
}: {
  items: readonly { label: string; valueText: string; tone: Tone }[];
}) {
  return (
    <Column gap={6}>
      {items.map(({ label, valueText, tone }) => (
        <Row key={label} gap={spacing.sm} accessible role="group" aria-label={`${label}, ${valueText}`}>
          <Dot tone={tone} />
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Text variant="strong">{valueText}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
