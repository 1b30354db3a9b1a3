import { pressButton } from '../support/buttons';
import { openDashboard } from '../support/providers';
import {
  addPayingFamily,
  createProviderSession,
  openRoster,
  requestCancellation,
} from '../support/rosters';
import { test } from '../support/screenshots';

const SEEDED_EMAIL = 'elena@example.com';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';

test('A busy roster', async ({ api, capture, page }) => {
  await openRoster(api, page, SEEDED_EMAIL);
  await page.getByRole('checkbox').first().click();
  await capture('roster');
  await pressButton(page, 'Find');
  await page.getByRole('textbox', { name: 'Find a family' }).fill('Zed');
  await capture('no-match');
  await pressButton(page, 'Done');
  await pressButton(page, 'Message all families');
  await capture('message');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await capture('offline');
});

test('Earnings', async ({ api, capture, page }) => {
  const balanceButton = page.getByRole('button', { name: /^Balance/ });
  await openDashboard(api, page, SEEDED_EMAIL);
  await balanceButton.scrollIntoViewIfNeeded();
  await capture('chart');
  await pressButton(page, /^Earnings period/);
  await capture('period');
  await page.getByText('Last 30 days').click();
  await balanceButton.scrollIntoViewIfNeeded();
  await capture('chart-month');
  await balanceButton.click();
  await page.getByText('By session').waitFor();
  await capture('earnings');
});

test('Cancelling, with long content', async ({ api, capture, page }) => {
  const title = 'Clay, Glaze and Glorious Mess for Toddlers and Their Grown-Ups';
  const { email, sessionId } = await createProviderSession(api, title);
  await addPayingFamily(api, sessionId, LONG_NAME, 'Peanut allergy. The auto-injector is with me.');
  await openRoster(api, page, email);
  await page.getByRole('checkbox').waitFor();
  await capture('long');
  await pressButton(page, new RegExp(`^${LONG_NAME}`));
  await capture('family');
  await pressButton(page, 'Close');
  await pressButton(page, 'Session actions');
  await capture('actions');
  await pressButton(page, 'Edit session');
  await capture('edit');
  await pressButton(page, 'Cancel session');
  await pressButton(page, 'Continue');
  await capture('reason');
  await pressButton(page, 'Close');
  await requestCancellation(page, 'The kiln is broken.');
  await capture('confirmation');
  await pressButton(page, 'Cancel and refund');
  await page.getByText('Nothing scheduled').waitFor();
  await page.getByText(/^Payouts start/).scrollIntoViewIfNeeded();
  await capture('unverified');
  await pressButton(page, /^Balance/);
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await capture('earnings-cancelled');
});

test('Empty, loading and failure', async ({ api, capture, page }) => {
  const sessionButton = /seats booked$/;
  await openRoster(api, page, (await createProviderSession(api)).email);
  await page.getByText('No bookings yet').waitFor();
  await capture('empty');
  await page.route('**/roster', () => undefined);
  await page.reload();
  await capture('no-earnings');
  await pressButton(page, sessionButton);
  await capture('loading');
  await page.route('**/roster', (route) => route.abort());
  await page.reload();
  await pressButton(page, sessionButton);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
});
