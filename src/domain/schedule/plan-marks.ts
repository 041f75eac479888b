import { countDaysBetween, toDayIndex, type CivilDate } from '../dates/civil-date';
import { listDates } from './calendar-days';
import { isLeaveKind, type DayMark, type MarkKind } from './day-mark';
import { getChargeableHours, listLeaveCharges, sumLeaveHours } from './leave-charges';
import { MAXIMUM_SHIFT_HOURS } from './wheel';
import type { WorkCalendar } from './work-calendar';

const MAXIMUM_MARK_RANGE_DAYS = 366;

export interface MarkRequest {
  kind: MarkKind;
  startDate: CivilDate;
  endDate: CivilDate;
  /** Hours on each day; null for each day's scheduled hours. */
  hours: number | null;
  note: string;
  /** The mark being edited, whose hours are available again. */
  replacedMarkId?: string;
}

export type MarkPlanError =
  | { code: 'range_reversed' | 'range_too_long' | 'hours_not_positive' | 'hours_above_day' }
  | { code: 'no_workdays' | 'already_on_leave' | 'already_holiday' }
  | { code: 'hours_above_schedule'; availableHours: number };

type MarkPlan = { marks: Omit<DayMark, 'id'>[]; totalHours: number } | { error: MarkPlanError };

/** The most hours that a mark of the requested kind can have on `date`; null when the day cannot take one. */
function getAvailableHours(calendar: WorkCalendar, request: MarkRequest, date: CivilDate): number | null {
  const scheduledHours = calendar.getShift(toDayIndex(date))?.hours ?? 0;
  if (request.kind === 'custom') return scheduledHours;
  if (request.kind === 'holiday') {
    const isEditedHoliday = calendar.marksByDate
      .get(date)
      ?.some((mark) => mark.id === request.replacedMarkId && mark.kind === 'holiday');
    return calendar.getHoliday(date)?.date === date && !isEditedHoliday ? null : scheduledHours;
  }
  const charges = isLeaveKind(request.kind) ? listLeaveCharges(calendar, date) : [];
  const otherCharges = charges.filter(({ mark }) => mark.id !== request.replacedMarkId);
  const dayHours = Math.max(getChargeableHours(calendar, date), sumLeaveHours(charges));
  const availableHours = dayHours - sumLeaveHours(otherCharges);
  return availableHours > 0 ? availableHours : null;
}

function findRequestError({ kind, startDate, endDate, hours }: MarkRequest): MarkPlanError | null {
  if (endDate < startDate) return { code: 'range_reversed' };
  if (countDaysBetween(startDate, endDate) >= MAXIMUM_MARK_RANGE_DAYS) return { code: 'range_too_long' };
  if (hours === null) return null;
  if (hours > MAXIMUM_SHIFT_HOURS) return { code: 'hours_above_day' };
  if (hours < 0 || (hours === 0 && kind !== 'custom')) return { code: 'hours_not_positive' };
  return null;
}

/** The marks that `request` creates. Leave and short days skip days off, holidays and days already on full leave. */
export function planMarks(calendar: WorkCalendar, request: MarkRequest): MarkPlan {
  const requestError = findRequestError(request);
  if (requestError) return { error: requestError };

  const { kind, note } = request;
  const dates = listDates(request.startDate, request.endDate);
  const days = dates.flatMap((date) => {
    const availableHours = getAvailableHours(calendar, request, date);
    return availableHours === null ? [] : [{ date, availableHours }];
  });
  if (days.length === 0) {
    if (kind === 'holiday') return { error: { code: 'already_holiday' } };
    const hasWorkday = dates.some((date) => getChargeableHours(calendar, date) > 0);
    return { error: { code: hasWorkday ? 'already_on_leave' : 'no_workdays' } };
  }

  const requestedHours = kind === 'holiday' ? null : request.hours;
  const mostAvailableHours = Math.max(...days.map((day) => day.availableHours));
  if (kind !== 'custom' && requestedHours !== null && requestedHours > mostAvailableHours) {
    return { error: { code: 'hours_above_schedule', availableHours: mostAvailableHours } };
  }
  const marks = days.map(({ date, availableHours }) => {
    const uncappedHours = requestedHours ?? availableHours;
    const hours = kind === 'custom' ? uncappedHours : Math.min(uncappedHours, availableHours);
    const isFullDay = isLeaveKind(kind) && hours === getChargeableHours(calendar, date);
    return { date, kind, hours, isFullDay, note: note.trim() };
  });
  return { marks, totalHours: marks.reduce((total, mark) => total + mark.hours, 0) };
}
