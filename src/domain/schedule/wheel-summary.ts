import {
  addDays,
  DAYS_PER_WEEK,
  fromDayIndex,
  getYear,
  SATURDAY,
  toDayIndex,
  type CivilDate,
  type DayIndex,
} from '../dates/civil-date';
import { listHolidays } from '../dates/holidays';
import { DAYS_PER_PAY_PERIOD, getPayPeriodStart } from '../dates/pay-periods';
import { subtractCents, sumCents, ZERO_CENTS, type Cents } from '../money/cents';
import type { PremiumRates } from '../pay/hourly-rates';
import { calculatePremiumPay } from '../pay/premium-pay';
import { getHoursPerPayPeriod, getPatternShift, type Pattern } from './pattern';
import { getNightHours, getPremiumHours, hasFirefighterTours } from './premium-hours';
import type { Wheel } from './wheel';
import { createWheelCalendar, type WorkCalendar } from './work-calendar';

const SUMMARY_PERIOD_COUNT = 26;
export const SUMMARY_DAY_COUNT = SUMMARY_PERIOD_COUNT * DAYS_PER_PAY_PERIOD;

interface PremiumTotals {
  nightHours: number;
  sundayHours: number;
  holidayHours: number;
  /** Before tax and after the cap. */
  pay: Cents;
}

export interface WheelSummary {
  hoursPerPayPeriod: number;
  /** Weekends on which no shift starts on Saturday or Sunday. */
  weekendOffCount: number;
  /** Federal holidays whose actual date is a day off. */
  holidayOffCount: number;
  /** Shifts with at least half of their hours at night. */
  nightShiftCount: number;
  /** Null when the cycle has no day off. */
  longestWorkdayRun: number | null;
  /** Null when a shift is too long for General Schedule premium pay. */
  premiums: PremiumTotals | null;
}

function getLongestWorkdayRun({ cycle }: Pattern): number | null {
  if (!cycle.includes(null)) return null;
  let longestRun = 0;
  let currentRun = 0;
  // The second repetition joins the run at the cycle's end to the run at its start.
  for (const shift of [...cycle, ...cycle]) {
    currentRun = shift ? currentRun + 1 : 0;
    longestRun = Math.max(longestRun, currentRun);
  }
  return longestRun;
}

function sumPremiums(calendar: WorkCalendar, rates: PremiumRates, startDate: CivilDate): PremiumTotals {
  const totals = { nightHours: 0, sundayHours: 0, holidayHours: 0, pay: ZERO_CENTS };
  for (let index = 0; index < SUMMARY_PERIOD_COUNT; index++) {
    const hours = getPremiumHours(calendar, rates.rules, addDays(startDate, index * DAYS_PER_PAY_PERIOD));
    const { payablePay, payableAvailabilityPay } = calculatePremiumPay(rates, hours);
    totals.nightHours += hours.night;
    totals.sundayHours += hours.sunday;
    totals.holidayHours += hours.holiday;
    totals.pay = sumCents([totals.pay, subtractCents(payablePay, payableAvailabilityPay)]);
  }
  return totals;
}

export function isCommonDayOff(patterns: readonly Pattern[], dayIndex: DayIndex): boolean {
  return patterns.length > 1 && patterns.every((pattern) => !getPatternShift(pattern, dayIndex));
}

/** The days off that all of `patterns` share in the twelve months from `startDate`. */
export function listCommonDaysOff(patterns: readonly Pattern[], startDate: CivilDate): CivilDate[] {
  const startDayIndex = toDayIndex(startDate);
  return Array.from({ length: SUMMARY_DAY_COUNT }, (_, offset) => startDayIndex + offset)
    .filter((dayIndex) => isCommonDayOff(patterns, dayIndex))
    .map(fromDayIndex);
}

/** Summarizes the 26 pay periods that start with the one containing `date`. */
export function summarizeWheel(wheel: Wheel, rates: PremiumRates, date: CivilDate): WheelSummary {
  const calendar = createWheelCalendar(wheel);
  const { pattern } = calendar;
  const startDate = getPayPeriodStart(date);
  const endDate = addDays(startDate, SUMMARY_DAY_COUNT - 1);
  const startDayIndex = toDayIndex(startDate);
  const isDayOff = (dayIndex: DayIndex) => !getPatternShift(pattern, dayIndex);
  const nightShifts = pattern.shifts.filter((shift) => 2 * getNightHours(shift, rates.rules) >= shift.hours);

  let weekendOffCount = 0;
  let nightShiftCount = 0;
  for (let offset = 0; offset < SUMMARY_DAY_COUNT; offset++) {
    const shift = getPatternShift(pattern, startDayIndex + offset);
    if (shift && nightShifts.includes(shift)) nightShiftCount++;
    if (!shift && offset % DAYS_PER_WEEK === SATURDAY && isDayOff(startDayIndex + offset + 1))
      weekendOffCount++;
  }

  const holidaysOff = [...listHolidays(getYear(startDate)), ...listHolidays(getYear(startDate) + 1)].filter(
    (holiday) => holiday.date >= startDate && holiday.date <= endDate && isDayOff(toDayIndex(holiday.date)),
  );

  return {
    hoursPerPayPeriod: getHoursPerPayPeriod(pattern),
    weekendOffCount,
    holidayOffCount: holidaysOff.length,
    nightShiftCount,
    longestWorkdayRun: getLongestWorkdayRun(pattern),
    premiums: hasFirefighterTours(pattern) ? null : sumPremiums(calendar, rates, startDate),
  };
}
