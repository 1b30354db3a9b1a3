"""The provider's dashboard."""

from datetime import timedelta
from uuid import UUID

from pydantic import Field
from sqlalchemy import Date, cast, exists, func, select

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.bookings.enums import BookingStatus
from puddlehop.bookings.models import Booking
from puddlehop.providers.models import Provider
from puddlehop.providers.schemas import ProviderProfile
from puddlehop.publishing.activity_schemas import ActivityCounts
from puddlehop.publishing.activity_views import count_activities
from puddlehop.publishing.context import ViewContext
from puddlehop.publishing.session_schemas import ManagedSession, SessionPeriod
from puddlehop.publishing.session_views import (
    SessionQuery,
    load_sessions,
    select_provider_sessions,
    select_sessions,
)
from puddlehop.schemas import ApiModel

SEAT_WINDOW = timedelta(days=7)
MAX_TODAY_SESSION_COUNT = 50
NEXT_SESSION_COUNT = 5
# Longer than any venue's day, so that an index can narrow the search for today's sessions.
MAX_DAY_DURATION = timedelta(hours=26)


class ProviderChecklist(ApiModel):
    has_complete_profile: bool = Field(description="A description, and a phone or a website")
    has_activity: bool
    has_schedule: bool = Field(description="An activity has a session or opening hours")
    has_published_activity: bool


class SeatTotals(ApiModel):
    """The sessions of published activities that start in the next 7 days."""

    session_count: int
    booked: int
    capacity: int
    filled_percent: int | None = Field(description="Null without sessions")


class ProviderDashboard(ApiModel):
    provider: ProviderProfile
    checklist: ProviderChecklist
    activity_counts: ActivityCounts
    seats: SeatTotals
    booking_count: int = Field(description="Confirmed bookings on the sessions that `seats` covers")
    rating_avg: float | None = Field(description="Of all its activities' ratings; null with none")
    rating_count: int
    today_sessions: list[ManagedSession] = Field(description="By venue date, past ones included")
    next_sessions: list[ManagedSession] = Field(description="The first five after today")


async def load_checklist(
    context: ViewContext, provider: Provider, counts: ActivityCounts
) -> ProviderChecklist:
    is_own = Activity.provider_id == provider.id
    has_schedule = await context.database.scalar(
        select(
            select_sessions(is_own).exists() | exists().where(is_own, Activity.opening_hours != [])
        )
    )
    return ProviderChecklist(
        has_complete_profile=bool(provider.description and (provider.phone or provider.website)),
        has_activity=counts.draft + counts.published + counts.archived > 0,
        has_schedule=has_schedule,
        has_published_activity=counts.published > 0,
    )


def select_window_sessions(context: ViewContext, provider_id: UUID) -> SessionQuery:
    return select_provider_sessions(provider_id, SessionPeriod.UPCOMING).where(
        ActivitySession.starts_at.between(context.now, context.now + SEAT_WINDOW)
    )


async def count_bookings(context: ViewContext, provider_id: UUID) -> int:
    counts = await context.database.scalars(
        select_window_sessions(context, provider_id)
        .join(Booking, Booking.session_id == ActivitySession.id)
        .where(Booking.status == BookingStatus.CONFIRMED)
        .with_only_columns(func.count())
    )
    return counts.one()


async def load_seat_totals(context: ViewContext, provider_id: UUID) -> SeatTotals:
    rows = await context.database.execute(
        select_window_sessions(context, provider_id).with_only_columns(
            func.count(),
            func.coalesce(func.sum(ActivitySession.booked), 0),
            func.coalesce(func.sum(ActivitySession.capacity), 0),
        )
    )
    session_count, booked, capacity = rows.one()
    return SeatTotals(
        session_count=session_count,
        booked=booked,
        capacity=capacity,
        filled_percent=round(100 * booked / capacity) if capacity else None,
    )


async def load_rating(context: ViewContext, provider_id: UUID) -> tuple[float | None, int]:
    rows = await context.database.execute(
        select(
            func.sum(Activity.rating_avg * Activity.rating_count),
            func.coalesce(func.sum(Activity.rating_count), 0),
        ).where(Activity.provider_id == provider_id)
    )
    rating_sum, rating_count = rows.one()
    return rating_sum / rating_count if rating_count else None, rating_count


async def load_dashboard(context: ViewContext, provider: Provider) -> ProviderDashboard:
    session_date = cast(func.timezone(Activity.time_zone, ActivitySession.starts_at), Date)
    today = cast(func.timezone(Activity.time_zone, context.now), Date)
    sessions = (
        select_provider_sessions(provider.id, SessionPeriod.UPCOMING)
        .where(ActivitySession.starts_at > context.now - MAX_DAY_DURATION)
        .order_by(ActivitySession.starts_at, ActivitySession.id)
    )
    today_sessions = sessions.where(
        ActivitySession.starts_at < context.now + MAX_DAY_DURATION, session_date == today
    ).limit(MAX_TODAY_SESSION_COUNT)
    next_sessions = sessions.where(session_date > today).limit(NEXT_SESSION_COUNT)

    counts = await count_activities(context.database, provider.id)
    rating_avg, rating_count = await load_rating(context, provider.id)
    return ProviderDashboard(
        provider=provider,
        checklist=await load_checklist(context, provider, counts),
        activity_counts=counts,
        seats=await load_seat_totals(context, provider.id),
        booking_count=await count_bookings(context, provider.id),
        rating_avg=rating_avg,
        rating_count=rating_count,
        today_sessions=await load_sessions(context, today_sessions),
        next_sessions=await load_sessions(context, next_sessions),
    )
