import type { Page } from '@playwright/test';

import { openTab, signInByEmail } from './support/accounts';
import {
  addPhotos,
  chooseArea,
  chooseTerm,
  fillBasics,
  getButton,
  getInput,
  openActivity,
  openNewActivity,
  openStep,
  pickValue,
} from './support/activityEditor';
import { readStorage, waitUntilStored } from './support/device';
import { expect, test } from './support/fixtures';
import { PROVIDER_EMAIL, setUpBusiness } from './support/providers';

const TITLE = 'Tiny Tunes';

/** Fills in what publishing needs, and ends on the Sessions step. */
async function fillRequiredFields(page: Page, area = '60614') {
  await fillBasics(page, TITLE);
  await openStep(page, 'Photos');
  await addPhotos(page);
  await openStep(page, 'Where');
  await chooseArea(page, area);
  await getButton(page, 'Change area').waitFor();
  await openStep(page, 'Sessions');
}

async function publishActivity(page: Page) {
  await openStep(page, 'Publish');
  await getButton(page, 'Publish').click();
  await page.getByText('Published. Families can find it now.').waitFor();
}

async function addFourTuesdays(page: Page) {
  await chooseTerm(page, 'Tuesday', '2038-03-02', '2038-03-23');
  await getButton(page, 'Use these dates').click();
  await getButton(page, 'Add these sessions now').click();
}

test('acceptance check 2, provider publishing: a family finds it with a baby change icon', async ({
  api,
  openSecondDevice,
  page,
  signIn,
}) => {
  // The provider's phone is a fresh install; the family's keeps the saved search location.
  await page.addInitScript(() => location.protocol === 'http:' && localStorage.clear());
  await page.goto('/');
  await page.getByRole('radio', { name: /^Provider/ }).click();
  await signInByEmail(api, page, PROVIDER_EMAIL);
  await setUpBusiness(page);

  await getButton(page, 'Create your first activity').click();
  await fillBasics(page, TITLE);
  await getInput(page, 'Price per ticket').fill('$12,50');
  await getInput(page, 'What a ticket covers').fill('One child and one grown-up');
  await getButton(page, 'Next').click();
  await addPhotos(page);
  await getButton(page, 'Next').click();
  await chooseArea(page, '60614');
  await getButton(page, 'Change area').waitFor();
  await getButton(page, 'Baby changing').click();
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByText('10 sessions will be added').waitFor();
  await getButton(page, 'Next').click();
  await getButton(page, 'Publish').click();
  await page.getByText('Published. Families can find it now.').waitFor();

  const familyPage = await openSecondDevice();
  await signIn({ displayName: 'Nora' }, familyPage);
  await familyPage.goto('/');
  await getButton(familyPage, 'Search activities').click();
  await familyPage.getByRole('searchbox').fill('tunes');
  await familyPage.getByRole('heading', { name: '1 activity' }).waitFor();
  const card = getButton(familyPage, /^Tiny Tunes,.*10:00 AM.*\$12\.50/);
  await expect(card.getByRole('img', { name: 'Baby changing' })).toBeVisible();
  await card.click();
  await expect(familyPage.getByText('One ticket covers: One child and one grown-up')).toBeVisible();
});

test('publishing lists what is missing and leads to the field', async ({ api, page }) => {
  await openNewActivity(api, page);
  await getInput(page, 'Title').fill(TITLE);
  await openStep(page, 'Publish');
  await expect(getButton(page, /^Add at least one photo/)).toBeVisible();

  await getButton(page, /^Add the oldest age/).click();

  await expect(getInput(page, 'Oldest age')).toBeFocused();
});

test('an invalid draft that was typed offline survives the app closing', async ({ api, page }) => {
  await openNewActivity(api, page);
  await page.context().setOffline(true);
  await getInput(page, 'Title').fill(TITLE);
  await getInput(page, 'Price per ticket').fill('twelve');
  await waitUntilStored(page, 'twelve');

  await page.context().setOffline(false);
  await page.reload();
  await getButton(page, 'Create your first activity').click();

  await expect(getInput(page, 'Title')).toHaveValue(TITLE);
  await expect(getInput(page, 'Price per ticket')).toHaveValue('twelve');
});

test('sign-out removes the draft from the phone', async ({ api, page }) => {
  await openNewActivity(api, page);
  await getInput(page, 'Price per ticket').fill('twelve');
  await waitUntilStored(page, 'twelve');
  await getButton(page, 'Close').click();

  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => readStorage(page)).not.toContain('twelve');
});

test('an edit cannot leave a published activity without a photo', async ({ api, page }) => {
  await openNewActivity(api, page);
  await fillRequiredFields(page);
  await publishActivity(page);
  await openActivity(page, 'Published', TITLE);
  await openStep(page, 'Photos');
  await getButton(page, 'Remove photo 1').click();
  await openStep(page, 'Where');

  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('alert')).toHaveText('Add at least one photo');
});

test('a pregnancy drop-in is published with opening hours and no ages', async ({ api, page }) => {
  await openNewActivity(api, page);
  await fillRequiredFields(page);
  await page.getByRole('radio', { name: 'Drop in' }).click();
  await getButton(page, /^Saturday,/).click();
  await page.getByRole('switch', { name: 'Open' }).click();
  await pickValue(page, 'Closes', '12:00');
  await getButton(page, 'Done with these hours').click();
  await openStep(page, 'Basics');
  await getButton(page, 'Pregnancy').click();

  await publishActivity(page);

  await openActivity(page, 'Published', TITLE);
  await openStep(page, 'Preview');
  await expect(page.getByRole('region', { name: /Drop in, Pregnancy/ })).toBeVisible();
  await expect(page.getByText('9:00 AM–12:00 PM')).toBeVisible();
});

test('the time zone is changed by searching for a city', async ({ api, page }) => {
  const { headers } = await openNewActivity(api, page);
  await openStep(page, 'Where');
  await chooseArea(page, '60614');

  await getButton(page, 'Time zone, Chicago time').click();
  await chooseArea(page, 'Denver');
  await getButton(page, 'Time zone, Denver time').waitFor();
  await openStep(page, 'Sessions');

  const { items } = await (await api.get('/me/activities', { headers })).json();
  expect(items).toMatchObject([{ timeZone: 'America/Denver' }]);
});

test('a skipped date is left out of the term', async ({ api, page }) => {
  await openNewActivity(api, page);
  await fillRequiredFields(page);
  await chooseTerm(page, 'Tuesday', '2038-03-02', '2038-03-16');

  await getButton(page, 'Tue, Mar 9').click();
  await getButton(page, 'Use these dates').click();
  await page.getByText('2 sessions will be added').waitFor();
  await getButton(page, 'Add these sessions now').click();

  await expect(getButton(page, /^Tue, Mar/)).toHaveText([/Mar 2/, /Mar 16/]);
});

test('a new time applies to one session and those that follow', async ({ api, page }) => {
  await openNewActivity(api, page);
  await fillRequiredFields(page);
  await addFourTuesdays(page);

  await getButton(page, /^Tue, Mar 16/).click();
  await page.getByRole('radio', { name: 'This and later' }).click();
  await pickValue(page, 'Starts', '14:00');
  await getButton(page, 'Save session').click();

  await expect(getButton(page, /^Tue, Mar/)).toHaveText([
    /AM/,
    /AM/,
    /2:00–3:00 PM/,
    /2:00–3:00 PM/,
  ]);
});

test('removing the following sessions keeps the earlier ones', async ({ api, page }) => {
  await openNewActivity(api, page);
  await fillRequiredFields(page);
  await addFourTuesdays(page);

  await getButton(page, /^Tue, Mar 9/).click();
  await page.getByRole('radio', { name: 'This and later' }).click();
  await getButton(page, 'Remove this and later sessions').click();
  await getButton(page, 'Remove').click();

  await expect(getButton(page, /^Tue, Mar/)).toHaveText([/Mar 2/]);
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  // 2038 has the calendar of 2027, and stays in the future: the clocks change on 28 March.
  test('Tuesdays at 10:00 in London read 10:00 across the clock change', async ({ api, page }) => {
    const { headers } = await openNewActivity(api, page);
    await fillRequiredFields(page, 'London, United Kingdom');

    await chooseTerm(page, 'Tuesday', '2038-03-23', '2038-03-30');
    await getButton(page, 'Use these dates').click();
    await getButton(page, 'Add these sessions now').click();

    await expect(getButton(page, /^Tue, Mar (23|30), 10:00–11:00 AM/)).toHaveCount(2);
    await publishActivity(page);
    const { items } = await (await api.get('/me/sessions', { headers })).json();
    expect(items.map(({ startsAt }) => new Date(startsAt).toISOString())).toEqual([
      '2038-03-23T10:00:00.000Z',
      '2038-03-30T09:00:00.000Z',
    ]);
  });
});
