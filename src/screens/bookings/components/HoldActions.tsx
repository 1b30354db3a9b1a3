import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useFinishPaying } from '../../../hooks/useCheckout';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Booking } from '../../../services/bookingCache';
import { spacing } from '../../../theme';
import { CancelButton } from './CancelButton';

interface HoldActionsProps {
  booking: Booking;
  compact?: boolean;
}

export function HoldActions({ booking, compact }: HoldActionsProps) {
  const isOnline = useIsOnline();
  const finishPaying = useFinishPaying(booking.id);

  return (
    <View style={styles.row}>
      <CancelButton
        booking={booking}
        label="Cancel"
        variant="secondary"
        compact={compact}
        style={styles.button}
      />
      <Button
        label="Finish paying"
        compact={compact}
        loading={finishPaying.isPending}
        disabled={!isOnline}
        onPress={() => finishPaying.mutate()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
