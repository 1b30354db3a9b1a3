"""The bookings that deleting an account affects. Their rows stay, as payment records."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.bookings.enums import ACTIVE_STATUSES, BookingStatus, CancellationReason
from puddlehop.bookings.follow_ups import ERASED_DETAILS
from puddlehop.bookings.loading import lock_bookings
from puddlehop.bookings.models import Booking
from puddlehop.bookings.transitions import cancel_locked_bookings
from puddlehop.providers.models import Provider


def select_owned_activity_ids(user_id: UUID) -> Select[UUID]:
    return select(Activity.id).join(Provider).where(Provider.owner_id == user_id)


def select_unused_booking_ids(now: datetime, condition: ColumnElement[bool]) -> Select[UUID]:
    """Select the holds, and the confirmed bookings of sessions that have not started."""
    is_unused = (ActivitySession.starts_at > now) | (Booking.status == BookingStatus.PENDING)
    return (
        select(Booking.id)
        .join(Booking.session)
        .where(condition, Booking.status.in_(ACTIVE_STATUSES), is_unused)
        .correlate(None)
    )


def select_own_booking_ids(user_id: UUID, now: datetime) -> Select[UUID]:
    return select_unused_booking_ids(now, Booking.user_id == user_id)


def select_customer_booking_ids(user_id: UUID, now: datetime) -> Select[UUID]:
    """Select the unused bookings on the sessions of the provider that `user_id` owns."""
    is_on_own_activity = Booking.activity_id.in_(select_owned_activity_ids(user_id))
    return select_unused_booking_ids(now, is_on_own_activity)


async def close_user_bookings(database: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Cancel and refund the unused bookings of the user and of the user's provider."""
    # Keeps new bookings out until the activities are archived.
    await database.execute(
        select_owned_activity_ids(user_id)
        .order_by(Activity.id)
        .with_for_update(key_share=True, of=Activity)
    )
    unused_ids = select_own_booking_ids(user_id, now).union(
        select_customer_booking_ids(user_id, now)
    )
    for booking in await lock_bookings(database, Booking.id.in_(unused_ids)):
        is_own = booking.user_id == user_id
        reason = CancellationReason.ACCOUNT_DELETION if is_own else CancellationReason.PROVIDER
        await cancel_locked_bookings(database, [booking], reason, now)
    await database.execute(update(Booking).where(Booking.user_id == user_id).values(ERASED_DETAILS))
