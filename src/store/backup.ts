import { z } from 'zod';

import { civilDateSchema, type CivilDate } from '@/domain/dates/civil-date';

import type { StoredRecord } from './persistence/stored-record';
import { profileRecord } from './profile';

type AnyRecord = StoredRecord<unknown>;

const BACKUP_FORMAT = 'gradestep-backup';
const BACKUP_VERSION = 1;

export const MAXIMUM_BACKUP_BYTES = 10_000_000;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });
const contentSchema = z.object({ createdOn: civilDateSchema, records: z.record(z.string(), z.unknown()) });

export interface Backup {
  createdOn: CivilDate;
  items: { record: AnyRecord; value: unknown }[];
}

export type BackupError =
  { code: 'not_a_backup' | 'newer_version' } | { code: 'damaged'; recordLabel?: string };

export function createBackup(records: readonly AnyRecord[], today: CivilDate): string {
  const envelopes = records
    .filter((record) => !record.isDeviceState)
    .map((record) => [record.name, record.encode(record.getValue())]);
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdOn: today,
    records: Object.fromEntries(envelopes),
  });
}

function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

/** Validates a whole backup file without changing anything. */
export function parseBackup(
  bytes: Uint8Array,
  records: readonly AnyRecord[],
): { backup: Backup } | { error: BackupError } {
  const json = decodeJson(bytes);
  const { data: header } = headerSchema.safeParse(json);
  if (!header) return { error: { code: 'not_a_backup' } };
  if (header.version > BACKUP_VERSION) return { error: { code: 'newer_version' } };
  const { data: content } = contentSchema.safeParse(json);
  if (!content) return { error: { code: 'damaged' } };

  const items: Backup['items'] = [];
  for (const [name, envelope] of Object.entries(content.records)) {
    const record = records.find((candidate) => candidate.name === name && !candidate.isDeviceState);
    if (!record) return { error: { code: 'newer_version' } };
    const result = record.decode(envelope, { isStrict: true });
    if (result.status === 'newer_version') return { error: { code: 'newer_version' } };
    if (result.status !== 'valid') return { error: { code: 'damaged', recordLabel: record.label } };
    items.push({ record, value: result.value });
  }
  if (!items.some(({ record, value }) => record === profileRecord && value !== null)) {
    return { error: { code: 'damaged', recordLabel: profileRecord.label } };
  }
  return { backup: { createdOn: content.createdOn, items } };
}
