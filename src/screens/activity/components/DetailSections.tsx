import { StyleSheet, View } from 'react-native';

import type { ActivityDetail, SessionSummary } from '../../../api';
import type { PagedQuery } from '../../../components/PagedList';
import { ReportActivityButton } from '../../../components/report/ReportActivityButton';
import { useReviewSummary } from '../../../hooks/useReviews';
import { spacing } from '../../../theme';
import { SendActivityButton } from '../../messages/components/SendActivityButton';
import { AddToPlanButton } from '../../plans/proposals/AddToPlanButton';
import { ReviewsSection } from '../../reviews/ReviewsSection';
import type { Visit } from '../useVisit';
import { AmenitiesSection } from './AmenitiesSection';
import { ExpandableText } from './ExpandableText';
import { LocationSection } from './LocationSection';
import { ScheduleSection } from './ScheduleSection';
import { TicketCovers } from './TicketCovers';

interface DetailSectionsProps {
  activity: ActivityDetail;
  sessionsQuery: PagedQuery<SessionSummary>;
  visit: Visit;
}

/** The part of Activity Detail that a tapped card has no data for. */
export function DetailSections({ activity, sessionsQuery, visit }: DetailSectionsProps) {
  const reviewSummary = useReviewSummary(activity.id).data;

  return (
    <>
      <ExpandableText text={activity.description} />
      <TicketCovers text={activity.ticketCovers} />
      <AmenitiesSection amenities={activity.amenities} summary={reviewSummary} />
      <ScheduleSection activity={activity} sessionsQuery={sessionsQuery} visit={visit} />
      <View style={styles.actions}>
        <AddToPlanButton activityId={activity.id} />
        <SendActivityButton activityId={activity.id} />
      </View>
      <ReviewsSection activityId={activity.id} activityTitle={activity.title} />
      <LocationSection activity={activity} />
      <ReportActivityButton activityId={activity.id} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
