import { z } from 'zod';

import { civilDateSchema } from '@/domain/dates/civil-date';

import { createStoredRecord } from './persistence/stored-record';

const reminderSettingsSchema = z.object({
  remindsInAdvance: z.boolean(),
  remindsOnDay: z.boolean(),
  wasPermissionDenied: z.boolean(),
  /** The advance reminder that was last scheduled, so that it is not sent twice. */
  scheduledAdvance: z.object({ eligibleDate: civilDateSchema, fireDate: civilDateSchema }).optional(),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const reminderSettingsRecord = createStoredRecord({
  name: 'reminders',
  label: 'Reminder settings',
  schema: reminderSettingsSchema,
  defaultValue: { remindsInAdvance: true, remindsOnDay: true, wasPermissionDenied: false },
  isDeviceState: true,
});

export function updateReminderSettings(changes: Partial<ReminderSettings>): void {
  reminderSettingsRecord.updateValue((settings) => ({ ...settings, ...changes }));
}
