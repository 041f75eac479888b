import { formatCompactDollars, formatNumber } from '@/components/format';
import { Text } from '@/components/ui';
import type { Wheel } from '@/domain/schedule/wheel';
import type { WheelSummary } from '@/domain/schedule/wheel-summary';
import { createStyles, spacing } from '@/theme';

import { TABLE_MAXIMUM_FONT_SCALE, TableCell, TableRow } from './comparison-table';

interface Measure {
  label: string;
  formatValue: (summary: WheelSummary) => string;
  /** Also shown below the days. */
  isKey?: boolean;
}

const MEASURES: readonly Measure[] = [
  { label: 'Hours a pay period', formatValue: (summary) => formatNumber(summary.hoursPerPayPeriod, 1) },
  { label: 'Weekends off', formatValue: (summary) => String(summary.weekendOffCount), isKey: true },
  { label: 'Holidays off', formatValue: (summary) => String(summary.holidayOffCount), isKey: true },
  { label: 'Night shifts', formatValue: (summary) => String(summary.nightShiftCount) },
  { label: 'Most days in a row', formatValue: (summary) => String(summary.longestWorkdayRun ?? 'All') },
  {
    label: 'Premium pay',
    formatValue: ({ premiumPay }) => (premiumPay === null ? 'n/a' : formatCompactDollars(premiumPay)),
    isKey: true,
  },
];

interface ComparisonTotalsProps {
  wheels: readonly Wheel[];
  /** In the order of `wheels`. */
  summaries: readonly WheelSummary[];
  isCompact: boolean;
}

export function ComparisonTotals({ wheels, summaries, isCompact }: ComparisonTotalsProps) {
  const styles = useStyles();
  const background = isCompact ? 'hero' : 'card';
  return (
    <>
      {isCompact && (
        <TableRow
          background={background}
          style={styles.title}
          label={
            <Text variant="label" weight="semibold" color="textMuted" role="heading">
              Over the next 12 months
            </Text>
          }
        />
      )}
      {MEASURES.filter(({ isKey }) => isKey || !isCompact).map(({ label, formatValue }) => {
        const values = summaries.map(formatValue);
        return (
          <TableRow
            key={label}
            background={background}
            accessibilityLabel={`${label}: ${values.map((value, index) => `${wheels[index]?.name} ${value}`).join(', ')}`}
            style={isCompact ? styles.compactRow : styles.row}
            label={
              <Text
                variant="label"
                weight="regular"
                color="textMuted"
                maxFontSizeMultiplier={TABLE_MAXIMUM_FONT_SCALE}
              >
                {label}
              </Text>
            }
          >
            {values.map((value, index) => (
              <TableCell key={index}>
                <Text variant="strong" align="center" maxFontSizeMultiplier={TABLE_MAXIMUM_FONT_SCALE}>
                  {value}
                </Text>
              </TableCell>
            ))}
          </TableRow>
        );
      })}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  title: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.heroBorder },
  compactRow: { minHeight: 36 },
  row: { minHeight: 56, borderBottomWidth: 1, borderColor: colors.border },
}));
