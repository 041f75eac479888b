import { addMonths as addMonthsToLocalDate } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

export const civilDateSchema = z.iso.date();

/** A calendar date as `yyyy-MM-dd`, without a time zone. String order is date order. */
export type CivilDate = string;

/** Days since 1970-01-01. Long loops use it, because local-time `Date` calls are slow on Hermes. */
export type DayIndex = number;

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
export const SUNDAY = 0;
export const SATURDAY = 6;

const MILLISECONDS_PER_DAY = 86_400_000;
const WEEKDAY_OF_DAY_INDEX_ZERO = 4;

/** The remainder of `dividend / divisor` in the range 0 to `divisor - 1`, also for a negative dividend. */
export function getModulus(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

export function toDayIndex(date: CivilDate): DayIndex {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayIndex(dayIndex: DayIndex): CivilDate {
  return new Date(dayIndex * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** `month` is 1 to 12. A month or day outside its range carries over: day 0 is the previous month's last day. */
export function createCivilDate(year: number, month: number, day: number): CivilDate {
  return fromDayIndex(Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY);
}

export function getYear(date: CivilDate): number {
  return Number(date.slice(0, 4));
}

/** 1 is January. */
export function getMonth(date: CivilDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: CivilDate): number {
  return Number(date.slice(8, 10));
}

/** 0 is Sunday. */
export function getWeekdayOfDayIndex(dayIndex: DayIndex): number {
  return getModulus(dayIndex + WEEKDAY_OF_DAY_INDEX_ZERO, DAYS_PER_WEEK);
}

/** 0 is Sunday. */
export function getWeekday(date: CivilDate): number {
  return getWeekdayOfDayIndex(toDayIndex(date));
}

export function addDays(date: CivilDate, dayCount: number): CivilDate {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CivilDate, endDate: CivilDate): number {
  return toDayIndex(endDate) - toDayIndex(startDate);
}

/** The instant at which the device's clock shows `hour:minute` on `date`. */
export function toLocalDateTime(date: CivilDate, hour = 12, minute = 0): Date {
  return new Date(getYear(date), getMonth(date) - 1, getDayOfMonth(date), hour, minute);
}

/** The date that the device's clock shows at `instant`. */
export function fromLocalDateTime(instant: Date): CivilDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addMonths(date: CivilDate, monthCount: number): CivilDate {
  return fromLocalDateTime(addMonthsToLocalDate(toLocalDateTime(date), monthCount));
}

export function addYears(date: CivilDate, yearCount: number): CivilDate {
  return addMonths(date, yearCount * MONTHS_PER_YEAR);
}

/** Completed years from `startDate` to `endDate`, such as an age. */
export function countFullYearsBetween(startDate: CivilDate, endDate: CivilDate): number {
  const isBeforeAnniversary = endDate.slice(5) < startDate.slice(5);
  return getYear(endDate) - getYear(startDate) - (isBeforeAnniversary ? 1 : 0);
}

/** Completed months from `startDate` to `endDate`. */
export function countFullMonthsBetween(startDate: CivilDate, endDate: CivilDate): number {
  const monthCount =
    (getYear(endDate) - getYear(startDate)) * MONTHS_PER_YEAR + getMonth(endDate) - getMonth(startDate);
  return getDayOfMonth(endDate) < getDayOfMonth(startDate) ? monthCount - 1 : monthCount;
}
