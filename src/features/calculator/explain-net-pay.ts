import { formatMoney } from '@/components/format';
import type { PaySplit } from '@/components/pay-summary/pay-split-bar';
import type { Explanation } from '@/components/paycheck';
import { createMinusRow, createMoneyRow, createResultRow } from '@/components/paycheck/explanation';

import { PERIOD_TEXTS, type Period } from './period';

export function explainNetPay({ gross, totals, net }: PaySplit, period: Period): Explanation {
  return {
    title: PERIOD_TEXTS[period].takeHome,
    amountText: formatMoney(net),
    rows: [
      createMoneyRow(PERIOD_TEXTS[period].gross, gross),
      createMinusRow('Taxes', totals.tax),
      createMinusRow('Retirement', totals.retirement),
      createMinusRow('Insurance', totals.insurance),
      createMinusRow('Other deductions', totals.other),
      createResultRow('Take-home', net),
    ],
    notes: [period === 'month' && 'Each figure is the year’s total ÷ 12, rounded to the cent.'],
    source: 'Gross pay less every deduction. Agency contributions aren’t subtracted.',
    edit: { label: 'Edit deductions', target: 'savings' },
  };
}
