import { useState } from 'react';

import type { ReviewDetail } from '../../api';
import { useShowToast } from '../../components/Toast';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { type Form, useForm } from '../../hooks/useForm';
import { useSaveReview } from '../../hooks/useReviews';
import { getReviewValues, reviewSchema, type ReviewValues } from './reviewForm';

interface ReviewFormOptions {
  activityId: string;
  /** The review or tip to edit; with null, the form starts from `newValues`. */
  initialReview: ReviewDetail | null;
  newValues: ReviewValues;
}

/** When the server refuses a second review, the form loads the first and keeps `unsentDraft`. */
export function useReviewForm({ activityId, initialReview, newValues }: ReviewFormOptions) {
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const [review, setReview] = useState(initialReview);
  const [unsentDraft, setUnsentDraft] = useState<ReviewValues | null>(null);
  const saveMutation = useSaveReview(activityId, review?.id);

  const form: Form<ReviewValues> = useForm({
    schema: reviewSchema,
    initialValues: initialReview ? getReviewValues(initialReview) : newValues,
    onSubmit: async (values) => {
      const { existingReview } = await saveMutation.mutateAsync(values);
      if (existingReview) {
        setReview(existingReview);
        setUnsentDraft(values);
        form.resetForm({ values: getReviewValues(existingReview) });
      } else {
        showToast(`Your ${values.kind} has been ${review ? 'updated' : 'posted'}.`);
        closeScreen();
      }
    },
  });

  function restoreDraft() {
    if (unsentDraft) {
      void form.setValues(unsentDraft);
      setUnsentDraft(null);
    }
  }

  return { form, review, hasUnsentDraft: unsentDraft !== null, restoreDraft };
}
