import { addDays, DAYS_PER_WEEK, type CivilDate } from '../dates/civil-date';
import { getPayPeriodStartOnOrAfter } from '../dates/pay-periods';
import type { FederalRules } from '../tables/federal-rules-schema';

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
