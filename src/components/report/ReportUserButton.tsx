import { useState } from 'react';

import type { PublicUser } from '../../api';
import { useAuth } from '../../contexts/AuthContext';
import { IconButton } from '../IconButton';
import { ReportSheet } from './ReportSheet';

/** Opens Report and Block for `user`. Renders nothing for the signed-in user. */
export function ReportUserButton({ user }: { user: PublicUser }) {
  const { userId } = useAuth();
  // A copy, because a list can recycle this component for another user while the menu is open.
  const [menuUser, setMenuUser] = useState<PublicUser | null>(null);

  if (user.id === userId) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`Report or block ${user.displayName}`}
        variant="plain"
        size={32}
        onPress={() => setMenuUser(user)}
      />
      {menuUser && (
        <ReportSheet
          title={menuUser.displayName}
          target={{ type: 'user', id: menuUser.id }}
          user={menuUser}
          onClose={() => setMenuUser(null)}
        />
      )}
    </>
  );
}
