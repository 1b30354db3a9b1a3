import type { UseMutationResult } from '@tanstack/react-query';
import { type ComponentProps, useState } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  dialog: Pick<
    ComponentProps<typeof ConfirmDialog>,
    'title' | 'message' | 'confirmLabel' | 'cancelLabel'
  >;
  mutation: UseMutationResult<unknown, unknown, void>;
}

/** A button that runs a destructive `mutation` after a confirmation. It is disabled offline. */
export function ConfirmButton({ dialog, mutation, ...buttonProps }: ConfirmButtonProps) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <Button disabled={!isOnline} onPress={() => setIsConfirming(true)} {...buttonProps} />
      <ConfirmDialog
        visible={isConfirming}
        {...dialog}
        destructive
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
