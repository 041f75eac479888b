import { create } from 'zustand';

import type { Tables } from '@/domain/tables/tables-schema';

import { bundledTables } from './bundled-tables';

export const useActiveTablesStore = create<{ tables: Tables }>(() => ({ tables: bundledTables }));

export function useTables(): Tables {
  return useActiveTablesStore((state) => state.tables);
}
