import { Notice } from '../../../components/Notice';
import { useBookingOverview } from '../../../hooks/useBookings';
import type { Tone } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { OfferNotice } from '../../bookings/components/OfferNotice';
import type { BookingFormState } from '../useBookingForm';
import type { WaitlistRequest } from '../useWaitlistRequest';
import { WaitlistPosition } from './WaitlistPosition';

interface WaitlistPromptProps {
  state: BookingFormState;
  waitlist: WaitlistRequest;
}

/** On a session with seats: the user's offer or entry, or a warning that the party does not fit. */
export function WaitlistPrompt({ state, waitlist }: WaitlistPromptProps) {
  const openOffers = useBookingOverview().data?.openOffers;
  const offer = openOffers?.find(({ sessionId }) => sessionId === state.sessionId);

  if (offer) {
    return <OfferNotice offer={offer} />;
  }
  if (waitlist.entry) {
    return <WaitlistPosition entry={waitlist.entry} />;
  }
  const exceedsSeats = state.option !== undefined && state.requestedQty > state.option.qty;
  return exceedsSeats && <SeatLimitNotice tone="warning" waitlist={waitlist} />;
}

/** Goes below the ticket stepper, so that its appearance does not move the stepper's buttons. */
export function MoreSeatsPrompt({ state, waitlist }: WaitlistPromptProps) {
  const { isAvailable, entry, seatCount } = waitlist;
  const isAtLimit = isAvailable && !entry && state.requestedQty === seatCount;

  return isAtLimit && <SeatLimitNotice tone="neutral" waitlist={waitlist} />;
}

function SeatLimitNotice({ tone, waitlist }: { tone: Tone; waitlist: WaitlistRequest }) {
  const { isAvailable, seatCount, optIn } = waitlist;

  return isAvailable ? (
    <Notice
      tone={tone}
      icon="account-clock-outline"
      message={`Only ${formatCount(seatCount, 'seat')} left. Need more?`}
      action={{ label: 'Join waitlist', onPress: optIn }}
    />
  ) : (
    <Notice
      tone={tone}
      message={`You can book at most ${formatCount(seatCount, 'ticket')} for this session.`}
    />
  );
}
