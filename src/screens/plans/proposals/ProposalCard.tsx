import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PlanDetail, PlanItemDetail } from '../../../api';
import { ActivityRow } from '../../../components/activity/ActivityRow';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Text } from '../../../components/Text';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { useRemovePlanItem } from '../../../hooks/usePlanItems';
import { spacing } from '../../../theme';
import { describeProposal, findMembers, getProposalTitle } from '../describePlan';
import { BookersStrip } from './BookersStrip';
import { BookingShareRow } from './BookingShareRow';
import { ProposalSheet } from './ProposalSheet';
import { VoteButton } from './VoteButton';

interface ProposalCardProps {
  plan: PlanDetail;
  item: PlanItemDetail;
}

export function ProposalCard({ plan, item }: ProposalCardProps) {
  const [overlay, setOverlay] = useState<'details' | 'removal' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const isStacked = useIsNarrowForText();

  return (
    <Card padding={spacing.md} style={styles.card}>
      <ActivityRow
        title={getProposalTitle(item)}
        photoUrl={item.activity?.photoUrl ?? null}
        subtitle={describeProposal(item, plan.date)}
        badge={
          plan.topItemId === item.id && (
            <Text variant="caption" weight="semibold" color="primary">
              Top pick
            </Text>
          )
        }
        trailing={!isStacked && <VoteButton item={item} />}
        onPress={() => setOverlay('details')}
      />
      {isStacked && <VoteButton item={item} />}
      {item.comment ? (
        <Text variant="label" color="textSecondary" numberOfLines={2}>
          “{item.comment}”
        </Text>
      ) : null}
      <BookersStrip bookers={findMembers(plan.members, item.bookedMemberIds)} />
      {item.hasBooked && <BookingShareRow item={item} />}
      {overlay === 'details' && (
        <ProposalSheet
          plan={plan}
          item={item}
          onRemove={() => setOverlay('removal')}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'removal' && <RemoveProposalDialog item={item} onCancel={closeOverlay} />}
    </Card>
  );
}

function RemoveProposalDialog({ item, onCancel }: { item: PlanItemDetail; onCancel: () => void }) {
  const removeItem = useRemovePlanItem(item.planId);

  return (
    <ConfirmDialog
      visible={!removeItem.isSuccess}
      title="Remove this idea?"
      message="It will be removed for everyone, with its votes. Bookings aren’t affected."
      confirmLabel="Remove"
      destructive
      loading={removeItem.isPending}
      error={removeItem.error}
      onConfirm={() => removeItem.mutate(item.id)}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
