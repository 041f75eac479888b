import { z } from 'zod';

import { compareTableVersions, TABLES_SCHEMA_VERSION, tablesSchema, type Tables } from './tables-schema';

export type DownloadResult =
  | { status: 'newer'; tables: Tables }
  | { status: 'not_newer'; version: string }
  | { status: 'rejected'; reason: 'not_tables' | 'unknown_schema' | 'invalid' };

const headerSchema = z.object({ schemaVersion: z.int(), version: z.string() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Validates a downloaded tables file. A file that is not newer than `activeVersion` is not validated further. */
export function parseDownloadedTables(text: string, activeVersion: string): DownloadResult {
  const json = parseJson(text);
  const { data: header } = headerSchema.safeParse(json);
  if (!header) return { status: 'rejected', reason: 'not_tables' };
  if (header.schemaVersion !== TABLES_SCHEMA_VERSION) return { status: 'rejected', reason: 'unknown_schema' };
  if (compareTableVersions(header.version, activeVersion) <= 0)
    return { status: 'not_newer', version: header.version };

  const { data: tables } = tablesSchema.safeParse(json);
  return tables ? { status: 'newer', tables } : { status: 'rejected', reason: 'invalid' };
}
