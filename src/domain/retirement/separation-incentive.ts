import { MONTHS_PER_YEAR } from '../dates/civil-date';
import { roundCents, subtractCents, type Cents } from '../money/cents';
import type { FederalRules } from '../tables/federal-rules-schema';

// The severance formula of 5 U.S.C. 5595(c).
const MONTHS_PER_QUARTER = 3;
const SINGLE_WEEK_SERVICE_YEARS = 10;
const AGE_ADJUSTMENT_START_YEARS = 40;
const AGE_ADJUSTMENT_PER_QUARTER = 0.025;

interface SeparationIncentiveInput {
  annualRate: Cents;
  ageMonths: number;
  serviceMonths: number;
  /** The most that the agency offers. */
  agencyAmount: Cents;
}

export interface SeparationIncentive {
  weeklyRate: Cents;
  weekCount: number;
  ageFactor: number;
  basicAllowance: Cents;
  ageAdjustment: Cents;
  /** The two parts above, limited to one year's pay. */
  severance: Cents;
  amount: Cents;
}

export function getSeveranceAgeFactor(ageMonths: number): number {
  const monthsAboveStart = Math.max(0, ageMonths - AGE_ADJUSTMENT_START_YEARS * MONTHS_PER_YEAR);
  return 1 + AGE_ADJUSTMENT_PER_QUARTER * Math.floor(monthsAboveStart / MONTHS_PER_QUARTER);
}

/** The voluntary separation incentive payment (VSIP): the lower of severance pay and the offer (5 U.S.C. 3523). */
export function calculateSeparationIncentive(
  { annualRate, ageMonths, serviceMonths, agencyAmount }: SeparationIncentiveInput,
  { pay, retirement }: FederalRules,
): SeparationIncentive {
  const weeklyRate = roundCents((annualRate * pay.biweeklyHours) / 2 / pay.annualHoursDivisor);
  const serviceYears = (serviceMonths - (serviceMonths % MONTHS_PER_QUARTER)) / MONTHS_PER_YEAR;
  const weekCount = serviceYears + Math.max(0, serviceYears - SINGLE_WEEK_SERVICE_YEARS);
  const ageFactor = getSeveranceAgeFactor(ageMonths);
  const basicAllowance = roundCents(weeklyRate * weekCount);
  const severance = roundCents(
    weeklyRate * Math.min(retirement.severanceMaximumWeeks, weekCount * ageFactor),
  );
  return {
    weeklyRate,
    weekCount,
    ageFactor,
    basicAllowance,
    ageAdjustment: subtractCents(roundCents(weeklyRate * weekCount * ageFactor), basicAllowance),
    severance,
    amount: severance < agencyAmount ? severance : agencyAmount,
  };
}
