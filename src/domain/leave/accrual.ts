import { addYears, countFullYearsBetween, getYear, type CivilDate } from '../dates/civil-date';
import { getPayPeriodStartOnOrAfter, type PayPeriod } from '../dates/pay-periods';
import type { LeaveKind } from '../schedule/day-mark';
import type { WorkCalendar } from '../schedule/work-calendar';
import type { FederalRules } from '../tables/federal-rules-schema';
import { selectRow } from '../tables/selectors';
import type { LeaveSettings } from './leave-settings';

export interface LeaveContext {
  rules: FederalRules['leave'];
  settings: LeaveSettings;
  calendar: WorkCalendar;
  /** Without it, annual leave accrues at the lowest tier. */
  serviceComputationDate: CivilDate | null;
}

type AccrualTier = FederalRules['leave']['annualAccrualTiers'][number];

export function getCeilingHours({ rules, settings }: LeaveContext): number {
  return settings.ceilingHours ?? rules.carryOverCeilingHours.standard;
}

/** A tier applies from the first period that starts on or after its service anniversary (5 U.S.C. 6303(c)). */
export function getAccrualTier(context: LeaveContext, periodStartDate: CivilDate): AccrualTier {
  const { rules, settings, serviceComputationDate } = context;
  const selectedTier = rules.annualAccrualTiers.find(
    (tier) => tier.hoursPerPeriod === settings.annualHoursPerPeriod,
  );
  const serviceYears = serviceComputationDate
    ? countFullYearsBetween(serviceComputationDate, periodStartDate)
    : 0;
  return selectedTier ?? selectRow(rules.annualAccrualTiers, 'minimumServiceYears', serviceYears);
}

/** The next tier after that of `periodStartDate`, with the start of its first period. */
export function getNextAccrualTier(
  context: LeaveContext,
  periodStartDate: CivilDate,
): { tier: AccrualTier; startDate: CivilDate } | null {
  const { rules, settings, serviceComputationDate } = context;
  const { minimumServiceYears } = getAccrualTier(context, periodStartDate);
  const tier = rules.annualAccrualTiers.find(
    (candidate) => candidate.minimumServiceYears > minimumServiceYears,
  );
  if (!tier || !serviceComputationDate || settings.annualHoursPerPeriod !== null) return null;
  return {
    tier,
    startDate: getPayPeriodStartOnOrAfter(addYears(serviceComputationDate, tier.minimumServiceYears)),
  };
}

export function getAccrualHours(context: LeaveContext, kind: LeaveKind, period: PayPeriod): number {
  if (kind === 'sick') return context.rules.sickHoursPerPeriod;
  const tier = getAccrualTier(context, period.startDate);
  const isLastPeriod = getYear(period.endDate) > period.leaveYear || period.endDate.endsWith('-12-31');
  return isLastPeriod ? tier.lastPeriodHours : tier.hoursPerPeriod;
}
