import { countFullMonthsBetween, type CivilDate } from '../dates/civil-date';
import { roundCents, type Cents } from '../money/cents';
import type { Annuity } from './annuity';
import { MONTHS_PER_YEAR } from './service';

export const FINAL_PROJECTED_AGE = 95;

export interface CumulativeIncome {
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
