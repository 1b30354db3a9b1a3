import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import type { ReviewDetail, ReviewSummary } from '../../api';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { QueryNotice } from '../../components/QueryNotice';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useRefetchReviews, useReviews, useReviewSummary } from '../../hooks/useReviews';
import { spacing } from '../../theme';
import { getPagedItems } from '../../utils/paging';
import { Section } from '../activity/components/Section';
import { RatingSummary } from './components/RatingSummary';
import { ReviewItem } from './components/ReviewItem';
import { ReviewPrompt } from './components/ReviewPrompt';
import { useWriteReviewAction } from './useWriteReviewAction';

interface ReviewsSectionProps {
  activityId: string;
  activityTitle: string;
}

interface ReviewsCardProps {
  summary: ReviewSummary;
  reviews: ReviewDetail[];
  onSeeAll: () => void;
}

const PREVIEW_COUNT = 3;

/** Activity Detail's rating summary and first reviews. */
export function ReviewsSection({ activityId, activityTitle }: ReviewsSectionProps) {
  const navigation = useNavigation();
  const summaryQuery = useReviewSummary(activityId);
  const reviewsQuery = useReviews(activityId);
  const refetch = useRefetchReviews(activityId);
  const summary = summaryQuery.data;
  const writeAction = useWriteReviewAction(activityId, summary);
  const pendingQuery = summary ? reviewsQuery : summaryQuery;
  const isLoaded = summary && reviewsQuery.data;

  return (
    <Section title="Reviews and tips" action={writeAction}>
      {summary?.canReview && summary.attendedAt && (
        <ReviewPrompt
          activityId={activityId}
          question="How was your visit?"
          attendedAt={summary.attendedAt}
        />
      )}
      {isLoaded && (
        <ReviewsCard
          summary={summary}
          reviews={getPagedItems(reviewsQuery.data)}
          onSeeAll={() => navigation.navigate('Reviews', { activityId, activityTitle })}
        />
      )}
      {!isLoaded && pendingQuery.isLoading && <ListSkeleton rowCount={2} />}
      {!isLoaded && !pendingQuery.isLoading && (
        <QueryNotice
          query={{ ...pendingQuery, refetch }}
          offlineMessage="Reviews will load when you’re connected again."
        />
      )}
    </Section>
  );
}

function ReviewsCard({ summary, reviews, onSeeAll }: ReviewsCardProps) {
  const { ownReview } = summary;
  const hasRating = summary.ratingCount > 0;
  // The public list omits the caller's review while it is hidden.
  const otherReviews = reviews.filter((review) => review.id !== ownReview?.id);
  const previewReviews = ownReview ? [ownReview, ...otherReviews] : otherReviews;

  return (
    <Card style={styles.card}>
      {hasRating && <RatingSummary summary={summary} />}
      {!hasRating && previewReviews.length === 0 && (
        <Text variant="label" color="textSecondary">
          No reviews yet. Been here? Tell other families what it’s like.
        </Text>
      )}
      {previewReviews.slice(0, PREVIEW_COUNT).map((review, reviewIndex) => (
        <Fragment key={review.id}>
          {(hasRating || reviewIndex > 0) && <Divider />}
          <ReviewItem compact review={review} />
        </Fragment>
      ))}
      {previewReviews.length > PREVIEW_COUNT && (
        <Button compact variant="tinted" label="See all reviews and tips" onPress={onSeeAll} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
