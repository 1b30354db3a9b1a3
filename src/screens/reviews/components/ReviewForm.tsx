import { useState } from 'react';

import type { ReviewDetail, ReviewSummary } from '../../../api';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import { Notice } from '../../../components/Notice';
import { PostFields } from '../../../components/posts/PostFields';
import { VisibilityNotice } from '../../../components/posts/VisibilityNotice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import type { PhotoUploadStatus } from '../../../hooks/usePhotoUploads';
import type { ReviewValues } from '../reviewForm';
import { useReviewForm } from '../useReviewForm';
import { AmenityQuestions } from './AmenityQuestions';
import { RatingInput } from './RatingInput';
import { formatVisitDate } from './ReviewPrompt';

interface ReviewFormProps {
  activityId: string;
  activityTitle: string;
  summary?: ReviewSummary;
  initialReview: ReviewDetail | null;
  newValues: ReviewValues;
  onWriteTip: () => void;
}

const KIND_OPTIONS = [
  { value: 'review', label: 'Review' },
  { value: 'tip', label: 'Tip' },
] as const;

const kindTexts = {
  review: {
    heading: 'How was your visit?',
    placeholder: 'What did your children enjoy? What could be better?',
  },
  tip: {
    heading: 'What should parents know?',
    placeholder: 'The quietest time, where to park, what to bring…',
  },
};

export function ReviewForm({ activityTitle, summary, onWriteTip, ...options }: ReviewFormProps) {
  const { form, review, hasUnsentDraft, restoreDraft } = useReviewForm(options);
  const [photoStatus, setPhotoStatus] = useState<PhotoUploadStatus>('idle');
  const { kind, rating, amenityAnswers } = form.values;
  const hasPendingPhotos = photoStatus !== 'idle';
  const isSecondReview = Boolean(summary && review);

  return (
    <FormScreen
      form={{ ...form, dirty: form.dirty || hasUnsentDraft || hasPendingPhotos }}
      title={activityTitle}
      subtitle={summary?.attendedAt ? formatVisitDate(summary.attendedAt) : undefined}
      submitLabel={review ? 'Save changes' : `Post ${kind}`}
      isSubmitDisabled={hasPendingPhotos}
    >
      {review && <VisibilityNotice post={review} />}
      {isSecondReview && (
        <Notice
          title="You’ve already reviewed this"
          message="Here is your review, ready to edit."
        />
      )}
      {hasUnsentDraft && (
        <Button compact variant="tinted" label="Use what I just wrote" onPress={restoreDraft} />
      )}
      {!review && summary?.canReview && (
        <SegmentedControl
          label="Kind of post"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => form.setFieldValue('kind', value)}
        />
      )}
      <Text role="heading" variant="heading" align="center">
        {kindTexts[kind].heading}
      </Text>
      {kind === 'review' && (
        <RatingInput
          value={rating}
          error={form.getFieldError('rating')}
          onChange={(value) => form.setFieldValue('rating', value)}
        />
      )}
      <PostFields
        form={form}
        label={`Your ${kind}`}
        placeholder={kindTexts[kind].placeholder}
        onPhotoStatusChange={setPhotoStatus}
      />
      <AmenityQuestions
        answers={amenityAnswers}
        onChange={(answers) => form.setFieldValue('amenityAnswers', answers)}
      />
      {isSecondReview && <Button variant="link" label="Write a tip instead" onPress={onWriteTip} />}
    </FormScreen>
  );
}
