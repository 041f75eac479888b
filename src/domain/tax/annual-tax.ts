import { createCivilDate } from '../dates/civil-date';
import { sumCents, ZERO_CENTS, type Cents } from '../money/cents';
import type { W4 } from '../profile/deductions';
import { getFederalRules, getStateTaxRules } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';
import { calculateAnnualFederalTax, calculateOvertimeDeduction } from './federal-tax';
import { calculateMedicareTax, calculateSocialSecurityTax } from './fica';
import { calculateLocalTaxes } from './local-tax';
import { evaluateStateFormula } from './state-formula';
import { getStateRelation, type TaxLocation } from './tax-location';
import { calculateTaxableWages, FICA_WAGE_BASE, INCOME_TAX_WAGE_BASE, type Wages } from './wages';

export interface AnnualTaxInput {
  tables: Tables;
  year: number;
  taxLocation: TaxLocation;
  /** Supplies the filing status, the dependent credits and the dependent counts. */
  w4: W4;
  /** For the year. `traditionalTsp` also stands for a private 401(k). */
  wages: Wages;
  fersContributions?: Cents;
  /** The half-time part of FLSA overtime. */
  qualifiedOvertimePay?: Cents;
  /** New Jersey taxes TSP contributions but not 401(k) contributions. */
  isPrivateEmployer?: boolean;
}

interface AnnualTax {
  federal: Cents;
  socialSecurity: Cents;
  medicare: Cents;
  state: Cents;
  local: Cents;
  total: Cents;
  federalTaxYear: number;
  stateTaxYear: number;
}

/** The tax owed for a year on one earner's wages, as opposed to what payroll withholds. */
export function calculateAnnualTax(input: AnnualTaxInput): AnnualTax {
  const { tables, year, taxLocation, w4, wages } = input;
  const { filingStatus } = w4;
  const rules = getFederalRules(tables, year);
  const stateRules = getStateTaxRules(tables, year);

  const ficaWages = calculateTaxableWages(wages, FICA_WAGE_BASE).amount;
  const socialSecurity = calculateSocialSecurityTax(rules.fica, ficaWages, ZERO_CENTS).amount;
  const medicare = calculateMedicareTax(rules.fica, ficaWages, ZERO_CENTS).amount;

  const income = calculateTaxableWages(wages, INCOME_TAX_WAGE_BASE).amount;
  const overtimeDeduction =
    year <= rules.incomeTax.qualifiedOvertimeDeduction.lastTaxYear
      ? calculateOvertimeDeduction(rules, filingStatus, input.qualifiedOvertimePay ?? ZERO_CENTS, income)
      : ZERO_CENTS;
  const federalIncomeTax = calculateAnnualFederalTax(rules, w4, income, overtimeDeduction);

  const dependentCount = w4.childCount + w4.otherDependentCount;
  const getStateTax = (stateCode: string) => {
    const formula = stateRules.annualTax[stateCode];
    if (!formula) return undefined;
    const isDeferralExcluded = input.isPrivateEmployer && stateCode === 'NJ';
    return evaluateStateFormula(isDeferralExcluded ? { ...formula, taxesTraditionalTsp: false } : formula, {
      wages,
      periodCount: 1,
      filingStatus,
      scheduleId: undefined,
      allowanceCount: 0,
      additionalAllowanceCount: 0,
      dependentCount,
      federalIncomeTax,
      retirementContributions: sumCents([socialSecurity, medicare, input.fersContributions ?? ZERO_CENTS]),
      yearToDateRetirementContributions: ZERO_CENTS,
    });
  };

  // The home state credits the tax paid to the work state, so the employee pays the higher of the two.
  const isTaxedAtWork = getStateRelation(tables, year, taxLocation) === 'work_state_taxes';
  const state = Math.max(
    getStateTax(taxLocation.homeStateCode)?.amount ?? 0,
    isTaxedAtWork ? (getStateTax(taxLocation.workStateCode)?.amount ?? 0) : 0,
  ) as Cents;

  const localTaxes = calculateLocalTaxes({
    tables,
    location: taxLocation,
    date: createCivilDate(year, 12, 31),
    periodCount: 1,
    wages,
    yearToDateGross: ZERO_CENTS,
    filingStatus,
    getAllowanceCount: () => dependentCount + (filingStatus === 'married_joint' ? 2 : 1),
    getStateTax,
  });
  const local = sumCents(localTaxes.map((tax) => tax.amount));

  // A Puerto Rico resident's territorial tax is credited against, or replaces, the federal tax.
  const federal = (
    taxLocation.homeStateCode === 'PR' ? Math.max(0, federalIncomeTax - state) : federalIncomeTax
  ) as Cents;
  return {
    federal,
    socialSecurity,
    medicare,
    state,
    local,
    total: sumCents([federal, socialSecurity, medicare, state, local]),
    federalTaxYear: rules.year,
    stateTaxYear: stateRules.year,
  };
}
