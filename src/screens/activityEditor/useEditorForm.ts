import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import type { ManagedActivity } from '../../api';
import { useAuth } from '../../contexts/AuthContext';
import { useForm } from '../../hooks/useForm';
import { buildDraftKey, type StoredDraft } from './draftStorage';
import { describeFieldErrors } from './form/serverErrors';
import type { EditorStep } from './form/steps';
import { activitySchema } from './form/validation';
import { type ActivityForm, type FieldName, getUnsavedValues } from './form/values';
import { useActivitySaving } from './useActivitySaving';
import { useStoreDraft } from './useStoredDraft';

export interface EditorSource {
  initialActivity?: ManagedActivity;
  storedDraft: StoredDraft | null;
  /** The operator's provider, under which an editor lists drop-in places. */
  providerId?: string;
}

/** The form, its copy on the phone and its copy on the server. */
export function useEditorForm(
  { initialActivity, storedDraft, providerId }: EditorSource,
  step: EditorStep,
  onSubmit: () => Promise<void>,
) {
  const { userId } = useAuth();
  const [requestId] = useState(() => storedDraft?.requestId ?? randomUUID());
  const { activity, savedValues, saveMutation } = useActivitySaving({
    initialActivity,
    creation: { providerId, clientRequestId: requestId },
    onSessionsAdded: clearScheduleDays,
  });
  const baseForm = useForm({
    schema: activitySchema,
    initialValues: { ...savedValues, ...storedDraft?.unsavedValues },
    onSubmit,
  });
  const { values } = baseForm;
  const isDraft = !activity || activity.status === 'draft';
  const draft = useMemo(
    () => ({ requestId, step, unsavedValues: getUnsavedValues(values, savedValues) }),
    [requestId, step, values, savedValues],
  );
  useStoreDraft(buildDraftKey({ userId, activityId: activity?.id, providerId }), draft, !isDraft);

  function clearScheduleDays() {
    void baseForm.setValues((current) => ({ ...current, weekdays: [], singleDate: '' }));
  }

  /** The server's message, until the user changes the field. */
  function getServerError(name: FieldName): string | undefined {
    const isUnchanged = saveMutation.variables?.values[name] === values[name];
    return isUnchanged ? describeFieldErrors(saveMutation.error, values)[name] : undefined;
  }

  const form: ActivityForm = {
    ...baseForm,
    // Formik reports restored values as valid until the first edit.
    isValid: activitySchema.safeParse(values).success,
    getFieldError: (name) => baseForm.getFieldError(name) ?? getServerError(name as FieldName),
  };
  const hasUnsavedValues = Object.keys(draft.unsavedValues).length > 0;
  const isPlace = providerId !== undefined && savedValues.scheduleKind === 'dropIn';

  return { form, activity, isDraft, isPlace, savedValues, hasUnsavedValues, saveMutation };
}
