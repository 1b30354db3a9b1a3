export const planErrorMessages = {
  plan_not_found: 'This plan has been deleted, or you’re no longer in it.',
  plan_item_not_found: 'That idea has been removed from the plan.',
  plan_item_exists: 'This idea is already in the plan. You can post your note as a comment there.',
  invite_not_found: 'That code doesn’t work. Check it, or ask the organizer for a new one.',
  too_many_plan_members: 'This plan is full. A plan has up to 50 members.',
  too_many_plan_items: 'This plan has 100 ideas, which is the limit. Remove one to add another.',
  too_many_invite_attempts: 'Too many codes didn’t work. Try again in an hour.',
  too_many_plans: 'You’ve created a lot of plans today. Try again tomorrow.',
  too_many_plan_posts: 'You’ve posted a lot in the last hour. Try again a little later.',
};
