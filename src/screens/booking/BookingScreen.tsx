import { useActivity, useActivitySessions } from '../../hooks/useActivity';
import type { RootScreenProps } from '../../navigation/types';
import { isNotFoundError } from '../../utils/errorMessages';
import { getPagedItems } from '../../utils/paging';
import { ActivityNotFound } from '../activity/components/ActivityNotFound';
import { BookingForm } from './components/BookingForm';
import { SessionsFallback } from './components/SessionsFallback';
import { findDefaultSession } from './sessionDays';

export function BookingScreen({ route }: RootScreenProps<'Booking'>) {
  const { activityId, sessionId, childIds, qty } = route.params;
  const activityQuery = useActivity(activityId);
  const sessionsQuery = useActivitySessions(activityId);
  const activity = activityQuery.data;
  const defaultSession = findDefaultSession(getPagedItems(sessionsQuery.data));

  if (isNotFoundError(activityQuery.error)) {
    return <ActivityNotFound />;
  }
  if (activity?.isBookable && defaultSession) {
    return (
      <BookingForm
        activity={activity}
        sessionsQuery={sessionsQuery}
        initialSessionId={sessionId ?? defaultSession.id}
        initialParty={{ childIds, qty }}
      />
    );
  }
  return (
    <SessionsFallback
      title="Book tickets"
      queries={[activityQuery, sessionsQuery]}
      emptyTitle="Nothing to book right now"
      emptyMessage="New dates will show here as soon as they’re listed."
    />
  );
}
