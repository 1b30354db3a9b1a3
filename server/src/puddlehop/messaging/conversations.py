"""Starting a conversation."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.activities.models import Activity
from puddlehop.blocks.service import get_other_user
from puddlehop.bookings.models import Booking
from puddlehop.messaging.conditions import build_reachable_condition
from puddlehop.messaging.errors import RecipientUnavailableError
from puddlehop.messaging.models import Conversation
from puddlehop.providers.models import Provider
from puddlehop.rate_limits.service import RateLimit

NEW_CONVERSATION_LIMIT = RateLimit(
    "starting conversations", 20, timedelta(days=1), "too_many_conversations"
)


def build_pair_columns(user_id: UUID, other_user_id: UUID) -> dict[str, UUID]:
    first_user_id, second_user_id = sorted([user_id, other_user_id])
    return {"first_user_id": first_user_id, "second_user_id": second_user_id}


async def create_missing_conversations(
    database: AsyncSession, user_id: UUID, other_user_ids: Collection[UUID]
) -> int:
    """Give `user_id` a conversation with each of `other_user_ids`, and return how many are new."""
    created_ids = await database.scalars(
        insert(Conversation).on_conflict_do_nothing().returning(Conversation.id),
        [build_pair_columns(user_id, other_user_id) for other_user_id in sorted(other_user_ids)],
    )
    return len(created_ids.all())


async def is_customer(database: AsyncSession, owner_id: UUID, user_id: UUID) -> bool:
    """Return whether `user_id` has ever had a confirmed booking with `owner_id`'s provider."""
    booking_ids = (
        select(Booking.id)
        .join(Booking.activity)
        .join(Activity.provider)
        .where(Booking.user_id == user_id, Booking.confirmed_at.is_not(None))
        .where(Provider.owner_id == owner_id)
    )
    return await database.scalar(booking_ids.limit(1)) is not None


async def start_conversation(
    database: AsyncSession, user_id: UUID, other_user_id: UUID, now: datetime
) -> UUID:
    """Return the id of the two users' conversation, which is created if they have none."""
    await get_other_user(database, user_id, other_user_id)
    if not await database.scalar(
        select(build_reachable_condition(user_id)).where(User.id == other_user_id)
    ):
        raise RecipientUnavailableError
    is_new = await create_missing_conversations(database, user_id, [other_user_id])
    if is_new and not await is_customer(database, user_id, other_user_id):
        await NEW_CONVERSATION_LIMIT.consume(database, user_id, now)
    conversation_ids = await database.scalars(
        select(Conversation.id).filter_by(**build_pair_columns(user_id, other_user_id))
    )
    return conversation_ids.one()
