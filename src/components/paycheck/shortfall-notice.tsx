import { formatMoney } from '@/components/format';
import { Notice, type Action } from '@/components/ui';
import type { Cents } from '@/domain/money/cents';

/** Renders nothing when `shortfall` is 0. */
export function ShortfallNotice({ shortfall, action }: { shortfall: Cents; action?: Action }) {
  return (
    shortfall > 0 && (
      <Notice
        tone="danger"
        message={`Deductions exceed this paycheck by ${formatMoney(shortfall)}. Lower your TSP or another amount.`}
        action={action}
      />
    )
  );
}
