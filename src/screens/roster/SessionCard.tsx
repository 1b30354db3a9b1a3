import { StyleSheet, View } from 'react-native';

import type { Roster, RosterEntry } from '../../api';
import { Card } from '../../components/Card';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { radii, spacing } from '../../theme';
import { formatCount, joinDetails } from '../../utils/text';
import { formatVenueDay, formatVenueTimeRange } from '../../utils/venueTime';
import { ProgressBar } from '../business/ProgressBar';

interface SessionCardProps {
  roster: Roster;
}

function countSeats(entries: RosterEntry[]): number {
  return entries.reduce((seatCount, entry) => seatCount + entry.qty, 0);
}

export function SessionCard({ roster: { session, entries, heldSeatCount } }: SessionCardProps) {
  const isNarrow = useIsNarrowForText();
  const bookedCount = countSeats(entries);
  const checkedInCount = countSeats(entries.filter((entry) => entry.checkedInAt));

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isNarrow && <Photo url={session.photoUrl} style={styles.photo} />}
        <View style={styles.titles}>
          <Text role="heading" variant="subheading">
            {session.activityTitle}
          </Text>
          <Text variant="label" color="textSecondary">
            {joinDetails(
              formatVenueDay(session.startsAt),
              formatVenueTimeRange(session.startsAt, session.endsAt),
            )}
          </Text>
        </View>
      </View>
      {bookedCount > 0 && <ProgressBar thick value={checkedInCount} max={bookedCount} />}
      <View style={styles.figures}>
        {bookedCount > 0 && (
          <Text variant="label" aria-live="polite">
            <Text variant="label" weight="semibold">
              {checkedInCount} of {bookedCount}
            </Text>{' '}
            checked in
          </Text>
        )}
        <Text variant="label" color="textMuted">
          {joinDetails(
            heldSeatCount > 0 && `${heldSeatCount} on hold`,
            session.seatsLeft > 0 ? `${formatCount(session.seatsLeft, 'seat')} left` : 'Full',
            session.waitlistLength > 0 && `${session.waitlistLength} on the waitlist`,
          )}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 72, height: 56, borderRadius: radii.input },
  titles: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
