import { useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import type { Roster } from '../../api';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Sheet } from '../../components/Sheet';
import { useShowToast } from '../../components/Toast';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useForm } from '../../hooks/useForm';
import { useCancelSession } from '../../hooks/useRoster';
import { createTextSchema } from '../../utils/textSchema';
import { describeCancellation } from './rosterTexts';

interface CancellationSheetProps {
  visible: boolean;
  roster: Roster;
  onClose: () => void;
}

interface CancellationDialogProps {
  roster: Roster;
  reason: string;
  onClose: () => void;
}

const MAX_REASON_LENGTH = 500;
const reasonSchema = z.object({
  reason: createTextSchema(MAX_REASON_LENGTH).min(1, 'Tell families why.'),
});

/** Asks for the reason, and then for a confirmation. */
export function CancellationSheet({ visible, roster, onClose }: CancellationSheetProps) {
  const [submittedReason, setSubmittedReason] = useState<string>();
  const form = useForm({
    schema: reasonSchema,
    initialValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      Keyboard.dismiss();
      onClose();
      setSubmittedReason(reason);
    },
  });

  return (
    <>
      <Sheet
        visible={visible}
        title="Cancel session"
        onClose={onClose}
        footer={<SubmitButton label="Continue" onPress={form.submitForm} />}
      >
        <FormTextField
          form={form}
          name="reason"
          label="Reason"
          placeholder="Our teacher is ill. We hope to see you next week."
          hint="Every family who has booked will read this."
          multiline
          characterLimit={MAX_REASON_LENGTH}
        />
      </Sheet>
      {submittedReason !== undefined && (
        <CancellationDialog
          roster={roster}
          reason={submittedReason}
          onClose={() => setSubmittedReason(undefined)}
        />
      )}
    </>
  );
}

function CancellationDialog({ roster, reason, onClose }: CancellationDialogProps) {
  const showToast = useShowToast();
  const closeScreen = useCloseScreen();
  const mutation = useCancelSession(roster.session.id);
  const hasRefunds = roster.paidTotals.length > 0;

  function handleSuccess() {
    showToast(hasRefunds ? 'Session canceled. Refunds are on their way.' : 'Session canceled');
    onClose();
    closeScreen();
  }

  return (
    <ConfirmDialog
      visible
      title="Cancel this session?"
      message={describeCancellation(roster)}
      confirmLabel={hasRefunds ? 'Cancel and refund' : 'Cancel session'}
      cancelLabel="Keep session"
      destructive
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(reason, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
