import type { Page } from '@playwright/test';

import { openTab, signInByEmail } from './support/accounts';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import {
  createProvider,
  openDashboard,
  PROVIDER_EMAIL,
  PROVIDER_NAME,
  setUpBusiness,
} from './support/providers';

async function runCommand(page: Page, label: string) {
  await pressButton(page, /^Actions for/);
  await pressButton(page, label);
  await page.getByRole('alertdialog').getByRole('button', { name: label }).click();
}

test.describe('on a fresh install', () => {
  test.use({ searchLocation: null });

  test('a new provider goes from Welcome through the set-up to the Dashboard', async ({
    api,
    page,
  }) => {
    await page.goto('/');

    await page.getByRole('radio', { name: /^Provider/ }).click();
    await signInByEmail(api, page, PROVIDER_EMAIL);
    await setUpBusiness(page);

    await expect(page.getByRole('heading', { name: PROVIDER_NAME })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Create your first activity' })).toBeVisible();
  });

  test('a returning provider lands on the Dashboard without choosing a role', async ({
    api,
    page,
  }) => {
    await createProvider(api);
    await page.goto('/');

    await signInByEmail(api, page, PROVIDER_EMAIL);

    await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  });

  test('the public page opens without a search location', async ({ api, page }) => {
    await createProvider(api);
    await openDashboard(api, page, PROVIDER_EMAIL);

    await pressButton(page, 'View your public page');

    await expect(page.getByText('Nothing listed right now')).toBeVisible();
  });

  test('switching to the family tabs asks for a location', async ({ api, page }) => {
    await createProvider(api);
    await openDashboard(api, page, PROVIDER_EMAIL);

    await openTab(page, 'Profile');
    await pressButton(page, 'Switch to family view');

    await expect(page.getByRole('button', { name: 'Use my location' })).toBeVisible();
  });
});

test('a family starts a business from Profile', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');

  await openTab(page, 'Profile');
  await pressButton(page, /^List your activities/);
  await setUpBusiness(page);

  await expect(page.getByText('Get ready for families')).toBeVisible();
});

test.describe('a provider', () => {
  test.beforeEach(({ api }) => createProvider(api));

  test('keeps the chosen mode after a restart', async ({ api, page }) => {
    await openDashboard(api, page, PROVIDER_EMAIL);
    await openTab(page, 'Profile');
    await pressButton(page, 'Switch to family view');
    await openTab(page, 'Profile');
    await pressButton(page, /^Switch to provider view/);
    await page.getByText('Get ready for families').waitFor();

    await page.reload();

    await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  });

  test('leaves no provider mode to the next user after sign-out', async ({ api, page }) => {
    await api.post('/dev/users', { data: { email: 'sam@example.com', displayName: 'Sam' } });
    await openDashboard(api, page, PROVIDER_EMAIL);
    await openTab(page, 'Profile');
    await pressButton(page, 'Sign out');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

    await signInByEmail(api, page, 'sam@example.com');

    await expect(page.getByText(/, Sam$/)).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('gets an inline message for a website that is not http or https', async ({ api, page }) => {
    await openDashboard(api, page, PROVIDER_EMAIL);
    await pressButton(page, /^Complete your profile/);
    const websiteField = page.getByRole('textbox', { name: 'Website' });

    await websiteField.fill('ftp://example.com');
    await pressButton(page, 'Save');

    await expect(page.getByText(/^Must be an http/)).toBeVisible();
    await expect(websiteField).toHaveValue('ftp://example.com');
  });

  test('sees a saved profile on the Dashboard at once', async ({ api, page }) => {
    await openDashboard(api, page, PROVIDER_EMAIL);
    await pressButton(page, /^Complete your profile/);

    await page.getByRole('textbox', { name: 'Website' }).fill(' Example.com ');
    await page.getByRole('textbox', { name: 'About your business' }).fill('Gym for toddlers.');
    await pressButton(page, 'Save');

    await expect(page.getByText('1 of 4 done')).toBeVisible();
  });
});

test.describe('a draft in the activity list', () => {
  test.beforeEach(async ({ api, page }) => {
    await createProvider(api);
    const { headers } = await openDashboard(api, page, PROVIDER_EMAIL);
    await api.post('/activities', { headers, data: { title: 'Baby Gym' } });
    await page.reload();
    await openTab(page, 'Activities');
  });

  test('is duplicated', async ({ page }) => {
    await runCommand(page, 'Duplicate');

    await expect(page.getByRole('button', { name: /^Actions for/ })).toHaveCount(2);
  });

  test('is deleted', async ({ page }) => {
    await runCommand(page, 'Delete draft');

    await expect(page.getByText('No drafts')).toBeVisible();
  });

  test('is archived and restored', async ({ page }) => {
    await runCommand(page, 'Archive');
    await page.getByRole('radio', { name: 'Archived 1' }).click();

    await runCommand(page, 'Restore');

    await expect(page.getByRole('radio', { name: 'Drafts 1' })).toBeChecked();
  });
});
