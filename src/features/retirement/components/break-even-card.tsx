import { formatAxisDollars, LineChart, useChartSelection, ValueLegend } from '@/components/charts';
import { formatDollars } from '@/components/format';
import { ComparisonTable } from '@/components/tools';
import { Card, CardHeader, Text } from '@/components/ui';
import { getYear } from '@/domain/dates/civil-date';
import type { Annuity } from '@/domain/retirement/annuity';
import { FINAL_PROJECTED_AGE, type EarlyRetirement } from '@/domain/retirement/early-retirement';

interface BreakEvenCardProps {
  earlyAnnuity: Annuity;
  alternative: NonNullable<EarlyRetirement['alternative']>;
}

const SERIES = [
  { key: 'leavingEarly', label: 'Leaving early', tone: 'neutral' },
  { key: 'waiting', label: 'Waiting', tone: 'accent' },
] as const;

export function BreakEvenCard({ earlyAnnuity, alternative }: BreakEvenCardProps) {
  const { totalsByAge, breakEvenAge, forgoneSalary, annuity: laterAnnuity } = alternative;
  const { selectedItem: selected, ...selection } = useChartSelection(
    totalsByAge,
    totalsByAge.findIndex(({ age }) => age === (breakEvenAge ?? FINAL_PROJECTED_AGE)),
  );
  const legendItems = selected
    ? SERIES.map(({ key, label, tone }) => ({
        label: `${label}, by ${selected.age}`,
        tone,
        valueText: formatDollars(selected[key]),
      }))
    : [];
  const title = breakEvenAge
    ? `Waiting pulls ahead at ${breakEvenAge}`
    : `Leaving early leads past ${FINAL_PROJECTED_AGE}`;
  const createRow = (label: string, formatValue: (annuity: Annuity) => string) => ({
    label,
    values: [earlyAnnuity, laterAnnuity].map(formatValue),
  });

  return (
    <>
      <Card>
        <CardHeader title={title} />
        <Text variant="caption" color="textMuted">
          {`That counts the incentive, annuity and supplement. By waiting you’d also earn ${formatDollars(forgoneSalary)} in salary.`}
        </Text>
        <LineChart
          {...selection}
          accessibilityLabel={`Total retirement income by age. ${title}`}
          selectionText={legendItems.map(({ label, valueText }) => `${label}, ${valueText}`).join('. ')}
          formatValue={formatAxisDollars}
          axisTitle="Age"
          labels={totalsByAge.map(({ age }) => String(age))}
          series={SERIES.map(({ key, tone }) => ({
            tone,
            isDashed: key === 'leavingEarly',
            values: totalsByAge.map((totals) => totals[key]),
          }))}
        />
        <ValueLegend items={legendItems} />
      </Card>
      <ComparisonTable
        columns={['Leave early', 'Wait']}
        rows={[
          createRow('Year you leave', ({ separationDate }) => String(getYear(separationDate))),
          createRow('Annuity starts at', ({ ageAtStart }) => String(ageAtStart)),
          createRow('High-3', ({ high3 }) => formatDollars(high3)),
          createRow('Supplement', ({ supplement }) => {
            if (!supplement) return 'None';
            return supplement.monthlyAmount > 0 ? formatDollars(supplement.monthlyAmount) : 'Eligible';
          }),
          {
            ...createRow('Annuity a month', ({ monthlyAmount }) => formatDollars(monthlyAmount)),
            isTotal: true,
          },
        ]}
      />
    </>
  );
}
