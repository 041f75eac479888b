import type { CivilDate } from '../dates/civil-date';
import { dollarsToCents, roundCents, ZERO_CENTS, type Cents } from '../money/cents';
import type { FilingStatus } from '../tables/common-schemas';
import type { LocalRates } from '../tables/local-tax-schema';
import { selectRow } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';
import { applyBrackets } from './brackets';
import { findJurisdictions, type LocalJurisdiction } from './local-jurisdictions';
import type { StateTax } from './state-formula';
import type { TaxLocation } from './tax-location';
import { calculateTaxableWages, FICA_WAGE_BASE, type TaxableWages, type Wages } from './wages';

const BIWEEKLY_PERIOD_COUNT = 26;

/** The taxes that reach the state's taxable income. */
const STATE_INCOME_TAX_BASES = [
  'maryland_taxable_income',
  'indiana_taxable_wages',
  'oregon_taxable_income',
  'new_york_city_taxable_income',
];

export interface LocalTaxInput {
  tables: Tables;
  location: TaxLocation;
  /** Selects the rates. */
  date: CivilDate;
  /** Withholding for a period, or with 1 the liability for the year. */
  periodCount: number;
  wages: Wages;
  yearToDateGross: Cents;
  filingStatus: FilingStatus;
  getAllowanceCount: (stateCode: string) => number;
  /** The state's own calculation for the same wages and period. */
  getStateTax: (stateCode: string) => StateTax | undefined;
}

/** Amounts are per period. */
export interface LocalTax {
  /** Undefined for the typed rate. */
  jurisdiction: LocalJurisdiction | undefined;
  rates: LocalRates | undefined;
  isResident: boolean;
  wages: TaxableWages;
  method: 'flat_rate' | 'brackets' | 'state_tax_surcharge';
  /** What `rate` applies to: wages after exemptions and any cap, or the state tax for a surcharge. */
  base: Cents;
  isWageCapped: boolean;
  /** The marginal rate when `method` is `brackets`. */
  rate: number;
  incomeTax: Cents;
  /** For tax paid to the other jurisdiction of the home and work pair. */
  credit: Cents;
  /** The Ohio home city's credit is not on file, so a full credit was assumed. */
  isCreditAssumed: boolean;
  flatTax: Cents;
  amount: Cents;
}

/** In cents for one period, not rounded. */
function calculateBase(
  input: LocalTaxInput,
  jurisdiction: LocalJurisdiction,
  rates: LocalRates,
  wages: Cents,
): number {
  const { stateCode, taxBase } = jurisdiction.group;
  const { periodCount } = input;
  if (STATE_INCOME_TAX_BASES.includes(taxBase)) {
    return (input.getStateTax(stateCode)?.taxableIncome ?? 0) / periodCount;
  }
  if (taxBase === 'yonkers_wages') {
    const { minimumAnnualWages, exclusions } = input.tables.localTax.newYork.yonkersNonresident;
    const annualDollars = (wages * periodCount) / 100;
    if (annualDollars < minimumAnnualWages) return 0;
    // A row applies to wages strictly over its threshold.
    const { exclusion } = selectRow(exclusions, 'annualWagesOver', annualDollars - 0.01);
    return Math.max(0, wages - dollarsToCents(exclusion) / periodCount);
  }
  const exemptions = dollarsToCents(rates.exemption ?? 0) * input.getAllowanceCount(stateCode);
  return Math.max(0, wages - exemptions / periodCount);
}

type IncomeTax = Pick<LocalTax, 'method' | 'base' | 'rate' | 'incomeTax'>;

/** NYS-50-T-NYC has its own deduction and tables. Other periods than biweekly use the annual table. */
function withholdNewYorkCityTax(input: LocalTaxInput, wages: Cents): IncomeTax {
  const { annual, biweekly } = input.tables.localTax.newYork.cityWithholding;
  const isBiweekly =
    input.periodCount >= BIWEEKLY_PERIOD_COUNT && input.periodCount <= BIWEEKLY_PERIOD_COUNT + 1;
  const scale = isBiweekly ? 1 : input.periodCount;
  const schedule = (isBiweekly ? biweekly : annual)[
    input.filingStatus === 'married_joint' ? 'married' : 'single'
  ];
  const exemptions = schedule.standardDeduction + schedule.allowanceAmount * input.getAllowanceCount('NY');
  const netWages = Math.max(0, wages * scale - dollarsToCents(exemptions));
  const { fractionalTax, marginalRate } = applyBrackets(schedule.brackets, netWages);
  return {
    method: 'brackets',
    base: roundCents(netWages / scale),
    rate: marginalRate,
    incomeTax: roundCents(fractionalTax / scale),
  };
}

function calculateIncomeTax(
  input: LocalTaxInput,
  jurisdiction: LocalJurisdiction,
  rates: LocalRates,
  isResident: boolean,
  wages: Cents,
): IncomeTax {
  const { periodCount } = input;
  const { taxBase, stateCode } = jurisdiction.group;
  if (taxBase === 'new_york_city_taxable_income' && periodCount > 1)
    return withholdNewYorkCityTax(input, wages);
  if (isResident && rates.stateTaxSurcharge !== undefined) {
    const base = input.getStateTax(stateCode)?.amount ?? ZERO_CENTS;
    const rate = rates.stateTaxSurcharge;
    return { method: 'state_tax_surcharge', base, rate, incomeTax: roundCents(base * rate) };
  }

  const base = calculateBase(input, jurisdiction, rates, wages);
  const bracketTax = rates.brackets && applyBrackets(rates.brackets[input.filingStatus], base * periodCount);
  if (bracketTax && !rates.isRateByIncome) {
    const incomeTax = roundCents(bracketTax.fractionalTax / periodCount);
    return { method: 'brackets', base: roundCents(base), rate: bracketTax.marginalRate, incomeTax };
  }
  // With one rate for all income, income exactly on a threshold stays in the lower bracket.
  const rate = rates.brackets
    ? applyBrackets(rates.brackets[input.filingStatus], base * periodCount - 0.5).marginalRate
    : ((isResident ? rates.resident : rates.nonresident) ?? 0);
  return { method: 'flat_rate', base: roundCents(base), rate, incomeTax: roundCents(base * rate) };
}

function calculateJurisdictionTax(
  input: LocalTaxInput,
  jurisdiction: LocalJurisdiction,
  isResident: boolean,
  isWorkplace: boolean,
): LocalTax {
  const rates = selectRow(jurisdiction.rates, 'from', input.date);
  const wages = calculateTaxableWages(input.wages, jurisdiction.group);
  const remainingCap =
    rates.wageCap === undefined
      ? Infinity
      : Math.max(0, dollarsToCents(rates.wageCap) - input.yearToDateGross);
  const cappedWages = Math.min(wages.amount, remainingCap) as Cents;
  const { method, base, rate, incomeTax } = calculateIncomeTax(
    input,
    jurisdiction,
    rates,
    isResident,
    cappedWages,
  );
  const flatTax = isWorkplace ? dollarsToCents((rates.flatTax ?? 0) / input.periodCount) : ZERO_CENTS;
  return {
    jurisdiction,
    rates,
    isResident,
    wages,
    method,
    base,
    isWageCapped: cappedWages < wages.amount,
    rate,
    incomeTax,
    credit: ZERO_CENTS,
    isCreditAssumed: false,
    flatTax,
    amount: (incomeTax + flatTax) as Cents,
  };
}

function isLiable(
  input: LocalTaxInput,
  { group }: LocalJurisdiction,
  isResident: boolean,
  isWorkplace: boolean,
) {
  const { periodCount, wages, location } = input;
  const isBelowWithholdingMinimum =
    wages.gross * periodCount <= dollarsToCents(group.withholdingMinimumWages ?? 0);
  if (periodCount > 1 && isBelowWithholdingMinimum) return false;
  switch (group.liabilityBasis) {
    case 'residence':
      return isResident;
    case 'work_location':
      return isWorkplace;
    case 'residence_else_work_location':
      return isResident || location.homeStateCode !== group.stateCode;
    case 'residence_and_work_location':
      return true;
  }
}

function applyCredit(tax: LocalTax, fractionalCredit: number): void {
  tax.credit = Math.min(tax.incomeTax, roundCents(fractionalCredit)) as Cents;
  tax.amount = (tax.amount - tax.credit) as Cents;
}

/** Ohio and Pennsylvania do not charge the home and the work municipality's tax both in full. */
function applyMunicipalCredits(taxes: LocalTax[]): void {
  const municipalTaxes = taxes.filter((tax) => tax.jurisdiction?.group.type !== 'school_district');
  const home = municipalTaxes.find((tax) => tax.isResident);
  const work = municipalTaxes.find((tax) => !tax.isResident);
  const stateCode = home?.jurisdiction?.group.stateCode;
  if (!home || !work || stateCode !== work.jurisdiction?.group.stateCode) return;

  if (stateCode === 'OH') {
    const { factor, limitRate } = home.rates?.credit ?? { factor: 1, limitRate: home.rate };
    home.isCreditAssumed = home.rates?.credit === undefined;
    applyCredit(home, home.base * factor * Math.min(work.rate, limitRate));
  } else if (stateCode === 'PA') {
    // Philadelphia is paid first. Elsewhere the home municipality is, and the workplace keeps any excess.
    if (work.jurisdiction?.group.taxBase === 'philadelphia_gross_wages') applyCredit(home, work.incomeTax);
    else applyCredit(work, home.incomeTax);
  }
}

function calculateTypedTax(input: LocalTaxInput, percent: number): LocalTax {
  const wages = calculateTaxableWages(input.wages, FICA_WAGE_BASE);
  const incomeTax = roundCents((wages.amount * percent) / 100);
  return {
    jurisdiction: undefined,
    rates: undefined,
    isResident: true,
    wages,
    method: 'flat_rate',
    base: wages.amount,
    isWageCapped: false,
    rate: percent / 100,
    incomeTax,
    credit: ZERO_CENTS,
    isCreditAssumed: false,
    flatTax: ZERO_CENTS,
    amount: incomeTax,
  };
}

/** One entry for each jurisdiction that the employee owes, home first, then one for a typed rate. */
export function calculateLocalTaxes(input: LocalTaxInput): LocalTax[] {
  const { tables, location } = input;
  const home = findJurisdictions(tables, location.homeStateCode, location.homeLocalCodes);
  const work = findJurisdictions(tables, location.workStateCode, location.workLocalCodes);
  const taxes: LocalTax[] = [];
  for (const jurisdiction of new Set(home.concat(work))) {
    const isResident = home.includes(jurisdiction);
    const isWorkplace = work.includes(jurisdiction);
    if (isLiable(input, jurisdiction, isResident, isWorkplace)) {
      taxes.push(calculateJurisdictionTax(input, jurisdiction, isResident, isWorkplace));
    }
  }
  if (taxes.length > 1) applyMunicipalCredits(taxes);
  if (location.typedLocalPercent) taxes.push(calculateTypedTax(input, location.typedLocalPercent));
  return taxes;
}
