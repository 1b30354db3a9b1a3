import type { BookingDetail } from '../../../api';
import type { IconName } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { formatDate } from '../../../utils/dates';
import { formatList } from '../../../utils/text';
import { formatVenueTimeRange, getVenueDate } from '../../../utils/venueTime';

interface BookingFactsProps {
  booking: BookingDetail;
}

interface Fact {
  icon: IconName;
  title: string | null;
  subtitle: string;
}

export function BookingFacts({ booking }: BookingFactsProps) {
  const { startsAt, endsAt, activity, children, paymentProgress } = booking;
  const facts: Fact[] = [
    {
      icon: 'calendar-blank-outline',
      title: formatDate(getVenueDate(startsAt), 'EEEE, MMMM d, yyyy'),
      subtitle: formatVenueTimeRange(startsAt, endsAt),
    },
    { icon: 'map-marker-outline', title: activity.address, subtitle: 'Where it is' },
    {
      icon: 'human-child',
      title: formatList(children.map(({ nickname }) => nickname)),
      subtitle: 'Who is coming',
    },
    { icon: 'ticket-outline', title: activity.ticketCovers, subtitle: 'What one ticket covers' },
    { icon: 'cellphone', title: booking.phone, subtitle: 'Your phone' },
    { icon: 'note-text-outline', title: booking.note, subtitle: 'Your note' },
    {
      icon: 'receipt-text-outline',
      title: paymentProgress === 'paid' ? booking.paymentOrderId : null,
      subtitle: 'PayPal order',
    },
  ];

  return (
    <ListGroup title="Details">
      {facts.map(({ title, ...fact }) =>
        title ? <ListRow key={fact.icon} title={title} {...fact} /> : null,
      )}
    </ListGroup>
  );
}
