import path from 'node:path';

import { openTab } from '../support/accounts';
import {
  addPhotos,
  chooseArea,
  fillBasics,
  getButton,
  getInput,
  openActivity,
  openStep,
  pickValue,
} from '../support/activityEditor';
import { openDashboard, SEEDED_PROVIDER_EMAIL } from '../support/providers';
import { test } from '../support/screenshots';

const PHOTO_PATHS = ['baby-music', 'drumming'].map((name) =>
  path.join(__dirname, `../../server/dev/art/covers/${name}.jpg`),
);

test.beforeEach(async ({ api, page }) => {
  await openDashboard(api, page, SEEDED_PROVIDER_EMAIL);
  await openTab(page, 'Activities');
});

test('A new activity', async ({ capture, captureLargeText, page }) => {
  await getButton(page, 'New activity').click();
  await getInput(page, 'Title').waitFor();
  await capture('basics-empty');
  await fillBasics(page, 'Tiny Tunes');
  await getButton(page, /^Category/).click();
  await getButton(page, 'Music').click();
  await getInput(page, 'Price per ticket').fill('12,50');
  await getInput(page, 'What a ticket covers').fill('One child and one grown-up');
  await getInput(page, 'Description').fill('Songs, shakers and bubbles for the very youngest.');
  await capture('basics-price');
  await captureLargeText('basics-price');
  await openStep(page, 'Photos');
  await capture('photos-empty');
  await addPhotos(page, PHOTO_PATHS);
  await getButton(page, 'Move photo 2').waitFor();
  await capture('photos');
  await captureLargeText('photos');
  await openStep(page, 'Where');
  await capture('where-empty');
  await chooseArea(page, '60614');
  await getButton(page, 'Change area').waitFor();
  await getInput(page, 'Address').fill('2200 N Halsted St, Chicago, IL');
  await capture('where');
  await captureLargeText('where');
  await getButton(page, 'Baby changing').click();
  await getButton(page, /^Time zone/).click();
  await chooseArea(page, 'Chicago');
  await getInput(page, 'ZIP code or city').waitFor({ state: 'hidden' });
  await capture('amenities');
  await openStep(page, 'Sessions');
  for (const weekday of ['Monday', 'Wednesday', 'Saturday']) {
    await page.getByRole('checkbox', { name: weekday }).click();
  }
  await page.getByText('30 sessions will be added').waitFor();
  await capture('sessions');
  await captureLargeText('sessions');
  await getButton(page, /^Dates,/).click();
  await getButton(page, /^Wed, /)
    .first()
    .click();
  await capture('dates');
  await captureLargeText('dates');
  await getButton(page, 'Use these dates').click();
  await openStep(page, 'Publish');
  await capture('publish');
  await captureLargeText('publish');
  await page.getByText('Where it is').scrollIntoViewIfNeeded();
  await capture('publish-detail');
});

test('Wrong and missing values', async ({ capture, captureLargeText, page }) => {
  await getButton(page, 'New activity').click();
  await openStep(page, 'Publish');
  await capture('missing');
  await openStep(page, 'Sessions');
  await pickValue(page, 'Ends', '09:00');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await capture('sessions-error');
  await page.getByRole('radio', { name: 'Drop in' }).click();
  await capture('opening-hours');
  await getButton(page, /^Monday,/).click();
  await capture('day-hours');
  await captureLargeText('day-hours');
  await getButton(page, 'Done with these hours').click();
  await openStep(page, 'Basics');
  await getInput(page, 'Youngest age').fill('6');
  await getInput(page, 'Oldest age').fill('3');
  await getInput(page, 'Price per ticket').fill('1.200');
  await getButton(page, 'Next').click();
  await capture('basics-errors');
  await getButton(page, 'Close').click();
  await openActivity(page, 'Drafts', 'Untitled');
  await page.context().setOffline(true);
  await capture('restored-offline');
});

test('A published activity', async ({ capture, captureLargeText, captureStates, page }) => {
  await captureStates('editor', '**/me/activities/*', () =>
    getButton(page, /^Little Dino Diggers/).click(),
  );
  await capture('published');
  await openStep(page, 'Sessions');
  await page.getByRole('heading', { name: 'Upcoming' }).waitFor();
  await capture('session-list');
  await captureLargeText('session-list');
  await getButton(page, /\d+ booked$/)
    .first()
    .click();
  await capture('session-sheet');
});
