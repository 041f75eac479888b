import { formatDollars, formatMoney, formatNumber, formatRate } from '@/components/format';
import { toCents } from '@/domain/money/cents';
import type { AccountLine, FegliLine, FehbLine, FersLine, TspLine } from '@/domain/paycheck/lines';
import type { Paycheck } from '@/domain/paycheck/paycheck';

import {
  createMinusRow,
  createMoneyRow,
  createPlusRow,
  createResultRow,
  type Arithmetic,
} from './explanation';
import { FEHB_ENROLLMENT_LABELS, RETIREMENT_PLAN_LABELS } from './line-labels';

export const EDIT_INSURANCE = { label: 'Edit insurance', target: 'insurance' } as const;

export const PRETAX_NOTE = 'It comes out before income tax, Social Security and Medicare.';

export function explainFers(line: FersLine): Arithmetic {
  const { name, hired } = RETIREMENT_PLAN_LABELS[line.plan];
  return {
    rows: [
      createMoneyRow('Basic pay', line.basicPay),
      createResultRow(`× ${formatRate(line.rate)}`, line.amount),
    ],
    notes: [
      `Your share of the Federal Employees Retirement System: ${name}, ${hired.toLowerCase()}${line.isSpecialCategory ? ', special category' : ''}. Overtime and shift premiums don’t count.`,
    ],
    source: '5 U.S.C. 8422(a)',
    edit: { label: 'Edit retirement plan', target: 'savings' },
  };
}

export function explainTsp(line: TspLine, { agencyTsp, years }: Paycheck): Arithmetic {
  const { election, contributions } = line;
  const isRoth = line.kind === 'tsp_roth';
  const isPercent = election.mode === 'percent';
  const percent = isRoth ? election.rothPercent : election.traditionalPercent;
  const isAdjusted = contributions.isLimited || contributions.rothCatchUp > 0;
  const elected = contributions.elected[isRoth ? 'roth' : 'traditional'];
  return {
    rows: [
      isPercent && createMoneyRow('Basic pay', line.basicPay),
      { ...createResultRow(isPercent ? `× ${percent}%` : 'Your election', elected), isResult: !isAdjusted },
      contributions.isLimited &&
        createMoneyRow('Contributed so far this year', contributions.yearToDateContributions),
      isRoth
        ? createPlusRow('Catch-up that must be Roth', contributions.rothCatchUp)
        : createMinusRow('Catch-up that must be Roth', contributions.rothCatchUp),
      isAdjusted && createResultRow('This paycheck', line.amount),
    ],
    notes: [
      isRoth
        ? 'Roth contributions to the Thrift Savings Plan are taxed now, and qualified withdrawals are tax-free.'
        : 'Traditional contributions to the Thrift Savings Plan lower your income tax now.',
      `Your agency adds ${formatMoney(agencyTsp.automatic)} automatically and ${formatMoney(agencyTsp.match)} in matching. Your limit for the year is ${formatDollars(contributions.annualLimit)}.`,
    ],
    source: `5 U.S.C. 8432; ${years.federalTax} IRS contribution limits`,
    edit: { label: 'Edit TSP', target: 'savings' },
  };
}

export function explainFehb({ enrollment, amount }: FehbLine): Arithmetic {
  return {
    rows: [
      enrollment && { label: enrollment.plan.name, value: enrollment.plan.option },
      enrollment && {
        label: FEHB_ENROLLMENT_LABELS[enrollment.type],
        value: `Code ${enrollment.plan[enrollment.type].code}`,
      },
      createResultRow('Your share each paycheck', amount),
    ],
    notes: [`Your Federal Employees Health Benefits (FEHB) premium. ${PRETAX_NOTE}`],
    source: enrollment ? `OPM ${enrollment.year} FEHB premiums` : 'The premium that you typed',
    edit: EDIT_INSURANCE,
  };
}

export function explainAccount(line: AccountLine, years: Paycheck['years']): Arithmetic {
  return {
    rows: [
      createMoneyRow('Your election', line.elected),
      createMoneyRow('Limit for the year', line.annualLimit),
      createMoneyRow('Contributed so far', line.yearToDateContributions),
      createResultRow('This paycheck', line.amount),
    ],
    notes: [PRETAX_NOTE],
    source: `IRS account limits, ${years.federalTax}`,
    edit: EDIT_INSURANCE,
  };
}

export function explainFegli({ kind, cost, insuredSalary, age }: FegliLine): Arithmetic {
  const followsSalary = kind === 'fegli_basic' || kind === 'fegli_option_b';
  const coverageLabels: Record<FegliLine['kind'], string> = {
    fegli_basic: 'Coverage: rounded up, plus $2,000',
    fegli_option_a: 'Coverage',
    fegli_option_b: 'Coverage: rounded up, times your multiple',
    fegli_option_c: 'Coverage for a spouse',
  };
  const hasAgeBands = cost.bandMinimumAge !== undefined;
  const rateLabel = `Rate${followsSalary ? ' per $1,000' : ''}${hasAgeBands && age !== undefined ? ` at age ${age}` : ''}`;
  return {
    rows: [
      followsSalary && { label: 'Salary', value: formatDollars(insuredSalary) },
      { label: coverageLabels[kind], value: formatDollars(cost.coverage) },
      createMoneyRow(rateLabel, toCents(cost.rate)),
      createResultRow(`× ${formatNumber(cost.unitCount)}`, cost.premium),
    ],
    notes: [
      hasAgeBands
        ? 'The rate rises every five years of age, from the pay period after your birthday.'
        : 'Federal Employees’ Group Life Insurance. Basic costs the same at every age.',
      hasAgeBands && age === undefined && 'Add your birth date: without it, the rate for under 35 is used.',
    ],
    source: 'OPM FEGLI premium rates; 5 CFR part 870',
    edit: EDIT_INSURANCE,
  };
}
