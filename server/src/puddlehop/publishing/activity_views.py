"""Activities as their owner sees them."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import build_cover_url
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_photo_url
from puddlehop.pagination import PAGE_SIZE, TimePosition, decode_cursor, split_page
from puddlehop.publishing.activity_schemas import (
    ActivityCounts,
    ManagedActivity,
    ManagedActivityPage,
)
from puddlehop.publishing.audience import convert_months_to_years
from puddlehop.publishing.completeness import list_missing_fields
from puddlehop.publishing.context import ViewContext
from puddlehop.publishing.statuses import is_deletable

STORED_FIELDS = ManagedActivity.model_fields.keys() & set(Activity.__table__.columns.keys())


class UpcomingSessions(NamedTuple):
    session_count: int = 0
    first_starts_at: datetime | None = None


def build_managed_activity(
    activity: Activity, upcoming: UpcomingSessions, public_url: str
) -> ManagedActivity:
    starts_at = upcoming.first_starts_at
    return ManagedActivity(
        **{field: getattr(activity, field) for field in STORED_FIELDS},
        age_min=convert_months_to_years(activity.age_min_months),
        age_max=convert_months_to_years(activity.age_max_months),
        photo_url=build_cover_url(public_url, next(iter(activity.photo_ids), None)),
        photo_urls=[
            build_photo_url(public_url, photo_id, PhotoSize.FULL) for photo_id in activity.photo_ids
        ],
        missing_fields=list_missing_fields(activity),
        is_deletable=is_deletable(activity),
        upcoming_session_count=upcoming.session_count,
        next_session_starts_at=starts_at.astimezone(activity.venue_zone) if starts_at else None,
    )


async def load_managed_activities(
    context: ViewContext, activities: Sequence[Activity]
) -> list[ManagedActivity]:
    rows = await context.database.execute(
        select(ActivitySession.activity_id, func.count(), func.min(ActivitySession.starts_at))
        .where(
            ActivitySession.activity_id.in_([activity.id for activity in activities]),
            ActivitySession.starts_at > context.now,
            ActivitySession.cancelled_at.is_(None),
        )
        .group_by(ActivitySession.activity_id)
    )
    upcoming_by_id = {
        activity_id: UpcomingSessions(count, starts_at) for activity_id, count, starts_at in rows
    }
    return [
        build_managed_activity(
            activity, upcoming_by_id.get(activity.id, UpcomingSessions()), context.public_url
        )
        for activity in activities
    ]


async def load_managed_activity(context: ViewContext, activity: Activity) -> ManagedActivity:
    (managed_activity,) = await load_managed_activities(context, [activity])
    return managed_activity


async def count_activities(database: AsyncSession, provider_id: UUID) -> ActivityCounts:
    rows = await database.execute(
        select(Activity.status, func.count())
        .where(Activity.provider_id == provider_id)
        .group_by(Activity.status)
    )
    return ActivityCounts(**{status.value: count for status, count in rows})


async def list_managed_activities(
    context: ViewContext, provider_id: UUID, status: ActivityStatus | None, cursor: str | None
) -> ManagedActivityPage:
    query = (
        select(Activity)
        .where(Activity.provider_id == provider_id)
        .order_by(Activity.created_at.desc(), Activity.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if status:
        query = query.where(Activity.status == status)
    if cursor:
        position = decode_cursor(cursor, TimePosition)
        query = query.where(tuple_(Activity.created_at, Activity.id) < (position.time, position.id))
    activities, next_cursor = split_page(
        (await context.database.scalars(query)).all(),
        lambda activity: TimePosition(time=activity.created_at, id=activity.id),
    )
    return ManagedActivityPage(
        items=await load_managed_activities(context, activities),
        next_cursor=next_cursor,
        counts=await count_activities(context.database, provider_id),
    )
