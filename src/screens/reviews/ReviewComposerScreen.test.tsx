import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ReviewSummary } from '../../api';
import { buildUser } from '../../testing/accountBuilders';
import { buildActivityDetail } from '../../testing/activityBuilders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { buildReview, buildReviewSummary } from '../../testing/postBuilders';
import { renderScreen } from '../../testing/renderScreen';
import { ReviewComposerScreen } from './ReviewComposerScreen';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const REVIEWS_PATH = matchPath('/activities/activity-1/reviews');
const DRAFT_TEXT = 'Mia still talks about her fossil.';

async function renderComposer(summary: Partial<ReviewSummary> = {}) {
  mockApi.onGet(matchPath('/activities/activity-1')).reply(200, buildActivityDetail());
  mockApi.onGet(/review-summary/).reply(200, buildReviewSummary(summary));
  const params = { activityId: 'activity-1', rating: 4 };
  await renderScreen(ReviewComposerScreen, { params, user: buildUser() });
}

async function submitReview(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Your review'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Post review' }));
}

async function submitAndFail(text: string) {
  const requestCount = mockApi.history.post.length;
  await submitReview(text);
  await waitFor(() => expect(mockApi.history.post).toHaveLength(requestCount + 1));
  await screen.findByRole('button', { name: 'Post review', busy: false });
}

function getPostedBodies() {
  return mockApi.history.post.map((request) => JSON.parse(request.data));
}

test.each([
  ['too short after trimming', '   Great     ', 'Write at least 10 characters.'],
  ['too long', 'a'.repeat(2001), 'Keep it to 2,000 characters or fewer.'],
])('text that is %s is not sent', async (_name, text, expectedMessage) => {
  await renderComposer();

  await submitReview(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(0);
});

test('a tip is sent without the chosen rating', async () => {
  mockApi.onPost(REVIEWS_PATH).reply(201, buildReview());
  await renderComposer();

  fireEvent.press(await screen.findByText('Tip'));
  fireEvent.changeText(await screen.findByLabelText('Your tip'), DRAFT_TEXT);
  fireEvent.press(screen.getByRole('button', { name: 'Post tip' }));

  await screen.findByText('Your tip has been posted.');
  expect(getPostedBodies()).toMatchObject([{ kind: 'tip', rating: null }]);
});

test('a failed post keeps the draft', async () => {
  mockApi.onPost(REVIEWS_PATH).networkError();
  await renderComposer();

  await submitReview(DRAFT_TEXT);

  expect(await screen.findByText(/can’t reach Puddlehop/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
});

test('a retry keeps its request id only while the draft is unchanged', async () => {
  mockApi.onPost(REVIEWS_PATH).networkError();
  await renderComposer();

  await submitAndFail(DRAFT_TEXT);
  await submitAndFail(DRAFT_TEXT);
  await submitAndFail('A different text altogether.');

  const [firstId, retryId, editedId] = getPostedBodies().map((body) => body.clientRequestId);
  expect(retryId).toBe(firstId);
  expect(editedId).not.toBe(firstId);
});

test('the draft can be restored after review_exists has loaded the first review', async () => {
  mockApi.onPost(REVIEWS_PATH).reply(409, { code: 'review_exists', message: 'duplicate' });
  mockApi.onGet(/own-review/).reply(200, buildReview());
  await renderComposer();
  await submitReview(DRAFT_TEXT);
  await screen.findByDisplayValue(buildReview().text);

  fireEvent.press(screen.getByRole('button', { name: 'Use what I just wrote' }));

  expect(await screen.findByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
});

test.each([
  ['ownActivity', 'This is your activity'],
  ['reviewRemoved', 'Your review was removed'],
] as const)('eligibility %s replaces the form with its reason', async (eligibility, title) => {
  await renderComposer({ eligibility, canReview: false });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
