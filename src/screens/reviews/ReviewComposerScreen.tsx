import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { RemovedState } from '../../components/RemovedState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useReviewComposerData } from '../../hooks/useReviews';
import type { RootScreenProps } from '../../navigation/types';
import { radii, sizes, stateImages } from '../../theme';
import { reviewErrorMessages } from '../../utils/errorMessages/reviews';
import { ReviewForm } from './components/ReviewForm';
import { EMPTY_REVIEW } from './reviewForm';

export function ReviewComposerScreen({ navigation, route }: RootScreenProps<'ReviewComposer'>) {
  const { activityId, reviewId, kind = 'review', rating = null } = route.params;
  const composerQuery = useReviewComposerData(activityId, reviewId);
  const { data } = composerQuery;
  const eligibility = data?.summary?.eligibility;
  const isOwnActivity = eligibility === 'ownActivity';
  const isReviewRemoved = eligibility === 'reviewRemoved' && kind === 'review';
  const openTipComposer = () => navigation.replace('ReviewComposer', { activityId, kind: 'tip' });

  if (data && !isOwnActivity && !isReviewRemoved) {
    return (
      <ReviewForm
        activityId={activityId}
        activityTitle={data.activityTitle}
        summary={data.summary}
        initialReview={kind === 'tip' ? null : data.review}
        newValues={{ ...EMPTY_REVIEW, kind, rating }}
        onWriteTip={openTipComposer}
      />
    );
  }
  return (
    <Screen scrollable backButton="close" title={data?.activityTitle ?? 'Your visit'}>
      <QueryView
        query={composerQuery}
        skeleton={<ComposerSkeleton />}
        notFoundState={<RemovedState title="This is no longer available" />}
      >
        {() =>
          isOwnActivity ? (
            <EmptyState
              image={stateImages.noReviews}
              title="This is your activity"
              message={reviewErrorMessages.own_activity}
            />
          ) : (
            <EmptyState
              image={stateImages.noReviews}
              title="Your review was removed"
              message="You can’t review this activity again, but you can still share a tip."
            >
              <Button label="Write a tip" onPress={openTipComposer} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

function ComposerSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={sizes.touchTarget} radius={radii.pill} />
      <Skeleton height={80} radius={radii.tile} />
      <Skeleton height={128} radius={radii.input} />
      <Skeleton width={80} height={80} radius={radii.photo} />
    </SkeletonGroup>
  );
}
