import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { FakeSocketServer } from '../../../dev/fakes/FakeSocketServer';
import type { MessageDetail } from '../../api';
import { SEND_TIMEOUT_MS } from '../../contexts/messaging/OutboxContext';
import { buildUser } from '../../testing/accountBuilders';
import { buildActivityCard } from '../../testing/builders';
import { buildConversation, buildMessage } from '../../testing/messageBuilders';
import { getQueryParameters, getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { ConversationScreen } from './ConversationScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'outgoing-1' }));

const PATH = '/conversations/conversation-1';
const MISSED_PAGE_SIZE = 2;
const user = buildUser();
const ownMessage = buildMessage(2, {
  senderId: user.id,
  clientMessageId: 'outgoing-1',
  text: 'Hi',
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Opens a connected thread with one message. A catch-up reads `storedMessages`. */
async function openThread() {
  const server = new FakeSocketServer();
  const storedMessages = [buildMessage(1)];
  mockApi.onGet(matchPath(PATH)).reply(200, buildConversation());
  mockApi.onGet(matchPath(`${PATH}/messages`)).reply(200, { items: [buildMessage(1)] });
  mockApi.onGet(matchPath(`${PATH}/missed-messages`)).reply((request) => {
    const items = storedMessages.slice(Number(getQueryParameters(request).get('after')));
    const hasMore = items.length > MISSED_PAGE_SIZE;
    return [200, { items: items.slice(0, MISSED_PAGE_SIZE), hasMore }];
  });
  mockApi.onPost().reply(204);
  await renderScreen(ConversationScreen, {
    params: { conversationId: 'conversation-1' },
    user,
    services: { openSocket: server.openSocket },
  });
  await screen.findByText('Text 1');
  await act(async () => server.acceptConnection());
  await advanceTime(0);
  return { server, storedMessages };
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function reconnect(server: FakeSocketServer) {
  await act(async () => server.closeConnection());
  await advanceTime(500);
  await act(async () => server.acceptConnection());
}

async function deliverMessage(server: FakeSocketServer, message: MessageDetail) {
  await act(async () => server.sendFrame({ type: 'message.new', message }));
  await advanceTime(0);
}

async function typeText(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Message'), text);
}

async function sendText(text: string) {
  await typeText(text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send' }));
}

function getTexts() {
  return screen
    .getAllByText(/^(Text \d|Hi)$/)
    .map(({ props }) => props.children)
    .reverse();
}

function getSentIds(server: FakeSocketServer) {
  return server.getFrames('message.send').map(({ clientMessageId }) => clientMessageId);
}

function getReadPositions() {
  return getRequests(`${PATH}/read`).map(({ data }) => JSON.parse(data).sequenceNumber);
}

test('the acknowledgement replaces the pending message', async () => {
  const { server } = await openThread();
  await sendText('Hi');
  screen.getByText('Sending…');

  await deliverMessage(server, ownMessage);

  expect(screen.getByText(/^Sent /)).toBeOnTheScreen();
  expect(getTexts()).toEqual(['Text 1', 'Hi']);
});

test('only the other user’s messages get a receipt', async () => {
  const { server } = await openThread();

  await deliverMessage(server, ownMessage);
  await deliverMessage(server, buildMessage(3));

  expect(server.getFrames('message.received')).toMatchObject([{ messageId: 'message-3' }]);
});

test('a catch-up fills a gap before a live message, over several pages', async () => {
  const { server, storedMessages } = await openThread();
  storedMessages.push(...[2, 3, 4, 5].map((sequenceNumber) => buildMessage(sequenceNumber)));
  await deliverMessage(server, buildMessage(5));

  await reconnect(server);

  await waitFor(() => expect(getTexts()).toEqual(storedMessages.map(({ text }) => text)));
});

test('messages after a gap are not marked as read', async () => {
  const { server } = await openThread();

  await deliverMessage(server, buildMessage(2));
  await deliverMessage(server, buildMessage(4));

  await waitFor(() => expect(getReadPositions()).toEqual([1, 2]));
});

test('an unanswered message is sent again after a reconnect, with the same id', async () => {
  const { server } = await openThread();
  await sendText('Hi');

  await reconnect(server);

  expect(getSentIds(server)).toEqual(['outgoing-1', 'outgoing-1']);
});

test('a message that timed out is retried with the same id', async () => {
  const { server } = await openThread();
  await sendText('Hi');
  await advanceTime(SEND_TIMEOUT_MS);
  await act(async () => server.acceptConnection());

  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry sending' }));

  expect(getSentIds(server)).toEqual(['outgoing-1', 'outgoing-1']);
});

test('a message that timed out but was stored shows once, as sent', async () => {
  const { server, storedMessages } = await openThread();
  await sendText('Hi');
  storedMessages.push(ownMessage);
  await advanceTime(SEND_TIMEOUT_MS);

  await act(async () => server.acceptConnection());

  expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
  expect(getTexts()).toEqual(['Text 1', 'Hi']);
});

test('a received message with only an activity card can be reported', async () => {
  const { server } = await openThread();
  const activity = buildActivityCard();
  await deliverMessage(server, buildMessage(2, { text: '', activity, activityId: activity.id }));

  for (const name of ['Message options', 'Report this message']) {
    await fireEventAsync.press(screen.getByRole('button', { name }));
  }
  await fireEventAsync.press(screen.getByText('Spam or scam'));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send report' }));

  await waitFor(() =>
    expect(getRequests('/reports').map(({ data }) => JSON.parse(data))).toEqual([
      { targetType: 'message', targetId: 'message-2', reason: 'Spam or scam' },
    ]),
  );
});

test('text over the limit is kept and cannot be sent', async () => {
  await openThread();

  await typeText('a'.repeat(2001));

  expect(screen.getByText('Too long to send: 2,001 / 2,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an emoji counts as one character', async () => {
  await openThread();

  await typeText('🦕'.repeat(2000));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('sending is disabled offline', async () => {
  await openThread();
  await typeText('Hi');

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a deleted account leaves a read-only thread of the user’s own messages', async () => {
  const conversation = buildConversation({ otherUser: null, memberIds: [user.id] });
  mockApi.onGet(matchPath(PATH)).reply(200, conversation);
  mockApi.onGet(matchPath(`${PATH}/messages`)).reply(200, { items: [ownMessage, buildMessage(1)] });
  mockApi.onGet(matchPath(`${PATH}/missed-messages`)).reply(200, { items: [], hasMore: false });
  mockApi.onPost().reply(204);

  await renderScreen(ConversationScreen, { params: { conversationId: conversation.id }, user });
  await screen.findByText('Hi');
  await advanceTime(0);

  expect(getTexts()).toEqual(['Hi']);
  expect(screen.getByRole('heading', { name: 'Former member' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
