import type { NetworkService } from '@/services/network';

import type { DevSettingsStore } from './dev-settings';

/** Makes `network` report no connection while the `isOffline` switch is on. */
export function addOfflineSwitch(network: NetworkService, settings: DevSettingsStore): NetworkService {
  return {
    subscribe(listener) {
      let isConnected = false;
      const notifyListener = () => listener(isConnected && !settings.getState().isOffline);
      const unsubscribeFunctions = [
        settings.subscribe(notifyListener),
        network.subscribe((isNetworkConnected) => {
          isConnected = isNetworkConnected;
          notifyListener();
        }),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
