import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/types';

export function createConnectivity(): Connectivity {
  // The default reachability check polls a third-party URL. Requests have their own timeout.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
