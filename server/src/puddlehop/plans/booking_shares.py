"""Who has booked a proposal. Only consent is stored; each read looks the bookings up."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import ActivitySession
from puddlehop.blocks.conditions import UserId, build_block_condition
from puddlehop.bookings.enums import BookingStatus
from puddlehop.bookings.listeners import register_booking_listener
from puddlehop.bookings.models import Booking
from puddlehop.events import PlanChanged, publish_event
from puddlehop.plans.access import get_plan_item, lock_plan
from puddlehop.plans.models import PlanBookingShare, PlanItem

SHARING_PLAN_IDS = (
    select(PlanBookingShare.plan_id)
    .join(PlanItem, PlanItem.id == PlanBookingShare.item_id)
    .join(Booking, Booking.user_id == PlanBookingShare.user_id)
    .where(Booking.activity_id == PlanItem.activity_id)
    .where(Booking.id.in_(bindparam("booking_ids")))
    .distinct()
)


@dataclass
class BookingStates:
    """What one member may know about the bookings of a plan's proposals."""

    own_booked_item_ids: set[UUID]
    own_shared_item_ids: set[UUID] = field(default_factory=set)
    booked_member_ids: dict[UUID, list[UUID]] = field(default_factory=dict)


def build_has_booked_condition(user_id: UserId) -> ColumnElement[bool]:
    """Match a `PlanItem` whose session is booked. Without one, any later session counts."""
    is_proposed_session = (ActivitySession.id == PlanItem.session_id) | (
        PlanItem.session_id.is_(None) & (ActivitySession.ends_at > PlanItem.created_at)
    )
    return (
        select(Booking.id)
        .join(Booking.session)
        .where(Booking.user_id == user_id, Booking.status == BookingStatus.CONFIRMED)
        .where(Booking.activity_id == PlanItem.activity_id, is_proposed_session)
        .exists()
    )


async def load_booking_states(
    database: AsyncSession, plan_id: UUID, viewer_id: UUID
) -> BookingStates:
    own_booked_item_ids = await database.scalars(
        select(PlanItem.id).filter_by(plan_id=plan_id).where(build_has_booked_condition(viewer_id))
    )
    states = BookingStates(set(own_booked_item_ids))
    shares = await database.execute(
        select(
            PlanItem.id,
            PlanBookingShare.user_id,
            build_has_booked_condition(PlanBookingShare.user_id),
        )
        .join(PlanBookingShare)
        .where(PlanBookingShare.plan_id == plan_id)
        .where(~build_block_condition(viewer_id, PlanBookingShare.user_id))
        .order_by(PlanBookingShare.user_id)
    )
    for item_id, user_id, has_booked in shares:
        if user_id == viewer_id:
            states.own_shared_item_ids.add(item_id)
        if has_booked:
            states.booked_member_ids.setdefault(item_id, []).append(user_id)
    return states


@register_booking_listener
async def publish_plan_changes(database: AsyncSession, bookings: Sequence[Booking]) -> None:
    """Update the plans in which a booking's user shares a proposal of its activity."""
    parameters = {"booking_ids": [booking.id for booking in bookings]}
    for plan_id in await database.scalars(SHARING_PLAN_IDS, parameters):
        await publish_event(database, PlanChanged(plan_id=plan_id))


async def set_booking_share(
    database: AsyncSession, user_id: UUID, plan_id: UUID, item_id: UUID, is_shared: bool
) -> None:
    item = await get_plan_item(database, await lock_plan(database, user_id, plan_id), item_id)
    share = {"item_id": item.id, "user_id": user_id, "plan_id": plan_id}
    await database.execute(
        insert(PlanBookingShare).values(share).on_conflict_do_nothing()
        if is_shared
        else delete(PlanBookingShare).filter_by(**share)
    )
    await publish_event(database, PlanChanged(plan_id=plan_id))
