import { isCancel } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { client } from '../api/client.gen';
import { ApiError, configureHttpClient } from './httpClient';

const server = new MockAdapter(client.instance);

function sendRequest(options = {}) {
  return client.get({ url: '/activities', throwOnError: true, ...options });
}

beforeEach(() => {
  server.reset();
  configureHttpClient('http://api.test/');
});

test('a list is sent as a repeated query key', async () => {
  server.onGet().reply(200, {});

  await sendRequest({ query: { age: [2, 4], q: 'a&b' } });

  expect(client.instance.getUri(server.history.get[0])).toBe(
    'http://api.test/activities?age=2&age=4&q=a%26b',
  );
});

test("a refusal rejects with the server's code, status and fields", async () => {
  const body = {
    code: 'invalid_request',
    message: 'lat is too large',
    fields: { lat: 'too large' },
  };
  server.onGet().reply(422, body);

  const error = await sendRequest().catch((reason) => reason);

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ ...body, status: 422 });
});

test("a proxy's error page rejects as an unexpected response", async () => {
  server.onGet().reply(502, '<h1>Bad Gateway</h1>');

  await expect(sendRequest()).rejects.toMatchObject({ code: 'unexpected_response', status: 502 });
});

test('a connection failure rejects as network_unreachable', async () => {
  server.onGet().networkError();

  await expect(sendRequest()).rejects.toMatchObject({ code: 'network_unreachable' });
});

test('a timeout rejects as timeout', async () => {
  server.onGet().timeout();

  await expect(sendRequest()).rejects.toMatchObject({ code: 'timeout' });
});

test('a cancelled request is not reported as a network failure', async () => {
  const controller = new AbortController();
  controller.abort();

  const error = await sendRequest({ signal: controller.signal }).catch((reason) => reason);

  expect(isCancel(error)).toBe(true);
});
