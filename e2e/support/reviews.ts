import type { APIRequestContext, Page } from '@playwright/test';

import type { NewReview, ReviewDetail } from '../../src/api';
import { type ApiUser, createApiUser } from './apiUsers';
import { pressButton } from './buttons';

export const REVIEW_TEXT = 'Kind guides and lots of room.';

export async function createActivity(api: APIRequestContext): Promise<string> {
  const response = await api.post('/dev/activities', { data: [{ title: 'Story Time' }] });
  return (await response.json())[0].id;
}

export async function postReview(
  api: APIRequestContext,
  { headers }: ApiUser,
  activityId: string,
  overrides: Partial<NewReview> = {},
): Promise<ReviewDetail> {
  const data = { rating: 5, text: REVIEW_TEXT, ...overrides };
  return (await api.post(`/activities/${activityId}/reviews`, { headers, data })).json();
}

export async function getReviews(
  api: APIRequestContext,
  activityId: string,
): Promise<ReviewDetail[]> {
  return (await (await api.get(`/activities/${activityId}/reviews`)).json()).items;
}

export async function reportFromNewAccounts(
  api: APIRequestContext,
  target: { targetType: string; targetId: string },
  accountCount: number,
): Promise<void> {
  for (let accountIndex = 0; accountIndex < accountCount; accountIndex += 1) {
    const { headers } = await createApiUser(api, `Reporter ${accountIndex}`);
    await api.post('/reports', { headers, data: { ...target, reason: 'Spam' } });
  }
}

export async function openReviewComposer(page: Page, activityId: string): Promise<void> {
  await page.goto(`/links/activities/${activityId}`);
  await pressButton(page, 'Write a review');
}

export function getReviewInput(page: Page) {
  return page.getByRole('textbox', { name: 'Your review' });
}

export async function fillReview(page: Page, text: string): Promise<void> {
  await getReviewInput(page).fill(text);
  await page.getByRole('radio', { name: '4 stars' }).last().click();
}

export async function reportReview(page: Page, authorName: string): Promise<void> {
  await pressButton(page, `${authorName}’s review: options`);
  await pressButton(page, 'Report this review');
  await pressButton(page, 'Spam or scam');
  await pressButton(page, 'Send report');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
