import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Refetches after a change, and drops a response in flight, which may predate that change. */
export async function refetchQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone would reuse a first request that is still in flight.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
