import { formatDate } from '@/components/format';
import {
  Button,
  DateField,
  NumberField,
  Sheet,
  showToast,
  useFieldErrors,
  type SheetDraft,
} from '@/components/ui';
import type { CivilDate } from '@/domain/dates/civil-date';
import { getPayPeriod } from '@/domain/dates/pay-periods';
import {
  getPeriodEndOnOrBefore,
  MAXIMUM_BALANCE_HOURS,
  MINIMUM_BALANCE_HOURS,
} from '@/domain/leave/leave-settings';
import { playSuccessHaptic } from '@/services/haptics';
import { useToday } from '@/store/clock';
import { leaveRecord, setLeaveBalances, updateLeaveSettings } from '@/store/trackers/leave';

export interface BalanceDraft {
  periodEndDate: CivilDate;
  annualHours: number;
  sickHours: number;
}

const HOURS_FIELD_PROPS = { unit: 'hours', minimum: MINIMUM_BALANCE_HOURS, maximum: MAXIMUM_BALANCE_HOURS };

function validatePeriodEnd(date: CivilDate): string | undefined {
  if (getPeriodEndOnOrBefore(date) === date) return undefined;
  const nearestDates = [getPeriodEndOnOrBefore(date), getPayPeriod(date).endDate].map(formatDate);
  return `No pay period ends on that day. The nearest end on ${nearestDates.join(' and ')}.`;
}

function BalanceForm({ draft, sheet }: { draft: BalanceDraft; sheet: SheetDraft<BalanceDraft> }) {
  const today = useToday();
  const { hasErrors, trackField } = useFieldErrors();

  function saveBalances() {
    const { annual, sick } = leaveRecord.getValue();
    setLeaveBalances(draft);
    sheet.finish();
    playSuccessHaptic();
    showToast('Balances saved', { label: 'Undo', onPress: () => updateLeaveSettings({ annual, sick }) });
  }

  return (
    <>
      <NumberField
        {...HOURS_FIELD_PROPS}
        label="Annual leave"
        value={draft.annualHours}
        onChange={(annualHours) => sheet.update({ annualHours })}
        onErrorChange={trackField('annual')}
      />
      <NumberField
        {...HOURS_FIELD_PROPS}
        label="Sick leave"
        value={draft.sickHours}
        onChange={(sickHours) => sheet.update({ sickHours })}
        onErrorChange={trackField('sick')}
      />
      <DateField
        label="Pay period ending"
        hint="Use the period’s end date on the statement, not the pay date."
        isRequired
        value={draft.periodEndDate}
        maximumDate={today}
        validate={validatePeriodEnd}
        onChange={(periodEndDate) => periodEndDate && sheet.update({ periodEndDate })}
        onErrorChange={trackField('periodEndDate')}
      />
      <Button label="Save balances" disabled={hasErrors} onPress={saveBalances} />
    </>
  );
}

export function BalanceSheet({ sheet }: { sheet: SheetDraft<BalanceDraft> }) {
  const { draft } = sheet;
  return (
    <Sheet
      isOpen={draft !== undefined}
      onClose={sheet.close}
      title="Your balances"
      subtitle="Copy the ending balances from your latest Earnings and Leave Statement."
    >
      {draft && <BalanceForm draft={draft} sheet={sheet} />}
    </Sheet>
  );
}
