import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityAdapter } from '@/device';

export function createConnectivity(apiUrl: string): ConnectivityAdapter {
  // By default NetInfo probes Google, which says nothing about the API.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    // Both fields are null while unknown, which counts as connected.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
