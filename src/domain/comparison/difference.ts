import { subtractCents, type Cents } from '../money/cents';
import type { PaycheckLine } from '../paycheck/lines';
import { sumLines } from '../paycheck/paycheck';
import type { PayAmounts } from './steady-pay';

export interface Difference {
  first: Cents;
  second: Cents;
  /** `second` minus `first`. */
  change: Cents;
}

export interface PayDifference {
  gross: Difference;
  /** One for each kind of deduction on either side; `line` is one of that kind. */
  deductions: (Difference & { line: PaycheckLine })[];
  net: Difference;
}

const CATEGORY_ORDER = ['tax', 'retirement', 'insurance', 'other'];

export function compareAmounts(first: Cents, second: Cents): Difference {
  return { first, second, change: subtractCents(second, first) };
}

export function comparePay(first: PayAmounts, second: PayAmounts): PayDifference {
  const linesByKind = new Map([...first.deductions, ...second.deductions].map((line) => [line.kind, line]));
  const lines = [...linesByKind.values()].sort(
    (left, right) => CATEGORY_ORDER.indexOf(left.category) - CATEGORY_ORDER.indexOf(right.category),
  );
  return {
    gross: compareAmounts(first.gross, second.gross),
    deductions: lines.map((line) => ({
      line,
      ...compareAmounts(sumLines(first.deductions, line.kind), sumLines(second.deductions, line.kind)),
    })),
    net: compareAmounts(first.net, second.net),
  };
}
