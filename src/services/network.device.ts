import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from './network';

export function createDeviceNetworkService(): NetworkService {
  // The default reachability test polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
