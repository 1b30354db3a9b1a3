import { fireEvent, screen } from '@testing-library/react-native';

import type { ProviderDashboard } from '../../../api';
import { buildUser } from '../../../testing/accountBuilders';
import { buildProvider } from '../../../testing/activityBuilders';
import { buildManagedActivity, buildManagedSession } from '../../../testing/listingBuilders';
import { matchPath, mockApi } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { DashboardScreen } from './DashboardScreen';

const completeChecklist = {
  hasCompleteProfile: true,
  hasActivity: true,
  hasSchedule: true,
  hasPublishedActivity: true,
};

async function renderDashboard(overrides: Partial<ProviderDashboard> = {}) {
  const dashboard: ProviderDashboard = {
    provider: buildProvider(),
    checklist: completeChecklist,
    activityCounts: { published: 1, draft: 1, archived: 0 },
    seats: { sessionCount: 1, booked: 9, capacity: 12, filledPercent: 75 },
    bookingCount: 5,
    ratingAvg: null,
    ratingCount: 0,
    todaySessions: [],
    nextSessions: [],
    ...overrides,
  };
  mockApi.onGet(matchPath('/me/provider')).reply(200, dashboard.provider);
  mockApi.onGet(matchPath('/me/provider/dashboard')).reply(200, dashboard);
  mockApi.onGet(matchPath('/me/activities')).reply(200, {
    items: [buildManagedActivity()],
    nextCursor: null,
    counts: dashboard.activityCounts,
  });
  return renderScreen(DashboardScreen, { user: buildUser() });
}

test('a provider without ratings is shown as new', async () => {
  await renderDashboard({ ratingAvg: null });

  expect(await screen.findByLabelText('Rating: New')).toBeOnTheScreen();
});

test('the next sessions replace an empty day', async () => {
  await renderDashboard({ nextSessions: [buildManagedSession({ booked: 9, seatsLeft: 3 })] });

  expect(await screen.findByText('9 of 12')).toBeOnTheScreen();
  expect(screen.getByText('Next sessions')).toBeOnTheScreen();
});

test('a session without free seats is marked as full', async () => {
  await renderDashboard({ todaySessions: [buildManagedSession({ booked: 12, seatsLeft: 0 })] });

  expect(await screen.findByText('Full')).toBeOnTheScreen();
});

test('a session opens the sessions of its activity', async () => {
  const { onNavigate } = await renderDashboard({ todaySessions: [buildManagedSession()] });

  fireEvent.press(await screen.findByRole('button', { name: /^Little Dino Diggers/ }));

  expect(onNavigate).toHaveBeenCalledWith('ActivityEditor', {
    activityId: 'activity-1',
    step: 'sessions',
  });
});

test('the checklist counts the completed items', async () => {
  await renderDashboard({ checklist: { ...completeChecklist, hasPublishedActivity: false } });

  expect(await screen.findByText('3 of 4 done')).toBeOnTheScreen();
});

test('a complete checklist is hidden', async () => {
  await renderDashboard();

  await screen.findByText('Nothing scheduled');

  expect(screen.queryByText('Get ready for families')).toBeNull();
});

test('past sessions stay reachable when every activity is archived', async () => {
  await renderDashboard({
    checklist: { ...completeChecklist, hasPublishedActivity: false },
    activityCounts: { published: 0, draft: 0, archived: 1 },
  });

  expect(await screen.findByRole('button', { name: 'See all sessions' })).toBeOnTheScreen();
});
