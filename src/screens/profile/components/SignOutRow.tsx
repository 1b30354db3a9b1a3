import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { useAuth } from '../../../contexts/AuthContext';

export function SignOutRow() {
  const signOut = useMutation({ mutationFn: useAuth().signOut });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow icon="logout" title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title="Sign out?"
        message="Your details are removed from this phone. They’ll be here when you sign in again."
        confirmLabel="Sign out"
        loading={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
