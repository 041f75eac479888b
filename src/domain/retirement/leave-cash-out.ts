import { getNextRaiseDate } from '../career/salary-path';
import { toDayIndex, type CivilDate } from '../dates/civil-date';
import { roundCents, sumCents, type Cents } from '../money/cents';
import { getPatternShift, type Pattern } from '../schedule/pattern';

interface LumpSumInput {
  annualLeaveHours: number;
  separationDate: CivilDate;
  pattern: Pattern;
  hourlyRate: Cents;
  /** The rate after the next January raise. */
  raisedHourlyRate: Cents;
}

export interface LumpSumPart {
  hours: number;
  hourlyRate: Cents;
  amount: Cents;
}

export interface LumpSum {
  raiseDate: CivilDate;
  beforeRaise: LumpSumPart;
  afterRaise: LumpSumPart;
  grossAmount: Cents;
}

/** Pays the hours as if worked on the scheduled days after separation, holidays included (5 CFR 550.1204, .1205). */
export function calculateLumpSum(input: LumpSumInput): LumpSum {
  const { annualLeaveHours, separationDate } = input;
  const raiseDate = getNextRaiseDate(separationDate);

  let scheduledHours = 0;
  const raiseDayIndex = toDayIndex(raiseDate);
  for (let dayIndex = toDayIndex(separationDate) + 1; dayIndex < raiseDayIndex; dayIndex++) {
    scheduledHours += getPatternShift(input.pattern, dayIndex)?.hours ?? 0;
  }

  const createPart = (hours: number, hourlyRate: Cents) => ({
    hours,
    hourlyRate,
    amount: roundCents(hours * hourlyRate),
  });
  const beforeRaise = createPart(Math.min(annualLeaveHours, scheduledHours), input.hourlyRate);
  const afterRaise = createPart(annualLeaveHours - beforeRaise.hours, input.raisedHourlyRate);
  return {
    raiseDate,
    beforeRaise,
    afterRaise,
    grossAmount: sumCents([beforeRaise.amount, afterRaise.amount]),
  };
}
