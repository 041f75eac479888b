import type { StoredRecord } from '../persistence/stored-record';

export const scheduleRecords: readonly StoredRecord<unknown>[] = [];
