import {
  addDays,
  createCivilDate,
  DAYS_PER_WEEK,
  fromDayIndex,
  getMonth,
  getWeekday,
  getYear,
  toDayIndex,
  type CivilDate,
} from '../dates/civil-date';
import { listPaydays, type Payday, type PayrollProvider } from '../dates/pay-dates';
import { getOffsetInPayPeriod, getPayPeriod } from '../dates/pay-periods';
import type { DayMark } from './day-mark';
import type { ScheduledHoliday } from './in-lieu-holidays';
import { listLeaveCharges, sumLeaveHours, type LeaveCharge } from './leave-charges';
import { getPatternShift, type Pattern } from './pattern';
import { WEEKDAY_OFFSETS } from './schedule';
import type { Shift } from './wheel';
import type { WorkCalendar } from './work-calendar';

/** `on_day_off` is the holiday's actual date when no shift starts on it; `in_lieu` is the workday that replaces it. */
export type HolidayRole = 'observed' | 'in_lieu' | 'on_day_off';

export interface CalendarDay {
  date: CivilDate;
  shift: Shift | null;
  /** The pattern's shift, which differs from `shift` on a swapped day. */
  patternShift: Shift | null;
  /** A weekday without work on a fixed schedule. */
  isRegularDayOff: boolean;
  /** The 8-hour day of 5/4/9. */
  isEightHourDay: boolean;
  holiday: (ScheduledHoliday & { role: HolidayRole }) | null;
  payday: Payday | null;
  marks: readonly DayMark[];
  leaveCharges: LeaveCharge[];
}

export interface CalendarWeek {
  startDate: CivilDate;
  payPeriodNumber: number;
  startsPayPeriod: boolean;
  days: CalendarDay[];
}

function getHolidayRole(holiday: ScheduledHoliday, date: CivilDate): HolidayRole {
  if (holiday.observedDate !== date) return 'on_day_off';
  return holiday.date === date ? 'observed' : 'in_lieu';
}

export function getCalendarDay(
  calendar: WorkCalendar,
  provider: PayrollProvider,
  date: CivilDate,
): CalendarDay {
  const { pattern } = calendar;
  const dayIndex = toDayIndex(date);
  const shift = calendar.getShift(dayIndex);
  const holiday = calendar.getHoliday(date);
  return {
    date,
    shift,
    patternShift: getPatternShift(pattern, dayIndex),
    isRegularDayOff:
      !shift && pattern.type !== 'wheel' && WEEKDAY_OFFSETS.includes(getOffsetInPayPeriod(dayIndex)),
    isEightHourDay: pattern.type === 'aws549' && shift?.hours === 8,
    holiday: holiday && { ...holiday, role: getHolidayRole(holiday, date) },
    payday: listPaydays(getYear(date), provider).find((payday) => payday.payDate === date) ?? null,
    marks: calendar.marksByDate.get(date) ?? [],
    leaveCharges: listLeaveCharges(calendar, date),
  };
}

/** False on a day off, an excused holiday and a full day of leave. */
export function isDayWorked(day: CalendarDay, pattern: Pattern): boolean {
  const isExcused = day.holiday !== null && !pattern.worksHolidays;
  return day.shift !== null && !isExcused && sumLeaveHours(day.leaveCharges) < day.shift.hours;
}

/** Each date from `startDate` through `endDate`. */
export function listDates(startDate: CivilDate, endDate: CivilDate): CivilDate[] {
  const startDayIndex = toDayIndex(startDate);
  const dayCount = toDayIndex(endDate) - startDayIndex + 1;
  return Array.from({ length: dayCount }, (_, index) => fromDayIndex(startDayIndex + index));
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CivilDate, monthOffset = 0): CivilDate {
  return createCivilDate(getYear(date), getMonth(date) + monthOffset, 1);
}

export function getMonthEnd(date: CivilDate): CivilDate {
  return addDays(getMonthStart(date, 1), -1);
}

/** The Sunday-to-Saturday weeks that overlap the month of `date`. */
export function listMonthWeeks(
  calendar: WorkCalendar,
  provider: PayrollProvider,
  date: CivilDate,
): CalendarWeek[] {
  const monthStart = getMonthStart(date);
  const monthEnd = getMonthEnd(date);
  const weeks: CalendarWeek[] = [];
  let startDate = addDays(monthStart, -getWeekday(monthStart));
  while (startDate <= monthEnd) {
    const period = getPayPeriod(startDate);
    const dates = listDates(startDate, addDays(startDate, DAYS_PER_WEEK - 1));
    weeks.push({
      startDate,
      payPeriodNumber: period.number,
      startsPayPeriod: period.startDate === startDate,
      days: dates.map((dayDate) => getCalendarDay(calendar, provider, dayDate)),
    });
    startDate = addDays(startDate, DAYS_PER_WEEK);
  }
  return weeks;
}

const IN_LIEU_CHOICE_DAYS = 13;

/** The workdays near `holiday` that an agency could designate as its in-lieu-of day, the current one included. */
export function listInLieuChoices(calendar: WorkCalendar, holiday: ScheduledHoliday): CivilDate[] {
  const dates = listDates(
    addDays(holiday.date, -IN_LIEU_CHOICE_DAYS),
    addDays(holiday.date, IN_LIEU_CHOICE_DAYS),
  );
  return dates.filter(
    (date) =>
      date === holiday.observedDate || (calendar.getShift(toDayIndex(date)) && !calendar.getHoliday(date)),
  );
}
