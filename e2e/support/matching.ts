import type { APIRequestContext, Page } from '@playwright/test';

import type { TestUser } from './accounts';
import { advanceClock } from './bookings';
import { pressButton } from './buttons';

const MS_PER_HOUR = 3_600_000;
const TIME_ZONE = 'America/Chicago';

export function addHours(date: Date, hourCount: number): Date {
  return new Date(date.getTime() + hourCount * MS_PER_HOUR);
}

/** Chicago's date at `time`, as "2027-07-02". */
export function formatChicagoDate(time: Date): string {
  return time.toLocaleDateString('en-CA', { timeZone: TIME_ZONE });
}

/** Chicago's date in `dayCount` days. */
export function getChicagoDate(dayCount: number): string {
  return formatChicagoDate(addHours(new Date(), dayCount * 24));
}

function getChicagoHour(date: Date): number {
  return Number(date.toLocaleString('en-GB', { timeZone: TIME_ZONE, hour: 'numeric' }));
}

/**
 * Moves the server's and the page's clocks to the next `hour` o'clock in Chicago, and returns that
 * time. Call it before `signIn`, whose access token would expire.
 */
export async function setChicagoHour(api: APIRequestContext, page: Page, hour: number) {
  let time = new Date(Math.ceil(Date.now() / MS_PER_HOUR) * MS_PER_HOUR);
  while (getChicagoHour(time) !== hour) {
    time = addHours(time, 1);
  }
  await advanceClock(api, (time.getTime() - Date.now()) / 1000);
  await page.clock.setSystemTime(time);
  return time;
}

export async function addChild(
  api: APIRequestContext,
  { headers }: TestUser,
  nickname: string,
  age: number,
): Promise<void> {
  const data = { nickname, birthYear: new Date().getFullYear() - age, birthMonth: 1 };
  await api.post('/me/children', { headers, data });
}

/** Creates a bookable activity with one session, and returns its id. */
export async function createClass(api: APIRequestContext, activity: object, startsAt: Date) {
  const { provider } = await (await api.post('/dev/providers', { data: {} })).json();
  const data = [{ providerId: provider.id, ...activity }];
  const [{ id: activityId }] = await (await api.post('/dev/activities', { data })).json();
  await api.post('/dev/sessions', { data: { activityId, startsAt } });
  return activityId as string;
}

export async function chooseDestination(page: Page, text: string): Promise<void> {
  await pressButton(page, /^Change location/);
  await page.getByRole('textbox', { name: 'ZIP code or city' }).fill(text);
  await page.keyboard.press('Enter');
}

/** Fills the open trip sheet; the days are counted from today. */
export async function fillTripDates(page: Page, firstDayOffset: number, lastDayOffset: number) {
  const dayOffsets = { 'First day': firstDayOffset, 'Last day': lastDayOffset };
  for (const [label, dayOffset] of Object.entries(dayOffsets)) {
    await pressButton(page, new RegExp(`^${label}`));
    await page.locator(`input[aria-label="${label}"]`).fill(getChicagoDate(dayOffset));
    await pressButton(page, 'Done');
  }
}
