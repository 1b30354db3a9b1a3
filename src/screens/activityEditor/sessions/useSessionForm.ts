import { z } from 'zod';

import type { ManagedSession, SessionChanges } from '../../../api';
import { useForm } from '../../../hooks/useForm';
import { useUpdateSessions } from '../../../hooks/useSessionEditing';
import { formatCount } from '../../../utils/text';
import { getVenueDate } from '../../../utils/venueTime';
import { capacitySchema, getEndTimeError } from '../form/sessionRules';

const sessionValuesSchema = z.object({
  scope: z.enum(['single', 'following']),
  date: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  endsNextDay: z.boolean(),
  capacity: capacitySchema,
});

type SessionValues = z.infer<typeof sessionValuesSchema>;

function createSessionSchema({ booked }: ManagedSession) {
  return sessionValuesSchema
    .refine((values) => !getEndTimeError(values), { path: ['endTime'] })
    .refine((values) => Number(values.capacity) >= booked, {
      path: ['capacity'],
      error: `Keep at least the ${formatCount(booked, 'seat')} already booked.`,
    });
}

function convertSessionToValues({ startsAt, endsAt, capacity }: ManagedSession): SessionValues {
  return {
    scope: 'single',
    date: getVenueDate(startsAt),
    startTime: startsAt.slice(11, 16),
    endTime: endsAt.slice(11, 16),
    endsNextDay: getVenueDate(endsAt) > getVenueDate(startsAt),
    capacity: String(capacity),
  };
}

/** Omits what is unchanged, so that the following sessions keep their own exceptions. */
function buildSessionChanges(values: SessionValues, initial: SessionValues): SessionChanges {
  const { scope, date, startTime, endTime, capacity } = values;
  const hasNewTimes = startTime !== initial.startTime || endTime !== initial.endTime;

  return {
    scope,
    ...(date !== initial.date && { date }),
    ...(hasNewTimes && { startTime, endTime }),
    ...(capacity !== initial.capacity && { capacity: Number(capacity) }),
  };
}

export function useSessionForm(session: ManagedSession, onSaved: (sessionCount: number) => void) {
  const updateMutation = useUpdateSessions();
  const initialValues = convertSessionToValues(session);

  return useForm({
    schema: createSessionSchema(session),
    initialValues,
    async onSubmit(values) {
      const { items } = await updateMutation.mutateAsync({
        path: { session_id: session.id },
        body: buildSessionChanges(values, initialValues),
      });
      onSaved(items.length);
    },
  });
}
