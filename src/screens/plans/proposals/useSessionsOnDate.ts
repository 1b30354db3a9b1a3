import { useActivitySessions } from '../../../hooks/useActivity';
import { useAutoLoadPages } from '../../../hooks/useAutoLoadPages';
import { getPagedItems } from '../../../utils/paging';
import { getVenueDate } from '../../../utils/venueTime';

/** An activity's sessions on `isoDate`. Loads as many pages as it takes to pass that date. */
export function useSessionsOnDate(activityId: string, isoDate: string | null) {
  const sessionsQuery = useActivitySessions(activityId);
  const sessions = getPagedItems(sessionsQuery.data);
  const lastSession = sessions.at(-1);
  const needsNextPage =
    isoDate !== null && lastSession !== undefined && getVenueDate(lastSession.startsAt) <= isoDate;
  useAutoLoadPages(sessionsQuery, needsNextPage);

  return {
    sessionsQuery,
    sessionsOnDate: sessions.filter(({ startsAt }) => getVenueDate(startsAt) === isoDate),
    isLoading: isoDate !== null && sessionsQuery.isFetching,
  };
}
