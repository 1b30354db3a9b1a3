import type { Page } from '@playwright/test';

import { enterCode, NORA, openTab, requestCode } from '../support/accounts';
import { test } from '../support/screenshots';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function openProfile(page: Page) {
  await page.goto('/');
  await openTab(page, 'Profile');
}

test.describe('fresh install', () => {
  test.use({ searchLocation: null });

  test('sign-up', async ({ api, capture, page }) => {
    const email = 'new.family@example.com';
    await page.goto('/');
    await page.getByText('Big days for little people').waitFor();
    await capture('welcome');

    await pressButton(page, 'Email me a code');
    await capture('welcome-invalid');

    await requestCode(page, email);
    await capture('code');

    await page.getByRole('textbox', { name: '6-digit code' }).fill('123456');
    await page.getByText(/That code isn’t right/).waitFor();
    await capture('code-refused');

    await enterCode(api, page, email);
    await page.getByRole('textbox', { name: 'Your name' }).fill('Sam Rivera');
    await capture('setup-name');

    await pressButton(page, 'Continue');
    await pressButton(page, 'Add a child');
    await page.getByRole('textbox', { name: 'Name or nickname' }).fill('Mia');
    await pressButton(page, 'Birth year, Choose');
    await capture('child-year');

    await pressButton(page, '2022');
    await pressButton(page, 'Save');
    await page.getByText('Born 2022').waitFor();
    await capture('setup-children');

    await pressButton(page, 'Continue');
    await capture('setup-due-date');
  });
});

test('guest', async ({ capture, page }) => {
  await openProfile(page);
  await capture('guest');

  await pressButton(page, /^Appearance/);
  await capture('appearance');

  await pressButton(page, 'Close');
  await pressButton(page, 'About and contact');
  await page.getByText('Email us').waitFor();
  await capture('about');

  await pressButton(page, 'Back');
  await pressButton(page, 'Privacy Policy');
  await page.getByText(/Last updated/).waitFor();
  await capture('privacy');
});

test('profile', async ({ capture, page, signIn }) => {
  await signIn(NORA);
  await page.goto('/');
  await page.getByText('Near you').waitFor();
  await capture('home');

  await openTab(page, 'Profile');
  await capture('profile');

  await pressButton(page, /^Mia, Born/);
  await capture('child');

  await pressButton(page, 'Close');
  await pressButton(page, 'Edit profile');
  await capture('editor');

  await page.getByRole('textbox', { name: 'Your name' }).fill('Nora B');
  await pressButton(page, 'Close');
  await capture('discard');
});

test('loading and unreachable', async ({ capture, page, signIn }) => {
  await signIn(NORA);
  await page.route('**/me', () => undefined);
  await openProfile(page);
  await capture('profile-loading');

  await page.route('**/me', (route) => route.abort());
  await openProfile(page);
  await page.getByText('That didn’t load').waitFor();
  await capture('profile-error');
});

test('settings', async ({ capture, page, signIn }) => {
  await signIn(NORA);
  await openProfile(page);
  await pressButton(page, /^Saved activities/);
  await page
    .getByRole('button', { name: /from saved$/ })
    .first()
    .waitFor();
  await capture('saved');

  await pressButton(page, 'Back');
  await pressButton(page, 'Notifications');
  await page.getByText('Reminders').waitFor();
  await capture('notifications');

  await pressButton(page, 'Back');
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await capture('profile-end');

  await pressButton(page, 'Delete account');
  await page.getByText('Your profile').waitFor();
  await capture('delete');
});

test('long names, empty and offline', async ({ api, capture, page, signIn }) => {
  const { headers } = await signIn({ displayName: 'Maximiliana Featherstonehaugh-Okonkwo' });
  for (const nickname of ['Bartholomew-James', 'Ada', 'Wilhelmina Rose']) {
    await api.post('/me/children', { headers, data: { nickname, birthYear: 2021 } });
  }
  await api.patch('/me', { headers, data: { dueDate: '2027-07-02' } });
  await openProfile(page);
  await pressButton(page, 'Saved activities');
  await page.getByText('Nothing saved yet').waitFor();
  await capture('saved-empty');

  await pressButton(page, 'Back');
  await pressButton(page, /^Baby/);
  await capture('due-date');

  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await capture('profile-offline');

  await pressButton(page, 'Edit profile');
  await capture('editor-offline');
});
