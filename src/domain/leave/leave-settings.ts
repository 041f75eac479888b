import { z } from 'zod';

import { addDays, civilDateSchema, type CivilDate } from '../dates/civil-date';
import { getPayPeriodStart } from '../dates/pay-periods';

/** A negative balance is advanced leave. */
export const MINIMUM_BALANCE_HOURS = -480;
export const MAXIMUM_BALANCE_HOURS = 9999;

const startingBalanceSchema = z.object({
  hours: z.number().min(MINIMUM_BALANCE_HOURS).max(MAXIMUM_BALANCE_HOURS),
  /** The last day of the last pay period that `hours` includes. */
  periodEndDate: civilDateSchema,
});

export const leaveSettingsSchema = z.object({
  annual: startingBalanceSchema.nullable(),
  sick: startingBalanceSchema.nullable(),
  /** Selects the accrual tier with this many hours a period; null selects it by length of service. */
  annualHoursPerPeriod: z.number().positive().nullable(),
  /** The carry-over ceiling; null is the standard one. */
  ceilingHours: z.number().positive().max(MAXIMUM_BALANCE_HOURS).nullable(),
});

export type LeaveSettings = z.infer<typeof leaveSettingsSchema>;

export const DEFAULT_LEAVE_SETTINGS: LeaveSettings = {
  annual: null,
  sick: null,
  annualHoursPerPeriod: null,
  ceilingHours: null,
};

/** The latest pay period end that is on or before `date`. */
export function getPeriodEndOnOrBefore(date: CivilDate): CivilDate {
  return addDays(getPayPeriodStart(addDays(date, 1)), -1);
}
