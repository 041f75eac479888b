import { addDays, type CivilDate } from '../dates/civil-date';

export const ADVANCE_NOTICE_DAYS = 30;
export const REMINDER_HOUR = 9;

export interface AdvanceReminder {
  eligibleDate: CivilDate;
  fireDate: CivilDate;
}

/**
 * The date of the advance reminder for a step increase on `eligibleDate`. One that is due today or overdue, and was
 * never scheduled, fires tomorrow. Undefined when tomorrow is no longer in advance.
 */
export function getAdvanceReminderDate(
  eligibleDate: CivilDate,
  today: CivilDate,
  scheduledReminder: AdvanceReminder | undefined,
): CivilDate | undefined {
  if (scheduledReminder?.eligibleDate === eligibleDate) return scheduledReminder.fireDate;
  const dueDate = addDays(eligibleDate, -ADVANCE_NOTICE_DAYS);
  const fireDate = dueDate > today ? dueDate : addDays(today, 1);
  return fireDate < eligibleDate ? fireDate : undefined;
}
