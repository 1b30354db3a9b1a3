import { useState } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { StaleDataNotice } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAuth } from '../../../contexts/AuthContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlan } from '../../../hooks/usePlans';
import type { RootScreenProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/text';
import { ExitPlanDialog } from '../ExitPlanDialog';
import { InviteButton } from '../invite/InviteButton';
import { PlanGate } from '../PlanGate';
import { MemberRow } from './MemberRow';

export function PlanMembersScreen({ route }: RootScreenProps<'PlanMembers'>) {
  const planQuery = usePlan(route.params.planId);
  const { userId } = useAuth();
  const isOnline = useIsOnline();
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <PlanGate title="Members" query={planQuery}>
      {(plan) => (
        <Screen title="Members" subtitle={plan.title} scrollable onRefresh={planQuery.refetch}>
          <StaleDataNotice query={planQuery} offlineMessage="Connect to make changes." />
          <ListGroup title={formatCount(plan.members.length, 'member')}>
            {plan.members.map((member) => (
              <MemberRow key={member.id} plan={plan} member={member} />
            ))}
          </ListGroup>
          <InviteButton plan={plan} label="Invite people" />
          {plan.ownerId !== userId && (
            <Text variant="label" color="textSecondary" align="center">
              Only the organizer can invite people.
            </Text>
          )}
          <ListGroup>
            <ListRow
              icon="logout"
              title="Leave plan"
              destructive
              disabled={!isOnline}
              onPress={() => setIsLeaving(true)}
            />
          </ListGroup>
          {isLeaving && (
            <ExitPlanDialog plan={plan} exit="leave" onCancel={() => setIsLeaving(false)} />
          )}
        </Screen>
      )}
    </PlanGate>
  );
}
