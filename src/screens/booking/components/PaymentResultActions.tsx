import { StackActions, useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useAppMode } from '../../../contexts/AppModeContext';
import { useOptionalSearchLocation } from '../../../contexts/SearchLocationContext';
import { useFinishPaying } from '../../../hooks/useCheckout';
import type { Booking } from '../../../services/bookingCache';
import { isPayable } from '../../../utils/bookingProgress';

interface PaymentResultActionsProps {
  booking: Booking;
}

export function PaymentResultActions({ booking }: PaymentResultActionsProps) {
  const navigation = useNavigation();
  const finishPaying = useFinishPaying(booking.id);
  const { location } = useOptionalSearchLocation();
  // Without a location, as after a link on a fresh install, the location step replaces the tabs.
  const hasBookingsTab = useAppMode().mode === 'family' && location !== null;
  const canPay = isPayable(booking);
  const canRebook = booking.status === 'failed' || booking.paymentProgress === 'notCharged';

  return (
    <>
      {canPay && (
        <SubmitButton
          label="Try again with PayPal"
          icon="lock-outline"
          loading={finishPaying.isPending}
          onPress={() => finishPaying.mutate()}
        />
      )}
      {canRebook && (
        <Button
          label="Book again"
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('Booking', { activityId: booking.activity.id }),
            )
          }
        />
      )}
      <Button
        label={hasBookingsTab ? 'View my bookings' : 'View booking'}
        variant={canPay || canRebook ? 'secondary' : 'primary'}
        onPress={() =>
          navigation.dispatch(
            hasBookingsTab
              ? StackActions.popTo('Tabs', { screen: 'Bookings' })
              : StackActions.replace('BookingDetail', { bookingId: booking.id }),
          )
        }
      />
    </>
  );
}
