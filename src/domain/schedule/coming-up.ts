import { addDays, type CivilDate } from '../dates/civil-date';
import type { Payday, PayrollProvider } from '../dates/pay-dates';
import { getCalendarDay, isDayWorked, type CalendarDay } from './calendar-days';
import { isLeaveKind, type DayMark, type LeaveKind } from './day-mark';
import type { Pattern } from './pattern';
import type { Shift } from './wheel';
import type { WorkCalendar } from './work-calendar';

export interface UpcomingLeave {
  type: 'leave';
  date: CivilDate;
  endDate: CivilDate;
  kind: LeaveKind;
  hours: number;
}

export type UpcomingItem =
  | { type: 'payday'; date: CivilDate; payday: Payday }
  | { type: 'holiday'; date: CivilDate; name: string; isInLieu: boolean; hours: number }
  | { type: 'shift'; date: CivilDate; shift: Shift }
  | { type: 'day_off'; date: CivilDate }
  | { type: 'mark'; date: CivilDate; mark: DayMark }
  | UpcomingLeave;

/** Exceeds the longest gap between two federal holidays. */
const LOOKAHEAD_DAYS = 120;
const MAXIMUM_ITEMS_BY_TYPE: Record<UpcomingItem['type'], number> = {
  shift: 1,
  payday: 1,
  holiday: 1,
  day_off: 1,
  leave: 2,
  mark: 2,
};

function listSingleDayItems(day: CalendarDay, pattern: Pattern): UpcomingItem[] {
  const { date, holiday, payday, shift } = day;
  const items: UpcomingItem[] = [];
  if (shift && pattern.type === 'wheel' && isDayWorked(day, pattern))
    items.push({ type: 'shift', date, shift });
  if (holiday && shift) {
    items.push({
      type: 'holiday',
      date,
      name: holiday.name,
      isInLieu: holiday.role === 'in_lieu',
      hours: shift.hours,
    });
  }
  if (payday) items.push({ type: 'payday', date, payday });
  if (day.isRegularDayOff) items.push({ type: 'day_off', date });
  for (const mark of day.marks) {
    if (!isLeaveKind(mark.kind) && mark.kind !== 'holiday') items.push({ type: 'mark', date, mark });
  }
  return items;
}

/** The next few events from `today`, in date order. Leave that only days off and holidays interrupt is one item. */
export function listUpcomingItems(
  calendar: WorkCalendar,
  provider: PayrollProvider,
  today: CivilDate,
): UpcomingItem[] {
  const items: UpcomingItem[] = [];
  let openLeave: UpcomingLeave | null = null;

  for (let offset = 0; offset < LOOKAHEAD_DAYS; offset++) {
    const day = getCalendarDay(calendar, provider, addDays(today, offset));
    items.push(...listSingleDayItems(day, calendar.pattern));
    const charges = day.leaveCharges.filter((charge) => charge.hours > 0);
    if (charges.length === 0 && day.shift && !day.holiday) openLeave = null;
    for (const { kind, hours } of charges) {
      if (openLeave === null || openLeave.kind !== kind) {
        openLeave = { type: 'leave', date: day.date, endDate: day.date, kind, hours: 0 };
        items.push(openLeave);
      }
      openLeave.endDate = day.date;
      openLeave.hours += hours;
    }
  }

  const remainingCounts = { ...MAXIMUM_ITEMS_BY_TYPE };
  return items.filter((item) => remainingCounts[item.type]-- > 0);
}
