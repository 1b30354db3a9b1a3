import { useQuery } from '@tanstack/react-query';

import { joinPlan, resetInviteCode } from '../api';
import { getInvitePreviewOptions } from '../api/@tanstack/react-query.gen';
import { usePlanMutation } from './usePlans';

export function useInvitePreview(inviteCode: string) {
  // Not cached, because the code can be reset and the membership can change between two openings.
  return useQuery({ ...getInvitePreviewOptions({ query: { inviteCode } }), gcTime: 0 });
}

export function useJoinPlan() {
  return usePlanMutation((inviteCode: string) =>
    joinPlan({ body: { inviteCode }, throwOnError: true }),
  );
}

export function useResetInviteCode(planId: string) {
  return usePlanMutation(() => resetInviteCode({ path: { plan_id: planId }, throwOnError: true }));
}
