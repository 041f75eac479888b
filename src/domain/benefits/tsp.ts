import { getYear, type CivilDate } from '../dates/civil-date';
import { toCents, roundCents, roundHalfUp, type Cents } from '../money/cents';
import type { TspElection } from '../profile/deductions';
import type { FederalRules } from '../tables/federal-rules-schema';

type TspRules = FederalRules['tsp'];

export const CATCH_UP_AGE = 50;
const HIGHER_CATCH_UP_AGES = { first: 60, last: 63 };

/** The age attained by December 31, which selects the contribution limits. 0 without a birth date. */
export function getAgeAtYearEnd(birthDate: CivilDate | undefined, year: number): number {
  return birthDate === undefined ? 0 : year - getYear(birthDate);
}

/** The limit on traditional and Roth contributions together, catch-up included (26 U.S.C. 402(g), 414(v)). */
export function getTspAnnualLimit(rules: TspRules, ageAtYearEnd: number): Cents {
  if (ageAtYearEnd < CATCH_UP_AGE) return toCents(rules.electiveDeferralLimit);
  const hasHigherCatchUp =
    ageAtYearEnd >= HIGHER_CATCH_UP_AGES.first && ageAtYearEnd <= HIGHER_CATCH_UP_AGES.last;
  const catchUpLimit = hasHigherCatchUp ? rules.catchUpLimitAge60To63 : rules.catchUpLimitAge50;
  return toCents(rules.electiveDeferralLimit + catchUpLimit);
}

export interface AgencyContributions {
  automatic: Cents;
  match: Cents;
}

/** 5 U.S.C. 8432(c), for one pay period. */
export function calculateAgencyContributions(
  rules: TspRules,
  basicPay: Cents,
  employeeContribution: Cents,
): AgencyContributions {
  let match = 0;
  let tierStart = 0;
  for (const tier of rules.matchTiers) {
    const tierEnd = roundCents(basicPay * tier.upToPayFraction);
    match += tier.matchRate * Math.max(0, Math.min(employeeContribution, tierEnd) - tierStart);
    tierStart = tierEnd;
  }
  return { automatic: roundCents(basicPay * rules.automaticContributionRate), match: roundCents(match) };
}

/** The whole-dollar election that reaches `annualLimit` on the last of the remaining pay dates. */
export function calculateAmountToReachLimit(
  annualLimit: Cents,
  yearToDateContributions: Cents,
  remainingPayDateCount: number,
): Cents {
  const remainingLimit = Math.max(0, annualLimit - yearToDateContributions);
  return toCents(Math.ceil(remainingLimit / remainingPayDateCount / 100));
}

export interface TspAmounts {
  traditional: Cents;
  roth: Cents;
}

export function getElectedAmounts(election: TspElection, basicPay: Cents): TspAmounts {
  return election.mode === 'amount'
    ? { traditional: election.traditionalAmount, roth: election.rothAmount }
    : {
        traditional: roundCents((basicPay * election.traditionalPercent) / 100),
        roth: roundCents((basicPay * election.rothPercent) / 100),
      };
}

export interface TspContributions extends TspAmounts {
  elected: TspAmounts;
  annualLimit: Cents;
  /** Before this paycheck. */
  yearToDateContributions: Cents;
  /** The part of the traditional election that must be Roth catch-up. */
  rothCatchUp: Cents;
  isRothCatchUpRequired: boolean;
  isLimited: boolean;
}

/** Traditional contributions take the remaining limit first. */
export function calculateTspContributions(
  rules: TspRules,
  elected: TspAmounts,
  yearToDate: TspAmounts,
  ageAtYearEnd: number,
  isRothCatchUpRequired: boolean,
): TspContributions {
  const annualLimit = getTspAnnualLimit(rules, ageAtYearEnd);
  const yearToDateContributions = (yearToDate.traditional + yearToDate.roth) as Cents;
  const remainingLimit = Math.max(0, annualLimit - yearToDateContributions);
  const allowedTraditional = Math.min(elected.traditional, remainingLimit);
  const allowedRoth = Math.min(elected.roth, remainingLimit - allowedTraditional);

  const remainingTraditionalLimit = isRothCatchUpRequired
    ? Math.max(0, toCents(rules.electiveDeferralLimit) - yearToDate.traditional)
    : remainingLimit;
  const rothCatchUp = Math.max(0, allowedTraditional - remainingTraditionalLimit) as Cents;
  return {
    traditional: (allowedTraditional - rothCatchUp) as Cents,
    roth: (allowedRoth + rothCatchUp) as Cents,
    elected,
    annualLimit,
    yearToDateContributions,
    rothCatchUp,
    isRothCatchUpRequired,
    isLimited: elected.traditional + elected.roth > remainingLimit,
  };
}

/** The election in the other mode that contributes about the same, in whole dollars or whole percentages. */
export function changeElectionMode(
  election: TspElection,
  mode: TspElection['mode'],
  basicPay: Cents,
): TspElection {
  if (mode === election.mode) return election;
  const { traditional, roth } = getElectedAmounts(election, basicPay);
  if (mode === 'amount') {
    // Rounding up keeps the full match.
    const roundUp = (amount: Cents) => toCents(Math.ceil(amount / 100));
    return { ...election, mode, traditionalAmount: roundUp(traditional), rothAmount: roundUp(roth) };
  }
  const traditionalPercent = Math.min(100, roundHalfUp((100 * traditional) / basicPay));
  const rothPercent = Math.min(100 - traditionalPercent, roundHalfUp((100 * roth) / basicPay));
  return { ...election, mode, traditionalPercent, rothPercent };
}
