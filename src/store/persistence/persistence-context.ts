import { createContext, useContext } from 'react';

import type { Persistence } from './persistence';

export const PersistenceContext = createContext<Persistence | undefined>(undefined);

export function usePersistence(): Persistence {
  const persistence = useContext(PersistenceContext);
  if (!persistence) throw new Error('usePersistence requires a PersistenceContext provider');
  return persistence;
}
