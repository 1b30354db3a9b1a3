"""A provider's message to the families on a session. No family learns of another."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.bookings.enums import BookingStatus
from puddlehop.bookings.models import Booking
from puddlehop.errors import ConflictError
from puddlehop.messaging.conditions import build_other_user_id
from puddlehop.messaging.conversations import create_missing_conversations
from puddlehop.messaging.models import Conversation
from puddlehop.messaging.schemas import NewMessage
from puddlehop.messaging.sending import (
    LOCK_CONVERSATIONS,
    STORE_MESSAGE,
    build_store_parameters,
    check_attachment,
)
from puddlehop.publishing.access import get_managed_activity, get_session
from puddlehop.rate_limits.service import RateLimit

SESSION_MESSAGE_LIMIT = RateLimit(
    "messages to a session", 100, timedelta(hours=1), "too_many_session_messages"
)


class NoBookedFamilyError(ConflictError):
    code = "no_booked_families"


async def list_family_ids(database: AsyncSession, sender_id: UUID, session_id: UUID) -> set[UUID]:
    query = (
        select(User.id)
        .join(Booking, Booking.user_id == User.id)
        .where(Booking.session_id == session_id, Booking.status == BookingStatus.CONFIRMED)
        .where(User.id != sender_id)
        .with_for_update(of=User, read=True, key_share=True)
    )
    return set(await database.scalars(query))


async def send_session_message(
    database: AsyncSession,
    sender: User,
    session_id: UUID,
    message: NewMessage,
    now: datetime,
) -> None:
    session = await get_session(database, session_id)
    await get_managed_activity(session.activity_id, sender, database)
    await check_attachment(database, message)
    await SESSION_MESSAGE_LIMIT.consume(database, sender.id, now)
    family_ids = await list_family_ids(database, sender.id, session_id)
    if not family_ids:
        raise NoBookedFamilyError(f"session_id={session_id} has no confirmed booking")

    await create_missing_conversations(database, sender.id, family_ids)
    conversations = await database.execute(
        LOCK_CONVERSATIONS.where(build_other_user_id(sender.id).in_(family_ids)).order_by(
            Conversation.id
        ),
        {"sender_id": sender.id},
    )
    # A family that cannot be reached is skipped silently, so that a block is not announced.
    if parameters := [
        build_store_parameters(sender.id, recipient_id, conversation_id, message, now)
        for conversation_id, recipient_id in conversations
        if recipient_id is not None
    ]:
        await database.execute(STORE_MESSAGE, parameters)
