import { ColumnChart, formatAxisDollars, useChartSelection, ValueLegend } from '@/components/charts';
import { formatDollars } from '@/components/format';
import { ToolHero } from '@/components/tools';
import { EmptyState, HeroCard } from '@/components/ui';
import type { TspProjection } from '@/domain/retirement/tsp-projection';

const PARTS = [
  { key: 'startingBalance', label: 'Today’s balance', tone: 'neutral' },
  { key: 'employee', label: 'Your money', tone: 'primary' },
  { key: 'agency', label: 'Agency money', tone: 'accent' },
  { key: 'growth', label: 'Growth', tone: 'success' },
] as const;

export function TspHero({
  projection: { years, final },
  showsTodaysDollars,
}: {
  projection: TspProjection;
  showsTodaysDollars: boolean;
}) {
  const { selectedItem: selected = final, ...selection } = useChartSelection(years, years.length - 1);
  const parts = PARTS.filter(({ key }) => key !== 'startingBalance' || final.startingBalance > 0);
  const caption = `TSP balance at ${selected.age}, in ${selected.year}${showsTodaysDollars ? ', in today’s dollars' : ''}`;
  if (final.balance === 0) {
    return (
      <HeroCard>
        <EmptyState
          icon="leaf-outline"
          title="Nothing to project yet"
          message="Enter your TSP balance below, or choose a later retirement date."
        />
      </HeroCard>
    );
  }
  return (
    <ToolHero caption={caption} answer={selected.balance}>
      {years.length > 1 && (
        <ColumnChart
          {...selection}
          accessibilityLabel={`TSP balance by age, reaching ${formatDollars(final.balance)} at ${final.age}`}
          selectionText={`${caption}, ${formatDollars(selected.balance)}`}
          formatValue={formatAxisDollars}
          tones={parts.map(({ tone }) => tone)}
          columns={years.map((year) => ({
            label: String(year.year),
            values: parts.map(({ key }) => year[key]),
          }))}
        />
      )}
      <ValueLegend
        items={parts.map(({ key, label, tone }) => ({
          label,
          tone,
          valueText: formatDollars(selected[key]),
        }))}
      />
    </ToolHero>
  );
}
