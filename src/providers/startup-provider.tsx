import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/services/services';
import { startClock } from '@/store/clock';
import { createPersistence } from '@/store/persistence/persistence';
import { PersistenceContext } from '@/store/persistence/persistence-context';
import { allRecords } from '@/store/records';
import { loadTables } from '@/store/tables/active-tables';
import { fontAssets } from '@/theme/fonts';

/** Keeps the splash screen up until the fonts, the stored records and the tables have loaded. */
export function StartupProvider({ children }: { children: ReactNode }) {
  const { storage, clock } = useServices();
  const [persistence] = useState(() => createPersistence(storage, allRecords));
  const areRecordsLoaded = useStore(persistence.stateStore, (state) => state.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [areTablesLoaded, setAreTablesLoaded] = useState(false);
  const isReady = areRecordsLoaded && areTablesLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => startClock(clock), [clock]);
  useEffect(() => persistence.start(), [persistence]);
  useEffect(() => {
    void loadTables(storage).then(() => setAreTablesLoaded(true));
  }, [storage]);

  // Timers stop in the background, so a scheduled write must not wait for one.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void persistence.flush());
    return () => subscription.remove();
  }, [persistence]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? <PersistenceContext value={persistence}>{children}</PersistenceContext> : null;
}
