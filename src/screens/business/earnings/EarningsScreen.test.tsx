import { fireEvent, screen } from '@testing-library/react-native';

import type { SessionEarnings } from '../../../api';
import { buildUser } from '../../../testing/accountBuilders';
import { matchPath, mockApi } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { buildEarnings } from '../../../testing/rosterBuilders';
import { EarningsScreen } from './EarningsScreen';

async function renderEarnings(overrides: Partial<SessionEarnings> = {}) {
  const session: SessionEarnings = {
    id: 'session-1',
    activityTitle: 'Clay Club',
    startsAt: '2027-01-09T10:00:00-06:00',
    booked: 3,
    isCancelled: false,
    amounts: [{ currency: 'USD', netCents: 3600, refundedCents: 1200 }],
    ...overrides,
  };
  mockApi.onGet(matchPath('/me/earnings')).reply(200, buildEarnings());
  mockApi.onGet(matchPath('/me/earnings/sessions')).reply(200, { items: [session] });
  return renderScreen(EarningsScreen, { user: buildUser() });
}

test('a session states its refunds', async () => {
  await renderEarnings();

  expect(await screen.findByText('3 seats · $12.00 refunded')).toBeOnTheScreen();
});

test('a session opens its roster', async () => {
  const { onNavigate } = await renderEarnings();

  fireEvent.press(await screen.findByRole('button', { name: /^Clay Club/ }));

  expect(onNavigate).toHaveBeenCalledWith('Roster', { sessionId: 'session-1' });
});

test('a cancelled session opens nothing', async () => {
  await renderEarnings({ isCancelled: true });

  await screen.findByText(/^Canceled/);

  expect(screen.queryByRole('button', { name: /^Clay Club/ })).toBeNull();
});
