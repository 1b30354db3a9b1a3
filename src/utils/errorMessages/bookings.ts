export const bookingErrorMessages = {
  booking_not_found: 'We couldn’t find that booking on this account.',
  session_full: 'Someone just took those seats. Try fewer tickets or another session.',
  session_not_bookable: 'This session has started or was canceled. Pick another one.',
  activity_not_bookable: 'This activity isn’t taking bookings right now.',
  price_changed: 'The price has just changed. Check the new total before you continue.',
  payment_in_progress:
    'We’re still checking your earlier payment for this session. You’ll find it in My bookings.',
  too_many_holds: 'You have other bookings waiting for payment. Pay for or cancel one first.',
  cancellation_closed: 'This session has started, so it can no longer be canceled.',
  payment_unavailable: 'We can’t reach PayPal right now. Please try again in a moment.',
  seats_available: 'Seats have just opened up, so you can book them now.',
  waitlist_entry_not_found: 'You’re no longer on this waitlist.',
  already_waitlisted: 'You’re already waiting for this session. You’ll find it in My bookings.',
  too_many_waitlists: 'You’re on as many waitlists as we allow. Leave one to join this one.',
  offer_closed: 'This offer has ended, and its seats have been released.',
  booking_not_movable: 'This booking has started or was canceled, so it can’t be moved.',
};
