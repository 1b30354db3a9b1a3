"""Whether a session can be booked, and on what terms."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.service import ActivityNotBookableError
from puddlehop.activities.tickets import compute_total_cents
from puddlehop.bookings.enums import BookingStatus
from puddlehop.bookings.errors import SessionNotBookableError
from puddlehop.bookings.models import MAX_QTY, Booking
from puddlehop.bookings.schemas import BookingQuote, TicketOption
from puddlehop.bookings.seats import count_available_seats
from puddlehop.errors import NotFoundError

HOLD_DURATION = timedelta(minutes=15)

IS_REQUESTED_SESSION = ActivitySession.id == bindparam("session_id")
SESSION_BY_ID = (
    select(ActivitySession).where(IS_REQUESTED_SESSION).execution_options(populate_existing=True)
)
LOCKED_ACTIVITY = (
    select(Activity)
    .join(ActivitySession, ActivitySession.activity_id == Activity.id)
    .where(IS_REQUESTED_SESSION)
    .options(joinedload(Activity.provider, innerjoin=True))
    .with_for_update(read=True, of=Activity)
    .execution_options(populate_existing=True)
)


async def lock_bookable_session(
    database: AsyncSession, session_id: UUID, now: datetime
) -> tuple[ActivitySession, Activity]:
    """Take the shared lock on the session's activity. The session's own row stays unlocked."""
    activity = await database.scalar(LOCKED_ACTIVITY, {"session_id": session_id})
    # Read after the lock, so that it has the times of an edit that the lock waited for.
    session = await database.scalar(SESSION_BY_ID, {"session_id": session_id})
    if activity is None or session is None:
        raise NotFoundError(f"session_id={session_id} does not exist")
    if not activity.is_bookable:
        raise ActivityNotBookableError(f"activity_id={activity.id} takes no bookings")
    if session.cancelled_at is not None or session.starts_at <= now:
        raise SessionNotBookableError(f"session_id={session_id} is cancelled or has started")
    return session, activity


async def build_quote(
    database: AsyncSession, user_id: UUID, session_id: UUID, now: datetime
) -> BookingQuote:
    session, activity = await lock_bookable_session(database, session_id, now)
    # A new hold replaces the caller's own, so those seats are available to the caller.
    own_seat_count = await database.scalar(
        select(func.sum(Booking.qty)).where(
            Booking.user_id == user_id,
            Booking.session_id == session_id,
            Booking.status == BookingStatus.PENDING,
        )
    )
    max_qty = min(MAX_QTY, await count_available_seats(database, session, own_seat_count or 0))
    return BookingQuote(
        price_cents=activity.price_cents,
        currency=activity.currency,
        options=[
            TicketOption(qty=qty, total_cents=compute_total_cents(activity, qty))
            for qty in range(1, max_qty + 1)
        ],
        cancellable_until=session.starts_at.astimezone(activity.venue_zone),
        hold_minutes=HOLD_DURATION // timedelta(minutes=1),
    )
