"""Saved activities. One that is unpublished stays saved, and is left out until it returns."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import CardContext, load_activity_cards
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.activities.schemas import ActivityCard
from puddlehop.activities.service import get_published_activity
from puddlehop.errors import ConflictError
from puddlehop.pagination import PAGE_SIZE, Page, TimePosition, decode_cursor, split_page
from puddlehop.saved.models import SavedActivity

# Bounds the list of ids, which is not paged.
MAX_SAVED_COUNT = 1000


class SavedLimitError(ConflictError):
    code = "too_many_saved_activities"


def select_saved_ids(user_id: UUID) -> Select[UUID]:
    return (
        select(SavedActivity.activity_id)
        .join(Activity)
        .where(SavedActivity.user_id == user_id, Activity.status == ActivityStatus.PUBLISHED)
    )


async def save_activity(
    database: AsyncSession, user_id: UUID, activity_id: UUID, now: datetime
) -> None:
    await get_published_activity(database, activity_id)
    other_ids = select_saved_ids(user_id).where(SavedActivity.activity_id != activity_id)
    other_count = await database.scalars(select(func.count()).select_from(other_ids.subquery()))
    if other_count.one() >= MAX_SAVED_COUNT:
        raise SavedLimitError(f"an account has at most {MAX_SAVED_COUNT} saved activities")
    await database.execute(
        insert(SavedActivity)
        .values(user_id=user_id, activity_id=activity_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def unsave_activity(database: AsyncSession, user_id: UUID, activity_id: UUID) -> None:
    await database.execute(
        delete(SavedActivity).where(
            SavedActivity.user_id == user_id, SavedActivity.activity_id == activity_id
        )
    )


async def list_saved_ids(database: AsyncSession, user_id: UUID) -> list[UUID]:
    return list(await database.scalars(select_saved_ids(user_id)))


async def list_saved_activities(
    database: AsyncSession, user_id: UUID, cursor: str | None, context: CardContext
) -> Page[ActivityCard]:
    query = (
        select_saved_ids(user_id)
        .add_columns(SavedActivity.created_at)
        .order_by(SavedActivity.created_at.desc(), SavedActivity.activity_id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        position = decode_cursor(cursor, TimePosition)
        sort_key = tuple_(SavedActivity.created_at, SavedActivity.activity_id)
        query = query.where(sort_key < (position.time, position.id))
    rows, next_cursor = split_page(
        (await database.execute(query)).all(),
        lambda row: TimePosition(time=row.created_at, id=row.activity_id),
    )
    cards = await load_activity_cards(database, [row.activity_id for row in rows], context)
    return Page(items=cards, next_cursor=next_cursor)
