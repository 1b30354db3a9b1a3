import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PlanDetail, VoteUpdatedFrame } from '../api';
import { useSocket, useSocketEvent, useSocketStatus } from '../contexts/SocketContext';
import { useRefetchPlanAndComments } from './usePlanComments';
import { getPlanKey } from './usePlans';

function applyVotes(plan: PlanDetail, frame: VoteUpdatedFrame): PlanDetail {
  const { planItemId, votes, topItemId } = frame;
  const items = plan.items.map((item) => (item.id === planItemId ? { ...item, votes } : item));
  return { ...plan, items, topItemId };
}

/** Keeps the cached plan and its comments current while the caller is mounted. */
export function usePlanSubscription(planId: string): void {
  const socket = useSocket();
  const isConnected = useSocketStatus() === 'connected';
  const queryClient = useQueryClient();
  const refetch = useRefetchPlanAndComments(planId);

  // The server answers with `plan.updated`, so each connection also fetches what was missed.
  useEffect(() => {
    if (isConnected) {
      socket.send({ type: 'plan.join', planId });
    }
  }, [socket, isConnected, planId]);

  function refetchIfAffected(frame: { planId: string | null }) {
    if (frame.planId === planId) {
      void refetch();
    }
  }

  useSocketEvent('plan.updated', refetchIfAffected);
  // `plan.join` is refused if the membership ended while the socket was closed.
  useSocketEvent('error', refetchIfAffected);
  useSocketEvent('vote.updated', (frame) => {
    const queryKey = getPlanKey(frame.planId);
    // A response in flight may predate the vote, and would overwrite it.
    if (queryClient.isFetching({ queryKey }) > 0) {
      refetchIfAffected(frame);
    }
    queryClient.setQueryData<PlanDetail>(queryKey, (plan) => plan && applyVotes(plan, frame));
  });
}
