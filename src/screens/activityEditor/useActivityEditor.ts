import { useState } from 'react';

import { useShowToast } from '../../components/Toast';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PhotoUploadStatus } from '../../hooks/usePhotoUploads';
import { describeFieldErrors } from './form/serverErrors';
import { type EditorStep, type FieldLocation, isStepBefore, locateErrors } from './form/steps';
import type { FieldName } from './form/values';
import type { SaveScope } from './useActivitySaving';
import { type EditorSource, useEditorForm } from './useEditorForm';

/** `rejected` has led to a field with a message; `failed` has no field to show. */
type SaveResult = 'saved' | 'rejected' | 'failed';

interface EditorView {
  step: EditorStep;
  focusedField?: FieldName;
  /** Changes with every move, which scrolls to the top and focuses `focusedField`. */
  key: number;
}

export interface EditorProps {
  editor: ReturnType<typeof useActivityEditor>;
}

/** Moves between the steps and decides what each move saves. */
export function useActivityEditor(source: EditorSource, initialStep: EditorStep) {
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const [view, setView] = useState<EditorView>({ step: initialStep, key: 0 });
  const [uploadStatus, setUploadStatus] = useState<PhotoUploadStatus>('idle');
  const editorForm = useEditorForm(source, view.step, finishEditing);
  const { form, isDraft, hasUnsavedValues, saveMutation } = editorForm;

  function showStep(step: EditorStep, focusedField?: FieldName) {
    setView(({ key }) => ({ step, focusedField, key: key + 1 }));
  }

  function showField({ step, field }: FieldLocation) {
    showStep(step, field);
  }

  function showErrors(locations: FieldLocation[]) {
    void form.setTouched(Object.fromEntries(locations.map(({ field }) => [field, true])));
    if (locations[0]) {
      showField(locations[0]);
    }
  }

  async function saveValues(scope: SaveScope): Promise<SaveResult> {
    const { values } = form;
    try {
      await saveMutation.mutateAsync({ values, scope });
      return 'saved';
    } catch (error) {
      const [location] = locateErrors(describeFieldErrors(error, values));
      if (!location) {
        return 'failed';
      }
      showField(location);
      return 'rejected';
    }
  }

  /** Leads to the first wrong value, if there is one. */
  async function validateValues(): Promise<boolean> {
    const locations = locateErrors(await form.validateForm());
    showErrors(locations);
    return locations.length === 0;
  }

  /** A draft is saved on the way. When that fails, the phone's copy lets the user continue. */
  async function goToStep(step: EditorStep) {
    const locations = locateErrors(await form.validateForm());
    const earlierLocations = locations.filter((location) => isStepBefore(location.step, step));
    if (earlierLocations.length > 0) {
      showErrors(earlierLocations);
      return;
    }
    // The Publish step shows the server's list of what is missing, even for an empty draft.
    const needsSave = hasUnsavedValues || (step === 'publish' && !editorForm.activity);
    const canSave = isDraft && isOnline && locations.length === 0;
    const result =
      needsSave && canSave && (await saveValues(step === 'publish' ? 'sessions' : 'fields'));
    if (result !== 'rejected') {
      showStep(step);
    }
  }

  async function saveDraft(successMessage: string) {
    if (!(await validateValues())) {
      return;
    }
    if (!isOnline) {
      showToast('Kept on this phone until you’re back online');
    } else if ((await saveValues('sessions')) === 'saved') {
      showToast(successMessage);
    }
  }

  async function finishEditing() {
    if ((await saveValues(isDraft ? 'publication' : 'sessions')) === 'saved') {
      showToast(isDraft ? 'Published. Families can find it now.' : 'Changes saved');
      closeScreen();
    }
  }

  async function submitActivity() {
    if (await validateValues()) {
      await form.submitForm();
    }
  }

  async function closeEditor() {
    if (isDraft && hasUnsavedValues && uploadStatus === 'idle') {
      const isSaved = isOnline && form.isValid && (await saveValues('fields')) === 'saved';
      showToast(isSaved ? 'Draft saved' : 'Your changes are kept on this phone');
    }
    closeScreen();
  }

  return {
    ...editorForm,
    view,
    isNew: !source.initialActivity,
    uploadStatus,
    // Leaving the Photos step would abort its uploads.
    isBusy: saveMutation.isPending || uploadStatus !== 'idle',
    setUploadStatus,
    showField,
    goToStep,
    saveDraft,
    submitActivity,
    closeEditor,
  };
}
