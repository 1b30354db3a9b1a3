import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type DehydratedState,
  type InfiniteData,
  partialMatchKey,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getProfileQueryKey } from '../api/@tanstack/react-query.gen';
import { isNotFoundError } from '../utils/errorMessages';
import type { TokenStore } from './auth/tokenStore';
import { OFFLINE_QUERIES, type OfflineQuery } from './offlineQueries';

type StoredQuery = DehydratedState['queries'][number];

export const OFFLINE_CACHE_STORAGE_KEY = 'offlineCache';
/** Raise this when a stored response changes shape within one app version. */
const CACHE_VERSION = 1;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: OFFLINE_CACHE_STORAGE_KEY,
  serialize: serializeCache,
});

/** True also after a failed refetch, unless the server said that the item is gone. */
export function hasReadableData({ state }: Query): boolean {
  return state.data !== undefined && !isNotFoundError(state.error);
}

function trimQuery(query: StoredQuery, maxPageCount: number | undefined): StoredQuery {
  let { data } = query.state;
  if (maxPageCount) {
    const { pages, pageParams } = data as InfiniteData<unknown>;
    data = { pages: pages.slice(0, maxPageCount), pageParams: pageParams.slice(0, maxPageCount) };
  }
  // An Error does not survive JSON, and a past failure says nothing about the next launch.
  const cleanState = { status: 'success', error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...query.state, ...cleanState, data } };
}

function selectQueries(queries: StoredQuery[], limits: OfflineQuery): StoredQuery[] {
  return queries
    .filter((query) => partialMatchKey(query.queryKey, limits.queryKey))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, limits.maxCount)
    .map((query) => trimQuery(query, limits.maxPageCount));
}

function serializeCache({ clientState, ...metadata }: PersistedClient): string {
  const queries = OFFLINE_QUERIES.flatMap((limits) => selectQueries(clientState.queries, limits));
  return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
}

/** A phone restored from a backup has the previous phone's cache, but not its tokens. */
async function clearWithoutSignIn(queryClient: QueryClient, tokenStore: TokenStore): Promise<void> {
  if (queryClient.getQueryData(getProfileQueryKey()) && !(await tokenStore.load())) {
    await clearQueryCache(queryClient);
  }
}

/** Restores OFFLINE_QUERIES from storage, and saves them after each change until `stop`. */
export function startOfflineCache(queryClient: QueryClient, tokenStore: TokenStore) {
  for (const { queryKey } of OFFLINE_QUERIES) {
    // A query that is garbage-collected also leaves storage at the next save.
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  const [stop, restorePromise] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    buster: `${Constants.expoConfig?.version}/${CACHE_VERSION}`,
    dehydrateOptions: { shouldDehydrateQuery: hasReadableData },
  });
  return {
    stop,
    restorePromise: restorePromise
      .then(() => clearWithoutSignIn(queryClient, tokenStore))
      // With an unreadable cache or token store, the app starts empty.
      .catch(() => queryClient.clear()),
  };
}

/** Removes all server data from memory and from storage, for a sign-out. */
export async function clearQueryCache(queryClient: QueryClient): Promise<void> {
  queryClient.clear();
  // This must come second: it also discards the throttled write of every earlier snapshot.
  await persister.removeClient();
}
