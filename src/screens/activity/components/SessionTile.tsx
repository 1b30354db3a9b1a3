import { View } from 'react-native';

import type { SessionSummary } from '../../../api';
import { Text } from '../../../components/Text';
import { createStyles, radii, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { formatVenueDay, formatVenueTime } from '../../../utils/venueTime';

interface SessionTileProps {
  session: SessionSummary;
}

const LOW_SEAT_COUNT = 3;

export function SessionTile({ session: { startsAt, seatsLeft } }: SessionTileProps) {
  const styles = useStyles();
  const isFull = seatsLeft === 0;
  const day = formatVenueDay(startsAt);
  const time = formatVenueTime(startsAt);
  const seats = isFull ? 'Full' : `${formatCount(seatsLeft, 'seat')} left`;

  return (
    <View
      accessible
      aria-label={`${day}, ${time}, ${seats}`}
      style={[styles.tile, isFull && styles.full]}
    >
      <Text variant="caption" color="textSecondary">
        {day}
      </Text>
      <Text variant="label" weight="semibold" color={isFull ? 'textSecondary' : 'text'}>
        {time}
      </Text>
      <Text
        variant="caption"
        color={!isFull && seatsLeft <= LOW_SEAT_COUNT ? 'warning' : 'textSecondary'}
      >
        {seats}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    // Narrower than a third of the screen, so that a fourth tile shows that the row scrolls.
    minWidth: 104,
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  full: { backgroundColor: colors.inset },
}));
