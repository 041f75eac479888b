import { StyleSheet } from 'react-native';

import { Column, Deferred, Dot, ListGroup, Row, Text } from '@/components/ui';
import { spacing, useIsLargeText, type ColorName, type Tone } from '@/theme';

export interface TableRow {
  label: string;
  /** One for each column. */
  values: readonly string[];
  /** Shown below the label, such as the difference between the columns. */
  note?: { text: string; color: ColorName };
  tone?: Tone;
  isTotal?: boolean;
}

interface ComparisonTableProps {
  columns: readonly string[];
  rows: readonly TableRow[];
}

/** Figures side by side. Where a label would not fit beside them, it moves to a line of its own. */
export function ComparisonTable({ columns, rows }: ComparisonTableProps) {
  const isStacked = useIsLargeText() || columns.length > 2;
  const cellStyle = isStacked ? styles.stackedCell : styles.cell;
  const align = isStacked ? 'center' : 'right';
  return (
    <Deferred>
      <ListGroup>
        <Row aria-hidden gap={spacing.sm} justify="flex-end" align="flex-end" style={styles.row}>
          {columns.map((column, index) => (
            <Text
              key={index}
              variant="label"
              weight="semibold"
              color="textMuted"
              align={align}
              style={cellStyle}
            >
              {column}
            </Text>
          ))}
        </Row>
        {rows.map(({ label, values, note, tone, isTotal }) => (
          <Row
            key={label}
            accessible
            role="group"
            aria-label={[label, ...values.map((value, index) => `${columns[index]} ${value}`), note?.text]
              .filter(Boolean)
              .join(', ')}
            wrap={isStacked}
            gap={spacing.sm}
            style={styles.row}
          >
            <Column gap={0} fill={!isStacked} style={isStacked && styles.stackedLabel}>
              <Row gap={6}>
                {tone && <Dot tone={tone} />}
                <Text
                  variant="caption"
                  weight={isTotal ? 'semibold' : 'regular'}
                  color={isStacked && !isTotal ? 'textMuted' : 'text'}
                  style={styles.label}
                >
                  {label}
                </Text>
              </Row>
              {note && (
                <Text variant="label" color={note.color} style={tone && styles.indentedNote}>
                  {note.text}
                </Text>
              )}
            </Column>
            {values.map((value, index) => (
              <Text
                key={index}
                variant="caption"
                weight={isTotal ? 'bold' : 'medium'}
                align={align}
                style={cellStyle}
              >
                {value}
              </Text>
            ))}
          </Row>
        ))}
      </ListGroup>
    </Deferred>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, rowGap: spacing.xs },
  label: { flexShrink: 1 },
  indentedNote: { marginLeft: 14 },
  cell: { width: '25%', minWidth: 76 },
  stackedLabel: { width: '100%' },
  stackedCell: { flex: 1 },
});
