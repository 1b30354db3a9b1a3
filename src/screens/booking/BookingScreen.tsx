import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ActivityRowsSkeleton } from '../../components/activity/ActivityRow';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useActivity, useActivitySessions } from '../../hooks/useActivity';
import type { RootScreenProps } from '../../navigation/types';
import { stateImages } from '../../theme';
import { isNotFoundError } from '../../utils/errorMessages';
import { getPagedItems } from '../../utils/paging';
import { ActivityNotFound } from '../activity/components/ActivityNotFound';
import { BookingForm } from './components/BookingForm';
import { findDefaultSession } from './sessionDays';

export function BookingScreen({ navigation, route }: RootScreenProps<'Booking'>) {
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
    <Screen title="Book tickets" scrollable>
      {activity && sessionsQuery.data ? (
        <EmptyState
          image={stateImages.noBookings}
          title="Nothing to book right now"
          message="New dates will show here as soon as they’re listed."
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryFallback
          query={activity ? sessionsQuery : activityQuery}
          skeleton={<ActivityRowsSkeleton />}
        />
      )}
    </Screen>
  );
}
