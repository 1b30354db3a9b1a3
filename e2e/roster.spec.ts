import { openTab } from './support/accounts';
import { advanceClock } from './support/bookings';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { openDashboard } from './support/providers';
import {
  addPayingFamily,
  createProviderSession,
  openRoster,
  requestCancellation,
} from './support/rosters';

test('a family that is found and checked in is stored as present', async ({ api, page }) => {
  const { email, sessionId } = await createProviderSession(api);
  await addPayingFamily(api, sessionId, 'Tom Novak');
  const { headers, bookingPath } = await addPayingFamily(api, sessionId, 'Grace Okafor');
  await openRoster(api, page, email);

  await pressButton(page, 'Find');
  await page.getByRole('textbox', { name: 'Find a family' }).fill('okafor');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Done');

  await expect(page.getByText('2 of 4 checked in')).toBeVisible();
  await expect
    .poll(async () => (await (await api.get(bookingPath, { headers })).json()).checkedInAt)
    .not.toBeNull();
});

test('cancelling a session refunds its family', async ({ api, page }) => {
  const { email, sessionId } = await createProviderSession(api);
  const { headers, bookingPath } = await addPayingFamily(api, sessionId, 'Grace Okafor');
  await openRoster(api, page, email);

  await requestCancellation(page, 'The kiln is broken.');
  await expect(page.getByText(/tell 1 family and refund \$24\.00 in full/)).toBeVisible();
  await pressButton(page, 'Cancel and refund');

  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await expect
    .poll(async () => (await api.get(bookingPath, { headers })).json())
    .toMatchObject({ status: 'refunded', cancellationMessage: 'The kiln is broken.' });
});

test('a message to all families reaches a family', async ({ api, page }) => {
  const { email, sessionId } = await createProviderSession(api);
  const { headers } = await addPayingFamily(api, sessionId, 'Grace Okafor');
  await openRoster(api, page, email);

  await pressButton(page, 'Message all families');
  await page.getByRole('textbox', { name: 'Your message' }).fill('Bring an apron.');
  await pressButton(page, 'Send');

  await expect(page.getByText('Message sent')).toBeVisible();
  const { items } = await (await api.get('/conversations', { headers })).json();
  expect(items).toMatchObject([{ lastMessage: { text: 'Bring an apron.' } }]);
});

test('a finished session adds to the balance', async ({ api, page }) => {
  const { email, sessionId } = await createProviderSession(api);
  await addPayingFamily(api, sessionId, 'Grace Okafor');
  await advanceClock(api, 3 * 24 * 60 * 60);
  await openDashboard(api, page, email);

  await pressButton(page, 'Balance, $24.00');

  await expect(page.getByRole('button', { name: /^Clay Club.*\$24\.00, 2 seats/ })).toBeVisible();
});

test('a refusal to unpublish leads to the roster', async ({ api, page }) => {
  const { email, sessionId } = await createProviderSession(api);
  await addPayingFamily(api, sessionId, 'Grace Okafor');
  await openDashboard(api, page, email);
  await openTab(page, 'Activities');
  await pressButton(page, /^Actions for/);
  await pressButton(page, 'Unpublish');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unpublish' }).click();

  await pressButton(page, 'See who has booked');
  await pressButton(page, /seats booked$/);

  await expect(page.getByRole('checkbox', { name: 'Check in Grace Okafor' })).toBeVisible();
});

test('a provider reports a family from the roster', async ({ api, page }) => {
  const { email, sessionId } = await createProviderSession(api);
  await addPayingFamily(api, sessionId, 'Grace Okafor');
  await openRoster(api, page, email);

  await page.getByText('Grace Okafor').click();
  for (const name of ['Report or block', 'Report this person', 'Rude or hateful', 'Send report']) {
    await pressButton(page, name);
  }

  await expect(page.getByText('Our editors will take a look')).toBeVisible();
});

test('a new booking shows when the provider returns to the Dashboard', async ({ api, page }) => {
  const { email, sessionId } = await createProviderSession(api);
  await openDashboard(api, page, email);
  await page.getByText('0 of 10').waitFor();
  await openTab(page, 'Activities');
  await addPayingFamily(api, sessionId, 'Grace Okafor');

  await openTab(page, 'Dashboard');

  await expect(page.getByText('2 of 10')).toBeVisible();
});
