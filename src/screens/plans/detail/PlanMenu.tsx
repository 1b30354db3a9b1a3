import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PlanDetail } from '../../../api';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Sheet } from '../../../components/Sheet';
import { useAuth } from '../../../contexts/AuthContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { PlanExit } from '../../../hooks/usePlans';
import { ExitPlanDialog } from '../ExitPlanDialog';

interface PlanMenuProps {
  plan: PlanDetail;
}

export function PlanMenu({ plan }: PlanMenuProps) {
  const navigation = useNavigation();
  const isOwner = useAuth().userId === plan.ownerId;
  const isOnline = useIsOnline();
  const [overlay, setOverlay] = useState<'menu' | PlanExit | null>(null);
  const closeOverlay = () => setOverlay(null);

  function openMembers() {
    closeOverlay();
    navigation.navigate('PlanMembers', { planId: plan.id });
  }

  function openEditor() {
    closeOverlay();
    navigation.navigate('PlanEditor', {
      plan: { id: plan.id, title: plan.title, date: plan.date },
    });
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="Plan options" onPress={() => setOverlay('menu')} />
      <Sheet visible={overlay === 'menu'} title="Plan options" onClose={closeOverlay}>
        <OfflineNotice message="Connect to make changes." />
        <ListGroup plain>
          <ListRow icon="account-group-outline" title="Members" onPress={openMembers} />
          {isOwner && <ListRow icon="pencil-outline" title="Edit plan" onPress={openEditor} />}
          <ListRow
            icon="logout"
            title="Leave plan"
            destructive
            disabled={!isOnline}
            onPress={() => setOverlay('leave')}
          />
          {isOwner && (
            <ListRow
              icon="trash-can-outline"
              title="Delete plan"
              destructive
              disabled={!isOnline}
              onPress={() => setOverlay('delete')}
            />
          )}
        </ListGroup>
      </Sheet>
      {(overlay === 'leave' || overlay === 'delete') && (
        <ExitPlanDialog plan={plan} exit={overlay} onCancel={closeOverlay} />
      )}
    </>
  );
}
