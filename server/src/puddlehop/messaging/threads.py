"""Reading the messages of a conversation."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import CardContext, load_activity_cards
from puddlehop.messaging.conditions import build_member_condition
from puddlehop.messaging.errors import ConversationNotFoundError
from puddlehop.messaging.models import Conversation, Message
from puddlehop.messaging.schemas import MessageDetail, MissedMessages, SequenceNumber
from puddlehop.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from puddlehop.schemas import RequestModel

MISSED_MESSAGE_PAGE_SIZE = 100


class MessagePosition(RequestModel):
    sequence_number: SequenceNumber


async def check_conversation_member(
    database: AsyncSession, user_id: UUID, conversation_id: UUID
) -> None:
    is_member = exists().where(Conversation.id == conversation_id, build_member_condition(user_id))
    if not await database.scalar(select(is_member)):
        raise ConversationNotFoundError(conversation_id)


async def load_message_details(
    database: AsyncSession,
    messages: Sequence[Message | Row[*tuple[Any, ...]]],
    context: CardContext,
) -> list[MessageDetail]:
    details = [MessageDetail.model_validate(message) for message in messages]
    activity_ids = list({detail.activity_id for detail in details if detail.activity_id})
    cards = {card.id: card for card in await load_activity_cards(database, activity_ids, context)}
    for detail in details:
        if detail.activity_id:
            detail.activity = cards.get(detail.activity_id)
    return details


async def list_messages(
    database: AsyncSession,
    user_id: UUID,
    conversation_id: UUID,
    cursor: str | None,
    context: CardContext,
) -> Page[MessageDetail]:
    await check_conversation_member(database, user_id, conversation_id)
    query = (
        select(Message)
        .where(Message.conversation_id == conversation_id)
        .order_by(Message.sequence_number.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        position = decode_cursor(cursor, MessagePosition)
        query = query.where(Message.sequence_number < position.sequence_number)
    messages, next_cursor = split_page(
        (await database.scalars(query)).all(),
        lambda message: MessagePosition(sequence_number=message.sequence_number),
    )
    details = await load_message_details(database, messages, context)
    return Page(items=details, next_cursor=next_cursor)


async def list_missed_messages(
    database: AsyncSession, user_id: UUID, conversation_id: UUID, after: int, context: CardContext
) -> MissedMessages:
    await check_conversation_member(database, user_id, conversation_id)
    query = (
        select(Message)
        .where(Message.conversation_id == conversation_id, Message.sequence_number > after)
        .order_by(Message.sequence_number)
        .limit(MISSED_MESSAGE_PAGE_SIZE + 1)
    )
    messages = (await database.scalars(query)).all()
    return MissedMessages(
        items=await load_message_details(database, messages[:MISSED_MESSAGE_PAGE_SIZE], context),
        has_more=len(messages) > MISSED_MESSAGE_PAGE_SIZE,
    )


async def get_sent_message(
    database: AsyncSession,
    sender_id: UUID,
    conversation_id: UUID,
    client_message_id: UUID,
    context: CardContext,
) -> MessageDetail:
    messages = await database.scalars(
        select(Message).filter_by(
            sender_id=sender_id,
            conversation_id=conversation_id,
            client_message_id=client_message_id,
        )
    )
    [detail] = await load_message_details(database, [messages.one()], context)
    return detail
