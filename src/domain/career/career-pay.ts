import { addYears, getYear, type CivilDate } from '../dates/civil-date';
import { roundToWholeDollars, type Cents } from '../money/cents';
import { resolvePremiumRates } from '../pay/hourly-rates';
import type { Position } from '../pay/position';
import { calculateSalary, changeStep } from '../pay/salary';
import type { Tables } from '../tables/tables-schema';
import { getPositionOn, type Career } from './projection';
import {
  calculateEarnings,
  getNextRaiseDate,
  getRaiseDate,
  getRaiseFactor,
  getRateOn,
  type SalaryChange,
  type SalaryPath,
} from './salary-path';

/** Enough history for the high-3 of a separation today. */
const HISTORY_YEARS = 3;
const EARLIEST_DATE = '1900-01-01';

/** The annual rate plus capped availability pay on today's table: the base of FERS, TSP and a lump sum. */
export function getRetirementPayRate(
  { payTable, rules }: Pick<Career, 'payTable' | 'rules'>,
  position: Position,
): Cents {
  const { annualRate } = calculateSalary(payTable, position);
  if (!position.hasAvailabilityPay) return annualRate;
  const { capAnnualRate } = resolvePremiumRates(payTable, rules.pay, position);
  const rateWithAvailabilityPay = Math.min(annualRate * (1 + rules.pay.availabilityPayRate), capAnnualRate);
  return roundToWholeDollars(Math.max(annualRate, rateWithAvailabilityPay));
}

/** The annual rate on `date`, without availability pay. */
export function getSalaryOn(career: Career, date: CivilDate): Cents {
  const { annualRate } = calculateSalary(career.payTable, getPositionOn(career, date));
  return roundToWholeDollars(annualRate * getRaiseFactor(career.yearlyRaisePercent, career.today, date));
}

/** `getRetirementPayRate` from today through `endDate`, with every milestone and January raise. */
export function projectSalaryPath(career: Career, endDate: CivilDate): SalaryPath {
  const { today, yearlyRaisePercent, milestones } = career;
  const raiseDates: CivilDate[] = [];
  if (yearlyRaisePercent > 0) {
    for (let year = getYear(getNextRaiseDate(today)); year <= getYear(endDate); year++) {
      raiseDates.push(getRaiseDate(year));
    }
  }
  const tablePath = milestones.map(({ date, position }) => ({
    date,
    annualRate: getRetirementPayRate(career, position),
  }));
  const changeDates = [...new Set([...tablePath.map((change) => change.date), ...raiseDates])].sort();
  let raiseFactor = 1;
  return changeDates.map((date) => {
    if (raiseDates.includes(date)) raiseFactor *= 1 + yearlyRaisePercent / 100;
    return { date, annualRate: roundToWholeDollars(getRateOn(tablePath, date) * raiseFactor) };
  });
}

/** Pay before tax over the next `yearCount` years. */
export function projectEarnings(career: Career, yearCount: number): Cents {
  const endDate = addYears(career.today, yearCount);
  return calculateEarnings(projectSalaryPath(career, endDate), career.today, endDate);
}

/** Estimates recent pay by undoing the last step increase and the published base raises. */
export function estimateSalaryHistory(career: Career, raiseHistory: Tables['raiseHistory']): SalaryPath {
  const { today, payTable, currentStepDate } = career;
  const { position } = career.milestones[0];
  let annualRate: number = getRetirementPayRate(career, position);

  const increases = raiseHistory
    .filter(({ year }) => year >= getYear(today) - HISTORY_YEARS && year <= payTable.year)
    .map(({ year, baseRaisePercent }) => ({ date: getRaiseDate(year), factor: 1 + baseRaisePercent / 100 }));
  if (currentStepDate && currentStepDate <= today && position.step > 1) {
    const previousRate = getRetirementPayRate(career, changeStep(payTable, position, position.step - 1));
    increases.push({ date: currentStepDate, factor: annualRate / previousRate });
  }

  const history: SalaryChange[] = [];
  for (const { date, factor } of increases.sort((left, right) => (left.date < right.date ? 1 : -1))) {
    history.unshift({ date, annualRate: roundToWholeDollars(annualRate) });
    annualRate /= factor;
  }
  return [{ date: EARLIEST_DATE, annualRate: roundToWholeDollars(annualRate) }, ...history];
}
