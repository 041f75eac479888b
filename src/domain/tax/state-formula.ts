import { toCents, roundCents, roundToWholeDollars, ZERO_CENTS, type Cents } from '../money/cents';
import type { FilingStatus } from '../tables/common-schemas';
import type {
  FormulaRows,
  FormulaTerm,
  FormulaValue,
  FormulaVariable,
  StateTaxFormula,
  StateTaxSchedule,
} from '../tables/state-tax-schema';
import { calculateTaxableWages, type TaxableWages, type Wages } from './wages';

/** Amounts are per period. */
interface StateFormulaInput {
  wages: Wages;
  /** 26 for a paycheck, 1 for a year. */
  periodCount: number;
  filingStatus: FilingStatus;
  /** An id that the formula lacks selects the default for `filingStatus`. */
  scheduleId: string | undefined;
  allowanceCount: number;
  additionalAllowanceCount: number;
  dependentCount: number;
  federalIncomeTax: Cents;
  /** Social Security, Medicare and FERS; Massachusetts deducts them up to a yearly cap. */
  retirementContributions: Cents;
  yearToDateRetirementContributions: Cents;
}

export interface StateTaxTerm {
  id: string;
  amount: Cents;
}

/** `wages` and `amount` are per period; the other amounts are annual. Terms of zero are left out. */
export interface StateTax {
  wages: TaxableWages;
  periodCount: number;
  annualWages: Cents;
  schedule: StateTaxSchedule;
  deductions: StateTaxTerm[];
  taxableIncome: Cents;
  marginalRate: number;
  bracketTax: Cents;
  additions: StateTaxTerm[];
  credits: StateTaxTerm[];
  annualTax: Cents;
  amount: Cents;
}

/** Annual dollars and counts, the units of the formulas. */
type Variables = Record<FormulaVariable, number>;

/** The last row that `amount` exceeds, or the first. */
function selectFormulaRow(rows: FormulaRows, amount: number): FormulaRows[number] {
  for (let index = rows.length - 1; index > 0; index--) {
    const row = rows[index];
    if (row !== undefined && amount > row[0]) return row;
  }
  return rows[0];
}

function evaluateRow(row: FormulaRows[number], amount: number): number {
  return Math.max(0, row[1] + row[2] * (amount - row[0]));
}

function evaluateValue(value: FormulaValue, variables: Variables): number {
  if (typeof value === 'number') return value;
  if (typeof value === 'string') return variables[value];
  const amount = variables[value.of];
  return evaluateRow(selectFormulaRow(value.rows, amount), amount);
}

/** Returns the sum of `terms` in dollars, and appends each non-zero term to `results`. */
function evaluateTerms(terms: FormulaTerm[], variables: Variables, results: StateTaxTerm[]): number {
  let total = 0;
  for (const term of terms) {
    let dollars = 1;
    for (const factor of term.factors) dollars *= evaluateValue(factor, variables);
    if (term.max !== undefined) dollars = Math.min(dollars, evaluateValue(term.max, variables));
    if (term.reduction !== undefined) dollars -= evaluateValue(term.reduction, variables);
    if (dollars > 0) {
      total += dollars;
      results.push({ id: term.id, amount: toCents(dollars) });
    }
  }
  return total;
}

function selectSchedule(formula: StateTaxFormula, input: StateFormulaInput): StateTaxSchedule {
  const defaultId = formula.defaultSchedule[input.filingStatus];
  const elected = formula.schedules[input.scheduleId ?? defaultId] ?? formula.schedules[defaultId];
  const redirect = elected?.redirect;
  const schedule =
    redirect && input.allowanceCount >= redirect.minAllowanceCount
      ? formula.schedules[redirect.schedule]
      : elected;
  if (!schedule) throw new Error(`The state formula has no schedule for filingStatus ${input.filingStatus}.`);
  return schedule;
}

/** Evaluates a withholding or an annual formula, in the order that docs/calculations.md gives. */
export function evaluateStateFormula(formula: StateTaxFormula, input: StateFormulaInput): StateTax {
  const { periodCount } = input;
  const schedule = selectSchedule(formula, input);
  const wages = calculateTaxableWages(input.wages, formula);
  const annualWages = (wages.amount * periodCount) as Cents;
  const remainingRetirementCap = Math.max(
    0,
    (formula.retirementContributionCap ?? 0) * 100 - input.yearToDateRetirementContributions,
  );
  const variables: Variables = {
    wages: annualWages / 100,
    allowance_count: input.allowanceCount,
    additional_allowance_count: input.additionalAllowanceCount,
    dependent_count: input.dependentCount,
    federal_income_tax: (input.federalIncomeTax * periodCount) / 100,
    retirement_contributions:
      (Math.min(input.retirementContributions, remainingRetirementCap) * periodCount) / 100,
    taxable_income: 0,
    tax: 0,
  };
  const result: StateTax = {
    wages,
    periodCount,
    annualWages,
    schedule,
    deductions: [],
    taxableIncome: ZERO_CENTS,
    marginalRate: 0,
    bracketTax: ZERO_CENTS,
    additions: [],
    credits: [],
    annualTax: ZERO_CENTS,
    amount: ZERO_CENTS,
  };
  if (variables.wages <= evaluateValue(schedule.exemptUpTo ?? 0, variables)) return result;

  const deductions = evaluateTerms(schedule.deductions, variables, result.deductions);
  variables.taxable_income = Math.max(0, variables.wages - deductions);
  const bracket = selectFormulaRow(schedule.brackets, variables.taxable_income);
  const bracketTax = evaluateRow(bracket, variables.taxable_income);
  variables.tax = bracketTax + evaluateTerms(schedule.additions, variables, result.additions);
  const annualTax = Math.max(0, variables.tax - evaluateTerms(schedule.credits, variables, result.credits));

  result.taxableIncome = toCents(variables.taxable_income);
  result.marginalRate = bracket[2];
  result.bracketTax = toCents(bracketTax);
  result.annualTax = toCents(annualTax);
  result.amount = (formula.rounding === 'dollar' ? roundToWholeDollars : roundCents)(
    (annualTax * 100) / periodCount,
  );
  return result;
}
