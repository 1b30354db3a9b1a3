import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Network from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

function applyNetworkState(state: Network.NetworkState): void {
  onlineManager.setOnline(state.isConnected !== false);
}

export async function refreshNetworkState(): Promise<void> {
  applyNetworkState(await Network.getNetworkStateAsync());
}

function applyAppState(status: AppStateStatus): void {
  focusManager.setFocused(status === 'active');
  if (status === 'active') {
    // Android blocks or defers a background app's network events, so the last one may be stale.
    void refreshNetworkState();
  }
}

/** Reports network and foreground changes to React Query. Returns the unsubscribe function. */
export function subscribeToConnectivity(): () => void {
  void refreshNetworkState();
  const networkSubscription = Network.addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', applyAppState);

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
