import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { BookingPeriod } from '../../api';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GuestState } from '../../components/GuestState';
import { PagedList } from '../../components/PagedList';
import { StaleDataNotice } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAuth } from '../../contexts/AuthContext';
import { useBookingOverview, useBookings } from '../../hooks/useBookings';
import { useWaitlistEntries } from '../../hooks/useWaitlist';
import { spacing, stateImages } from '../../theme';
import { formatNumber } from '../../utils/text';
import { LatestReviewPrompt } from '../reviews/components/ReviewPrompt';
import { BookingCard } from './components/BookingCard';
import { BookingCardsSkeleton } from './components/BookingSkeletons';
import { OfferNotice } from './components/OfferNotice';
import { WaitlistEntries } from './components/WaitlistEntries';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const emptyTexts = {
  upcoming: {
    title: 'Nothing booked yet',
    message: 'Find something fun, and your tickets will wait for you here.',
  },
  past: { title: 'No past bookings', message: 'Bookings move here once their session is over.' },
};

export function BookingsScreen() {
  const { isSignedIn } = useAuth();
  const upcomingCount = useBookingOverview().data?.upcomingCount;
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');

  if (!isSignedIn) {
    return (
      <Screen largeTitle title="My bookings" subtitle="Your tickets" scrollable>
        <GuestState
          image={stateImages.noBookings}
          title="Keep your tickets in one place"
          message="Sign in to book activities and get a reminder the day before."
        />
      </Screen>
    );
  }
  return (
    <Screen
      largeTitle
      title="My bookings"
      subtitle={upcomingCount ? `${formatNumber(upcomingCount)} coming up` : 'Your tickets'}
    >
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
        style={styles.periods}
      />
      <BookingList key={period} period={period} />
    </Screen>
  );
}

function BookingList({ period }: { period: BookingPeriod }) {
  const navigation = useNavigation();
  const bookingsQuery = useBookings(period);
  const overviewQuery = useBookingOverview();
  const entriesQuery = useWaitlistEntries();
  const showsEntries = period === 'upcoming' && Boolean(entriesQuery.data?.length);

  return (
    <PagedList
      query={bookingsQuery}
      hideStaleNotice
      header={
        <>
          <StaleDataNotice query={bookingsQuery} offlineMessage="Connect to book, pay or cancel." />
          {period === 'past' ? (
            <LatestReviewPrompt />
          ) : (
            <>
              {/* The list is in date order, so an offer's own card can be far below. */}
              {overviewQuery.data?.openOffers.map((offer) => (
                <OfferNotice key={offer.id} offer={offer} />
              ))}
              <WaitlistEntries query={entriesQuery} />
            </>
          )}
        </>
      }
      renderItem={(booking) => <BookingCard booking={booking} />}
      skeleton={<BookingCardsSkeleton />}
      onRefresh={() =>
        Promise.all([bookingsQuery.refetch(), overviewQuery.refetch(), entriesQuery.refetch()])
      }
      emptyState={
        !showsEntries && (
          <EmptyState image={stateImages.noBookings} {...emptyTexts[period]}>
            <Button label="Find an activity" onPress={() => navigation.navigate('Search')} />
          </EmptyState>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  periods: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
