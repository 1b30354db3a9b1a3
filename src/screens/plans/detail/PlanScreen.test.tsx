import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeContacts } from '../../../../dev/fakes/createFakeContacts';
import { FakeSocketServer } from '../../../../dev/fakes/FakeSocketServer';
import type { ErrorFrame } from '../../../api';
import type { Services } from '../../../services/types';
import { buildUser } from '../../../testing/accountBuilders';
import { getRequests, matchPath, mockApi } from '../../../testing/mockApi';
import { buildPlan } from '../../../testing/planBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { PlanScreen } from './PlanScreen';

const PLAN_PATH = '/plans/plan-1';
const NOT_FOUND_BODY = { code: 'plan_not_found', message: 'plan_id=plan-1 not found' };

async function renderPlan(plan = buildPlan(), services: Partial<Services> = {}) {
  const server = new FakeSocketServer();
  const planRoute = mockApi.onGet(matchPath(PLAN_PATH));
  planRoute.reply(200, plan);
  await renderScreen(PlanScreen, {
    params: { planId: plan.id },
    user: buildUser(),
    services: { openSocket: server.openSocket, ...services },
  });
  await screen.findByRole('heading', { name: plan.title });
  await act(async () => server.acceptConnection());
  return { server, planRoute };
}

function buildErrorFrame(overrides: Partial<ErrorFrame>): ErrorFrame {
  const ids = { clientMessageId: null, planId: null, planItemId: null };
  return { type: 'error', ...NOT_FOUND_BODY, ...ids, ...overrides };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('a vote shows before the server answers', async () => {
  const { server } = await renderPlan();

  await pressButton('Vote for Clay Club, 0 votes');

  expect(await screen.findByLabelText('Remove your vote for Clay Club, 1 vote')).toBeSelected();
  await waitFor(() => expect(server.getFrames('vote.cast')).toHaveLength(1));
  await act(async () => server.sendFrame(buildErrorFrame({ planItemId: 'item-1' })));
});

test('a refused vote is reverted, with the reason', async () => {
  const { server } = await renderPlan();
  await pressButton('Vote for Clay Club, 0 votes');
  await waitFor(() => expect(server.getFrames('vote.cast')).toHaveLength(1));

  await act(async () =>
    server.sendFrame(buildErrorFrame({ code: 'plan_item_not_found', planItemId: 'item-1' })),
  );

  expect(await screen.findByText(/That idea has been removed/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Vote for Clay Club, 0 votes')).not.toBeSelected();
});

test('another member’s vote updates the count and the top pick', async () => {
  const { server } = await renderPlan();
  const ids = { planId: 'plan-1', planItemId: 'item-1', topItemId: 'item-1' };

  await act(async () => server.sendFrame({ type: 'vote.updated', votes: ['priya'], ...ids }));

  expect(await screen.findByLabelText('Vote for Clay Club, 1 vote')).toBeOnTheScreen();
  expect(screen.getByText('Top pick')).toBeOnTheScreen();
});

test('each connection subscribes to the plan again', async () => {
  const { server } = await renderPlan();

  await act(async () => onlineManager.setOnline(false));
  await act(async () => onlineManager.setOnline(true));
  await act(async () => server.acceptConnection());

  expect(server.getFrames('plan.join')).toHaveLength(2);
});

test('a refused subscription replaces the plan with an explanation', async () => {
  const { server, planRoute } = await renderPlan();
  planRoute.reply(404, NOT_FOUND_BODY);

  await act(async () => server.sendFrame(buildErrorFrame({ planId: 'plan-1' })));

  expect(await screen.findByText('This plan is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Clay Club')).toBeNull();
});

test('offline, voting and sending are disabled and the typed comment stays', async () => {
  await renderPlan();
  fireEvent.changeText(screen.getByLabelText('Add a comment'), 'I can drive');

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByLabelText('Vote for Clay Club, 0 votes')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByDisplayValue('I can drive')).toBeOnTheScreen();
});

test('a posted comment is confirmed', async () => {
  await renderPlan();
  mockApi.onPost(matchPath(`${PLAN_PATH}/comments`)).reply(201, {});
  fireEvent.changeText(screen.getByLabelText('Add a comment'), 'I can drive');

  await pressButton('Send');

  expect(await screen.findByText('Comment posted')).toBeOnTheScreen();
});

test('a failed comment keeps its text', async () => {
  await renderPlan();
  mockApi.onPost(matchPath(`${PLAN_PATH}/comments`)).reply(429, {
    code: 'too_many_plan_posts',
    message: 'limit reached',
  });
  fireEvent.changeText(screen.getByLabelText('Add a comment'), 'I can drive');

  await pressButton('Send');

  expect(await screen.findByText(/You’ve posted a lot/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('I can drive')).toBeOnTheScreen();
});

test('a member who is not the owner has no Invite button', async () => {
  await renderPlan(buildPlan({ ownerId: 'priya', inviteCode: null, inviteUrl: null }));

  expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
});

test('a contact’s invite goes to the phone’s composer and not to the server', async () => {
  const composeMessage = jest.fn();
  await renderPlan(buildPlan(), { contacts: createFakeContacts({ composeMessage }) });

  await pressButton('Invite');
  await pressButton('Choose from contacts');
  await pressButton('(312) 555-0142');

  await waitFor(() => expect(composeMessage).toHaveBeenCalledTimes(1));
  expect(composeMessage.mock.calls[0][1]).toContain(buildPlan().inviteUrl);
  expect(JSON.stringify(getRequests('/.*').map(({ url, data }) => [url, data]))).not.toMatch(
    /0142|dan@/,
  );
});

test('a denied contacts permission offers Settings', async () => {
  const contacts = createFakeContacts({ pickContact: async () => ({ status: 'denied' }) });
  await renderPlan(buildPlan(), { contacts });

  await pressButton('Invite');
  await pressButton('Choose from contacts');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
