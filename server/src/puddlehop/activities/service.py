"""Reading activities: published ones for everyone, the others for whoever manages them."""

from uuid import UUID

from sqlalchemy import Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from puddlehop.accounts.models import User
from puddlehop.activities.cards import CardContext, load_activity_cards, load_preview_card
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.activities.schemas import ActivityCard, ActivityDetail
from puddlehop.errors import ConflictError, NotFoundError
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_photo_url
from puddlehop.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from puddlehop.providers.service import can_manage_provider
from puddlehop.schemas import RequestModel


class ActivityNotFoundError(NotFoundError):
    code = "activity_not_found"

    def __init__(self, activity_id: UUID) -> None:
        super().__init__(f"activity_id={activity_id} does not exist or is not published")


class ActivityNotBookableError(ConflictError):
    code = "activity_not_bookable"


class TitlePosition(RequestModel):
    title: str
    id: UUID


def select_activity(activity_id: UUID) -> Select[Activity]:
    """Select the activity with its provider loaded."""
    return (
        select(Activity)
        .options(joinedload(Activity.provider, innerjoin=True))
        .where(Activity.id == activity_id)
    )


def is_visible_to(activity: Activity, viewer: User | None) -> bool:
    if activity.status is ActivityStatus.PUBLISHED:
        return True
    return viewer is not None and can_manage_provider(viewer, activity.provider)


async def get_visible_activity(
    database: AsyncSession, activity_id: UUID, viewer: User | None
) -> Activity:
    activity = await database.scalar(select_activity(activity_id))
    if activity is None or not is_visible_to(activity, viewer):
        raise ActivityNotFoundError(activity_id)
    return activity


async def get_published_activity(database: AsyncSession, activity_id: UUID) -> Activity:
    """Return the activity with its provider loaded, or raise ActivityNotFoundError."""
    return await get_visible_activity(database, activity_id, viewer=None)


async def get_activity_detail(
    database: AsyncSession, activity_id: UUID, context: CardContext, viewer: User | None = None
) -> ActivityDetail:
    activity = await get_visible_activity(database, activity_id, viewer)
    card = await load_preview_card(database, activity_id, context)
    if card is None:
        raise ActivityNotFoundError(activity_id)
    return ActivityDetail(
        **dict(card),
        status=activity.status,
        provider_id=activity.provider_id,
        provider=activity.provider,
        is_bookable=activity.is_bookable,
        description=activity.description,
        ticket_covers=activity.ticket_covers,
        address=activity.address,
        time_zone=activity.venue_zone.key,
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
