import type { Page } from '@playwright/test';

import { enterCode, NORA, openTab, requestCode } from '../support/accounts';
import { pressButton } from '../support/buttons';
import { getChicagoDate } from '../support/matching';
import { test } from '../support/screenshots';

async function openProfile(page: Page) {
  await page.goto('/');
  await openTab(page, 'Profile');
}

test.describe('fresh install', () => {
  test.use({ searchLocation: null });

  test('sign-up', async ({ api, capture, captureLargeText, page }) => {
    const email = 'new.family@example.com';
    await page.goto('/');
    await page.getByText('Big days for little people').waitFor();
    await capture('welcome');
    await captureLargeText('welcome');

    await pressButton(page, 'Email me a code');
    await capture('welcome-invalid');

    await requestCode(page, email);
    await capture('code');

    await page.getByRole('textbox', { name: '6-digit code' }).fill('123456');
    await page.getByText(/That code isn’t right/).waitFor();
    await capture('code-refused');
    await captureLargeText('code-refused');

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
    await captureLargeText('setup-children');

    await pressButton(page, 'Continue');
    await capture('setup-due-date');
  });

  test('Welcome without a connection', async ({ capture, page }) => {
    await page.goto('/');
    await page.getByText('Big days for little people').waitFor();
    await page.context().setOffline(true);
    await capture('welcome-offline');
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
  await pressButton(page, 'Recently viewed');
  await capture('recent-empty');
});

test('Privacy Policy', async ({ capture, captureStates, page }) => {
  await openProfile(page);
  await captureStates('privacy', /\/legal\//, () => pressButton(page, 'Privacy Policy'));
  await capture('privacy');
});

test('Profile', async ({ capture, captureLargeText, captureStates, page, signIn }) => {
  await signIn(NORA);
  await captureStates('profile', '**/me', () => openProfile(page));
  await capture('profile');
  await captureLargeText('profile');
});

test('editors', async ({ capture, page, signIn }) => {
  await signIn(NORA);
  await openProfile(page);
  await pressButton(page, /^Mia, Born/);
  await capture('child');

  await pressButton(page, 'Close');
  await pressButton(page, 'Edit profile');
  await capture('editor');

  await page.getByRole('textbox', { name: 'Your name' }).fill('Nora B');
  await pressButton(page, 'Close');
  await capture('discard');
});

test('saved activities', async ({ capture, captureStates, page, signIn }) => {
  await signIn(NORA);
  await openProfile(page);
  await captureStates('saved', /\/me\/saved-activities/, () =>
    pressButton(page, /^Saved activities/),
  );
  await capture('saved');
});

test('notification settings', async ({ capture, captureStates, page, signIn }) => {
  await signIn(NORA);
  await openProfile(page);
  await captureStates('notifications', /notification-settings/, () =>
    pressButton(page, 'Notifications'),
  );
  await capture('notifications');
});

test('account deletion', async ({ capture, captureStates, page, signIn }) => {
  await signIn(NORA);
  await openProfile(page);
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await capture('profile-end');

  await captureStates('delete', /deletion/, () => pressButton(page, 'Delete account'));
  await capture('delete');
});

test('long names, empty and offline', async ({ api, capture, page, signIn }) => {
  const { headers } = await signIn({ displayName: 'Maximiliana Featherstonehaugh-Okonkwo' });
  for (const nickname of ['Bartholomew-James', 'Ada', 'Wilhelmina Rose']) {
    await api.post('/me/children', { headers, data: { nickname, birthYear: 2021 } });
  }
  await api.patch('/me', { headers, data: { dueDate: getChicagoDate(84) } });
  await openProfile(page);
  await pressButton(page, 'Saved activities');
  await page.getByText('Nothing saved yet').waitFor();
  await capture('saved-empty');

  await pressButton(page, 'Back');
  await pressButton(page, /^Baby/);
  await capture('due-date');

  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await capture('profile-long-names');

  await pressButton(page, 'Edit profile');
  await capture('editor-offline');
});
