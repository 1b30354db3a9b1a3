import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns';

import type { BookingDetail } from '../../../api';
import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ButtonRow } from './ButtonRow';
import { VisitActions } from './VisitActions';

interface FollowUpActionsProps {
  booking: BookingDetail;
}

/** What a family does next: get there, review the visit, or book another session. */
export function FollowUpActions({ booking }: FollowUpActionsProps) {
  const { status, endsAt, cancellationReason } = booking;
  const activityId = booking.activity.id;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const buttonProps = { variant: 'tinted', compact: true, disabled: !isOnline } as const;

  if (status === 'pending' || cancellationReason === 'accountDeletion') {
    return null;
  }
  if (status === 'confirmed' && !isPast(endsAt)) {
    return <VisitActions booking={booking} />;
  }
  return (
    <ButtonRow>
      {status === 'confirmed' && (
        <Button
          {...buttonProps}
          label="Write a review"
          icon="star-outline"
          onPress={() => navigation.navigate('ReviewComposer', { activityId })}
        />
      )}
      <Button
        {...buttonProps}
        label="Book again"
        icon="ticket-outline"
        onPress={() => navigation.navigate('Booking', { activityId })}
      />
    </ButtonRow>
  );
}
