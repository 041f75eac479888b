import { addDays, countDaysBetween, DAYS_PER_WEEK, type CivilDate } from '../dates/civil-date';
import { getPayPeriodStartOnOrAfter } from '../dates/pay-periods';
import type { Position } from '../pay/position';
import { changeStep } from '../pay/salary';
import type { FederalRules } from '../tables/federal-rules-schema';
import type { PayTable } from '../tables/pay-table-schema';

export interface StepIncrease {
  nextStep: number;
  waitingWeeks: number;
  /** The day after the waiting period ends. The countdown and the reminders use it. */
  eligibleDate: CivilDate;
  /** The first day of the first pay period at the new step. */
  effectiveDate: CivilDate;
}

/** 5 U.S.C. 5335(a). Undefined at step 10. */
export function getWaitingWeeks(rules: FederalRules, step: number): number | undefined {
  return rules.career.waitingWeeksByCurrentStep[step];
}

/** The next within-grade increase, or undefined at step 10. */
export function getNextStepIncrease(
  rules: FederalRules,
  step: number,
  lastStepIncreaseDate: CivilDate,
): StepIncrease | undefined {
  const waitingWeeks = getWaitingWeeks(rules, step);
  if (waitingWeeks === undefined) return undefined;
  const eligibleDate = addDays(lastStepIncreaseDate, waitingWeeks * DAYS_PER_WEEK);
  return {
    nextStep: step + 1,
    waitingWeeks,
    eligibleDate,
    effectiveDate: getPayPeriodStartOnOrAfter(eligibleDate),
  };
}

/** `position`, whose step began on `stepDate`, after every step increase that takes effect on or before `date`. */
export function applyStepIncreases(
  { payTable, rules }: { payTable: PayTable; rules: FederalRules },
  position: Position,
  stepDate: CivilDate,
  date: CivilDate,
): { position: Position; stepDate: CivilDate } {
  // Every paycheck calls this, so the usual case returns before any date is formatted.
  const waitingDays = (getWaitingWeeks(rules, position.step) ?? Infinity) * DAYS_PER_WEEK;
  if (countDaysBetween(stepDate, date) < waitingDays) return { position, stepDate };

  const increase = getNextStepIncrease(rules, position.step, stepDate);
  if (!increase || increase.effectiveDate > date) return { position, stepDate };
  const nextPosition = changeStep(payTable, position, increase.nextStep);
  return applyStepIncreases({ payTable, rules }, nextPosition, increase.effectiveDate, date);
}

/** Time for payroll to process an increase, during which the user's records can still show the old step. */
const PROCESSING_DAYS = 90;

/** The increase that should long since have ended `step`, which shows that `stepDate` is not the start of `step`. */
export function findOverdueStepIncrease(
  rules: FederalRules,
  step: number,
  stepDate: CivilDate,
  today: CivilDate,
): StepIncrease | undefined {
  const increase = getNextStepIncrease(rules, step, stepDate);
  return increase && addDays(increase.effectiveDate, PROCESSING_DAYS) < today ? increase : undefined;
}
