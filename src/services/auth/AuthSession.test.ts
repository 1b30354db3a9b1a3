import { isCancel } from 'axios';

import { createFakeTokenStore } from '../../../dev/fakes/createFakeTokenStore';
import { getProfile } from '../../api';
import { buildSignInResponse, buildUser } from '../../testing/accountBuilders';
import { getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { setAccessTokenSource } from '../httpClient';
import { AuthSession } from './AuthSession';

const expiredTokens = { userId: 'user-1', accessToken: 'expired', refreshToken: 'refresh-1' };
const newTokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const unauthorized = { code: 'unauthorized', message: 'access token has expired' };

function startSession() {
  const tokenStore = createFakeTokenStore(expiredTokens);
  const onRefused = jest.fn();
  const session = new AuthSession(expiredTokens, tokenStore, onRefused);
  setAccessTokenSource(session);
  mockApi
    .onGet(matchPath('/me'))
    .reply(({ headers }) =>
      headers?.Authorization === 'Bearer access-2' ? [200, buildUser()] : [401, unauthorized],
    );
  return { session, tokenStore, onRefused };
}

const onRefresh = () => mockApi.onPost(matchPath('/auth/refresh'));
const requestProfile = () => getProfile({ throwOnError: true });

test('concurrent requests share one refresh and are repeated', async () => {
  startSession();
  onRefresh().reply(200, buildSignInResponse(newTokens));

  const responses = await Promise.all([requestProfile(), requestProfile(), requestProfile()]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(getRequests('/auth/refresh')).toHaveLength(1);
});

test('a late rejection of the replaced token causes no second refresh', async () => {
  const { session } = startSession();
  onRefresh().reply(200, buildSignInResponse(newTokens));
  await requestProfile();

  await session.refresh('expired');

  expect(getRequests('/auth/refresh')).toHaveLength(1);
});

test('rotated tokens are stored', async () => {
  const { tokenStore } = startSession();
  onRefresh().reply(200, buildSignInResponse(newTokens));

  await requestProfile();

  expect(await tokenStore.load()).toEqual({ userId: 'user-1', ...newTokens });
});

test('a request is repeated only once', async () => {
  startSession();
  onRefresh().reply(200, buildSignInResponse({ accessToken: 'also-refused' }));

  await expect(requestProfile()).rejects.toMatchObject({ status: 401 });

  expect(getRequests('/me')).toHaveLength(2);
});

test.each([401, 403])('a refresh refused with %i is reported', async (status) => {
  const { onRefused } = startSession();
  onRefresh().reply(status, unauthorized);

  await Promise.allSettled([requestProfile(), requestProfile()]);

  expect(onRefused).toHaveBeenCalledTimes(1);
});

test.each([
  ['is unreachable', () => onRefresh().networkError()],
  ['fails', () => onRefresh().reply(503)],
])('the session continues when the server %s', async (_, mockRefresh) => {
  const { onRefused } = startSession();
  mockRefresh();

  await expect(requestProfile()).rejects.toThrow();

  expect(onRefused).not.toHaveBeenCalled();
});

test('a refresh that finishes after sign-out stores no tokens', async () => {
  const { session, tokenStore } = startSession();
  onRefresh().reply(async () => {
    await session.end();
    return [200, buildSignInResponse(newTokens)];
  });

  await session.refresh('expired');

  expect(await tokenStore.load()).toBeNull();
});

test('a response that arrives after sign-out is discarded', async () => {
  startSession();
  mockApi.resetHandlers();
  mockApi.onGet(matchPath('/me')).reply(() => {
    setAccessTokenSource(null);
    return [200, buildUser()];
  });

  const error = await requestProfile().catch((reason) => reason);

  expect(isCancel(error)).toBe(true);
});
