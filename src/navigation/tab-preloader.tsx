import type { NavigationHelpers, ParamListBase } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';
import { useIsPremium } from '@/store/entitlement';

import { tabRoutes } from './routes';

/** Mounts the tabs one at a time while the app is idle, so that the first visit to each is immediate. */
export function TabPreloader({ navigation }: { navigation: NavigationHelpers<ParamListBase> }) {
  const { idleScheduler } = useServices();
  const isPremium = useIsPremium();
  const [handledNames, setHandledNames] = useState<readonly string[]>([]);
  // A locked tab shows the paywall, which would query the store.
  const nextName = Object.keys(tabRoutes).find(
    (name) => !handledNames.includes(name) && (isPremium || !tabRoutes[name]?.isPremium),
  );

  useEffect(() => {
    if (nextName === undefined) return;
    return idleScheduler.scheduleTask(() => {
      const { routes, index } = navigation.getState();
      if (routes[index]?.name !== nextName) navigation.preload(nextName);
      setHandledNames((names) => [...names, nextName]);
    });
  }, [idleScheduler, navigation, nextName]);

  return null;
}
