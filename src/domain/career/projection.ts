import { addDays, DAYS_PER_WEEK, getYear, type CivilDate } from '../dates/civil-date';
import { getLaterDate } from '../dates/date-bounds';
import { getPayPeriodStart, getPayPeriodStartOnOrAfter } from '../dates/pay-periods';
import { roundToWholeDollars, subtractCents, ZERO_CENTS, type Cents } from '../money/cents';
import type { Position } from '../pay/position';
import { calculateSalary, changeStep } from '../pay/salary';
import type { Profile } from '../profile/profile';
import type { FederalRules } from '../tables/federal-rules-schema';
import type { PayTable } from '../tables/pay-table-schema';
import { getFederalRules, getPayTable } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';
import type { CareerSettings } from './career-settings';
import { getDefaultGradeInterval, getNextGrade, type GradeInterval } from './ladder';
import { calculatePromotion, type Promotion } from './promotion';
import { getRaiseFactor } from './salary-path';
import { applyStepIncreases, getNextStepIncrease } from './step-increase';

/** A promotion taken after the next step increase, when that lands on a higher step. */
export interface LaterPromotion {
  date: CivilDate;
  promotion: Promotion;
}

type CareerEvent =
  | { kind: 'current' }
  | { kind: 'step_increase'; waitingWeeks: number; eligibleDate: CivilDate }
  | { kind: 'promotion'; promotion: Promotion; laterPromotion: LaterPromotion | undefined };

export type Milestone = CareerEvent & {
  date: CivilDate;
  position: Position;
  /** Includes the yearly raises through `date`. The rates inside a `promotion` do not. */
  annualRate: Cents;
  /** The part of the change in salary that this event causes. */
  increase: Cents;
};

export interface Career {
  today: CivilDate;
  payTable: PayTable;
  rules: FederalRules;
  yearlyRaisePercent: number;
  fullPerformanceGrade: number;
  gradeInterval: GradeInterval;
  timeInGradeWeeks: number;
  /** When the current step began, if the profile says. */
  currentStepDate: CivilDate | undefined;
  /** Today's position, then each event through step 10 of the full performance grade. */
  milestones: [Milestone, ...Milestone[]];
}

function findLaterPromotion(
  payTable: PayTable,
  promotion: Promotion,
  date: CivilDate,
): LaterPromotion | undefined {
  const { from, to } = promotion;
  const later = calculatePromotion(payTable, changeStep(payTable, from, from.step + 1), to.grade);
  return later.newRate > promotion.newRate ? { date, promotion: later } : undefined;
}

/**
 * Every step increase and ladder promotion at its earliest date. On one date the step increase comes first.
 * The last step increase stands in for the start of the grade; without it, both waits start this pay period.
 */
export function projectCareer(
  tables: Tables,
  profile: Profile,
  settings: CareerSettings,
  today: CivilDate,
): Career {
  const payTable = getPayTable(tables, today);
  const rules = getFederalRules(tables, getYear(today));
  const { yearlyRaisePercent, nextPromotion } = settings;
  const fullPerformanceGrade = Math.max(profile.position.grade, profile.fullPerformanceGrade ?? 0);
  const gradeInterval = settings.gradeInterval ?? getDefaultGradeInterval(tables, profile.position);
  const timeInGradeWeeks = settings.timeInGradeWeeks ?? rules.career.timeInGradeWeeks;

  const getRate = (position: Position, date: CivilDate) =>
    roundToWholeDollars(
      calculateSalary(payTable, position).annualRate * getRaiseFactor(yearlyRaisePercent, today, date),
    );
  const addTimeInGrade = (date: CivilDate) => addDays(date, timeInGradeWeeks * DAYS_PER_WEEK);

  // An increase that takes effect today stays on the timeline.
  const current = profile.lastStepIncreaseDate
    ? applyStepIncreases(
        { payTable, rules },
        profile.position,
        profile.lastStepIncreaseDate,
        addDays(today, -1),
      )
    : { position: profile.position, stepDate: undefined };
  let { position } = current;
  let waitingStart = current.stepDate ?? getPayPeriodStart(today);
  const plannedDate = nextPromotion?.grade === position.grade ? nextPromotion.date : undefined;
  let promotionDate = getPayPeriodStartOnOrAfter(
    getLaterDate(today, plannedDate ?? addTimeInGrade(profile.lastStepIncreaseDate ?? waitingStart)),
  );

  const { annualRate } = calculateSalary(payTable, position);
  const milestones: Career['milestones'] = [
    { kind: 'current', date: today, position, annualRate, increase: ZERO_CENTS },
  ];

  function addMilestone(event: CareerEvent, date: CivilDate, newPosition: Position) {
    const newRate = getRate(newPosition, date);
    const increase = subtractCents(newRate, getRate(position, date));
    milestones.push({ ...event, date, position: newPosition, annualRate: newRate, increase });
    position = newPosition;
    waitingStart = date;
  }

  for (;;) {
    const stepIncrease = getNextStepIncrease(rules, position.step, waitingStart);
    const canBePromoted = position.grade < fullPerformanceGrade;
    if (stepIncrease && (!canBePromoted || stepIncrease.effectiveDate <= promotionDate)) {
      const { waitingWeeks, eligibleDate, effectiveDate, nextStep } = stepIncrease;
      addMilestone(
        { kind: 'step_increase', waitingWeeks, eligibleDate },
        effectiveDate,
        changeStep(payTable, position, nextStep),
      );
    } else if (canBePromoted) {
      const newGrade = getNextGrade(position.grade, gradeInterval, fullPerformanceGrade);
      const promotion = calculatePromotion(payTable, position, newGrade);
      const laterPromotion =
        stepIncrease && findLaterPromotion(payTable, promotion, stepIncrease.effectiveDate);
      addMilestone({ kind: 'promotion', promotion, laterPromotion }, promotionDate, promotion.to);
      promotionDate = getPayPeriodStartOnOrAfter(addTimeInGrade(promotionDate));
    } else {
      break;
    }
  }

  return {
    today,
    payTable,
    rules,
    yearlyRaisePercent,
    fullPerformanceGrade,
    gradeInterval,
    timeInGradeWeeks,
    currentStepDate: current.stepDate,
    milestones,
  };
}

/** The position held on `date`. */
export function getPositionOn({ milestones }: Career, date: CivilDate): Position {
  return (milestones.findLast((milestone) => milestone.date <= date) ?? milestones[0]).position;
}
