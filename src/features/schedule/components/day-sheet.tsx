import { MARK_STYLES } from '@/components/calendar/schedule-text';
import { formatCount, formatLongDate } from '@/components/format';
import { usePremiumAction } from '@/components/premium/use-premium-action';
import { Button, Sheet, showToast, type SheetDraft } from '@/components/ui';
import { countDaysBetween, type CivilDate } from '@/domain/dates/civil-date';
import type { PayrollProvider } from '@/domain/dates/pay-dates';
import { DAYS_PER_PAY_PERIOD, getPayPeriod } from '@/domain/dates/pay-periods';
import { getCalendarDay } from '@/domain/schedule/calendar-days';
import type { DayMark } from '@/domain/schedule/day-mark';
import { sumLeaveHours } from '@/domain/schedule/leave-charges';
import type { MarkRequest } from '@/domain/schedule/plan-marks';
import type { WorkCalendar } from '@/domain/schedule/work-calendar';
import { playSuccessHaptic } from '@/services/haptics';
import { useIsPremium } from '@/store/entitlement';
import { replaceMarks } from '@/store/schedule/schedule';

import { DayChanges } from './day-changes';
import { DayFacts } from './day-facts';
import { DayMarks } from './day-marks';
import { MarkForm } from './mark-form';

export interface DayDraft {
  date: CivilDate;
  /** The mark being added or edited; null shows the day's overview. */
  request: MarkRequest | null;
}

function describePeriodDay(date: CivilDate): string {
  const period = getPayPeriod(date);
  return `Pay period ${period.number} of ${period.leaveYear}, day ${countDaysBetween(period.startDate, date) + 1} of ${DAYS_PER_PAY_PERIOD}`;
}

interface DaySheetProps {
  sheet: SheetDraft<DayDraft>;
  calendar: WorkCalendar;
  provider: PayrollProvider;
}

export function DaySheet({ sheet, calendar, provider }: DaySheetProps) {
  const isPremium = useIsPremium();
  const runPremiumAction = usePremiumAction();
  const { draft } = sheet;

  function renderContent({ date, request }: DayDraft) {
    const day = getCalendarDay(calendar, provider, date);
    const oneDay = { startDate: date, endDate: date };

    function saveMarks(marks: Omit<DayMark, 'id'>[]) {
      const undo = replaceMarks(
        day.marks.filter(({ id }) => id === request?.replacedMarkId),
        marks,
      );
      sheet.finish();
      playSuccessHaptic();
      showToast(`Marked ${formatCount(marks.length, 'day')}`, { label: 'Undo', onPress: undo });
    }

    function deleteMark(mark: DayMark) {
      const undo = replaceMarks([mark], []);
      sheet.finish();
      showToast(`${MARK_STYLES[mark.kind].label} deleted`, { label: 'Undo', onPress: undo });
    }

    function editMark({ id, kind, hours, isFullDay, note }: DayMark) {
      const isAsScheduled =
        hours === 0 || (isFullDay && sumLeaveHours(day.leaveCharges) === day.shift?.hours);
      sheet.update({
        request: { ...oneDay, kind, hours: isAsScheduled ? null : hours, note, replacedMarkId: id },
      });
    }

    function unlockMarks() {
      sheet.close();
      runPremiumAction(() => sheet.open(date, { date, request: null }));
    }

    if (request && isPremium) {
      return (
        <MarkForm
          calendar={calendar}
          request={request}
          onChange={(changes) => sheet.update({ request: { ...request, ...changes } })}
          onSave={saveMarks}
          onCancel={() => sheet.update({ request: null })}
        />
      );
    }
    return (
      <>
        <DayFacts day={day} pattern={calendar.pattern} />
        {isPremium ? (
          <>
            <DayMarks
              day={day}
              onAdd={(kind) => sheet.update({ request: { ...oneDay, kind, hours: null, note: '' } })}
              onEdit={editMark}
              onDelete={deleteMark}
            />
            <DayChanges day={day} calendar={calendar} />
          </>
        ) : (
          <Button
            variant="secondary"
            icon="lock-closed"
            label="Add leave with Premium"
            onPress={unlockMarks}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      isOpen={draft !== undefined}
      onClose={sheet.close}
      title={draft ? formatLongDate(draft.date) : ''}
      subtitle={draft && describePeriodDay(draft.date)}
    >
      {draft && renderContent(draft)}
    </Sheet>
  );
}
