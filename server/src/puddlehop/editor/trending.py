"""Suggestions for a campaign. Search never uses these counts."""

from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import Select, func, literal, select, union_all

from puddlehop.activities.cards import load_activity_cards
from puddlehop.activities.dependencies import RequestCardContext
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.activities.schemas import ActivityCard
from puddlehop.bookings.enums import BookingStatus
from puddlehop.bookings.models import Booking
from puddlehop.curation.editor_schemas import MAX_REGION_RADIUS_KM
from puddlehop.dependencies import Database
from puddlehop.geo.coordinates import build_distance_km
from puddlehop.pagination import PAGE_SIZE
from puddlehop.saved.models import SavedActivity
from puddlehop.schemas import ApiModel

TREND_PERIOD = timedelta(days=14)
SAVES_PER_BOOKING = 3

router = APIRouter()


class TrendingActivity(ApiModel):
    activity: ActivityCard
    booking_count: int
    save_count: int


class TrendingActivities(ApiModel):
    items: list[TrendingActivity]


def select_trending(since: datetime) -> Select[UUID, int, int]:
    events = union_all(
        select(Booking.activity_id, literal(True).label("is_booking")).where(
            Booking.status == BookingStatus.CONFIRMED, Booking.confirmed_at > since
        ),
        select(SavedActivity.activity_id, literal(False)).where(SavedActivity.created_at > since),
    ).subquery()
    booking_count = func.count().filter(events.c.is_booking)
    save_count = func.count().filter(~events.c.is_booking)
    score = (booking_count * SAVES_PER_BOOKING + save_count).label("score")
    # Sorted before the join, so that it reads activities only until the page is full.
    counts = (
        select(
            events.c.activity_id, booking_count.label("bookings"), save_count.label("saves"), score
        )
        .group_by(events.c.activity_id)
        .order_by(score.desc(), events.c.activity_id)
        .subquery()
    )
    return (
        select(Activity.id, counts.c.bookings, counts.c.saves)
        .join(counts, counts.c.activity_id == Activity.id)
        .where(Activity.status == ActivityStatus.PUBLISHED)
        .order_by(counts.c.score.desc(), counts.c.activity_id)
        .limit(PAGE_SIZE)
    )


@router.get("/trending-activities")
async def list_trending_activities(
    database: Database,
    context: RequestCardContext,
    radius_km: Annotated[float, Query(alias="radiusKm", ge=1, le=MAX_REGION_RADIUS_KM)] = 100,
) -> TrendingActivities:
    """List the 20 most booked and saved activities of 14 days, near `lat` and `lng` if given."""
    query = select_trending(context.now - TREND_PERIOD)
    if context.center:
        distance_km = build_distance_km(context.center, Activity.lat, Activity.lng)
        query = query.where(distance_km <= radius_km)
    counts = {row.id: row for row in await database.execute(query)}
    return TrendingActivities(
        items=[
            TrendingActivity(
                activity=card,
                booking_count=counts[card.id].bookings,
                save_count=counts[card.id].saves,
            )
            for card in await load_activity_cards(database, list(counts), context)
        ]
    )
