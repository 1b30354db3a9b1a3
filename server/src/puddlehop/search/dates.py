"""The date filter: its range of dates, and the condition on an entry."""

from datetime import date, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    FromClause,
    Integer,
    bindparam,
    cast,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import ActivitySession
from puddlehop.geo.nearest import get_time_zone
from puddlehop.schemas import MAX_YEAR, MIN_YEAR
from puddlehop.search.schemas import RelativeDate, SearchFilters

ISO_SUNDAY = 7


class DateRange(NamedTuple):
    first: date
    last: date


async def resolve_date_range(
    database: AsyncSession, filters: SearchFilters, now: datetime
) -> DateRange | None:
    if filters.when:
        today = now.astimezone(ZoneInfo(await get_time_zone(database, filters.center))).date()
        if filters.when is RelativeDate.TODAY:
            return DateRange(today, today)
        sunday = today + timedelta(days=ISO_SUNDAY - today.isoweekday())
        return DateRange(max(today, sunday - timedelta(days=1)), sunday)
    if filters.from_date or filters.to_date:
        return DateRange(
            filters.from_date or date(MIN_YEAR, 1, 1), filters.to_date or date(MAX_YEAR, 12, 31)
        )
    return None


def build_date_condition(entries: FromClause) -> ColumnElement[bool]:
    """Build "has a session with seats, or is open, from `first_date` through `last_date`"."""
    now = bindparam("now", type_=DateTime(timezone=True))
    first_date, last_date = bindparam("first_date", type_=Date), bindparam("last_date", type_=Date)

    session_date = cast(func.timezone(entries.c.time_zone, ActivitySession.starts_at), Date)
    sessions = select(ActivitySession.id).where(
        ActivitySession.activity_id == entries.c.id,
        ActivitySession.starts_at > now,
        ActivitySession.cancelled_at.is_(None),
        ActivitySession.booked < ActivitySession.capacity,
        session_date.between(first_date, last_date),
    )

    venue_now = func.timezone(entries.c.time_zone, now)
    # Eight days, because today's period may have ended and be the week's only one.
    day_offset = func.generate_series(0, 7).column_valued("day_offset")
    day = func.greatest(first_date, cast(venue_now, Date)).op("+")(day_offset).self_group()
    closing_time = entries.c.closing_times[cast(func.extract("isodow", day), Integer)]
    open_days = select(day_offset).where(day <= last_date, day.op("+")(closing_time) > venue_now)

    is_open = entries.c.closing_times.is_not(None) & open_days.correlate(entries).exists()
    return is_open | sessions.correlate(entries).exists()
