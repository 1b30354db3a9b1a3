"""A user's conversations and their unread counts."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from puddlehop.accounts.models import User
from puddlehop.accounts.users import build_public_user
from puddlehop.activities.cards import CardContext
from puddlehop.blocks.conditions import build_has_blocked_condition
from puddlehop.messaging.conditions import build_member_condition, build_other_user_id
from puddlehop.messaging.errors import ConversationNotFoundError
from puddlehop.messaging.models import Conversation, Message
from puddlehop.messaging.schemas import ConversationSummary
from puddlehop.messaging.threads import check_conversation_member, load_message_details
from puddlehop.pagination import PAGE_SIZE, Page, TimePosition, decode_cursor, split_page
from puddlehop.plans.models import Plan, PlanMember
from puddlehop.providers.models import Provider

OtherPlanMember = aliased(PlanMember)


def select_unread_count(user_id: UUID) -> Select[int]:
    return select(func.count()).where(Message.recipient_id == user_id, ~Message.is_read)


def select_started_conversation_ids(user_id: UUID) -> Select[UUID]:
    return select(Conversation.id).where(
        build_member_condition(user_id), Conversation.last_message_at.is_not(None)
    )


def select_conversations(user_id: UUID) -> Select[*tuple[Any, ...]]:
    unread_count = (
        select_unread_count(user_id)
        .where(Message.conversation_id == Conversation.id)
        .correlate(Conversation)
    )
    shared_plan_title = (
        select(Plan.title)
        .join(PlanMember, (PlanMember.plan_id == Plan.id) & (PlanMember.user_id == user_id))
        .join(OtherPlanMember, OtherPlanMember.plan_id == Plan.id)
        .where(OtherPlanMember.user_id == User.id)
        .order_by(Plan.created_at.desc(), Plan.id)
        .limit(1)
        .correlate(User)
    )
    is_last_message = (Message.conversation_id == Conversation.id) & (
        Message.sequence_number == Conversation.last_sequence_number
    )
    return (
        select(
            Conversation,
            User,
            Message,
            Provider.name.label("provider_name"),
            unread_count.label("unread_count"),
            shared_plan_title.label("shared_plan_title"),
            build_has_blocked_condition(user_id, User.id).label("is_blocked"),
        )
        .select_from(Conversation)
        .outerjoin(User, User.id == build_other_user_id(user_id))
        .outerjoin(Provider, Provider.owner_id == User.id)
        .outerjoin(Message, is_last_message)
        .where(build_member_condition(user_id))
    )


async def load_summaries(
    database: AsyncSession, rows: Sequence[Row[*tuple[Any, ...]]], context: CardContext
) -> list[ConversationSummary]:
    messages = [row.Message for row in rows if row.Message]
    last_messages = {
        message.conversation_id: message
        for message in await load_message_details(database, messages, context)
    }
    return [
        ConversationSummary(
            **row._asdict(),
            id=row.Conversation.id,
            member_ids=row.Conversation.member_ids,
            other_user=build_public_user(row.User, context.public_url) if row.User else None,
            last_message=last_messages.get(row.Conversation.id),
            last_message_at=row.Conversation.last_message_at,
        )
        for row in rows
    ]


async def get_conversation(
    database: AsyncSession, user_id: UUID, conversation_id: UUID, context: CardContext
) -> ConversationSummary:
    query = select_conversations(user_id).where(Conversation.id == conversation_id)
    summaries = await load_summaries(database, (await database.execute(query)).all(), context)
    if not summaries:
        raise ConversationNotFoundError(conversation_id)
    return summaries[0]


async def list_conversations(
    database: AsyncSession, user_id: UUID, cursor: str | None, context: CardContext
) -> Page[ConversationSummary]:
    newest_first = (Conversation.last_message_at.desc(), Conversation.id.desc())
    # The page is chosen first, so that only its rows are joined.
    page_ids = (
        select_started_conversation_ids(user_id)
        .where(~build_has_blocked_condition(user_id, build_other_user_id(user_id)))
        .order_by(*newest_first)
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        position = decode_cursor(cursor, TimePosition)
        sort_key = tuple_(Conversation.last_message_at, Conversation.id)
        page_ids = page_ids.where(sort_key < (position.time, position.id))
    query = select_conversations(user_id).where(Conversation.id.in_(page_ids))
    rows, next_cursor = split_page(
        (await database.execute(query.order_by(*newest_first))).all(),
        lambda row: TimePosition(time=row.Conversation.last_message_at, id=row.Conversation.id),
    )
    return Page(items=await load_summaries(database, rows, context), next_cursor=next_cursor)


async def count_unread_messages(database: AsyncSession, user_id: UUID) -> int:
    is_listed = ~build_has_blocked_condition(user_id, Message.sender_id)
    return (await database.scalars(select_unread_count(user_id).where(is_listed))).one()


async def mark_conversation_read(
    database: AsyncSession, user_id: UUID, conversation_id: UUID, sequence_number: int
) -> None:
    await check_conversation_member(database, user_id, conversation_id)
    await database.execute(
        update(Message)
        .where(Message.recipient_id == user_id, Message.conversation_id == conversation_id)
        .where(~Message.is_read, Message.sequence_number <= sequence_number)
        .values(is_read=True)
    )
