import { formatCount, formatMonthDay, formatNumber } from '@/components/format';
import type { IconName } from '@/components/ui';
import { getDayOfMonth, type CivilDate } from '@/domain/dates/civil-date';
import type { CalendarDay } from '@/domain/schedule/calendar-days';
import type { MarkKind } from '@/domain/schedule/day-mark';
import { getShiftEndMinute, MINUTES_PER_DAY, MINUTES_PER_HOUR, type Shift } from '@/domain/schedule/wheel';
import type { Tone } from '@/theme';

export const SHIFT_TONES: Record<Shift['color'], Tone> = {
  blue: 'accent',
  amber: 'warning',
  violet: 'violet',
  green: 'success',
  red: 'danger',
};

export const MARK_STYLES: Record<MarkKind, { label: string; icon: IconName; tone: Tone }> = {
  annual: { label: 'Annual leave', icon: 'sunny-outline', tone: 'accent' },
  sick: { label: 'Sick leave', icon: 'medkit-outline', tone: 'accent' },
  holiday: { label: 'Holiday', icon: 'flag-outline', tone: 'warning' },
  short: { label: 'Short day', icon: 'time-outline', tone: 'violet' },
  custom: { label: 'Custom mark', icon: 'bookmark-outline', tone: 'neutral' },
};

/** "8 hours" */
export function formatHours(hours: number): string {
  return formatCount(hours, 'hour');
}

/** "8 h" */
export function formatShortHours(hours: number): string {
  return `${formatNumber(hours)} h`;
}

/** "7:30 PM" for minutes after midnight. */
export function formatTime(minute: number): string {
  const hour = Math.floor(minute / MINUTES_PER_HOUR) % 24;
  const minuteText = String(minute % MINUTES_PER_HOUR).padStart(2, '0');
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "11:00 PM to 7:00 AM next day" */
export function formatShiftTimes(shift: Shift): string {
  const endMinute = getShiftEndMinute(shift);
  return `${formatTime(shift.startMinute)} to ${formatTime(endMinute)}${endMinute > MINUTES_PER_DAY ? ' next day' : ''}`;
}

/** "Night shift" for a shift named "Night" or "Night shift". */
export function formatShiftName({ name }: Shift): string {
  return /\bshift\b/i.test(name) ? name : `${name} shift`;
}

/** "Nov 1 to 14" or "Nov 29 to Dec 12" */
export function formatDateRange(startDate: CivilDate, endDate: CivilDate): string {
  if (startDate === endDate) return formatMonthDay(startDate);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${formatMonthDay(startDate)} to ${isSameMonth ? getDayOfMonth(endDate) : formatMonthDay(endDate)}`;
}

export function formatHolidayName({ name, role }: NonNullable<CalendarDay['holiday']>): string {
  if (role === 'in_lieu') return `${name} (in lieu of)`;
  return role === 'on_day_off' ? `${name}, on your day off` : name;
}

/** What the pattern makes of the day, before holidays and marks. */
export function formatWorkStatus(day: CalendarDay, isWheel: boolean): string {
  if (!day.shift) return day.isRegularDayOff ? 'Regular day off (RDO)' : 'Day off';
  if (isWheel) return formatShiftName(day.shift);
  return `${day.isEightHourDay ? 'Short day' : 'Workday'}, ${formatHours(day.shift.hours)}`;
}
