import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { enterCode, requestCode, signInByEmail } from './support/accounts';
import { pressButton } from './support/buttons';
import { createActivity, openLink, tapNotification } from './support/device';
import { expect, test } from './support/fixtures';

const EMAIL = 'nora@example.com';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test('acceptance check 9: deep link after sign-in', async ({ api, page }) => {
  await api.post('/dev/users', { data: { email: EMAIL, displayName: 'Nora' } });
  await page.goto(`/links/activities/${await createActivity(api, 'Clay Club')}`);

  await pressButton(page, 'Save Clay Club');
  await signInByEmail(api, page, EMAIL);

  await expect(getHeading(page, 'Clay Club')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove Clay Club from saved' })).toBeVisible();
});

test('a linked screen opens once after a sign-in that spans a relaunch', async ({ api, page }) => {
  await api.post('/dev/users', { data: { email: EMAIL, displayName: 'Nora' } });
  await page.goto(`/links/activities/${await createActivity(api, 'Clay Club')}`);
  await pressButton(page, 'Save Clay Club');
  await requestCode(page, EMAIL);

  await page.goto('/');
  await enterCode(api, page, EMAIL);

  await expect(page.getByRole('button', { name: 'Share', exact: true })).toBeVisible();
  await expect(getHeading(page, 'Clay Club')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'Near you')).toBeVisible();
  await page.goto('/');
  await expect(getHeading(page, 'Near you')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share', exact: true })).toHaveCount(0);
});

test.describe('on a fresh install', () => {
  test.use({ searchLocation: null });

  test('an advertisement’s link opens at once, above Welcome', async ({ api, page }) => {
    const activityId = await createActivity(api, 'Clay Club');

    await page.goto(`/links/activities/${activityId}?utm_source=ad&gclid=1`);

    await expect(getHeading(page, 'Clay Club')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Browse as a guest' })).toBeVisible();
  });
});

test('a scheme link opens a list in the running app', async ({ api, page }) => {
  const data = { title: 'Best of Chicago', activityIds: [await createActivity(api, 'Clay Club')] };
  const list = await (await api.post('/dev/lists', { data })).json();
  await page.goto('/');

  await openLink(page, `puddlehop://links/lists/${list.id}`);

  await expect(page.getByText('1 activity', { exact: true })).toBeVisible();
});

test('a tapped notification opens its path', async ({ api, page }) => {
  const activityId = await createActivity(api, 'Clay Club');
  await page.goto('/');
  await getHeading(page, 'Near you').waitFor();

  await tapNotification(page, `/links/activities/${activityId}`);

  await expect(page.getByRole('button', { name: 'Share', exact: true })).toBeVisible();
});

test('a malformed link says so', async ({ page }) => {
  await page.goto('/links/activities/3f2b');

  await expect(getHeading(page, 'This link isn’t available')).toBeVisible();
});

test('a link to a removed campaign says so', async ({ page }) => {
  await page.goto(`/links/campaigns/${randomUUID()}`);

  await expect(getHeading(page, 'This collection is no longer available')).toBeVisible();
});

test('Share hands over a link that the server has a page for', async ({ api, page }) => {
  await page.goto(`/links/activities/${await createActivity(api, 'Clay Club')}`);
  const sharedUrl = new Promise<string>((resolve) =>
    page.once('dialog', (dialog) => dialog.dismiss().then(() => resolve(dialog.defaultValue()))),
  );

  await pressButton(page, 'Share');

  expect(await (await api.get(await sharedUrl)).text()).toContain('Clay Club');
});
