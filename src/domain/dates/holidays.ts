import {
  addDays,
  createCivilDate,
  DAYS_PER_WEEK,
  getModulus,
  getWeekday,
  getYear,
  SATURDAY,
  SUNDAY,
  type CivilDate,
} from './civil-date';

export interface Holiday {
  name: string;
  date: CivilDate;
}

/** `occurrence` counts `weekday` within the month; -1 is the last. */
type HolidayRule = { name: string; month: number; firstYear?: number } & (
  { day: number } | { weekday: number; occurrence: number }
);

const MONDAY = 1;
const THURSDAY = 4;

/** 5 U.S.C. 6103(a). */
const HOLIDAY_RULES: readonly HolidayRule[] = [
  { name: 'New Year’s Day', month: 1, day: 1 },
  { name: 'Martin Luther King Jr. Day', month: 1, weekday: MONDAY, occurrence: 3 },
  { name: 'Washington’s Birthday', month: 2, weekday: MONDAY, occurrence: 3 },
  { name: 'Memorial Day', month: 5, weekday: MONDAY, occurrence: -1 },
  { name: 'Juneteenth', month: 6, day: 19, firstYear: 2021 },
  { name: 'Independence Day', month: 7, day: 4 },
  { name: 'Labor Day', month: 9, weekday: MONDAY, occurrence: 1 },
  { name: 'Columbus Day', month: 10, weekday: MONDAY, occurrence: 2 },
  { name: 'Veterans Day', month: 11, day: 11 },
  { name: 'Thanksgiving Day', month: 11, weekday: THURSDAY, occurrence: 4 },
  { name: 'Christmas Day', month: 12, day: 25 },
];

function getHolidayDate(rule: HolidayRule, year: number): CivilDate {
  if ('day' in rule) return createCivilDate(year, rule.month, rule.day);
  const earliestDate =
    rule.occurrence === -1
      ? createCivilDate(year, rule.month + 1, 1 - DAYS_PER_WEEK)
      : createCivilDate(year, rule.month, 1 + (rule.occurrence - 1) * DAYS_PER_WEEK);
  return addDays(earliestDate, getModulus(rule.weekday - getWeekday(earliestDate), DAYS_PER_WEEK));
}

const holidaysByYear = new Map<number, readonly Holiday[]>();

/** The federal holidays of `year` on their actual dates, in date order. */
export function listHolidays(year: number): readonly Holiday[] {
  let holidays = holidaysByYear.get(year);
  if (!holidays) {
    holidays = HOLIDAY_RULES.filter((rule) => year >= (rule.firstYear ?? year)).map((rule) => ({
      name: rule.name,
      date: getHolidayDate(rule, year),
    }));
    holidaysByYear.set(year, holidays);
  }
  return holidays;
}

/** False on weekends and on holidays as a Monday-to-Friday office observes them. */
export function isBusinessDay(date: CivilDate): boolean {
  const weekday = getWeekday(date);
  if (weekday === SATURDAY || weekday === SUNDAY) return false;
  const isHoliday = (candidate: CivilDate) =>
    listHolidays(getYear(candidate)).some((holiday) => holiday.date === candidate);
  const isObservedFriday = weekday === SATURDAY - 1 && isHoliday(addDays(date, 1));
  const isObservedMonday = weekday === MONDAY && isHoliday(addDays(date, -1));
  return !isHoliday(date) && !isObservedFriday && !isObservedMonday;
}
