import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { TokenStore } from '../services/auth/tokenStore';
import { startOfflineCache } from '../services/offlineCache';

/** Keeps the offline cache running. Returns true once the stored queries are in `queryClient`. */
export function useOfflineCache(queryClient: QueryClient, tokenStore: TokenStore): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const { stop, restorePromise } = startOfflineCache(queryClient, tokenStore);
    void restorePromise.then(() => setIsRestored(true));
    return stop;
  }, [queryClient, tokenStore]);

  return isRestored;
}
