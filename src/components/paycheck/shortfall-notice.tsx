import { formatMoney } from '@/components/format';
import { Notice, type Action } from '@/components/ui';
import type { Cents } from '@/domain/money/cents';

/** Renders nothing when `shortfall` is 0. */
export function ShortfallNotice({ shortfall, action }: { shortfall: Cents; action?: Action }) {
  return (
    shortfall > 0 && (
      <Notice
        tone="danger"
        title="Your deductions are more than your pay"
        message={`They exceed this paycheck by ${formatMoney(shortfall)}. Lower your TSP, extra withholding or another deduction.`}
        action={action}
      />
    )
  );
}
