import { NORA, openTab } from '../support/accounts';
import { openLink, relaunchOffline, waitUntilStored } from '../support/device';
import { CHICAGO } from '../support/locations';
import { choosePhotos } from '../support/photos';
import { test } from '../support/screenshots';

test('photo upload', async ({ capture, page, signIn }) => {
  await signIn({ displayName: 'Nora Bennett' });
  await page.goto('/');
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByText('Take a photo').waitFor();
  await capture('photo-source');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.route('**/media', (route) => route.abort());
  await choosePhotos(page, 'Add a photo');
  await page.getByRole('alert').waitFor();
  await capture('photo-failed');

  await page.route('**/media', () => undefined);
  await page.getByRole('button', { name: 'Retry photo' }).click();
  await capture('photo-uploading');
});

test('offline reading', async ({ api, capture, page }) => {
  const params = { lat: CHICAGO.lat, lng: CHICAGO.lng };
  const { items } = await (await api.get('/activities', { params })).json();
  await page.goto('/');
  for (const { id } of items.slice(0, 4)) {
    await openLink(page, `puddlehop://links/activities/${id}`);
    await waitUntilStored(page, `\\"activity_id\\":\\"${id}`);
  }

  await relaunchOffline(page);
  await page.getByText('Available offline').waitFor();
  await capture('offline-home');
  await page.getByRole('button', { name: /^Recently viewed/ }).click();
  await capture('offline-recent');
  await page.getByRole('button', { name: items[0].title }).last().click();
  await capture('offline-activity');
});

test('an unknown link', async ({ capture, page }) => {
  await page.goto('/links/unknown');
  await page.getByText('This link isn’t available').waitFor();
  await capture('unknown-link');
});

test('the recovery screen', async ({ capture, page }) => {
  await page.addInitScript(() => (window.reportError = () => undefined));
  await page.route(/\/activities\?/, (route) =>
    route.fulfill({ json: { items: [{ id: 'malformed' }] } }),
  );
  await page.goto('/');
  await page.getByRole('button', { name: 'Back to Puddlehop' }).waitFor();
  await capture('recovery');
});

test('notifications denied', async ({ capture, page, signIn }) => {
  await page.addInitScript(() => (window.puddlehopPushPermission = 'denied'));
  await signIn(NORA);
  await page.goto('/');
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Notifications' }).click();
  await page.getByText('Notify me about').waitFor();
  await capture('notifications-denied');
});
