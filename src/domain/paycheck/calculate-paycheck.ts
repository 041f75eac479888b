import {
  calculateAgencyContributions,
  calculateTspContributions,
  getAgeAtYearEnd,
  getElectedAmounts,
} from '../benefits/tsp';
import { applyStepIncreases } from '../career/step-increase';
import { getYear } from '../dates/civil-date';
import type { Payday } from '../dates/pay-dates';
import type { Cents } from '../money/cents';
import { NO_EXTRA_HOURS, type ExtraHours } from '../pay/extra-hours';
import type { Position } from '../pay/position';
import { calculateSalary } from '../pay/salary';
import type { PayTable } from '../tables/pay-table-schema';
import { getFederalRules, getPayTable, getStateTaxRules } from '../tables/selectors';
import { createFegliLines, createFersLine, createPretaxBenefitLines, createTspLines } from './benefit-lines';
import { calculateEarnings } from './earnings';
import type { DeductionLine } from './lines';
import {
  START_OF_YEAR,
  sumLines,
  type Paycheck,
  type PaycheckContext,
  type PayInputs,
  type YearToDate,
} from './paycheck';
import { reduceDeductions } from './shortfall';
import { calculateTaxes } from './tax-lines';

/** The position before the last step increase, or the current one with every increase whose wait is over. */
function getPositionInEffect({ profile, payday, rules }: PaycheckContext, payTable: PayTable): Position {
  const { position, previousPosition, lastStepIncreaseDate } = profile;
  if (lastStepIncreaseDate === undefined) return position;
  if (payday.period.startDate < lastStepIncreaseDate) return previousPosition ?? position;
  return applyStepIncreases({ payTable, rules }, position, lastStepIncreaseDate, payday.period.startDate)
    .position;
}

function calculateTsp(context: PaycheckContext, basicPay: Cents, pretaxBenefits: Cents) {
  const { rules, deductions, profile, year, yearToDate } = context;
  const estimatedPriorYearWages = (basicPay - pretaxBenefits) * rules.withholding.payPeriodsPerYear;
  return calculateTspContributions(
    rules.tsp,
    getElectedAmounts(deductions.tsp, basicPay),
    yearToDate.tsp,
    getAgeAtYearEnd(profile.birthDate, year),
    deductions.tsp.isRothCatchUpRequired ??
      estimatedPriorYearWages > rules.tsp.rothCatchUpPriorYearWageThreshold * 100,
  );
}

function sumByCategory(lines: DeductionLine[]): Paycheck['totals'] {
  const totals = { tax: 0, retirement: 0, insurance: 0, other: 0 };
  for (const line of lines) totals[line.category] += line.amount;
  return totals as Paycheck['totals'];
}

/**
 * One paycheck, given the totals of the year's earlier ones. Pay rates follow the first day of the period; tax rules
 * and annual limits follow the pay date. Screens use `calculatePaycheckInYear`, which supplies `yearToDate`.
 */
export function calculatePaycheck(
  { tables, profile, deductions }: PayInputs,
  payday: Payday,
  extraHours: ExtraHours = NO_EXTRA_HOURS,
  yearToDate: YearToDate = START_OF_YEAR,
): Paycheck {
  const year = getYear(payday.payDate);
  const rules = getFederalRules(tables, year);
  const context: PaycheckContext = { tables, profile, deductions, payday, year, rules, yearToDate };

  const payTable = getPayTable(tables, payday.period.startDate);
  const position = getPositionInEffect(context, payTable);
  const salary = calculateSalary(payTable, position);
  const earnings = calculateEarnings(context, position, salary, extraHours);
  const { gross, retirementBasicPay } = earnings;

  const pretaxLines = createPretaxBenefitLines(context);
  const pretaxBenefits = sumByCategory(pretaxLines).insurance;
  const fersLine = createFersLine(context, retirementBasicPay);
  const tsp = calculateTsp(context, retirementBasicPay, pretaxBenefits);
  const tspLines = createTspLines(context, retirementBasicPay, tsp);
  const taxes = calculateTaxes(
    context,
    { gross, traditionalTsp: tsp.traditional, pretaxBenefits },
    fersLine.amount,
  );

  const lines = taxes.lines.concat(
    fersLine,
    tspLines,
    pretaxLines,
    createFegliLines(context, earnings.insuredSalary),
  );
  for (const { id, name, amount } of deductions.otherDeductions) {
    lines.push({ id: `other:${id}`, kind: 'other', category: 'other', amount, name });
  }

  let totals = sumByCategory(lines);
  const balance = gross - totals.tax - totals.retirement - totals.insurance - totals.other;
  const shortfall = Math.max(0, -balance) as Cents;
  if (shortfall > 0) {
    reduceDeductions(lines, shortfall);
    totals = sumByCategory(lines);
  }

  const traditionalTsp = sumLines(tspLines, 'tsp_traditional');
  const rothTsp = sumLines(tspLines, 'tsp_roth');
  return {
    payday,
    position,
    salary,
    hourlyRate: earnings.hourlyRate,
    extraHours,
    earnings: earnings.lines,
    deductions: lines,
    gross,
    totals,
    net: Math.max(0, balance) as Cents,
    shortfall,
    retirementBasicPay,
    tsp,
    agencyTsp: calculateAgencyContributions(
      rules.tsp,
      retirementBasicPay,
      (traditionalTsp + rothTsp) as Cents,
    ),
    yearToDate: {
      gross: yearToDate.gross + gross,
      cappedPay: yearToDate.cappedPay + earnings.cappedPay,
      ficaWages: yearToDate.ficaWages + taxes.ficaWages,
      retirementContributions: yearToDate.retirementContributions + taxes.retirementContributions,
      tsp: { traditional: yearToDate.tsp.traditional + traditionalTsp, roth: yearToDate.tsp.roth + rothTsp },
      healthCareFsa: yearToDate.healthCareFsa + sumLines(pretaxLines, 'health_care_fsa'),
      dependentCareFsa: yearToDate.dependentCareFsa + sumLines(pretaxLines, 'dependent_care_fsa'),
      hsa: yearToDate.hsa + sumLines(pretaxLines, 'hsa'),
    } as YearToDate,
    years: { payTable: payTable.year, federalTax: rules.year, stateTax: getStateTaxRules(tables, year).year },
  };
}
