import { getYear, type CivilDate } from '../dates/civil-date';
import { subtractCents, type Cents } from '../money/cents';
import { calculateSalary, changeStep } from '../pay/salary';
import type { Profile } from '../profile/profile';
import { MAXIMUM_STEP } from '../tables/pay-table-schema';
import { getFederalRules, getPayTable } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';
import { applyStepIncreases, getNextStepIncrease, type StepIncrease } from './step-increase';

export interface ScheduledStep extends StepIncrease {
  status: 'scheduled';
  waitStartDate: CivilDate;
  annualRaise: Cents;
}

export type UpcomingStep = ScheduledStep | { status: 'maximum_step' | 'date_missing' };

/** The profile's next within-grade increase, which lies in the past until the user confirms it. */
export function getUpcomingStep(tables: Tables, profile: Profile, today: CivilDate): UpcomingStep {
  const { position, lastStepIncreaseDate } = profile;
  if (position.step === MAXIMUM_STEP) return { status: 'maximum_step' };
  if (!lastStepIncreaseDate) return { status: 'date_missing' };
  const increase = getNextStepIncrease(
    getFederalRules(tables, getYear(today)),
    position.step,
    lastStepIncreaseDate,
  );
  if (!increase) return { status: 'maximum_step' };

  const payTable = getPayTable(tables, increase.effectiveDate);
  const annualRaise = subtractCents(
    calculateSalary(payTable, changeStep(payTable, position, increase.nextStep)).annualRate,
    calculateSalary(payTable, position).annualRate,
  );
  return { ...increase, status: 'scheduled', waitStartDate: lastStepIncreaseDate, annualRaise };
}

/** The profile once `increase` has taken effect. */
export function confirmStepIncrease(tables: Tables, profile: Profile, increase: StepIncrease): Profile {
  return {
    ...profile,
    position: changeStep(getPayTable(tables, increase.effectiveDate), profile.position, increase.nextStep),
    previousPosition: profile.position,
    lastStepIncreaseDate: increase.effectiveDate,
  };
}

/** `profile` with every step increase that has taken effect by `today`, whether or not the user has confirmed it. */
export function applyDueStepIncreases(tables: Tables, profile: Profile, today: CivilDate): Profile {
  if (!profile.lastStepIncreaseDate) return profile;
  const { position, stepDate } = applyStepIncreases(
    { payTable: getPayTable(tables, today), rules: getFederalRules(tables, getYear(today)) },
    profile.position,
    profile.lastStepIncreaseDate,
    today,
  );
  if (position === profile.position) return profile;
  return { ...profile, position, previousPosition: profile.position, lastStepIncreaseDate: stepDate };
}
