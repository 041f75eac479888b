import { View } from 'react-native';

import { formatAmount, formatMoney, formatMoneyChange } from '@/components/format';
import { Card, Column, Divider, Row, Text } from '@/components/ui';
import type { Cents } from '@/domain/money/cents';
import type { ComparisonRow, StatementComparison } from '@/domain/statement/compare-statement';
import { createStyles, radii, spacing, useIsLargeText } from '@/theme';

import { getRowLabel } from '../line-texts';

interface TableRowProps {
  label: string;
  row: Omit<ComparisonRow, 'code'>;
  isTotal?: boolean;
}

function TableRow({
  label,
  row: { statementAmount, estimateAmount, difference, isDifferent },
  isTotal,
}: TableRowProps) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const cellStyle = isStacked ? styles.flexibleCell : styles.cell;
  const weight = isTotal || isDifferent ? 'semibold' : 'regular';
  const formatCell = (amount: Cents | undefined) => (amount === undefined ? '—' : formatAmount(amount));
  const formatSpoken = (amount: Cents | undefined) => (amount === undefined ? 'none' : formatMoney(amount));
  const verdict = isDifferent ? `differs by ${formatMoneyChange(difference)}` : 'matches';
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}, statement ${formatSpoken(statementAmount)}, estimate ${formatSpoken(estimateAmount)}, ${verdict}`}
      gap={spacing.xs}
      wrap={isStacked}
      style={[styles.row, isDifferent && !isTotal && styles.highlightedRow]}
    >
      <Column gap={0} fill={!isStacked} style={isStacked && styles.stackedLabel}>
        <Text variant="caption" weight={weight}>
          {label}
        </Text>
        {isDifferent && (
          <Text variant="label" weight="semibold" color="warning">
            {formatMoneyChange(difference)}
          </Text>
        )}
      </Column>
      <Text variant="caption" weight={weight} align="right" style={cellStyle}>
        {formatCell(statementAmount)}
      </Text>
      <Text variant="caption" weight={weight} color="textMuted" align="right" style={cellStyle}>
        {formatCell(estimateAmount)}
      </Text>
    </Row>
  );
}

export function DifferenceTable({ comparison, net }: { comparison: StatementComparison; net: Cents }) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const { rows, paycheck, netDifference, isNetDifferent } = comparison;
  return (
    <Card style={styles.table}>
      <Row aria-hidden gap={spacing.xs} style={styles.row}>
        {!isStacked && (
          <Text variant="label" color="textMuted" style={styles.flexibleCell}>
            Line
          </Text>
        )}
        {['Statement', 'Estimate'].map((title) => (
          <Text
            key={title}
            variant="label"
            color="textMuted"
            align="right"
            style={isStacked ? styles.flexibleCell : styles.cell}
          >
            {title}
          </Text>
        ))}
      </Row>
      {rows.map((row) => (
        <View key={row.code}>
          <Divider />
          <TableRow label={getRowLabel(row.code, comparison)} row={row} />
        </View>
      ))}
      <Divider />
      <TableRow
        label="Net pay"
        row={{
          statementAmount: net,
          estimateAmount: paycheck.net,
          difference: netDifference,
          isDifferent: isNetDifferent,
        }}
        isTotal
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  table: { gap: 0, paddingVertical: spacing.xs },
  row: { paddingVertical: spacing.md },
  highlightedRow: {
    marginVertical: spacing.xs,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.warningTint,
  },
  cell: { width: '25%', minWidth: 70 },
  stackedLabel: { width: '100%' },
  flexibleCell: { flex: 1 },
}));
