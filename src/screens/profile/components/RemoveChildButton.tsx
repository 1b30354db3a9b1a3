import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ChildProfile } from '../../../api';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRemoveChild } from '../../../hooks/useProfile';

interface RemoveChildButtonProps {
  child: ChildProfile;
  /** Runs before the request. The screen closes after it. */
  onConfirm: () => void;
}

export function RemoveChildButton({ child, onConfirm }: RemoveChildButtonProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const removeChild = useRemoveChild();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval() {
    onConfirm();
    removeChild.mutate(child.id, {
      onSuccess: () => {
        setIsConfirming(false);
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <Button
        label="Remove from profile"
        variant="danger"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={`Remove ${child.nickname}?`}
        message="Their name and birth date are deleted from your profile."
        confirmLabel="Remove"
        destructive
        loading={removeChild.isPending}
        error={removeChild.error}
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
