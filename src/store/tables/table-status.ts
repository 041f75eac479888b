import { z } from 'zod';

import { civilDateSchema } from '@/domain/dates/civil-date';
import { centsSchema } from '@/domain/money/cents';

import { createStoredRecord } from '../persistence/stored-record';

const tableStatusSchema = z.object({
  /** The server's ETag for the file of this version. */
  validator: z.object({ etag: z.string(), version: z.string() }).optional(),
  /** The last check that the server answered with a usable response. */
  lastCheckDate: civilDateSchema.optional(),
  lastUpdateDate: civilDateSchema.optional(),
  /** Kept until dismissed, because the replaced tables that it was calculated from are gone. */
  unseenEffect: z.object({ newPayYear: z.int().optional(), netChange: centsSchema }).optional(),
});

export type TableStatus = z.infer<typeof tableStatusSchema>;

export const tableStatusRecord = createStoredRecord({
  name: 'table-status',
  label: 'Table update history',
  schema: tableStatusSchema,
  defaultValue: {},
  isDeviceState: true,
});

export function updateTableStatus(changes: TableStatus): void {
  tableStatusRecord.updateValue((status) => ({ ...status, ...changes }));
}

export function dismissTableEffect(): void {
  if (tableStatusRecord.getValue().unseenEffect) updateTableStatus({ unseenEffect: undefined });
}
