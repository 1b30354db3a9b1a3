import { useMutation } from '@tanstack/react-query';

import {
  addPlanItem,
  type NewPlanItem,
  type PlanItemDetail,
  removePlanItem,
  sharePlanBooking,
  unsharePlanBooking,
} from '../api';
import { useShowToast } from '../components/Toast';
import { useAuth } from '../contexts/AuthContext';
import { useSocket } from '../contexts/SocketContext';
import { castVote } from '../services/socket/castVote';
import { getErrorMessage } from '../utils/errorMessages';
import { useRefetchPlan } from './usePlans';

export function useAddPlanItem() {
  const refetchPlan = useRefetchPlan();

  return useMutation({
    mutationFn: ({ planId, ...body }: NewPlanItem & { planId: string }) =>
      addPlanItem({ path: { plan_id: planId }, body, throwOnError: true }),
    onSuccess: (_, { planId }) => refetchPlan(planId),
  });
}

export function useRemovePlanItem(planId: string) {
  const refetchPlan = useRefetchPlan();

  return useMutation({
    mutationFn: (itemId: string) =>
      removePlanItem({ path: { plan_id: planId, item_id: itemId }, throwOnError: true }),
    onSuccess: () => refetchPlan(planId),
  });
}

export function useBookingShare({ id, planId, isBookingShared }: PlanItemDetail) {
  const refetchPlan = useRefetchPlan();
  const showToast = useShowToast();
  const { mutate, isPending, variables } = useMutation({
    scope: { id: `bookingShare:${id}` },
    mutationFn: async (isShared: boolean) => {
      const options = { path: { plan_id: planId, item_id: id }, throwOnError: true };
      await (isShared ? sharePlanBooking(options) : unsharePlanBooking(options));
    },
    onSuccess: () => refetchPlan(planId),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return { isShared: isPending ? variables : isBookingShared, setIsShared: mutate };
}

/** The user's vote on `item`, which shows at once and reverts if the server does not confirm it. */
export function useVote(item: PlanItemDetail) {
  const socket = useSocket();
  const userId = useAuth().userId ?? '';
  const showToast = useShowToast();
  const refetchPlan = useRefetchPlan();
  const { mutate, isPending, variables } = useMutation({
    // One scope sends rapid taps in order.
    scope: { id: `vote:${item.id}` },
    mutationFn: (voted: boolean) => castVote(socket, { planItemId: item.id, userId, voted }),
    onError: (error) => {
      showToast(`Your vote wasn’t saved. ${getErrorMessage(error)}`, 'error');
      // The proposal or the membership may be gone.
      void refetchPlan(item.planId);
    },
  });
  const hasVoted = isPending ? variables : item.votes.includes(userId);
  const otherVoteCount = item.votes.filter((voterId) => voterId !== userId).length;

  return {
    hasVoted,
    voteCount: otherVoteCount + (hasVoted ? 1 : 0),
    toggleVote: () => mutate(!hasVoted),
  };
}
