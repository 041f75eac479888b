import { gzipSync } from 'node:zlib';

import { z } from 'zod';

import {
  MAXIMUM_TABLES_BYTES,
  TABLES_SCHEMA_VERSION,
  tablesSchema,
  type Tables,
} from '@/domain/tables/tables-schema';

import { listYears, readJson } from './data-files';
import { readAgencies, readFederalRules, readFehbYears, readRaiseHistory, readSeries } from './read-federal';
import { readLocalTax } from './read-local-tax';
import { readPayTable } from './read-pay-table';
import { readStates, readStateTaxRules } from './read-state-tax';

const MAXIMUM_COMPRESSED_BYTES = 250_000;

const releaseSchema = z.object({ version: z.string(), year: z.int() });

interface Release extends z.infer<typeof releaseSchema> {
  /** The pay tables to include. */
  payYears: number[];
}

function readRelease(): Release {
  return { ...releaseSchema.parse(readJson('release.json')), payYears: listYears('pay') };
}

/** Reads and validates data/. A test passes its own `release` to get an older file, such as 2025 alone. */
export function assembleTables({ version, year, payYears }: Release = readRelease()): Tables {
  const result = tablesSchema.safeParse({
    schemaVersion: TABLES_SCHEMA_VERSION,
    version,
    ...readPayTable(year),
    otherPayTables: payYears.filter((payYear) => payYear !== year).map(readPayTable),
    federalRules: readFederalRules(),
    fehbYears: readFehbYears(),
    states: readStates(),
    stateTaxRules: readStateTaxRules(),
    localTax: readLocalTax(),
    raiseHistory: readRaiseHistory(),
    series: readSeries(),
    agencies: readAgencies(),
  });
  if (!result.success) throw new Error(`data/ is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Throws when the file exceeds a size limit. */
export function serializeTables(tables: Tables) {
  const json = JSON.stringify(tables);
  const byteCount = Buffer.byteLength(json);
  const compressedByteCount = gzipSync(json).length;
  if (byteCount > MAXIMUM_TABLES_BYTES || compressedByteCount > MAXIMUM_COMPRESSED_BYTES) {
    throw new Error(
      `The tables file has ${byteCount} bytes (limit ${MAXIMUM_TABLES_BYTES}) and ` +
        `${compressedByteCount} compressed (limit ${MAXIMUM_COMPRESSED_BYTES}).`,
    );
  }
  return { json, byteCount, compressedByteCount };
}
