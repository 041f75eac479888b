import { listPaydays } from '../dates/pay-dates';
import { roundCents, ZERO_CENTS, type Cents } from '../money/cents';
import { DEFAULT_STATE_FORM } from '../profile/deductions';
import { findState, getStateTaxRules } from '../tables/selectors';
import type { State, StateTaxFormula } from '../tables/state-tax-schema';
import { calculateFederalWithholding } from '../tax/federal-tax';
import { calculateMedicareTax, calculateSocialSecurityTax } from '../tax/fica';
import { calculateLocalTaxes } from '../tax/local-tax';
import { evaluateStateFormula, type StateTax } from '../tax/state-formula';
import { getWithholdingStateCode } from '../tax/tax-location';
import { calculateTaxableWages, FICA_WAGE_BASE, INCOME_TAX_WAGE_BASE, type Wages } from '../tax/wages';
import type { DeductionLine, StateTaxLine } from './lines';
import type { PaycheckContext } from './paycheck';

/** The results that state and local formulas take as input. */
interface FederalResults {
  wages: Wages;
  federalIncomeTax: Cents;
  retirementContributions: Cents;
}

/** The National Finance Center annualizes state wages by 27 in a year with 27 pay dates. */
function getStatePeriodCount({ profile, rules, year }: PaycheckContext): number {
  return profile.payrollProvider === 'nfc'
    ? listPaydays(year, 'nfc').length
    : rules.withholding.payPeriodsPerYear;
}

function getStateForm({ deductions }: PaycheckContext, stateCode: string) {
  return deductions.stateForms[stateCode] ?? DEFAULT_STATE_FORM;
}

function applyStateFormula(
  context: PaycheckContext,
  federal: FederalResults,
  stateCode: string,
  formula: StateTaxFormula,
): StateTax {
  const { w4 } = context.deductions;
  const form = getStateForm(context, stateCode);
  return evaluateStateFormula(formula, {
    wages: federal.wages,
    periodCount: getStatePeriodCount(context),
    filingStatus: w4.filingStatus,
    scheduleId: form.scheduleId,
    allowanceCount: form.allowanceCount,
    additionalAllowanceCount: form.additionalAllowanceCount,
    dependentCount: w4.childCount + w4.otherDependentCount,
    federalIncomeTax: federal.federalIncomeTax,
    retirementContributions: federal.retirementContributions,
    yearToDateRetirementContributions: context.yearToDate.retirementContributions,
  });
}

function createStateTaxLine(context: PaycheckContext, federal: FederalResults, state: State): StateTaxLine {
  const rules = getStateTaxRules(context.tables, context.year);
  const form = getStateForm(context, state.code);
  const isTerritoryTax = state.territoryWithholding === 'territory_instead_of_federal';
  const formula = (isTerritoryTax ? rules.annualTax : rules.withholding)[state.code];
  const tax = formula && applyStateFormula(context, federal, state.code, formula);

  let method: StateTaxLine['method'];
  let amount: number;
  if (!isTerritoryTax) {
    method = tax ? 'formula' : 'no_wage_tax';
    amount = tax ? tax.amount + form.extraWithholding : 0;
  } else if (form.typedWithholding === undefined) {
    method = tax ? 'annual_estimate' : 'federal_estimate';
    amount = tax ? tax.amount : federal.federalIncomeTax;
  } else {
    method = 'typed';
    amount = form.typedWithholding;
  }
  return {
    id: 'state_tax',
    kind: 'state_tax',
    category: 'tax',
    amount: amount as Cents,
    state,
    form,
    method,
    formula,
    tax,
  };
}

function addStateLines(
  lines: DeductionLine[],
  context: PaycheckContext,
  federal: FederalResults,
  state: State,
): void {
  const stateLine = createStateTaxLine(context, federal, state);
  lines.push(stateLine);
  const { formula, tax } = stateLine;
  if (!tax || !formula?.separateWageTaxes) return;
  for (const { id, label, rate } of formula.separateWageTaxes) {
    const amount = roundCents(tax.wages.amount * rate);
    lines.push({
      id: `state_wage_tax:${id}`,
      kind: 'state_wage_tax',
      category: 'tax',
      amount,
      name: label,
      wages: tax.wages,
      rate,
    });
  }
}

function addLocalLines(lines: DeductionLine[], context: PaycheckContext, federal: FederalResults): void {
  const { tables, profile, deductions, year } = context;
  const location = profile.taxLocation;
  if (location.homeLocalCodes.length + location.workLocalCodes.length === 0 && !location.typedLocalPercent)
    return;

  const taxes = calculateLocalTaxes({
    tables,
    location,
    date: context.payday.payDate,
    periodCount: getStatePeriodCount(context),
    wages: federal.wages,
    yearToDateGross: context.yearToDate.gross,
    filingStatus: deductions.w4.filingStatus,
    getAllowanceCount: (stateCode) => getStateForm(context, stateCode).allowanceCount,
    getStateTax: (stateCode) => {
      const formula = getStateTaxRules(tables, year).withholding[stateCode];
      return formula && applyStateFormula(context, federal, stateCode, formula);
    },
  });
  for (const tax of taxes) {
    const id = `local_tax:${tax.jurisdiction?.code ?? 'typed'}`;
    lines.push({ id, kind: 'local_tax', category: 'tax', amount: tax.amount, tax });
  }
}

interface Taxes {
  lines: DeductionLine[];
  ficaWages: Cents;
  /** Social Security, Medicare and FERS. */
  retirementContributions: Cents;
}

export function calculateTaxes(context: PaycheckContext, wages: Wages, fersContribution: Cents): Taxes {
  const { tables, rules, yearToDate } = context;
  const { w4 } = context.deductions;
  const state = findState(tables, getWithholdingStateCode(tables, context.year, context.profile.taxLocation));
  const replacedBy = state?.territoryWithholding === 'territory_instead_of_federal' ? state : undefined;

  const incomeTaxWages = calculateTaxableWages(wages, INCOME_TAX_WAGE_BASE);
  const withholding = calculateFederalWithholding(rules, incomeTaxWages.amount, w4);
  const ficaWages = calculateTaxableWages(wages, FICA_WAGE_BASE);
  const socialSecurity = calculateSocialSecurityTax(rules.fica, ficaWages.amount, yearToDate.ficaWages);
  const medicare = calculateMedicareTax(rules.fica, ficaWages.amount, yearToDate.ficaWages);
  const lines: DeductionLine[] = [
    {
      id: 'federal_tax',
      kind: 'federal_tax',
      category: 'tax',
      amount: replacedBy ? ZERO_CENTS : withholding.amount,
      wages: incomeTaxWages,
      w4,
      withholding,
      replacedBy,
    },
    {
      id: 'social_security',
      kind: 'social_security',
      category: 'tax',
      amount: socialSecurity.amount,
      wages: ficaWages,
      tax: socialSecurity,
    },
    {
      id: 'medicare',
      kind: 'medicare',
      category: 'tax',
      amount: medicare.amount,
      wages: ficaWages,
      tax: medicare,
    },
  ];

  const retirementContributions = (socialSecurity.amount + medicare.amount + fersContribution) as Cents;
  const federal = { wages, federalIncomeTax: withholding.amount, retirementContributions };
  if (state && state.territoryWithholding !== 'federal_only') addStateLines(lines, context, federal, state);
  addLocalLines(lines, context, federal);
  return { lines, ficaWages: ficaWages.amount, retirementContributions };
}
