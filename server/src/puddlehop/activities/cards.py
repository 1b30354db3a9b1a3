"""Activity cards: the one way in which every list turns activity ids into what it shows."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Date, Row, Uuid, any_, bindparam, case, cast, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.ages import MAX_AGE_MONTHS
from puddlehop.activities.enums import ActivityStatus, Category
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.opening_hours import OpeningPeriod, find_next_opening
from puddlehop.activities.schemas import ActivityCard, Availability, AvailabilityKind
from puddlehop.geo.coordinates import Coordinates, compute_distance_km
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_photo_url


@dataclass(frozen=True)
class CardContext:
    """What a card depends on besides its activity."""

    now: datetime
    public_url: str
    center: Coordinates | None = None
    # A search by date shows the first availability from that venue date on.
    from_date: date = date.min


UPCOMING_SESSIONS = (
    select(ActivitySession.starts_at, ActivitySession.ends_at)
    .where(
        ActivitySession.activity_id == Activity.id,
        ActivitySession.starts_at > bindparam("now"),
        ActivitySession.cancelled_at.is_(None),
        cast(func.timezone(Activity.time_zone, ActivitySession.starts_at), Date)
        >= bindparam("from_date"),
    )
    .correlate(Activity)
)
NEXT_SESSION = (
    UPCOMING_SESSIONS.where(ActivitySession.booked < ActivitySession.capacity)
    .order_by(ActivitySession.starts_at)
    .limit(1)
    .lateral()
)
# Built once: constructing this statement costs about as much as running it.
ANY_STATUS_CARD_QUERY = (
    select(
        Activity.id,
        Activity.title,
        Activity.category,
        Activity.participants,
        Activity.age_min_months,
        Activity.age_max_months,
        Activity.price_cents,
        Activity.currency,
        Activity.setting,
        Activity.amenities,
        Activity.lat,
        Activity.lng,
        Activity.rating_avg,
        Activity.rating_count,
        Activity.time_zone,
        Activity.opening_hours,
        Activity.photo_ids[1].label("photo_id"),
        NEXT_SESSION.c.starts_at,
        NEXT_SESSION.c.ends_at,
        case((NEXT_SESSION.c.starts_at.is_(None), UPCOMING_SESSIONS.exists())).label("is_full"),
    )
    .outerjoin(NEXT_SESSION, true())
    .where(Activity.id == any_(bindparam("activity_ids", type_=ARRAY(Uuid))))
)
CARD_QUERY = ANY_STATUS_CARD_QUERY.where(Activity.status == ActivityStatus.PUBLISHED)
# What the preview of a draft shows in place of the columns that are still null.
PREVIEW_DEFAULTS = {
    "category": Category.PLAYGROUPS,
    "age_min_months": 0,
    "age_max_months": MAX_AGE_MONTHS,
    "lat": 0.0,
    "lng": 0.0,
    "time_zone": "UTC",
}
PREVIEW_CARD_QUERY = ANY_STATUS_CARD_QUERY.with_only_columns(
    *(
        func.coalesce(column, PREVIEW_DEFAULTS[name]).label(name)
        if name in PREVIEW_DEFAULTS
        else column
        for name, column in ANY_STATUS_CARD_QUERY.selected_columns.items()
    ),
    maintain_column_froms=True,
)


async def load_activity_cards(
    database: AsyncSession, activity_ids: Sequence[UUID], context: CardContext
) -> list[ActivityCard]:
    """Return the cards in the order of `activity_ids`, leaving out unpublished activities."""
    if not activity_ids:
        return []
    rows = await database.execute(
        CARD_QUERY,
        {"activity_ids": activity_ids, "now": context.now, "from_date": context.from_date},
    )
    cards = {row.id: build_card(row, context) for row in rows}
    return [cards[activity_id] for activity_id in activity_ids if activity_id in cards]


async def load_preview_card(
    database: AsyncSession, activity_id: UUID, context: CardContext
) -> ActivityCard | None:
    """Return the card of an activity in any status, with `PREVIEW_DEFAULTS` for what it lacks."""
    rows = await database.execute(
        PREVIEW_CARD_QUERY,
        {"activity_ids": [activity_id], "now": context.now, "from_date": context.from_date},
    )
    row = rows.first()
    return build_card(row, context) if row else None


def build_cover_url(public_url: str, photo_id: UUID | None) -> str | None:
    return build_photo_url(public_url, photo_id, PhotoSize.CARD) if photo_id else None


def build_card(row: Row[*tuple[Any, ...]], context: CardContext) -> ActivityCard:
    position = Coordinates(row.lat, row.lng)
    return ActivityCard(
        **row._asdict(),
        age_min=row.age_min_months // 12,
        age_max=row.age_max_months // 12,
        photo_url=build_cover_url(context.public_url, row.photo_id) or "",
        distance_km=compute_distance_km(context.center, position) if context.center else None,
        availability=build_availability(row, context),
    )


def build_availability(row: Row[*tuple[Any, ...]], context: CardContext) -> Availability:
    time_zone = ZoneInfo(row.time_zone)
    if row.starts_at is not None:
        return Availability(
            kind=AvailabilityKind.SESSION,
            starts_at=row.starts_at.astimezone(time_zone),
            ends_at=row.ends_at.astimezone(time_zone),
        )
    if row.is_full:
        return Availability(kind=AvailabilityKind.FULLY_BOOKED)

    periods = [OpeningPeriod.model_validate(period) for period in row.opening_hours]
    opening = find_next_opening(periods, context.now.astimezone(time_zone), context.from_date)
    if opening is None:
        return Availability(kind=AvailabilityKind.NO_DATES)
    opens_at, closes_at = opening
    kind = AvailabilityKind.OPEN_NOW if opens_at <= context.now else AvailabilityKind.OPENS_LATER
    return Availability(kind=kind, starts_at=opens_at, ends_at=closes_at)
