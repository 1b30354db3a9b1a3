"""Telling the families who have seats that a session's time or address has changed."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from babel.dates import format_datetime
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import ActivitySession
from puddlehop.bookings.enums import ACTIVE_STATUSES
from puddlehop.bookings.loading import BOOKINGS
from puddlehop.bookings.models import Booking
from puddlehop.bookings.notices import LOCALE, format_start, notify_family

ACTIVE_BOOKINGS = BOOKINGS.where(Booking.status.in_(ACTIVE_STATUSES))
# Users read this.
CANCELLATION_OFFER = "If that doesn’t suit you, you can cancel before it starts at no cost."


async def notify_time_changes(
    database: AsyncSession, previous_starts: Mapping[UUID, datetime]
) -> None:
    """`previous_starts` has the former start of each session that moved, by its id."""
    bookings = await database.scalars(
        ACTIVE_BOOKINGS.where(Booking.session_id.in_(previous_starts.keys()))
    )
    for booking in bookings.all():
        zone = booking.activity.venue_zone
        former_day = format_datetime(previous_starts[booking.session_id], "MMM d", zone, LOCALE)
        end_time = format_datetime(booking.session.ends_at, "h:mm a", zone, LOCALE)
        summary = f"Your {former_day} session is now on {format_start(booking)}, until {end_time}."
        notify_family(database, booking, "New time", summary, CANCELLATION_OFFER)


async def notify_address_change(database: AsyncSession, activity_id: UUID, now: datetime) -> None:
    bookings = await database.scalars(
        ACTIVE_BOOKINGS.where(Booking.activity_id == activity_id, ActivitySession.ends_at > now)
    )
    for booking in bookings.all():
        location = booking.activity.address or "the pin on the activity’s map"
        summary = f"Your session on {format_start(booking)} is now at {location}."
        offer = CANCELLATION_OFFER if booking.is_cancellable(now) else ""
        notify_family(database, booking, "New location", summary, offer)
