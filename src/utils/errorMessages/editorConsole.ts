export const editorConsoleErrorMessages = {
  case_closed: 'This has already been decided, so it has left the queue.',
  cannot_suspend_self: 'You can’t suspend your own account.',
  unknown_activity: 'An activity that you added is no longer published. Remove it and save again.',
  refund_not_failed: 'This refund has already been dealt with.',
  activity_removed: 'A Puddlehop editor removed this activity, so it can’t be changed.',
};
