import { getRaiseFactor } from '../career/salary-path';
import {
  countFullYearsBetween,
  createCivilDate,
  getMonth,
  getYear,
  MONTHS_PER_YEAR,
  type CivilDate,
} from '../dates/civil-date';
import { getLaterDate, getStartOfNextMonth } from '../dates/date-bounds';
import { roundCents, roundToWholeDollars, sumCents, ZERO_CENTS, type Cents } from '../money/cents';
import { calculateAnnualFederalTax } from '../tax/federal-tax';
import type { Annuity } from './annuity';
import { getColaPercent } from './cola';
import { FINAL_PROJECTED_AGE } from './early-retirement';
import { FULL_RETIREMENT_AGE, getDateAtAge, type Requirement } from './eligibility';
import { estimateAnnuity, type RetirementOutlook } from './outlook';
import { projectTspBalance } from './tsp-projection';

/** Separation in or after the year of this birthday allows withdrawals without a penalty (26 U.S.C. 72(t)). */
const PENALTY_FREE_SEPARATION_AGE = 55;
/** The first whole age after 59½. */
const PENALTY_FREE_AGE = 60;
/** The most that is taxable (26 U.S.C. 86). */
const TAXABLE_SOCIAL_SECURITY_FRACTION = 0.85;

const MILESTONE_AGES: Requirement['age'][] = ['mra', 60, FULL_RETIREMENT_AGE];

/** Monthly amounts in today's dollars. */
export interface MonthlyIncome {
  age: number;
  annuity: Cents;
  supplement: Cents;
  tsp: Cents;
  socialSecurity: Cents;
  total: Cents;
  afterFederalTax: Cents;
}

export interface RetirementIncome {
  separationDate: CivilDate;
  annuity: Annuity | undefined;
  /** In today's dollars. */
  tspBalance: Cents;
  /** From the age at separation. */
  incomeByAge: MonthlyIncome[];
  /** The index of the age at which the annuity starts. */
  startIndex: number;
}

/** The annuity and supplement on `date`, after COLAs and inflation since separation. */
function getPensionIncome(
  { settings, career, facts }: RetirementOutlook,
  annuity: Annuity,
  age: number,
  date: CivilDate,
) {
  const inflation = 1 + settings.inflationPercent / 100;
  const cola = 1 + getColaPercent(settings.inflationPercent) / 100;
  const firstColaAge = Math.max(
    annuity.ageAtStart,
    annuity.type === 'special_category' ? 0 : FULL_RETIREMENT_AGE,
  );
  const raiseFactor = getRaiseFactor(career.yearlyRaisePercent, career.today, annuity.separationDate);
  const purchasingPower =
    cola ** Math.max(0, age - firstColaAge) / inflation ** (age - annuity.ageAtSeparation);

  const { supplement } = annuity;
  const supplementAmount =
    supplement && supplement.startDate <= date && date < supplement.endDate
      ? supplement.monthlyAmount /
        inflation ** Math.max(0, age - countFullYearsBetween(facts.birthDate, supplement.startDate))
      : 0;
  return {
    annuity: roundToWholeDollars(
      date < annuity.startDate ? 0 : (annuity.monthlyAmount / raiseFactor) * purchasingPower,
    ),
    supplement: roundToWholeDollars(supplementAmount),
  };
}

/** Pay is assumed to keep pace with prices until `separationDate`, and TSP withdrawals to keep pace after it. */
export function projectRetirementIncome(
  outlook: RetirementOutlook,
  separationDate: CivilDate,
  finalAge = FINAL_PROJECTED_AGE,
): RetirementIncome {
  const { facts, settings, career, inputs } = outlook;
  const annuity = estimateAnnuity(outlook, separationDate);
  const tspBalance = projectTspBalance(outlook, separationDate, true);
  const firstAge = countFullYearsBetween(facts.birthDate, separationDate);

  const isPenaltyFree =
    annuity?.type === 'special_category' ||
    getYear(separationDate) - getYear(facts.birthDate) >= PENALTY_FREE_SEPARATION_AGE;
  const withdrawalAge = isPenaltyFree ? firstAge : PENALTY_FREE_AGE;
  const realGrowth =
    ((100 + settings.returnPercent) / (100 + settings.inflationPercent)) ** (withdrawalAge - firstAge);
  const withdrawal = roundToWholeDollars(
    (tspBalance * realGrowth * settings.withdrawalPercent) / 100 / MONTHS_PER_YEAR,
  );
  const taxpayer = { filingStatus: inputs.deductions.w4.filingStatus, dependentCredits: ZERO_CENTS };

  const firstIncomeDate = getStartOfNextMonth(separationDate);
  const incomeByAge: MonthlyIncome[] = [];
  for (let age = firstAge; age <= finalAge; age++) {
    const monthAfterBirthday = createCivilDate(
      getYear(facts.birthDate) + age,
      getMonth(facts.birthDate) + 1,
      1,
    );
    const date = getLaterDate(firstIncomeDate, monthAfterBirthday);
    const parts = {
      ...(annuity
        ? getPensionIncome(outlook, annuity, age, date)
        : { annuity: ZERO_CENTS, supplement: ZERO_CENTS }),
      tsp: age >= withdrawalAge ? withdrawal : ZERO_CENTS,
      socialSecurity: age >= FULL_RETIREMENT_AGE ? settings.monthlyBenefitAt62 : ZERO_CENTS,
    };
    const total = sumCents(Object.values(parts));
    const taxableIncome =
      (total - parts.socialSecurity * (1 - TAXABLE_SOCIAL_SECURITY_FRACTION)) * MONTHS_PER_YEAR;
    const tax = calculateAnnualFederalTax(career.rules, taxpayer, roundCents(taxableIncome), ZERO_CENTS);
    incomeByAge.push({
      age,
      ...parts,
      total,
      afterFederalTax: roundToWholeDollars(total - tax / MONTHS_PER_YEAR),
    });
  }

  const startIndex = Math.max(
    0,
    incomeByAge.findIndex((income) => (annuity ? income.annuity : income.total) > 0),
  );
  return { separationDate, annuity, tspBalance, incomeByAge, startIndex };
}

export interface RetirementMilestone {
  age: Requirement['age'] | 'now';
  date: CivilDate;
  annuity: Annuity | undefined;
  tspBalance: Cents;
  /** When the annuity starts. */
  income: MonthlyIncome;
}

/** Retiring at the MRA, at 60 and at 62, for those birthdays that are still ahead. Today replaces a past MRA. */
export function listRetirementMilestones(outlook: RetirementOutlook): RetirementMilestone[] {
  const { facts, career } = outlook;
  const birthdays = MILESTONE_AGES.map((age) => ({
    age,
    date: getDateAtAge(facts.birthDate, age, career.rules),
  }));
  const isPastMra = getDateAtAge(facts.birthDate, 'mra', career.rules) < career.today;
  const candidates = isPastMra ? [{ age: 'now' as const, date: career.today }, ...birthdays] : birthdays;
  return candidates.flatMap(({ age, date }) => {
    if (date < career.today || date < facts.serviceDate) return [];
    const { annuity, tspBalance, incomeByAge, startIndex } = projectRetirementIncome(
      outlook,
      date,
      FULL_RETIREMENT_AGE,
    );
    const income = incomeByAge[startIndex];
    return income ? [{ age, date, annuity, tspBalance, income }] : [];
  });
}
