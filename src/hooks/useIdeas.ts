import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createIdea,
  type IdeaDetail,
  listIdeas,
  listOwnIdeas,
  type NewIdea,
  updateIdea,
} from '../api';
import {
  getOwnIdeaOptions,
  listIdeasInfiniteQueryKey,
  listOwnIdeasInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { useAuth } from '../contexts/AuthContext';
import { useSearchLocation } from '../contexts/SearchLocationContext';
import { usePagedQuery } from './usePagedQuery';
import { useInvalidatePosts } from './usePosts';
import { useRequestId } from './useRequestId';

export function useIdeas({ enabled = true } = {}) {
  const { location, radiusKm } = useSearchLocation();
  const query = { lat: location.lat, lng: location.lng, radiusKm };

  return usePagedQuery({
    enabled,
    queryKey: listIdeasInfiniteQueryKey({ query }),
    fetchPage: (cursor, signal) =>
      listIdeas({ query: { ...query, cursor }, signal, throwOnError: true }),
  });
}

export function useOwnIdeas() {
  return usePagedQuery({
    queryKey: listOwnIdeasInfiniteQueryKey(),
    fetchPage: (cursor, signal) => listOwnIdeas({ query: { cursor }, signal, throwOnError: true }),
  });
}

/** `listedIdea`, with its author's later edits. The API serves a single idea to its author only. */
export function useIdea(listedIdea: IdeaDetail): IdeaDetail {
  const { userId } = useAuth();
  const ownIdeaQuery = useQuery({
    ...getOwnIdeaOptions({ path: { idea_id: listedIdea.id } }),
    enabled: listedIdea.userId === userId,
    gcTime: 0,
  });

  return ownIdeaQuery.data ?? listedIdea;
}

/** Updates `idea`, or else posts a new one from the search location. */
export function useSaveIdea(idea?: IdeaDetail) {
  const { lat, lng } = useSearchLocation().location;
  const invalidatePosts = useInvalidatePosts();
  const getRequestId = useRequestId();

  return useMutation({
    mutationFn: async ({ audience, activityId, ...content }: NewIdea) => {
      const audienceFields = audience === 'nearby' ? { audience, lat, lng } : { audience };
      if (!idea) {
        const body = { ...content, ...audienceFields, activityId };
        const clientRequestId = getRequestId(body);
        await createIdea({ body: { ...body, clientRequestId }, throwOnError: true });
        return;
      }
      // Omitted fields keep the idea's city, and its link to an activity that is unpublished.
      const body = {
        ...content,
        ...(audience !== idea.audience && audienceFields),
        ...(activityId !== (idea.activity?.id ?? null) && { activityId }),
      };
      await updateIdea({ path: { idea_id: idea.id }, body, throwOnError: true });
    },
    onSuccess: () => invalidatePosts('idea'),
  });
}
