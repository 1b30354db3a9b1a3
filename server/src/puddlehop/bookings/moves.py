"""Moving a confirmed booking to another session of its activity."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.locking import lock_user
from puddlehop.bookings.errors import BookingNotMovableError
from puddlehop.bookings.follow_ups import schedule_follow_ups
from puddlehop.bookings.listeners import announce_booking_change
from puddlehop.bookings.loading import get_booking, lock_booking
from puddlehop.bookings.models import Booking
from puddlehop.bookings.notices import format_start, notify_move
from puddlehop.bookings.seats import lock_sessions, release_seats, reserve_seats
from puddlehop.bookings.terms import lock_bookable_session
from puddlehop.errors import InvalidFieldError


async def move_booking(
    database: AsyncSession, user_id: UUID, booking_id: UUID, session_id: UUID, now: datetime
) -> Booking:
    """The booking keeps its price and payment. Repeating the call changes nothing."""
    await lock_user(database, user_id)
    activity_id = (await get_booking(database, booking_id, user_id)).activity_id
    target, activity = await lock_bookable_session(database, session_id, now)
    if activity.id != activity_id:
        raise InvalidFieldError("sessionId", f"must be a session of activity_id={activity_id}")
    booking = await lock_booking(database, booking_id)
    if not booking.is_movable(now):
        raise BookingNotMovableError(
            f"booking_id={booking_id} must be confirmed, and its session must not have started"
        )
    if booking.session_id == session_id:
        return booking

    # Both at once and in order, so that two opposite moves cannot deadlock.
    await lock_sessions(database, [booking.session_id, session_id])
    await reserve_seats(database, session_id, booking.qty, now)
    await release_seats(database, booking.session_id, booking.qty)
    previous_start = format_start(booking)
    booking.session, booking.checked_in_at = target, None
    await database.flush()
    schedule_follow_ups(database, booking, now)
    notify_move(database, booking, previous_start)
    await announce_booking_change(database, booking)
    return booking
