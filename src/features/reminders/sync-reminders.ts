import { formatCount, formatDate, formatMonthDay } from '@/components/format';
import type { StepIncrease } from '@/domain/career/step-increase';
import { countDaysBetween, fromLocalDateTime, toLocalDateTime } from '@/domain/dates/civil-date';
import { getAdvanceReminderDate, REMINDER_HOUR } from '@/domain/reminders/plan-reminders';
import type { NotificationService } from '@/services/notifications';
import { reminderSettingsRecord, updateReminderSettings } from '@/store/reminders';

const ADVANCE_ID = 'step-increase-advance';
const ON_DAY_ID = 'step-increase-on-day';

export type RemindedStep = Pick<StepIncrease, 'nextStep' | 'eligibleDate' | 'effectiveDate'>;

/** The bodies hold no amounts, because a lock screen shows them. */
function listReminders({ nextStep, eligibleDate, effectiveDate }: RemindedStep, now: Date) {
  const { remindsInAdvance, remindsOnDay, scheduledAdvance } = reminderSettingsRecord.getValue();
  const advanceDate = getAdvanceReminderDate(eligibleDate, fromLocalDateTime(now), scheduledAdvance);
  const effectText =
    effectiveDate === eligibleDate
      ? ''
      : ` The raise starts with the pay period of ${formatMonthDay(effectiveDate)}.`;
  const reminders = [];
  if (remindsInAdvance && advanceDate) {
    const daysText = formatCount(countDaysBetween(advanceDate, eligibleDate), 'day');
    const body = `Step ${nextStep} is due in ${daysText}, on ${formatDate(eligibleDate)}.${effectText}`;
    reminders.push({ id: ADVANCE_ID, fireDate: advanceDate, body });
  }
  if (remindsOnDay) {
    reminders.push({
      id: ON_DAY_ID,
      fireDate: eligibleDate,
      body: `Step ${nextStep} is due today.${effectText}`,
    });
  }
  return reminders.filter(({ fireDate }) => toLocalDateTime(fireDate, REMINDER_HOUR) > now);
}

/** Clears the record of an advance reminder that has not fired, so that it can be scheduled again. */
function clearPendingAdvanceReminder(now: Date): void {
  const { scheduledAdvance } = reminderSettingsRecord.getValue();
  if (scheduledAdvance && toLocalDateTime(scheduledAdvance.fireDate, REMINDER_HOUR) > now) {
    updateReminderSettings({ scheduledAdvance: undefined });
  }
}

/** Replaces the scheduled notifications with those for `step`. Permission is requested only when one is due. */
export async function syncReminders(
  notifications: NotificationService,
  step: RemindedStep | undefined,
  now: Date,
): Promise<'synced' | 'denied'> {
  const reminders = step ? listReminders(step, now) : [];
  await Promise.all([ADVANCE_ID, ON_DAY_ID].map((id) => notifications.cancel(id)));
  clearPendingAdvanceReminder(now);
  if (!step || reminders.length === 0) return 'synced';

  if (!(await notifications.requestPermission())) {
    updateReminderSettings({ remindsInAdvance: false, remindsOnDay: false, wasPermissionDenied: true });
    return 'denied';
  }
  for (const { id, fireDate, body } of reminders) {
    await notifications.schedule(id, toLocalDateTime(fireDate, REMINDER_HOUR), body);
    if (id === ADVANCE_ID)
      updateReminderSettings({ scheduledAdvance: { eligibleDate: step.eligibleDate, fireDate } });
  }
  return 'synced';
}
