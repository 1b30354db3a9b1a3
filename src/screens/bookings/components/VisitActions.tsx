import type { BookingDetail } from '../../../api';
import { Button } from '../../../components/Button';
import { useShowToast } from '../../../components/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import type { CalendarEvent } from '../../../services/calendar';
import { formatCount } from '../../../utils/text';
import { useOpenDirections } from '../../activity/directions';
import { ButtonRow } from './ButtonRow';

interface VisitActionsProps {
  booking: BookingDetail;
}

function buildCalendarEvent({
  activity,
  provider,
  startsAt,
  endsAt,
  qty,
}: BookingDetail): CalendarEvent {
  return {
    title: activity.title,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    timeZone: activity.timeZone,
    location: activity.address,
    notes: `${formatCount(qty, 'ticket')} with ${provider.name}, booked on Puddlehop.`,
  };
}

export function VisitActions({ booking }: VisitActionsProps) {
  const { lat, lng } = booking.activity;
  const { addCalendarEvent } = useServices();
  const openDirections = useOpenDirections();
  const showToast = useShowToast();

  function addToCalendar() {
    addCalendarEvent(buildCalendarEvent(booking)).catch(() =>
      showToast('We couldn’t open your calendar.', 'error'),
    );
  }

  return (
    <ButtonRow>
      <Button
        label="Add to calendar"
        icon="calendar-plus"
        variant="tinted"
        compact
        onPress={addToCalendar}
      />
      {lat !== null && lng !== null && (
        <Button
          label="Directions"
          icon="directions"
          variant="tinted"
          compact
          onPress={() => openDirections({ lat, lng })}
        />
      )}
    </ButtonRow>
  );
}
