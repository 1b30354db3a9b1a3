import type { PublicUser } from '../../../api';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useShowToast } from '../../../components/Toast';
import { useSetUserBlocked } from '../../../hooks/useBlocks';

interface BlockDialogProps {
  user: PublicUser;
  action: 'block' | 'unblock';
  onClose: () => void;
  onSuccess?: () => void;
}

const TEXTS = {
  block: {
    verb: 'Block',
    result: 'blocked',
    message:
      'You won’t be able to message each other or see each other’s reviews and ideas. We won’t tell them.',
  },
  unblock: {
    verb: 'Unblock',
    result: 'unblocked',
    message: 'You’ll be able to message each other and see each other’s reviews and ideas again.',
  },
};

/** Confirms and performs `action`. It is open for as long as it is rendered. */
export function BlockDialog({ user, action, onClose, onSuccess }: BlockDialogProps) {
  const blockMutation = useSetUserBlocked();
  const showToast = useShowToast();
  const { verb, result, message } = TEXTS[action];
  const isBlocked = action === 'block';

  function handleSuccess() {
    showToast(`${user.displayName} is ${result}`);
    onClose();
    onSuccess?.();
  }

  return (
    <ConfirmDialog
      visible
      title={`${verb} ${user.displayName}?`}
      message={message}
      confirmLabel={verb}
      destructive={isBlocked}
      loading={blockMutation.isPending}
      error={blockMutation.error}
      onConfirm={() =>
        blockMutation.mutate({ userId: user.id, isBlocked }, { onSuccess: handleSuccess })
      }
      onCancel={onClose}
    />
  );
}
