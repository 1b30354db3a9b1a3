import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import { useSessionAlternatives } from '../../../hooks/useAlternatives';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { AlternativesSection } from '../../bookings/components/AlternativesSection';
import type { BookingFormState } from '../useBookingForm';
import type { WaitlistRequest } from '../useWaitlistRequest';
import { TicketCount } from './TicketCount';
import { WaitlistPosition } from './WaitlistPosition';

interface WaitlistSectionProps {
  state: BookingFormState;
  waitlist: WaitlistRequest;
  ticketCovers: string;
}

export function WaitlistSection({ state, waitlist, ticketCovers }: WaitlistSectionProps) {
  const { entry, seatCount, qty, minQty, maxQty, optOut } = waitlist;
  const alternativesQuery = useSessionAlternatives(state.sessionId, state.childIds, qty);
  const seats = formatCount(seatCount, 'seat');

  return (
    <>
      {entry ? (
        <WaitlistPosition entry={entry} />
      ) : (
        <Card style={styles.card}>
          <View accessible style={styles.texts}>
            <Text variant="subheading">
              {seatCount === 0 ? 'This session is full' : `Wait for more than ${seats}`}
            </Text>
            <Text variant="label" color="textSecondary">
              Join the waitlist. When it’s your turn, we’ll hold the seats and let you know.
            </Text>
          </View>
          <Divider />
          <TicketCount
            ticketCovers={ticketCovers}
            value={qty}
            min={minQty}
            max={maxQty}
            onChange={state.setChosenQty}
          />
        </Card>
      )}
      {seatCount > 0 && <Button variant="link" label={`Book ${seats} instead`} onPress={optOut} />}
      <AlternativesSection query={alternativesQuery} childIds={state.childIds} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { gap: spacing.xs },
});
