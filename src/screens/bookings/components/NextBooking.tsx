import { useNavigation } from '@react-navigation/native';

import { ActivityRow } from '../../../components/activity/ActivityRow';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useBookingOverview } from '../../../hooks/useBookings';
import { spacing } from '../../../theme';
import { formatVenueDateTime } from '../../../utils/venueTime';

/** Home's card for the next confirmed booking. Renders nothing without one. */
export function NextBooking() {
  const navigation = useNavigation();
  const booking = useBookingOverview().data?.nextBooking;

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
