import { getPaydayForWorkDate } from '../dates/pay-dates';
import { subtractCents, sumCents, ZERO_CENTS, type Cents } from '../money/cents';
import type { ExtraHours } from '../pay/extra-hours';
import type { DeductionLine } from '../paycheck/lines';
import { findLine, type Paycheck, type PayInputs } from '../paycheck/paycheck';
import { calculatePaycheckInYear } from '../paycheck/paycheck-sequence';
import { DEDUCTION_CODES, type DeductionCode, type Statement, type StatementAmounts } from './statement';

/** A difference of exactly this amount still matches. */
const TOLERANCE_CENTS = 1_00;

export type RowCode = 'gross' | DeductionCode;

export interface ComparisonRow {
  code: RowCode;
  /** Undefined when that side has no such line. */
  statementAmount: Cents | undefined;
  estimateAmount: Cents | undefined;
  /** Statement minus estimate. */
  difference: Cents;
  isDifferent: boolean;
}

export interface StatementComparison {
  paycheck: Paycheck;
  /** Gross pay and the deductions. */
  rows: ComparisonRow[];
  differingRows: ComparisonRow[];
  /** Statement minus estimate. */
  netDifference: Cents;
  isNetDifferent: boolean;
  /** True when the `state_tax` row includes the county tax. */
  combinesStateAndLocal: boolean;
}

export function getStatementCode({ kind }: DeductionLine): DeductionCode {
  switch (kind) {
    case 'state_wage_tax':
      return 'state_tax';
    case 'fegli_option_a':
    case 'fegli_option_b':
    case 'fegli_option_c':
      return 'fegli_options';
    default:
      return kind;
  }
}

/** Maryland payroll withholds the state and county taxes as one amount. */
export function hasMarylandCountyTax(paycheck: Paycheck): boolean {
  return (
    findLine(paycheck, 'state_tax')?.state.code === 'MD' && findLine(paycheck, 'local_tax') !== undefined
  );
}

function createRow(code: RowCode, statementAmount: Cents, estimateAmount: Cents): ComparisonRow {
  const difference = subtractCents(statementAmount, estimateAmount);
  const isOneSided = (statementAmount === 0) !== (estimateAmount === 0);
  return {
    code,
    statementAmount: statementAmount || undefined,
    estimateAmount: estimateAmount || undefined,
    difference,
    isDifferent: isOneSided || Math.abs(difference) > TOLERANCE_CENTS,
  };
}

export function compareWithPaycheck(statement: StatementAmounts, paycheck: Paycheck): StatementComparison {
  const hasLine = (code: DeductionCode) => statement.lines.some((line) => line.code === code);
  const combinesStateAndLocal = hasMarylandCountyTax(paycheck) && !hasLine('local_tax');
  const mergedCodes: Partial<Record<DeductionCode, DeductionCode>> = {
    unclassified: 'other',
    ...(combinesStateAndLocal && { local_tax: 'state_tax' }),
    ...(hasLine('dental_vision') && { dental: 'dental_vision', vision: 'dental_vision' }),
  };

  function sumByCode(lines: { code: DeductionCode; amount: Cents }[]) {
    const totals: Partial<Record<DeductionCode, Cents>> = {};
    for (const { code, amount } of lines) {
      const rowCode = mergedCodes[code] ?? code;
      totals[rowCode] = sumCents([totals[rowCode] ?? ZERO_CENTS, amount]);
    }
    return totals;
  }

  const statementTotals = sumByCode(statement.lines);
  const estimateTotals = sumByCode(
    paycheck.deductions.map((line) => ({ code: getStatementCode(line), amount: line.amount })),
  );
  const rows = [
    createRow('gross', statement.gross, paycheck.gross),
    ...DEDUCTION_CODES.filter((code) => statementTotals[code] || estimateTotals[code]).map((code) =>
      createRow(code, statementTotals[code] ?? ZERO_CENTS, estimateTotals[code] ?? ZERO_CENTS),
    ),
  ];
  const netDifference = subtractCents(statement.net, paycheck.net);
  return {
    paycheck,
    rows,
    differingRows: rows.filter((row) => row.isDifferent),
    netDifference,
    isNetDifferent: Math.abs(netDifference) > TOLERANCE_CENTS,
    combinesStateAndLocal,
  };
}

export function resolveExtraHours(
  statedHours: Statement['extraHours'],
  scheduledHours: ExtraHours,
): ExtraHours {
  return {
    overtime: statedHours.overtime ?? scheduledHours.overtime,
    night: statedHours.night ?? scheduledHours.night,
    sunday: statedHours.sunday ?? scheduledHours.sunday,
    holiday: statedHours.holiday ?? scheduledHours.holiday,
  };
}

/** Compares `statement` with the estimate for its pay period. `scheduledHours` are that period's premium hours. */
export function compareStatement(
  inputs: PayInputs,
  statement: Statement,
  scheduledHours: ExtraHours,
): StatementComparison {
  const payday = getPaydayForWorkDate(statement.periodEnd, inputs.profile.payrollProvider);
  const extraHours = resolveExtraHours(statement.extraHours, scheduledHours);
  return compareWithPaycheck(statement, calculatePaycheckInYear(inputs, payday, extraHours));
}
