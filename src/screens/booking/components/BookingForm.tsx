import { differenceInMinutes } from 'date-fns';

import type { ActivityDetail, SessionSummary } from '../../../api';
import { ActivityRow } from '../../../components/activity/ActivityRow';
import { FormTextField } from '../../../components/form/FormTextField';
import type { PagedQuery } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { formatDuration } from '../../../utils/dates';
import { getPagedItems } from '../../../utils/paging';
import { joinDetails } from '../../../utils/text';
import { Section } from '../../activity/components/Section';
import { type InitialParty, MAX_NOTE_LENGTH, useBookingForm } from '../useBookingForm';
import { CheckoutFooter } from './CheckoutFooter';
import { ChildPicker } from './ChildPicker';
import { SessionPicker } from './SessionPicker';
import { TicketSection } from './TicketSection';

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
  const duration = session && formatDuration(differenceInMinutes(session.endsAt, session.startsAt));

  return (
    <Screen
      title="Book tickets"
      scrollable
      footer={<CheckoutFooter state={state} listedPriceCents={activity.priceCents} />}
    >
      <ActivityRow
        title={activity.title}
        photoUrl={activity.photoUrl}
        subtitle={joinDetails(activity.provider.name, duration)}
      />
      <SessionPicker query={sessionsQuery} sessionId={sessionId} onChange={state.setSessionId} />
      <ChildPicker childIds={state.childIds} onChange={state.setChildIds} />
      <TicketSection state={state} ticketCovers={activity.ticketCovers} />
      <Section title="For the provider">
        <FormTextField
          form={form}
          name="phone"
          label="Phone (optional)"
          hint="In case plans change on the day."
          keyboardType="phone-pad"
          autoComplete="tel"
        />
        <FormTextField
          form={form}
          name="note"
          label="Note (optional)"
          placeholder="Allergies, access needs or anything else"
          multiline
          characterLimit={MAX_NOTE_LENGTH}
        />
      </Section>
      {discardDialog}
    </Screen>
  );
}
