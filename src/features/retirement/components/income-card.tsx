import { ColumnChart, formatAxisDollars, useChartSelection, ValueLegend } from '@/components/charts';
import { formatDollars, formatPercent } from '@/components/format';
import { Card, Column, MoneyText, StatRow, Text } from '@/components/ui';
import type { Cents } from '@/domain/money/cents';
import type { RetirementIncome } from '@/domain/retirement/retirement-income';

/** Social Security replaces the supplement, so the two share a colour. */
export const INCOME_PARTS = [
  { key: 'annuity', label: 'Annuity', tone: 'primary' },
  { key: 'supplement', label: 'FERS supplement', tone: 'accent' },
  { key: 'socialSecurity', label: 'Social Security', tone: 'accent' },
  { key: 'tsp', label: 'TSP withdrawals', tone: 'neutral' },
] as const;

export function IncomeCard({
  income: { incomeByAge, startIndex },
  takeHome,
}: {
  income: RetirementIncome;
  takeHome: Cents;
}) {
  const { selectedItem: selected, ...selection } = useChartSelection(incomeByAge, startIndex);
  if (!selected || incomeByAge.every(({ total }) => total === 0)) return null;

  const caption = `Income a month at ${selected.age}, in today’s dollars`;
  const parts = INCOME_PARTS.filter(({ key }) => incomeByAge.some((income) => income[key] > 0));
  return (
    <Card>
      <Column gap={2}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <MoneyText cents={selected.total} showsCents={false} testID="monthly-income" />
      </Column>
      <ColumnChart
        {...selection}
        accessibilityLabel={`Monthly retirement income by age, against today’s take-home of ${formatDollars(takeHome)}`}
        selectionText={`${caption}, ${formatDollars(selected.total)}`}
        formatValue={formatAxisDollars}
        axisTitle="Age"
        tones={parts.map(({ tone }) => tone)}
        columns={incomeByAge.map((income) => ({
          label: String(income.age),
          values: parts.map(({ key }) => income[key]),
        }))}
        reference={{ value: takeHome, tone: 'success' }}
      />
      <ValueLegend
        items={[
          ...parts
            .filter(({ key }) => selected[key] > 0)
            .map(({ key, label, tone }) => ({ label, tone, valueText: formatDollars(selected[key]) })),
          { label: 'Take-home today', tone: 'success', isLine: true, valueText: formatDollars(takeHome) },
        ]}
      />
      <StatRow
        stats={[
          { label: 'After federal tax', value: formatDollars(selected.afterFederalTax) },
          ...(takeHome > 0
            ? [
                {
                  label: 'Of today’s take-home',
                  value: formatPercent((100 * selected.afterFederalTax) / takeHome, 0),
                },
              ]
            : []),
        ]}
      />
    </Card>
  );
}
