import { countDaysBetween, createCivilDate, getYear, type CivilDate } from '../dates/civil-date';
import { getPayPeriodStartOnOrAfter } from '../dates/pay-periods';
import { roundCents, ZERO_CENTS, type Cents } from '../money/cents';

const AVERAGE_DAYS_PER_YEAR = 365.25;

export interface SalaryChange {
  date: CivilDate;
  annualRate: Cents;
}

/** Salary changes in date order. The first rate also applies before its date, and the last one never ends. */
export type SalaryPath = readonly SalaryChange[];

export function getRateOn(path: SalaryPath, date: CivilDate): Cents {
  return (path.findLast((change) => change.date <= date) ?? path[0])?.annualRate ?? ZERO_CENTS;
}

/** The sum of each rate times the days it is in effect, from `startDate` up to, but not including, `endDate`. */
export function sumRateDays(
  path: SalaryPath,
  startDate: CivilDate,
  endDate: CivilDate,
  countDays: (fromDate: CivilDate, toDate: CivilDate) => number,
): number {
  let total = 0;
  let date = startDate;
  let annualRate = getRateOn(path, startDate);
  for (const change of path) {
    if (change.date <= startDate || change.date >= endDate) continue;
    total += annualRate * countDays(date, change.date);
    ({ date, annualRate } = change);
  }
  return total + annualRate * countDays(date, endDate);
}

/** Salary earned before tax from `startDate` up to, but not including, `endDate`. */
export function calculateEarnings(path: SalaryPath, startDate: CivilDate, endDate: CivilDate): Cents {
  return roundCents(sumRateDays(path, startDate, endDate, countDaysBetween) / AVERAGE_DAYS_PER_YEAR);
}

/** A general raise takes effect with the first pay period that starts in January (5 U.S.C. 5303(a)). */
export function getRaiseDate(year: number): CivilDate {
  return getPayPeriodStartOnOrAfter(createCivilDate(year, 1, 1));
}

export function getNextRaiseDate(date: CivilDate): CivilDate {
  const raiseDate = getRaiseDate(getYear(date));
  return raiseDate > date ? raiseDate : getRaiseDate(getYear(date) + 1);
}

/** The growth of the pay tables from the January raises after `startDate` and through `endDate`. */
export function getRaiseFactor(yearlyRaisePercent: number, startDate: CivilDate, endDate: CivilDate): number {
  if (yearlyRaisePercent === 0) return 1;
  const raiseCount = getYear(getNextRaiseDate(endDate)) - getYear(getNextRaiseDate(startDate));
  return (1 + yearlyRaisePercent / 100) ** raiseCount;
}
