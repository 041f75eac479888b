import { formatMoney } from '@/components/format';
import type { PaySplit } from '@/components/pay-summary/pay-split-bar';
import { getLineLabel, type Explanation } from '@/components/paycheck';
import { createMinusRow, createMoneyRow, createResultRow } from '@/components/paycheck/explanation';
import type { PayYear } from '@/domain/paycheck/pay-year';

import { PERIOD_TEXTS, scaleYearlyAmount, type Period } from './period';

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

export function explainYearlyGross(payYear: PayYear, period: 'month' | 'year'): Explanation {
  const amount = scaleYearlyAmount(payYear.gross, period);
  return {
    title: PERIOD_TEXTS[period].gross,
    amountText: formatMoney(amount),
    rows: [
      ...payYear.earnings.map((total) => createMoneyRow(getLineLabel(total.line), total.amount)),
      createResultRow(`${payYear.paychecks.length} paychecks in ${payYear.year}`, payYear.gross),
      period === 'month' && createResultRow('÷ 12 months', amount),
    ],
    notes: [
      'This differs from your salary because a paycheck is 80 of a year’s 2,087 hours, a year has 26 or 27 pay dates, and January’s first ones pay last year’s rates.',
    ],
    source: '5 U.S.C. 5504(b)',
  };
}
