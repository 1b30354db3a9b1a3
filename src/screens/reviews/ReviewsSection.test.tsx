import { fireEvent, screen } from '@testing-library/react-native';

import type { ReviewDetail, ReviewSummary } from '../../api';
import { buildUser } from '../../testing/accountBuilders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { buildReview, buildReviewSummary } from '../../testing/postBuilders';
import { renderScreen } from '../../testing/renderScreen';
import { ReviewsSection } from './ReviewsSection';

const user = buildUser();

function Section() {
  return <ReviewsSection activityId="activity-1" activityTitle="Story Time" />;
}

function renderSection(items: ReviewDetail[], summary: Partial<ReviewSummary> = {}) {
  mockApi.onGet(/review-summary/).reply(200, buildReviewSummary(summary));
  mockApi.onGet(matchPath('/activities/activity-1/reviews')).reply(200, { items });
  return renderScreen(Section, { user });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('an author sees that their review is hidden', async () => {
  const ownReview = buildReview({ userId: user.id, hidden: true, visibility: 'hidden' });

  await renderSection([], { ownReview });

  expect(await screen.findByText('Hidden for now')).toBeOnTheScreen();
});

test('the prompt after a visit opens the composer with the pressed rating', async () => {
  const { onNavigate } = await renderSection([], { attendedAt: '2020-01-09T10:30:00-06:00' });

  fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));

  expect(onNavigate).toHaveBeenCalledWith('ReviewComposer', {
    activityId: 'activity-1',
    rating: 4,
  });
});

test('a deleted account’s review offers no message and no block', async () => {
  await renderSection([buildReview({ author: null, userId: null })]);

  await pressButton('Former member’s review: options');

  expect(await screen.findByText('Report this review')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Block|Message) /)).toBeNull();
});

test('a tip is reported as a tip, with its reason and details', async () => {
  mockApi.onPost(matchPath('/reports')).reply(204);
  await renderSection([buildReview({ kind: 'tip', rating: null })]);
  await pressButton('Priya’s tip: options');
  await pressButton('Report this tip');

  await pressButton('Misleading');
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'No side door ');
  await pressButton('Send report');

  await screen.findByText(/Our editors will take a look/);
  expect(mockApi.history.post.map(({ data }) => JSON.parse(data))).toEqual([
    { targetType: 'tip', targetId: 'review-1', reason: 'Misleading: No side door' },
  ]);
});
