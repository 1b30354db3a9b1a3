"""Loading bookings with their session, activity, provider, payment and refund.

The lock on a booking also guards its payment and refund. A transaction takes its locks in the
order user, activity, bookings, sessions, which rules out deadlocks.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.bookings.errors import BookingNotFoundError
from puddlehop.bookings.models import BOOKING_TABLE, Booking

BOOKINGS = (
    select(Booking)
    .join(Booking.session)
    .options(
        contains_eager(Booking.session),
        joinedload(Booking.activity, innerjoin=True).joinedload(Activity.provider, innerjoin=True),
        joinedload(Booking.payment),
        joinedload(Booking.refund),
    )
    .execution_options(populate_existing=True)
)
# A statement of its own: one that waits for a lock returns its joined rows as they were before.
LOCKED_IDS = select(Booking.id).with_for_update(key_share=True, of=Booking)
BOOKING_BY_ID = BOOKINGS.where(Booking.id == bindparam("id"))
BOOKINGS_IN_LOCK_ORDER = BOOKINGS.where(Booking.id.in_(bindparam("ids"))).order_by(
    ActivitySession.starts_at, ActivitySession.id, Booking.created_at
)
LOCKED_ID_BY_ID = (
    select(BOOKING_TABLE.c.id)
    .where(BOOKING_TABLE.c.id == bindparam("id"))
    .with_for_update(key_share=True)
)


async def get_booking(
    database: AsyncSession, booking_id: UUID, user_id: UUID | None = None
) -> Booking:
    """Return the booking. With `user_id`, one of another user counts as missing."""
    booking = await database.scalar(BOOKING_BY_ID, {"id": booking_id})
    if booking is None or user_id not in (None, booking.user_id):
        raise BookingNotFoundError(booking_id)
    return booking


async def lock_booking(
    database: AsyncSession, booking_id: UUID, user_id: UUID | None = None
) -> Booking:
    await database.execute(LOCKED_ID_BY_ID, {"id": booking_id})
    return await get_booking(database, booking_id, user_id)


async def lock_bookings(
    database: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Booking]:
    """Lock all matches at once, and return them in the order in which sessions are locked."""
    locked_ids = await database.scalars(
        LOCKED_IDS.join(Booking.session).where(*conditions).order_by(Booking.id)
    )
    return (await database.scalars(BOOKINGS_IN_LOCK_ORDER, {"ids": locked_ids.all()})).all()
