import type { StoredRecord } from '../persistence/stored-record';

export const planningRecords: readonly StoredRecord<unknown>[] = [];
