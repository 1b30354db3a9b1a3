from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import CardContext, load_activity_cards
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.curation.models import BestOfList, Campaign
from puddlehop.curation.schemas import BestOfListDetail, CampaignBanner, CampaignDetail
from puddlehop.errors import NotFoundError
from puddlehop.geo.coordinates import Coordinates, build_distance_km
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_photo_url
from puddlehop.search.dates import DateRange, get_local_date

HOME_LIST_CARD_COUNT = 6
MIN_UTC_OFFSET = timedelta(hours=-12)
MAX_UTC_OFFSET = timedelta(hours=14)


class ListNotFoundError(NotFoundError):
    code = "list_not_found"


class CampaignNotFoundError(NotFoundError):
    code = "campaign_not_found"


async def resolve_visit_dates(database: AsyncSession, context: CardContext) -> DateRange:
    """Return the trip's remaining dates, or today: at the search centre, else anywhere on Earth."""
    if context.center:
        earliest_date = latest_date = await get_local_date(database, context.center, context.now)
    else:
        earliest_date = (context.now + MIN_UTC_OFFSET).date()
        latest_date = (context.now + MAX_UTC_OFFSET).date()
    return DateRange(
        max(earliest_date, context.from_date),
        max(latest_date, context.to_date or context.from_date),
    )


async def is_within_window(
    database: AsyncSession, starts_on: date | None, ends_on: date | None, context: CardContext
) -> bool:
    dates = await resolve_visit_dates(database, context)
    return (starts_on or date.min) <= dates.last and dates.first <= (ends_on or date.max)


async def list_active_campaigns(
    database: AsyncSession, dates: DateRange, public_url: str
) -> list[CampaignBanner]:
    published_count = (
        select(func.count())
        .where(Activity.id == any_(Campaign.activity_ids))
        .where(Activity.status == ActivityStatus.PUBLISHED)
        .correlate(Campaign)
        .scalar_subquery()
    )
    rows = await database.execute(
        select(Campaign, published_count)
        .where(Campaign.starts_on <= dates.last, Campaign.ends_on >= dates.first)
        .order_by(Campaign.starts_on.desc(), Campaign.id)
    )
    return [build_banner(campaign, count, public_url) for campaign, count in rows]


async def get_campaign(
    database: AsyncSession, campaign_id: UUID, context: CardContext
) -> CampaignDetail:
    campaign = await database.get(Campaign, campaign_id)
    if campaign is None or not await is_within_window(
        database, campaign.starts_on, campaign.ends_on, context
    ):
        raise CampaignNotFoundError(f"campaign_id={campaign_id} does not exist or is not running")
    cards = await load_activity_cards(database, campaign.activity_ids, context)
    return CampaignDetail(
        **dict(build_banner(campaign, len(cards), context.public_url)),
        activities=sorted(cards, key=lambda card: card.distance_km or 0),
    )


def build_banner(campaign: Campaign, activity_count: int, public_url: str) -> CampaignBanner:
    return CampaignBanner(
        id=campaign.id,
        title=campaign.title,
        description=campaign.description,
        image_url=build_photo_url(public_url, campaign.photo_id, PhotoSize.FULL),
        starts_on=campaign.starts_on,
        ends_on=campaign.ends_on,
        activity_count=activity_count,
    )


async def list_regional_lists(
    database: AsyncSession, center: Coordinates, dates: DateRange, context: CardContext
) -> list[BestOfListDetail]:
    """Return the lists that cover `center` on `dates`, nearest first, each with its first cards."""
    distance_km = build_distance_km(center, BestOfList.region_lat, BestOfList.region_lng)
    result = await database.scalars(
        select(BestOfList)
        .where(
            distance_km <= BestOfList.radius_km,
            func.coalesce(BestOfList.starts_on, dates.last) <= dates.last,
            func.coalesce(BestOfList.ends_on, dates.first) >= dates.first,
        )
        .order_by(distance_km, BestOfList.title, BestOfList.id)
    )
    return [
        detail.model_copy(update={"activities": detail.activities[:HOME_LIST_CARD_COUNT]})
        for detail in await build_list_details(database, list(result), context)
        if detail.activities
    ]


async def get_best_of_list(
    database: AsyncSession, list_id: UUID, context: CardContext
) -> BestOfListDetail:
    best_of_list = await database.get(BestOfList, list_id)
    if best_of_list is None or not await is_within_window(
        database, best_of_list.starts_on, best_of_list.ends_on, context
    ):
        raise ListNotFoundError(f"list_id={list_id} does not exist or is outside its window")
    [detail] = await build_list_details(database, [best_of_list], context)
    return detail


async def build_list_details(
    database: AsyncSession, best_of_lists: list[BestOfList], context: CardContext
) -> list[BestOfListDetail]:
    all_ids = [activity_id for each in best_of_lists for activity_id in each.activity_ids]
    cards_by_id = {card.id: card for card in await load_activity_cards(database, all_ids, context)}
    details = []
    for best_of_list in best_of_lists:
        cards = [cards_by_id[key] for key in best_of_list.activity_ids if key in cards_by_id]
        details.append(
            BestOfListDetail(
                id=best_of_list.id,
                title=best_of_list.title,
                description=best_of_list.description,
                activity_count=len(cards),
                activities=cards,
            )
        )
    return details
