import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { ManagedSession } from '../../../api';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { formatVenueDateTime, formatVenueDay, formatVenueTime } from '../../../utils/venueTime';
import { ProgressBar } from '../ProgressBar';

interface SessionRowProps {
  session: ManagedSession;
  /** For a list whose heading names the day. */
  hideDay?: boolean;
}

export function SessionRow({ session, hideDay }: SessionRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isStacked = useIsNarrowForText();
  const { activityTitle, startsAt, booked, capacity, waitlistLength } = session;
  const startText = [!hideDay && formatVenueDay(startsAt), isStacked && formatVenueTime(startsAt)]
    .filter(Boolean)
    .join('\n');
  const isFull = session.seatsLeft === 0;
  const waitlist = waitlistLength > 0 && `${waitlistLength} on the waitlist`;

  return (
    <Touchable
      aria-label={`${activityTitle}, ${formatVenueDateTime(startsAt)}, ${booked} of ${capacity} seats booked${waitlist ? `, ${waitlist}` : ''}`}
      onPress={() => navigation.navigate('Roster', { sessionId: session.id })}
      style={styles.row}
    >
      {!isStacked && <TimeTile timestamp={startsAt} />}
      <View style={styles.details}>
        <View style={!isStacked && styles.summary}>
          <View style={!isStacked && styles.titles}>
            {startText !== '' && (
              <Text variant="caption" color="textMuted">
                {startText}
              </Text>
            )}
            <Text variant="label" weight="semibold">
              {activityTitle}
            </Text>
          </View>
          <Text
            variant="caption"
            weight={isFull ? 'semibold' : 'regular'}
            color={isFull ? 'success' : 'textSecondary'}
          >
            {isFull ? 'Full' : `${booked} of ${capacity}`}
          </Text>
        </View>
        <ProgressBar value={booked} max={capacity} />
        {waitlist && (
          <Text variant="caption" color="textSecondary">
            {waitlist}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
}

function TimeTile({ timestamp }: { timestamp: string }) {
  const styles = useStyles();
  const [clockTime, dayPeriod] = formatVenueTime(timestamp).split(/\s/);

  return (
    <View style={styles.tile}>
      <Text variant="label" weight="semibold" maxFontSizeMultiplier={1.5}>
        {clockTime}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {dayPeriod}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    minWidth: sizes.control,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    // The dark theme's inset equals its card colour.
    backgroundColor: scheme === 'dark' ? colors.raised : colors.inset,
  },
  details: { flex: 1, gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  titles: { flex: 1 },
}));
