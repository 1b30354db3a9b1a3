export const reviewErrorMessages = {
  review_exists: 'You’ve already reviewed this activity.',
  review_not_found: 'That review has been deleted.',
  own_activity: 'Reviews and tips come from families, so you can’t post on your own activity.',
  post_not_found: 'That post has been deleted.',
  post_hidden: 'This repeats a post of yours that our editors are still checking.',
  post_removed: 'Our editors removed this post, so it can’t be changed or posted again.',
  own_content: 'You can’t report your own post.',
  too_many_reports: 'You’ve sent a lot of reports today. Please try again tomorrow.',
  report_target_not_found: 'This is no longer available, so there’s nothing to report.',
};
