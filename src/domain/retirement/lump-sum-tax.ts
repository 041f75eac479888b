import { calculateEarnings, getRateOn, type SalaryPath } from '../career/salary-path';
import { addDays, createCivilDate, getYear, type CivilDate } from '../dates/civil-date';
import { roundCents, subtractCents, sumCents, ZERO_CENTS, type Cents } from '../money/cents';
import type { PayInputs } from '../paycheck/paycheck';
import { findState, getFederalRules } from '../tables/selectors';
import { calculateAnnualTax } from '../tax/annual-tax';
import { calculateMedicareTax, calculateSocialSecurityTax } from '../tax/fica';
import { getWithholdingStateCode } from '../tax/tax-location';

export interface LumpSumTax {
  federalRate: number;
  federal: Cents;
  socialSecurity: Cents;
  medicare: Cents;
  stateAndLocal: Cents;
  total: Cents;
  netAmount: Cents;
}

/**
 * Tax on a payment at separation, which has no FERS, TSP or insurance deduction. Federal tax is the flat supplemental
 * rate; state and local tax is what the payment adds to the tax on a full year's salary.
 */
export function estimateLumpSumTax(
  { tables, profile: { taxLocation }, deductions: { w4 } }: PayInputs,
  salaryPath: SalaryPath,
  separationDate: CivilDate,
  amount: Cents,
): LumpSumTax {
  const year = getYear(separationDate);
  const rules = getFederalRules(tables, year);
  const yearToDateWages = calculateEarnings(
    salaryPath,
    createCivilDate(year, 1, 1),
    addDays(separationDate, 1),
  );
  const salary = getRateOn(salaryPath, separationDate);
  const getStateAndLocalTax = (gross: Cents) => {
    const wages = { gross, traditionalTsp: ZERO_CENTS, pretaxBenefits: ZERO_CENTS };
    const { state, local } = calculateAnnualTax({ tables, year, taxLocation, w4, wages });
    return sumCents([state, local]);
  };

  const stateAndLocal = subtractCents(
    getStateAndLocalTax(sumCents([salary, amount])),
    getStateAndLocalTax(salary),
  );
  const state = findState(tables, getWithholdingStateCode(tables, year, taxLocation));
  const isFederalTaxReplaced =
    state?.territoryWithholding === 'territory_instead_of_federal' && stateAndLocal > 0;
  const federalRate = isFederalTaxReplaced ? 0 : rules.withholding.supplementalWageRate;
  const taxes = {
    federal: roundCents(amount * federalRate),
    socialSecurity: calculateSocialSecurityTax(rules.fica, amount, yearToDateWages).amount,
    medicare: calculateMedicareTax(rules.fica, amount, yearToDateWages).amount,
    stateAndLocal,
  };
  const total = sumCents(Object.values(taxes));
  return { federalRate, ...taxes, total, netAmount: subtractCents(amount, total) };
}
