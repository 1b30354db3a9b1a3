import type { APIRequestContext } from '@playwright/test';

import { getButton } from './support/activityEditor';
import { pressButtons } from './support/buttons';
import { expect, test } from './support/fixtures';
import { addProposal, createPlan, openPlan } from './support/plans';
import { createMiddaySession, getMidday } from './support/waitlists';

const DENVER = { lat: 39.739, lng: -104.985 };
// Past the first page of sessions.
const TRIP_DAY_OFFSET = 25;

async function createDenverActivity(api: APIRequestContext, title: string): Promise<string> {
  const response = await api.post('/dev/activities', { data: [{ title, ...DENVER }] });
  return (await response.json())[0].id;
}

test('an idea is found in another city', async ({ api, page, signIn }) => {
  await createDenverActivity(api, 'Mile High Train');
  await openPlan(page, await createPlan(api, await signIn()));
  await pressButtons(page, 'Add an idea', 'Search activities', /^Near Chicago/);

  await page.getByRole('textbox', { name: 'ZIP code or city' }).fill('Denver, CO');
  await pressButtons(page, 'Go');

  await expect(getButton(page, /^Mile High Train/)).toBeVisible();
});

test('the search for ideas starts near the plan’s first idea', async ({ api, page, signIn }) => {
  const user = await signIn();
  const plan = await createPlan(api, user);
  await addProposal(api, user, plan, { activityId: await createDenverActivity(api, 'Zoo') });
  await createDenverActivity(api, 'Mile High Train');
  await openPlan(page, plan);

  await pressButtons(page, 'Add an idea', 'Search activities');

  await expect(getButton(page, /^Mile High Train/)).toBeVisible();
});

test('an idea without a time is booked on the plan’s day', async ({ api, page, signIn }) => {
  const user = await signIn();
  const { activityId } = await createMiddaySession(api);
  for (let dayOffset = 4; dayOffset < TRIP_DAY_OFFSET; dayOffset += 1) {
    await api.post('/dev/sessions', { data: { activityId, startsAt: getMidday(dayOffset) } });
  }
  const startsAt = getMidday(TRIP_DAY_OFFSET);
  await api.post('/dev/sessions', { data: { activityId, startsAt, capacity: 3 } });
  const plan = await createPlan(api, user, { title: 'Trip', date: startsAt.slice(0, 10) });
  await addProposal(api, user, plan, { activityId });
  await openPlan(page, plan);

  await pressButtons(page, /^Clay Club/, 'Book');

  await expect(page.getByRole('radio', { name: /3 seats left/ })).toBeChecked();
});
