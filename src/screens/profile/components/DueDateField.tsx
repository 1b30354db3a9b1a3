import { addWeeks } from 'date-fns';

import { DateField } from '../../../components/form/DateField';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUpdateProfile } from '../../../hooks/useProfile';
import { toIsoDate } from '../../../utils/dates';
import { getErrorMessage } from '../../../utils/errorMessages';

const MAX_WEEKS_AHEAD = 42;

/** Saves each change at once, so that clearing the date takes one tap and no confirmation. */
export function DueDateField() {
  const savedDueDate = useCurrentUser().data?.dueDate;
  const isOnline = useIsOnline();
  const { mutate, isPending, variables, error } = useUpdateProfile();
  const today = new Date();

  return (
    <>
      <OfflineNotice message="Connect to change your due date." />
      <DateField
        label="Due date"
        hint="Only you can see it, and you can clear it at any time."
        value={(isPending ? variables.dueDate : savedDueDate) ?? null}
        minDate={toIsoDate(today)}
        maxDate={toIsoDate(addWeeks(today, MAX_WEEKS_AHEAD))}
        disabled={!isOnline}
        error={error ? getErrorMessage(error) : undefined}
        onChange={(dueDate) => mutate({ dueDate })}
        onClear={() => mutate({ dueDate: null })}
      />
    </>
  );
}
