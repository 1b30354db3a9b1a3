import { openTab } from '../support/accounts';
import { pressButton } from '../support/buttons';
import { openDashboard, SEEDED_PROVIDER_EMAIL } from '../support/providers';
import {
  addPayingFamily,
  createProviderSession,
  openRoster,
  requestCancellation,
} from '../support/rosters';
import { test } from '../support/screenshots';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';

test('A busy roster', async ({ api, capture, captureLargeText, captureStates, page }) => {
  await captureStates('roster', '**/roster', () => openRoster(api, page, SEEDED_PROVIDER_EMAIL));
  await page.getByRole('checkbox').first().click();
  await capture('roster');
  await captureLargeText('roster');
  await pressButton(page, 'Find');
  await page.getByRole('textbox', { name: 'Find a family' }).fill('Zed');
  await capture('no-match');
  await pressButton(page, 'Done');
  await pressButton(page, 'Message all families');
  await capture('message');
});

test('Earnings on the Dashboard', async ({ api, capture, captureStates, page }) => {
  const balanceButton = page.getByRole('button', { name: /^Balance/ });
  await openDashboard(api, page, SEEDED_PROVIDER_EMAIL);
  await balanceButton.scrollIntoViewIfNeeded();
  await capture('chart');
  await pressButton(page, /^Earnings period/);
  await capture('period');
  await page.getByText('Last 30 days').click();
  await balanceButton.scrollIntoViewIfNeeded();
  await capture('chart-month');
});

test('The Earnings screen', async ({ api, capture, captureLargeText, captureStates, page }) => {
  await captureStates('earnings', /\/me\/earnings/, async () => {
    await openDashboard(api, page, SEEDED_PROVIDER_EMAIL);
    await openTab(page, 'Profile');
    await pressButton(page, 'Earnings');
  });
  await capture('earnings');
  await captureLargeText('earnings');
});

test('Cancelling, with long content', async ({ api, capture, captureLargeText, page }) => {
  const title = 'Clay, Glaze and Glorious Mess for Toddlers and Their Grown-Ups';
  const { email, sessionId } = await createProviderSession(api, title);
  await addPayingFamily(api, sessionId, LONG_NAME, 'Peanut allergy. The auto-injector is with me.');
  await openRoster(api, page, email);
  await page.getByRole('checkbox').waitFor();
  await capture('long');
  await captureLargeText('long');
  await pressButton(page, new RegExp(`^${LONG_NAME}`));
  await capture('family');
  await captureLargeText('family');
  await pressButton(page, 'Close');
  await pressButton(page, 'Session actions');
  await capture('actions');
  await pressButton(page, 'Edit session');
  await capture('edit');
  await captureLargeText('edit');
  await pressButton(page, 'Cancel session');
  await pressButton(page, 'Continue');
  await capture('reason');
  await pressButton(page, 'Close');
  await requestCancellation(page, 'The kiln is broken.');
  await capture('confirmation');
  await captureLargeText('confirmation');
  await pressButton(page, 'Cancel and refund');
  await page.getByText('Nothing scheduled').waitFor();
  await page.getByText(/^Payouts start/).scrollIntoViewIfNeeded();
  await capture('unverified');
  await pressButton(page, /^Balance/);
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await capture('earnings-cancelled');
});

test('A session without bookings', async ({ api, capture, page }) => {
  await openRoster(api, page, (await createProviderSession(api)).email);
  await page.getByText('No bookings yet').waitFor();
  await capture('empty');
  await pressButton(page, 'Back');
  await capture('no-earnings');
});
