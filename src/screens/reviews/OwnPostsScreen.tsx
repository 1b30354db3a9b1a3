import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { OwnReview, ReviewKind } from '../../api';
import { ActivityRow } from '../../components/activity/ActivityRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardRowsSkeleton } from '../../components/CardRowsSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { PostMenuButton } from '../../components/posts/PostMenuButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOwnIdeas } from '../../hooks/useIdeas';
import { useOwnReviews } from '../../hooks/useReviews';
import type { RootScreenProps } from '../../navigation/types';
import { spacing, stateImages } from '../../theme';
import { IdeaGrid } from '../ideas/components/IdeaGrid';
import { ReviewBody, ReviewFacts } from './components/ReviewItem';

const TYPE_OPTIONS = [
  { value: 'review', label: 'Reviews' },
  { value: 'tip', label: 'Tips' },
  { value: 'idea', label: 'Ideas' },
] as const;

export function OwnPostsScreen({ navigation, route }: RootScreenProps<'OwnPosts'>) {
  const { type } = route.params;

  return (
    <Screen title="My posts">
      <SegmentedControl
        label="Show"
        options={TYPE_OPTIONS}
        value={type}
        onChange={(value) => navigation.setParams({ type: value })}
        style={styles.types}
      />
      {type === 'idea' ? <OwnIdeaGrid /> : <OwnReviewList key={type} kind={type} />}
    </Screen>
  );
}

function OwnIdeaGrid() {
  return <IdeaGrid query={useOwnIdeas()} emptyTitle="You haven’t shared an idea yet" />;
}

function OwnReviewList({ kind }: { kind: ReviewKind }) {
  const navigation = useNavigation();

  return (
    <PagedList
      query={useOwnReviews(kind)}
      renderItem={(review) => <OwnReviewCard review={review} />}
      skeleton={<CardRowsSkeleton />}
      emptyState={
        <EmptyState
          image={stateImages.noReviews}
          title={`You haven’t written a ${kind} yet`}
          message="Open an activity that you’ve been to, and tell other families about it."
        >
          <Button label="Find an activity" onPress={() => navigation.navigate('Search')} />
        </EmptyState>
      }
    />
  );
}

function OwnReviewCard({ review }: { review: OwnReview }) {
  const navigation = useNavigation();
  const { id: activityId, title, photoUrl, isPublished } = review.activity;

  return (
    <Card style={styles.card}>
      <ActivityRow
        title={title}
        photoUrl={photoUrl}
        caption={isPublished ? undefined : 'No longer listed'}
        trailing={<PostMenuButton post={review} />}
        onPress={
          isPublished ? () => navigation.navigate('ActivityDetail', { activityId }) : undefined
        }
      />
      <ReviewFacts review={review} />
      <ReviewBody review={review} />
    </Card>
  );
}

const styles = StyleSheet.create({
  types: { marginHorizontal: spacing.gutter },
  card: { gap: spacing.sm },
});
