import { toCents, roundCents, ZERO_CENTS, type Cents } from '../money/cents';
import type { LocalRates } from '../tables/local-tax-schema';
import { selectRow } from '../tables/selectors';
import { calculateLocalIncomeTax, type LocalIncomeTax, type LocalTaxInput } from './local-income-tax';
import { findJurisdictions, type LocalJurisdiction } from './local-jurisdictions';
import { calculateTaxableWages, FICA_WAGE_BASE, type TaxableWages } from './wages';

/** Amounts are per period. */
export interface LocalTax extends LocalIncomeTax {
  /** Undefined for the typed rate. */
  jurisdiction: LocalJurisdiction | undefined;
  rates: LocalRates | undefined;
  isResident: boolean;
  wages: TaxableWages;
  isWageCapped: boolean;
  /** For tax paid to the other jurisdiction of the home and work pair. */
  credit: Cents;
  /** The Ohio home city's credit is not on file, so a full credit was assumed. */
  isCreditAssumed: boolean;
  flatTax: Cents;
  amount: Cents;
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
    rates.wageCap === undefined ? Infinity : Math.max(0, toCents(rates.wageCap) - input.yearToDateGross);
  const cappedWages = Math.min(wages.amount, remainingCap) as Cents;
  const { method, base, rate, incomeTax } = calculateLocalIncomeTax(
    input,
    jurisdiction,
    rates,
    isResident,
    cappedWages,
  );
  const flatTax = isWorkplace ? toCents((rates.flatTax ?? 0) / input.periodCount) : ZERO_CENTS;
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
  const isBelowWithholdingMinimum = wages.gross * periodCount <= toCents(group.withholdingMinimumWages ?? 0);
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
