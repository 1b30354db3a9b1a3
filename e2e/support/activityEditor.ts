import type { APIRequestContext, Page } from '@playwright/test';

import { openTab } from './accounts';
import { choosePhotos } from './photos';
import { createProvider, openDashboard, PROVIDER_EMAIL } from './providers';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens an empty editor as a provider who has no activities. */
export async function openNewActivity(api: APIRequestContext, page: Page) {
  await createProvider(api);
  const user = await openDashboard(api, page, PROVIDER_EMAIL);
  await getButton(page, 'Create your first activity').click();
  return user;
}

export async function openActivity(page: Page, status: 'Published' | 'Drafts', title: string) {
  await openTab(page, 'Activities');
  await page.getByRole('radio', { name: new RegExp(`^${status}`) }).click();
  await getButton(page, new RegExp(`${title} .+ · `))
    .first()
    .click();
  await getInput(page, 'Title').waitFor();
}

export async function openStep(page: Page, label: string) {
  await page.getByRole('tab', { name: new RegExp(`^${label}`) }).click();
  await page.getByRole('tab', { name: label, selected: true }).waitFor();
}

export async function fillBasics(page: Page, title: string) {
  await getInput(page, 'Title').fill(title);
  await getInput(page, 'Youngest age').fill('0');
  await getInput(page, 'Oldest age').fill('3');
}

export async function addPhotos(page: Page, filePaths?: string[]) {
  await choosePhotos(page, 'Add photos', filePaths);
  await page.getByText('Cover', { exact: true }).waitFor();
}

export async function chooseArea(page: Page, text: string) {
  await getInput(page, 'ZIP code or city').fill(text);
  await getButton(page, 'Go').click();
}

/** Sets the date or time field `label` through its picker. */
export async function pickValue(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label},`)).click();
  await getInput(page, label).fill(value);
  await getButton(page, 'Done').click();
}

/** On the Sessions step: repeats on `weekday` between two dates, and leaves Dates open. */
export async function chooseTerm(page: Page, weekday: string, firstDate: string, lastDate: string) {
  await page.getByRole('checkbox', { name: weekday }).click();
  await getButton(page, /^Dates,/).click();
  await pickValue(page, 'First day', firstDate);
  await pickValue(page, 'Last day', lastDate);
}
