import { enterCode, openTab, requestCode } from './support/accounts';
import { getButton } from './support/activityEditor';
import { createApiUser } from './support/apiUsers';
import { pressButtons } from './support/buttons';
import { createActivity } from './support/device';
import { expect, test } from './support/fixtures';
import {
  addProposal,
  createPlan,
  getHeading,
  joinPlan,
  openInvite,
  openPlan,
} from './support/plans';

test('acceptance check 8: plan invite', async ({ api, openSecondDevice, page, signIn }) => {
  const owner = await signIn({ displayName: 'Nora' });
  const plan = await createPlan(api, owner);
  await addProposal(api, owner, plan, { activityId: await createActivity(api, 'Clay Club') });
  await openPlan(page, plan);
  const sharedUrl = new Promise<string>((resolve) =>
    page.once('dialog', (dialog) => dialog.dismiss().then(() => resolve(dialog.defaultValue()))),
  );
  await pressButtons(page, 'Invite', 'Share invite link', 'Close');
  const memberPage = await openSecondDevice();
  await signIn({ displayName: 'Priya' }, memberPage);

  await memberPage.goto(new URL(await sharedUrl).pathname);
  await pressButtons(memberPage, 'Join plan', 'Not now', 'Vote for Clay Club, 0 votes');

  await expect(getButton(memberPage, 'Remove your vote for Clay Club, 1 vote')).toBeVisible();
  await expect(getButton(page, 'Vote for Clay Club, 1 vote')).toBeVisible();
  await expect(getButton(page, '2 members')).toBeVisible();
});

test('an invite opens once after a sign-in that spans a relaunch', async ({ api, page }) => {
  const email = 'priya@example.com';
  await api.post('/dev/users', { data: { email, displayName: 'Priya' } });
  await openInvite(page, await createPlan(api, await createApiUser(api, 'Nora')));
  await requestCode(page, email);

  await page.goto('/');
  await enterCode(api, page, email);

  await expect(getHeading(page, 'Play date')).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(getHeading(page, 'Let’s go play')).toBeVisible();
  await page.goto('/');
  await expect(getHeading(page, 'Let’s go play')).toBeVisible();
  await expect(getButton(page, 'Join plan')).toHaveCount(0);
});

test('a typed code joins in lower case and with spaces', async ({ api, page, signIn }) => {
  const { inviteCode } = await createPlan(api, await createApiUser(api, 'Nora'));
  await signIn();
  await page.goto('/');
  await openTab(page, 'Plans');
  await pressButtons(page, 'I have an invite code');

  await page
    .getByRole('textbox', { name: 'Invite code' })
    .fill(`${inviteCode}`.toLowerCase().replaceAll('-', ' '));
  await pressButtons(page, 'Join plan', 'Not now');

  await expect(getButton(page, '2 members')).toBeVisible();
});

test('a wrong code’s error clears when the code is edited', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await openTab(page, 'Plans');
  await pressButtons(page, 'I have an invite code');
  const codeInput = page.getByRole('textbox', { name: 'Invite code' });
  const codeError = page.getByText('That code doesn’t work');
  await codeInput.fill('7G2K-M9QX-4TBD');
  await pressButtons(page, 'Join plan');
  await codeError.waitFor();

  await codeInput.fill('7G2K-M9QX-4TB');

  await expect(codeError).toBeHidden();
});

test('a member’s own invite leads to the plan', async ({ api, page, signIn }) => {
  await openInvite(page, await createPlan(api, await signIn()));

  await pressButtons(page, 'Open plan');

  await expect(getHeading(page, 'Vote on ideas')).toBeVisible();
});

test('an invite with a reset code says so', async ({ api, page, signIn }) => {
  const plan = await createPlan(api, await signIn());
  await openPlan(page, plan);
  await pressButtons(page, 'Invite', 'Reset code', 'Reset');
  await page.getByText(`${plan.inviteCode}`).waitFor({ state: 'detached' });

  await openInvite(page, plan);

  await expect(getHeading(page, 'This invite no longer works')).toBeVisible();
});

test('a removed member’s open plan closes', async ({ api, openSecondDevice, page, signIn }) => {
  const plan = await createPlan(api, await signIn());
  const memberPage = await openSecondDevice();
  await joinPlan(api, await signIn({ displayName: 'Priya' }, memberPage), plan);
  await openPlan(memberPage, plan);
  await openPlan(page, plan);

  await pressButtons(page, '2 members', 'Options for Priya', 'Remove Priya', 'Remove');

  await expect(getHeading(memberPage, 'This plan is no longer available')).toBeVisible();
});

test('a member leaves from the members screen', async ({ api, page, signIn }) => {
  const plan = await createPlan(api, await createApiUser(api, 'Nora'));
  await joinPlan(api, await signIn(), plan);
  await openPlan(page, plan);

  await pressButtons(page, '2 members', 'Leave plan', 'Leave');
  await openTab(page, 'Plans');

  await expect(getHeading(page, 'No plans yet')).toBeVisible();
});

test('a member’s row opens a conversation', async ({ api, page, signIn }) => {
  const plan = await createPlan(api, await createApiUser(api, 'Nora'));
  await joinPlan(api, await signIn(), plan);
  await openPlan(page, plan);

  await pressButtons(page, '2 members', 'Message Nora');

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});
