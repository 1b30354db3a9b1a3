"""Bringing a booking to a final answer without the app's help."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.adapters import Adapters
from puddlehop.bookings.captures import advance_payment
from puddlehop.bookings.loading import lock_booking
from puddlehop.bookings.models import Booking
from puddlehop.bookings.payloads import BookingPayload
from puddlehop.bookings.transitions import expire_hold_if_due
from puddlehop.jobs.definitions import JobContext, RetryLaterError, define_job

FIRST_CHECK_DELAY = timedelta(seconds=5)


@define_job("reconcile_booking", BookingPayload, max_attempts=None)
async def reconciliation_job(context: JobContext, payload: BookingPayload) -> None:
    """Resolve the capture, if one is unresolved, and expire the hold, if it is due.

    Each hold has this job at its expiry, which also covers a process that dies during a capture.
    """
    database = context.database
    booking = await lock_booking(database, payload.booking_id)
    if booking.has_unresolved_capture:
        await advance_payment(database, context.adapters, booking)
    else:
        await expire_hold_if_due(database, booking, context.adapters.clock.now())
    if booking.has_unresolved_capture:
        await database.commit()
        raise RetryLaterError(f"capture of booking_id={booking.id} is unresolved")


def schedule_hold_expiry(database: AsyncSession, booking: Booking) -> None:
    payload = BookingPayload(booking_id=booking.id)
    reconciliation_job.enqueue(database, payload, run_at=booking.hold_expires_at)


async def capture_payment(database: AsyncSession, adapters: Adapters, booking: Booking) -> None:
    """Advance the locked `booking`'s payment, and leave an unresolved capture to the job."""
    was_unresolved = booking.has_unresolved_capture
    await advance_payment(database, adapters, booking)
    if booking.has_unresolved_capture and not was_unresolved:
        run_at = adapters.clock.now() + FIRST_CHECK_DELAY
        reconciliation_job.enqueue(database, BookingPayload(booking_id=booking.id), run_at)
