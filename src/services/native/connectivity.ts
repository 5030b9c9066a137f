import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../types';
import { subscribeToForeground } from './foreground';

/** NetInfo reports null until its first check has finished, which must not show as offline. */
function hasNetwork({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      const unsubscribeFromNetInfo = NetInfo.addEventListener(state => listener(hasNetwork(state)));
      // iOS does not report network changes to an app in the background.
      const unsubscribeFromForeground = subscribeToForeground(NetInfo.refresh);
      return () => {
        unsubscribeFromNetInfo();
        unsubscribeFromForeground();
      };
    },
  };
}
