import {
  addDays,
  getDayOfMonth,
  getMonth,
  getYear,
  MONTHS_PER_YEAR,
  type CivilDate,
} from '../dates/civil-date';
import { getAnniversary } from '../dates/date-bounds';

// OPM counts service in months of 30 days.
const DAYS_PER_SERVICE_MONTH = 30;
const DAYS_PER_SERVICE_YEAR = MONTHS_PER_YEAR * DAYS_PER_SERVICE_MONTH;

export interface ServiceLength {
  years: number;
  months: number;
  days: number;
}

/** Days from `startDate` up to, but not including, `endDate`, in months of 30 days. */
export function countServiceDays(startDate: CivilDate, endDate: CivilDate): number {
  const toServiceDay = (date: CivilDate) =>
    getYear(date) * DAYS_PER_SERVICE_YEAR +
    getMonth(date) * DAYS_PER_SERVICE_MONTH +
    Math.min(getDayOfMonth(date), DAYS_PER_SERVICE_MONTH);
  return toServiceDay(endDate) - toServiceDay(startDate);
}

function toServiceLength(dayCount: number): ServiceLength {
  return {
    years: Math.floor(dayCount / DAYS_PER_SERVICE_YEAR),
    months: Math.floor((dayCount % DAYS_PER_SERVICE_YEAR) / DAYS_PER_SERVICE_MONTH),
    days: dayCount % DAYS_PER_SERVICE_MONTH,
  };
}

/** Service from `serviceDate` through `separationDate` (5 U.S.C. 8411(a)). */
export function getServiceLength(serviceDate: CivilDate, separationDate: CivilDate): ServiceLength {
  return toServiceLength(Math.max(0, countServiceDays(serviceDate, addDays(separationDate, 1))));
}

/** The earliest separation date with `yearCount` years of service. */
export function getServiceCompletionDate(serviceDate: CivilDate, yearCount: number): CivilDate {
  return addDays(getAnniversary(serviceDate, yearCount), -1);
}

export function addServiceLengths(left: ServiceLength, right: ServiceLength): ServiceLength {
  return toServiceLength(
    (left.years + right.years) * DAYS_PER_SERVICE_YEAR +
      (left.months + right.months) * DAYS_PER_SERVICE_MONTH +
      left.days +
      right.days,
  );
}

/** Drops the days that do not complete a month. */
export function toServiceYears({ years, months }: ServiceLength): number {
  return years + months / MONTHS_PER_YEAR;
}

/**
 * OPM's sick leave chart (5 U.S.C. 8415(m)). Its entry for `d` days is `d * hoursPerYear / 360` rounded half up, and a
 * balance between two entries takes the higher.
 */
export function getSickLeaveCredit(sickLeaveHours: number, hoursPerYear: number): ServiceLength {
  const lowestUnroundedEntry = Math.ceil(sickLeaveHours) - 0.5;
  return toServiceLength(
    Math.max(0, Math.ceil((lowestUnroundedEntry * DAYS_PER_SERVICE_YEAR) / hoursPerYear)),
  );
}
