import {
  createCivilDate,
  fromDayIndex,
  getWeekday,
  getWeekdayOfDayIndex,
  SUNDAY,
  toDayIndex,
  type CivilDate,
  type DayIndex,
} from '../dates/civil-date';
import type { Holiday } from '../dates/holidays';
import { MAXIMUM_CYCLE_LENGTH } from './wheel';

export interface ScheduledHoliday extends Holiday {
  /** The workday that is the employee's holiday: `date`, an in-lieu-of day, or null when there is none. */
  observedDate: CivilDate | null;
}

const INAUGURATION_DAY_NAME = 'Inauguration Day';

/** DC; Montgomery and Prince George's; Arlington, Fairfax, Alexandria and Falls Church (5 U.S.C. 6103(c)). */
const INAUGURATION_COUNTY_CODES = ['11001', '24031', '24033', '51013', '51059', '51510', '51610'];

export function isInaugurationDayCounty(countyFips: string | null): boolean {
  return countyFips !== null && INAUGURATION_COUNTY_CODES.includes(countyFips);
}

export function getInaugurationDay(year: number): Holiday | null {
  if (year % 4 !== 1) return null;
  const day = getWeekday(createCivilDate(year, 1, 20)) === SUNDAY ? 21 : 20;
  return { name: INAUGURATION_DAY_NAME, date: createCivilDate(year, 1, day) };
}

/**
 * Assigns each holiday its workday (5 U.S.C. 6103(b); Executive Order 11582). A holiday on a day off moves to the
 * next workday from a Sunday and to the previous workday otherwise, past workdays that are already holidays.
 * `holidays` must have distinct dates, in order. `overrides` maps an actual date to a designated in-lieu-of date.
 */
export function scheduleHolidays(
  holidays: readonly Holiday[],
  isWorkday: (dayIndex: DayIndex) => boolean,
  overrides: Readonly<Record<CivilDate, CivilDate>> = {},
): ScheduledHoliday[] {
  const assignedDayIndexes = new Set(holidays.map((holiday) => toDayIndex(holiday.date)));
  const isAvailable = (dayIndex: DayIndex) => isWorkday(dayIndex) && !assignedDayIndexes.has(dayIndex);

  function findInLieuDayIndex(holiday: Holiday, dayIndex: DayIndex): DayIndex | null {
    if (holiday.name === INAUGURATION_DAY_NAME) return null;
    const override = overrides[holiday.date];
    if (override && isAvailable(toDayIndex(override))) return toDayIndex(override);
    const direction = getWeekdayOfDayIndex(dayIndex) === SUNDAY ? 1 : -1;
    for (let distance = 1; distance <= MAXIMUM_CYCLE_LENGTH; distance++) {
      if (isAvailable(dayIndex + direction * distance)) return dayIndex + direction * distance;
    }
    return null;
  }

  return holidays.map((holiday) => {
    const { name, date } = holiday;
    const dayIndex = toDayIndex(date);
    if (isWorkday(dayIndex)) return { name, date, observedDate: date };
    const inLieuDayIndex = findInLieuDayIndex(holiday, dayIndex);
    if (inLieuDayIndex === null) return { name, date, observedDate: null };
    assignedDayIndexes.add(inLieuDayIndex);
    return { name, date, observedDate: fromDayIndex(inLieuDayIndex) };
  });
}
