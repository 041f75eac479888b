import { roundCents, roundHalfUp, sumCents, type Cents } from '../money/cents';
import type { FederalRules } from '../tables/federal-rules-schema';
import { FULL_RETIREMENT_AGE } from './eligibility';

/** The service that earns the 1.1% multiplier, and the service that the special category multiplier covers. */
export const MULTIPLIER_SERVICE_YEARS = 20;

export interface AnnuityTier {
  serviceYears: number;
  multiplier: number;
  amount: Cents;
}

interface BasicAnnuityInput {
  high3: Cents;
  ageAtSeparation: number;
  /** Includes sick leave credit. */
  serviceYears: number;
  isSpecialCategory: boolean;
}

/** The yearly annuity before reductions (5 U.S.C. 8415). */
export function calculateBasicAnnuity(
  { high3, ageAtSeparation, serviceYears, isSpecialCategory }: BasicAnnuityInput,
  { retirement }: FederalRules,
): { tiers: AnnuityTier[]; amount: Cents } {
  const createTier = (tierYears: number, multiplier: number): AnnuityTier => ({
    serviceYears: tierYears,
    multiplier,
    amount: roundCents(high3 * tierYears * multiplier),
  });
  const hasHigherMultiplier =
    ageAtSeparation >= FULL_RETIREMENT_AGE && serviceYears >= MULTIPLIER_SERVICE_YEARS;
  const tiers = isSpecialCategory
    ? [
        createTier(
          Math.min(serviceYears, MULTIPLIER_SERVICE_YEARS),
          retirement.specialCategoryMultiplierFirst20Years,
        ),
        createTier(serviceYears - MULTIPLIER_SERVICE_YEARS, retirement.multiplier),
      ].filter((tier) => tier.serviceYears > 0)
    : [
        createTier(
          serviceYears,
          hasHigherMultiplier ? retirement.multiplierAge62With20Years : retirement.multiplier,
        ),
      ];
  return { tiers, amount: sumCents(tiers.map((tier) => tier.amount)) };
}

/** An estimate of the monthly annuity supplement (5 U.S.C. 8421). `serviceYears` excludes sick leave and military time. */
export function calculateSupplement(
  monthlyBenefitAt62: Cents,
  serviceYears: number,
  { retirement: { supplementServiceDivisor } }: FederalRules,
): { countedYears: number; monthlyAmount: Cents } {
  const countedYears = Math.min(supplementServiceDivisor, roundHalfUp(serviceYears));
  return {
    countedYears,
    monthlyAmount: roundCents((monthlyBenefitAt62 * countedYears) / supplementServiceDivisor),
  };
}
