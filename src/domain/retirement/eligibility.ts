import { addMonths, getYear, MONTHS_PER_YEAR, type CivilDate } from '../dates/civil-date';
import { getAnniversary, getLaterDate } from '../dates/date-bounds';
import type { FederalRules } from '../tables/federal-rules-schema';
import { selectRow } from '../tables/selectors';
import { getServiceCompletionDate } from './service';

/** The age of an unreduced annuity with any vested service, of the first COLA, and at which the supplement ends. */
export const FULL_RETIREMENT_AGE = 62;
const VESTING_YEARS = 5;

export interface RetirementFacts {
  birthDate: CivilDate;
  serviceDate: CivilDate;
  /** Law enforcement officers, firefighters and air traffic controllers. All service is taken to be covered. */
  isSpecialCategory: boolean;
  /** The bought-back military time that the service since `serviceDate` includes. */
  militaryYears: number;
}

export type RetirementType = 'special_category' | 'immediate' | 'early' | 'mra_10' | 'deferred';

export interface Requirement {
  /** 0 is any age. */
  age: number | 'mra';
  serviceYears: number;
}

/** The first date on which a type of retirement is possible, and the requirement that it satisfies. */
export interface Eligibility extends Requirement {
  date: CivilDate;
}

type Requirements = readonly [Requirement, ...Requirement[]];

const EARLY_REQUIREMENTS: Requirements = [
  { age: 50, serviceYears: 20 },
  { age: 0, serviceYears: 25 },
];

/** 5 U.S.C. 8412 to 8414. */
const REQUIREMENTS_BY_TYPE: Record<RetirementType, Requirements> = {
  special_category: EARLY_REQUIREMENTS,
  immediate: [
    { age: 'mra', serviceYears: 30 },
    { age: 60, serviceYears: 20 },
    { age: FULL_RETIREMENT_AGE, serviceYears: VESTING_YEARS },
  ],
  early: EARLY_REQUIREMENTS,
  mra_10: [{ age: 'mra', serviceYears: 10 }],
  deferred: [{ age: 0, serviceYears: VESTING_YEARS }],
};

/** 5 U.S.C. 8412(h). */
export function getMinimumRetirementAge(
  birthYear: number,
  rules: FederalRules,
): { years: number; months: number } {
  const { years, months } = selectRow(rules.retirement.minimumRetirementAge, 'minimumBirthYear', birthYear);
  return { years, months };
}

export function getDateAtAge(birthDate: CivilDate, age: Requirement['age'], rules: FederalRules): CivilDate {
  if (age !== 'mra') return getAnniversary(birthDate, age);
  const { years, months } = getMinimumRetirementAge(getYear(birthDate), rules);
  return months === 0
    ? getAnniversary(birthDate, years)
    : addMonths(birthDate, years * MONTHS_PER_YEAR + months);
}

/** Assumes continuous service from `facts.serviceDate`. Sick leave never counts toward eligibility. */
export function getEligibility(
  type: RetirementType,
  facts: RetirementFacts,
  rules: FederalRules,
): Eligibility {
  // Every type needs five years of civilian service (5 U.S.C. 8410).
  const civilianServiceDate = addMonths(facts.serviceDate, Math.round(facts.militaryYears * MONTHS_PER_YEAR));
  const vestingDate = getServiceCompletionDate(civilianServiceDate, VESTING_YEARS);
  return REQUIREMENTS_BY_TYPE[type]
    .map((requirement) => {
      const ageDate = getDateAtAge(facts.birthDate, requirement.age, rules);
      const serviceDate = getServiceCompletionDate(facts.serviceDate, requirement.serviceYears);
      return { ...requirement, date: [ageDate, serviceDate, vestingDate].reduce(getLaterDate) };
    })
    .reduce((earliest, candidate) => (candidate.date < earliest.date ? candidate : earliest));
}

/** The first eligibility for an immediate, unreduced annuity that needs no agency offer. */
export function getFullEligibility(facts: RetirementFacts, rules: FederalRules): Eligibility {
  const immediate = getEligibility('immediate', facts, rules);
  if (!facts.isSpecialCategory) return immediate;
  const specialCategory = getEligibility('special_category', facts, rules);
  return specialCategory.date <= immediate.date ? specialCategory : immediate;
}

/** The most favorable type available on `separationDate`, or undefined before vesting. */
export function getRetirementType(
  facts: RetirementFacts,
  separationDate: CivilDate,
  hasEarlyOffer: boolean,
  rules: FederalRules,
): RetirementType | undefined {
  const types: RetirementType[] = [
    ...(facts.isSpecialCategory ? (['special_category'] as const) : []),
    'immediate',
    ...(hasEarlyOffer ? (['early'] as const) : []),
    'mra_10',
    'deferred',
  ];
  return types.find((type) => getEligibility(type, facts, rules).date <= separationDate);
}

/** The earliest start without an age reduction for someone who separated with `serviceYears`. */
export function getUnreducedStartDate(
  birthDate: CivilDate,
  serviceYears: number,
  rules: FederalRules,
): CivilDate {
  const requirement = REQUIREMENTS_BY_TYPE.immediate.find((row) => serviceYears >= row.serviceYears);
  return getDateAtAge(birthDate, requirement?.age ?? FULL_RETIREMENT_AGE, rules);
}

/** The earliest start, reduced or not, of a deferred annuity for someone who separated with `serviceYears`. */
export function getEarliestDeferredDate(
  birthDate: CivilDate,
  serviceYears: number,
  rules: FederalRules,
): CivilDate {
  const [requirement] = REQUIREMENTS_BY_TYPE.mra_10;
  return getDateAtAge(
    birthDate,
    serviceYears >= requirement.serviceYears ? requirement.age : FULL_RETIREMENT_AGE,
    rules,
  );
}
