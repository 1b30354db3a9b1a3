import { FakeSocketServer } from '../../../dev/fakes/FakeSocketServer';
import { castVote, VOTE_TIMEOUT_MS } from './castVote';
import { SocketClient } from './SocketClient';

const VOTE = { planItemId: 'item-1', userId: 'nora', voted: true };

function startSocket() {
  const server = new FakeSocketServer();
  const socket = new SocketClient('ws://api.test/ws', server.openSocket);
  socket.start({ accessToken: 'token', refresh: async () => undefined });
  return { server, socket };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a vote cast while the socket connects is sent once it has connected', () => {
  const { server, socket } = startSocket();
  void castVote(socket, VOTE);

  server.acceptConnection();

  expect(server.getFrames('vote.cast')).toHaveLength(1);
});

test('a vote times out when only another member’s vote arrives', async () => {
  const { server, socket } = startSocket();
  server.acceptConnection();
  const result = castVote(socket, VOTE);

  server.sendFrame({
    type: 'vote.updated',
    planId: 'plan-1',
    planItemId: 'item-1',
    votes: ['priya'],
    topItemId: null,
  });
  jest.advanceTimersByTime(VOTE_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});
