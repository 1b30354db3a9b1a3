import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '../utils/paging';

type Cursor = string | undefined;

interface PagedQueryOptions<PageData> extends Omit<
  UseInfiniteQueryOptions<PageData, Error, InfiniteData<PageData>, QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> {
  /** Calls a generated SDK function with `throwOnError: true`. */
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<{ data: PageData }>;
}

/**
 * An infinite query that follows the API's `nextCursor`. Use it in place of the generated
 * `...InfiniteOptions` functions, whose results lose their page type.
 */
export function usePagedQuery<PageData extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<PageData>): UseInfiniteQueryResult<InfiniteData<PageData>> {
  return useInfiniteQuery({
    ...options,
    queryFn: async ({ pageParam, signal }) => (await fetchPage(pageParam, signal)).data,
    initialPageParam: undefined as Cursor,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}
