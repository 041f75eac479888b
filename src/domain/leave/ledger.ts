import { addDays, countDaysBetween, type CivilDate } from '../dates/civil-date';
import {
  DAYS_PER_PAY_PERIOD,
  getLeaveYear,
  getPayPeriod,
  type LeaveYear,
  type PayPeriod,
} from '../dates/pay-periods';
import type { LeaveKind } from '../schedule/day-mark';
import { listLeaveCharges } from '../schedule/leave-charges';
import { roundHours } from '../schedule/premium-hours';
import { getAccrualHours, getCeilingHours, type LeaveContext } from './accrual';

export interface LedgerRow {
  period: PayPeriod;
  /** Annual leave above the ceiling, lost when this period starts a leave year. */
  forfeitedHours: number;
  earnedHours: number;
  usedHours: number;
  balanceHours: number;
}

export interface UseOrLose {
  leaveYear: LeaveYear;
  ceilingHours: number;
  /** The annual balance on the leave year's last day, after all marked leave. */
  yearEndHours: number;
  hours: number;
}

/** The hours charged from `startDate` through `endDate`, keyed by the count of pay periods since `startDate`. */
function sumUsedHoursByPeriodIndex(
  { calendar }: LeaveContext,
  kind: LeaveKind,
  startDate: CivilDate,
  endDate: CivilDate,
) {
  const hoursByPeriodIndex = new Map<number, number>();
  for (const date of calendar.marksByDate.keys()) {
    if (date < startDate || date > endDate) continue;
    for (const charge of listLeaveCharges(calendar, date)) {
      if (charge.kind !== kind) continue;
      const periodIndex = Math.floor(countDaysBetween(startDate, date) / DAYS_PER_PAY_PERIOD);
      hoursByPeriodIndex.set(periodIndex, (hoursByPeriodIndex.get(periodIndex) ?? 0) + charge.hours);
    }
  }
  return hoursByPeriodIndex;
}

/**
 * One row for each pay period from the starting balance through `endDate`; none without a starting balance.
 * A period that is incomplete on `endDate` has earned nothing yet.
 */
export function listLedgerRows(context: LeaveContext, kind: LeaveKind, endDate: CivilDate): LedgerRow[] {
  const startingBalance = context.settings[kind];
  if (!startingBalance) return [];
  const firstDate = addDays(startingBalance.periodEndDate, 1);
  const usedHoursByPeriodIndex = sumUsedHoursByPeriodIndex(context, kind, firstDate, endDate);
  const ceilingHours = kind === 'annual' ? getCeilingHours(context) : Infinity;

  const rows: LedgerRow[] = [];
  let balanceHours = startingBalance.hours;
  let period = getPayPeriod(firstDate);
  while (period.startDate <= endDate) {
    const forfeitedHours = period.number === 1 ? roundHours(Math.max(0, balanceHours - ceilingHours)) : 0;
    const earnedHours = period.endDate <= endDate ? getAccrualHours(context, kind, period) : 0;
    const usedHours = roundHours(usedHoursByPeriodIndex.get(rows.length) ?? 0);
    balanceHours = roundHours(balanceHours - forfeitedHours + earnedHours - usedHours);
    rows.push({ period, forfeitedHours, earnedHours, usedHours, balanceHours });
    period = getPayPeriod(addDays(period.endDate, 1));
  }
  return rows;
}

/** The balance at the end of `date`, or null without a starting balance. An earlier date gives the starting balance. */
export function getLeaveBalance(context: LeaveContext, kind: LeaveKind, date: CivilDate): number | null {
  return listLedgerRows(context, kind, date).at(-1)?.balanceHours ?? context.settings[kind]?.hours ?? null;
}

/** The annual leave that will be forfeited at the end of the leave year containing `date`. */
export function getUseOrLose(context: LeaveContext, date: CivilDate): UseOrLose | null {
  const leaveYear = getLeaveYear(getPayPeriod(date).leaveYear);
  const yearEndHours = getLeaveBalance(context, 'annual', leaveYear.endDate);
  if (yearEndHours === null) return null;
  const ceilingHours = getCeilingHours(context);
  return {
    leaveYear,
    ceilingHours,
    yearEndHours,
    hours: roundHours(Math.max(0, yearEndHours - ceilingHours)),
  };
}

/** The total changes between the starting balance and the end of `date`. */
export function sumLedgerChanges(context: LeaveContext, kind: LeaveKind, date: CivilDate) {
  const rows = listLedgerRows(context, kind, date);
  const sumColumn = (column: Exclude<keyof LedgerRow, 'period'>) =>
    roundHours(rows.reduce((total, row) => total + row[column], 0));
  return {
    earnedHours: sumColumn('earnedHours'),
    usedHours: sumColumn('usedHours'),
    forfeitedHours: sumColumn('forfeitedHours'),
  };
}

/** The rows of leave year `year` that follow the starting balance. */
export function listLeaveYearRows(context: LeaveContext, kind: LeaveKind, year: number): LedgerRow[] {
  return listLedgerRows(context, kind, getLeaveYear(year).endDate).filter(
    (row) => row.period.leaveYear === year,
  );
}

/** For the leave year containing `date`: leave marked after `date`, the final balance, and the forfeiture at its start. */
export function getLeaveOutlook(context: LeaveContext, kind: LeaveKind, date: CivilDate) {
  const { year, endDate } = getLeaveYear(getPayPeriod(date).leaveYear);
  const plannedHoursByPeriod = sumUsedHoursByPeriodIndex(context, kind, addDays(date, 1), endDate);
  return {
    plannedHours: roundHours([...plannedHoursByPeriod.values()].reduce((total, hours) => total + hours, 0)),
    yearEndHours: getLeaveBalance(context, kind, endDate) ?? 0,
    forfeitedHours: listLeaveYearRows(context, kind, year)[0]?.forfeitedHours ?? 0,
  };
}
