"""Creating a booking: a hold on its seats, which is confirmed at once if it is free."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.locking import lock_user
from puddlehop.accounts.models import Child
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.tickets import compute_total_cents
from puddlehop.bookings.enums import BookingStatus, FailureReason
from puddlehop.bookings.errors import (
    HoldLimitError,
    OfferClosedError,
    PaymentInProgressError,
    PriceChangedError,
)
from puddlehop.bookings.loading import lock_booking, lock_bookings
from puddlehop.bookings.models import BOOKING_TABLE, Booking, Payment
from puddlehop.bookings.reconciliation import schedule_hold_expiry
from puddlehop.bookings.schemas import AttendeeDetails, BookedChild, NewBooking
from puddlehop.bookings.seats import reserve_seats
from puddlehop.bookings.terms import HOLD_DURATION, lock_bookable_session
from puddlehop.bookings.transitions import confirm_booking, fail_booking
from puddlehop.bookings.writing import insert_booking
from puddlehop.errors import InvalidFieldError

MAX_HOLD_COUNT = 3

HOLDS_AND_REPEATED_REQUEST = select(
    *BOOKING_TABLE.c["id", "session_id", "client_request_id", "is_waitlist_offer"]
).where(
    BOOKING_TABLE.c.user_id == bindparam("user_id"),
    (BOOKING_TABLE.c.status == BookingStatus.PENDING)
    | (BOOKING_TABLE.c.client_request_id == bindparam("client_request_id")),
)


async def create_booking(
    database: AsyncSession, user_id: UUID, request: NewBooking, now: datetime
) -> Booking:
    await lock_user(database, user_id)
    parameters = {"user_id": user_id, "client_request_id": request.client_request_id}
    earlier_bookings = (await database.execute(HOLDS_AND_REPEATED_REQUEST, parameters)).all()
    for earlier in earlier_bookings:
        if request.client_request_id and earlier.client_request_id == request.client_request_id:
            return await lock_booking(database, earlier.id)

    session, activity = await lock_bookable_session(database, request.session_id, now)
    other_hold_count = sum(
        hold.session_id != session.id and not hold.is_waitlist_offer for hold in earlier_bookings
    )
    if activity.price_cents and other_hold_count >= MAX_HOLD_COUNT:
        raise HoldLimitError(f"an account has at most {MAX_HOLD_COUNT} unpaid holds")
    booking = build_hold(session, activity, request.qty, now, HOLD_DURATION)
    if request.expected_total_cents not in (None, booking.total_cents):
        raise PriceChangedError(
            f"expectedTotalCents={request.expected_total_cents} differs from {booking.total_cents}"
        )
    booking.user_id, booking.client_request_id = user_id, request.client_request_id
    await apply_attendee_details(database, booking, request)
    replaced_ids = [hold.id for hold in earlier_bookings if hold.session_id == session.id]
    await replace_holds(database, replaced_ids, now)

    await insert_booking(database, booking)
    if booking.payment:
        schedule_hold_expiry(database, booking)
    else:
        await confirm_booking(database, booking, now)
    await reserve_seats(database, session.id, booking.qty, now)
    return booking


def build_hold(
    session: ActivitySession, activity: Activity, qty: int, now: datetime, duration: timedelta
) -> Booking:
    booking_id, total_cents = uuid4(), compute_total_cents(activity, qty)
    return Booking(
        id=booking_id,
        session_id=session.id,
        activity_id=activity.id,
        session=session,
        activity=activity,
        status=BookingStatus.PENDING,
        qty=qty,
        total_cents=total_cents,
        currency=activity.currency,
        created_at=now,
        hold_expires_at=min(now + duration, session.starts_at),
        payment=Payment(booking_id=booking_id) if total_cents else None,
        refund=None,
    )


async def replace_holds(database: AsyncSession, hold_ids: list[UUID], now: datetime) -> None:
    if not hold_ids:
        return
    for hold in await lock_bookings(database, Booking.id.in_(hold_ids)):
        # A hold that was confirmed a moment ago is refused too, or the family would pay twice.
        if hold.has_unresolved_capture or hold.status is BookingStatus.CONFIRMED:
            raise PaymentInProgressError(f"booking_id={hold.id} is being paid for")
        await fail_booking(database, hold, FailureReason.REPLACED, now)


async def accept_offer(
    database: AsyncSession, booking: Booking, details: AttendeeDetails | None, now: datetime
) -> None:
    """Store `details` on the locked offer, and confirm it if it is free."""
    if booking.is_waitlist_offer and booking.status is BookingStatus.CONFIRMED:
        return
    if not (booking.is_waitlist_offer and booking.has_valid_hold(now)):
        raise OfferClosedError(f"booking_id={booking.id} is not an offer, or has ended")
    if details:
        await apply_attendee_details(database, booking, details)
    if booking.payment is None:
        await confirm_booking(database, booking, now)


async def apply_attendee_details(
    database: AsyncSession, booking: Booking, details: AttendeeDetails
) -> None:
    booking.children = await copy_children(database, booking.user_id, details.child_ids)
    booking.phone, booking.note = details.phone, details.note


async def copy_children(
    database: AsyncSession, user_id: UUID | None, child_ids: list[UUID]
) -> list[dict[str, Any]]:
    if not child_ids:
        return []
    children = await database.scalars(
        select(Child)
        .where(Child.user_id == user_id, Child.id.in_(child_ids))
        .order_by(Child.sequence_number)
    )
    copies = [BookedChild.model_validate(child).model_dump(mode="json") for child in children]
    if len(copies) != len(set(child_ids)):
        raise InvalidFieldError("childIds", "must name only the caller's own children")
    return copies
