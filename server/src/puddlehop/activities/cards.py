"""Activity cards: the one way in which every list turns activity ids into what it shows."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import lru_cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    Date,
    Label,
    Result,
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    func,
    select,
    true,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.types import NullType

from puddlehop.activities.ages import MAX_AGE_MONTHS, MonthRange
from puddlehop.activities.enums import ActivityStatus, Category
from puddlehop.activities.fit import Family, build_family_fit
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.opening_hours import OpeningPeriod, find_next_opening
from puddlehop.activities.schemas import ActivityCard, Availability, AvailabilityKind
from puddlehop.activities.time_windows import (
    TimeWindow,
    build_session_condition,
    convert_to_venue_time,
)
from puddlehop.geo.coordinates import Coordinates, compute_distance_km
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_photo_url

OPENING_HOURS_CACHE_SIZE = 1024


@dataclass(frozen=True)
class CardContext:
    """What a card depends on besides its activity."""

    now: datetime
    public_url: str
    center: Coordinates | None = None
    # A search by date shows the first availability from that venue date on.
    from_date: date = date.min
    # The end of a trip, which decides the campaigns and lists that show.
    to_date: date | None = None
    # With a window, the card shows the session or opening period in it, on `from_date`.
    window: TimeWindow | None = None
    family: Family | None = None

    def build_parameters(self) -> dict[str, Any]:
        parameters = {"now": self.now, "first_date": self.from_date}
        return parameters | (self.window.build_parameters() if self.window else {})


UPCOMING_SESSIONS = (
    select(ActivitySession.id, ActivitySession.starts_at, ActivitySession.ends_at)
    .where(
        ActivitySession.activity_id == Activity.id,
        ActivitySession.starts_at > bindparam("now"),
        ActivitySession.cancelled_at.is_(None),
        cast(convert_to_venue_time(ActivitySession.starts_at), Date) >= bindparam("first_date"),
    )
    .correlate(Activity)
)


def select_unconverted(column: InstrumentedAttribute[Any]) -> Label[Any]:
    """Leave the column as the driver returns it; Pydantic converts enums faster than SQLAlchemy."""
    return type_coerce(column, NullType).label(column.key)


def build_card_query(session_condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    next_session = (
        UPCOMING_SESSIONS.where(session_condition)
        .order_by(ActivitySession.starts_at)
        .limit(1)
        .lateral()
    )
    return select(
        Activity.id,
        Activity.title,
        select_unconverted(Activity.category),
        select_unconverted(Activity.participants),
        Activity.age_min_months,
        Activity.age_max_months,
        Activity.price_cents,
        Activity.currency,
        select_unconverted(Activity.setting),
        select_unconverted(Activity.amenities),
        Activity.lat,
        Activity.lng,
        Activity.rating_avg,
        Activity.rating_count,
        Activity.time_zone,
        cast(Activity.opening_hours, Text).label("opening_hours"),
        Activity.photo_ids[1].label("photo_id"),
        next_session.c.id.label("session_id"),
        next_session.c.starts_at,
        next_session.c.ends_at,
        case((next_session.c.id.is_(None), UPCOMING_SESSIONS.exists())).label("is_full"),
    ).outerjoin_from(Activity, next_session, true())


# Built once: constructing such a statement costs about as much as running it.
IS_PUBLISHED = Activity.status == ActivityStatus.PUBLISHED
ANY_STATUS_CARD_QUERY = build_card_query(ActivitySession.booked < ActivitySession.capacity)
CARD_QUERY = ANY_STATUS_CARD_QUERY.where(IS_PUBLISHED)
WINDOW_CARD_QUERY = build_card_query(build_session_condition()).where(IS_PUBLISHED)
CARDS_BY_ID_QUERY = CARD_QUERY.where(
    Activity.id == any_(bindparam("activity_ids", type_=ARRAY(Uuid)))
)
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
).where(Activity.id == bindparam("activity_id"))


async def load_activity_cards(
    database: AsyncSession, activity_ids: Sequence[UUID], context: CardContext
) -> list[ActivityCard]:
    """Return the cards in the order of `activity_ids`, leaving out unpublished activities."""
    if not activity_ids:
        return []
    parameters = context.build_parameters() | {"activity_ids": activity_ids}
    result = await database.execute(CARDS_BY_ID_QUERY, parameters)
    cards = {row["id"]: build_card(row, context) for row in convert_to_dicts(result)}
    return [cards[activity_id] for activity_id in activity_ids if activity_id in cards]


async def load_preview_card(
    database: AsyncSession, activity_id: UUID, context: CardContext
) -> ActivityCard | None:
    """Return the card of an activity in any status, with `PREVIEW_DEFAULTS` for what it lacks."""
    parameters = context.build_parameters() | {"activity_id": activity_id}
    row = (await database.execute(PREVIEW_CARD_QUERY, parameters)).first()
    return build_card(row._asdict(), context) if row else None


def convert_to_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    # Four times as fast as `Row._asdict`.
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def build_cover_url(public_url: str, photo_id: UUID | None) -> str | None:
    return build_photo_url(public_url, photo_id, PhotoSize.CARD) if photo_id else None


def build_card(row: dict[str, Any], context: CardContext) -> ActivityCard:
    time_zone = ZoneInfo(row["time_zone"])
    availability = build_availability(row, time_zone, context)
    position = Coordinates(row["lat"], row["lng"])
    computed_fields: dict[str, object] = {
        "age_min": row["age_min_months"] // 12,
        "age_max": row["age_max_months"] // 12,
        "photo_url": build_cover_url(context.public_url, row["photo_id"]) or "",
        "distance_km": compute_distance_km(context.center, position) if context.center else None,
        "availability": availability,
    }
    if context.family:
        starts_at = availability.starts_at or context.now.astimezone(time_zone)
        day = max(starts_at.date(), context.from_date)
        ages = MonthRange(row["age_min_months"], row["age_max_months"])
        computed_fields["fit"] = build_family_fit(context.family, row["participants"], ages, day)
    return ActivityCard.model_validate(row | computed_fields)


@lru_cache(maxsize=OPENING_HOURS_CACHE_SIZE)
def parse_opening_hours(periods_json: str) -> Sequence[OpeningPeriod]:
    # Cached, because validating a week's periods takes longer than building the rest of the card.
    return [OpeningPeriod.model_validate(period) for period in json.loads(periods_json)]


def build_availability(
    row: dict[str, Any], time_zone: ZoneInfo, context: CardContext
) -> Availability:
    if row["session_id"] is not None:
        return Availability(
            kind=AvailabilityKind.SESSION,
            session_id=row["session_id"],
            starts_at=row["starts_at"].astimezone(time_zone),
            ends_at=row["ends_at"].astimezone(time_zone),
        )
    if row["is_full"]:
        return Availability(kind=AvailabilityKind.FULLY_BOOKED)

    periods = parse_opening_hours(row["opening_hours"])
    earliest_start = context.window.earliest_start if context.window else context.now
    opening = find_next_opening(periods, earliest_start.astimezone(time_zone), context.from_date)
    if opening is None:
        return Availability(kind=AvailabilityKind.NO_DATES)
    opens_at, closes_at = opening
    kind = AvailabilityKind.OPEN_NOW if opens_at <= context.now else AvailabilityKind.OPENS_LATER
    return Availability(kind=kind, starts_at=opens_at, ends_at=closes_at)
