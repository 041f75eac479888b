import latestTables from '@generated/tables/latest.json';

import type { Tables } from '@/domain/tables/tables-schema';

/** The build validates this file against `tablesSchema`, so launch does not validate it again. */
export const bundledTables = latestTables as unknown as Tables;
