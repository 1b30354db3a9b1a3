import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderAction } from '../../../components/HeaderAction';
import { LargeTitle } from '../../../components/LargeTitle';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { EDITOR_STEPS, type EditorStep, getStepDetails } from '../form/steps';
import { BasicsStep } from '../steps/BasicsStep';
import { PhotosStep } from '../steps/PhotosStep';
import { PublishStep } from '../steps/PublishStep';
import { SessionsStep } from '../steps/SessionsStep';
import { WhereStep } from '../steps/WhereStep';
import { type EditorProps, useActivityEditor } from '../useActivityEditor';
import type { EditorSource } from '../useEditorForm';
import { EditorFooter } from './EditorFooter';
import { StepLinks } from './StepLinks';

interface EditorStepsProps {
  source: EditorSource;
  initialStep: EditorStep;
}

const stepComponents = {
  basics: BasicsStep,
  photos: PhotosStep,
  where: WhereStep,
  sessions: SessionsStep,
  publish: PublishStep,
};

export function EditorSteps({ source, initialStep }: EditorStepsProps) {
  const editor = useActivityEditor(source, initialStep);
  const { form, view, isDraft, hasUnsavedValues, uploadStatus } = editor;
  const hasUnsavedEdits = !isDraft && hasUnsavedValues && !form.isSubmitting;
  const discardDialog = useDiscardGuard(hasUnsavedEdits || uploadStatus !== 'idle');
  const StepContent = stepComponents[view.step];
  const progress = `Step ${EDITOR_STEPS.indexOf(view.step) + 1} of ${EDITOR_STEPS.length}`;
  const isIncomplete =
    view.step === 'publish' && !hasUnsavedValues && Boolean(editor.activity?.missingFields.length);
  const [isRestored, setIsRestored] = useState(source.storedDraft !== null);

  function discardRestoredValues() {
    setIsRestored(false);
    form.resetForm({ values: editor.savedValues });
  }

  return (
    <Screen
      key={view.key}
      scrollable
      header={<EditorHeader editor={editor} />}
      footer={<EditorFooter editor={editor} />}
    >
      <LargeTitle
        overline={joinDetails(
          isDraft && progress,
          view.step !== 'basics' && form.values.title.trim(),
        )}
        title={isIncomplete ? 'Not quite ready' : getStepDetails(view.step, editor.isPlace).title}
      />
      <OfflineNotice message="What you enter is kept on this phone." />
      {isRestored && view.key === 0 && hasUnsavedValues && (
        <Notice
          icon="history"
          message="We kept your unsaved changes."
          action={{ label: 'Discard', onPress: discardRestoredValues }}
        />
      )}
      <StepContent editor={editor} />
      {discardDialog}
    </Screen>
  );
}

function EditorHeader({ editor }: EditorProps) {
  return (
    <View style={styles.header}>
      <ScreenHeader
        title={`${editor.isNew ? 'New' : 'Edit'} ${editor.isPlace ? 'place' : 'activity'}`}
        backButton="close"
        onBack={editor.closeEditor}
        actions={
          editor.isDraft && (
            <HeaderAction
              label="Save draft"
              icon="content-save-outline"
              disabled={editor.isBusy}
              onPress={() => editor.saveDraft('Draft saved')}
            />
          )
        }
      />
      <StepLinks editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
});
