import { getSalaryOn } from '../career/career-pay';
import { calculateEarnings } from '../career/salary-path';
import { countFullMonthsBetween, MONTHS_PER_YEAR, type CivilDate } from '../dates/civil-date';
import { toCents, roundCents, type Cents } from '../money/cents';
import type { Annuity } from './annuity';
import { getEligibility, type Eligibility } from './eligibility';
import { estimateLumpSumTax, type LumpSumTax } from './lump-sum-tax';
import { estimateAnnuity, resolveSeparationDate, type RetirementOutlook } from './outlook';
import { calculateSeparationIncentive, type SeparationIncentive } from './separation-incentive';
import { getServiceLength, toServiceYears } from './service';

export const FINAL_PROJECTED_AGE = 95;

interface CumulativeIncome {
  age: number;
  /** Totals through the month of that birthday. */
  leavingEarly: Cents;
  waiting: Cents;
}

export interface EarlyRetirementComparison {
  totalsByAge: CumulativeIncome[];
  /** The age at which waiting overtakes leaving early for good; undefined if not by `FINAL_PROJECTED_AGE`. */
  breakEvenAge: number | undefined;
}

/** Returns a function that totals the annuity and supplement paid by an age in months, without COLAs. */
function createIncomeTotal({ startDate, monthlyAmount, supplement }: Annuity, birthDate: CivilDate) {
  const toAgeMonths = (date: CivilDate) => countFullMonthsBetween(birthDate, date);
  const payments = [{ monthlyAmount, startMonth: toAgeMonths(startDate), endMonth: Infinity }];
  if (supplement) {
    payments.push({
      monthlyAmount: supplement.monthlyAmount,
      startMonth: toAgeMonths(supplement.startDate),
      endMonth: toAgeMonths(supplement.endDate),
    });
  }
  return (ageMonths: number) =>
    payments.reduce(
      (total, payment) =>
        total +
        payment.monthlyAmount * Math.max(0, Math.min(ageMonths, payment.endMonth) - payment.startMonth),
      0,
    );
}

/** Compares total retirement income before tax. Salary earned by waiting is not part of it. */
export function compareEarlyRetirement(
  birthDate: CivilDate,
  earlyAnnuity: Annuity,
  incentive: Cents,
  laterAnnuity: Annuity,
): EarlyRetirementComparison {
  const getEarlyIncome = createIncomeTotal(earlyAnnuity, birthDate);
  const getLaterIncome = createIncomeTotal(laterAnnuity, birthDate);

  const totalsByAge: CumulativeIncome[] = [];
  for (let age = earlyAnnuity.ageAtSeparation; age <= FINAL_PROJECTED_AGE; age++) {
    totalsByAge.push({
      age,
      leavingEarly: roundCents(incentive + getEarlyIncome(age * MONTHS_PER_YEAR)),
      waiting: roundCents(getLaterIncome(age * MONTHS_PER_YEAR)),
    });
  }
  const lastIndexAhead = totalsByAge.findLastIndex((totals) => totals.leavingEarly >= totals.waiting);
  return { totalsByAge, breakEvenAge: totalsByAge[lastIndexAhead + 1]?.age };
}

export interface EarlyRetirement {
  /** Undefined when full eligibility comes first, so that an early offer adds nothing. */
  earlyEligibility: Eligibility | undefined;
  separationDate: CivilDate;
  annuity: Annuity | undefined;
  offer: Cents;
  incentive: SeparationIncentive;
  incentiveTax: LumpSumTax;
  /** Present when the separation date is vested and before full eligibility. */
  alternative?: EarlyRetirementComparison & { annuity: Annuity; forgoneSalary: Cents };
}

/** Leaving with an early retirement offer (VERA) and an incentive (VSIP), by default as soon as VERA allows. */
export function estimateEarlyRetirement(outlook: RetirementOutlook): EarlyRetirement {
  const { facts, settings, career, salaryPath, fullEligibility } = outlook;
  const { today, rules } = career;
  const eligibility = getEligibility('early', facts, rules);
  const earlyEligibility = eligibility.date < fullEligibility.date ? eligibility : undefined;
  const separationDate = resolveSeparationDate(
    settings.earlySeparationDate,
    earlyEligibility?.date ?? facts.serviceDate,
    facts,
    today,
  );

  const service = getServiceLength(facts.serviceDate, separationDate);
  const offer = settings.incentiveOffer ?? toCents(rules.retirement.vsipMaximum);
  const incentive = calculateSeparationIncentive(
    {
      annualRate: getSalaryOn(career, separationDate),
      ageMonths: countFullMonthsBetween(facts.birthDate, separationDate),
      serviceMonths: Math.max(
        0,
        Math.round((toServiceYears(service) - facts.militaryYears) * MONTHS_PER_YEAR),
      ),
      agencyAmount: offer,
    },
    rules,
  );
  const incentiveTax = estimateLumpSumTax(outlook.inputs, salaryPath, separationDate, incentive.amount);

  const annuity = estimateAnnuity(outlook, separationDate, true);
  const laterAnnuity =
    separationDate < fullEligibility.date ? estimateAnnuity(outlook, fullEligibility.date) : undefined;
  const alternative = annuity &&
    laterAnnuity && {
      ...compareEarlyRetirement(facts.birthDate, annuity, incentive.amount, laterAnnuity),
      annuity: laterAnnuity,
      forgoneSalary: calculateEarnings(salaryPath, separationDate, fullEligibility.date),
    };
  return { earlyEligibility, separationDate, annuity, offer, incentive, incentiveTax, alternative };
}
