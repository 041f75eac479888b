import type { CivilDate } from '../dates/civil-date';
import { toCents, roundCents, ZERO_CENTS, type Cents } from '../money/cents';
import type { FilingStatus } from '../tables/common-schemas';
import type { LocalRates } from '../tables/local-tax-schema';
import { selectRow } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';
import { applyBrackets } from './brackets';
import type { LocalJurisdiction } from './local-jurisdictions';
import type { StateTax } from './state-formula';
import type { TaxLocation } from './tax-location';
import type { Wages } from './wages';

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

/** One jurisdiction's tax on the income of one period, before credits and flat taxes. */
export interface LocalIncomeTax {
  method: 'flat_rate' | 'brackets' | 'state_tax_surcharge';
  /** What `rate` applies to: wages after exemptions and any cap, or the state tax for a surcharge. */
  base: Cents;
  /** The marginal rate when `method` is `brackets`. */
  rate: number;
  incomeTax: Cents;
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
    return Math.max(0, wages - toCents(exclusion) / periodCount);
  }
  const exemptions = toCents(rates.exemption ?? 0) * input.getAllowanceCount(stateCode);
  return Math.max(0, wages - exemptions / periodCount);
}

/** NYS-50-T-NYC has its own deduction and tables. Other periods than biweekly use the annual table. */
function withholdNewYorkCityTax(input: LocalTaxInput, wages: Cents): LocalIncomeTax {
  const { annual, biweekly } = input.tables.localTax.newYork.cityWithholding;
  const isBiweekly =
    input.periodCount >= BIWEEKLY_PERIOD_COUNT && input.periodCount <= BIWEEKLY_PERIOD_COUNT + 1;
  const scale = isBiweekly ? 1 : input.periodCount;
  const schedule = (isBiweekly ? biweekly : annual)[
    input.filingStatus === 'married_joint' ? 'married' : 'single'
  ];
  const exemptions = schedule.standardDeduction + schedule.allowanceAmount * input.getAllowanceCount('NY');
  const netWages = Math.max(0, wages * scale - toCents(exemptions));
  const { fractionalTax, marginalRate } = applyBrackets(schedule.brackets, netWages);
  return {
    method: 'brackets',
    base: roundCents(netWages / scale),
    rate: marginalRate,
    incomeTax: roundCents(fractionalTax / scale),
  };
}

export function calculateLocalIncomeTax(
  input: LocalTaxInput,
  jurisdiction: LocalJurisdiction,
  rates: LocalRates,
  isResident: boolean,
  wages: Cents,
): LocalIncomeTax {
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
