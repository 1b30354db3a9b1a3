import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../../components/Button';
import type { Booking } from '../../../services/bookingCache';
import { spacing } from '../../../theme';
import { CancelButton } from './CancelButton';

interface PendingActionsProps extends Omit<ButtonProps, 'style'> {
  booking: Booking;
}

/** The button that gives up a pending booking, beside the one that continues with it. */
export function PendingActions({ booking, ...buttonProps }: PendingActionsProps) {
  return (
    <View style={styles.row}>
      <CancelButton
        booking={booking}
        label={booking.isOpenOffer ? 'Decline' : 'Cancel'}
        variant="secondary"
        compact={buttonProps.compact}
        style={styles.button}
      />
      <Button {...buttonProps} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
