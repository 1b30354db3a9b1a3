import { useNavigation } from '@react-navigation/native';

import { ActivityRow } from '../../../components/activity/ActivityRow';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useBookingOverview } from '../../../hooks/useBookings';
import { spacing } from '../../../theme';
import { formatVenueDateTime } from '../../../utils/venueTime';
import { BookingCard } from './BookingCard';

/** Home's card for the newest open offer, or else for the next confirmed booking, if any. */
export function NextBooking() {
  const navigation = useNavigation();
  const overview = useBookingOverview().data;
  const offer = overview?.openOffers[0];
  const booking = overview?.nextBooking;

  if (offer) {
    return <BookingCard booking={offer} />;
  }
  if (!booking) {
    return null;
  }
  return (
    <Card padding={spacing.md}>
      <ActivityRow
        title={booking.activity.title}
        photoUrl={booking.activity.photoUrl}
        subtitle={formatVenueDateTime(booking.startsAt)}
        badge={
          <Text variant="caption" weight="semibold" color="primary">
            Your next booking
          </Text>
        }
        trailing={<Icon name="chevron-right" color="textMuted" />}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
    </Card>
  );
}
