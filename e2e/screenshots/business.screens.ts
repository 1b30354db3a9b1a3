import { openTab, signInByEmail } from '../support/accounts';
import { getButton, getInput } from '../support/activityEditor';
import { confirmAction, pressButton } from '../support/buttons';
import { openDashboard, SEEDED_PROVIDER_EMAIL, setUpBusiness } from '../support/providers';
import { test } from '../support/screenshots';

test('Dashboard', async ({ api, capture, captureLargeText, captureStates, page }) => {
  await captureStates('dashboard', '**/me/provider/dashboard', () =>
    openDashboard(api, page, SEEDED_PROVIDER_EMAIL),
  );
  await capture('dashboard');
  await captureLargeText('dashboard');
  await captureStates('sessions', '**/me/sessions?*', () => pressButton(page, 'See all sessions'));
  await capture('sessions');
  await captureLargeText('sessions');
});

test('Profile', async ({ api, capture, captureLargeText, page }) => {
  await openDashboard(api, page, SEEDED_PROVIDER_EMAIL);
  await openTab(page, 'Profile');
  await capture('profile');
  await captureLargeText('profile');
  await pressButton(page, /Edit business profile/);
  await getInput(page, 'Website (optional)').fill('ftp://example.com');
  await pressButton(page, 'Save');
  await page.getByText(/^Must be an http/).waitFor();
  await capture('editor-error');
  await page.context().setOffline(true);
  await capture('editor-offline');
});

test('Activities', async ({ api, capture, captureLargeText, captureStates, page }) => {
  const actionsButton = getButton(page, /^Actions for/).first();
  await captureStates('activities', /\/me\/activities\?status=published/, async () => {
    await openDashboard(api, page, SEEDED_PROVIDER_EMAIL);
    await openTab(page, 'Activities');
  });
  await capture('activities');
  await captureLargeText('activities');
  await actionsButton.click();
  await capture('actions');
  await pressButton(page, 'Unpublish');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unpublish' }).click();
  await page.getByText(/^Families have booked seats/).waitFor();
  await capture('refusal');
  await captureLargeText('refusal');
  await confirmAction(page, 'Not now');
  await page.getByRole('radio', { name: /^Drafts/ }).click();
  await capture('drafts');
  await actionsButton.click();
  await pressButton(page, 'Publish');
  await capture('publish');
  await confirmAction(page, 'Not now');
  await page.context().setOffline(true);
  await actionsButton.click();
  await capture('actions-offline');
});

test.describe('on a fresh install', () => {
  test.use({ searchLocation: null });

  test('A new provider', async ({ api, capture, captureLargeText, page }) => {
    await page.goto('/');
    await page.getByRole('radio', { name: /^Provider/ }).click();
    await signInByEmail(api, page, 'new-provider@example.com');
    await page.getByText('Introduce yourself').waitFor();
    await capture('setup');
    await captureLargeText('setup');
    await pressButton(page, 'Close');
    await capture('intro');
    await pressButton(page, 'Set up my business');
    await setUpBusiness(page, 'Tiny Tumblers Gymnastics and Movement Studio');
    await page.getByText('Get ready for families').waitFor();
    await capture('checklist');
    await captureLargeText('checklist');
    await openTab(page, 'Activities');
    await capture('activities-empty');
    await openTab(page, 'Profile');
    await pressButton(page, 'Sessions and bookings');
    await page.getByText('No upcoming sessions').waitFor();
    await capture('sessions-empty');
    await pressButton(page, 'Back');
    await pressButton(page, 'Earnings');
    await page.getByText('By session').waitFor();
    await capture('earnings-empty');
  });
});
