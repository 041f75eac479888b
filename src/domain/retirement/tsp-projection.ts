import { getAgeAtYearEnd } from '../benefits/tsp';
import { getRateOn } from '../career/salary-path';
import { countFullYearsBetween, getYear, type CivilDate } from '../dates/civil-date';
import { roundCents, subtractCents, type Cents } from '../money/cents';
import { calculateBiweeklyRate } from '../pay/hourly-rates';
import type { RetirementOutlook } from './outlook';
import { getElectedContribution, listTspDeposits, type TspDepositYear } from './tsp-deposits';

/** The low and high scenarios differ from the expected return by this many percentage points. */
const RETURN_SPREAD_PERCENT = 2;

export interface TspYear {
  year: number;
  age: number;
  /** The parts of `balance`, each cumulative. */
  startingBalance: Cents;
  employee: Cents;
  agency: Cents;
  growth: Cents;
  /** At the end of the year, or at the end date in its year. */
  balance: Cents;
}

export interface TspProjection {
  years: TspYear[];
  final: TspYear;
  scenarios: Record<'low' | 'expected' | 'high', { returnPercent: number; balance: Cents }>;
  /** Today's election, before the annual limit. */
  contribution: { amount: Cents; percent: number };
  /** The effect of contributing one more percent of pay. */
  extraPercent: { costPerPaycheck: Cents; balanceIncrease: Cents };
  firstYearLosingMatch: number | undefined;
}

interface Totals {
  balance: number;
  employee: number;
  agency: number;
  periodCount: number;
}

/** The running totals at the end of each of `depositYears`, in fractional cents. */
function compoundDeposits(
  { settings, career }: RetirementOutlook,
  depositYears: readonly TspDepositYear[],
  returnPercent: number,
): Totals[] {
  const periodGrowth = (1 + returnPercent / 100) ** (1 / career.rules.withholding.payPeriodsPerYear);
  let balance: number = settings.tspBalance;
  let employee = 0;
  let agency = 0;
  let periodCount = 0;
  return depositYears.map(({ deposits }) => {
    for (const deposit of deposits) {
      balance = balance * periodGrowth + deposit.employee + deposit.agency;
      employee += deposit.employee;
      agency += deposit.agency;
    }
    periodCount += deposits.length;
    return { balance, employee, agency, periodCount };
  });
}

function getPriceGrowth(
  { settings, career }: RetirementOutlook,
  { periodCount }: Totals,
  isInTodaysDollars: boolean,
): number {
  const yearCount = periodCount / career.rules.withholding.payPeriodsPerYear;
  return isInTodaysDollars ? (1 + settings.inflationPercent / 100) ** yearCount : 1;
}

function calculateFinalBalance(
  outlook: RetirementOutlook,
  depositYears: readonly TspDepositYear[],
  returnPercent: number,
  isInTodaysDollars: boolean,
): Cents {
  const totals = compoundDeposits(outlook, depositYears, returnPercent).at(-1);
  return totals
    ? roundCents(totals.balance / getPriceGrowth(outlook, totals, isInTodaysDollars))
    : outlook.settings.tspBalance;
}

function listYears(outlook: RetirementOutlook, depositYears: readonly TspDepositYear[]): TspYear[] {
  const { facts, settings, retirementDate } = outlook;
  return compoundDeposits(outlook, depositYears, settings.returnPercent).map((totals, index) => {
    const yearsBeforeRetirement = depositYears.length - 1 - index;
    const year = getYear(retirementDate) - yearsBeforeRetirement;
    const priceGrowth = getPriceGrowth(outlook, totals, settings.showsTodaysDollars);
    const balance = roundCents(totals.balance / priceGrowth);
    const startingBalance = roundCents(settings.tspBalance / priceGrowth);
    const employee = roundCents(totals.employee / priceGrowth);
    const agency = roundCents(totals.agency / priceGrowth);
    return {
      year,
      age:
        yearsBeforeRetirement === 0
          ? countFullYearsBetween(facts.birthDate, retirementDate)
          : getAgeAtYearEnd(facts.birthDate, year),
      startingBalance,
      employee,
      agency,
      growth: roundCents(balance - startingBalance - employee - agency),
      balance,
    };
  });
}

/** The balance on `endDate` at the expected return. */
export function projectTspBalance(
  outlook: RetirementOutlook,
  endDate: CivilDate,
  isInTodaysDollars: boolean,
): Cents {
  return calculateFinalBalance(
    outlook,
    listTspDeposits(outlook, endDate),
    outlook.settings.returnPercent,
    isInTodaysDollars,
  );
}

/** The balance through the retirement date along the career path. */
export function projectTsp(outlook: RetirementOutlook): TspProjection {
  const { retirementDate, settings, career } = outlook;
  const deposits = listTspDeposits(outlook, retirementDate);
  const createScenario = (returnPercent: number, depositYears = deposits) => ({
    returnPercent,
    balance: calculateFinalBalance(outlook, depositYears, returnPercent, settings.showsTodaysDollars),
  });

  const years = listYears(outlook, deposits);
  const final = years.at(-1);
  if (!final) throw new Error(`No year precedes retirementDate ${retirementDate}.`);
  const withExtraPercent = createScenario(
    settings.returnPercent,
    listTspDeposits(outlook, retirementDate, 1),
  );
  const basicPay = calculateBiweeklyRate(career.rules.pay, getRateOn(outlook.salaryPath, career.today));
  const contributionAmount = getElectedContribution(outlook, basicPay);
  return {
    years,
    final,
    scenarios: {
      low: createScenario(Math.max(0, settings.returnPercent - RETURN_SPREAD_PERCENT)),
      expected: { returnPercent: settings.returnPercent, balance: final.balance },
      high: createScenario(settings.returnPercent + RETURN_SPREAD_PERCENT),
    },
    contribution: { amount: contributionAmount, percent: Math.round((100 * contributionAmount) / basicPay) },
    extraPercent: {
      costPerPaycheck: roundCents(basicPay / 100),
      balanceIncrease: subtractCents(withExtraPercent.balance, final.balance),
    },
    firstYearLosingMatch: deposits.find((depositYear) => depositYear.losesMatch)?.year,
  };
}
