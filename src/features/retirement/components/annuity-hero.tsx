import { useMemo } from 'react';

import { ColumnChart, formatAxisDollars, useChartSelection } from '@/components/charts';
import { formatDate, formatDollars, formatMoney, formatMonthYear, formatNumber } from '@/components/format';
import { ToolHero } from '@/components/tools';
import { StatRow } from '@/components/ui';
import type { Annuity } from '@/domain/retirement/annuity';
import { listAnnuitiesByAge, type RetirementOutlook } from '@/domain/retirement/outlook';
import { toServiceYears } from '@/domain/retirement/service';

/** The annuity for the retirement date. Its chart previews retiring at other ages. */
export function AnnuityHero({ outlook, annuity }: { outlook: RetirementOutlook; annuity: Annuity }) {
  const annuities = useMemo(() => listAnnuitiesByAge(outlook), [outlook]);
  const { selectedItem: selected = annuity, ...selection } = useChartSelection(
    annuities,
    annuities.findIndex(({ separationDate }) => separationDate === annuity.separationDate),
  );
  const caption = `Retiring at ${selected.ageAtSeparation}, on ${formatDate(selected.separationDate)}`;
  return (
    <ToolHero
      caption={caption}
      answer={selected.monthlyAmount}
      note={`a month before tax, from ${formatMonthYear(selected.startDate)}${selected.survivorReduction > 0 ? ', after the cost of a survivor annuity' : ''}`}
    >
      {annuities.length > 1 && (
        <ColumnChart
          {...selection}
          accessibilityLabel="Monthly annuity by retirement age"
          selectionText={`${caption}, ${formatDollars(selected.monthlyAmount)} a month`}
          formatValue={formatAxisDollars}
          axisTitle="Age"
          tones={['accent']}
          columns={annuities.map(({ ageAtSeparation, monthlyAmount }) => ({
            label: String(ageAtSeparation),
            values: [monthlyAmount],
          }))}
        />
      )}
      <StatRow
        stats={[
          { label: 'A year', value: formatMoney(selected.annualAmount) },
          { label: 'High-3', value: formatDollars(selected.high3) },
          { label: 'Service years', value: formatNumber(toServiceYears(selected.creditedService)) },
        ]}
      />
    </ToolHero>
  );
}
