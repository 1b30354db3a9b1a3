import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ManagedActivity, NewActivity } from '../../api';
import {
  useCreateActivity,
  usePublishActivity,
  useUpdateActivity,
} from '../../hooks/useActivityEditing';
import { useCreateSessions } from '../../hooks/useSessionEditing';
import { buildActivityChanges, buildSchedule } from './form/requests';
import {
  type ActivityValues,
  convertActivityToValues,
  createDefaultPlaceValues,
  createDefaultValues,
  getUnsavedValues,
  hasPendingSchedule,
} from './form/values';

/** Each scope includes those before it. */
export type SaveScope = 'fields' | 'sessions' | 'publication';

interface SavingOptions {
  initialActivity?: ManagedActivity;
  /** Identifies the request that creates the activity. */
  creation: Pick<NewActivity, 'providerId' | 'clientRequestId'>;
  onSessionsAdded: () => void;
}

/** The server's copy of the activity, and the mutation that brings it up to date. */
export function useActivitySaving({ initialActivity, creation, onSessionsAdded }: SavingOptions) {
  const createValues = creation.providerId ? createDefaultPlaceValues : createDefaultValues;
  const [saved, setSaved] = useState(() => ({
    activity: initialActivity,
    values: initialActivity ? convertActivityToValues(initialActivity) : createValues(),
  }));
  const createMutation = useCreateActivity();
  const updateMutation = useUpdateActivity();
  const sessionsMutation = useCreateSessions();
  const publishMutation = usePublishActivity();

  function saveFields(values: ActivityValues): Promise<ManagedActivity> {
    const changes = buildActivityChanges(values);
    if (!saved.activity) {
      return createMutation.mutateAsync({ ...changes, ...creation });
    }
    // Participants that the server derived follow the ages only while requests omit them.
    const { participants } = getUnsavedValues(values, saved.values);
    return updateMutation.mutateAsync({
      id: saved.activity.id,
      changes: { ...changes, participants },
    });
  }

  const saveMutation = useMutation({
    async mutationFn({ values, scope }: { values: ActivityValues; scope: SaveScope }) {
      const activity = await saveFields(values);
      setSaved({ activity, values });
      if (scope !== 'fields' && hasPendingSchedule(values)) {
        await sessionsMutation.mutateAsync({
          path: { activity_id: activity.id },
          body: { ...buildSchedule(values), capacity: Number(values.capacity) },
        });
        onSessionsAdded();
      }
      if (scope === 'publication') {
        await publishMutation.mutateAsync(activity);
      }
    },
  });

  return { activity: saved.activity, savedValues: saved.values, saveMutation };
}
