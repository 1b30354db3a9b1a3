import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import * as Network from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import { subscribeToConnectivity } from './connectivity';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(),
}));

function emitNetworkState(state: Network.NetworkState) {
  jest.mocked(Network.addNetworkStateListener).mock.lastCall?.[0](state);
}

function emitAppState(status: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);
}

beforeEach(async () => {
  onlineManager.setOnline(false);
  subscribeToConnectivity();
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

test('losing the network sets the app offline', () => {
  emitNetworkState({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test('moving to the background removes the focus', () => {
  emitAppState('background');

  expect(focusManager.isFocused()).toBe(false);
});

test('returning to the foreground corrects a stale offline event', async () => {
  emitNetworkState({ isConnected: false });

  emitAppState('active');

  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});
