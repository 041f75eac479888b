import { roundCents, type Cents } from '../money/cents';
import type { FederalRules } from '../tables/federal-rules-schema';

type FicaRules = FederalRules['fica'];

export interface SocialSecurityTax {
  rate: number;
  wageBase: Cents;
  /** The part of the wages that is under the wage base. */
  taxedWages: Cents;
  amount: Cents;
}

export function calculateSocialSecurityTax(
  rules: FicaRules,
  wages: Cents,
  yearToDateWages: Cents,
): SocialSecurityTax {
  const wageBase = (rules.oasdiWageBase * 100) as Cents;
  const taxedWages = Math.min(wages, Math.max(0, wageBase - yearToDateWages)) as Cents;
  return { rate: rules.oasdiRate, wageBase, taxedWages, amount: roundCents(taxedWages * rules.oasdiRate) };
}

export interface MedicareTax {
  rate: number;
  regularTax: Cents;
  additionalRate: number;
  threshold: Cents;
  wagesAboveThreshold: Cents;
  additionalTax: Cents;
  amount: Cents;
}

/** The withholding threshold of the additional tax is the same for every filing status. */
export function calculateMedicareTax(rules: FicaRules, wages: Cents, yearToDateWages: Cents): MedicareTax {
  const threshold = (rules.additionalMedicareWithholdingThreshold * 100) as Cents;
  const wagesAboveThreshold = Math.min(wages, Math.max(0, yearToDateWages + wages - threshold)) as Cents;
  const regularTax = roundCents(wages * rules.medicareRate);
  const additionalTax = roundCents(wagesAboveThreshold * rules.additionalMedicareRate);
  return {
    rate: rules.medicareRate,
    regularTax,
    additionalRate: rules.additionalMedicareRate,
    threshold,
    wagesAboveThreshold,
    additionalTax,
    amount: (regularTax + additionalTax) as Cents,
  };
}
