import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ProviderDashboard } from '../../../api';
import { buildUser } from '../../../testing/accountBuilders';
import { buildProvider } from '../../../testing/activityBuilders';
import { buildManagedActivity, buildManagedSession } from '../../../testing/listingBuilders';
import { getQueryParameters, getRequests, matchPath, mockApi } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { buildCurrencyEarnings, buildEarnings } from '../../../testing/rosterBuilders';
import { DashboardScreen } from './DashboardScreen';

const completeChecklist = {
  hasCompleteProfile: true,
  hasActivity: true,
  hasSchedule: true,
  hasPublishedActivity: true,
};

async function renderDashboard(
  overrides: Partial<ProviderDashboard> = {},
  earnings = buildEarnings(),
) {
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
  mockApi.onGet(matchPath('/me/earnings')).reply(200, earnings);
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

test('a session opens its roster', async () => {
  const { onNavigate } = await renderDashboard({ todaySessions: [buildManagedSession()] });

  fireEvent.press(await screen.findByRole('button', { name: /^Little Dino Diggers/ }));

  expect(onNavigate).toHaveBeenCalledWith('Roster', { sessionId: 'session-1' });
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

test('each currency has a balance of its own', async () => {
  const currencies = [buildCurrencyEarnings({ currency: 'GBP' }), buildCurrencyEarnings()];

  await renderDashboard({}, buildEarnings({ currencies }));

  expect(await screen.findByRole('button', { name: 'Balance, £60.00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Balance, $60.00' })).toBeOnTheScreen();
});

test('an unverified provider learns that the balance accrues', async () => {
  await renderDashboard({}, buildEarnings({ isVerified: false }));

  expect(await screen.findByText('Payouts start once you’re verified')).toBeOnTheScreen();
});

test('a screen reader gets the amount of each day', async () => {
  await renderDashboard();

  expect(await screen.findByLabelText('Mon, Jan 11: $24.00')).toBeOnTheScreen();
});

test('choosing a period requests its days', async () => {
  await renderDashboard();

  fireEvent.press(await screen.findByRole('button', { name: /^Earnings period/ }));
  fireEvent.press(await screen.findByText('Last 30 days'));

  await waitFor(() => expect(getRequests('/me/earnings')).toHaveLength(2));
  expect(
    getRequests('/me/earnings').map((request) => getQueryParameters(request).get('dayCount')),
  ).toEqual(['7', '30']);
});

test('the balance stays after the last activity is unpublished', async () => {
  await renderDashboard({ activityCounts: { published: 0, draft: 1, archived: 0 } });

  expect(await screen.findByRole('button', { name: /^Balance/ })).toBeOnTheScreen();
});
