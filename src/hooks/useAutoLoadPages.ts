import { useEffect } from 'react';

import type { PagedQuery } from '../components/PagedList';

/** Loads one page after another while `isEnabled`, and stops at the last page or an error. */
export function useAutoLoadPages(query: PagedQuery<unknown>, isEnabled: boolean): void {
  useEffect(() => {
    if (isEnabled && query.hasNextPage && query.fetchStatus === 'idle' && !query.isError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }, [isEnabled, query]);
}
