import { getYear, type CivilDate } from '../dates/civil-date';
import { getPaydayForWorkDate } from '../dates/pay-dates';
import type { Cents } from '../money/cents';
import { calculatePaycheck } from '../paycheck/calculate-paycheck';
import type { DeductionCategory } from '../paycheck/lines';
import { calculatePayYear, type LineTotal } from '../paycheck/pay-year';
import type { Paycheck, PayInputs } from '../paycheck/paycheck';

export interface PayAmounts {
  gross: Cents;
  deductions: LineTotal[];
  totals: Record<DeductionCategory, Cents>;
  net: Cents;
}

/** The pay of one position held all year, so that two results differ only by what is being compared. */
export interface SteadyPay {
  /** Before any annual limit is reached. */
  regularPaycheck: Paycheck;
  paycheck: PayAmounts;
  year: PayAmounts;
  calendarYear: number;
  payDateCount: number;
}

/** `inputs` with the profile's own step and no coming step increase. */
export function holdStep(inputs: PayInputs): PayInputs {
  return { ...inputs, profile: { ...inputs.profile, lastStepIncreaseDate: undefined } };
}

export function calculateRegularPaycheck(inputs: PayInputs, today: CivilDate): Paycheck {
  return calculatePaycheck(holdStep(inputs), getPaydayForWorkDate(today, inputs.profile.payrollProvider));
}

export function calculateSteadyPay(inputs: PayInputs, today: CivilDate): SteadyPay {
  const regularPaycheck = calculateRegularPaycheck(inputs, today);
  const year = calculatePayYear(holdStep(inputs), getYear(regularPaycheck.payday.payDate));
  return {
    regularPaycheck,
    paycheck: {
      ...regularPaycheck,
      deductions: regularPaycheck.deductions.map((line) => ({ line, amount: line.amount })),
    },
    year,
    calendarYear: year.year,
    payDateCount: year.paychecks.length,
  };
}
