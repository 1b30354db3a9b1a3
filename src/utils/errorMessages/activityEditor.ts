export const activityEditorErrorMessages = {
  activity_incomplete: 'A published activity needs a title, ages, a photo and a place on the map.',
  activity_has_sessions: 'Remove the upcoming sessions before you make this a drop-in.',
  activity_is_drop_in: 'This is a drop-in. Save it without opening hours before you add sessions.',
  time_zone_required: 'Put the activity on the map first, so that we know its time zone.',
  session_not_found: 'This session has been removed.',
  session_started: 'This session has started, so it can’t be changed.',
  session_has_bookings:
    'Families have booked seats, so nothing was removed. Cancel each booked session from its roster, which refunds them.',
  capacity_below_booked: 'Families have already booked more seats than that.',
};
