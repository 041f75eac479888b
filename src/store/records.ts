import { entitlementRecord } from './entitlement';
import { onboardingRecord } from './onboarding';
import type { StoredRecord } from './persistence/stored-record';
import { planningRecords } from './planning/records';
import { savedPositionsRecord } from './positions';
import { preferencesRecord } from './preferences';
import { deductionsRecord, profileRecord } from './profile';
import { reminderSettingsRecord } from './reminders';
import { scheduleRecords } from './schedule/records';
import { statementRecords } from './statements/records';
import { tableStatusRecord } from './tables/table-status';

/** Every stored record. Loading, saving, backup and data reset all work from this list. */
export const allRecords: readonly StoredRecord<unknown>[] = [
  profileRecord,
  deductionsRecord,
  savedPositionsRecord,
  ...scheduleRecords,
  ...planningRecords,
  ...statementRecords,
  onboardingRecord,
  reminderSettingsRecord,
  tableStatusRecord,
  preferencesRecord,
  entitlementRecord,
];
