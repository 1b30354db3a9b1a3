import { useState } from 'react';

import type { ManagedSession, SessionScope } from '../../../api';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DateField } from '../../../components/form/DateField';
import { FormError } from '../../../components/form/FormError';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { useShowToast } from '../../../components/Toast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRemoveSessions } from '../../../hooks/useSessionEditing';
import { ApiError } from '../../../services/httpClient';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { getVenueDate } from '../../../utils/venueTime';
import { useBookedSeatsRefusal } from '../../business/sessions/useBookedSeatsRefusal';
import { SeatsField } from './SeatsField';
import { TimeFields } from './TimeFields';
import { useSessionForm } from './useSessionForm';

interface SessionSheetProps {
  session: ManagedSession;
  /** Offered in place of removal while seats are booked. */
  bookedAction: { label: string; onPress: () => void };
  onClose: () => void;
}

interface RemoveButtonProps extends SessionSheetProps {
  scope: SessionScope;
}

const SCOPE_OPTIONS = [
  { value: 'single', label: 'This session' },
  { value: 'following', label: 'This and later' },
] as const;

export function SessionSheet({ session, bookedAction, onClose }: SessionSheetProps) {
  const showToast = useShowToast();
  const form = useSessionForm(session, (sessionCount) => {
    showToast(`${formatCount(sessionCount, 'session')} updated`);
    onClose();
  });
  const { values, setFieldValue, submitError } = form;
  const { date, startTime } = submitError instanceof ApiError ? submitError.fields : {};
  const isInPast = Boolean(date ?? startTime);

  return (
    <Sheet
      visible
      title={formatDate(getVenueDate(session.startsAt), 'EEEE, MMM d')}
      onClose={onClose}
      footer={
        <>
          {!isInPast && <FormError error={submitError} />}
          <SubmitButton
            label="Save session"
            loading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {session.seriesId && (
        <SegmentedControl
          label="Sessions to change"
          options={SCOPE_OPTIONS}
          value={values.scope}
          onChange={(scope) => setFieldValue('scope', scope)}
        />
      )}
      <SeatsField
        subtitle={session.booked > 0 ? `${session.booked} booked` : 'None booked yet'}
        value={values.capacity}
        error={form.errors.capacity}
        onChange={(capacity) => setFieldValue('capacity', capacity)}
      />
      <DateField
        label="Date"
        value={values.date}
        hint={
          values.scope === 'following'
            ? 'Later sessions move by the same number of days.'
            : undefined
        }
        error={isInPast ? 'Choose a date and time in the future.' : undefined}
        onChange={(newDate) => setFieldValue('date', newDate)}
      />
      <TimeFields
        times={values}
        hint={session.booked > 0 ? 'We tell families if the date or time changes.' : undefined}
        onChange={(changes) => form.setValues({ ...values, ...changes })}
      />
      <RemoveButton
        session={session}
        scope={values.scope}
        bookedAction={bookedAction}
        onClose={onClose}
      />
    </Sheet>
  );
}

function RemoveButton({ session, scope, bookedAction, onClose }: RemoveButtonProps) {
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const removeMutation = useRemoveSessions();
  const refusalProps = useBookedSeatsRefusal(session.activityId, removeMutation.error, onClose);
  const [isConfirming, setIsConfirming] = useState(false);
  const label = scope === 'single' ? 'Remove this session' : 'Remove this and later sessions';

  function removeSessions() {
    removeMutation.mutate(
      { path: { session_id: session.id }, query: { scope } },
      {
        onSuccess() {
          showToast(scope === 'single' ? 'Session removed' : 'Sessions removed');
          onClose();
        },
      },
    );
  }

  function cancelRemoval() {
    setIsConfirming(false);
    removeMutation.reset();
  }

  if (session.booked > 0) {
    return (
      <Notice
        message="A session with bookings can’t be removed. Canceling it refunds every family."
        action={bookedAction}
      />
    );
  }
  return (
    <>
      <Button
        label={label}
        variant="danger"
        compact
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={`${label}?`}
        message="Families will no longer be able to book."
        confirmLabel="Remove"
        cancelLabel="Keep"
        destructive
        loading={removeMutation.isPending}
        error={removeMutation.error}
        onConfirm={removeSessions}
        onCancel={cancelRemoval}
        {...refusalProps}
      />
    </>
  );
}
