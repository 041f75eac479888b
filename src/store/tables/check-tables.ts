import type { CivilDate } from '@/domain/dates/civil-date';
import { calculateTableEffect } from '@/domain/paycheck/table-effect';
import { parseDownloadedTables } from '@/domain/tables/parse-download';
import { compareTableVersions } from '@/domain/tables/tables-schema';
import type { KeyValueStorage } from '@/services/storage';
import type { TableSource } from '@/services/table-source';

import { deductionsRecord, profileRecord } from '../profile';
import { getTables, replaceTables } from './active-tables';
import { tableStatusRecord, updateTableStatus } from './table-status';

export type TableCheckFailure =
  | 'timeout'
  | 'unreachable'
  | 'server_error'
  | 'too_large'
  | 'not_tables'
  | 'unknown_schema'
  | 'invalid'
  | 'storage';

export type TableCheckResult =
  { status: 'current' | 'updated' } | { status: 'failed'; reason: TableCheckFailure };

/** Asks `source` for newer tables and activates them. After any failure the previous tables stay in use. */
export async function checkTables(
  source: TableSource,
  storage: KeyValueStorage,
  today: CivilDate,
): Promise<TableCheckResult> {
  const previousTables = getTables();
  const { validator } = tableStatusRecord.getValue();
  // A 304 response is of no use once the tables of that ETag have been lost.
  const hasValidatedTables =
    validator && compareTableVersions(validator.version, previousTables.version) <= 0;

  const response = await source.fetchLatest(hasValidatedTables ? validator.etag : undefined);
  if (response.status === 'failed') return response;
  if (response.status === 'not_modified') {
    updateTableStatus({ lastCheckDate: today });
    return { status: 'current' };
  }

  const download = parseDownloadedTables(response.text, previousTables.version);
  if (download.status === 'rejected') return { status: 'failed', reason: download.reason };
  const { etag } = response;
  const getValidator = (version: string) => (etag ? { etag, version } : undefined);
  if (download.status === 'not_newer') {
    updateTableStatus({ lastCheckDate: today, validator: getValidator(download.version) });
    return { status: 'current' };
  }

  const { tables } = download;
  const profile = profileRecord.getValue();
  const unseenEffect = profile
    ? calculateTableEffect(
        { tables: previousTables, profile, deductions: deductionsRecord.getValue() },
        tables,
        today,
      )
    : undefined;
  try {
    await replaceTables(storage, tables);
  } catch {
    return { status: 'failed', reason: 'storage' };
  }
  updateTableStatus({
    lastCheckDate: today,
    lastUpdateDate: today,
    validator: getValidator(tables.version),
    unseenEffect,
  });
  return { status: 'updated' };
}
