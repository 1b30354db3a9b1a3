"""Creating a booking: a hold on its seats, which is confirmed at once if it is free."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import Child, User
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.tickets import compute_total_cents
from puddlehop.bookings.enums import BookingStatus, FailureReason, PaymentStatus
from puddlehop.bookings.errors import HoldLimitError, PaymentInProgressError, PriceChangedError
from puddlehop.bookings.loading import lock_booking
from puddlehop.bookings.models import Booking, Payment
from puddlehop.bookings.offers import HOLD_DURATION, lock_bookable_session
from puddlehop.bookings.reconciliation import schedule_hold_expiry
from puddlehop.bookings.schemas import BookedChild, NewBooking
from puddlehop.bookings.seats import reserve_seats
from puddlehop.bookings.transitions import confirm_booking, fail_booking
from puddlehop.errors import InvalidFieldError, UnauthorizedError

MAX_HOLD_COUNT = 3

LOCKED_USER_ID = (
    select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)
)
HOLDS_AND_REPEATED_REQUEST = select(
    Booking.id, Booking.session_id, Booking.client_request_id
).where(
    Booking.user_id == bindparam("user_id"),
    (Booking.status == BookingStatus.PENDING)
    | (Booking.client_request_id == bindparam("client_request_id")),
)


async def create_booking(
    database: AsyncSession, user_id: UUID, request: NewBooking, now: datetime
) -> Booking:
    # One user's requests take turns, which keeps repeats, replacements and the limit exact.
    if await database.scalar(LOCKED_USER_ID, {"user_id": user_id}) is None:
        raise UnauthorizedError(f"user_id={user_id} has been deleted")
    parameters = {"user_id": user_id, "client_request_id": request.client_request_id}
    earlier_bookings = (await database.execute(HOLDS_AND_REPEATED_REQUEST, parameters)).all()
    for earlier in earlier_bookings:
        if request.client_request_id and earlier.client_request_id == request.client_request_id:
            return await lock_booking(database, earlier.id)

    session, activity = await lock_bookable_session(database, request.session_id, now)
    children = await copy_children(database, user_id, request.child_ids)
    replaced_ids = [hold.id for hold in earlier_bookings if hold.session_id == session.id]
    if activity.price_cents and len(earlier_bookings) - len(replaced_ids) >= MAX_HOLD_COUNT:
        raise HoldLimitError(f"an account has at most {MAX_HOLD_COUNT} unpaid holds")
    for hold_id in replaced_ids:
        await replace_hold(database, hold_id, now)

    booking = build_hold(request, session, activity, now)
    booking.user_id, booking.children = user_id, children
    database.add(booking)
    if booking.payment:
        schedule_hold_expiry(database, booking)
    else:
        await confirm_booking(database, booking, now)
    await reserve_seats(database, session.id, booking.qty, now)
    return booking


def build_hold(
    request: NewBooking, session: ActivitySession, activity: Activity, now: datetime
) -> Booking:
    total_cents = compute_total_cents(activity, request.qty)
    if request.expected_total_cents not in (None, total_cents):
        raise PriceChangedError(
            f"expectedTotalCents={request.expected_total_cents} differs from {total_cents}"
        )
    return Booking(
        id=uuid4(),
        session=session,
        activity=activity,
        client_request_id=request.client_request_id,
        status=BookingStatus.PENDING,
        qty=request.qty,
        total_cents=total_cents,
        currency=activity.currency,
        phone=request.phone,
        note=request.note,
        created_at=now,
        hold_expires_at=min(now + HOLD_DURATION, session.starts_at),
        payment=Payment(status=PaymentStatus.AWAITING_APPROVAL) if total_cents else None,
        refund=None,
    )


async def replace_hold(database: AsyncSession, hold_id: UUID, now: datetime) -> None:
    hold = await lock_booking(database, hold_id)
    # A hold that was confirmed a moment ago is refused too, or the family would pay twice.
    if hold.has_unresolved_capture or hold.status is BookingStatus.CONFIRMED:
        raise PaymentInProgressError(f"booking_id={hold_id} is being paid for")
    await fail_booking(database, hold, FailureReason.REPLACED, now)


async def copy_children(
    database: AsyncSession, user_id: UUID, child_ids: list[UUID]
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
