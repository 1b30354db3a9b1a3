import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createPlan,
  deletePlan,
  leavePlan,
  listPlans,
  type NewPlan,
  type PlanDetail,
  removePlanMember,
  updatePlan,
} from '../api';
import {
  getPlanOptions,
  getPlanQueryKey,
  listPlansInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { refetchQuery } from '../services/refetchQuery';
import { toIsoDate } from '../utils/dates';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocusOptions } from './useRefetchOnFocusOptions';

export function getPlanKey(planId: string) {
  return getPlanQueryKey({ path: { plan_id: planId } });
}

export function usePlans() {
  return usePagedQuery({
    // The key omits `today`, so that the offline copy is found on a later day.
    queryKey: listPlansInfiniteQueryKey(),
    fetchPage: (cursor, signal) =>
      listPlans({ query: { today: toIsoDate(new Date()), cursor }, signal, throwOnError: true }),
    ...useRefetchOnFocusOptions(),
  });
}

export function usePlan(planId: string) {
  return useQuery({
    ...getPlanOptions({ path: { plan_id: planId } }),
    ...useRefetchOnFocusOptions(),
  });
}

export function useRefetchPlan(): (planId: string) => Promise<void> {
  const queryClient = useQueryClient();

  return (planId) => refetchQuery(queryClient, getPlanKey(planId));
}

/** A mutation whose response is the whole plan, which replaces the cached one. */
export function usePlanMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: PlanDetail }>,
) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: (plan) => queryClient.setQueryData(getPlanKey(plan.id), plan),
  });
}

/** Creates a plan, or updates the one with `planId`. */
export function useSavePlan(planId?: string) {
  return usePlanMutation((body: NewPlan) =>
    planId
      ? updatePlan({ path: { plan_id: planId }, body, throwOnError: true })
      : createPlan({ body, throwOnError: true }),
  );
}

export function useRemovePlanMember(planId: string) {
  return usePlanMutation((memberId: string) =>
    removePlanMember({ path: { plan_id: planId, member_id: memberId }, throwOnError: true }),
  );
}

export type PlanExit = 'leave' | 'delete';

/** `onExit` also runs if the socket's event has already unmounted the caller. */
export function useExitPlan(planId: string, onExit: () => void) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (exit: PlanExit) => {
      const options = { path: { plan_id: planId }, throwOnError: true };
      await (exit === 'leave' ? leavePlan(options) : deletePlan(options));
    },
    onSuccess: () => {
      onExit();
      queryClient.removeQueries({ queryKey: getPlanKey(planId) });
    },
  });
}
