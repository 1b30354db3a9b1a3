import { useEffect } from 'react';

import type { BookingDetail } from '../../../api';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryNotice } from '../../../components/QueryNotice';
import { Screen } from '../../../components/Screen';
import { useOfferNotifications } from '../../../contexts/NotificationOfferContext';
import { usePaymentResult } from '../../../hooks/useCheckout';
import { stateImages } from '../../../theme';
import { isNotFoundError } from '../../../utils/errorMessages';
import { BookingNotFound } from '../../bookings/components/BookingNotFound';
import { BookingSummary } from '../../bookings/components/BookingSummary';
import { VisitActions } from '../../bookings/components/VisitActions';
import { CHECKING_OUTCOME, describeOutcome } from '../../bookings/describeOutcome';
import { PaymentResultActions } from './PaymentResultActions';
import { PaymentWait } from './PaymentWait';

interface PaymentResultProps {
  bookingId: string;
}

function getImage({ status, paymentProgress }: BookingDetail): number {
  if (status === 'confirmed') {
    return stateImages.bookingConfirmed;
  }
  const isUnderReview = status === 'pending' && paymentProgress === 'underReview';
  return isUnderReview ? stateImages.noBookings : stateImages.bookingFailed;
}

export function PaymentResult({ bookingId }: PaymentResultProps) {
  const { booking, query } = usePaymentResult(bookingId);
  const offerNotifications = useOfferNotifications();
  const isConfirmed = booking?.status === 'confirmed';

  useEffect(() => {
    if (isConfirmed) {
      void offerNotifications('booking');
    }
  }, [isConfirmed, offerNotifications]);

  if (isNotFoundError(query.error)) {
    return <BookingNotFound />;
  }
  if (!booking || (booking.status === 'pending' && booking.paymentProgress === 'checking')) {
    return (
      <PaymentWait {...CHECKING_OUTCOME}>
        <QueryNotice query={query} offlineMessage="We’ll check as soon as you’re connected." />
      </PaymentWait>
    );
  }
  const { title, message } = describeOutcome(booking);
  return (
    <Screen
      title="Your booking"
      backButton="close"
      scrollable
      footer={<PaymentResultActions booking={booking} />}
    >
      <EmptyState compact image={getImage(booking)} title={title} message={message} />
      <Card>
        <BookingSummary booking={booking} />
      </Card>
      {isConfirmed && <VisitActions booking={booking} />}
    </Screen>
  );
}
