import { getYear } from '../dates/civil-date';
import { listPaydays } from '../dates/pay-dates';
import { calculatePaycheck } from '../paycheck/calculate-paycheck';
import type { Paycheck, YearToDate } from '../paycheck/paycheck';
import { calculatePaycheckInYear, calculatePaycheckSequence } from '../paycheck/paycheck-sequence';
import { deductionsSchema } from '../profile/deductions';
import { listCandidateChanges, type CauseContext } from './candidate-changes';
import { compareWithPaycheck, type ComparisonRow, type RowCode } from './compare-statement';
import { applySettingChange, type SettingChange } from './setting-change';
import { calculateImbalance } from './statement';

/** Tighter than the comparison's $1.00, within which some allowance count would fit almost any amount. */
const FIT_TOLERANCE_CENTS = 5;

/** The lines that determine taxable wages. */
const WAGE_CODES: readonly RowCode[] = [
  'gross',
  'tsp_traditional',
  'fehb',
  'dental',
  'vision',
  'dental_vision',
  'health_care_fsa',
  'dependent_care_fsa',
  'hsa',
];
const TAX_CODES: readonly RowCode[] = [
  'federal_tax',
  'social_security',
  'medicare',
  'state_tax',
  'local_tax',
];

export interface Cause {
  row: ComparisonRow;
  change: SettingChange;
  /** The other differing lines that match after `change`. */
  otherResolvedCodes: RowCode[];
}

interface Diagnosis {
  causes: Cause[];
  /** Tax lines that cannot be judged until the lines that determine taxable wages match. */
  dependentRows: ComparisonRow[];
  unexplainedRows: ComparisonRow[];
}

function calculateEarlierTotals({ inputs, comparison }: CauseContext): YearToDate | undefined {
  const { payDate } = comparison.paycheck.payday;
  const earlierPaydays = listPaydays(getYear(payDate), inputs.profile.payrollProvider).filter(
    (payday) => payday.payDate < payDate,
  );
  return calculatePaycheckSequence(inputs, earlierPaydays).at(-1)?.yearToDate;
}

/** Screens each candidate with one paycheck, and confirms a fit with the whole year's limits. */
function findCause(context: CauseContext, row: ComparisonRow, earlierTotals?: YearToDate): Cause | undefined {
  const { inputs, statement, comparison } = context;
  const { payday, extraHours } = comparison.paycheck;

  function matchesRow(paycheck: Paycheck): boolean {
    const newRow = compareWithPaycheck(statement, paycheck).rows.find(({ code }) => code === row.code);
    return !newRow || (!newRow.isDifferent && Math.abs(newRow.difference) <= FIT_TOLERANCE_CENTS);
  }

  for (const change of listCandidateChanges(context, row)) {
    const changedInputs = applySettingChange(inputs, change);
    if (!matchesRow(calculatePaycheck(changedInputs, payday, extraHours, earlierTotals))) continue;
    if (!deductionsSchema.safeParse(changedInputs.deductions).success) continue;
    const paycheck = calculatePaycheckInYear(changedInputs, payday, extraHours);
    if (!matchesRow(paycheck)) continue;

    const remainingCodes = compareWithPaycheck(statement, paycheck).differingRows.map(({ code }) => code);
    const otherResolvedCodes = comparison.differingRows
      .map(({ code }) => code)
      .filter((code) => code !== row.code && !remainingCodes.includes(code));
    return { row, change, otherResolvedCodes };
  }
  return undefined;
}

/**
 * Sorts the differing lines into those that one setting explains and the rest. Empty for a statement whose lines do
 * not sum to net pay, because an omitted line would look like a cancelled deduction.
 */
export function findCauses(context: CauseContext): Diagnosis {
  const { differingRows } = context.comparison;
  const diagnosis: Diagnosis = { causes: [], dependentRows: [], unexplainedRows: [] };
  if (differingRows.length === 0 || calculateImbalance(context.statement) !== 0) return diagnosis;

  const earlierTotals = calculateEarlierTotals(context);
  const doWagesDiffer = differingRows.some(({ code }) => WAGE_CODES.includes(code));
  const isTax = ({ code }: ComparisonRow) => TAX_CODES.includes(code);
  for (const row of [...differingRows.filter((row) => !isTax(row)), ...differingRows.filter(isTax)]) {
    if (diagnosis.causes.some((cause) => cause.otherResolvedCodes.includes(row.code))) continue;
    const isOnBothSides = row.statementAmount !== undefined && row.estimateAmount !== undefined;
    if (isTax(row) && isOnBothSides && doWagesDiffer) {
      diagnosis.dependentRows.push(row);
      continue;
    }
    const cause = findCause(context, row, earlierTotals);
    if (cause) diagnosis.causes.push(cause);
    else diagnosis.unexplainedRows.push(row);
  }
  return diagnosis;
}
