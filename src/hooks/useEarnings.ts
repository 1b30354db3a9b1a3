import { useQuery } from '@tanstack/react-query';

import { listSessionEarnings, type SessionPeriod } from '../api';
import {
  getEarningsOptions,
  listSessionEarningsInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocusOptions } from './useRefetchOnFocusOptions';

export const DEFAULT_DAY_COUNT = 7;

export function useEarnings(dayCount = DEFAULT_DAY_COUNT) {
  return useQuery({
    ...getEarningsOptions({ query: { dayCount } }),
    ...useRefetchOnFocusOptions(),
  });
}

export function useSessionEarnings(period: SessionPeriod) {
  return usePagedQuery({
    queryKey: listSessionEarningsInfiniteQueryKey({ query: { period } }),
    fetchPage: (cursor, signal) =>
      listSessionEarnings({ query: { period, cursor }, signal, throwOnError: true }),
  });
}
