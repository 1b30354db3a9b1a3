import { FakeSocketServer } from '../../../dev/fakes/FakeSocketServer';
import { getRetryDelayMs, SocketClient } from './SocketClient';

function startClient() {
  const server = new FakeSocketServer();
  const client = new SocketClient('ws://api.test/ws', server.openSocket);
  const tokenSource = {
    accessToken: 'access-1',
    refresh: jest.fn(async () => {
      tokenSource.accessToken = 'access-2';
    }),
  };
  client.start(tokenSource);
  return { server, client, tokenSource };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the first frame authenticates and announces receipts', () => {
  const { server, client } = startClient();

  server.acceptConnection();

  expect(server.frames).toEqual([{ type: 'auth', token: 'access-1', sendsReceipts: true }]);
  expect(client.getStatus()).toBe('connected');
});

test('a frame is refused until the server accepts the token', () => {
  const { server, client } = startClient();

  const isSent = client.send({ type: 'plan.join', planId: 'plan-1' });

  expect(isSent).toBe(false);
  expect(server.frames).toEqual([]);
});

test.each([
  [0, 0, 250],
  [0, 1, 500],
  [3, 0.5, 3000],
  [20, 1, 30_000],
])('after %i failures and with jitter %d, the delay is %i ms', (failureCount, jitter, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);

  expect(getRetryDelayMs(failureCount)).toBe(expected);
});

test('each failed attempt doubles the delay', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { server } = startClient();
  server.closeConnection();
  await jest.advanceTimersByTimeAsync(500);

  server.closeConnection();
  await jest.advanceTimersByTimeAsync(999);
  const earlyCount = server.connectionCount;
  await jest.advanceTimersByTimeAsync(1);

  expect([earlyCount, server.connectionCount]).toEqual([2, 3]);
});

test('a rejected token is refreshed before the next attempt', async () => {
  const { server } = startClient();
  server.acceptConnection();

  server.closeConnection(4401);
  await jest.advanceTimersByTimeAsync(500);
  server.acceptConnection();

  expect(server.getFrames('auth').map(({ token }) => token)).toEqual(['access-1', 'access-2']);
});

test('an attempt that gets no answer is replaced', async () => {
  const { server } = startClient();

  await jest.advanceTimersByTimeAsync(10_500);

  expect(server.connectionCount).toBe(2);
});

test('stopping during a token refresh prevents the next attempt', async () => {
  const { server, client, tokenSource } = startClient();
  tokenSource.refresh.mockImplementation(async () => client.stop());

  server.closeConnection(4401);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.connectionCount).toBe(1);
  expect(client.getStatus()).toBe('closed');
});

test('a connection that does not answer a ping is replaced', async () => {
  const { server } = startClient();
  server.acceptConnection();

  await jest.advanceTimersByTimeAsync(30_500);

  expect(server.getFrames('ping')).toHaveLength(1);
  expect(server.connectionCount).toBe(2);
});

test('a connection that answers a ping is kept', async () => {
  const { server, client } = startClient();
  server.acceptConnection();
  await jest.advanceTimersByTimeAsync(20_000);

  server.sendFrame({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(19_000);

  expect(client.getStatus()).toBe('connected');
});

test('any frame postpones the next ping', async () => {
  const { server } = startClient();
  server.acceptConnection();
  await jest.advanceTimersByTimeAsync(19_000);

  server.sendFrame({ type: 'plan.updated', planId: 'plan-1' });
  await jest.advanceTimersByTimeAsync(19_000);

  expect(server.getFrames('ping')).toEqual([]);
});
