import {
  countDaysBetween,
  getDayOfMonth,
  getMonth,
  getWeekday,
  getYear,
  type CivilDate,
} from '@/domain/dates/civil-date';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

export const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

function getMonthName(date: CivilDate): string {
  return MONTH_NAMES[getMonth(date) - 1] ?? '';
}

function getWeekdayName(date: CivilDate): string {
  return WEEKDAY_NAMES[getWeekday(date)] ?? '';
}

/** "Oct 9" */
export function formatMonthDay(date: CivilDate): string {
  return `${getMonthName(date).slice(0, 3)} ${getDayOfMonth(date)}`;
}

/** "Oct 9, 2026" */
export function formatDate(date: CivilDate): string {
  return `${formatMonthDay(date)}, ${getYear(date)}`;
}

/** "Fri, Oct 9" */
export function formatWeekdayDate(date: CivilDate): string {
  return `${getWeekdayName(date).slice(0, 3)}, ${formatMonthDay(date)}`;
}

/** "Friday, October 9" */
export function formatLongDate(date: CivilDate): string {
  return `${getWeekdayName(date)}, ${getMonthName(date)} ${getDayOfMonth(date)}`;
}

/** "October 2026" */
export function formatMonthYear(date: CivilDate): string {
  return `${getMonthName(date)} ${getYear(date)}`;
}

/** "today", "tomorrow", "in 2 days", "yesterday" or "2 days ago" */
export function formatRelativeDay(date: CivilDate, today: CivilDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  return dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`;
}
