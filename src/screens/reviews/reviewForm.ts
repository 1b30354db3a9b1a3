import { z } from 'zod';

import type { AmenityAnswer, ReviewDetail, ReviewKind } from '../../api';
import { postTextSchema } from '../../utils/posts';

export interface ReviewValues {
  kind: ReviewKind;
  rating: number | null;
  text: string;
  photoUrls: string[];
  amenityAnswers: AmenityAnswer[];
}

export const EMPTY_REVIEW: ReviewValues = {
  kind: 'review',
  rating: null,
  text: '',
  photoUrls: [],
  amenityAnswers: [],
};

export const reviewSchema = z
  .object({
    kind: z.enum(['review', 'tip']),
    rating: z.number().nullable(),
    text: postTextSchema,
    photoUrls: z.array(z.string()),
    amenityAnswers: z.custom<AmenityAnswer[]>(),
  })
  .refine(({ kind, rating }) => kind === 'tip' || rating !== null, {
    path: ['rating'],
    error: 'Tap a star to rate your visit.',
  })
  .transform((values) => (values.kind === 'tip' ? { ...values, rating: null } : values));

export function getReviewValues(review: ReviewDetail): ReviewValues {
  const { kind, rating, text, photoUrls, amenityAnswers } = review;
  return { kind, rating, text, photoUrls, amenityAnswers };
}
