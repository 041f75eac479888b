import type { StoredRecord } from '../persistence/stored-record';
import { fitnessRecord } from '../trackers/fitness';
import { leaveRecord } from '../trackers/leave';
import { marksRecord, scheduleRecord, wheelsRecord } from './schedule';

export const scheduleRecords: readonly StoredRecord<unknown>[] = [
  scheduleRecord,
  wheelsRecord,
  marksRecord,
  leaveRecord,
  fitnessRecord,
];
