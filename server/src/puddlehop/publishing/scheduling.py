"""Adding sessions to a locked activity. The lock makes a repeated request add nothing."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.recurrence import Occurrence, WeeklySchedule, expand_weekly_schedule
from puddlehop.errors import InvalidFieldError
from puddlehop.publishing.access import select_future_sessions
from puddlehop.publishing.errors import DropInActivityError, TimeZoneRequiredError
from puddlehop.publishing.session_schemas import (
    NewSchedule,
    NewSession,
    ScheduledDate,
    SchedulePreview,
)


def reject_drop_in(activity: Activity) -> None:
    if activity.opening_hours:
        raise DropInActivityError(
            f"activity_id={activity.id} has openingHours, so it cannot have sessions"
        )


async def create_session(
    database: AsyncSession, activity: Activity, request: NewSession, now: datetime
) -> ActivitySession:
    """Add a session, or return the one that has the same times and capacity."""
    reject_drop_in(activity)
    if request.starts_at <= now:
        raise InvalidFieldError("startsAt", f"must be in the future, got {request.starts_at}")
    if request.ends_at <= request.starts_at:
        raise InvalidFieldError("endsAt", f"must be after startsAt, got {request.ends_at}")
    columns = request.model_dump()
    session = await database.scalar(select_future_sessions(activity.id, now).filter_by(**columns))
    if session is None:
        session = ActivitySession(activity_id=activity.id, **columns)
        database.add(session)
        await database.flush()
    return session


async def match_occurrences(
    database: AsyncSession, activity: Activity, schedule: WeeklySchedule, now: datetime
) -> dict[Occurrence, ActivitySession | None]:
    """Return the future occurrences of `schedule`, each with the session that has its times."""
    if activity.time_zone is None:
        raise TimeZoneRequiredError(f"activity_id={activity.id} needs a position or a timeZone")
    occurrences = [
        occurrence
        for occurrence in expand_weekly_schedule(schedule, activity.venue_zone)
        if occurrence.starts_at > now
    ]
    sessions = await database.scalars(
        select(ActivitySession).where(
            ActivitySession.activity_id == activity.id,
            ActivitySession.starts_at.in_([occurrence.starts_at for occurrence in occurrences]),
            ActivitySession.cancelled_at.is_(None),
        )
    )
    sessions_by_times = {Occurrence(each.starts_at, each.ends_at): each for each in sessions}
    return {occurrence: sessions_by_times.get(occurrence) for occurrence in occurrences}


async def preview_schedule(
    database: AsyncSession, activity: Activity, schedule: WeeklySchedule, now: datetime
) -> SchedulePreview:
    matches = await match_occurrences(database, activity, schedule, now)
    dates = [
        ScheduledDate(
            date=starts_at.astimezone(activity.venue_zone).date(),
            starts_at=starts_at.astimezone(activity.venue_zone),
            ends_at=ends_at.astimezone(activity.venue_zone),
            exists=session is not None,
        )
        for (starts_at, ends_at), session in matches.items()
    ]
    return SchedulePreview(dates=dates, new_session_count=sum(not each.exists for each in dates))


async def create_scheduled_sessions(
    database: AsyncSession, activity: Activity, schedule: NewSchedule, now: datetime
) -> list[ActivitySession]:
    """Add the sessions of `schedule` that are missing, and return all of them."""
    reject_drop_in(activity)
    matches = await match_occurrences(database, activity, schedule, now)
    if not matches:
        raise InvalidFieldError("lastDate", "must give at least one session in the future")
    # Extending a term keeps its series.
    series_id = next((each.series_id for each in matches.values() if each and each.series_id), None)
    if series_id is None and schedule.last_date > schedule.first_date:
        series_id = uuid4()
    sessions = [
        session
        or ActivitySession(
            activity_id=activity.id,
            series_id=series_id,
            capacity=schedule.capacity,
            **occurrence._asdict(),
        )
        for occurrence, session in matches.items()
    ]
    database.add_all(sessions)
    await database.flush()
    return sessions
