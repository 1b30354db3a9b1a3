"""The jobs that depend on a session's time: the reminder, and erasing the family's details."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.bookings.enums import BookingStatus
from puddlehop.bookings.loading import BOOKINGS, get_booking, lock_booking
from puddlehop.bookings.models import Booking
from puddlehop.bookings.notices import notify_reminder
from puddlehop.bookings.payloads import BookingPayload
from puddlehop.jobs.definitions import JobContext, define_job

REMINDER_LEAD_TIME = timedelta(days=1)
DETAIL_RETENTION = timedelta(days=30)
ERASED_DETAILS: dict[str, object] = {"children": [], "phone": None, "note": ""}


def schedule_follow_ups(database: AsyncSession, booking: Booking, now: datetime) -> None:
    payload = BookingPayload(booking_id=booking.id)
    reminder_time = booking.session.starts_at - REMINDER_LEAD_TIME
    # A confirmation after that time serves as the reminder.
    if reminder_time > now:
        reminder_job.enqueue(database, payload, run_at=reminder_time)
    if booking.children or booking.phone or booking.note:
        erasure_job.enqueue(database, payload, run_at=booking.session.ends_at + DETAIL_RETENTION)


async def reschedule_follow_ups(
    database: AsyncSession, session_ids: Collection[UUID], now: datetime
) -> None:
    """Call this after the sessions' times change. The jobs for the old times then do nothing."""
    bookings = await database.scalars(
        BOOKINGS.where(
            Booking.session_id.in_(session_ids), Booking.status == BookingStatus.CONFIRMED
        )
    )
    for booking in bookings.all():
        schedule_follow_ups(database, booking, now)
        if booking.session.starts_at - REMINDER_LEAD_TIME <= now:
            reminder_job.enqueue(database, BookingPayload(booking_id=booking.id))


@define_job("send_booking_reminder", BookingPayload)
async def reminder_job(context: JobContext, payload: BookingPayload) -> None:
    booking = await lock_booking(context.database, payload.booking_id)
    starts_at = booking.session.starts_at
    is_due = starts_at - REMINDER_LEAD_TIME <= context.adapters.clock.now() < starts_at
    is_confirmed = booking.status is BookingStatus.CONFIRMED
    if is_confirmed and is_due and booking.reminded_starts_at != starts_at:
        booking.reminded_starts_at = starts_at
        notify_reminder(context.database, booking)


@define_job("erase_booking_details", BookingPayload, max_attempts=None)
async def erasure_job(context: JobContext, payload: BookingPayload) -> None:
    booking = await get_booking(context.database, payload.booking_id)
    erasure_time = booking.session.ends_at + DETAIL_RETENTION
    if context.adapters.clock.now() < erasure_time:
        erasure_job.enqueue(context.database, payload, run_at=erasure_time)
    else:
        await context.database.execute(
            update(Booking).where(Booking.id == booking.id).values(ERASED_DETAILS)
        )
