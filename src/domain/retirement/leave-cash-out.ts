import { projectSalaryPath } from '../career/career-pay';
import type { Career } from '../career/projection';
import { getNextRaiseDate, getRateOn } from '../career/salary-path';
import { toDayIndex, type CivilDate } from '../dates/civil-date';
import { roundCents, roundToWholeDollars, sumCents, type Cents } from '../money/cents';
import { calculateHourlyRate } from '../pay/hourly-rates';
import type { PayInputs } from '../paycheck/paycheck';
import { getPatternShift, type Pattern } from '../schedule/pattern';
import { estimateLumpSumTax, type LumpSumTax } from './lump-sum-tax';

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

export interface LeaveCashOut extends LumpSum {
  tax: LumpSumTax;
}

/** The lump sum at the projected pay on the separation date, with the career's yearly raise as the January raise. */
export function estimateLeaveCashOut(
  inputs: PayInputs,
  career: Career,
  leave: Pick<LumpSumInput, 'annualLeaveHours' | 'separationDate' | 'pattern'>,
): LeaveCashOut {
  const salaryPath = projectSalaryPath(career, leave.separationDate);
  const annualRate = getRateOn(salaryPath, leave.separationDate);
  const raisedRate = roundToWholeDollars(annualRate * (1 + career.yearlyRaisePercent / 100));
  const lumpSum = calculateLumpSum({
    ...leave,
    hourlyRate: calculateHourlyRate(career.rules.pay, annualRate),
    raisedHourlyRate: calculateHourlyRate(career.rules.pay, raisedRate),
  });
  return {
    ...lumpSum,
    tax: estimateLumpSumTax(inputs, salaryPath, leave.separationDate, lumpSum.grossAmount),
  };
}
