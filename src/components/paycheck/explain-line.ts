import { formatMoney, formatMonthDay } from '@/components/format';
import type { Cents } from '@/domain/money/cents';
import type { PaycheckLine } from '@/domain/paycheck/lines';
import { getMonthlyAverage, listLineRuns, type LineTotal, type PayYear } from '@/domain/paycheck/pay-year';
import type { Paycheck } from '@/domain/paycheck/paycheck';

import {
  EDIT_INSURANCE,
  explainAccount,
  explainFegli,
  explainFehb,
  explainFers,
  explainTsp,
  PRETAX_NOTE,
} from './explain-benefits';
import { explainEarnings } from './explain-earnings';
import {
  explainFederalTax,
  explainLocalTax,
  explainMedicare,
  explainSocialSecurity,
  explainStateTax,
  explainStateWageTax,
} from './explain-taxes';
import { createMinusRow, createResultRow, type Arithmetic, type Explanation } from './explanation';
import { getLineLabel } from './line-labels';

function explainTypedAmount(amount: Cents, note: string): Arithmetic {
  return {
    rows: [createResultRow('Each paycheck', amount)],
    notes: [note],
    source: 'The amount that you typed',
    edit: EDIT_INSURANCE,
  };
}

function getArithmetic(line: PaycheckLine, paycheck: Paycheck): Arithmetic {
  if (line.category === 'earnings') return explainEarnings(line);
  switch (line.kind) {
    case 'federal_tax':
      return explainFederalTax(line, paycheck.years);
    case 'social_security':
      return explainSocialSecurity(line, paycheck.years);
    case 'medicare':
      return explainMedicare(line);
    case 'state_tax':
      return explainStateTax(line, paycheck.years);
    case 'state_wage_tax':
      return explainStateWageTax(line);
    case 'local_tax':
      return explainLocalTax(line);
    case 'fers':
      return explainFers(line);
    case 'tsp_traditional':
    case 'tsp_roth':
      return explainTsp(line, paycheck);
    case 'fehb':
      return explainFehb(line);
    case 'dental':
    case 'vision':
      return explainTypedAmount(line.amount, `Your FEDVIP premium. ${PRETAX_NOTE}`);
    case 'health_care_fsa':
    case 'dependent_care_fsa':
    case 'hsa':
      return explainAccount(line, paycheck.years);
    case 'fegli_basic':
    case 'fegli_option_a':
    case 'fegli_option_b':
    case 'fegli_option_c':
      return explainFegli(line);
    case 'other':
      return {
        ...explainTypedAmount(line.amount, 'It comes out after tax.'),
        edit: { label: 'Edit other deductions', target: 'insurance' },
      };
  }
}

/** The arithmetic of `line` in `paycheck`. */
export function explainLine(line: PaycheckLine, paycheck: Paycheck): Explanation {
  const heading = { title: getLineLabel(line), amountText: formatMoney(line.amount) };
  const { uncollected } = line;
  if (!uncollected) return { ...getArithmetic(line, paycheck), ...heading };

  const arithmetic = getArithmetic({ ...line, amount: (line.amount + uncollected) as Cents }, paycheck);
  return {
    ...arithmetic,
    ...heading,
    rows: [
      ...arithmetic.rows,
      createMinusRow('More than this paycheck can cover', uncollected),
      createResultRow('Deducted', line.amount),
    ],
  };
}

/** A line's total for the year, or its monthly average, as runs of equal paychecks. */
export function explainLineTotal(
  { line, amount }: LineTotal,
  payYear: PayYear,
  period: 'year' | 'month',
): Explanation {
  const [firstPaycheck] = payYear.paychecks;
  const arithmetic = firstPaycheck && getArithmetic(line, firstPaycheck);
  const shownAmount = period === 'month' ? getMonthlyAverage(amount) : amount;
  return {
    title: getLineLabel(line),
    amountText: formatMoney(shownAmount),
    rows: [
      ...listLineRuns(payYear, line.id).map((run) => ({
        label: `${run.paycheckCount} × ${formatMoney(run.amount)}`,
        detail: `From ${formatMonthDay(run.firstPayDate)}`,
        value: formatMoney(run.total),
      })),
      { ...createResultRow(`Total for ${payYear.year}`, amount), isResult: period === 'year' },
      period === 'month' && createResultRow('÷ 12 months', shownAmount),
    ],
    notes: ['Switch to Biweekly to see how one paycheck’s amount is worked out.'],
    source: arithmetic?.source ?? '',
    edit: arithmetic?.edit,
  };
}
