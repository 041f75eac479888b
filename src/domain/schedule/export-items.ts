import { countDaysBetween, toLocalDateTime, type CivilDate } from '../dates/civil-date';
import type { Payday, PayrollProvider } from '../dates/pay-dates';
import { getCalendarDay, isDayWorked, listDates, type CalendarDay } from './calendar-days';
import { isLeaveKind, type DayMark } from './day-mark';
import { getShiftEndMinute, type Shift } from './wheel';
import type { WorkCalendar } from './work-calendar';

const MAXIMUM_EXPORT_DAYS = 731;

export type ExportItem = { date: CivilDate } & (
  | { category: 'shifts'; shift: Shift; startTime: Date; endTime: Date }
  | { category: 'daysOff' }
  | { category: 'shortDays' }
  | { category: 'paydays'; payday: Payday }
  | { category: 'holidays'; holiday: NonNullable<CalendarDay['holiday']> }
  | { category: 'marks'; mark: DayMark }
);

export type ExportCategory = ExportItem['category'];

interface ExportRange {
  startDate: CivilDate;
  endDate: CivilDate;
}

export function findExportRangeError({
  startDate,
  endDate,
}: ExportRange): 'range_reversed' | 'range_too_long' | null {
  if (endDate < startDate) return 'range_reversed';
  return countDaysBetween(startDate, endDate) >= MAXIMUM_EXPORT_DAYS ? 'range_too_long' : null;
}

/** Both ends are wall-clock times, so a shift across a daylight saving change lasts an hour less or more. */
export function getShiftTimes(shift: Shift, date: CivilDate): { startTime: Date; endTime: Date } {
  const startTime = toLocalDateTime(date, 0, shift.startMinute);
  const endTime = toLocalDateTime(date, 0, getShiftEndMinute(shift));
  // A start time inside the skipped hour moves forward, possibly past the end of a very short shift.
  return { startTime, endTime: endTime < startTime ? startTime : endTime };
}

function listDayItems({ pattern }: WorkCalendar, day: CalendarDay): ExportItem[] {
  const { date, shift, holiday, payday } = day;
  const isWorked = isDayWorked(day, pattern);
  const items: ExportItem[] = [];

  if (shift && isWorked && pattern.type === 'wheel')
    items.push({ category: 'shifts', date, shift, ...getShiftTimes(shift, date) });
  if (isWorked && day.isEightHourDay) items.push({ category: 'shortDays', date });
  if (day.isRegularDayOff || (!shift && pattern.type === 'wheel')) items.push({ category: 'daysOff', date });
  if (payday) items.push({ category: 'paydays', date, payday });
  if (holiday) items.push({ category: 'holidays', date, holiday });
  for (const { mark, hours } of day.leaveCharges) {
    if (hours > 0) items.push({ category: 'marks', date, mark: { ...mark, hours } });
  }
  for (const mark of day.marks) {
    if (!isLeaveKind(mark.kind) && mark.kind !== 'holiday') items.push({ category: 'marks', date, mark });
  }
  return items;
}

/** Everything exportable in `range`, in date order. A shift that leave or a holiday excuses is omitted. */
export function listExportItems(
  calendar: WorkCalendar,
  provider: PayrollProvider,
  range: ExportRange,
): ExportItem[] {
  return listDates(range.startDate, range.endDate).flatMap((date) =>
    listDayItems(calendar, getCalendarDay(calendar, provider, date)),
  );
}
