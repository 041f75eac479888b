import { formatDollars, formatRate } from '@/components/format';
import type {
  FederalTaxLine,
  LocalTaxLine,
  MedicareLine,
  SocialSecurityLine,
  StateTaxLine,
  StateWageTaxLine,
} from '@/domain/paycheck/lines';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import type { StateTax, StateTaxTerm } from '@/domain/tax/state-formula';

import {
  createMinusRow,
  createMoneyRow,
  createPlusRow,
  createResultRow,
  createWageRows,
  type Arithmetic,
} from './explanation';
import { FILING_STATUS_LABELS } from './line-labels';

const EDIT_STATE = { label: 'Edit state and local tax', target: 'state' } as const;

export function explainFederalTax(line: FederalTaxLine, years: Paycheck['years']): Arithmetic {
  const { w4, withholding, replacedBy } = line;
  const source = `IRS Publication 15-T (${years.federalTax}), Worksheet 1A`;
  const edit = { label: 'Edit W-4', target: 'w4' } as const;
  if (replacedBy) {
    const note = `Federal agencies withhold ${replacedBy.name} income tax in place of federal income tax.`;
    return { rows: [], notes: [note], source: '5 U.S.C. 5517', edit: EDIT_STATE };
  }
  if (w4.isExempt) {
    return { rows: [], notes: ['Your W-4 claims exemption, so nothing is withheld.'], source, edit };
  }
  const extraNote = w4.extraWithholding > 0 ? ', plus extra' : '';
  return {
    rows: [
      ...createWageRows(line.wages),
      createMoneyRow(`Taxable pay × ${withholding.periodCount}`, withholding.annualWages),
      createPlusRow('Other income, step 4(a)', w4.otherIncome),
      createMinusRow('Deductions, step 4(b)', w4.deductions),
      createMinusRow(`Allowance for ${FILING_STATUS_LABELS[w4.filingStatus]}`, withholding.allowance),
      createMoneyRow(
        `Tax for the year, top rate ${formatRate(withholding.marginalRate)}`,
        withholding.annualTax,
      ),
      createMinusRow('Dependents, step 3', w4.dependentCredits),
      createPlusRow('Extra each paycheck, step 4(c)', w4.extraWithholding),
      createResultRow(`÷ ${withholding.periodCount} paychecks${extraNote}`, withholding.amount),
    ],
    notes: [
      w4.hasMultipleJobs &&
        'The step 2 box halves the allowance and the brackets, as if two jobs shared them.',
    ],
    source,
    edit,
  };
}

export function explainSocialSecurity(
  { wages, tax }: SocialSecurityLine,
  years: Paycheck['years'],
): Arithmetic {
  const isLimited = tax.taxedWages < wages.amount;
  return {
    rows: [
      ...createWageRows(wages),
      createMoneyRow(isLimited ? 'Wages still under the yearly limit' : 'Taxed wages', tax.taxedWages),
      createResultRow(`× ${formatRate(tax.rate)}`, tax.amount),
    ],
    notes: [
      `Shown as OASDI on your statement. It stops once the year’s wages reach ${formatDollars(tax.wageBase)}. TSP contributions don’t reduce it.`,
    ],
    source: `IRS Publication 15; ${years.federalTax} Social Security wage base`,
  };
}

export function explainMedicare({ wages, tax }: MedicareLine): Arithmetic {
  const hasAdditionalTax = tax.additionalTax > 0;
  const rateLabel = `× ${formatRate(tax.rate)}`;
  return {
    rows: [
      ...createWageRows(wages),
      createMoneyRow('Taxed wages', wages.amount),
      hasAdditionalTax && createMoneyRow(rateLabel, tax.regularTax),
      createPlusRow(
        `${formatRate(tax.additionalRate)} above ${formatDollars(tax.threshold)}`,
        tax.additionalTax,
      ),
      createResultRow(hasAdditionalTax ? 'Total' : rateLabel, tax.amount),
    ],
    notes: [
      `Another ${formatRate(tax.additionalRate)} is withheld once the year’s wages pass ${formatDollars(tax.threshold)}.`,
    ],
    source: 'IRS Publication 15',
  };
}

/** The ids of a formula's terms are words: `standard_deduction` reads "Standard deduction". */
function getTermLabel({ id }: StateTaxTerm): string {
  return id.charAt(0).toUpperCase() + id.slice(1).replaceAll('_', ' ');
}

function createStateRows(line: StateTaxLine, tax: StateTax): Arithmetic['rows'] {
  const { extraWithholding } = line.form;
  const hasExtra = line.method === 'formula' && extraWithholding > 0;
  const rounding = line.formula?.rounding === 'dollar' ? ', to the dollar' : '';
  return [
    ...createWageRows(tax.wages),
    createMoneyRow(`Taxable pay × ${tax.periodCount}`, tax.annualWages),
    ...tax.deductions.map((term) => createMinusRow(getTermLabel(term), term.amount)),
    createMoneyRow(`Tax for the year, top rate ${formatRate(tax.marginalRate)}`, tax.bracketTax),
    ...tax.additions.map((term) => createPlusRow(getTermLabel(term), term.amount)),
    ...tax.credits.map((term) => createMinusRow(getTermLabel(term), term.amount)),
    { ...createResultRow(`÷ ${tax.periodCount} paychecks${rounding}`, tax.amount), isResult: !hasExtra },
    hasExtra && createPlusRow('Extra withholding', extraWithholding),
    hasExtra && createResultRow('Total', line.amount),
  ];
}

export function explainStateTax(line: StateTaxLine, years: Paycheck['years']): Arithmetic {
  const { name } = line.state;
  const scheduleLabel = line.tax?.schedule.label;
  const typeAmountHint = 'Type the amount from your statement for an exact figure.';
  const notesByMethod: Record<StateTaxLine['method'], string | undefined> = {
    formula: scheduleLabel && `Withheld as: ${scheduleLabel}.`,
    no_wage_tax: `${name} doesn’t tax wages.`,
    typed: 'This is the amount that you typed.',
    annual_estimate: `There is no payroll formula on file for ${name}, so this spreads the yearly tax over your paychecks. ${typeAmountHint}`,
    federal_estimate: `There is no payroll formula on file for ${name}. Its tax mirrors the federal one, so this is the federal amount. ${typeAmountHint}`,
  };
  return {
    rows: line.tax && line.method !== 'typed' ? createStateRows(line, line.tax) : [],
    notes: [
      notesByMethod[line.method],
      line.state.code === 'MD' && 'Your statement may combine state and county tax.',
    ],
    source: line.formula?.publication ?? `${name} tax rules, ${years.stateTax}`,
    edit: EDIT_STATE,
  };
}

export function explainStateWageTax({ wages, rate, amount }: StateWageTaxLine): Arithmetic {
  return {
    rows: [...createWageRows(wages), createResultRow(`× ${formatRate(rate)}`, amount)],
    source: 'National Finance Center tax bulletin',
    edit: EDIT_STATE,
  };
}

export function explainLocalTax({ tax }: LocalTaxLine): Arithmetic {
  const { jurisdiction, method, isResident } = tax;
  const isSurcharge = method === 'state_tax_surcharge';
  const hasAdjustments = tax.credit > 0 || tax.flatTax > 0;
  const rateLabel =
    method === 'brackets' ? `Tax, top rate ${formatRate(tax.rate)}` : `× ${formatRate(tax.rate)}`;
  let baseLabel = tax.base < tax.wages.amount ? 'After deductions and exemptions' : 'Taxed pay';
  if (tax.isWageCapped) baseLabel = 'Pay still under the yearly cap';
  return {
    rows: [
      ...(isSurcharge ? [] : createWageRows(tax.wages)),
      createMoneyRow(isSurcharge ? 'State income tax' : baseLabel, tax.base),
      { ...createResultRow(rateLabel, tax.incomeTax), isResult: !hasAdjustments },
      createMinusRow(`Credit for tax where you ${isResident ? 'work' : 'live'}`, tax.credit),
      createPlusRow('Flat tax on people who work here', tax.flatTax),
      hasAdjustments && createResultRow('Total', tax.amount),
    ],
    notes: [
      jurisdiction && `You pay this because you ${isResident ? 'live' : 'work'} in ${jurisdiction.name}.`,
      tax.isCreditAssumed &&
        'This city’s credit for tax paid where you work isn’t on file, so a full credit is assumed. If your statement shows more, type the difference as another local rate.',
      'Some payroll offices don’t withhold every local tax. If your statement lacks this line, you may owe it when you file.',
    ],
    source: jurisdiction?.group.authority ?? 'The rate that you typed',
    edit: EDIT_STATE,
  };
}
