import { calculateAgencyContributions, getAgeAtYearEnd, getTspAnnualLimit } from '../benefits/tsp';
import { getRetirementPayRate } from '../career/career-pay';
import { countFullYearsBetween, getYear, MONTHS_PER_YEAR, type CivilDate } from '../dates/civil-date';
import { listHolidays } from '../dates/holidays';
import { roundCents, roundToWholeDollars, ZERO_CENTS, type Cents } from '../money/cents';
import { findLine, sumLines, type PayInputs } from '../paycheck/paycheck';
import { splitLikeElection } from '../paycheck/paycheck-sequence';
import { MULTIPLIER_SERVICE_YEARS } from '../retirement/annuity-formula';
import { getFederalRules, getPayTable, selectRow } from '../tables/selectors';
import { calculateAnnualTax } from '../tax/annual-tax';
import type { PrivateOffer } from './comparison-settings';
import { calculateRegularPaycheck } from './steady-pay';

const HOURS_PER_DAY = 8;
const MAXIMUM_SEARCHED_DOLLARS = 4_000_000;

/** One year's terms of either job. */
interface Terms {
  salary: Cents;
  bonus: Cents;
  /** The employee's own TSP or 401(k) contribution. */
  savings: Cents;
  employerSavings: Cents;
  pensionContribution: Cents;
  /** The yearly annuity that one more year of service earns. */
  pensionAccrual: Cents;
  healthPremium: Cents;
  paidDaysOff: number;
}

export interface Compensation extends Terms {
  pensionValue: Cents;
  leaveValue: Cents;
  total: Cents;
  taxes: Cents;
  takeHome: Cents;
}

export interface PrivateSectorComparison {
  federal: Compensation;
  private: Compensation;
  /** The share of salary that the employee saves in both jobs, before the annual limit. */
  savingsRate: number;
  monthlyHealthPremium: Cents;
  /** The private salaries, with the offer's other terms, at which the jobs are equal. */
  breakEven: { total: Cents; takeHome: Cents };
}

/** The lowest whole-dollar salary at which the increasing function `getAmount` reaches `targetAmount`. */
function findSalary(targetAmount: Cents, getAmount: (salary: Cents) => Cents): Cents {
  let lowDollars = 0;
  let highDollars = MAXIMUM_SEARCHED_DOLLARS;
  while (lowDollars < highDollars) {
    const middleDollars = Math.floor((lowDollars + highDollars) / 2);
    if (getAmount(roundCents(middleDollars * 100)) >= targetAmount) highDollars = middleDollars;
    else lowDollars = middleDollars + 1;
  }
  return roundCents(lowDollars * 100);
}

/** A year in the profile's GS position against a year in a private job with the same home and filing status. */
export function comparePrivateSector(
  inputs: PayInputs,
  offer: PrivateOffer,
  today: CivilDate,
): PrivateSectorComparison {
  const { tables, profile, deductions } = inputs;
  const year = getYear(today);
  const rules = getFederalRules(tables, year);
  const periodCount = rules.withholding.payPeriodsPerYear;
  const paycheck = calculateRegularPaycheck(inputs, today);

  const savingsRate =
    (paycheck.tsp.elected.traditional + paycheck.tsp.elected.roth) / paycheck.retirementBasicPay;
  const savingsLimit = getTspAnnualLimit(rules.tsp, getAgeAtYearEnd(profile.birthDate, year));
  const getSavings = (salary: Cents) => roundToWholeDollars(Math.min(salary * savingsRate, savingsLimit));

  function calculateCompensation(terms: Terms, isPrivateEmployer: boolean): Compensation {
    const pay = roundCents(terms.salary + terms.bonus);
    const costs = terms.pensionContribution + terms.healthPremium;
    const pensionValue = roundCents(terms.pensionAccrual * offer.pensionYears);
    const leaveValue = roundToWholeDollars(
      (terms.salary * terms.paidDaysOff * HOURS_PER_DAY) / rules.pay.annualHoursDivisor,
    );
    const traditionalTsp = splitLikeElection(deductions.tsp, terms.savings).traditional;
    const taxes = roundToWholeDollars(
      calculateAnnualTax({
        tables,
        year,
        taxLocation: profile.taxLocation,
        w4: deductions.w4,
        wages: { gross: pay, traditionalTsp, pretaxBenefits: terms.healthPremium },
        fersContributions: terms.pensionContribution,
        isPrivateEmployer,
      }).total,
    );
    const total = roundCents(pay + terms.employerSavings + pensionValue + leaveValue - costs);
    return {
      ...terms,
      pensionValue,
      leaveValue,
      total,
      taxes,
      takeHome: roundCents(pay - costs - terms.savings - taxes),
    };
  }

  const salary = getRetirementPayRate({ payTable: getPayTable(tables, today), rules }, profile.position);
  const { automatic, match } = calculateAgencyContributions(rules.tsp, salary, getSavings(salary));
  const serviceYears = countFullYearsBetween(profile.serviceComputationDate ?? today, today);
  const leaveTier = selectRow(rules.leave.annualAccrualTiers, 'minimumServiceYears', serviceYears);
  const annualLeaveHours = leaveTier.hoursPerPeriod * (periodCount - 1) + leaveTier.lastPeriodHours;
  const { multiplier, specialCategoryMultiplierFirst20Years } = rules.retirement;
  const hasSpecialMultiplier = profile.isSpecialCategory && serviceYears < MULTIPLIER_SERVICE_YEARS;
  const federal = calculateCompensation(
    {
      salary,
      bonus: ZERO_CENTS,
      savings: getSavings(salary),
      employerSavings: roundToWholeDollars(automatic + match),
      pensionContribution: roundToWholeDollars(salary * (findLine(paycheck, 'fers')?.rate ?? 0)),
      pensionAccrual: roundToWholeDollars(
        salary * (hasSpecialMultiplier ? specialCategoryMultiplierFirst20Years : multiplier),
      ),
      healthPremium: roundToWholeDollars(sumLines(paycheck.deductions, 'fehb') * periodCount),
      paidDaysOff: annualLeaveHours / HOURS_PER_DAY + listHolidays(year).length,
    },
    false,
  );

  const monthlyHealthPremium =
    offer.monthlyHealthPremium ?? roundCents(federal.healthPremium / MONTHS_PER_YEAR);
  const valueOffer = (privateSalary: Cents) =>
    calculateCompensation(
      {
        salary: privateSalary,
        bonus: offer.bonus,
        savings: getSavings(privateSalary),
        employerSavings: roundToWholeDollars(
          Math.min(getSavings(privateSalary), (privateSalary * offer.matchPercent) / 100),
        ),
        pensionContribution: ZERO_CENTS,
        pensionAccrual: ZERO_CENTS,
        healthPremium: roundToWholeDollars(monthlyHealthPremium * MONTHS_PER_YEAR),
        paidDaysOff: offer.paidDaysOff,
      },
      true,
    );

  return {
    federal,
    private: valueOffer(offer.salary ?? salary),
    savingsRate,
    monthlyHealthPremium,
    breakEven: {
      total: findSalary(federal.total, (privateSalary) => valueOffer(privateSalary).total),
      takeHome: findSalary(federal.takeHome, (privateSalary) => valueOffer(privateSalary).takeHome),
    },
  };
}
