import { getHighlights, getProfile, listSavedActivityIds } from '../api';
import { matchPath, mockApi } from '../testing/mockApi';

test('the highlights are sent before a queued request that was made earlier', async () => {
  mockApi.onAny().reply(200, {});

  await Promise.all([
    getProfile(),
    listSavedActivityIds(),
    getHighlights({ query: { lat: 1, lng: 2 } }),
  ]);

  expect(mockApi.history.at(-1)?.url).toMatch(matchPath('/me/saved-activity-ids'));
});

test('a failed request releases the queue', async () => {
  mockApi.onGet(matchPath('/me')).networkError();
  mockApi.onGet(matchPath('/me/saved-activity-ids')).reply(200, { activityIds: ['swim'] });

  const [, savedResponse] = await Promise.all([getProfile(), listSavedActivityIds()]);

  expect(savedResponse.data).toEqual({ activityIds: ['swim'] });
});
