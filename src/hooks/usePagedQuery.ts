import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '../utils/paging';

type Cursor = string | undefined;
type InfiniteOptions<PageData> = UseInfiniteQueryOptions<
  PageData,
  Error,
  InfiniteData<PageData>,
  QueryKey,
  Cursor
>;

interface PagedQueryOptions<PageData> extends Omit<
  InfiniteOptions<PageData>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> {
  /** Calls a generated SDK function with `throwOnError: true`. */
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<{ data: PageData }>;
}

export function buildPagedQueryOptions<PageData extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<PageData>): InfiniteOptions<PageData> {
  return {
    ...options,
    queryFn: async ({ pageParam, signal }) => (await fetchPage(pageParam, signal)).data,
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  };
}

/**
 * An infinite query that follows the API's `nextCursor`. Use it in place of the generated
 * `...InfiniteOptions` functions, whose results lose their page type.
 */
export function usePagedQuery<PageData extends Page<unknown>>(
  options: PagedQueryOptions<PageData>,
): UseInfiniteQueryResult<InfiniteData<PageData>> {
  return useInfiniteQuery(buildPagedQueryOptions(options));
}
