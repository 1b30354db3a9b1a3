import { browseAsGuest } from './support/accounts';
import { expect, test } from './support/fixtures';
import { CHICAGO } from './support/locations';

test.describe('fresh install', () => {
  test.use({ searchLocation: null });

  test('acceptance check 1: empty app, manual location', async ({ page }) => {
    await page.goto('/');
    await browseAsGuest(page);
    await page.getByRole('button', { name: 'Use my location' }).click();
    await page.getByText('Location is off').waitFor();

    await page.getByRole('textbox', { name: 'ZIP code or city' }).fill('98107');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('button', { name: /Change location, .*Seattle/ })).toBeVisible();
    await expect(page.getByText('No activities here yet')).toBeVisible();
  });

  test.describe('with the location permission', () => {
    test.use({ deviceLocation: CHICAGO });

    test('Home centres on the phone and stays there after a restart', async ({ api, page }) => {
      await api.post('/dev/activities', { data: [{ title: 'Story Time' }] });
      await page.goto('/');
      await browseAsGuest(page);
      await page.getByRole('button', { name: 'Use my location' }).click();
      await page.getByText('Story Time').waitFor();

      await page.reload();

      await expect(page.getByText('Story Time')).toBeVisible();
    });
  });
});

test('a travel destination replaces the nearby activities', async ({ api, page }) => {
  await api.post('/dev/activities', {
    data: [{ title: 'Story Time' }, { title: 'Gator Walk', lat: 28.54, lng: -81.38 }],
  });
  await page.goto('/');
  await page.getByRole('button', { name: /Change location/ }).click();

  await page.getByRole('textbox', { name: 'ZIP code or city' }).fill('orlan');
  await page.getByRole('button', { name: 'Orlando, FL' }).click();

  await expect(page.getByText('Gator Walk')).toBeVisible();
  await expect(page.getByText('Story Time')).toBeHidden();
});

test('an empty place leads to the nearest place with activities', async ({ api, page }) => {
  await api.post('/dev/activities', {
    data: [{ title: 'Lakefront Kites', lat: 43.04, lng: -87.91 }],
  });
  await page.goto('/');

  await page.getByRole('button', { name: /Milwaukee.*1 activity/ }).click();

  await expect(page.getByText('Lakefront Kites')).toBeVisible();
});
