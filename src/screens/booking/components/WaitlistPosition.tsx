import { View } from 'react-native';

import type { WaitlistEntryDetail } from '../../../api';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { createStyles, radii, spacing } from '../../../theme';
import { LeaveWaitlistButton } from '../../bookings/components/LeaveWaitlistButton';
import { formatPosition, formatTickets } from '../../bookings/describeBooking';

interface WaitlistPositionProps {
  entry: WaitlistEntryDetail;
}

const BADGE_SIZE = 56;

export function WaitlistPosition({ entry }: WaitlistPositionProps) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.row}>
        <View aria-hidden style={styles.badge}>
          <Text variant="heading" color="onPrimaryTint" maxFontSizeMultiplier={1.3}>
            {entry.position}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="subheading">You’re {formatPosition(entry.position)}</Text>
          <Text variant="label" color="textSecondary">
            {formatTickets(entry)}
          </Text>
        </View>
      </View>
      <Text variant="label" color="textSecondary">
        When it’s your turn, we’ll hold the seats and let you know. Nothing is booked until you
        accept.
      </Text>
      <LeaveWaitlistButton entry={entry} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1 },
}));
