import { z } from 'zod';

import { createStoredRecord } from './persistence/stored-record';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  hidesWidgetAmounts: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesRecord = createStoredRecord<Preferences>({
  name: 'preferences',
  label: 'Preferences',
  schema: preferencesSchema,
  defaultValue: { appearance: 'system', hidesWidgetAmounts: false },
});

export function updatePreferences(changes: Partial<Preferences>): void {
  preferencesRecord.updateValue((preferences) => ({ ...preferences, ...changes }));
}
