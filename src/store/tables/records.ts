import type { StoredRecord } from '../persistence/stored-record';

export const tableRecords: readonly StoredRecord<unknown>[] = [];
