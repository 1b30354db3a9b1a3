import type { PlanItemDetail } from '../../../api';
import { Chip } from '../../../components/Chip';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useVote } from '../../../hooks/usePlanItems';
import { formatCount } from '../../../utils/text';
import { getProposalTitle } from '../describePlan';

interface VoteButtonProps {
  item: PlanItemDetail;
}

export function VoteButton({ item }: VoteButtonProps) {
  const { hasVoted, voteCount, toggleVote } = useVote(item);
  const isOnline = useIsOnline();
  const action = hasVoted ? 'Remove your vote for' : 'Vote for';

  return (
    <Chip
      icon={hasVoted ? 'thumb-up' : 'thumb-up-outline'}
      label={String(voteCount)}
      accessibilityLabel={`${action} ${getProposalTitle(item)}, ${formatCount(voteCount, 'vote')}`}
      selected={hasVoted}
      disabled={!isOnline}
      onPress={toggleVote}
    />
  );
}
