import { getYear, type CivilDate } from '../dates/civil-date';
import { getPaydayForWorkDate, listPaydays } from '../dates/pay-dates';
import { sumCents, type Cents } from '../money/cents';
import { calculatePaycheck } from '../paycheck/calculate-paycheck';
import type { DeductionLine } from '../paycheck/lines';
import type { Paycheck, PayInputs } from '../paycheck/paycheck';
import { calculatePaycheckSequence } from '../paycheck/paycheck-sequence';
import { getFederalRules, getPayTable } from '../tables/selectors';

export interface PayAmounts {
  gross: Cents;
  deductions: DeductionLine[];
  net: Cents;
}

/** The pay of one position on one pay table, so that two results differ only by what is being compared. */
export interface SteadyPay {
  /** Before any annual limit is reached. */
  paycheck: Paycheck;
  /** A standard year of paychecks with its annual limits, also when the calendar year has one more pay date. */
  year: PayAmounts;
  paycheckCount: number;
}

/** `inputs` with no step increase and no change of pay table. */
function freezePayInputs({ tables, profile, deductions }: PayInputs, today: CivilDate): PayInputs {
  return {
    tables: { ...tables, ...getPayTable(tables, today), otherPayTables: [] },
    profile: { ...profile, lastStepIncreaseDate: undefined },
    deductions,
  };
}

export function calculateRegularPaycheck(inputs: PayInputs, today: CivilDate): Paycheck {
  const profile = { ...inputs.profile, lastStepIncreaseDate: undefined };
  return calculatePaycheck({ ...inputs, profile }, getPaydayForWorkDate(today, profile.payrollProvider));
}

export function calculateSteadyPay(inputs: PayInputs, today: CivilDate): SteadyPay {
  const paycheck = calculateRegularPaycheck(inputs, today);
  const year = getYear(paycheck.payday.payDate);
  const paycheckCount = getFederalRules(inputs.tables, year).withholding.payPeriodsPerYear;
  const paydays = listPaydays(year, inputs.profile.payrollProvider).slice(-paycheckCount);
  const paychecks = calculatePaycheckSequence(freezePayInputs(inputs, today), paydays);
  return {
    paycheck,
    paycheckCount,
    year: {
      gross: sumCents(paychecks.map(({ gross }) => gross)),
      deductions: paychecks.flatMap(({ deductions }) => deductions),
      net: sumCents(paychecks.map(({ net }) => net)),
    },
  };
}
