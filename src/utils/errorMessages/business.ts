export const businessErrorMessages = {
  provider_exists: 'You already have a business profile. Close this form to open it.',
  provider_required: 'Set up your business first.',
  invalid_activity_status: 'This activity has changed since you opened it. Check it and try again.',
  activity_not_deletable: 'This activity has been published before. Archive it instead.',
  no_booked_families: 'The bookings have changed, so there’s no one to send this to.',
  too_many_session_messages: 'You’ve sent a lot of messages this hour. Try again later.',
  activity_has_bookings:
    'Families have booked seats in its upcoming sessions, so it stays published. Cancel those sessions first, or wait until they’re over.',
};
