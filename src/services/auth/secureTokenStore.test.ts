import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secureTokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const tokens = { userId: 'user-1', accessToken: 'access-1', refreshToken: 'refresh-1' };

test('saved tokens are loaded again', async () => {
  await secureTokenStore.save(tokens);

  expect(await secureTokenStore.load()).toEqual(tokens);
});

test('cleared tokens are gone', async () => {
  await secureTokenStore.save(tokens);

  await secureTokenStore.clear();

  expect(await secureTokenStore.load()).toBeNull();
});

test('tokens are excluded from a transfer to another phone', async () => {
  await secureTokenStore.save(tokens);

  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall?.[2]).toEqual({
    keychainAccessible: 'thisDeviceOnly',
  });
});
