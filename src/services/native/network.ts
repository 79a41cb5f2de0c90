import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Network } from '../device-state';

/** Both fields are null until the first check ends. */
function isStateOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export function createNetwork(apiUrl: string): Network {
  // By default iOS polls a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/ping`,
    reachabilityTest: async ({ status }) => status === 204,
  });
  const onlineStore = createStore(() => true);
  NetInfo.addEventListener((state) => onlineStore.setState(isStateOnline(state)));
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
