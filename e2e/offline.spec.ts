import { openTab } from './support/accounts';
import { createActivity, readStorage, relaunchOffline, waitUntilStored } from './support/device';
import { expect, test } from './support/fixtures';

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

test('a viewed activity is readable offline three days later', async ({ api, page }) => {
  const activityId = await createActivity(api, 'Clay Club');
  await api.post('/dev/sessions', { data: { activityId, capacity: 10, booked: 7 } });
  await page.goto(`/links/activities/${activityId}`);
  await page.getByText('3 seats left').waitFor();
  await waitUntilStored(page, 'listActivitySessions');

  await page.clock.setSystemTime(Date.now() + THREE_DAYS_MS);
  await relaunchOffline(page);
  await page.getByRole('button', { name: /^Recently viewed/ }).click();
  await page.getByRole('button', { name: /^Clay Club/ }).click();

  await expect(page.getByText('3 seats left')).toBeVisible();
  await expect(page.getByText(/Last updated \w{3} \d+/).last()).toBeVisible();
});

test('Home paints from the cache while its request is pending', async ({ api, page }) => {
  await createActivity(api, 'Clay Club');
  await page.goto('/');
  await waitUntilStored(page, 'Clay Club');

  await page.route(/\/activities\?/, () => undefined);
  await page.goto('/');

  await expect(page.getByRole('button', { name: /^Clay Club,/ })).toBeVisible();
});

test('the profile is readable offline', async ({ page, signIn }) => {
  await signIn({ displayName: 'Nora Bennett' });
  await page.goto('/');
  await openTab(page, 'Profile');
  await waitUntilStored(page, 'Nora Bennett');

  await relaunchOffline(page);
  await openTab(page, 'Profile');

  await expect(page.getByText('Nora Bennett')).toBeVisible();
});

test('nothing of a user remains after sign-out and an immediate close', async ({
  page,
  signIn,
}) => {
  const user = await signIn({ displayName: 'Nora Bennett' });
  await page.goto('/');
  await openTab(page, 'Profile');
  await waitUntilStored(page, 'Nora Bennett');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Browse as a guest' }).waitFor();
  await relaunchOffline(page);

  await openTab(page, 'Profile');
  await expect(page.getByText('Nora')).toHaveCount(0);
  expect(await readStorage(page)).not.toMatch(new RegExp(`Nora|${user.id}|refreshToken`));
});
