import { formatMoney } from '@/components/format';
import { CATEGORY_TONES } from '@/components/paycheck';
import { Legend, StackedBar } from '@/components/ui';
import type { Paycheck } from '@/domain/paycheck/paycheck';

export type PaySplit = Pick<Paycheck, 'gross' | 'net' | 'totals'>;

/** Where gross pay goes, in the colours that every chart uses. */
export function PaySplitBar({
  split: { gross, net, totals },
  hasLegend,
}: {
  split: PaySplit;
  hasLegend?: boolean;
}) {
  const segments = (
    [
      { label: 'Take-home', value: net, tone: 'success' },
      { label: 'Taxes', value: totals.tax, tone: CATEGORY_TONES.tax },
      { label: 'Retirement', value: totals.retirement, tone: CATEGORY_TONES.retirement },
      { label: 'Insurance', value: totals.insurance, tone: CATEGORY_TONES.insurance },
      { label: 'Other', value: totals.other, tone: CATEGORY_TONES.other },
    ] as const
  ).filter((segment) => segment.value > 0);
  const takeHomeLabel = `You keep ${Math.round((100 * net) / gross)}%`;
  return (
    <>
      <StackedBar
        segments={segments}
        accessibilityLabel={segments.map(({ label, value }) => `${label} ${formatMoney(value)}`).join(', ')}
      />
      {hasLegend && (
        <Legend
          items={segments.map(({ label, tone }) => ({
            label: tone === 'success' ? takeHomeLabel : label,
            tone,
          }))}
        />
      )}
    </>
  );
}
