import { z } from 'zod';

import { addDays, getYear, type CivilDate } from './civil-date';
import { isBusinessDay } from './holidays';
import { DAYS_PER_PAY_PERIOD, getPayPeriod, type PayPeriod } from './pay-periods';

export const payrollProviderSchema = z.enum([
  'dfas_friday',
  'dfas_thursday',
  'gsa',
  'nfc',
  'ibc_tuesday',
  'ibc_friday',
]);

export type PayrollProvider = z.infer<typeof payrollProviderSchema>;

export const DEFAULT_PAYROLL_PROVIDER: PayrollProvider = 'dfas_friday';

/** `offsetDays` counts from the period's last day; `holidayDirection` is where a deposit on a holiday moves. */
const DEPOSIT_RULES: Record<PayrollProvider, { offsetDays: number; holidayDirection: -1 | 1 }> = {
  dfas_friday: { offsetDays: 6, holidayDirection: -1 },
  dfas_thursday: { offsetDays: 12, holidayDirection: -1 },
  gsa: { offsetDays: 6, holidayDirection: -1 },
  nfc: { offsetDays: 9, holidayDirection: 1 },
  ibc_tuesday: { offsetDays: 10, holidayDirection: -1 },
  ibc_friday: { offsetDays: 6, holidayDirection: -1 },
};

/** A pay period with the date on which its pay is deposited. */
export interface Payday {
  period: PayPeriod;
  payDate: CivilDate;
}

/** The payday for work done on `workDate`. */
export function getPaydayForWorkDate(workDate: CivilDate, provider: PayrollProvider): Payday {
  const { offsetDays, holidayDirection } = DEPOSIT_RULES[provider];
  const period = getPayPeriod(workDate);
  let payDate = addDays(period.endDate, offsetDays);
  while (!isBusinessDay(payDate)) payDate = addDays(payDate, holidayDirection);
  return { period, payDate };
}

/** The first payday whose pay date is on or after `date`. */
export function getNextPayday(date: CivilDate, provider: PayrollProvider): Payday {
  const previousPeriodPayday = getPaydayForWorkDate(addDays(date, -DAYS_PER_PAY_PERIOD), provider);
  return previousPeriodPayday.payDate >= date ? previousPeriodPayday : getPaydayForWorkDate(date, provider);
}

const paydaysByProviderAndYear = new Map<string, readonly Payday[]>();

/** The 26 or 27 paydays whose pay date is in calendar `year`, in date order. */
export function listPaydays(year: number, provider: PayrollProvider): readonly Payday[] {
  const cacheKey = `${provider}:${year}`;
  const cachedPaydays = paydaysByProviderAndYear.get(cacheKey);
  if (cachedPaydays) return cachedPaydays;

  const paydays: Payday[] = [];
  let payday = getNextPayday(`${year}-01-01`, provider);
  while (getYear(payday.payDate) === year) {
    paydays.push(payday);
    payday = getPaydayForWorkDate(addDays(payday.period.endDate, 1), provider);
  }
  paydaysByProviderAndYear.set(cacheKey, paydays);
  return paydays;
}
