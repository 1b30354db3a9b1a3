import { browseAsGuest } from './support/accounts';
import { expect, test } from './support/fixtures';
import { CHICAGO } from './support/locations';

test.beforeEach(async ({ api }) => {
  await api.post('/dev/activities', { data: [{ title: 'Story Time' }] });
});

test('a saved search location opens Home on its nearby activities', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Story Time')).toBeVisible();
});

test.describe('a fresh install with location allowed', () => {
  test.use({ searchLocation: null, deviceLocation: CHICAGO });

  test("opens Home at the device's position", async ({ page }) => {
    await page.goto('/');
    await browseAsGuest(page);

    await page.getByRole('button', { name: 'Use my location' }).click();

    await expect(page.getByText('Story Time')).toBeVisible();
  });
});

test.describe('a fresh install with location denied', () => {
  test.use({ searchLocation: null });

  test('explains how to allow it', async ({ page }) => {
    await page.goto('/');
    await browseAsGuest(page);

    await page.getByRole('button', { name: 'Use my location' }).click();

    await expect(page.getByText('Location is off')).toBeVisible();
  });
});
