import { formatNumber } from '@/components/format';
import { Text } from '@/components/ui';
import type { Wheel } from '@/domain/schedule/wheel';
import type { WheelSummary } from '@/domain/schedule/wheel-summary';
import { createStyles, spacing } from '@/theme';

import { TABLE_MAXIMUM_FONT_SCALE, TableCell, TableRow } from './wheel-table';

interface Measure {
  label: string;
  getValue: (summary: WheelSummary) => number | null | undefined;
  formatValue?: (value: number) => string;
  /** A key measure also shows below the days, and its highest value is highlighted. */
  isKey?: boolean;
}

function formatThousands(cents: number): string {
  return cents < 100_000 ? `$${formatNumber(cents / 100, 0)}` : `$${formatNumber(cents / 100_000, 1)}k`;
}

const MEASURES: readonly Measure[] = [
  { label: 'Hours a pay period', getValue: (summary) => summary.hoursPerPayPeriod },
  { label: 'Weekends off', getValue: (summary) => summary.weekendOffCount, isKey: true },
  { label: 'Holidays off', getValue: (summary) => summary.holidayOffCount, isKey: true },
  { label: 'Night shifts', getValue: (summary) => summary.nightShiftCount },
  { label: 'Most days in a row', getValue: (summary) => summary.longestWorkdayRun },
  { label: 'Night hours', getValue: (summary) => summary.premiums?.nightHours },
  { label: 'Sunday hours', getValue: (summary) => summary.premiums?.sundayHours },
  { label: 'Holiday hours', getValue: (summary) => summary.premiums?.holidayHours },
  {
    label: 'Premium pay',
    getValue: (summary) => summary.premiums?.pay,
    formatValue: formatThousands,
    isKey: true,
  },
];

function listCells(
  { getValue, formatValue = (value) => formatNumber(value, 1), isKey }: Measure,
  summaries: readonly WheelSummary[],
) {
  const values = summaries.map((summary) => getValue(summary) ?? null);
  const highestValue = Math.max(...values.map((value) => value ?? 0));
  const hasLowerValue = values.some((value) => value !== null && value < highestValue);
  return values.map((value) => ({
    text: value === null ? 'n/a' : formatValue(value),
    isHighest: isKey && hasLowerValue && value === highestValue,
  }));
}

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
      {MEASURES.filter(({ isKey }) => isKey || !isCompact).map((measure) => {
        const { label } = measure;
        const cells = listCells(measure, summaries);
        return (
          <TableRow
            key={label}
            background={background}
            accessibilityLabel={`${label}: ${cells.map((cell, index) => `${wheels[index]?.name} ${cell.text}`).join(', ')}`}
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
            {cells.map(({ text, isHighest }, index) => (
              <TableCell key={index}>
                <Text
                  variant="caption"
                  weight="bold"
                  color={isHighest ? 'success' : 'text'}
                  align="center"
                  maxFontSizeMultiplier={TABLE_MAXIMUM_FONT_SCALE}
                >
                  {text}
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
  compactRow: { minHeight: 32 },
  row: { minHeight: 56, borderBottomWidth: 1, borderColor: colors.border },
}));
