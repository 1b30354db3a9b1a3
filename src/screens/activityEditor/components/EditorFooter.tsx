import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { FormError } from '../../../components/form/FormError';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { sizes, spacing } from '../../../theme';
import { describeFieldErrors } from '../form/serverErrors';
import { EDITOR_STEPS, locateErrors } from '../form/steps';
import type { EditorProps } from '../useActivityEditor';

export function EditorFooter({ editor }: EditorProps) {
  const { error, isPending } = editor.saveMutation;
  const isShownAtField = locateErrors(describeFieldErrors(error, editor.form.values)).length > 0;

  return (
    <>
      {!isShownAtField && <FormError error={error} />}
      {editor.isDraft ? (
        <DraftButtons editor={editor} />
      ) : (
        <SubmitButton
          label="Save changes"
          offlineMessage="You’re offline. Connect to save."
          loading={isPending}
          disabled={editor.isBusy}
          onPress={editor.submitActivity}
        />
      )}
    </>
  );
}

function DraftButtons({ editor }: EditorProps) {
  const stepIndex = EDITOR_STEPS.indexOf(editor.view.step);
  const previousStep = EDITOR_STEPS[stepIndex - 1];
  const nextStep = EDITOR_STEPS[stepIndex + 1];
  const primaryProps = {
    loading: editor.saveMutation.isPending,
    disabled: editor.isBusy,
    style: styles.primaryButton,
  };

  return (
    <View style={styles.row}>
      {previousStep && (
        <Button
          label="Back"
          variant="link"
          disabled={editor.isBusy}
          onPress={() => editor.goToStep(previousStep)}
          style={styles.backButton}
        />
      )}
      {!nextStep ? (
        <SubmitButton
          label="Publish"
          offlineMessage="Connect to publish."
          onPress={editor.submitActivity}
          {...primaryProps}
        />
      ) : (
        <Button label="Next" onPress={() => editor.goToStep(nextStep)} {...primaryProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  backButton: { minHeight: sizes.control },
  primaryButton: { minWidth: 148, flexShrink: 1, marginLeft: 'auto' },
});
