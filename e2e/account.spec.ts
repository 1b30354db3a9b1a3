import type { Page } from '@playwright/test';
import { addMonths, format } from 'date-fns';

import {
  browseAsGuest,
  enterCode,
  getEmailedCode,
  openTab,
  requestCode,
  signInByEmail,
} from './support/accounts';
import { expect, test } from './support/fixtures';

const EMAIL = 'sam@example.com';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function openWelcome(page: Page) {
  await page.goto('/');
  await openTab(page, 'Profile');
  await getButton(page, 'Sign in or sign up').click();
}

async function signOut(page: Page) {
  await getButton(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('Big days for little people').waitFor();
}

test.beforeEach(async ({ api }) => {
  await api.post('/dev/activities', { data: [{ title: 'Story Time' }] });
});

test.describe('first launch', () => {
  test.use({ searchLocation: null });

  test('a new family signs up, sets up and reaches Home', async ({ api, page }) => {
    await page.goto('/');
    await signInByEmail(api, page, EMAIL);

    await page.getByRole('textbox', { name: 'Your name' }).fill('Sam Rivera');
    await getButton(page, 'Continue').click();
    await getButton(page, 'Add a child').click();
    await page.getByRole('textbox', { name: 'Name or nickname' }).fill('Mia');
    await getButton(page, 'Birth year, Choose').click();
    await getButton(page, '2022').click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Mia, Born 2022').waitFor();
    await getButton(page, 'Continue').click();
    await getButton(page, 'Finish').click();
    await getButton(page, 'Enter a ZIP code or city').click();
    await page.getByRole('textbox', { name: 'ZIP code or city' }).fill('60614');
    await page.keyboard.press('Enter');

    await expect(page.getByText(/^Good \w+, Sam$/)).toBeVisible();
  });
});

test('a code pasted with spaces signs in', async ({ api, page }) => {
  await api.post('/dev/users', { data: { email: EMAIL, displayName: 'Sam Rivera' } });
  await openWelcome(page);
  await requestCode(page, EMAIL);
  const code = await getEmailedCode(api, EMAIL);

  await page
    .getByRole('textbox', { name: '6-digit code' })
    .fill(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(page.getByRole('heading', { name: 'Sam Rivera' })).toBeVisible();
});

test("a guest's heart is saved after sign-in, across a restart", async ({ api, page }) => {
  await page.goto('/');
  await page.getByText('Story Time').click();
  await getButton(page, 'Back').waitFor();
  await getButton(page, 'Save Story Time').last().click();
  await requestCode(page, EMAIL);

  await page.goto('/');
  await enterCode(api, page, EMAIL);
  await getButton(page, 'Skip').click();

  await expect(page.getByRole('heading', { name: 'Story Time' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Let’s go play')).toBeVisible();
  await expect(getButton(page, 'Remove Story Time from saved')).toBeVisible();
});

test('a saved activity is listed on a second device', async ({
  openSecondDevice,
  page,
  signIn,
}) => {
  const secondPage = await openSecondDevice();
  await signIn({ email: EMAIL });
  await signIn({ email: EMAIL }, secondPage);
  await page.goto('/');
  const savedResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await getButton(page, 'Save Story Time').click();
  await savedResponse;

  await secondPage.goto('/');
  await openTab(secondPage, 'Profile');
  await getButton(secondPage, 'Saved activities, 1').click();

  await expect(getButton(secondPage, 'Remove Story Time from saved')).toBeVisible();
});

test('an expired access token is refreshed unnoticed', async ({ api, page, signIn }) => {
  await signIn({ displayName: 'Sam Rivera' });
  await api.post('/dev/clock/advance', { data: { seconds: 16 * 60 } });

  await page.goto('/');

  await expect(page.getByText(/^Good \w+, Sam$/)).toBeVisible();
});

test('a due date is set from the profile', async ({ page, signIn }) => {
  const dueDate = addMonths(new Date(), 3);
  await signIn();
  await page.goto('/');
  await openTab(page, 'Profile');

  await getButton(page, 'Due date, Optional').click();
  await getButton(page, 'Due date, Choose a date').click();
  await page.locator('input[type="date"]').fill(format(dueDate, 'yyyy-MM-dd'));
  await getButton(page, 'Done').click();
  await getButton(page, `Due date, ${format(dueDate, 'MMM d, yyyy')}`).waitFor();
  await getButton(page, 'Close').click();

  await expect(getButton(page, `Baby, Due ${format(dueDate, 'MMM d')}`)).toBeVisible();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a due date keeps its day', async ({ api, page, signIn }) => {
    const { headers } = await signIn();
    await api.patch('/me', { headers, data: { dueDate: '2027-07-02' } });
    await page.goto('/');

    await openTab(page, 'Profile');

    await expect(getButton(page, 'Baby, Due Jul 2')).toBeVisible();
  });
});

test('signing out ends the session on the server', async ({ api, page, signIn }) => {
  const { headers } = await signIn();
  await page.goto('/');
  await openTab(page, 'Profile');

  await signOut(page);

  await expect
    .poll(async () => (await api.get('/me', { headers, failOnStatusCode: false })).status())
    .toBe(401);
});

test('signing out offline leaves nothing of the user in storage', async ({ page, signIn }) => {
  const user = await signIn({ email: EMAIL, displayName: 'Sam Rivera' });
  await page.goto('/');
  await openTab(page, 'Profile');
  await page.getByText('Sam Rivera').waitFor();
  await page.context().setOffline(true);

  await signOut(page);

  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storage).not.toMatch(new RegExp(`Sam Rivera|${EMAIL}|${user.id}|refreshToken`));
});

test('deleting the account shows its consequences, then removes it', async ({
  api,
  page,
  signIn,
}) => {
  const { headers } = await signIn();
  await api.post('/me/children', { headers, data: { nickname: 'Mia', birthYear: 2022 } });
  await page.goto('/');
  await openTab(page, 'Profile');

  await getButton(page, 'Delete account').click();
  await page.getByText('Details of 1 child').waitFor();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await browseAsGuest(page);

  await expect(page.getByText('Let’s go play')).toBeVisible();
  expect((await api.get('/me', { headers, failOnStatusCode: false })).status()).toBe(401);
});
