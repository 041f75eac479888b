import type { Brackets } from '../tables/common-schemas';
import { selectRow } from '../tables/selectors';

interface BracketTax {
  /** In cents, not rounded. */
  fractionalTax: number;
  marginalRate: number;
}

/** `income` is in cents; `brackets` are in dollars. */
export function applyBrackets(brackets: Brackets, income: number): BracketTax {
  const { atLeast, baseTax, rate } = selectRow(brackets, 'atLeast', income / 100);
  return { fractionalTax: baseTax * 100 + rate * (income - atLeast * 100), marginalRate: rate };
}
