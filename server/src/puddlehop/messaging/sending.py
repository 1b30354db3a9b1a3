"""Storing a message.

A sender holds the conversation's row lock until it commits, so sequence numbers become visible in
order and a reader that asks for "everything after n" cannot miss one.
"""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Uuid, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.activities.service import get_published_activity
from puddlehop.events import EVENT_CHANNEL, MessageStored
from puddlehop.messaging.conditions import (
    build_member_condition,
    build_other_user_id,
    build_reachable_condition,
)
from puddlehop.messaging.errors import ConversationNotFoundError, RecipientUnavailableError
from puddlehop.messaging.models import Conversation
from puddlehop.messaging.pushes import PUSH_DELAY, MessagePushPayload, message_push_job
from puddlehop.messaging.schemas import NewMessage

SENDER_ID = bindparam("sender_id", type_=Uuid)
# The recipient is locked before the conversation, in the same order as account deletion.
REACHABLE_RECIPIENT_ID = (
    select(User.id)
    .where(User.id == build_other_user_id(SENDER_ID), build_reachable_condition(SENDER_ID))
    .with_for_update(read=True, key_share=True)
    .correlate(Conversation)
    .label("recipient_id")
)
LOCK_CONVERSATIONS = (
    select(Conversation.id, REACHABLE_RECIPIENT_ID)
    .where(build_member_condition(SENDER_ID))
    .with_for_update(of=Conversation, key_share=True)
)
LOCK_CONVERSATION = LOCK_CONVERSATIONS.where(Conversation.id == bindparam("conversation_id"))

# One round trip for four writes. A repeated client_message_id matches no row and writes nothing.
STORE_MESSAGE = text("""
    WITH conversation AS (
        UPDATE conversations
        SET last_sequence_number = last_sequence_number + 1, last_message_at = :now
        WHERE id = :conversation_id AND NOT EXISTS (
            SELECT FROM messages
            WHERE conversation_id = :conversation_id
                AND sender_id = :sender_id AND client_message_id = :client_message_id
        )
        RETURNING last_sequence_number
    ), push_job AS (
        INSERT INTO jobs (name, payload, run_at, attempt_count)
        SELECT :job_name, :job_payload, :push_at, 0 FROM conversation
        RETURNING id
    ), message AS (
        INSERT INTO messages (
            id, conversation_id, sequence_number, sender_id, recipient_id,
            client_message_id, text, activity_id, sent_at, push_job_id
        )
        SELECT
            :message_id, :conversation_id, last_sequence_number, :sender_id, :recipient_id,
            :client_message_id, :text, :activity_id, :now, push_job.id
        FROM conversation, push_job
        RETURNING id
    )
    SELECT id, pg_notify(:channel, :event) FROM message
""")


def build_store_parameters(
    sender_id: UUID, recipient_id: UUID, conversation_id: UUID, message: NewMessage, now: datetime
) -> dict[str, Any]:
    message_id = uuid4()
    event = MessageStored(message_id=message_id, sender_id=sender_id, recipient_id=recipient_id)
    return {
        "message_id": message_id,
        "conversation_id": conversation_id,
        "sender_id": sender_id,
        "recipient_id": recipient_id,
        "client_message_id": message.client_message_id,
        "text": message.text,
        "activity_id": message.activity_id,
        "now": now,
        "job_name": message_push_job.name,
        "job_payload": MessagePushPayload(message_id=message_id).model_dump_json(),
        "push_at": now + PUSH_DELAY,
        "channel": EVENT_CHANNEL,
        "event": event.model_dump_json(),
    }


async def check_attachment(database: AsyncSession, message: NewMessage) -> None:
    if message.activity_id is not None:
        await get_published_activity(database, message.activity_id)


async def send_message(
    database: AsyncSession,
    sender_id: UUID,
    conversation_id: UUID,
    message: NewMessage,
    now: datetime,
) -> bool:
    """Store and publish `message`. Return False if its `client_message_id` is already stored."""
    await check_attachment(database, message)
    rows = await database.execute(
        LOCK_CONVERSATION, {"sender_id": sender_id, "conversation_id": conversation_id}
    )
    conversation = rows.one_or_none()
    if conversation is None:
        raise ConversationNotFoundError(conversation_id)
    if conversation.recipient_id is None:
        raise RecipientUnavailableError
    parameters = build_store_parameters(
        sender_id, conversation.recipient_id, conversation_id, message, now
    )
    return await database.scalar(STORE_MESSAGE, parameters) is not None
