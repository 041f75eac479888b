import {
  calculateAgencyContributions,
  getAgeAtYearEnd,
  getElectedAmounts,
  getTspAnnualLimit,
} from '../benefits/tsp';
import { getYear, toDayIndex, type CivilDate } from '../dates/civil-date';
import { getNextPayday } from '../dates/pay-dates';
import { DAYS_PER_PAY_PERIOD } from '../dates/pay-periods';
import { roundCents, ZERO_CENTS, type Cents } from '../money/cents';
import { calculateBiweeklyRate } from '../pay/hourly-rates';

import { getFederalRules } from '../tables/selectors';
import type { RetirementOutlook } from './outlook';

interface TspDeposit {
  employee: Cents;
  agency: Cents;
}

const NO_DEPOSIT: TspDeposit = { employee: ZERO_CENTS, agency: ZERO_CENTS };

export interface TspDepositYear {
  year: number;
  /** One for each pay date. */
  deposits: TspDeposit[];
  /** The annual limit stopped contributions, and the match with them, for a whole pay period or more. */
  losesMatch: boolean;
}

/** The employee's contribution from `basicPay` before the annual limit. */
export function getElectedContribution({ settings, inputs }: RetirementOutlook, basicPay: Cents): Cents {
  if (settings.contributionPercent !== undefined)
    return roundCents((basicPay * settings.contributionPercent) / 100);
  const { traditional, roth } = getElectedAmounts(inputs.deductions.tsp, basicPay);
  return roundCents(traditional + roth);
}

/**
 * The deposits of each pay date from today through `endDate`, by calendar year. `extraPercent` of pay is added to the
 * election. Later pay dates are 14 days apart, without holiday shifts; later limits are the latest published ones.
 */
export function listTspDeposits(
  outlook: RetirementOutlook,
  endDate: CivilDate,
  extraPercent = 0,
): TspDepositYear[] {
  const { inputs, career, facts } = outlook;
  const firstPayday = getNextPayday(career.today, inputs.profile.payrollProvider);
  const firstYear = getYear(firstPayday.payDate);
  const endDayIndex = toDayIndex(endDate);
  let payDayIndex = toDayIndex(firstPayday.payDate);
  const payDelayDays = payDayIndex - toDayIndex(firstPayday.period.startDate);

  const createDeposit = (basicPay: Cents, employee: Cents): TspDeposit => {
    const { automatic, match } = calculateAgencyContributions(career.rules.tsp, basicPay, employee);
    return { employee, agency: (automatic + match) as Cents };
  };
  const payChanges = outlook.salaryPath.map(({ date, annualRate }) => {
    const basicPay = calculateBiweeklyRate(career.rules.pay, annualRate);
    const elected = roundCents(getElectedContribution(outlook, basicPay) + (basicPay * extraPercent) / 100);
    return {
      payDayIndex: toDayIndex(date) + payDelayDays,
      basicPay,
      deposit: createDeposit(basicPay, elected),
    };
  });
  let changeIndex = 0;
  const firstPaidDayIndex = toDayIndex(facts.serviceDate) + payDelayDays;

  const years: TspDepositYear[] = [];
  for (let year = Math.min(firstYear, getYear(endDate)); year <= getYear(endDate); year++) {
    const rules = getFederalRules(inputs.tables, year).tsp;
    const lastDayIndex = Math.min(endDayIndex, toDayIndex(`${year}-12-31`));
    const yearToDate = year === firstYear ? outlook.yearToDateTsp : 0;
    let remainingLimit = Math.max(
      0,
      getTspAnnualLimit(rules, getAgeAtYearEnd(facts.birthDate, year)) - yearToDate,
    );

    const depositYear: TspDepositYear = { year, deposits: [], losesMatch: false };
    for (; payDayIndex <= lastDayIndex; payDayIndex += DAYS_PER_PAY_PERIOD) {
      while ((payChanges[changeIndex + 1]?.payDayIndex ?? Infinity) <= payDayIndex) changeIndex++;
      const pay = payChanges[changeIndex];
      if (!pay) throw new Error('salaryPath is empty.');
      if (payDayIndex < firstPaidDayIndex) {
        depositYear.deposits.push(NO_DEPOSIT);
        continue;
      }
      const isLimited = pay.deposit.employee > remainingLimit;
      const deposit = isLimited ? createDeposit(pay.basicPay, remainingLimit as Cents) : pay.deposit;
      depositYear.deposits.push(deposit);
      depositYear.losesMatch ||= isLimited && remainingLimit === 0;
      remainingLimit -= deposit.employee;
    }
    years.push(depositYear);
  }
  return years;
}
