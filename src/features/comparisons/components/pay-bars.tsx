import { ComparisonBars } from '@/components/charts';
import { formatMoney } from '@/components/format';
import { CATEGORY_TONES } from '@/components/paycheck';

import type { Paycheck } from '@/domain/paycheck/paycheck';

const PARTS = [
  { label: 'Take-home', tone: CATEGORY_TONES.earnings },
  { label: 'Taxes', tone: CATEGORY_TONES.tax },
  { label: 'Retirement', tone: CATEGORY_TONES.retirement },
  { label: 'Insurance', tone: CATEGORY_TONES.insurance },
  { label: 'Other', tone: CATEGORY_TONES.other },
];

interface PayBarsProps {
  sides: readonly { label: string; pay: Paycheck }[];
}

/** Where each side's gross pay goes, labelled with its take-home. */
export function PayBars({ sides }: PayBarsProps) {
  return (
    <ComparisonBars
      parts={PARTS}
      bars={sides.map(({ label, pay: { net, totals } }) => ({
        label,
        valueText: formatMoney(net),
        values: [net, totals.tax, totals.retirement, totals.insurance, totals.other],
      }))}
    />
  );
}
