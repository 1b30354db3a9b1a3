"""Changing and removing the future sessions of a locked activity."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.recurrence import Occurrence, build_occurrence
from puddlehop.bookings.follow_ups import reschedule_follow_ups
from puddlehop.bookings.offer_scheduling import schedule_offers
from puddlehop.errors import InvalidFieldError
from puddlehop.publishing.access import select_future_sessions
from puddlehop.publishing.change_notices import notify_time_changes
from puddlehop.publishing.errors import (
    CapacityBelowBookedError,
    SessionHasBookingsError,
    SessionStartedError,
)
from puddlehop.publishing.session_schemas import SessionChanges, SessionScope


async def lock_sessions_in_scope(
    database: AsyncSession, session: ActivitySession, scope: SessionScope, now: datetime
) -> Sequence[ActivitySession]:
    if session.starts_at <= now:
        raise SessionStartedError(f"session_id={session.id} started at {session.starts_at}")
    query = select_future_sessions(session.activity_id, now)
    if scope is SessionScope.FOLLOWING and session.series_id:
        query = query.where(
            ActivitySession.series_id == session.series_id,
            ActivitySession.starts_at >= session.starts_at,
        )
    else:
        query = query.where(ActivitySession.id == session.id)
    return (await database.scalars(query)).all()


def shift_session_times(session: ActivitySession, venue_start: datetime) -> Occurrence:
    """Return the times that `session` has if it starts at `venue_start` and lasts as long."""
    starts_at = venue_start.astimezone(UTC)
    return Occurrence(starts_at, starts_at + (session.ends_at - session.starts_at))


async def apply_times(
    database: AsyncSession, times_by_session: dict[ActivitySession, Occurrence], now: datetime
) -> None:
    previous_starts = {}
    for session, times in times_by_session.items():
        if times != Occurrence(session.starts_at, session.ends_at):
            previous_starts[session.id] = session.starts_at
            session.starts_at, session.ends_at = times
    await notify_time_changes(database, previous_starts)
    await reschedule_follow_ups(database, previous_starts.keys(), now)


def compute_new_times(
    session: ActivitySession, changes: SessionChanges, date_shift: timedelta, zone: ZoneInfo
) -> Occurrence:
    venue_start = session.starts_at.astimezone(zone)
    if date_shift:
        venue_start += date_shift
    if changes.start_time is None or changes.end_time is None:
        return shift_session_times(session, venue_start)
    return build_occurrence(venue_start.date(), changes.start_time, changes.end_time, zone)


def apply_capacity(sessions: Sequence[ActivitySession], capacity: int) -> list[ActivitySession]:
    """Set `capacity` on the locked `sessions`, and return those that gained seats."""
    max_booked = max((session.booked for session in sessions), default=0)
    if capacity < max_booked:
        raise CapacityBelowBookedError(
            f"capacity={capacity} is below booked={max_booked}",
            {"capacity": f"must be at least {max_booked}"},
        )
    enlarged_sessions = [session for session in sessions if session.capacity < capacity]
    for session in sessions:
        session.capacity = capacity
    return enlarged_sessions


async def update_sessions(
    database: AsyncSession,
    activity: Activity,
    session: ActivitySession,
    changes: SessionChanges,
    now: datetime,
) -> Sequence[ActivitySession]:
    sessions = await lock_sessions_in_scope(database, session, changes.scope, now)
    zone = activity.venue_zone
    current_date = session.starts_at.astimezone(zone).date()
    date_shift = (changes.date or current_date) - current_date
    new_times = {each: compute_new_times(each, changes, date_shift, zone) for each in sessions}
    if any(times.starts_at <= now for times in new_times.values()):
        raise InvalidFieldError("date" if date_shift else "startTime", "must be in the future")
    enlarged_sessions = apply_capacity(sessions, changes.capacity) if changes.capacity else []
    await apply_times(database, new_times, now)
    await schedule_offers(database, [each.id for each in enlarged_sessions])
    return sessions


async def move_sessions_to_zone(
    database: AsyncSession, activity: Activity, previous_zone: ZoneInfo, now: datetime
) -> None:
    """Give the future sessions the venue time that they had in `previous_zone`."""
    new_times = {
        session: shift_session_times(
            session, session.starts_at.astimezone(previous_zone).replace(tzinfo=activity.venue_zone)
        )
        for session in await database.scalars(select_future_sessions(activity.id, now))
    }
    if any(session.booked and times.starts_at <= now for session, times in new_times.items()):
        raise InvalidFieldError("timeZone", "must not move a booked session into the past")
    await apply_times(database, new_times, now)


async def remove_sessions(
    database: AsyncSession, session: ActivitySession, scope: SessionScope, now: datetime
) -> None:
    sessions = await lock_sessions_in_scope(database, session, scope, now)
    for each in sessions:
        if each.booked:
            raise SessionHasBookingsError(f"session_id={each.id} has booked={each.booked}")
        each.cancelled_at = now
