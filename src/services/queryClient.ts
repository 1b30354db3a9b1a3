import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './httpClient';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;

export function shouldRetry(failureCount: number, error: unknown): boolean {
  const status = (error instanceof ApiError && error.status) || 0;
  const isRefused = status >= 400 && status < 500;
  return !isRefused && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: shouldRetry },
      // An offline write fails at once; by default it would be queued and sent later, unseen.
      mutations: { networkMode: 'always' },
    },
  });
}
