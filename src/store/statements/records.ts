import type { StoredRecord } from '../persistence/stored-record';

export const statementRecords: readonly StoredRecord<unknown>[] = [];
