import { countFullYearsBetween, type CivilDate } from '../dates/civil-date';
import { roundCents, THOUSAND_DOLLARS, toCents, type Cents } from '../money/cents';
import type { AgeBands, FederalRules } from '../tables/federal-rules-schema';
import { selectRow } from '../tables/selectors';

type FegliRules = FederalRules['fegli'];

export interface FegliCost {
  /** For Option C, the coverage of a spouse. */
  coverage: Cents;
  /** Option C only. */
  childCoverage?: Cents;
  /** Dollars per unit. A unit is $1,000 of coverage for Basic and Option B, and one multiple otherwise. */
  rate: number;
  unitCount: number;
  /** The first age of the band that set `rate`; undefined for Basic. */
  bandMinimumAge: number | undefined;
  premium: Cents;
}

/** An age band starts with the pay period after the one that contains the birthday (5 CFR 870.402). */
export function getFegliAge(birthDate: CivilDate | undefined, periodStartDate: CivilDate): number {
  if (birthDate === undefined) return 0;
  const startsOnBirthday = periodStartDate.slice(5) === birthDate.slice(5);
  return countFullYearsBetween(birthDate, periodStartDate) - (startsOnBirthday ? 1 : 0);
}

function roundUpToThousands(annualRate: Cents): number {
  return Math.ceil(annualRate / THOUSAND_DOLLARS) * THOUSAND_DOLLARS;
}

function calculateOptionCost(bands: AgeBands, age: number, unitCount: number, coverage: number): FegliCost {
  const { rate, minimumAge } = selectRow(bands, 'minimumAge', age);
  return {
    coverage: roundCents(coverage),
    rate,
    unitCount,
    bandMinimumAge: minimumAge,
    premium: toCents(rate * unitCount),
  };
}

export function calculateFegliBasic(rules: FegliRules, annualRate: Cents): FegliCost {
  const coverage = Math.max(
    toCents(rules.basicMinimumAmount),
    roundUpToThousands(annualRate) + toCents(rules.basicAddition),
  ) as Cents;
  const rate = rules.basicBiweeklyPer1000;
  const unitCount = coverage / THOUSAND_DOLLARS;
  return { coverage, rate, unitCount, bandMinimumAge: undefined, premium: toCents(rate * unitCount) };
}

export function calculateFegliOptionA(rules: FegliRules, age: number): FegliCost {
  return calculateOptionCost(rules.optionABiweekly, age, 1, toCents(rules.optionACoverage));
}

export function calculateFegliOptionB(
  rules: FegliRules,
  age: number,
  multiple: number,
  annualRate: Cents,
): FegliCost {
  const coverage = multiple * roundUpToThousands(annualRate);
  return calculateOptionCost(rules.optionBBiweeklyPer1000, age, coverage / THOUSAND_DOLLARS, coverage);
}

export function calculateFegliOptionC(rules: FegliRules, age: number, multiple: number): FegliCost {
  const coverage = multiple * toCents(rules.optionCSpouseCoveragePerMultiple);
  const cost = calculateOptionCost(rules.optionCBiweeklyPerMultiple, age, multiple, coverage);
  cost.childCoverage = toCents(multiple * rules.optionCChildCoveragePerMultiple);
  return cost;
}
