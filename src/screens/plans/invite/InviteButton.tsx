import { useState } from 'react';

import type { PlanDetail } from '../../../api';
import { Button, type ButtonProps } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useShareLink } from '../../../hooks/useShareLink';
import { ContactInvite } from './ContactInvite';
import { InviteCodeCard } from './InviteCodeCard';

interface InviteButtonProps extends Pick<ButtonProps, 'label' | 'compact'> {
  plan: PlanDetail;
}

/** Renders nothing unless the user is the owner, who alone receives the invite code. */
export function InviteButton({ plan, ...buttonProps }: InviteButtonProps) {
  const { inviteCode, inviteUrl } = plan;
  const shareLink = useShareLink();
  const [isOpen, setIsOpen] = useState(false);
  const invitation = `Join my plan “${plan.title}” on Puddlehop`;

  if (!inviteCode || !inviteUrl) {
    return null;
  }
  return (
    <>
      <Button
        icon="account-plus-outline"
        variant="tinted"
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <Sheet visible={isOpen} title="Invite people" onClose={() => setIsOpen(false)}>
        <Text color="textSecondary">Anyone with the link or code can join.</Text>
        <InviteCodeCard planId={plan.id} inviteCode={inviteCode} />
        <Button
          label="Share invite link"
          icon="share-variant-outline"
          onPress={() => shareLink({ kind: 'invites', targetId: inviteCode, title: invitation })}
        />
        <ContactInvite text={`${invitation}: ${inviteUrl}`} />
      </Sheet>
    </>
  );
}
