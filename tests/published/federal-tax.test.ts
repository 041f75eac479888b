import { toDollars, toCents, sumCents } from '@/domain/money/cents';
import { DEFAULT_DEDUCTIONS } from '@/domain/profile/deductions';
import type { FilingStatus } from '@/domain/tables/common-schemas';
import { getFederalRules } from '@/domain/tables/selectors';
import {
  calculateFederalWithholding,
  calculateOvertimeDeduction,
  calculateOvertimePhaseOut,
  calculateTaxBeforeCredits,
} from '@/domain/tax/federal-tax';
import { calculateMedicareTax, calculateSocialSecurityTax } from '@/domain/tax/fica';
import { calculateTaxableWages, INCOME_TAX_WAGE_BASE } from '@/domain/tax/wages';
import { bundledTables } from '@/store/tables/bundled-tables';

import { testPublishedCases } from './published-values';

/** The input of a case: the dollar amounts named by `Amount`, with a year and a filing status. */
type TaxInput<Amount extends string> = Record<Amount, number> & {
  tax_year?: number;
  filing_status: FilingStatus;
};

function getRules(input: { tax_year?: number }) {
  return getFederalRules(bundledTables, input.tax_year ?? bundledTables.year);
}

function calculateWithholding(
  input: TaxInput<
    | 'gross_pay'
    | 'traditional_deferral'
    | 'hsa_contribution'
    | 'step_3_credits'
    | 'step_4a_other_income'
    | 'step_4b_deductions'
    | 'step_4c_extra'
  > & { step_2_checked: boolean },
) {
  const wages = calculateTaxableWages(
    {
      gross: toCents(input.gross_pay),
      traditionalTsp: toCents(input.traditional_deferral),
      pretaxBenefits: toCents(input.hsa_contribution),
    },
    INCOME_TAX_WAGE_BASE,
  );
  const withholding = calculateFederalWithholding(getRules(input), wages.amount, {
    ...DEFAULT_DEDUCTIONS.w4,
    filingStatus: input.filing_status,
    hasMultipleJobs: input.step_2_checked,
    dependentCredits: toCents(input.step_3_credits),
    otherIncome: toCents(input.step_4a_other_income),
    deductions: toCents(input.step_4b_deductions),
    extraWithholding: toCents(input.step_4c_extra),
  });
  return { federal_withholding: toDollars(withholding.amount) };
}

testPublishedCases('federal/withholding.json', {
  biweekly_withholding: calculateWithholding,
  biweekly_withholding_step_2: calculateWithholding,
  fica: (input: TaxInput<'fica_wages' | 'year_to_date_fica_wages'>) => {
    const taxes = [calculateSocialSecurityTax, calculateMedicareTax].map(
      (calculateTax) =>
        calculateTax(getRules(input).fica, toCents(input.fica_wages), toCents(input.year_to_date_fica_wages))
          .amount,
    );
    return { total_fica_tax: toDollars(sumCents(taxes)) };
  },
});

testPublishedCases('federal/income_tax.json', {
  annual_income_tax: (input: TaxInput<'taxable_income'>) => ({
    tax_before_credits: toDollars(
      calculateTaxBeforeCredits(getRules(input), input.filing_status, toCents(input.taxable_income)),
    ),
  }),
  qualified_overtime_deduction: (
    input: TaxInput<'time_and_a_half_overtime_pay' | 'modified_adjusted_gross_income'>,
  ) => {
    const halfTimePay = toCents(input.time_and_a_half_overtime_pay / 3);
    const income = toCents(input.modified_adjusted_gross_income);
    return {
      deduction: toDollars(
        calculateOvertimeDeduction(getRules(input), input.filing_status, halfTimePay, income),
      ),
    };
  },
  qualified_overtime_phase_out: (input: TaxInput<'modified_adjusted_gross_income'>) => {
    const income = toCents(input.modified_adjusted_gross_income);
    return {
      reduction: toDollars(calculateOvertimePhaseOut(getRules(input), input.filing_status, income)),
    };
  },
});
