import { format, isThisYear } from 'date-fns';

import type { IdeaDetail, ReviewDetail } from '../api';
import { createTextSchema } from './textSchema';

export type Post = ReviewDetail | IdeaDetail;
export type PostType = 'review' | 'tip' | 'idea';

const MIN_POST_LENGTH = 10;
export const MAX_POST_LENGTH = 2000;
export const MAX_POST_PHOTO_COUNT = 6;

export const postTextSchema = createTextSchema(MAX_POST_LENGTH).refine(
  (text) => [...text].length >= MIN_POST_LENGTH,
  `Write at least ${MIN_POST_LENGTH} characters.`,
);

export function getPostType(post: Post): PostType {
  return 'kind' in post ? post.kind : 'idea';
}

export function getAuthorName(post: Post): string {
  return post.author?.displayName ?? 'Former member';
}

/** "Jan 9", "Jan 9, 2025" or "Jan 9 (edited)". */
export function formatPostDate({ createdAt, editedAt }: Post): string {
  const date = format(createdAt, isThisYear(createdAt) ? 'MMM d' : 'MMM d, yyyy');
  return editedAt ? `${date} (edited)` : date;
}
