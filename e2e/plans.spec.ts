import type { Page } from '@playwright/test';
import { addMonths, format } from 'date-fns';

import { openTab, signInByEmail } from './support/accounts';
import { getButton } from './support/activityEditor';
import { createApiUser } from './support/apiUsers';
import { createBookableSession, holdSeat } from './support/bookings';
import { pressButtons } from './support/buttons';
import { createActivity } from './support/device';
import { expect, test } from './support/fixtures';
import { addProposal, createPlan, getHeading, joinPlan, openPlan } from './support/plans';

async function pickDate(page: Page, isoDate: string) {
  await page.locator('input[type="date"]').fill(isoDate);
  await pressButtons(page, 'Done');
}

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a plan’s date and a due date keep their day in Los Angeles', async ({
    browser,
    page,
    preparePage,
    signIn,
  }) => {
    const email = 'nora@example.com';
    await signIn({ email, displayName: 'Nora' });
    const dueDate = addMonths(new Date(), 3);
    const dueDateLabel = `Baby, Due ${format(dueDate, 'MMM d')}`;
    await page.goto('/');
    await openTab(page, 'Profile');
    await pressButtons(page, 'Due date, Optional', 'Due date, Choose a date');
    await pickDate(page, format(dueDate, 'yyyy-MM-dd'));
    await pressButtons(page, 'Close');
    await getButton(page, dueDateLabel).waitFor();
    await openTab(page, 'Plans');
    await pressButtons(page, 'New plan', 'Date, Choose a date');
    await pickDate(page, '2037-07-02');
    await page.getByLabel('Plan name').fill('Lake day');
    await pressButtons(page, 'Create plan', 'Not now');

    const context = await browser.newContext({ timezoneId: 'America/Los_Angeles' });
    const secondPage = await preparePage(await context.newPage());
    await signIn({ email }, secondPage);
    await secondPage.goto('/');

    await expect(page.getByText('Thursday, July 2, 2037').last()).toBeVisible();
    await openTab(secondPage, 'Plans');
    await expect(secondPage.getByText('Thursday, July 2, 2037')).toBeVisible();
    await openTab(secondPage, 'Profile');
    await expect(getButton(secondPage, dueDateLabel)).toBeVisible();
    await context.close();
  });
});

test('a renamed plan shows its new name in the list', async ({ api, page, signIn }) => {
  await createPlan(api, await signIn());
  await page.goto('/');
  await openTab(page, 'Plans');
  await pressButtons(page, /^Play date, /, 'Plan options', 'Edit plan');

  await page.getByLabel('Plan name').fill('Zoo trip');
  await pressButtons(page, 'Save');
  await getHeading(page, 'Zoo trip').waitFor();
  await pressButtons(page, 'Back');

  await expect(getButton(page, /^Zoo trip, /)).toBeVisible();
});

test('a deleted plan leaves the list', async ({ api, page, signIn }) => {
  await createPlan(api, await signIn());
  await page.goto('/');
  await openTab(page, 'Plans');

  await pressButtons(page, /^Play date, /, 'Plan options', 'Delete plan', 'Delete');

  await expect(getHeading(page, 'No plans yet')).toBeVisible();
});

test('a guest signs in and adds a session to a new plan', async ({ api, page }) => {
  await api.post('/dev/users', { data: { email: 'nora@example.com', displayName: 'Nora' } });
  await page.goto(`/links/activities/${(await createBookableSession(api)).activityId}`);
  await pressButtons(page, 'Add to plan');
  await signInByEmail(api, page, 'nora@example.com');

  await page.getByLabel('Plan name').fill('Play date');
  await pressButtons(page, 'Time, Any time');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /[AP]M$/ })
    .click();
  await pressButtons(page, 'Add idea', 'Not now');

  await expect(getHeading(page, 'Play date')).toBeVisible();
  await expect(getButton(page, /^Clay Club.*[AP]M · \$12$/)).toBeVisible();
});

test('a saved activity is proposed from the plan', async ({ api, page, signIn }) => {
  const user = await signIn();
  await api.put(`/me/saved-activities/${await createActivity(api, 'Clay Club')}`, {
    headers: user.headers,
  });
  await openPlan(page, await createPlan(api, user));

  await pressButtons(page, 'Add an idea', /^Clay Club/, 'Add idea');

  await expect(getButton(page, 'Vote for Clay Club, 0 votes')).toBeVisible();
});

test('a note on an idea that the plan already has stays in the form', async ({
  api,
  page,
  signIn,
}) => {
  const user = await signIn();
  const activityId = await createActivity(api, 'Clay Club');
  await addProposal(api, user, await createPlan(api, user), { activityId });
  await page.goto(`/links/activities/${activityId}`);
  await pressButtons(page, 'Add to plan');
  const noteInput = page.getByRole('textbox', { name: 'Note' });

  await noteInput.fill('Bring aprons');
  await pressButtons(page, 'Add idea');

  await expect(page.getByText('This idea is already in the plan.')).toBeVisible();
  await expect(noteInput).toHaveValue('Bring aprons');
});

test('a removed proposal leaves the plan', async ({ api, page, signIn }) => {
  const user = await signIn();
  const plan = await createPlan(api, user);
  await addProposal(api, user, plan, { activityId: await createActivity(api, 'Clay Club') });
  await openPlan(page, plan);

  await pressButtons(page, /^Clay Club/, 'Remove from plan', 'Remove');

  await expect(getHeading(page, 'No ideas yet')).toBeVisible();
});

test('a proposal’s Book button opens its session', async ({ api, page, signIn }) => {
  const user = await signIn();
  const plan = await createPlan(api, user);
  await addProposal(api, user, plan, await createBookableSession(api));
  await openPlan(page, plan);

  await pressButtons(page, /^Clay Club/, 'Book');

  await expect(getButton(page, 'Pay with PayPal')).toBeEnabled();
});

test('a shared booking shows to another member', async ({
  api,
  openSecondDevice,
  page,
  signIn,
}) => {
  const owner = await signIn({ displayName: 'Nora Bennett' });
  const plan = await createPlan(api, owner);
  const session = await createBookableSession(api, { priceCents: 0 });
  await addProposal(api, owner, plan, session);
  await holdSeat(api, owner, session.sessionId);
  const memberPage = await openSecondDevice();
  await joinPlan(api, await signIn({}, memberPage), plan);
  await openPlan(memberPage, plan);
  await openPlan(page, plan);

  await page.getByRole('switch', { name: 'Show that I’ve booked' }).click();

  await expect(memberPage.getByText('Nora has booked')).toBeVisible();
});

test('a reconnect shows missed comments and sends the typed one', async ({ api, page, signIn }) => {
  const owner = await createApiUser(api, 'Nora');
  const plan = await createPlan(api, owner);
  await joinPlan(api, await signIn(), plan);
  await openPlan(page, plan);
  const commentInput = page.getByRole('textbox', { name: 'Add a comment' });
  await page.context().setOffline(true);
  await commentInput.fill('I can drive');
  await expect(getButton(page, 'Send')).toBeDisabled();
  await api.post(`/plans/${plan.id}/comments`, { ...owner, data: { text: 'Morning suits us' } });

  await page.context().setOffline(false);
  await page.getByText('Morning suits us').waitFor();
  await pressButtons(page, 'Send');

  await expect(commentInput).toHaveValue('');
  await expect(page.getByText('I can drive')).toBeVisible();
});

test('scrolling the comments loads the oldest one', async ({ api, page, signIn }) => {
  const { headers } = await signIn();
  const plan = await createPlan(api, { headers });
  for (let number = 1; number <= 45; number += 1) {
    await api.post(`/plans/${plan.id}/comments`, { headers, data: { text: `Comment ${number}` } });
  }
  await openPlan(page, plan);

  await pressButtons(page, 'See all 45 comments');

  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Comment 1', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass();
});
