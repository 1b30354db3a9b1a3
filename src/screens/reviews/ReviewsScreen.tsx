import { useState } from 'react';

import type { ReviewKind } from '../../api';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardRowsSkeleton } from '../../components/CardRowsSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useReviews, useReviewSummary } from '../../hooks/useReviews';
import type { RootScreenProps } from '../../navigation/types';
import { stateImages } from '../../theme';
import { RatingSummary } from './components/RatingSummary';
import { ReviewItem } from './components/ReviewItem';
import { useWriteReviewAction } from './useWriteReviewAction';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'review', label: 'Reviews' },
  { value: 'tip', label: 'Tips' },
] as const;

export function ReviewsScreen({ route }: RootScreenProps<'Reviews'>) {
  const { activityId, activityTitle } = route.params;
  const [filter, setFilter] = useState<ReviewKind | 'all'>('all');
  const kind = filter === 'all' ? undefined : filter;
  const reviewsQuery = useReviews(activityId, kind);
  const summaryQuery = useReviewSummary(activityId);
  const summary = summaryQuery.data;
  const writeAction = useWriteReviewAction(activityId, summary, kind);

  return (
    <Screen
      title="Reviews and tips"
      subtitle={activityTitle}
      footer={writeAction && <Button {...writeAction} />}
    >
      <PagedList
        query={reviewsQuery}
        onRefresh={() => Promise.all([reviewsQuery.refetch(), summaryQuery.refetch()])}
        header={
          <>
            {summary && summary.ratingCount > 0 && (
              <Card>
                <RatingSummary summary={summary} />
              </Card>
            )}
            <SegmentedControl
              label="Show"
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderItem={(review) => (
          <Card>
            <ReviewItem review={review} />
          </Card>
        )}
        skeleton={<CardRowsSkeleton />}
        emptyState={
          <EmptyState
            compact
            image={stateImages.noReviews}
            title={filter === 'tip' ? 'No tips yet' : 'No reviews yet'}
            message="Been here? Tell other families what it’s like."
          />
        }
      />
    </Screen>
  );
}
