import { z } from 'zod';

import {
  countFullMonthsBetween,
  countFullYearsBetween,
  MONTHS_PER_YEAR,
  type CivilDate,
} from '../dates/civil-date';
import { getLaterDate, getStartOfNextMonth } from '../dates/date-bounds';
import { roundCents, subtractCents, type Cents } from '../money/cents';
import type { FederalRules } from '../tables/federal-rules-schema';
import { calculateBasicAnnuity, calculateSupplement, type AnnuityTier } from './annuity-formula';
import {
  FULL_RETIREMENT_AGE,
  getDateAtAge,
  getEarliestDeferredDate,
  getRetirementType,
  getUnreducedStartDate,
  type RetirementFacts,
  type RetirementType,
} from './eligibility';
import {
  addServiceLengths,
  getServiceLength,
  getSickLeaveCredit,
  toServiceYears,
  type ServiceLength,
} from './service';

export const survivorElectionSchema = z.enum(['full', 'partial', 'none']);
export type SurvivorElection = z.infer<typeof survivorElectionSchema>;

export interface AnnuityInput {
  facts: RetirementFacts;
  separationDate: CivilDate;
  high3: Cents;
  sickLeaveHours: number;
  survivorElection: SurvivorElection;
  /** For an MRA+10 or deferred annuity: start late enough to avoid the age reduction. */
  postponesStart: boolean;
  hasEarlyOffer: boolean;
  monthlyBenefitAt62: Cents;
}

export interface Supplement {
  startDate: CivilDate;
  /** The first day without it. */
  endDate: CivilDate;
  countedYears: number;
  monthlyAmount: Cents;
}

export interface Annuity {
  type: RetirementType;
  separationDate: CivilDate;
  ageAtSeparation: number;
  startDate: CivilDate;
  ageAtStart: number;
  /** Whether `postponesStart` changes the amount. */
  canPostpone: boolean;
  high3: Cents;
  service: ServiceLength;
  sickLeaveCredit: ServiceLength;
  creditedService: ServiceLength;
  tiers: AnnuityTier[];
  basicAmount: Cents;
  ageReductionMonths: number;
  ageReduction: Cents;
  survivorReduction: Cents;
  annualAmount: Cents;
  monthlyAmount: Cents;
  survivorMonthlyAmount: Cents;
  supplement?: Supplement;
}

/** OPM pays whole dollars, rounded down. */
function toMonthlyAmount(annualAmount: number): Cents {
  return roundCents(Math.floor(annualAmount / MONTHS_PER_YEAR / 100) * 100);
}

function planStart(type: RetirementType, input: AnnuityInput, serviceYears: number, rules: FederalRules) {
  const { birthDate } = input.facts;
  const immediateDate = getStartOfNextMonth(input.separationDate);
  if (type !== 'mra_10' && type !== 'deferred') {
    return { startDate: immediateDate, ageReductionMonths: 0, canPostpone: false };
  }

  const earliestDate = getLaterDate(
    immediateDate,
    getStartOfNextMonth(getEarliestDeferredDate(birthDate, serviceYears, rules)),
  );
  const unreducedDate = getUnreducedStartDate(birthDate, serviceYears, rules);
  const monthsBefore62 = countFullMonthsBetween(
    earliestDate,
    getDateAtAge(birthDate, FULL_RETIREMENT_AGE, rules),
  );
  const canPostpone = earliestDate < unreducedDate && monthsBefore62 > 0;
  return canPostpone && input.postponesStart
    ? { startDate: getStartOfNextMonth(unreducedDate), ageReductionMonths: 0, canPostpone }
    : { startDate: earliestDate, ageReductionMonths: canPostpone ? monthsBefore62 : 0, canPostpone };
}

function planSupplement(
  type: RetirementType,
  input: AnnuityInput,
  serviceYears: number,
  rules: FederalRules,
): Supplement | undefined {
  if (type === 'mra_10' || type === 'deferred') return undefined;
  const { birthDate } = input.facts;
  const payableAfterDate =
    type === 'early'
      ? getLaterDate(input.separationDate, getDateAtAge(birthDate, 'mra', rules))
      : input.separationDate;
  const startDate = getStartOfNextMonth(payableAfterDate);
  const endDate = getStartOfNextMonth(getDateAtAge(birthDate, FULL_RETIREMENT_AGE, rules));
  if (startDate >= endDate) return undefined;
  return { startDate, endDate, ...calculateSupplement(input.monthlyBenefitAt62, serviceYears, rules) };
}

/** The FERS annuity for a voluntary separation, or undefined before five years of service. */
export function calculateAnnuity(input: AnnuityInput, rules: FederalRules): Annuity | undefined {
  const { facts, separationDate, high3 } = input;
  const type = getRetirementType(facts, separationDate, input.hasEarlyOffer, rules);
  if (!type) return undefined;

  const service = getServiceLength(facts.serviceDate, separationDate);
  const sickLeaveHours = type === 'deferred' ? 0 : input.sickLeaveHours;
  const sickLeaveCredit = getSickLeaveCredit(sickLeaveHours, rules.leave.sickLeaveHoursPerServiceYear);
  const creditedService = addServiceLengths(service, sickLeaveCredit);
  const ageAtSeparation = countFullYearsBetween(facts.birthDate, separationDate);
  const { tiers, amount: basicAmount } = calculateBasicAnnuity(
    {
      high3,
      ageAtSeparation,
      serviceYears: toServiceYears(creditedService),
      isSpecialCategory: type === 'special_category',
    },
    rules,
  );

  const start = planStart(type, input, service.years, rules);
  const ageReduction = roundCents(
    (basicAmount * start.ageReductionMonths * rules.retirement.ageReductionPerYear) / MONTHS_PER_YEAR,
  );
  const ageReducedAmount = subtractCents(basicAmount, ageReduction);
  const { reduction, survivorFraction } = rules.retirement.survivorElections[input.survivorElection];
  const survivorReduction = roundCents(ageReducedAmount * reduction);
  const annualAmount = subtractCents(ageReducedAmount, survivorReduction);

  return {
    type,
    separationDate,
    ageAtSeparation,
    ...start,
    ageAtStart: countFullYearsBetween(facts.birthDate, start.startDate),
    high3,
    service,
    sickLeaveCredit,
    creditedService,
    tiers,
    basicAmount,
    ageReduction,
    survivorReduction,
    annualAmount,
    monthlyAmount: toMonthlyAmount(annualAmount),
    survivorMonthlyAmount: toMonthlyAmount(ageReducedAmount * survivorFraction),
    supplement: planSupplement(type, input, toServiceYears(service) - facts.militaryYears, rules),
  };
}
