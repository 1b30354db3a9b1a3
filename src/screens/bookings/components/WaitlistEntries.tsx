import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { WaitlistEntryDetail } from '../../../api';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import type { QueryState } from '../../../components/QueryView';
import { StatusPill } from '../../../components/StatusPill';
import { spacing } from '../../../theme';
import { formatPosition } from '../describeBooking';
import { TicketSummary } from './BookingSummary';
import { LeaveWaitlistButton } from './LeaveWaitlistButton';

interface WaitlistEntriesProps {
  query: QueryState<WaitlistEntryDetail[]>;
}

export function WaitlistEntries({ query }: WaitlistEntriesProps) {
  if (query.error && !query.data) {
    return (
      <Notice
        tone="error"
        message="Couldn’t load your waitlists."
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  return query.data?.map((entry) => <WaitlistCard key={entry.id} entry={entry} />);
}

function WaitlistCard({ entry }: { entry: WaitlistEntryDetail }) {
  const navigation = useNavigation();
  const { activity, sessionId, position } = entry;
  const label = `Waitlist: ${formatPosition(position)}`;

  return (
    <Card padding={spacing.md} style={styles.card}>
      <TicketSummary
        tickets={entry}
        badge={<StatusPill tone="info" icon="account-clock-outline" label={label} />}
        onPress={() => navigation.navigate('Booking', { activityId: activity.id, sessionId })}
      />
      <LeaveWaitlistButton entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
