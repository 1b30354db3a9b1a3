import { useState } from 'react';

import type { PublicUser } from '../../../api';
import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { BlockDialog } from './BlockDialog';

interface UnblockButtonProps {
  user: PublicUser;
}

export function UnblockButton({ user }: UnblockButtonProps) {
  const isOnline = useIsOnline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        compact
        variant="tinted"
        label="Unblock"
        accessibilityLabel={`Unblock ${user.displayName}`}
        disabled={!isOnline}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <BlockDialog user={user} action="unblock" onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
