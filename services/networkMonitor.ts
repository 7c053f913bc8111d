import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/lib/platformEvents';

/** An undetermined state counts as online, so that a request is at least attempted. */
function isOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export const networkMonitor: NetworkMonitor = {
  checkIsOnline: async () => isOnline(await getNetworkStateAsync()),
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
