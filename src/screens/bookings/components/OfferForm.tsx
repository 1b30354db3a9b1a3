import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Screen } from '../../../components/Screen';
import { useActivity, useActivitySessions } from '../../../hooks/useActivity';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAcceptOffer } from '../../../hooks/useWaitlist';
import type { Booking } from '../../../services/bookingCache';
import { getPagedItems } from '../../../utils/paging';
import { formatCount } from '../../../utils/text';
import { AgeWarning } from '../../booking/components/AgeWarning';
import { ChildPicker } from '../../booking/components/ChildPicker';
import { DetailsError, DetailsFields } from '../../booking/components/DetailsFields';
import { useDetailsForm } from '../../booking/useDetailsForm';
import { BookingSummary } from './BookingSummary';
import { CancellationTerms } from './CancellationTerms';
import { PendingActions } from './PendingActions';

interface OfferFormProps {
  booking: Booking;
}

function useOfferForm(bookingId: string, childIds: string[]) {
  const navigation = useNavigation();
  const acceptMutation = useAcceptOffer(bookingId);

  return useDetailsForm(async (details) => {
    const { approvalUrl } = await acceptMutation.mutateAsync({ ...details, childIds });
    if (navigation.isFocused()) {
      navigation.navigate('Payment', { bookingId, approvalUrl });
    }
  });
}

/** A waitlist offer that the family has yet to accept or decline. */
export function OfferForm({ booking }: OfferFormProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [childIds, setChildIds] = useState<string[]>([]);
  const form = useOfferForm(booking.id, childIds);
  const discardDialog = useDiscardGuard(form.dirty && !form.isSubmitting);
  const activity = useActivity(booking.activity.id).data;
  const sessions = getPagedItems(useActivitySessions(booking.activity.id).data);
  const isFree = booking.totalCents === 0;

  return (
    <Screen
      title="Your offer"
      scrollable
      footer={
        <>
          <DetailsError form={form} submitError={form.submitError} />
          <PendingActions
            booking={booking}
            label={isFree ? 'Accept' : 'Pay with PayPal'}
            loading={form.isSubmitting}
            disabled={!isOnline}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <OfflineNotice message="Connect to answer this offer." />
      <Notice
        tone="success"
        title="It’s your turn"
        message={`We’re holding ${formatCount(booking.qty, 'seat')} for you. ${isFree ? 'Accept' : 'Pay'} before the offer ends, or it goes to the next family.`}
      />
      <Card>
        <BookingSummary
          booking={booking}
          onPress={() => navigation.navigate('ActivityDetail', { activityId: booking.activity.id })}
        />
      </Card>
      {booking.cancellableUntil && (
        <CancellationTerms cancellableUntil={booking.cancellableUntil} isFree={isFree} />
      )}
      <ChildPicker activity={activity} childIds={childIds} onChange={setChildIds} />
      <AgeWarning
        session={sessions.find(({ id }) => id === booking.sessionId)}
        childIds={childIds}
      />
      <DetailsFields form={form} />
      {discardDialog}
    </Screen>
  );
}
