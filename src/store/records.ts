import { entitlementRecord } from './entitlement';
import { onboardingRecord } from './onboarding';
import type { StoredRecord } from './persistence/stored-record';
import { careerRecord } from './planning/career';
import { comparisonsRecord } from './planning/comparisons';
import { retirementRecord } from './planning/retirement';
import { savedPositionsRecord } from './positions';
import { preferencesRecord } from './preferences';
import { deductionsRecord, profileRecord } from './profile';
import { reminderSettingsRecord } from './reminders';
import { marksRecord, scheduleRecord, wheelsRecord } from './schedule/schedule';
import { statementsRecord } from './statements/statements';
import { tableStatusRecord } from './tables/table-status';
import { fitnessRecord } from './trackers/fitness';
import { leaveRecord } from './trackers/leave';

/** Every stored record. Loading, saving, backup and data reset all work from this list. */
export const allRecords: readonly StoredRecord<unknown>[] = [
  profileRecord,
  deductionsRecord,
  savedPositionsRecord,
  scheduleRecord,
  wheelsRecord,
  marksRecord,
  leaveRecord,
  fitnessRecord,
  careerRecord,
  comparisonsRecord,
  retirementRecord,
  statementsRecord,
  preferencesRecord,
  onboardingRecord,
  reminderSettingsRecord,
  tableStatusRecord,
  entitlementRecord,
];
