import { useMemo } from 'react';

import { getYear, type CivilDate } from '@/domain/dates/civil-date';
import type { LeaveContext } from '@/domain/leave/accrual';
import {
  DEFAULT_LEAVE_SETTINGS,
  getPeriodEndOnOrBefore,
  leaveSettingsSchema,
  type LeaveSettings,
} from '@/domain/leave/leave-settings';
import { getLeaveBalance, getUseOrLose, type UseOrLose } from '@/domain/leave/ledger';
import { getFederalRules } from '@/domain/tables/selectors';

import { useToday } from '../clock';
import { createStoredRecord } from '../persistence/stored-record';
import { useProfile } from '../profile';
import { useSavedWorkCalendar } from '../schedule/work-calendar';
import { useTables } from '../tables/active-tables';

export const leaveRecord = createStoredRecord({
  name: 'leave',
  label: 'Leave balances',
  schema: leaveSettingsSchema,
  defaultValue: DEFAULT_LEAVE_SETTINGS,
});

export function updateLeaveSettings(changes: Partial<LeaveSettings>): void {
  leaveRecord.updateValue((settings) => ({ ...settings, ...changes }));
}

interface DatedLeaveBalances {
  /** Any other date means the last pay period that ended before it. */
  periodEndDate: CivilDate;
  annualHours?: number;
  sickHours?: number;
}

/** Replaces the starting balance of each kind that is given. */
export function setLeaveBalances({ periodEndDate, annualHours, sickHours }: DatedLeaveBalances): void {
  const createBalance = (hours: number) => ({ hours, periodEndDate: getPeriodEndOnOrBefore(periodEndDate) });
  updateLeaveSettings({
    ...(annualHours !== undefined && { annual: createBalance(annualHours) }),
    ...(sickHours !== undefined && { sick: createBalance(sickHours) }),
  });
}

export function useLeaveContext(): LeaveContext {
  const rules = getFederalRules(useTables(), getYear(useToday())).leave;
  const settings = leaveRecord.useValue();
  const calendar = useSavedWorkCalendar();
  const serviceComputationDate = useProfile().serviceComputationDate ?? null;
  return useMemo(
    () => ({ rules, settings, calendar, serviceComputationDate }),
    [rules, settings, calendar, serviceComputationDate],
  );
}

/** The balances at the end of `date`, which defaults to today. A balance that was never entered is null. */
export function useLeaveBalances(date?: CivilDate): { annualHours: number | null; sickHours: number | null } {
  const context = useLeaveContext();
  const today = useToday();
  const balanceDate = date ?? today;
  return useMemo(
    () => ({
      annualHours: getLeaveBalance(context, 'annual', balanceDate),
      sickHours: getLeaveBalance(context, 'sick', balanceDate),
    }),
    [context, balanceDate],
  );
}

/** For the current leave year; null until an annual balance is entered. */
export function useUseOrLose(): UseOrLose | null {
  const context = useLeaveContext();
  const today = useToday();
  return useMemo(() => getUseOrLose(context, today), [context, today]);
}
