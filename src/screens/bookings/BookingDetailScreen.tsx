import { Card } from '../../components/Card';
import { QueryFallback, StaleDataNotice } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useBooking } from '../../hooks/useBookings';
import type { RootScreenProps } from '../../navigation/types';
import { isPayable } from '../../utils/bookingProgress';
import { isNotFoundError } from '../../utils/errorMessages';
import { BookingAlternatives } from './components/AlternativesSection';
import { BookingFacts } from './components/BookingFacts';
import { BookingNotFound } from './components/BookingNotFound';
import { BookingDetailSkeleton } from './components/BookingSkeletons';
import { BookingSummary } from './components/BookingSummary';
import { CancellationSection } from './components/CancellationSection';
import { FollowUpActions } from './components/FollowUpActions';
import { HoldActions } from './components/HoldActions';
import { OfferForm } from './components/OfferForm';
import { OutcomeNotices } from './components/OutcomeNotices';
import { ProviderContact } from './components/ProviderContact';

export function BookingDetailScreen({ navigation, route }: RootScreenProps<'BookingDetail'>) {
  const bookingQuery = useBooking(route.params.bookingId);
  const booking = bookingQuery.data;

  if (isNotFoundError(bookingQuery.error)) {
    return <BookingNotFound />;
  }
  if (!booking) {
    return (
      <Screen title="Your booking" scrollable>
        <QueryFallback query={bookingQuery} skeleton={<BookingDetailSkeleton />} />
      </Screen>
    );
  }
  if (booking.isOpenOffer) {
    return <OfferForm booking={booking} />;
  }
  const isCancelledByProvider =
    booking.cancellationReason === 'provider' || booking.cancellationReason === 'accountDeletion';
  return (
    <Screen
      title="Your booking"
      scrollable
      onRefresh={bookingQuery.refetch}
      footer={isPayable(booking) && <HoldActions booking={booking} />}
    >
      <StaleDataNotice query={bookingQuery} offlineMessage="Connect to make changes." />
      <Card>
        <BookingSummary
          booking={booking}
          onPress={() => navigation.navigate('ActivityDetail', { activityId: booking.activity.id })}
        />
      </Card>
      <OutcomeNotices booking={booking} />
      <FollowUpActions booking={booking} />
      {isCancelledByProvider && <BookingAlternatives bookingId={booking.id} />}
      <BookingFacts booking={booking} />
      <ProviderContact provider={booking.provider} />
      {!isPayable(booking) && <CancellationSection booking={booking} />}
    </Screen>
  );
}
