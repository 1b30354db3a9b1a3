import type { ActivityCard } from '../../api';
import { SaveButton } from '../../components/activity/SaveButton';
import { QueryNotice } from '../../components/QueryNotice';
import { QueryFallback, StaleDataNotice } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ShareButton } from '../../components/ShareButton';
import { useActivity, useActivitySessions } from '../../hooks/useActivity';
import { useRefetchReviews } from '../../hooks/useReviews';
import type { RootScreenProps } from '../../navigation/types';
import { isNotFoundError } from '../../utils/errorMessages';
import { ActivityHeading } from './components/ActivityHeading';
import { ActivityNotFound } from './components/ActivityNotFound';
import { ActivitySkeleton, SectionSkeleton } from './components/ActivitySkeleton';
import { ActivityStats } from './components/ActivityStats';
import { DetailSections } from './components/DetailSections';
import { PhotoLayout } from './components/PhotoLayout';
import { PriceBar } from './components/PriceBar';
import { ProviderRow } from './components/ProviderRow';
import { useVisit } from './useVisit';

export function ActivityDetailScreen({ route }: RootScreenProps<'ActivityDetail'>) {
  const { activityId } = route.params;
  const activityQuery = useActivity(activityId);
  const sessionsQuery = useActivitySessions(activityId);
  const refetchReviews = useRefetchReviews(activityId);
  const activity = activityQuery.data;
  const visit = useVisit(activityId, activity);
  const { card } = visit;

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
      thumbnailUrl={card.photoUrl}
      actions={<HeaderActions activity={card} />}
      footer={
        <PriceBar
          activity={card}
          listingUrl={activity?.url}
          isBookable={activity?.isBookable}
          sessionId={visit.fromDate && card.availability.sessionId}
        />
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
        <DetailSections activity={activity} sessionsQuery={sessionsQuery} visit={visit} />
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

function HeaderActions({ activity }: { activity: ActivityCard }) {
  return (
    <>
      <ShareButton kind="activities" targetId={activity.id} title={activity.title} />
      <SaveButton activity={activity} />
    </>
  );
}
