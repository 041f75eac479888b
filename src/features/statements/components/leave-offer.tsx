import { formatCount } from '@/components/format';
import { Notice, showToast } from '@/components/ui';
import type { LeaveSettings } from '@/domain/leave/leave-settings';
import type { Statement } from '@/domain/statement/statement';
import { leaveRecord, setLeaveBalances } from '@/store/trackers/leave';

import { joinWithAnd } from '../line-texts';

/** Offers the statement's balances, unless the leave tracker already has them or has later ones. */
export function LeaveOffer({ statement: { periodEnd, leave } }: { statement: Statement }) {
  const settings = leaveRecord.useValue();

  function selectNewHours(hours: number | undefined, saved: LeaveSettings['annual']) {
    const isOutdated =
      !saved ||
      saved.periodEndDate < periodEnd ||
      (saved.periodEndDate === periodEnd && saved.hours !== hours);
    return isOutdated ? hours : undefined;
  }

  const annualHours = selectNewHours(leave.annualHours, settings.annual);
  const sickHours = selectNewHours(leave.sickHours, settings.sick);
  const balanceTexts = [
    annualHours !== undefined && `${formatCount(annualHours, 'hour')} of annual leave`,
    sickHours !== undefined && `${formatCount(sickHours, 'hour')} of sick leave`,
  ].filter((text) => text !== false);
  if (balanceTexts.length === 0) return null;

  function applyBalances() {
    setLeaveBalances({ periodEndDate: periodEnd, annualHours, sickHours });
    showToast('Leave balances updated', { label: 'Undo', onPress: () => leaveRecord.setValue(settings) });
  }

  return (
    <Notice
      icon="sunny-outline"
      title="Leave balances"
      message={`This statement ends with ${joinWithAnd(balanceTexts)}.`}
      action={{ label: 'Use in my leave tracker', onPress: applyBalances }}
    />
  );
}
