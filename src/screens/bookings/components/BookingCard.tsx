import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import type { Booking } from '../../../services/bookingCache';
import { spacing } from '../../../theme';
import { isPayable } from '../../../utils/bookingProgress';
import { BookingSummary } from './BookingSummary';
import { HoldActions } from './HoldActions';
import { PendingActions } from './PendingActions';

interface BookingCardProps {
  booking: Booking;
}

export function BookingCard({ booking }: BookingCardProps) {
  const navigation = useNavigation();
  const openDetail = () => navigation.navigate('BookingDetail', { bookingId: booking.id });

  return (
    <Card padding={spacing.md} style={styles.card}>
      <BookingSummary booking={booking} onPress={openDetail} />
      {/* The key keeps an open dialog from passing to another booking when the list recycles the card. */}
      {isPayable(booking) && <HoldActions key={booking.id} booking={booking} compact />}
      {booking.isOpenOffer && (
        <PendingActions
          key={booking.id}
          booking={booking}
          label="See offer"
          compact
          onPress={openDetail}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
