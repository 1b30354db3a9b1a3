import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ActivityStatus, ManagedActivity } from '../../../api';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useShowToast } from '../../../components/Toast';
import { type ActivityCommand, useActivityCommand } from '../../../hooks/useOwnListings';
import { useBookedSeatsRefusal } from '../sessions/useBookedSeatsRefusal';
import { ActivityActionsSheet } from './ActivityActionsSheet';
import { commandDetails } from './activityCommands';
import { getActivityTitle, listMissingDetails } from './activityTexts';

interface ActivityActionsProps {
  activity: ManagedActivity;
  providerId?: string;
  /** Receives the status whose list should be shown after a command. */
  onStatusChange: (status: ActivityStatus) => void;
  onClose: () => void;
}

/** The actions sheet, and then the dialog of the selected command. */
export function ActivityActions({
  activity,
  providerId,
  onStatusChange,
  onClose,
}: ActivityActionsProps) {
  const [command, setCommand] = useState<ActivityCommand>();

  if (!command) {
    return (
      <ActivityActionsSheet
        activity={activity}
        providerId={providerId}
        onSelect={setCommand}
        onClose={onClose}
      />
    );
  }
  if (command === 'publish' && activity.missingFields.length > 0) {
    return <MissingDetailsDialog activity={activity} providerId={providerId} onClose={onClose} />;
  }
  return (
    <CommandDialog
      activity={activity}
      command={command}
      onStatusChange={onStatusChange}
      onClose={onClose}
    />
  );
}

function CommandDialog({
  activity,
  command,
  onStatusChange,
  onClose,
}: ActivityActionsProps & { command: ActivityCommand }) {
  const showToast = useShowToast();
  const mutation = useActivityCommand(activity.id, command);
  const refusalProps = useBookedSeatsRefusal(activity.id, mutation.error, onClose);
  const { label, consequence, successMessage, nextStatus } = commandDetails[command];

  function handleSuccess() {
    showToast(successMessage);
    onStatusChange(nextStatus ?? activity.status);
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      title={`${label} “${getActivityTitle(activity)}”?`}
      message={consequence}
      confirmLabel={label}
      destructive={command === 'delete'}
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
      {...refusalProps}
    />
  );
}

function MissingDetailsDialog({
  activity,
  providerId,
  onClose,
}: Omit<ActivityActionsProps, 'onStatusChange'>) {
  const navigation = useNavigation();

  function openEditor() {
    onClose();
    navigation.navigate('ActivityEditor', { activityId: activity.id, providerId, step: 'publish' });
  }

  return (
    <ConfirmDialog
      visible
      title="Not quite ready"
      message="Before families can see it:"
      confirmLabel="Finish the details"
      cancelLabel="Not now"
      onConfirm={openEditor}
      onCancel={onClose}
    >
      <ListGroup plain>
        {listMissingDetails(activity).map((detail) => (
          <ListRow key={detail} icon="alert-circle-outline" title={detail} />
        ))}
      </ListGroup>
    </ConfirmDialog>
  );
}
