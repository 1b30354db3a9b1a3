"""Moving a locked activity between statuses. Repeating a request changes nothing."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.publishing.access import select_future_sessions
from puddlehop.publishing.completeness import complete_activity
from puddlehop.publishing.errors import (
    ActivityHasBookingsError,
    ActivityNotDeletableError,
    InvalidStatusError,
)


def reject_status(activity: Activity, status: ActivityStatus) -> None:
    if activity.status is status:
        raise InvalidStatusError(f"activity_id={activity.id} must not be {status}")


def publish_activity(activity: Activity) -> None:
    reject_status(activity, ActivityStatus.ARCHIVED)
    complete_activity(activity)
    activity.status = ActivityStatus.PUBLISHED


async def withdraw_activity(
    database: AsyncSession, activity: Activity, status: ActivityStatus, now: datetime
) -> None:
    sessions = await database.scalars(select_future_sessions(activity.id, now))
    if booked_count := sum(session.booked > 0 for session in sessions):
        raise ActivityHasBookingsError(
            f"activity_id={activity.id} has {booked_count} future sessions with booked seats"
        )
    activity.was_published |= activity.status is ActivityStatus.PUBLISHED
    activity.status = status


async def unpublish_activity(database: AsyncSession, activity: Activity, now: datetime) -> None:
    reject_status(activity, ActivityStatus.ARCHIVED)
    await withdraw_activity(database, activity, ActivityStatus.DRAFT, now)


async def archive_activity(database: AsyncSession, activity: Activity, now: datetime) -> None:
    await withdraw_activity(database, activity, ActivityStatus.ARCHIVED, now)


def restore_activity(activity: Activity) -> None:
    reject_status(activity, ActivityStatus.PUBLISHED)
    activity.status = ActivityStatus.DRAFT


def is_deletable(activity: Activity) -> bool:
    return activity.status is ActivityStatus.DRAFT and not activity.was_published


async def delete_draft(database: AsyncSession, activity: Activity) -> None:
    if not is_deletable(activity):
        raise ActivityNotDeletableError(
            f"activity_id={activity.id} must be a draft that has never been published"
        )
    await database.delete(activity)
