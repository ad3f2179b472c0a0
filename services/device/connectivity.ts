import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { logFailure } from '@/services/logging';
import type { Connectivity } from '@/types/device';

export function createConnectivity(): Connectivity {
  // The default reachability probe requests a Google host.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // An unknown state (null) counts as connected, so that it never disables a control.
      const removeNetworkListener = addEventListener((state) =>
        listener(state.isConnected !== false),
      );
      // iOS does not report a change that happened while the app was in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          refresh().catch(logFailure('Refreshing NetInfo'));
        }
      });

      return () => {
        removeNetworkListener();
        appStateSubscription.remove();
      };
    },
  };
}
