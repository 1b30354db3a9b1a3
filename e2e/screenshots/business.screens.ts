import { openTab, signInByEmail } from '../support/accounts';
import { openDashboard, setUpBusiness } from '../support/providers';
import { test } from '../support/screenshots';

const SEEDED_EMAIL = 'elena@example.com';

test('An established provider', async ({ api, capture, page }) => {
  await openDashboard(api, page, SEEDED_EMAIL);
  await page.getByText('Seats filled').waitFor();
  await capture('dashboard');
  await page.getByRole('button', { name: 'See all sessions' }).click();
  await page.getByRole('radio', { name: 'Past' }).waitFor();
  await capture('sessions');
  await page.reload();
  await openTab(page, 'Profile');
  await capture('profile');
  await page.getByRole('button', { name: /Edit business profile/ }).click();
  await page.getByRole('textbox', { name: 'Website' }).fill('ftp://example.com');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText(/^Must be an http/).waitFor();
  await capture('editor-error');
});

test('Activities', async ({ api, capture, page }) => {
  const actionsButton = page.getByRole('button', { name: /^Actions for/ }).first();
  await openDashboard(api, page, SEEDED_EMAIL);
  await openTab(page, 'Activities');
  await actionsButton.waitFor();
  await capture('activities');
  await actionsButton.click();
  await capture('actions');
  await page.getByRole('button', { name: 'Unpublish' }).click();
  await capture('confirmation');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unpublish' }).click();
  await page.getByText(/^Families have booked seats/).waitFor();
  await capture('refusal');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('radio', { name: /^Drafts/ }).click();
  await capture('drafts');
  await actionsButton.click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await capture('publish');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.context().setOffline(true);
  await actionsButton.click();
  await capture('actions-offline');
});

test('Loading and failure', async ({ api, capture, page }) => {
  await page.route('**/me/provider/dashboard', () => undefined);
  await openDashboard(api, page, SEEDED_EMAIL);
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();
  await capture('loading');
  await page.route('**/me/provider/dashboard', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
});

test.describe(() => {
  test.use({ searchLocation: null });

  test('A new provider', async ({ api, capture, page }) => {
    await page.goto('/');
    await page.getByRole('radio', { name: /^Provider/ }).click();
    await signInByEmail(api, page, 'new-provider@example.com');
    await page.getByText('Introduce yourself').waitFor();
    await capture('setup');
    await page.getByRole('button', { name: 'Close' }).click();
    await capture('intro');
    await page.getByRole('button', { name: 'Set up my business' }).click();
    await setUpBusiness(page, 'Tiny Tumblers Gymnastics and Movement Studio');
    await page.getByText('Get ready for families').waitFor();
    await capture('checklist');
    await openTab(page, 'Activities');
    await capture('activities-empty');
  });
});
