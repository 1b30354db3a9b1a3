from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.activities.dependencies import RequestCardContext
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.messaging import conversations, inbox, sending, session_messages, threads
from puddlehop.messaging.schemas import (
    ConversationSummary,
    MessageDetail,
    MissedMessages,
    NewConversation,
    NewMessage,
    ReadPosition,
    SequenceNumber,
    UnreadTotal,
)
from puddlehop.pagination import Page

router = APIRouter(tags=["messages"])


@router.post("/conversations")
async def start_conversation(
    body: NewConversation, user: CurrentUser, database: Database, context: RequestCardContext
) -> ConversationSummary:
    """Return the caller's conversation with a user, new or existing."""
    conversation_id = await conversations.start_conversation(
        database, user.id, body.user_id, context.now
    )
    return await inbox.get_conversation(database, user.id, conversation_id, context)


@router.get("/conversations")
async def list_conversations(
    user: CurrentUser, database: Database, context: RequestCardContext, cursor: str | None = None
) -> Page[ConversationSummary]:
    """List the conversations that have a message, newest first, without blocked users."""
    return await inbox.list_conversations(database, user.id, cursor, context)


@router.get("/conversations/unread-total")
async def get_unread_total(user: CurrentUser, database: Database) -> UnreadTotal:
    return UnreadTotal(unread_count=await inbox.count_unread_messages(database, user.id))


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    conversation_id: UUID, user: CurrentUser, database: Database, context: RequestCardContext
) -> ConversationSummary:
    return await inbox.get_conversation(database, user.id, conversation_id, context)


@router.post("/conversations/{conversation_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_conversation_read(
    conversation_id: UUID, body: ReadPosition, user: CurrentUser, database: Database
) -> None:
    await inbox.mark_conversation_read(database, user.id, conversation_id, body.sequence_number)


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID,
    user: CurrentUser,
    database: Database,
    context: RequestCardContext,
    cursor: str | None = None,
) -> Page[MessageDetail]:
    """List the messages, newest first."""
    return await threads.list_messages(database, user.id, conversation_id, cursor, context)


@router.get("/conversations/{conversation_id}/missed-messages")
async def list_missed_messages(
    conversation_id: UUID,
    after: SequenceNumber,
    user: CurrentUser,
    database: Database,
    context: RequestCardContext,
) -> MissedMessages:
    """List up to 100 messages whose sequenceNumber is greater than `after`."""
    return await threads.list_missed_messages(database, user.id, conversation_id, after, context)


@router.post("/conversations/{conversation_id}/messages")
async def send_message(
    conversation_id: UUID,
    body: NewMessage,
    user: CurrentUser,
    database: Database,
    context: RequestCardContext,
) -> MessageDetail:
    """Do what the `message.send` frame does, for a screen that needs only the result."""
    await sending.send_message(database, user.id, conversation_id, body, context.now)
    return await threads.get_sent_message(
        database, user.id, conversation_id, body.client_message_id, context
    )


@router.post("/sessions/{session_id}/messages", status_code=HTTPStatus.NO_CONTENT)
async def send_session_message(
    session_id: UUID,
    body: NewMessage,
    user: CurrentUser,
    database: Database,
    now: CurrentTime,
) -> None:
    """As the session's provider, message each booked family in its own conversation."""
    await session_messages.send_session_message(database, user, session_id, body, now)
