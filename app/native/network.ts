import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@app/services/Device';

export function createNetwork(): Network {
  // The default reachability probe polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      // An unknown state (null) must not stop a sync from being attempted.
      return NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
    },
  };
}
