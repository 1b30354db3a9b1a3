import { storedTokensSchema, type TokenStore } from '../../src/services/auth/tokenStore';

const STORAGE_KEY = 'authTokens';

/** A browser has no keychain. The end-to-end fixtures write the same key to start signed in. */
export const browserTokenStore: TokenStore = {
  async load() {
    const json = localStorage.getItem(STORAGE_KEY);
    return json === null ? null : storedTokensSchema.parse(JSON.parse(json));
  },
  save: async (tokens) => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
