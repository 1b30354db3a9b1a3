"""The messages that deleting an account removes."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.messaging.conditions import build_member_condition
from puddlehop.messaging.models import Conversation, Message

IS_IN_CONVERSATION = Message.conversation_id == Conversation.id
LAST_SEQUENCE_NUMBER = select(func.max(Message.sequence_number)).where(IS_IN_CONVERSATION)
LAST_SENT_AT = select(func.max(Message.sent_at)).where(IS_IN_CONVERSATION)


async def delete_sent_messages(database: AsyncSession, user_id: UUID) -> None:
    """Delete what `user_id` wrote, and each of their conversations that this leaves empty."""
    is_member = build_member_condition(user_id)
    await database.execute(delete(Message).where(Message.sender_id == user_id))
    await database.execute(
        delete(Conversation).where(is_member, LAST_SENT_AT.scalar_subquery().is_(None))
    )
    await database.execute(
        update(Conversation)
        .where(is_member)
        .values(
            last_sequence_number=LAST_SEQUENCE_NUMBER.scalar_subquery(),
            last_message_at=LAST_SENT_AT.scalar_subquery(),
        )
    )
