import { formatCount, formatMoney } from '@/components/format';
import { getLineLabel, LINE_KIND_LABELS } from '@/components/paycheck';
import type { Cents } from '@/domain/money/cents';
import { findLine } from '@/domain/paycheck/paycheck';
import type { RowCode, StatementComparison } from '@/domain/statement/compare-statement';
import type { StatementLine } from '@/domain/statement/statement';

export const CODE_LABELS: Record<RowCode, string> = {
  ...LINE_KIND_LABELS,
  gross: 'Gross pay',
  dental_vision: 'Dental and vision',
  fegli_options: 'FEGLI options',
  unclassified: 'Unrecognized line',
};

export const EXTRA_HOURS_KINDS = [
  { kind: 'overtime', noun: 'overtime', label: 'Overtime' },
  { kind: 'night', noun: 'night', label: 'Night' },
  { kind: 'sunday', noun: 'Sunday', label: 'Sunday' },
  { kind: 'holiday', noun: 'holiday', label: 'Holiday worked' },
] as const;

export function getStatementLineLabel({ code, label }: Pick<StatementLine, 'code' | 'label'>): string {
  return label || CODE_LABELS[code];
}

export function getRowLabel(code: RowCode, { paycheck, combinesStateAndLocal }: StatementComparison): string {
  if (code === 'other') return 'Other deductions';
  const stateLine = code === 'state_tax' && findLine(paycheck, 'state_tax');
  if (!stateLine) return CODE_LABELS[code];
  return combinesStateAndLocal ? `${stateLine.state.name} and county tax` : getLineLabel(stateLine);
}

/** "A", "A and B" or "A, B and C" */
export function joinWithAnd(texts: readonly string[]): string {
  return texts.length < 2 ? texts.join('') : `${texts.slice(0, -1).join(', ')} and ${texts.at(-1)}`;
}

export function describeMatchCount({ rows, differingRows }: StatementComparison): string {
  return `${rows.length - differingRows.length} of ${formatCount(rows.length, 'line')} match`;
}

/** `imbalance` is the result of `calculateImbalance`, and not 0. */
export function describeImbalance(imbalance: Cents): string {
  return imbalance > 0
    ? `${formatMoney(imbalance)} of deductions is missing.`
    : `The deductions are ${formatMoney(Math.abs(imbalance) as Cents)} too high.`;
}
