import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { startOfflineCache } from '../services/offlineCache';

/** Keeps the offline cache running. Returns true once the stored queries are in `queryClient`. */
export function useOfflineCache(queryClient: QueryClient): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const { stop, restorePromise } = startOfflineCache(queryClient);
    void restorePromise.then(() => setIsRestored(true));
    return stop;
  }, [queryClient]);

  return isRestored;
}
