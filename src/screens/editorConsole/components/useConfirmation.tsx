import { useState } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useShowToast } from '../../../components/Toast';
import { type EditorCommand, useEditorCommand } from '../../../hooks/useEditorConsole';

export interface Confirmation {
  command: EditorCommand;
  targetId: string;
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  destructive?: boolean;
}

export type RequestConfirmation = (confirmation: Confirmation) => void;

interface CommandDialogProps extends Confirmation {
  onClose: () => void;
}

/** Runs a command after the editor confirms it. Render `dialog` outside the list that it changes. */
export function useConfirmation() {
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const requestConfirmation: RequestConfirmation = setConfirmation;
  const dialog = confirmation && (
    <CommandDialog {...confirmation} onClose={() => setConfirmation(undefined)} />
  );

  return { requestConfirmation, dialog };
}

function CommandDialog({
  command,
  targetId,
  successMessage,
  onClose,
  ...dialogProps
}: CommandDialogProps) {
  const showToast = useShowToast();
  const mutation = useEditorCommand(command, targetId, () => showToast(successMessage));

  return (
    <ConfirmDialog
      visible
      {...dialogProps}
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
