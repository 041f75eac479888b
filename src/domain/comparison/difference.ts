import { subtractCents, sumCents, type Cents } from '../money/cents';
import type { PaycheckLine } from '../paycheck/lines';
import type { PayAmounts } from './steady-pay';

export interface Difference {
  first: Cents;
  second: Cents;
  /** `second` minus `first`. */
  change: Cents;
}

export interface PayDifference {
  gross: Difference;
  /** One for each kind of deduction on either side; `line` is its first occurrence. */
  deductions: (Difference & { line: PaycheckLine })[];
  net: Difference;
}

const CATEGORY_ORDER = ['tax', 'retirement', 'insurance', 'other'];

export function compareAmounts(first: Cents, second: Cents): Difference {
  return { first, second, change: subtractCents(second, first) };
}

export function comparePay(first: PayAmounts, second: PayAmounts): PayDifference {
  const sumKind = ({ deductions }: PayAmounts, { kind }: PaycheckLine) =>
    sumCents(deductions.filter(({ line }) => line.kind === kind).map(({ amount }) => amount));
  const lines = [...first.deductions, ...second.deductions]
    .map(({ line }) => line)
    .filter((line, index, allLines) => allLines.findIndex(({ kind }) => kind === line.kind) === index)
    .sort((left, right) => CATEGORY_ORDER.indexOf(left.category) - CATEGORY_ORDER.indexOf(right.category));
  return {
    gross: compareAmounts(first.gross, second.gross),
    deductions: lines.map((line) => ({
      line,
      ...compareAmounts(sumKind(first, line), sumKind(second, line)),
    })),
    net: compareAmounts(first.net, second.net),
  };
}
