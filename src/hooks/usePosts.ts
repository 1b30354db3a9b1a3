import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteIdea, deleteReview } from '../api';
import { createReportMutation } from '../api/@tanstack/react-query.gen';
import { getOperationKey } from '../services/offlineQueries';
import { getPostType, type Post, type PostType } from '../utils/posts';

const IDEA_OPERATIONS = ['listIdeas', 'listOwnIdeas', 'getOwnIdea'] as const;

// Includes the operations whose activities carry a rating.
const REVIEW_OPERATIONS = [
  'listReviews',
  'getReviewSummary',
  'listOwnReviews',
  'listReviewPrompts',
  'getActivity',
  'searchActivities',
  'getHighlights',
  'listSavedActivities',
  'getBestOfList',
] as const;

/** Returns a function that refetches whatever a change to a post of `type` can affect. */
export function useInvalidatePosts(): (type: PostType) => void {
  const queryClient = useQueryClient();

  return (type) => {
    for (const operationId of type === 'idea' ? IDEA_OPERATIONS : REVIEW_OPERATIONS) {
      void queryClient.invalidateQueries({ queryKey: getOperationKey(operationId) });
    }
  };
}

export function useDeletePost(onDeleted: () => void) {
  const invalidatePosts = useInvalidatePosts();

  return useMutation({
    mutationFn: async (post: Post) => {
      await (getPostType(post) === 'idea'
        ? deleteIdea({ path: { idea_id: post.id }, throwOnError: true })
        : deleteReview({ path: { review_id: post.id }, throwOnError: true }));
    },
    onSuccess: onDeleted,
    onSettled: (_data, _error, post) => invalidatePosts(getPostType(post)),
  });
}

export function useCreateReport() {
  const invalidatePosts = useInvalidatePosts();

  return useMutation({
    ...createReportMutation(),
    onSuccess: (_data, { body: { targetType } }) => {
      // A report can hide a post, and so change a rating.
      if (targetType === 'review' || targetType === 'tip' || targetType === 'idea') {
        invalidatePosts(targetType);
      }
    },
  });
}
