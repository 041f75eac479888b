import type { StoredRecord } from '../persistence/stored-record';
import { statementsRecord } from './statements';

export const statementRecords: readonly StoredRecord<unknown>[] = [statementsRecord];
