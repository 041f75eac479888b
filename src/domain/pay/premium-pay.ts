import { roundCents, ZERO_CENTS, type Cents } from '../money/cents';
import type { ExtraHours } from './extra-hours';
import { calculateFlsaOvertime, type FlsaOvertime, type PremiumRates } from './hourly-rates';

/** Where a paycheck stands in its calendar year; the annual cap needs it. */
export interface AnnualCapContext {
  payDateCount: number;
  /** Including this pay date. */
  remainingPayDateCount: number;
  /** Basic pay and capped premium pay of the earlier paychecks. */
  yearToDatePay: Cents;
}

export interface PremiumPay {
  /** These five amounts are before the cap. */
  availabilityPay: Cents;
  overtimePay: Cents;
  nightPay: Cents;
  sundayPay: Cents;
  holidayPay: Cents;
  /** The holiday hours after the legal minimum. */
  paidHolidayHours: number;
  /** Present for a non-exempt employee. This overtime is outside the cap. */
  flsaOvertime: FlsaOvertime | undefined;
  /** The part of availability pay that fits under the cap; it counts toward retirement. */
  payableAvailabilityPay: Cents;
  capBasis: 'biweekly' | 'annual';
  cap: Cents;
  /** The premium pay that the cap limits, and how much of it fits. */
  cappedPremiumPay: Cents;
  capRoom: Cents;
  forfeitedPay: Cents;
  /** All premium pay after the cap. */
  payablePay: Cents;
}

/** Without `annualContext`, the biweekly cap applies whatever the position elects. */
export function calculatePremiumPay(
  rates: PremiumRates,
  hours: ExtraHours,
  annualContext?: AnnualCapContext,
): PremiumPay {
  const { rules, position, basicPay, biweeklyCap } = rates;
  const paidHolidayHours = hours.holiday > 0 ? Math.max(hours.holiday, rules.holidayMinimumHours) : 0;
  const nightPay = roundCents(rates.nightRate * hours.night);
  const sundayPay = roundCents(rates.sundayRate * hours.sunday);
  const holidayPay = roundCents(rates.holidayRate * paidHolidayHours);
  const shiftPay = (nightPay + sundayPay + holidayPay) as Cents;

  // An employee with availability pay is always FLSA-exempt.
  const isNonExempt = position.flsaStatus === 'non_exempt' && !position.hasAvailabilityPay;
  const flsaOvertime = isNonExempt
    ? calculateFlsaOvertime(rates.hourlyRate, rules.biweeklyHours, hours.overtime, shiftPay)
    : undefined;
  const overtimePay = flsaOvertime?.amount ?? roundCents(rates.title5Overtime.rate * hours.overtime);

  // Availability pay is paid first and stays under the biweekly cap even when the annual cap applies (5 CFR 550.107).
  const availabilityPay = position.hasAvailabilityPay
    ? roundCents(rates.availabilityRate * rules.biweeklyHours)
    : ZERO_CENTS;
  const biweeklyRoom = Math.max(0, biweeklyCap - basicPay);
  const payableAvailabilityPay = Math.min(availabilityPay, biweeklyRoom) as Cents;

  let cap: number = biweeklyCap;
  let otherPremiumRoom = biweeklyRoom - payableAvailabilityPay;
  const isAnnualCap = position.premiumCapBasis === 'annual' && annualContext !== undefined;
  if (isAnnualCap) {
    cap = biweeklyCap * annualContext.payDateCount;
    const committedPay = (basicPay + payableAvailabilityPay) * annualContext.remainingPayDateCount;
    otherPremiumRoom = Math.max(0, cap - annualContext.yearToDatePay - committedPay);
  }

  const otherPremiumPay = shiftPay + (flsaOvertime ? 0 : overtimePay);
  const payableCappedPay = payableAvailabilityPay + Math.min(otherPremiumPay, otherPremiumRoom);
  const cappedPremiumPay = (availabilityPay + otherPremiumPay) as Cents;
  return {
    availabilityPay,
    overtimePay,
    nightPay,
    sundayPay,
    holidayPay,
    paidHolidayHours,
    flsaOvertime,
    payableAvailabilityPay,
    capBasis: isAnnualCap ? 'annual' : 'biweekly',
    cap: cap as Cents,
    cappedPremiumPay,
    capRoom: (payableAvailabilityPay + otherPremiumRoom) as Cents,
    forfeitedPay: (cappedPremiumPay - payableCappedPay) as Cents,
    payablePay: (payableCappedPay + (flsaOvertime?.amount ?? 0)) as Cents,
  };
}
