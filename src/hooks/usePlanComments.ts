import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { addPlanComment, deletePlanComment, listPlanComments } from '../api';
import { listPlanCommentsInfiniteQueryKey } from '../api/@tanstack/react-query.gen';
import { refetchQuery } from '../services/refetchQuery';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchPlan } from './usePlans';
import { useRefetchOnFocusOptions } from './useRefetchOnFocusOptions';
import { useRequestId } from './useRequestId';

export function usePlanComments(planId: string) {
  const path = { plan_id: planId };

  return usePagedQuery({
    queryKey: listPlanCommentsInfiniteQueryKey({ path }),
    fetchPage: (cursor, signal) =>
      listPlanComments({ path, query: { cursor }, signal, throwOnError: true }),
    ...useRefetchOnFocusOptions(),
  });
}

export function useRefetchPlanAndComments(planId: string): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const refetchPlan = useRefetchPlan();
  const queryKey = listPlanCommentsInfiniteQueryKey({ path: { plan_id: planId } });

  return () => Promise.all([refetchPlan(planId), refetchQuery(queryClient, queryKey)]);
}

export function useAddPlanComment(planId: string) {
  const refetch = useRefetchPlanAndComments(planId);
  const getRequestId = useRequestId();
  // Part of a request's identity, so that the same text can be posted again on purpose.
  const [postedCount, setPostedCount] = useState(0);

  return useMutation({
    mutationFn: (text: string) => {
      const body = { text, clientRequestId: getRequestId({ text, postedCount }) };
      return addPlanComment({ path: { plan_id: planId }, body, throwOnError: true });
    },
    onSuccess: () => {
      setPostedCount((count) => count + 1);
      // Not awaited: a refetch pauses offline, and the composer must not keep a posted comment.
      void refetch();
    },
  });
}

export function useDeletePlanComment(planId: string) {
  return useMutation({
    mutationFn: (commentId: string) =>
      deletePlanComment({ path: { plan_id: planId, comment_id: commentId }, throwOnError: true }),
    onSuccess: useRefetchPlanAndComments(planId),
  });
}
