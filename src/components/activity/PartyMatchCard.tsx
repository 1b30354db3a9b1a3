import { StyleSheet, View } from 'react-native';

import type { PartyMatch } from '../../api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenActivity } from '../../hooks/useOpenActivity';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { spacing } from '../../theme';
import { formatPrice } from '../../utils/price';
import { formatCount, joinDetails } from '../../utils/text';
import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Text } from '../Text';
import { ActivityRow } from './ActivityRow';
import { describeActivity } from './describeActivity';
import { FitPill } from './FitPill';

interface PartyMatchCardProps {
  match: PartyMatch;
  /** The children whom the booking form starts with. */
  childIds?: string[];
  /** Called before the card navigates, so that a sheet around it can close. */
  onNavigate?: () => void;
}

/** An activity with the price for a whole party, and a button that books the matched session. */
export function PartyMatchCard({ match, childIds, onNavigate }: PartyMatchCardProps) {
  const { activity, ticketCount, isBookable } = match;
  const openActivity = useOpenActivity();
  const requireSignIn = useRequireSignIn();
  const isOnline = useIsOnline();
  const { availability, distance, ages, setting } = describeActivity(activity);
  const { sessionId } = activity.availability;

  function openDetail() {
    onNavigate?.();
    openActivity(activity);
  }

  function bookSession(matchedSessionId: string) {
    onNavigate?.();
    const params = {
      activityId: activity.id,
      sessionId: matchedSessionId,
      childIds,
      qty: ticketCount,
    };
    requireSignIn({ name: 'Booking', params });
  }

  const action: ButtonProps =
    sessionId && isBookable
      ? {
          label: isOnline ? 'Book' : 'Connect to book',
          accessibilityLabel: `Book ${activity.title}, ${availability}`,
          disabled: !isOnline,
          onPress: () => bookSession(sessionId),
        }
      : {
          variant: 'tinted',
          label: 'Details',
          accessibilityLabel: `Details of ${activity.title}`,
          onPress: openDetail,
        };

  return (
    <Card padding={spacing.md}>
      <View style={styles.content}>
        <ActivityRow
          large
          title={activity.title}
          photoUrl={activity.photoUrl}
          badge={<FitPill fit={activity.fit} />}
          subtitle={availability}
          caption={joinDetails(distance, ages, setting)}
          onPress={openDetail}
        />
        <Divider />
        <View style={styles.footer}>
          <PartyPrice match={match} />
          <Button compact {...action} style={styles.button} />
        </View>
      </View>
    </Card>
  );
}

function PartyPrice({ match }: { match: PartyMatch }) {
  const { activity, ticketCount, ticketCovers, totalCents } = match;
  const total = formatPrice(totalCents, activity.currency);
  const isFreeDropIn = totalCents === 0 && !activity.availability.sessionId;

  return (
    <View accessible style={styles.price}>
      <Text weight="semibold">{totalCents > 0 ? `${total} total` : total}</Text>
      <Text variant="caption" color="textSecondary">
        {isFreeDropIn ? 'Just drop in' : formatCount(ticketCount, 'ticket')}
        {ticketCovers ? `${ticketCount > 1 ? ', each' : ''} for:\n${ticketCovers}` : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  price: { flex: 1, paddingLeft: spacing.xs },
  button: { minWidth: 96, maxWidth: '50%' },
});
