import { projectSalaryPath } from '../career/career-pay';
import type { Career } from '../career/projection';
import { getNextRaiseDate, getRateOn } from '../career/salary-path';
import { addDays, toDayIndex, type CivilDate } from '../dates/civil-date';
import { roundCents, sumCents, type Cents } from '../money/cents';
import { calculateHourlyRate } from '../pay/hourly-rates';
import type { PayInputs } from '../paycheck/paycheck';
import { getPatternShift, type Pattern } from '../schedule/pattern';
import { estimateLumpSumTax, type LumpSumTax } from './lump-sum-tax';

interface DatedRate {
  startDate: CivilDate;
  hourlyRate: Cents;
}

interface LumpSumPart extends DatedRate {
  hours: number;
  amount: Cents;
}

function countScheduledHours(pattern: Pattern, startDate: CivilDate, endDate: CivilDate): number {
  const endDayIndex = toDayIndex(endDate);
  let hours = 0;
  for (let dayIndex = toDayIndex(startDate); dayIndex < endDayIndex; dayIndex++) {
    hours += getPatternShift(pattern, dayIndex)?.hours ?? 0;
  }
  return hours;
}

/**
 * Pays the hours as if worked on the scheduled days, holidays included (5 CFR 550.1204, 550.1205).
 * `rates` are in date order, and the first starts on the day after separation.
 */
export function calculateLumpSum(
  annualLeaveHours: number,
  pattern: Pattern,
  rates: readonly DatedRate[],
): { parts: LumpSumPart[]; grossAmount: Cents } {
  let remainingHours = annualLeaveHours;
  const parts = rates
    .map((rate, index) => {
      const nextRate = rates[index + 1];
      const scheduledHours = nextRate
        ? countScheduledHours(pattern, rate.startDate, nextRate.startDate)
        : Infinity;
      const hours = Math.min(remainingHours, scheduledHours);
      remainingHours -= hours;
      return { ...rate, hours, amount: roundCents(hours * rate.hourlyRate) };
    })
    .filter((part) => part.hours > 0);
  return { parts, grossAmount: sumCents(parts.map((part) => part.amount)) };
}

interface LeaveCashOut {
  parts: LumpSumPart[];
  grossAmount: Cents;
  tax: LumpSumTax;
  hourlyRate: Cents;
  raiseDate: CivilDate;
  hoursAfterRaise: number;
}

/** The rate changes with the next January raise, and with a step increase whose wait ends by the separation date. */
export function estimateLeaveCashOut(
  inputs: PayInputs,
  career: Career,
  {
    annualLeaveHours,
    separationDate,
    pattern,
  }: { annualLeaveHours: number; separationDate: CivilDate; pattern: Pattern },
): LeaveCashOut {
  const firstDate = addDays(separationDate, 1);
  const raiseDate = getNextRaiseDate(separationDate);
  const [current, ...events] = career.milestones;
  const earnedEvents = events.filter(
    (event) =>
      event.date <= separationDate || (event.kind === 'step_increase' && event.eligibleDate <= firstDate),
  );
  const salaryPath = projectSalaryPath({ ...career, milestones: [current, ...earnedEvents] }, raiseDate);
  const getHourlyRate = (date: CivilDate) =>
    calculateHourlyRate(career.rules.pay, getRateOn(salaryPath, date));

  const laterStepDates = earnedEvents.map(({ date }) => date).filter((date) => date > separationDate);
  const rates = [...new Set([firstDate, raiseDate, ...laterStepDates])]
    .sort()
    .map((startDate) => ({ startDate, hourlyRate: getHourlyRate(startDate) }));
  const { parts, grossAmount } = calculateLumpSum(annualLeaveHours, pattern, rates);
  return {
    parts,
    grossAmount,
    tax: estimateLumpSumTax(inputs, salaryPath, separationDate, grossAmount),
    hourlyRate: getHourlyRate(separationDate),
    raiseDate,
    hoursAfterRaise: parts.reduce((total, part) => total + (part.startDate >= raiseDate ? part.hours : 0), 0),
  };
}
