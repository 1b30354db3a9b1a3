import { SaveButton } from '../../components/activity/SaveButton';
import { QueryNotice } from '../../components/QueryNotice';
import { QueryFallback, StaleDataNotice } from '../../components/QueryView';
import { ReportActivityButton } from '../../components/report/ReportActivityButton';
import { Screen } from '../../components/Screen';
import { ShareButton } from '../../components/ShareButton';
import { useActivity, useActivitySessions } from '../../hooks/useActivity';
import { useOpenedActivityCard } from '../../hooks/useOpenActivity';
import { useRefetchReviews, useReviewSummary } from '../../hooks/useReviews';
import type { RootScreenProps } from '../../navigation/types';
import { isNotFoundError } from '../../utils/errorMessages';
import { SendActivityButton } from '../messages/components/SendActivityButton';
import { ReviewsSection } from '../reviews/ReviewsSection';
import { AddToPlanButton } from '../plans/proposals/AddToPlanButton';
import { ActivityHeading } from './components/ActivityHeading';
import { ActivityNotFound } from './components/ActivityNotFound';
import { ActivitySkeleton, SectionSkeleton } from './components/ActivitySkeleton';
import { ActivityStats } from './components/ActivityStats';
import { AmenitiesSection } from './components/AmenitiesSection';
import { ExpandableText } from './components/ExpandableText';
import { LocationSection } from './components/LocationSection';
import { PhotoLayout } from './components/PhotoLayout';
import { PriceBar } from './components/PriceBar';
import { ProviderRow } from './components/ProviderRow';
import { ScheduleSection } from './components/ScheduleSection';
import { TicketCovers } from './components/TicketCovers';

export function ActivityDetailScreen({ route }: RootScreenProps<'ActivityDetail'>) {
  const { activityId } = route.params;
  const activityQuery = useActivity(activityId);
  const sessionsQuery = useActivitySessions(activityId);
  const reviewSummary = useReviewSummary(activityId).data;
  const refetchReviews = useRefetchReviews(activityId);
  const openedCard = useOpenedActivityCard(activityId);
  const activity = activityQuery.data;
  const card = activity ?? openedCard;

  if (isNotFoundError(activityQuery.error)) {
    return <ActivityNotFound />;
  }
  if (!card) {
    return (
      <Screen title="Activity" scrollable>
        <QueryFallback query={activityQuery} skeleton={<ActivitySkeleton />} />
      </Screen>
    );
  }
  return (
    <PhotoLayout
      title={card.title}
      photoUrls={activity?.photoUrls ?? [card.photoUrl]}
      actions={
        <>
          <SendActivityButton activityId={card.id} />
          <ShareButton kind="activities" targetId={card.id} title={card.title} />
          <SaveButton activity={card} />
        </>
      }
      footer={
        <PriceBar activity={card} listingUrl={activity?.url} isBookable={activity?.isBookable} />
      }
      onRefresh={() =>
        Promise.all([activityQuery.refetch(), sessionsQuery.refetch(), refetchReviews()])
      }
    >
      <ActivityHeading activity={card} />
      <StaleDataNotice query={activityQuery} />
      <ProviderRow provider={activity?.provider} isLoading={activityQuery.isLoading} />
      <ActivityStats activity={card} />
      {activity ? (
        <>
          <ExpandableText text={activity.description} />
          <TicketCovers text={activity.ticketCovers} />
          <AmenitiesSection amenities={activity.amenities} summary={reviewSummary} />
          <ScheduleSection activity={activity} sessionsQuery={sessionsQuery} />
          <AddToPlanButton activityId={activityId} />
          <ReviewsSection activityId={activityId} activityTitle={activity.title} />
          <LocationSection activity={activity} />
          <ReportActivityButton activityId={activityId} />
        </>
      ) : (
        <QueryNotice
          query={activityQuery}
          offlineMessage="The full details will load when you’re connected again."
        />
      )}
      {activityQuery.isLoading && <SectionSkeleton />}
    </PhotoLayout>
  );
}
