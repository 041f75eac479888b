import { formatDeduction, formatMoney, formatMoneyChange } from '@/components/format';
import type { Cents } from '@/domain/money/cents';
import type { TaxableWages } from '@/domain/tax/wages';

export type DeductionSection = 'savings' | 'insurance' | 'w4' | 'state';

/** Where the inputs of an amount are edited. */
export type EditTarget = DeductionSection | 'position' | 'hours';

export interface ExplanationRow {
  label: string;
  detail?: string;
  value: string;
  isResult?: boolean;
}

/** The arithmetic of one amount, in words. A falsy row or note is one that does not apply. */
export interface Arithmetic {
  rows: (ExplanationRow | false | undefined)[];
  notes?: (string | false | undefined)[];
  source: string;
  edit?: { label: string; target: EditTarget };
}

export interface Explanation extends Arithmetic {
  title: string;
  amountText: string;
}

export function createMoneyRow(label: string, amount: Cents): ExplanationRow {
  return { label, value: formatMoney(amount) };
}

export function createResultRow(label: string, amount: Cents): ExplanationRow {
  return { label, value: formatMoney(amount), isResult: true };
}

/** No row for 0. */
export function createMinusRow(label: string, amount: Cents): ExplanationRow | false {
  return amount !== 0 && { label, value: formatDeduction(amount) };
}

/** No row for 0. */
export function createPlusRow(label: string, amount: Cents): ExplanationRow | false {
  return amount !== 0 && { label, value: formatMoneyChange(amount) };
}

export function createWageRows(wages: TaxableWages): Arithmetic['rows'] {
  return [
    createMoneyRow('Biweekly gross', wages.gross),
    createMinusRow('Traditional TSP', wages.excludedTsp),
    createMinusRow('Pre-tax health benefits', wages.excludedBenefits),
  ];
}
