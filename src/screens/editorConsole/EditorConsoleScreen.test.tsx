import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { QueueItem, ReportedContent, ReportTargetType } from '../../api';
import { buildUser } from '../../testing/accountBuilders';
import { getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { EditorConsoleScreen } from './EditorConsoleScreen';

const OVERVIEW = {
  openCaseCount: 1,
  unverifiedProviderCount: 2,
  suspendedUserCount: 4,
  failedRefundCount: 1,
};

function buildQueueItem(
  targetType: ReportTargetType,
  content: Partial<ReportedContent>,
): QueueItem {
  return {
    id: 'case-1',
    targetType,
    targetId: 'target-1',
    reportCount: 1,
    reasons: [{ reason: 'Spam', count: 1 }],
    lastReportedAt: '2026-01-01T12:00:00Z',
    content: {
      author: { id: 'user-2', displayName: 'Chris', avatarUrl: null, isSuspended: false },
      text: 'Buy my lessons',
      photoUrls: [],
      rating: null,
      activityId: 'activity-1',
      activityTitle: 'Swim Club',
      isHidden: false,
      isDeleted: false,
      editedAt: null,
      earlierVersions: [],
      ...content,
    },
  };
}

async function renderQueue(targetType: ReportTargetType, content: Partial<ReportedContent> = {}) {
  const items = [buildQueueItem(targetType, content)];
  mockApi.onGet(matchPath('/editor/overview')).reply(200, OVERVIEW);
  mockApi.onGet(matchPath('/editor/queue')).reply(200, { items, nextCursor: null, openCount: 1 });
  await renderScreen(EditorConsoleScreen, { user: buildUser({ role: 'editor' }) });
  await screen.findByRole('radio', { name: 'Queue · 1' });
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test.each([
  ['review', 'Review of Swim Club, By Chris · Spam'],
  ['tip', 'Tip on Swim Club, By Chris · Spam'],
  ['idea', 'Idea about Swim Club, By Chris · Spam'],
  ['activity', 'Swim Club, Activity · Spam'],
  ['message', 'Chat message, By Chris · Spam'],
  ['planComment', 'Plan comment, By Chris · Spam'],
  ['user', 'Chris, Profile · Spam'],
] as const)('a reported %s shows its context', async (targetType, expectedContext) => {
  await renderQueue(targetType);

  expect(screen.getByRole('button', { name: `Details of ${expectedContext}` })).toBeOnTheScreen();
});

test('an edited post also shows the text that was reported', async () => {
  await renderQueue('review', { earlierVersions: [{ text: 'Rude words', photoUrls: [] }] });

  expect(screen.getByText('When reported')).toBeOnTheScreen();
  expect(screen.getByText('“Rude words”')).toBeOnTheScreen();
});

test('a hidden post that its author deleted is not offered for restoring', async () => {
  await renderQueue('review', { isHidden: true, isDeleted: true });

  expect(screen.getByRole('button', { name: 'Keep Review of Swim Club' })).toBeOnTheScreen();
});

test('removing an activity warns about refunds before any request', async () => {
  await renderQueue('activity');

  pressButton('Remove Swim Club');

  expect(screen.getByText(/families who booked them are refunded/)).toBeOnTheScreen();
  expect(getRequests('/editor/queue/case-1/remove')).toHaveLength(0);
});

test('suspending a reported user decides the case', async () => {
  mockApi.onPost(matchPath('/editor/queue/case-1/remove')).reply(204);
  await renderQueue('user');

  pressButton('Suspend Chris');
  fireEvent.press(within(screen.getByLabelText('Suspend Chris?')).getByText('Suspend'));

  expect(await screen.findByText('Chris is suspended')).toBeOnTheScreen();
});

test('keeping a case that another editor decided says so', async () => {
  mockApi
    .onPost(matchPath('/editor/queue/case-1/keep'))
    .reply(409, { code: 'case_closed', message: '', fields: null });
  await renderQueue('tip');

  pressButton('Keep Tip on Swim Club');

  expect(await screen.findByText(/already been decided/)).toBeOnTheScreen();
});

test('decisions are disabled offline', async () => {
  await renderQueue('tip');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Keep Tip on Swim Club' })).toBeDisabled();
});

test('the tools badge counts unverified providers and failed refunds', async () => {
  await renderQueue('tip');

  expect(await screen.findByRole('button', { name: 'More tools, 3' })).toBeOnTheScreen();
});
