import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// `isConnected` is also true behind a captive portal on Android.
const hasInternetAccess = (networkState) => networkState.isInternetReachable;

/**
 * The network service:
 * - `isOnline()` resolves to whether the internet is reachable.
 * - `subscribe(listener)` calls `listener(isOnline)` on a change, and returns an unsubscribe function.
 */
export function createNetworkService() {
  return {
    isOnline: async () => hasInternetAccess(await getNetworkStateAsync()),

    subscribe(listener) {
      let wasOnline = null;
      const subscription = addNetworkStateListener((networkState) => {
        const isOnline = hasInternetAccess(networkState);
        // Android repeats the event whenever a capability of the network changes.
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
      return () => subscription.remove();
    }
  };
}
