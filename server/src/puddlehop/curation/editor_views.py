"""Best-of lists and campaigns as editors see them: inside or outside their windows."""

from collections.abc import Sequence
from datetime import UTC, date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import CardContext, build_cover_url, load_activity_cards
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.activities.service import TitlePosition
from puddlehop.curation.editor_schemas import (
    EditorCampaign,
    EditorCampaignDetail,
    EditorList,
    EditorListDetail,
    WindowState,
)
from puddlehop.curation.models import BestOfList, Campaign
from puddlehop.geo.coordinates import Coordinates
from puddlehop.geo.nearest import find_nearest_cities
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_photo_url
from puddlehop.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from puddlehop.schemas import RequestModel
from puddlehop.search.dates import get_local_date


class CampaignPosition(RequestModel):
    ends_on: date
    id: UUID


def get_window_state(collection: BestOfList | Campaign, today: date) -> WindowState:
    if collection.starts_on and today < collection.starts_on:
        return WindowState.SCHEDULED
    if collection.ends_on and today > collection.ends_on:
        return WindowState.ENDED
    return WindowState.LIVE


async def load_editor_lists(
    database: AsyncSession, best_of_lists: Sequence[BestOfList], context: CardContext
) -> list[EditorList]:
    regions = [Coordinates(each.region_lat, each.region_lng) for each in best_of_lists]
    cities = await find_nearest_cities(database, regions)
    rows = await database.execute(
        select(Activity.id, Activity.photo_ids[1]).where(
            Activity.id.in_({key for each in best_of_lists for key in each.activity_ids}),
            Activity.status == ActivityStatus.PUBLISHED,
        )
    )
    cover_ids = dict(rows.all())
    return [
        EditorList(
            id=each.id,
            title=each.title,
            description=each.description,
            state=get_window_state(each, context.now.astimezone(ZoneInfo(city.time_zone)).date()),
            activity_ids=each.activity_ids,
            region_lat=each.region_lat,
            region_lng=each.region_lng,
            region_label=city.label,
            radius_km=each.radius_km,
            starts_on=each.starts_on,
            ends_on=each.ends_on,
            cover_url=build_cover_url(
                context.public_url,
                next((cover_ids[key] for key in each.activity_ids if key in cover_ids), None),
            ),
        )
        for each, city in zip(best_of_lists, cities, strict=True)
    ]


async def load_list_detail(
    database: AsyncSession, best_of_list: BestOfList, context: CardContext
) -> EditorListDetail:
    [summary] = await load_editor_lists(database, [best_of_list], context)
    cards = await load_activity_cards(database, best_of_list.activity_ids, context)
    return EditorListDetail(**dict(summary), activities=cards)


async def list_best_of_lists(
    database: AsyncSession, cursor: str | None, context: CardContext
) -> Page[EditorList]:
    query = select(BestOfList).order_by(BestOfList.title, BestOfList.id).limit(PAGE_SIZE + 1)
    if cursor:
        position = decode_cursor(cursor, TitlePosition)
        query = query.where(tuple_(BestOfList.title, BestOfList.id) > (position.title, position.id))
    rows, next_cursor = split_page(
        (await database.scalars(query)).all(), lambda row: TitlePosition(title=row.title, id=row.id)
    )
    return Page(items=await load_editor_lists(database, rows, context), next_cursor=next_cursor)


async def load_editor_campaigns(
    database: AsyncSession, campaigns: Sequence[Campaign], context: CardContext
) -> list[EditorCampaign]:
    if context.center:
        today = await get_local_date(database, context.center, context.now)
    else:
        today = context.now.astimezone(UTC).date()
    return [
        EditorCampaign(
            id=campaign.id,
            title=campaign.title,
            description=campaign.description,
            state=get_window_state(campaign, today),
            activity_ids=campaign.activity_ids,
            image_url=build_photo_url(context.public_url, campaign.photo_id, PhotoSize.FULL),
            starts_on=campaign.starts_on,
            ends_on=campaign.ends_on,
        )
        for campaign in campaigns
    ]


async def load_campaign_detail(
    database: AsyncSession, campaign: Campaign, context: CardContext
) -> EditorCampaignDetail:
    [summary] = await load_editor_campaigns(database, [campaign], context)
    cards = await load_activity_cards(database, campaign.activity_ids, context)
    return EditorCampaignDetail(**dict(summary), activities=cards)


async def list_campaigns(
    database: AsyncSession, cursor: str | None, context: CardContext
) -> Page[EditorCampaign]:
    query = select(Campaign).order_by(Campaign.ends_on.desc(), Campaign.id.desc())
    if cursor:
        position = decode_cursor(cursor, CampaignPosition)
        query = query.where(tuple_(Campaign.ends_on, Campaign.id) < (position.ends_on, position.id))
    rows, next_cursor = split_page(
        (await database.scalars(query.limit(PAGE_SIZE + 1))).all(),
        lambda row: CampaignPosition(ends_on=row.ends_on, id=row.id),
    )
    return Page(items=await load_editor_campaigns(database, rows, context), next_cursor=next_cursor)
