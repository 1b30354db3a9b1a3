import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { NORA, openTab } from '../support/accounts';
import { getButton } from '../support/activityEditor';
import { createApiUser } from '../support/apiUsers';
import { createBookableSession, holdSeat } from '../support/bookings';
import { pressButtons } from '../support/buttons';
import {
  addProposal,
  createPlan,
  getHeading,
  joinPlan,
  openInvite,
  openPlan,
} from '../support/plans';
import { test } from '../support/screenshots';

async function openPlansTab(page: Page) {
  await page.goto('/');
  await openTab(page, 'Plans');
}

async function openPlayDate(page: Page) {
  await openPlansTab(page);
  await pressButtons(page, /^Cousins’ play date, /);
  await getHeading(page, 'Vote on ideas').waitFor();
}

test('guest', async ({ capture, page }) => {
  await openPlansTab(page);
  await capture('guest');
});

test('first plan', async ({ capture, page, signIn }) => {
  await signIn();
  await openPlansTab(page);
  await getHeading(page, 'No plans yet').waitFor();
  await capture('list-empty');
  await pressButtons(page, 'New plan');
  await page.getByLabel('Plan name').fill('Museum play date');
  await capture('editor');
  await pressButtons(page, 'Create plan', 'Not now');
  await capture('plan-empty');
  await pressButtons(page, 'Back');
  await pressButtons(page, 'Join with a code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('7G2K-M9QX-4TBD');
  await pressButtons(page, 'Join plan');
  await page.getByText('That code doesn’t work').waitFor();
  await capture('join-error');
});

test('plan', async ({ capture, captureLargeText, page, signIn }) => {
  await signIn(NORA);
  await openPlansTab(page);
  await getButton(page, /^Cousins’ play date, /).waitFor();
  await capture('list');
  await captureLargeText('list');
  await openPlayDate(page);
  await capture('plan');
  await getButton(page, /^Top pick/).scrollIntoViewIfNeeded();
  await captureLargeText('plan');
  await pressButtons(page, /^Top pick/);
  await getButton(page, 'Book more seats').waitFor();
  await capture('proposal');
  await captureLargeText('proposal');
  await pressButtons(page, 'Close', 'Plan options');
  await capture('menu');
  await pressButtons(page, 'Members');
  await capture('members');
  await captureLargeText('members');
  await pressButtons(page, 'Leave plan');
  await capture('leave');
});

test('comments', async ({ capture, captureStates, page, signIn }) => {
  await signIn(NORA);
  await openPlayDate(page);
  await captureStates('comments', /\/comments(\?|$)/, () =>
    pressButtons(page, 'See all 5 comments'),
  );
  await page.getByText('Shall we do the morning').waitFor();
  await capture('comments');
  await pressButtons(page, 'Options for Grandma Ruth’s comment');
  await capture('comment-menu');
});

test('inviting', async ({ capture, captureLargeText, page, signIn }) => {
  await signIn(NORA);
  await openPlayDate(page);
  await pressButtons(page, 'Invite');
  await capture('invite-sheet');
  await captureLargeText('invite-sheet');
  await pressButtons(page, 'Choose from contacts');
  await capture('invite-contact');
  await page.evaluate(() => Object.assign(window, { puddlehopIsContactsDenied: true }));
  await pressButtons(page, 'Choose from contacts');
  await capture('invite-denied');
});

test('add to plan', async ({ api, capture, page, signIn }) => {
  await signIn(NORA);
  await page.goto(`/links/activities/${(await createBookableSession(api)).activityId}`);
  await pressButtons(page, 'Add to plan');
  await getButton(page, 'Time, Any time').waitFor();
  await capture('add-to-plan');
});

test('an idea for a dated plan', async ({ capture, page, signIn }) => {
  await signIn(NORA);
  await openPlayDate(page);
  await pressButtons(page, 'Add an idea');
  await page.getByRole('radio', { name: 'Search' }).click();
  const result = page.getByRole('dialog').getByText('Little Dino Diggers', { exact: true });
  await result.waitFor();
  await capture('chooser');
  await result.click();
  await pressButtons(page, 'Time, Any time');
  await capture('times');
});

test('links', async ({ api, capture, page, signIn }) => {
  await signIn();
  await openInvite(page, await createPlan(api, await createApiUser(api, 'Marcus')));
  await getButton(page, 'Join plan').waitFor();
  await capture('invite');
  await page.goto('/links/invites/7G2K-M9QX-4TBD');
  await getHeading(page, 'This invite no longer works').waitFor();
  await capture('invite-reset');
  await page.goto(`/links/plans/${randomUUID()}`);
  await getHeading(page, 'This plan is no longer available').waitFor();
  await capture('plan-unavailable');
});

test('long content with a booking', async ({ api, capture, page, signIn }) => {
  const user = await signIn({ displayName: 'Alexandria Featherstonehaugh-Montgomery' });
  const title = 'Grandma Rose’s 70th birthday weekend with all of the cousins';
  const plan = await createPlan(api, user, { title, date: '2037-09-23' });
  const session = await createBookableSession(api, { priceCents: 0 });
  await addProposal(api, user, plan, {
    ...session,
    comment: 'Aprons are provided, and so is tea.',
  });
  await holdSeat(api, user, session.sessionId);
  await joinPlan(api, await createApiUser(api, 'Bartholomew Oyelaran-Whitaker'), plan);
  await openPlan(page, plan);
  await page.getByRole('switch').click();
  await page.getByText('You have booked').waitFor();
  await capture('plan-long');
  await pressButtons(page, '2 members');
  await capture('members-long');
});

test('the list’s states', async ({ captureStates, page, signIn }) => {
  await signIn(NORA);
  await captureStates('list', /\/plans\?/, () => openPlansTab(page));
});

test('a plan’s states', async ({ captureStates, page, signIn }) => {
  await signIn(NORA);
  await openPlansTab(page);
  await captureStates('plan', /\/plans\/[\w-]+$/, () =>
    pressButtons(page, /^Cousins’ play date, /),
  );
});
