import { create } from 'zustand';

import {
  compareTableVersions,
  TABLES_SCHEMA_VERSION,
  tablesSchema,
  type Tables,
} from '@/domain/tables/tables-schema';
import type { KeyValueStorage } from '@/services/storage';

import { bundledTables } from './bundled-tables';

export const STORED_TABLES_KEY = 'gradestep:tables';

interface StoredTables {
  /** The bundled version of the app that validated `tables`. */
  validatedBy: string;
  tables: Tables;
}

const useActiveTablesStore = create(() => ({ tables: bundledTables }));

export function useTables(): Tables {
  return useActiveTablesStore((state) => state.tables);
}

export function getTables(): Tables {
  return useActiveTablesStore.getState().tables;
}

async function readNewerTables(storage: KeyValueStorage): Promise<Tables | undefined> {
  try {
    const text = await storage.getItem(STORED_TABLES_KEY);
    if (text === null) return undefined;
    const { validatedBy, tables }: StoredTables = JSON.parse(text);
    if (tables.schemaVersion !== TABLES_SCHEMA_VERSION) return undefined;
    if (compareTableVersions(tables.version, bundledTables.version) <= 0) return undefined;
    // Validation is too slow for every launch, so it repeats only when another release did it.
    return validatedBy === bundledTables.version ? tables : tablesSchema.parse(tables);
  } catch {
    // The stored tables are a cache: the next check downloads them again.
    return undefined;
  }
}

/** Activates the newer of the bundled and the stored tables. */
export async function loadTables(storage: KeyValueStorage): Promise<void> {
  useActiveTablesStore.setState({ tables: (await readNewerTables(storage)) ?? bundledTables });
}

/** Stores `tables` as one value and then activates them. When the write rejects, nothing changes. */
export async function replaceTables(storage: KeyValueStorage, tables: Tables): Promise<void> {
  const storedTables: StoredTables = { validatedBy: bundledTables.version, tables };
  await storage.setItem(STORED_TABLES_KEY, JSON.stringify(storedTables));
  useActiveTablesStore.setState({ tables });
}
