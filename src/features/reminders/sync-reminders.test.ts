import { toLocalDateTime } from '@/domain/dates/civil-date';
import { reminderSettingsRecord, updateReminderSettings } from '@/store/reminders';

import { createDevSettingsStore } from '../../../dev/dev-settings';
import { createFakeNotificationService } from '../../../dev/notifications.fake';
import { syncReminders } from './sync-reminders';

const STEP = { nextStep: 5, eligibleDate: '2027-01-10', effectiveDate: '2027-01-10' };

let notifications;
beforeEach(() => {
  notifications = createFakeNotificationService(createDevSettingsStore());
  reminderSettingsRecord.setValue(reminderSettingsRecord.defaultValue);
});

async function syncOn(date, hour = 12, step = STEP) {
  await syncReminders(notifications, step, toLocalDateTime(date, hour));
  return notifications.scheduledItems.map((item) => item.date);
}

const getFireTimes = (...dates) => dates.map((date) => toLocalDateTime(date, 9));

test('reminders fire at 09:00, 30 days before and on the day', async () => {
  expect(await syncOn('2026-10-07')).toEqual(getFireTimes('2026-12-11', '2027-01-10'));
});

test('an overdue advance reminder fires tomorrow with the true day count', async () => {
  await syncOn('2026-12-30');
  expect(notifications.scheduledItems[0]).toMatchObject({
    date: toLocalDateTime('2026-12-31', 9),
    body: 'Step 5 is due in 10 days, on Jan 10, 2027.',
  });
});

test('an advance reminder that has fired is not sent again', async () => {
  await syncOn('2026-10-07');
  await syncOn('2026-12-11');
  expect(await syncOn('2026-12-12')).toEqual(getFireTimes('2027-01-10'));
});

test('a launch before 09:00 keeps the reminder of that morning', async () => {
  await syncOn('2026-10-07');
  expect(await syncOn('2026-12-11', 7)).toEqual(getFireTimes('2026-12-11', '2027-01-10'));
});

test('an advance reminder that was switched off before it fired can still be sent', async () => {
  await syncOn('2026-10-07');
  updateReminderSettings({ remindsInAdvance: false });
  await syncOn('2026-10-08');
  updateReminderSettings({ remindsInAdvance: true });
  expect(await syncOn('2026-12-20')).toEqual(getFireTimes('2026-12-21', '2027-01-10'));
});

test('a raise that starts in a later pay period is named', async () => {
  await syncOn('2026-10-07', 12, { nextStep: 3, eligibleDate: '2027-01-13', effectiveDate: '2027-01-24' });
  expect(notifications.scheduledItems[1].body).toContain('pay period of Jan 24');
});

test('permission is not requested when no reminder is due', async () => {
  await syncOn('2027-02-01');
  expect(notifications.permissionRequestCount).toBe(0);
});
