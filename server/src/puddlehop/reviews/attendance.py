"""Which families have attended an activity, and which visits still await a review."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.activities.cards import build_cover_url
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.bookings.enums import BookingStatus
from puddlehop.bookings.models import Booking
from puddlehop.pagination import PAGE_SIZE
from puddlehop.providers.models import Provider
from puddlehop.publishing.context import ViewContext
from puddlehop.reviews.models import Review, ReviewKind
from puddlehop.reviews.schemas import ReviewPrompt

PROMPT_PERIOD = timedelta(days=30)

LATEST_START = func.max(ActivitySession.starts_at)


def select_latest_visit(now: datetime) -> Select[datetime]:
    """Select the latest start among the confirmed bookings whose sessions have ended."""
    return (
        select(LATEST_START)
        .select_from(Booking)
        .join(Booking.session)
        .where(Booking.status == BookingStatus.CONFIRMED, ActivitySession.ends_at <= now)
    )


async def find_attended_review_ids(
    database: AsyncSession, reviews: Sequence[Review], now: datetime
) -> set[UUID]:
    latest_visit = select_latest_visit(now).where(
        Booking.user_id == Review.user_id, Booking.activity_id == Review.activity_id
    )
    review_ids = await database.scalars(
        select(Review.id).where(
            Review.id.in_([review.id for review in reviews]),
            latest_visit.scalar_subquery().is_not(None),
        )
    )
    return set(review_ids)


async def find_latest_visit(
    context: ViewContext, user: User, activity: Activity
) -> datetime | None:
    starts_at = await context.database.scalar(
        select_latest_visit(context.now).where(
            Booking.user_id == user.id, Booking.activity_id == activity.id
        )
    )
    return starts_at.astimezone(activity.venue_zone) if starts_at else None


async def list_review_prompts(context: ViewContext, user: User) -> list[ReviewPrompt]:
    has_review = exists().where(
        Review.user_id == user.id,
        Review.activity_id == Activity.id,
        Review.kind == ReviewKind.REVIEW,
    )
    rows = await context.database.execute(
        select_latest_visit(context.now)
        .add_columns(Activity)
        .join(Booking.activity)
        .join(Activity.provider)
        .where(Booking.user_id == user.id, ActivitySession.ends_at > context.now - PROMPT_PERIOD)
        .where(Activity.status == ActivityStatus.PUBLISHED, ~has_review)
        .where(Provider.owner_id.is_distinct_from(user.id))
        .group_by(Activity.id)
        .order_by(LATEST_START.desc(), Activity.id)
        .limit(PAGE_SIZE)
    )
    return [
        ReviewPrompt(
            activity_id=activity.id,
            title=activity.title,
            photo_url=build_cover_url(context.public_url, activity.photo_ids[0]),
            attended_at=starts_at.astimezone(activity.venue_zone),
        )
        for starts_at, activity in rows
    ]
