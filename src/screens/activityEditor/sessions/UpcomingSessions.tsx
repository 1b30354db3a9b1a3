import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ManagedSession } from '../../../api';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/form/FormError';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { PagedQuery } from '../../../components/PagedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../utils/dates';
import { getPagedItems } from '../../../utils/paging';
import { formatCount } from '../../../utils/text';
import { formatVenueTimeRange, getVenueDate } from '../../../utils/venueTime';
import { formatTimeZone } from '../components/TimeZoneField';
import { SessionSheet } from './SessionSheet';

interface UpcomingSessionsProps {
  /** Has at least one session. */
  query: PagedQuery<ManagedSession>;
}

export function UpcomingSessions({ query }: UpcomingSessionsProps) {
  const navigation = useNavigation();
  const [editedSession, setEditedSession] = useState<ManagedSession | null>(null);
  const sessions = getPagedItems(query.data);

  function openRoster(sessionId: string) {
    setEditedSession(null);
    navigation.navigate('Roster', { sessionId });
  }

  return (
    <>
      <SectionHeader
        title="Upcoming"
        trailing={
          <Text variant="label" color="textMuted">
            {sessions[0] && formatTimeZone(sessions[0].timeZone)}
          </Text>
        }
      />
      <ListGroup>
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            title={formatDate(getVenueDate(session.startsAt))}
            subtitle={formatVenueTimeRange(session.startsAt, session.endsAt)}
            value={describeSeats(session)}
            onPress={session.isEditable ? () => setEditedSession(session) : undefined}
          />
        ))}
      </ListGroup>
      <FormError error={query.error} />
      {query.hasNextPage && (
        <Button
          label="Show later sessions"
          variant="secondary"
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      {editedSession && (
        <SessionSheet
          session={editedSession}
          bookedAction={{ label: 'Open roster', onPress: () => openRoster(editedSession.id) }}
          onClose={() => setEditedSession(null)}
        />
      )}
    </>
  );
}

function describeSeats({ isEditable, booked, capacity }: ManagedSession): string {
  if (!isEditable) {
    return 'Under way';
  }
  return booked > 0 ? `${booked} of ${capacity} booked` : formatCount(capacity, 'seat');
}
