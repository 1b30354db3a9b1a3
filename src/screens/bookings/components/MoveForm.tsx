import { useState } from 'react';

import type { SessionSummary } from '../../../api';
import { Card } from '../../../components/Card';
import { FormError } from '../../../components/form/FormError';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Notice } from '../../../components/Notice';
import type { PagedQuery } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useMoveBooking } from '../../../hooks/useBookings';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import type { Booking } from '../../../services/bookingCache';
import { getPagedItems } from '../../../utils/paging';
import { formatCount, preventBreaksInTimes } from '../../../utils/text';
import { formatVenueDateTime } from '../../../utils/venueTime';
import { AgeWarning } from '../../booking/components/AgeWarning';
import { FooterHint } from '../../booking/components/FooterHint';
import { SessionPicker } from '../../booking/components/SessionPicker';
import { BookingSummary } from './BookingSummary';

interface MoveFormProps {
  booking: Booking;
  sessionsQuery: PagedQuery<SessionSummary>;
  initialSessionId: string;
}

/** Why `booking` cannot move to `session`; undefined if it can. */
function describeMoveRestriction(booking: Booking, session: SessionSummary): string | undefined {
  if (session.id === booking.sessionId) {
    return 'You’re booked on this session. Pick another day or time.';
  }
  if (session.seatsLeft < booking.qty) {
    return `This session has no room for your ${formatCount(booking.qty, 'ticket')}. Pick another day or time.`;
  }
  return undefined;
}

export function MoveForm({ booking, sessionsQuery, initialSessionId }: MoveFormProps) {
  const closeScreen = useCloseScreen();
  const moveMutation = useMoveBooking(booking.id);
  const [sessionId, setSessionId] = useState(initialSessionId);
  const session = getPagedItems(sessionsQuery.data).find(({ id }) => id === sessionId);
  const restriction = session && describeMoveRestriction(booking, session);

  return (
    <Screen
      title="Change session"
      scrollable
      footer={
        <>
          <FormError error={moveMutation.variables === sessionId ? moveMutation.error : null} />
          <FooterHint>Your tickets move at no extra cost.</FooterHint>
          <SubmitButton
            label="Move booking"
            icon="calendar-arrow-right"
            loading={moveMutation.isPending}
            disabled={!session || Boolean(restriction)}
            onPress={() => moveMutation.mutate(sessionId, { onSuccess: closeScreen })}
          />
        </>
      }
    >
      <Card>
        <BookingSummary booking={booking} />
      </Card>
      <SessionPicker query={sessionsQuery} sessionId={sessionId} onChange={setSessionId} />
      {restriction && <Notice tone="neutral" message={restriction} />}
      {session && !restriction && (
        <Notice
          tone="info"
          icon="calendar-arrow-right"
          title={`Moving to ${preventBreaksInTimes(formatVenueDateTime(session.startsAt))}`}
          message="You keep your current seats until the new ones are yours."
        />
      )}
      <AgeWarning session={session} childIds={booking.children.map(({ id }) => id)} />
    </Screen>
  );
}
