import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { listSessionEarnings, type SessionPeriod } from '../api';
import {
  getEarningsOptions,
  listSessionEarningsInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { usePagedQuery } from './usePagedQuery';

export const DEFAULT_DAY_COUNT = 7;

/** Refetches whenever its screen is shown, like `useProviderDashboard`. */
export function useEarnings(dayCount = DEFAULT_DAY_COUNT) {
  return useQuery({
    ...getEarningsOptions({ query: { dayCount } }),
    subscribed: useIsFocused(),
    staleTime: 0,
  });
}

export function useSessionEarnings(period: SessionPeriod) {
  return usePagedQuery({
    queryKey: listSessionEarningsInfiniteQueryKey({ query: { period } }),
    fetchPage: (cursor, signal) =>
      listSessionEarnings({ query: { period, cursor }, signal, throwOnError: true }),
  });
}
