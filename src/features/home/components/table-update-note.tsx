import { formatMoneyChange } from '@/components/format';
import { Notice } from '@/components/ui';
import { tableStatusRecord, dismissTableEffect } from '@/store/tables/table-status';

export function TableUpdateNote() {
  const effect = tableStatusRecord.useSelector((status) => status.unseenEffect);
  if (!effect) return null;
  const subject = effect.newPayYear ? `${effect.newPayYear} pay tables` : 'Updated tables';
  const change =
    effect.netChange === 0
      ? 'no change to your paycheck'
      : `${formatMoneyChange(effect.netChange)} a paycheck`;
  return (
    <Notice
      tone={effect.netChange > 0 ? 'success' : 'accent'}
      icon="cloud-done"
      message={`${subject}: ${change}`}
      onDismiss={dismissTableEffect}
    />
  );
}
