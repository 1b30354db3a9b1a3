import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

function applyNetworkState(state: Network.NetworkState): void {
  onlineManager.setOnline(state.isConnected !== false);
}

export async function refreshNetworkState(): Promise<void> {
  applyNetworkState(await Network.getNetworkStateAsync());
}

/** Reports network and foreground changes to React Query. Returns the unsubscribe function. */
export function subscribeToConnectivity(): () => void {
  void refreshNetworkState();
  const networkSubscription = Network.addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
