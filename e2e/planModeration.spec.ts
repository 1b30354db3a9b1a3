import { createApiUser } from './support/apiUsers';
import { pressButtons } from './support/buttons';
import { expect, test } from './support/fixtures';
import { createPlan, joinPlan, openPlan } from './support/plans';

const MEMBER_COMMENT = 'Morning suits us';
const OWNER_COMMENT = 'I can drive';

test.beforeEach(async ({ api, page, signIn }) => {
  const owner = await signIn();
  const member = await createApiUser(api, 'Dan');
  const plan = await createPlan(api, owner);
  const commentsPath = `/plans/${plan.id}/comments`;
  await joinPlan(api, member, plan);
  await api.post(commentsPath, { headers: member.headers, data: { text: MEMBER_COMMENT } });
  await api.post(commentsPath, { headers: owner.headers, data: { text: OWNER_COMMENT } });
  await openPlan(page, plan);
});

test('a member is reported from the members screen', async ({ page }) => {
  await pressButtons(page, '2 members', 'Options for Dan', 'Report this person');
  await pressButtons(page, 'Spam or scam', 'Send report');

  await expect(page.getByText('Our editors will take a look')).toBeVisible();
});

test('a report names the comment, not its author', async ({ page }) => {
  const reportRequest = page.waitForRequest('**/reports');

  await pressButtons(page, 'Options for Dan’s comment', 'Report this comment');
  await pressButtons(page, 'Spam or scam', 'Send report');

  await expect(page.getByText('Our editors will take a look')).toBeVisible();
  expect((await reportRequest).postDataJSON()).toMatchObject({ targetType: 'planComment' });
});

test('blocking a commenter hides their comment', async ({ page }) => {
  await pressButtons(page, 'Options for Dan’s comment', 'Block Dan', 'Block');

  await expect(page.getByText(MEMBER_COMMENT)).toBeHidden();
  await expect(page.getByText(OWNER_COMMENT)).toBeVisible();
});

test('the owner deletes a member’s comment', async ({ page }) => {
  await pressButtons(page, 'Options for Dan’s comment', 'Delete comment', 'Delete');

  await expect(page.getByText(MEMBER_COMMENT)).toBeHidden();
  await expect(page.getByText(OWNER_COMMENT)).toBeVisible();
});

test('an author deletes their own comment', async ({ page }) => {
  await pressButtons(page, 'Delete your comment', 'Delete');

  await expect(page.getByText(OWNER_COMMENT)).toBeHidden();
  await expect(page.getByText(MEMBER_COMMENT)).toBeVisible();
});
