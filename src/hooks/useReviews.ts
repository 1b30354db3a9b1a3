import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createReview,
  getActivity,
  getOwnActivityReview,
  getOwnReview,
  getReviewSummary,
  listOwnReviews,
  listReviews,
  type NewReview,
  type ReviewDetail,
  type ReviewKind,
  type ReviewSummary,
  updateReview,
} from '../api';
import {
  getReviewSummaryOptions,
  listOwnReviewsInfiniteQueryKey,
  listReviewPromptsOptions,
  listReviewsInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { ApiError } from '../services/httpClient';
import { usePagedQuery } from './usePagedQuery';
import { useInvalidatePosts } from './usePosts';
import { useRequestId } from './useRequestId';

export interface ReviewComposerData {
  activityTitle: string;
  /** The review or tip to edit. */
  review: ReviewDetail | null;
  /** Absent when the composer was opened for one `reviewId`. */
  summary?: ReviewSummary;
}

export function useReviewSummary(activityId: string) {
  return useQuery(getReviewSummaryOptions({ path: { activity_id: activityId } }));
}

export function useReviews(activityId: string, kind?: ReviewKind) {
  const path = { activity_id: activityId };

  return usePagedQuery({
    queryKey: listReviewsInfiniteQueryKey({ path, query: { kind } }),
    fetchPage: (cursor, signal) =>
      listReviews({ path, query: { kind, cursor }, signal, throwOnError: true }),
  });
}

/** Returns a function that refetches an activity's summary and unfiltered list. */
export function useRefetchReviews(activityId: string): () => Promise<unknown> {
  const summaryQuery = useReviewSummary(activityId);
  const reviewsQuery = useReviews(activityId);

  return () => Promise.all([summaryQuery.refetch(), reviewsQuery.refetch()]);
}

export function useOwnReviews(kind: ReviewKind) {
  return usePagedQuery({
    queryKey: listOwnReviewsInfiniteQueryKey({ query: { kind } }),
    fetchPage: (cursor, signal) =>
      listOwnReviews({ query: { kind, cursor }, signal, throwOnError: true }),
  });
}

export function useReviewPrompts() {
  return useQuery(listReviewPromptsOptions());
}

/** Fetched once for each opening, so that a refetch never replaces a draft. */
export function useReviewComposerData(activityId: string, reviewId?: string) {
  return useQuery({
    queryKey: ['reviewComposer', activityId, reviewId],
    staleTime: Infinity,
    gcTime: 0,
    queryFn: async ({ signal }): Promise<ReviewComposerData> => {
      if (reviewId) {
        const path = { review_id: reviewId };
        const { data: review } = await getOwnReview({ path, signal, throwOnError: true });
        return { activityTitle: review.activity.title, review };
      }
      const options = { path: { activity_id: activityId }, signal, throwOnError: true } as const;
      const [{ data: activity }, { data: summary }] = await Promise.all([
        getActivity(options),
        getReviewSummary(options),
      ]);
      return { activityTitle: activity.title, review: summary.ownReview, summary };
    },
  });
}

/** Updates `reviewId`, or else posts. If the user has a review already, it resolves with that one. */
export function useSaveReview(activityId: string, reviewId?: string) {
  const invalidatePosts = useInvalidatePosts();
  const getRequestId = useRequestId();
  const path = { activity_id: activityId };

  async function postReview(review: NewReview): Promise<ReviewDetail | null> {
    try {
      const body = { ...review, clientRequestId: getRequestId(review) };
      await createReview({ path, body, throwOnError: true });
      return null;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'review_exists') {
        return (await getOwnActivityReview({ path, throwOnError: true })).data;
      }
      throw error;
    }
  }

  return useMutation({
    mutationFn: async ({ kind, ...body }: NewReview) => {
      if (reviewId) {
        await updateReview({ path: { review_id: reviewId }, body, throwOnError: true });
        return { existingReview: null };
      }
      return { existingReview: await postReview({ kind, ...body }) };
    },
    onSuccess: () => invalidatePosts('review'),
  });
}
