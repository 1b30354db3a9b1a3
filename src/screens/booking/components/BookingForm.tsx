import { differenceInMinutes } from 'date-fns';

import type { ActivityDetail, SessionSummary } from '../../../api';
import { ActivityRow } from '../../../components/activity/ActivityRow';
import type { PagedQuery } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { formatDuration } from '../../../utils/dates';
import { getPagedItems } from '../../../utils/paging';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import { type InitialParty, useBookingForm } from '../useBookingForm';
import { useWaitlistRequest } from '../useWaitlistRequest';
import { AgeWarning } from './AgeWarning';
import { CheckoutFooter } from './CheckoutFooter';
import { ChildPicker } from './ChildPicker';
import { DetailsFields } from './DetailsFields';
import { SessionPicker } from './SessionPicker';
import { TicketSection } from './TicketSection';
import { WaitlistFooter } from './WaitlistFooter';
import { MoreSeatsPrompt, WaitlistPrompt } from './WaitlistPrompt';
import { WaitlistSection } from './WaitlistSection';

interface BookingFormProps {
  activity: ActivityDetail;
  sessionsQuery: PagedQuery<SessionSummary>;
  initialSessionId: string;
  initialParty: InitialParty;
}

export function BookingForm({
  activity,
  sessionsQuery,
  initialSessionId,
  initialParty,
}: BookingFormProps) {
  const state = useBookingForm(initialSessionId, initialParty);
  const { form, sessionId } = state;
  const discardDialog = useDiscardGuard(form.dirty && !form.isSubmitting);
  const session = getPagedItems(sessionsQuery.data).find(({ id }) => id === sessionId);
  const waitlist = useWaitlistRequest(state, session?.capacity);
  const duration = session && formatDuration(differenceInMinutes(session.endsAt, session.startsAt));

  const footer = waitlist.isActive ? (
    !waitlist.entry && (
      <WaitlistFooter
        key={sessionId}
        sessionId={sessionId}
        qty={waitlist.qty}
        disabled={state.quoteQuery.isPlaceholderData}
      />
    )
  ) : (
    <CheckoutFooter state={state} listedPriceCents={activity.priceCents} />
  );

  return (
    <Screen title="Book tickets" scrollable footer={footer}>
      <ActivityRow
        title={activity.title}
        photoUrl={activity.photoUrl}
        subtitle={joinDetails(activity.provider.name, duration && preventLineBreaks(duration))}
      />
      <SessionPicker query={sessionsQuery} sessionId={sessionId} onChange={state.setSessionId} />
      <ChildPicker activity={activity} childIds={state.childIds} onChange={state.setChildIds} />
      <AgeWarning session={session} childIds={state.childIds} />
      {waitlist.isActive ? (
        <WaitlistSection
          key={sessionId}
          state={state}
          waitlist={waitlist}
          ticketCovers={activity.ticketCovers}
        />
      ) : (
        <>
          <WaitlistPrompt state={state} waitlist={waitlist} />
          <TicketSection state={state} ticketCovers={activity.ticketCovers} />
          <MoreSeatsPrompt state={state} waitlist={waitlist} />
          <DetailsFields form={form} />
        </>
      )}
      {discardDialog}
    </Screen>
  );
}
