import {
  addDays,
  countDaysBetween,
  createCivilDate,
  fromDayIndex,
  getModulus,
  getYear,
  toDayIndex,
  type CivilDate,
  type DayIndex,
} from './civil-date';

export const DAYS_PER_PAY_PERIOD = 14;

const ANCHOR_DAY_INDEX = toDayIndex('2026-01-11');

/** Use-or-lose leave must be scheduled before the third-last period of the leave year (5 CFR 630.308). */
const SCHEDULING_DEADLINE_DAYS = 3 * DAYS_PER_PAY_PERIOD;

export interface PayPeriod {
  startDate: CivilDate;
  endDate: CivilDate;
  leaveYear: number;
  /** 1 to 26, or 27, counted from the first period of the leave year. */
  number: number;
}

export interface LeaveYear {
  year: number;
  startDate: CivilDate;
  endDate: CivilDate;
  payPeriodCount: number;
  schedulingDeadline: CivilDate;
}

/** 0 on the first Sunday of a pay period, 13 on its last Saturday. */
export function getOffsetInPayPeriod(dayIndex: DayIndex): number {
  return getModulus(dayIndex - ANCHOR_DAY_INDEX, DAYS_PER_PAY_PERIOD);
}

export function getPayPeriodStart(date: CivilDate): CivilDate {
  const dayIndex = toDayIndex(date);
  return fromDayIndex(dayIndex - getOffsetInPayPeriod(dayIndex));
}

export function getPayPeriodStartOnOrAfter(date: CivilDate): CivilDate {
  return getPayPeriodStart(addDays(date, DAYS_PER_PAY_PERIOD - 1));
}

/** The pay period that contains `date`. */
export function getPayPeriod(date: CivilDate): PayPeriod {
  const startDate = getPayPeriodStart(date);
  const leaveYear = getYear(startDate);
  const daysSinceNewYear = countDaysBetween(`${leaveYear}-01-01`, startDate);
  return {
    startDate,
    endDate: addDays(startDate, DAYS_PER_PAY_PERIOD - 1),
    leaveYear,
    number: Math.floor(daysSinceNewYear / DAYS_PER_PAY_PERIOD) + 1,
  };
}

export function getLeaveYear(year: number): LeaveYear {
  const startDate = getPayPeriodStartOnOrAfter(createCivilDate(year, 1, 1));
  const lastPeriod = getPayPeriod(createCivilDate(year, 12, 31));
  return {
    year,
    startDate,
    endDate: lastPeriod.endDate,
    payPeriodCount: lastPeriod.number,
    schedulingDeadline: addDays(lastPeriod.endDate, -SCHEDULING_DEADLINE_DAYS),
  };
}
