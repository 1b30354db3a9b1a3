import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { createFakeTokenStore } from '../../dev/fakes/createFakeTokenStore';
import { getActivityQueryKey, getProfileQueryKey } from '../api/@tanstack/react-query.gen';
import { ApiError } from './httpClient';
import { clearQueryCache, OFFLINE_CACHE_STORAGE_KEY, startOfflineCache } from './offlineCache';
import { getOperationKey, NEARBY_KEY_SUFFIX } from './offlineQueries';

const DAY_MS = 24 * 60 * 60 * 1000;
const profileKey = getProfileQueryKey();
const profile = { displayName: 'Nora' };
const tokenStore = createFakeTokenStore();

jest.useFakeTimers();
beforeEach(() => tokenStore.save({ userId: 'nora', accessToken: 'a', refreshToken: 'r' }));
afterEach(flushWrites);

function flushWrites() {
  return jest.advanceTimersByTimeAsync(3000);
}

async function launchClient() {
  const queryClient = new QueryClient();
  await startOfflineCache(queryClient, tokenStore).restorePromise;
  return queryClient;
}

async function relaunchClient() {
  await flushWrites();
  return launchClient();
}

function failRefetch(queryClient: QueryClient, status: number) {
  const error = new ApiError({ code: 'failure', status });
  return queryClient.prefetchQuery({ queryKey: profileKey, queryFn: () => Promise.reject(error) });
}

test('data survives a failed refetch and 100 days, with its update time', async () => {
  const queryClient = await launchClient();
  const dataUpdatedAt = Date.now();
  queryClient.setQueryData(profileKey, profile);
  await failRefetch(queryClient, 500);
  await flushWrites();

  jest.setSystemTime(Date.now() + 100 * DAY_MS);

  const state = (await launchClient()).getQueryState(profileKey);
  expect(state).toMatchObject({ data: profile, dataUpdatedAt, error: null });
});

test('a restored query that no screen reads is not garbage-collected', async () => {
  (await launchClient()).setQueryData(profileKey, profile);
  const queryClient = await relaunchClient();

  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(queryClient.getQueryData(profileKey)).toEqual(profile);
});

test('an item that the server no longer has is dropped', async () => {
  const queryClient = await launchClient();
  queryClient.setQueryData(profileKey, profile);

  await failRefetch(queryClient, 404);

  expect((await relaunchClient()).getQueryData(profileKey)).toBeUndefined();
});

test('a query that has not opted in is not stored', async () => {
  (await launchClient()).setQueryData(getOperationKey('searchActivities'), { pages: [] });

  const queryClient = await relaunchClient();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('only the 30 newest activities are stored', async () => {
  const queryClient = await launchClient();

  for (let index = 1; index <= 35; index += 1) {
    const queryKey = getActivityQueryKey({ path: { activity_id: `${index}` } });
    queryClient.setQueryData(queryKey, index, { updatedAt: index });
  }

  const indexes = (await relaunchClient()).getQueriesData({}).map(([, index]) => index);
  expect(indexes).toEqual(Array.from({ length: 30 }, (_, offset) => 35 - offset));
});

test('only the first page of Home is stored', async () => {
  const queryKey = [...getOperationKey('searchActivities'), NEARBY_KEY_SUFFIX];

  (await launchClient()).setQueryData(queryKey, { pages: [1, 2], pageParams: [null, 'next'] });

  const data = (await relaunchClient()).getQueryData(queryKey);
  expect(data).toEqual({ pages: [1], pageParams: [null] });
});

test.each([
  ['of another version', (json: string) => json.replace('"buster":"', '"buster":"old')],
  ['that is not JSON', (json: string) => json.slice(1)],
])('a cache %s is discarded', async (_, alterJson) => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  (await launchClient()).setQueryData(profileKey, profile);
  await flushWrites();

  const json = await AsyncStorage.getItem(OFFLINE_CACHE_STORAGE_KEY);
  await AsyncStorage.setItem(OFFLINE_CACHE_STORAGE_KEY, alterJson(json ?? ''));

  expect((await launchClient()).getQueryData(profileKey)).toBeUndefined();
});

test('a cache that holds a profile is discarded when there are no tokens', async () => {
  (await launchClient()).setQueryData(profileKey, profile);

  await tokenStore.clear();

  expect((await relaunchClient()).getQueryData(profileKey)).toBeUndefined();
});

test('a throttled write does not bring cleared data back', async () => {
  const queryClient = await launchClient();
  queryClient.setQueryData(profileKey, { displayName: 'Nor' });
  await jest.advanceTimersByTimeAsync(1);
  queryClient.setQueryData(profileKey, profile);

  await clearQueryCache(queryClient);
  await flushWrites();

  expect((await AsyncStorage.getItem(OFFLINE_CACHE_STORAGE_KEY)) ?? '').not.toContain('Nor');
});
