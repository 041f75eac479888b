import { roundCents, THOUSAND_DOLLARS, toCents, ZERO_CENTS, type Cents } from '../money/cents';
import type { W4 } from '../profile/deductions';
import type { FilingStatus } from '../tables/common-schemas';
import type { FederalRules } from '../tables/federal-rules-schema';
import { applyBrackets } from './brackets';

export interface FederalWithholding {
  periodCount: number;
  annualWages: Cents;
  /** Line 1g plus the table's zero-rate bracket: the annual wages that are not taxed. */
  allowance: Cents;
  marginalRate: number;
  /** Before the step 3 credits. */
  annualTax: Cents;
  amount: Cents;
}

/** IRS Publication 15-T, Worksheet 1A, for a Form W-4 of 2020 or later. Only the result is rounded. */
export function calculateFederalWithholding(rules: FederalRules, wages: Cents, w4: W4): FederalWithholding {
  const {
    payPeriodsPerYear: periodCount,
    line1gAmount,
    standardTables,
    step2CheckboxTables,
  } = rules.withholding;
  const brackets = (w4.hasMultipleJobs ? step2CheckboxTables : standardTables)[w4.filingStatus];
  const annualWages = (wages * periodCount) as Cents;
  const line1g = w4.hasMultipleJobs ? 0 : line1gAmount[w4.filingStatus] * 100;
  const adjustedAnnualWages = Math.max(0, annualWages + w4.otherIncome - w4.deductions - line1g);
  const { fractionalTax, marginalRate } = applyBrackets(brackets, adjustedAnnualWages);
  const taxAfterCredits = Math.max(0, fractionalTax - w4.dependentCredits) / periodCount;
  return {
    periodCount,
    annualWages,
    allowance: (line1g + (brackets[1]?.atLeast ?? 0) * 100) as Cents,
    marginalRate,
    annualTax: roundCents(fractionalTax),
    amount: w4.isExempt ? ZERO_CENTS : roundCents(taxAfterCredits + w4.extraWithholding),
  };
}

/** The amount for step 3 of Form W-4. */
export function calculateDependentCredits(
  rules: FederalRules,
  childCount: number,
  otherDependentCount: number,
): Cents {
  const { perChild, otherDependent } = rules.incomeTax.childTaxCredit;
  return toCents(childCount * perChild + otherDependentCount * otherDependent);
}

export function calculateTaxBeforeCredits(
  rules: FederalRules,
  filingStatus: FilingStatus,
  taxableIncome: Cents,
): Cents {
  return roundCents(applyBrackets(rules.incomeTax.brackets[filingStatus], taxableIncome).fractionalTax);
}

/** 26 U.S.C. 225(b)(2): the overtime deduction falls for each full $1,000 above the threshold. */
export function calculateOvertimePhaseOut(
  rules: FederalRules,
  filingStatus: FilingStatus,
  income: Cents,
): Cents {
  const { phaseOutStart, reductionPerFull1000 } = rules.incomeTax.qualifiedOvertimeDeduction;
  const excessIncome = Math.max(0, income - toCents(phaseOutStart[filingStatus]));
  return toCents(reductionPerFull1000 * Math.floor(excessIncome / THOUSAND_DOLLARS));
}

/** `qualifiedOvertimePay` is the half-time part of FLSA overtime. */
export function calculateOvertimeDeduction(
  rules: FederalRules,
  filingStatus: FilingStatus,
  qualifiedOvertimePay: Cents,
  income: Cents,
): Cents {
  const maximum = toCents(rules.incomeTax.qualifiedOvertimeDeduction.maximum[filingStatus]);
  const phaseOut = calculateOvertimePhaseOut(rules, filingStatus, income);
  return Math.max(0, Math.min(qualifiedOvertimePay, maximum) - phaseOut) as Cents;
}

/** The tax on a return with the standard deduction and no refundable credits. */
export function calculateAnnualFederalTax(
  rules: FederalRules,
  { filingStatus, dependentCredits }: Pick<W4, 'filingStatus' | 'dependentCredits'>,
  adjustedGrossIncome: Cents,
  overtimeDeduction: Cents,
): Cents {
  const { standardDeduction, childTaxCredit } = rules.incomeTax;
  const deductions = toCents(standardDeduction[filingStatus]) + overtimeDeduction;
  const tax = calculateTaxBeforeCredits(
    rules,
    filingStatus,
    Math.max(0, adjustedGrossIncome - deductions) as Cents,
  );
  const excessIncome = Math.max(0, adjustedGrossIncome - toCents(childTaxCredit.phaseOutStart[filingStatus]));
  const creditReduction = toCents(
    childTaxCredit.reductionPer1000 * Math.ceil(excessIncome / THOUSAND_DOLLARS),
  );
  return Math.max(0, tax - Math.max(0, dependentCredits - creditReduction)) as Cents;
}
