import type { StoredRecord } from '../persistence/stored-record';
import { careerRecord } from './career';
import { comparisonsRecord } from './comparisons';
import { retirementRecord } from './retirement';

export const planningRecords: readonly StoredRecord<unknown>[] = [
  careerRecord,
  comparisonsRecord,
  retirementRecord,
];
