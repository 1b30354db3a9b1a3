import { useState } from 'react';

import type { PublicUser } from '../../../api';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { ReportReasonSheet } from '../../../components/report/ReportReasonSheet';
import { Sheet } from '../../../components/Sheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { BlockDialog } from '../components/BlockDialog';

interface ThreadMenuProps {
  otherUser: PublicUser;
  isBlocked: boolean;
}

type Overlay = 'menu' | 'report' | 'block' | 'unblock';

export function ThreadMenu({ otherUser, isBlocked }: ThreadMenuProps) {
  const isOnline = useIsOnline();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Conversation options"
        onPress={() => setOverlay('menu')}
      />
      <Sheet visible={overlay === 'menu'} title={otherUser.displayName} onClose={closeOverlay}>
        <OfflineNotice message="Connect to make changes." />
        <ListGroup plain>
          <ListRow
            icon="flag-outline"
            title="Report this person"
            disabled={!isOnline}
            onPress={() => setOverlay('report')}
          />
          <ListRow
            icon={isBlocked ? 'account-check-outline' : 'account-cancel-outline'}
            title={isBlocked ? 'Unblock' : 'Block'}
            destructive={!isBlocked}
            disabled={!isOnline}
            onPress={() => setOverlay(isBlocked ? 'unblock' : 'block')}
          />
        </ListGroup>
      </Sheet>
      {overlay === 'report' && (
        <ReportReasonSheet target={{ type: 'user', id: otherUser.id }} onClose={closeOverlay} />
      )}
      {(overlay === 'block' || overlay === 'unblock') && (
        <BlockDialog user={otherUser} action={overlay} onClose={closeOverlay} />
      )}
    </>
  );
}
