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
import type { ExtraHours } from '../pay/extra-hours';
import type { FederalRules } from '../tables/federal-rules-schema';
import { listLeaveCharges, sumLeaveHours } from './leave-charges';
import type { Pattern } from './pattern';
import { getShiftEndMinute, MINUTES_PER_DAY, MINUTES_PER_HOUR, type Shift } from './wheel';
import type { WorkCalendar } from './work-calendar';

type PremiumHourRules = Pick<FederalRules['pay'], 'nightStartHour' | 'nightEndHour' | 'biweeklyHours'>;

/** Longer shifts are firefighter tours, which have their own pay system (5 U.S.C. 5545b). */
export const MAXIMUM_PREMIUM_SHIFT_HOURS = 12;

/** Leave keeps night pay only while the period's leave is below this total (5 CFR 550.122(b)). */
const NIGHT_PAY_LEAVE_LIMIT_HOURS = 8;

export function hasFirefighterTours({ cycle }: Pattern): boolean {
  return cycle.some((shift) => shift !== null && shift.hours > MAXIMUM_PREMIUM_SHIFT_HOURS);
}

export function getNightHours(shift: Shift, rules: PremiumHourRules): number {
  const nightStartMinute = rules.nightStartHour * MINUTES_PER_HOUR;
  const nightEndMinute = rules.nightEndHour * MINUTES_PER_HOUR;
  const endMinute = getShiftEndMinute(shift);
  let nightMinutes = 0;
  for (let midnight = 0; midnight <= 2 * MINUTES_PER_DAY; midnight += MINUTES_PER_DAY) {
    const overlapStart = Math.max(shift.startMinute, midnight - MINUTES_PER_DAY + nightStartMinute);
    nightMinutes += Math.max(0, Math.min(endMinute, midnight + nightEndMinute) - overlapStart);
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

/** The hours scheduled above the basic 80 in the pay period beginning on `periodStartDate`. */
export function getExcessHours(
  calendar: WorkCalendar,
  rules: PremiumHourRules,
  periodStartDate: CivilDate,
): number {
  const startDayIndex = toDayIndex(periodStartDate);
  let scheduledHours = 0;
  for (let dayIndex = startDayIndex; dayIndex < startDayIndex + DAYS_PER_PAY_PERIOD; dayIndex++) {
    scheduledHours += calendar.getShift(dayIndex)?.hours ?? 0;
  }
  return roundHours(Math.max(0, scheduledHours - rules.biweeklyHours));
}

/**
 * The premium hours of the shifts that start in the pay period beginning on `periodStartDate`.
 * A shift above 8 hours is treated as a compressed tour, so all of it counts. Overtime is not derived from a pattern.
 */
export function getPremiumHours(
  calendar: WorkCalendar,
  rules: PremiumHourRules,
  periodStartDate: CivilDate,
): ExtraHours {
  const startDayIndex = toDayIndex(periodStartDate);
  let nightHours = 0;
  let nightHoursOnLeave = 0;
  let sundayHours = 0;
  let holidayHours = 0;
  let periodLeaveHours = 0;

  for (let dayIndex = startDayIndex; dayIndex < startDayIndex + DAYS_PER_PAY_PERIOD; dayIndex++) {
    const shift = calendar.getShift(dayIndex);
    if (!shift || shift.hours > MAXIMUM_PREMIUM_SHIFT_HOURS) continue;
    const date = fromDayIndex(dayIndex);
    const isHoliday = calendar.getHoliday(date) !== null;
    const leaveHours = Math.min(shift.hours, sumLeaveHours(listLeaveCharges(calendar, date)));
    const shiftNightHours = getNightHours(shift, rules);
    periodLeaveHours += leaveHours;
    nightHours += shiftNightHours;
    nightHoursOnLeave += Math.min(leaveHours, shiftNightHours);

    if (isHoliday && !calendar.pattern.worksHolidays) continue;
    if (isHoliday) holidayHours += shift.hours;
    if (overlapsSunday(shift, dayIndex)) sundayHours += shift.hours - leaveHours;
  }

  if (periodLeaveHours >= NIGHT_PAY_LEAVE_LIMIT_HOURS) nightHours -= nightHoursOnLeave;
  return {
    overtime: 0,
    night: roundHours(Math.min(nightHours, rules.biweeklyHours)),
    sunday: roundHours(sundayHours),
    holiday: roundHours(holidayHours),
  };
}
