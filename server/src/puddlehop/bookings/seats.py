"""The only statements that change a session's `booked`, and the waitlist's priority over them."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import ActivitySession
from puddlehop.bookings.errors import SessionFullError
from puddlehop.bookings.models import WaitlistEntry
from puddlehop.bookings.offer_scheduling import schedule_offers
from puddlehop.database import get_table

SESSION_TABLE = get_table(ActivitySession)
WAITLIST_TABLE = get_table(WaitlistEntry)

FREE_SEAT_COUNT = SESSION_TABLE.c.capacity - SESSION_TABLE.c.booked
MIN_WAITING_QTY = select(func.min(WAITLIST_TABLE.c.qty)).where(
    WAITLIST_TABLE.c.session_id == bindparam("session_id")
)
ADD_SEATS = (
    update(SESSION_TABLE)
    .where(SESSION_TABLE.c.id == bindparam("session_id"))
    .values(booked=SESSION_TABLE.c.booked + bindparam("seat_count"))
)
# One conditional UPDATE, so concurrent requests cannot oversell. Its view of the waitlist is
# complete: joining needs the activity's exclusive lock, and the caller holds the shared one.
RESERVE_SEATS = ADD_SEATS.where(
    bindparam("seat_count") <= FREE_SEAT_COUNT,
    (MIN_WAITING_QTY.scalar_subquery() <= FREE_SEAT_COUNT).is_not(True),
    SESSION_TABLE.c.cancelled_at.is_(None),
    SESSION_TABLE.c.starts_at > bindparam("now"),
).returning(SESSION_TABLE.c.id)
LOCKED_SESSIONS = (
    select(ActivitySession)
    .where(ActivitySession.id.in_(bindparam("ids")))
    .order_by(ActivitySession.starts_at, ActivitySession.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def reserve_seats(
    database: AsyncSession, session_id: UUID, seat_count: int, now: datetime
) -> None:
    """Add `seat_count` to `booked`, unless a waiting request fits the free seats.

    Call it last: other bookings wait until the commit.
    """
    parameters = {"session_id": session_id, "seat_count": seat_count, "now": now}
    if await database.scalar(RESERVE_SEATS, parameters) is None:
        raise SessionFullError(
            f"session_id={session_id} has fewer than {seat_count} available seats"
        )


async def reserve_offered_seats(database: AsyncSession, session_id: UUID, seat_count: int) -> None:
    """Add `seat_count` to `booked` for the waitlist, which has locked the session."""
    await database.execute(ADD_SEATS, {"session_id": session_id, "seat_count": seat_count})


async def release_seats(database: AsyncSession, session_id: UUID, seat_count: int) -> None:
    await database.execute(ADD_SEATS, {"session_id": session_id, "seat_count": -seat_count})
    await schedule_offers(database, [session_id])


async def count_available_seats(
    database: AsyncSession, session: ActivitySession, released_count: int = 0
) -> int:
    """Return how many seats `reserve_seats` would grant after `released_count` are released."""
    free_count = session.capacity - session.booked + released_count
    min_waiting_qty = await database.scalar(MIN_WAITING_QTY, {"session_id": session.id})
    return 0 if min_waiting_qty and min_waiting_qty <= free_count else free_count


async def lock_sessions(
    database: AsyncSession, session_ids: Collection[UUID]
) -> Sequence[ActivitySession]:
    """Lock and reload the sessions, in the order that every transaction uses."""
    return (await database.scalars(LOCKED_SESSIONS, {"ids": list(session_ids)})).all()
