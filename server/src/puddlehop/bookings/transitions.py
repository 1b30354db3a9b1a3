"""Confirming, failing and cancelling a locked booking. Repeating a call changes nothing."""

from collections import Counter
from collections.abc import Sequence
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
from puddlehop.bookings.listeners import announce_booking_change
from puddlehop.bookings.loading import lock_booking, lock_bookings
from puddlehop.bookings.models import Booking
from puddlehop.bookings.payloads import BookingPayload
from puddlehop.bookings.refunds import start_refund
from puddlehop.bookings.seats import release_seats
from puddlehop.bookings.statuses import change_status


async def confirm_booking(database: AsyncSession, booking: Booking, now: datetime) -> None:
    if await change_status(database, [booking], BookingStatus.CONFIRMED, confirmed_at=now):
        notices.notify_confirmation(database, booking)
        schedule_follow_ups(database, booking, now)
        await announce_booking_change(database, booking)


async def end_bookings(
    database: AsyncSession,
    bookings: Sequence[Booking],
    status: BookingStatus,
    now: datetime,
    **columns: object,
) -> list[Booking]:
    """Erase the details, release the seats and refund. Return those that had not ended before.

    `bookings` must be in the order in which sessions are locked.
    """
    ended = await change_status(
        database, bookings, status, ended_at=now, **ERASED_DETAILS | columns
    )
    seat_counts: Counter[UUID] = Counter()
    for booking in ended:
        start_refund(database, booking, now)
        seat_counts[booking.session_id] += booking.qty
    if were_confirmed := [booking for booking in ended if booking.confirmed_at]:
        await announce_booking_change(database, *were_confirmed)
    for session_id, seat_count in seat_counts.items():
        await release_seats(database, session_id, seat_count)
    return ended


async def fail_booking(
    database: AsyncSession, booking: Booking, reason: FailureReason, now: datetime
) -> None:
    ended = await end_bookings(
        database, [booking], BookingStatus.FAILED, now, failure_reason=reason
    )
    if ended and reason not in (FailureReason.HOLD_EXPIRED, FailureReason.REPLACED):
        notices.notify_failure(database, booking)


async def expire_hold_if_due(database: AsyncSession, booking: Booking, now: datetime) -> None:
    """The seats stay held while money may have moved."""
    is_expired = booking.status is BookingStatus.PENDING and not booking.has_valid_hold(now)
    if is_expired and not booking.has_unresolved_capture:
        await fail_booking(database, booking, FailureReason.HOLD_EXPIRED, now)


async def cancel_locked_bookings(
    database: AsyncSession,
    bookings: Sequence[Booking],
    reason: CancellationReason,
    now: datetime,
    message: str = "",
) -> None:
    """Cancel, refund and notify. A capture that is still unresolved is refunded if it succeeds."""
    columns = {"cancellation_reason": reason, "cancellation_message": message}
    for booking in await end_bookings(database, bookings, BookingStatus.CANCELLED, now, **columns):
        is_unpaid_hold = booking.confirmed_at is None and not booking.has_unresolved_capture
        if reason is CancellationReason.PROVIDER:
            provider_cancellation_job.enqueue(database, BookingPayload(booking_id=booking.id))
        elif not (is_unpaid_hold and reason is CancellationReason.FAMILY):
            notices.notify_cancellation(database, booking)


async def cancel_bookings(
    database: AsyncSession,
    condition: ColumnElement[bool],
    reason: CancellationReason,
    now: datetime,
    message: str = "",
) -> None:
    """Lock and cancel the active bookings that match. The caller must not have locked a session."""
    bookings = await lock_bookings(database, condition, Booking.status.in_(ACTIVE_STATUSES))
    await cancel_locked_bookings(database, bookings, reason, now, message)


async def cancel_own_booking(
    database: AsyncSession, user_id: UUID, booking_id: UUID, now: datetime
) -> Booking:
    booking = await lock_booking(database, booking_id, user_id)
    if booking.status in ACTIVE_STATUSES and not booking.is_cancellable(now):
        raise CancellationClosedError(
            f"session_id={booking.session_id} started at {booking.session.starts_at}"
        )
    await cancel_locked_bookings(database, [booking], CancellationReason.FAMILY, now)
    return booking
