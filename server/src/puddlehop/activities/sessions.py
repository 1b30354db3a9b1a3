"""Reading the sessions of an activity."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.fit import Family, build_family_fit, get_activity_ages
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.schemas import SessionSummary
from puddlehop.pagination import PAGE_SIZE, Page, TimePosition, decode_cursor, split_page


def build_session_summary(session: ActivitySession, time_zone: ZoneInfo) -> SessionSummary:
    return SessionSummary(
        id=session.id,
        activity_id=session.activity_id,
        starts_at=session.starts_at.astimezone(time_zone),
        ends_at=session.ends_at.astimezone(time_zone),
        capacity=session.capacity,
        booked=session.booked,
        seats_left=session.capacity - session.booked,
    )


async def list_upcoming_sessions(
    database: AsyncSession,
    activity: Activity,
    cursor: str | None,
    now: datetime,
    family: Family | None,
) -> Page[SessionSummary]:
    query = (
        select(ActivitySession)
        .where(
            ActivitySession.activity_id == activity.id,
            ActivitySession.starts_at > now,
            ActivitySession.cancelled_at.is_(None),
        )
        .order_by(ActivitySession.starts_at, ActivitySession.id)
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        position = decode_cursor(cursor, TimePosition)
        query = query.where(
            tuple_(ActivitySession.starts_at, ActivitySession.id) > (position.time, position.id)
        )
    sessions, next_cursor = split_page(
        (await database.scalars(query)).all(),
        lambda session: TimePosition(time=session.starts_at, id=session.id),
    )
    items = [build_session_summary(session, activity.venue_zone) for session in sessions]
    ages = get_activity_ages(activity)
    for item in items:
        item.fit = build_family_fit(family, activity.participants, ages, item.starts_at.date())
    return Page(items=items, next_cursor=next_cursor)
