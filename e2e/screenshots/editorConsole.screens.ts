import { createFamily, openTab } from '../support/accounts';
import { getButton, getInput, openStep } from '../support/activityEditor';
import { createApiUser } from '../support/apiUsers';
import {
  createFailedRefund,
  EDITOR,
  fileReports,
  openConsole,
  openTool,
} from '../support/editorConsole';
import { test } from '../support/screenshots';

const EMPTY_PAGE = { items: [], nextCursor: null, openCount: 0 };
const LONG_NAME = 'Maximiliana Featherstonehaugh-Smythe';
const TOOL_TITLES = {
  'unverified-providers': 'Providers to verify',
  'failed-refunds': 'Failed refunds',
  'suspended-users': 'Suspended accounts',
  'audit-log': 'Audit log',
};

test.beforeEach(async ({ signIn }) => {
  await signIn({ email: EDITOR.email });
});

test('Profile', async ({ capture, page }) => {
  await page.goto('/');
  await openTab(page, 'Profile');
  await page.getByText(/waiting$/).waitFor();
  await capture('profile');
});

test('Queue', async ({ api, capture, captureLargeText, captureStates, page }) => {
  await captureStates('queue', '**/editor/queue*', () => openConsole(page));
  await capture('queue');
  await captureLargeText('queue');
  await getButton(page, /^Details of Tip/).click();
  await capture('case');
  await captureLargeText('case');
  await getButton(page, 'Close').click();
  await getButton(page, /^Remove Review/).click();
  await capture('remove');

  await fileReports(api, 'user', (await createFamily(api, LONG_NAME)).id);
  await openConsole(page);
  await getButton(page, /^Suspend Max/).scrollIntoViewIfNeeded();
  await capture('queue-profile');
});

test('An edited review', async ({ api, capture, captureLargeText, page }) => {
  const [activity] = await (
    await api.post('/dev/activities', { data: [{ title: 'Story Time' }] })
  ).json();
  const { headers } = await createFamily(api);
  const data = { rating: 2, text: 'Message me for cheaper lessons.' };
  const review = await (
    await api.post(`/activities/${activity.id}/reviews`, { headers, data })
  ).json();
  await fileReports(api, 'review', review.id);
  await api.patch(`/reviews/${review.id}`, { headers, data: { text: 'A bit crowded for us.' } });

  await openConsole(page);
  await page.getByText('When reported').waitFor();
  await capture('queue-edited');
  await getButton(page, /^Details of Review of Story Time/).click();
  await capture('case-edited');
  await captureLargeText('case-edited');
});

test('Lists', async ({ capture, captureLargeText, captureStates, page }) => {
  await captureStates('lists', '**/editor/lists*', () => openConsole(page, 'Lists'));
  await capture('lists');
  await captureLargeText('lists');
  await captureStates('list-form', '**/editor/lists/*', () =>
    getButton(page, /^Live/).first().click(),
  );
  await capture('list-form');
  await getButton(page, 'Add activities').scrollIntoViewIfNeeded();
  await capture('list-activities');
  await captureLargeText('list-activities');
  await getButton(page, 'Preview').click();
  await capture('list-preview');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add activities').click();
  await page.getByRole('dialog').getByText(/ mi$/).first().waitFor();
  await capture('picker');
  await captureLargeText('picker');
  await page.getByRole('radio', { name: 'Trending' }).click();
  await capture('picker-trending');
});

test('Campaigns', async ({ capture, captureLargeText, captureStates, page }) => {
  await captureStates('campaigns', '**/editor/campaigns*', () => openConsole(page, 'Campaigns'));
  await capture('campaigns');
  await captureLargeText('campaigns');
  await getButton(page, 'New campaign').click();
  await getButton(page, 'Save campaign').click();
  await capture('campaign-errors');
  await getButton(page, 'Close').click();
  await getButton(page, /^Edit /)
    .first()
    .click();
  await getInput(page, 'Title').waitFor();
  await capture('campaign-form');
  await getButton(page, 'Preview').click();
  await capture('campaign-preview');
});

test('Tools', async ({ api, capture, captureLargeText, page }) => {
  await createFailedRefund(api);
  const { headers } = await createApiUser(api, undefined, EDITOR.email);
  for (const displayName of ['Chris M.', LONG_NAME]) {
    const { id } = await createFamily(api, displayName);
    await api.post(`/editor/users/${id}/suspend`, { headers });
  }
  await openConsole(page);
  await getButton(page, /^More tools/).click();
  await capture('tools');
  await getButton(page, 'Close').click();
  for (const [name, title] of Object.entries(TOOL_TITLES)) {
    await openTool(page, title);
    await page.waitForLoadState('networkidle');
    await capture(name);
    await captureLargeText(name);
    await getButton(page, 'Back').click();
  }
});

test('Drop-in places', async ({ capture, page }) => {
  await openConsole(page);
  await openTool(page, 'Drop-in places');
  await getButton(page, /^Actions for/)
    .first()
    .waitFor();
  await capture('places');
  await getButton(page, 'New place').click();
  await getInput(page, 'Title').waitFor();
  await capture('place-basics');
  await openStep(page, 'Hours');
  await capture('place-hours');
});

test('Empty sections', async ({ capture, page }) => {
  await page.route(/\/editor\/(queue|lists|campaigns|unverified|failed|suspended|audit)/, (route) =>
    route.fulfill({ json: EMPTY_PAGE }),
  );
  await openConsole(page);
  await page.getByText('All clear').waitFor();
  await capture('queue-empty');
  for (const section of ['Lists', 'Campaigns']) {
    await page.getByRole('radio', { name: section }).click();
    await capture(`${section.toLowerCase()}-empty`);
  }
  for (const [name, title] of Object.entries(TOOL_TITLES)) {
    await openTool(page, title);
    await capture(`${name}-empty`);
    await getButton(page, 'Back').click();
  }
});

test('States of a tool', async ({ captureStates, page }) => {
  await openConsole(page);
  await captureStates('unverified-providers', '**/editor/unverified-providers*', () =>
    openTool(page, 'Providers to verify'),
  );
});
