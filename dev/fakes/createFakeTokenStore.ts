import type { StoredTokens, TokenStore } from '../../src/services/auth/tokenStore';

export function createFakeTokenStore(initialTokens: StoredTokens | null = null): TokenStore {
  let storedTokens = initialTokens;

  return {
    load: async () => storedTokens,
    save: async (tokens) => {
      storedTokens = tokens;
    },
    clear: async () => {
      storedTokens = null;
    },
  };
}
