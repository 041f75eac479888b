import { formatDollars, formatDollarsChange, formatMoney, formatMoneyChange } from '@/components/format';
import { CATEGORY_TONES, LINE_KIND_LABELS } from '@/components/paycheck';
import type { TableRow } from '@/components/tools';
import type { Difference, PayDifference } from '@/domain/comparison/difference';

interface RowOptions extends Pick<TableRow, 'tone' | 'isTotal'> {
  showsCents?: boolean;
  /** The change of a cost is muted, because paying more tax on more pay is no loss. */
  isCost?: boolean;
}

export function createDifferenceRow(
  label: string,
  { first, second, change }: Difference,
  { showsCents, isCost, ...rowProps }: RowOptions = {},
): TableRow {
  const formatValue = showsCents ? formatMoney : formatDollars;
  const changeText = (showsCents ? formatMoneyChange : formatDollarsChange)(change);
  const gainColor = change > 0 ? 'success' : 'danger';
  return {
    ...rowProps,
    label,
    values: [formatValue(first), formatValue(second)],
    note:
      change === 0
        ? { text: 'Same', color: 'textMuted' }
        : { text: changeText, color: isCost ? 'textMuted' : gainColor },
  };
}

/** Gross pay, every deduction and take-home. */
export function listPayRows({ gross, deductions, net }: PayDifference, showsCents: boolean): TableRow[] {
  return [
    createDifferenceRow('Gross pay', gross, { showsCents, isTotal: true }),
    ...deductions.map(({ line, ...difference }) =>
      createDifferenceRow(LINE_KIND_LABELS[line.kind], difference, {
        showsCents,
        isCost: true,
        tone: CATEGORY_TONES[line.category],
      }),
    ),
    createDifferenceRow('Take-home', net, { showsCents, isTotal: true }),
  ];
}
