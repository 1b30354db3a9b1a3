"""Confirming, failing and cancelling a locked booking. Repeating a call changes nothing."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.bookings import notices
from puddlehop.bookings.alternatives import provider_cancellation_job
from puddlehop.bookings.enums import (
    ACTIVE_STATUSES,
    BookingStatus,
    CancellationReason,
    FailureReason,
)
from puddlehop.bookings.errors import CancellationClosedError
from puddlehop.bookings.follow_ups import ERASED_DETAILS, schedule_follow_ups
from puddlehop.bookings.loading import lock_booking, lock_bookings
from puddlehop.bookings.models import Booking
from puddlehop.bookings.payloads import BookingPayload
from puddlehop.bookings.refunds import start_refund
from puddlehop.bookings.seats import release_seats
from puddlehop.bookings.statuses import change_status
from puddlehop.plans.booking_shares import announce_booking_change


async def confirm_booking(database: AsyncSession, booking: Booking, now: datetime) -> None:
    if await change_status(database, booking, BookingStatus.CONFIRMED, confirmed_at=now):
        notices.notify_confirmation(database, booking)
        schedule_follow_ups(database, booking, now)
        await announce_booking_change(database, booking)


async def end_booking(
    database: AsyncSession,
    booking: Booking,
    status: BookingStatus,
    now: datetime,
    **columns: object,
) -> bool:
    """Erase the details, release the seats and refund. Return False if it had already ended."""
    if not await change_status(database, booking, status, ended_at=now, **ERASED_DETAILS | columns):
        return False
    start_refund(database, booking, now)
    if booking.confirmed_at:
        await announce_booking_change(database, booking)
    await release_seats(database, booking.session_id, booking.qty)
    return True


async def fail_booking(
    database: AsyncSession, booking: Booking, reason: FailureReason, now: datetime
) -> None:
    is_ended = await end_booking(
        database, booking, BookingStatus.FAILED, now, failure_reason=reason
    )
    if is_ended and reason not in (FailureReason.HOLD_EXPIRED, FailureReason.REPLACED):
        notices.notify_failure(database, booking)


async def expire_hold_if_due(database: AsyncSession, booking: Booking, now: datetime) -> None:
    """The seats stay held while money may have moved."""
    is_expired = booking.status is BookingStatus.PENDING and not booking.has_valid_hold(now)
    if is_expired and not booking.has_unresolved_capture:
        await fail_booking(database, booking, FailureReason.HOLD_EXPIRED, now)


async def cancel_booking(
    database: AsyncSession,
    booking: Booking,
    reason: CancellationReason,
    now: datetime,
    message: str = "",
) -> None:
    """Cancel, refund and notify. A capture that is still unresolved is refunded if it succeeds."""
    is_unpaid = booking.status is BookingStatus.PENDING and not booking.has_unresolved_capture
    is_abandoned_hold = is_unpaid and reason is CancellationReason.FAMILY
    is_ended = await end_booking(
        database,
        booking,
        BookingStatus.CANCELLED,
        now,
        cancellation_reason=reason,
        cancellation_message=message,
    )
    if is_ended and reason is CancellationReason.PROVIDER:
        provider_cancellation_job.enqueue(database, BookingPayload(booking_id=booking.id))
    elif is_ended and not is_abandoned_hold:
        notices.notify_cancellation(database, booking)


async def cancel_bookings(
    database: AsyncSession,
    condition: ColumnElement[bool],
    reason: CancellationReason,
    now: datetime,
    message: str = "",
) -> None:
    """Lock and cancel the active bookings that match. The caller must not have locked a session."""
    for booking in await lock_bookings(database, condition, Booking.status.in_(ACTIVE_STATUSES)):
        await cancel_booking(database, booking, reason, now, message)


async def cancel_own_booking(
    database: AsyncSession, user_id: UUID, booking_id: UUID, now: datetime
) -> Booking:
    booking = await lock_booking(database, booking_id, user_id)
    if booking.status in ACTIVE_STATUSES and not booking.is_cancellable(now):
        raise CancellationClosedError(
            f"session_id={booking.session_id} started at {booking.session.starts_at}"
        )
    await cancel_booking(database, booking, CancellationReason.FAMILY, now)
    return booking
