export const messagingErrorMessages = {
  conversation_not_found: 'This conversation is no longer available.',
  invalid_frame: 'We couldn’t send that. It may be too long, or the app may need an update.',
  recipient_unavailable: 'This person can’t receive your messages.',
  too_many_conversations: 'You’ve started a lot of conversations today. Please try again tomorrow.',
  too_many_frames: 'You’re sending too quickly. Wait a moment and try again.',
  user_not_found: 'This person is no longer on Puddlehop.',
};
