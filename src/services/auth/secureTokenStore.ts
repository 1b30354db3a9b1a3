import * as SecureStore from 'expo-secure-store';

import { storedTokensSchema, type TokenStore } from './tokenStore';

const STORAGE_KEY = 'authTokens';

// A refresh token rotates, so a backup must not copy it to a second phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async load() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, options);
    return json === null ? null : storedTokensSchema.parse(JSON.parse(json));
  },
  save: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), options),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, options),
};
