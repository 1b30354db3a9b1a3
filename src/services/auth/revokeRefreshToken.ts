import { MutationObserver, type QueryClient } from '@tanstack/react-query';

import { signOut } from '../../api';
import { shouldRetry } from '../queryClient';

/** Ends the sign-in and its device token on the server; offline, once the connection returns. */
export function revokeRefreshToken(queryClient: QueryClient, refreshToken: string): void {
  // A closure, because the variables of a paused mutation can be persisted with the cache.
  const mutationFn = () => signOut({ body: { refreshToken }, throwOnError: true });

  new MutationObserver(queryClient, { mutationFn, networkMode: 'online', retry: shouldRetry })
    .mutate()
    .catch((error: unknown) => console.warn('Cannot revoke the refresh token', error));
}
