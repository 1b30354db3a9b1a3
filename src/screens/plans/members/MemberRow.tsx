import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanDetail, PlanMemberProfile } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { ReportSheet } from '../../../components/report/ReportSheet';
import { useAuth } from '../../../contexts/AuthContext';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenConversation } from '../../../hooks/useOpenConversation';
import { useRemovePlanMember } from '../../../hooks/usePlans';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';

interface MemberRowProps {
  plan: PlanDetail;
  member: PlanMemberProfile;
}

export function MemberRow({ plan, member }: MemberRowProps) {
  const { userId } = useAuth();
  const openConversation = useOpenConversation();
  const isNarrow = useIsNarrowForText();
  const isUser = member.id === userId;

  return (
    <ListRow
      title={member.displayName}
      subtitle={joinDetails(member.role === 'owner' && 'Organizer', isUser && 'You')}
      leading={
        !isNarrow && <Avatar name={member.displayName} photoUrl={member.avatarUrl} size={40} />
      }
      trailing={
        !isUser && (
          <View style={styles.actions}>
            <IconButton
              icon="message-outline"
              label={`Message ${member.displayName}`}
              variant="tinted"
              size={36}
              onPress={() => openConversation(member.id)}
            />
            <MemberMenu plan={plan} member={member} />
          </View>
        )
      }
    />
  );
}

function MemberMenu({ plan, member }: MemberRowProps) {
  const { userId } = useAuth();
  const isOnline = useIsOnline();
  const removeMember = useRemovePlanMember(plan.id);
  const [overlay, setOverlay] = useState<'menu' | 'remove' | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`Options for ${member.displayName}`}
        variant="plain"
        size={36}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ReportSheet
          title={member.displayName}
          target={{ type: 'user', id: member.id }}
          user={member}
          onClose={closeOverlay}
        >
          {plan.ownerId === userId && (
            <ListRow
              icon="account-remove-outline"
              title={`Remove ${member.displayName}`}
              disabled={!isOnline}
              onPress={() => setOverlay('remove')}
            />
          )}
        </ReportSheet>
      )}
      <ConfirmDialog
        visible={overlay === 'remove'}
        title={`Remove ${member.displayName}?`}
        message="Their votes will be removed. The invite code is reset too, so links that you’ve sent will stop working."
        confirmLabel="Remove"
        destructive
        loading={removeMember.isPending}
        error={removeMember.error}
        onConfirm={() => removeMember.mutate(member.id)}
        onCancel={closeOverlay}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The gap keeps the buttons' 44-point touch targets from overlapping.
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
