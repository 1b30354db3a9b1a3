import { View } from 'react-native';

import type { SessionSummary } from '../../../api';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { formatVenueDay, formatVenueTime } from '../../../utils/venueTime';

interface SessionTileProps {
  session: SessionSummary;
  /** Makes the tile one choice among the times of a day, which it then omits. */
  selected?: boolean;
  onPress?: () => void;
}

const LOW_SEAT_COUNT = 3;

export function SessionTile({
  session: { startsAt, seatsLeft },
  selected,
  onPress,
}: SessionTileProps) {
  const styles = useStyles();
  const isFull = seatsLeft === 0;
  const day = formatVenueDay(startsAt);
  const time = formatVenueTime(startsAt);
  const seats = isFull ? 'Full' : `${formatCount(seatsLeft, 'seat')} left`;
  const isChoice = selected !== undefined;
  const selectedColor = selected ? 'onPrimaryTint' : undefined;
  const seatsColor = !isFull && seatsLeft <= LOW_SEAT_COUNT ? 'warning' : 'textSecondary';
  const tileProps = {
    'aria-label': `${day}, ${time}, ${seats}`,
    style: [styles.tile, isFull && styles.full, selected && styles.selected],
    children: (
      <>
        {!isChoice && (
          <Text variant="caption" color="textSecondary">
            {day}
          </Text>
        )}
        <Text
          variant="label"
          weight="semibold"
          color={selectedColor ?? (isFull ? 'textSecondary' : 'text')}
        >
          {time}
        </Text>
        <Text variant="caption" color={selectedColor ?? seatsColor}>
          {seats}
        </Text>
      </>
    ),
  };

  return onPress ? (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      onPress={onPress}
      {...tileProps}
    />
  ) : (
    <View accessible {...tileProps} />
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
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
