import { toDayIndex, type CivilDate } from '../dates/civil-date';
import { isLeaveKind, type DayMark, type LeaveKind } from './day-mark';
import type { WorkCalendar } from './work-calendar';

export interface LeaveCharge {
  mark: DayMark;
  kind: LeaveKind;
  hours: number;
}

/** The hours of leave that `date` can take: its scheduled hours, or 0 on a holiday or a day off. */
export function getChargeableHours(calendar: WorkCalendar, date: CivilDate): number {
  return calendar.getHoliday(date) ? 0 : (calendar.getShift(toDayIndex(date))?.hours ?? 0);
}

/** The charge for each leave mark on `date`. Marks from before the current pattern keep their recorded hours. */
export function listLeaveCharges(calendar: WorkCalendar, date: CivilDate): LeaveCharge[] {
  const marks = calendar.marksByDate.get(date);
  if (!marks) return [];
  const keepsRecordedHours =
    calendar.patternChangeDate !== null &&
    date < calendar.patternChangeDate &&
    calendar.getHoliday(date)?.date !== date;
  let remainingHours = keepsRecordedHours ? Infinity : getChargeableHours(calendar, date);

  const charges: LeaveCharge[] = [];
  for (const mark of marks) {
    if (!isLeaveKind(mark.kind)) continue;
    const hours =
      mark.isFullDay && !keepsRecordedHours ? remainingHours : Math.min(mark.hours, remainingHours);
    remainingHours -= hours;
    charges.push({ mark, kind: mark.kind, hours });
  }
  return charges;
}

/** `marks`, with each leave mark before `date` set to the hours that `calendar` charges for it. */
export function recordPastCharges(
  calendar: WorkCalendar,
  marks: readonly DayMark[],
  date: CivilDate,
): DayMark[] {
  return marks.map((mark) => {
    if (mark.date >= date) return mark;
    const charge = listLeaveCharges(calendar, mark.date).find((candidate) => candidate.mark === mark);
    return charge ? { ...mark, hours: charge.hours } : mark;
  });
}

export function sumLeaveHours(charges: readonly LeaveCharge[]): number {
  return charges.reduce((total, charge) => total + charge.hours, 0);
}
