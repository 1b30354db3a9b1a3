"""Reading published activities."""

from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from puddlehop.activities.cards import CardContext, load_activity_cards
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.activities.schemas import ActivityCard, ActivityDetail
from puddlehop.errors import NotFoundError
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_photo_url
from puddlehop.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from puddlehop.schemas import RequestModel


class ActivityNotFoundError(NotFoundError):
    code = "activity_not_found"

    def __init__(self, activity_id: UUID) -> None:
        super().__init__(f"activity_id={activity_id} does not exist or is not published")


class TitlePosition(RequestModel):
    title: str
    id: UUID


async def get_published_activity(database: AsyncSession, activity_id: UUID) -> Activity:
    """Return the activity with its provider loaded, or raise ActivityNotFoundError."""
    activity = await database.scalar(
        select(Activity)
        .options(joinedload(Activity.provider, innerjoin=True))
        .where(Activity.id == activity_id, Activity.status == ActivityStatus.PUBLISHED)
    )
    if activity is None:
        raise ActivityNotFoundError(activity_id)
    return activity


async def get_activity_detail(
    database: AsyncSession, activity_id: UUID, context: CardContext
) -> ActivityDetail:
    activity = await get_published_activity(database, activity_id)
    cards = await load_activity_cards(database, [activity_id], context)
    if not cards:
        raise ActivityNotFoundError(activity_id)
    return ActivityDetail(
        **dict(cards[0]),
        status=activity.status,
        provider_id=activity.provider_id,
        provider=activity.provider,
        description=activity.description,
        address=activity.address,
        time_zone=activity.time_zone,
        url=activity.url,
        photo_urls=[
            build_photo_url(context.public_url, photo_id, PhotoSize.FULL)
            for photo_id in activity.photo_ids
        ],
        opening_hours=activity.opening_hours,
        created_at=activity.created_at,
    )


async def list_provider_activities(
    database: AsyncSession, provider_id: UUID, cursor: str | None, context: CardContext
) -> Page[ActivityCard]:
    query = (
        select(Activity.title, Activity.id)
        .where(Activity.provider_id == provider_id, Activity.status == ActivityStatus.PUBLISHED)
        .order_by(Activity.title, Activity.id)
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        position = decode_cursor(cursor, TitlePosition)
        query = query.where(tuple_(Activity.title, Activity.id) > (position.title, position.id))
    rows, next_cursor = split_page(
        (await database.execute(query)).all(),
        lambda row: TitlePosition(title=row.title, id=row.id),
    )
    cards = await load_activity_cards(database, [row.id for row in rows], context)
    return Page(items=cards, next_cursor=next_cursor)
