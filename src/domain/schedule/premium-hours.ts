import {
  fromDayIndex,
  getWeekdayOfDayIndex,
  SATURDAY,
  SUNDAY,
  toDayIndex,
  type CivilDate,
  type DayIndex,
} from '../dates/civil-date';
import { DAYS_PER_PAY_PERIOD } from '../dates/pay-periods';
import { listLeaveCharges, sumLeaveHours } from './leave-charges';
import { getShiftEndMinute, MINUTES_PER_DAY, MINUTES_PER_HOUR, type Shift } from './wheel';
import type { WorkCalendar } from './work-calendar';

export interface PremiumHours {
  nightHours: number;
  sundayHours: number;
  holidayHours: number;
}

/** Longer shifts are firefighter tours, which have their own pay system (5 U.S.C. 5545b). */
export const MAX_PREMIUM_SHIFT_HOURS = 12;

/** Night work is 18:00 to 06:00 (5 U.S.C. 5545(a)). */
const NIGHT_START_MINUTE = 18 * MINUTES_PER_HOUR;
const NIGHT_END_MINUTE = 6 * MINUTES_PER_HOUR;

/** Leave keeps night pay only while the period's leave is below this total (5 CFR 550.122(b)). */
const NIGHT_PAY_LEAVE_LIMIT_HOURS = 8;
const MIN_HOLIDAY_HOURS = 2;

export function getNightHours(shift: Shift): number {
  const endMinute = getShiftEndMinute(shift);
  let nightMinutes = 0;
  for (let midnight = 0; midnight <= 2 * MINUTES_PER_DAY; midnight += MINUTES_PER_DAY) {
    const overlapStart = Math.max(shift.startMinute, midnight - MINUTES_PER_DAY + NIGHT_START_MINUTE);
    nightMinutes += Math.max(0, Math.min(endMinute, midnight + NIGHT_END_MINUTE) - overlapStart);
  }
  return nightMinutes / MINUTES_PER_HOUR;
}

function overlapsSunday(shift: Shift, dayIndex: DayIndex): boolean {
  const weekday = getWeekdayOfDayIndex(dayIndex);
  return weekday === SUNDAY || (weekday === SATURDAY && getShiftEndMinute(shift) > MINUTES_PER_DAY);
}

export function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

/**
 * The premium hours of the shifts that start in the pay period beginning on `periodStartDate`.
 * A shift above 8 hours is treated as a compressed tour, so all of it counts.
 */
export function getPremiumHours(calendar: WorkCalendar, periodStartDate: CivilDate): PremiumHours {
  const startDayIndex = toDayIndex(periodStartDate);
  let nightHours = 0;
  let nightHoursOnLeave = 0;
  let sundayHours = 0;
  let holidayHours = 0;
  let periodLeaveHours = 0;

  for (let dayIndex = startDayIndex; dayIndex < startDayIndex + DAYS_PER_PAY_PERIOD; dayIndex++) {
    const shift = calendar.getShift(dayIndex);
    if (!shift || shift.hours > MAX_PREMIUM_SHIFT_HOURS) continue;
    const date = fromDayIndex(dayIndex);
    const isHoliday = calendar.getHoliday(date) !== null;
    const leaveHours = Math.min(shift.hours, sumLeaveHours(listLeaveCharges(calendar, date)));
    const shiftNightHours = getNightHours(shift);
    periodLeaveHours += leaveHours;
    nightHours += shiftNightHours;
    nightHoursOnLeave += Math.min(leaveHours, shiftNightHours);

    if (isHoliday && !calendar.pattern.worksHolidays) continue;
    if (isHoliday) holidayHours += Math.max(MIN_HOLIDAY_HOURS, shift.hours);
    if (overlapsSunday(shift, dayIndex)) sundayHours += shift.hours - leaveHours;
  }

  if (periodLeaveHours >= NIGHT_PAY_LEAVE_LIMIT_HOURS) nightHours -= nightHoursOnLeave;
  return {
    nightHours: roundHours(nightHours),
    sundayHours: roundHours(sundayHours),
    holidayHours: roundHours(holidayHours),
  };
}
