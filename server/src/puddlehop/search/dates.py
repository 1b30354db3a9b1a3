"""The date filter: its range of dates, and the condition on an entry."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnCollection,
    ColumnElement,
    Date,
    DateTime,
    Integer,
    and_,
    bindparam,
    cast,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.time_windows import (
    EARLIEST_START,
    LATEST_START,
    NAP_END,
    NAP_START,
    build_opening_condition,
    build_session_condition,
)
from puddlehop.geo.coordinates import Coordinates
from puddlehop.geo.nearest import get_time_zone
from puddlehop.schemas import MAX_YEAR, MIN_YEAR
from puddlehop.search.models import search_entries
from puddlehop.search.schemas import RelativeDate, SearchFilters

ISO_SUNDAY = 7
DAYS_PER_WEEK = 7
MAX_UTC_OFFSET = timedelta(hours=14)

NOW = bindparam("now", type_=DateTime(timezone=True))
FIRST_DATE = bindparam("first_date", type_=Date)
LAST_DATE = bindparam("last_date", type_=Date)


class DateRange(NamedTuple):
    first: date
    last: date

    def build_parameters(self, now: datetime) -> dict[str, Any]:
        # These bounds hold in every time zone, and let the indexes skip other dates.
        first_date = max(self.first, (now - MAX_UTC_OFFSET).date())
        earliest_start = datetime.combine(first_date, time.min, UTC) - MAX_UTC_OFFSET
        latest_start = datetime.combine(self.last, time.max, UTC) + MAX_UTC_OFFSET
        day_count = min((self.last - first_date).days + 1, DAYS_PER_WEEK)
        days = [first_date + timedelta(days=offset) for offset in range(day_count)]
        return {
            "now": now,
            "first_date": first_date,
            "last_date": self.last,
            "weekday_mask": sum(1 << day.isoweekday() for day in days),
            "earliest_start": max(earliest_start, now),
            "latest_start": latest_start,
        }


async def get_local_date(database: AsyncSession, center: Coordinates, now: datetime) -> date:
    return now.astimezone(ZoneInfo(await get_time_zone(database, center))).date()


async def resolve_date_range(
    database: AsyncSession, filters: SearchFilters, now: datetime
) -> DateRange | None:
    if filters.when:
        today = await get_local_date(database, filters.center, now)
        if filters.when is RelativeDate.TODAY:
            return DateRange(today, today)
        sunday = today + timedelta(days=ISO_SUNDAY - today.isoweekday())
        return DateRange(max(today, sunday - timedelta(days=1)), sunday)
    if filters.from_date or filters.to_date:
        return DateRange(
            filters.from_date or date(MIN_YEAR, 1, 1), filters.to_date or date(MAX_YEAR, 12, 31)
        )
    return None


def build_summary_condition() -> ColumnElement[bool]:
    """Build a test of the schedule summary, which every match of the exact conditions passes."""
    entry = search_entries.c
    return and_(
        entry.first_date <= LAST_DATE,
        entry.last_date >= FIRST_DATE,
        entry.weekday_mask.bitwise_and(bindparam("weekday_mask")) != 0,
        LAST_DATE.op("+")(entry.latest_time) >= func.timezone(entry.time_zone, EARLIEST_START),
    )


def build_window_summary_condition() -> ColumnElement[bool]:
    """Build "some time that the summary covers is in the `TimeWindow` and outside its nap"."""
    entry = search_entries.c
    first_start = func.greatest(
        FIRST_DATE.op("+")(entry.earliest_time), func.timezone(entry.time_zone, EARLIEST_START)
    )
    last_start = func.least(
        FIRST_DATE.op("+")(entry.latest_time), func.timezone(entry.time_zone, LATEST_START)
    )
    is_within_nap = and_(first_start >= NAP_START, last_start < NAP_END)
    return and_(first_start <= last_start, is_within_nap.is_not(True))


def build_window_condition(entry: ColumnCollection[str, Any]) -> ColumnElement[bool]:
    """Build "has a session, or is open, in the `TimeWindow`"."""
    sessions = select(ActivitySession.id).where(
        ActivitySession.activity_id == Activity.id,
        ActivitySession.starts_at > NOW,
        ActivitySession.cancelled_at.is_(None),
        build_session_condition(),
    )
    is_available = or_(build_opening_condition(), sessions.correlate(Activity).exists())
    lookup = select(is_available).select_from(Activity).where(Activity.id == entry.id)
    return lookup.correlate(entry.id.table).scalar_subquery().is_(True)


def build_date_condition(entry: ColumnCollection[str, Any]) -> ColumnElement[bool]:
    """Build "has a session with seats, or is open, from `first_date` through `last_date`"."""
    session_date = cast(func.timezone(entry.time_zone, ActivitySession.starts_at), Date)
    sessions = select(ActivitySession.id).where(
        ActivitySession.activity_id == entry.id,
        ActivitySession.starts_at > NOW,
        ActivitySession.starts_at.between(EARLIEST_START, LATEST_START),
        ActivitySession.cancelled_at.is_(None),
        ActivitySession.booked < ActivitySession.capacity,
        session_date.between(FIRST_DATE, LAST_DATE),
    )

    venue_now = func.timezone(entry.time_zone, NOW)
    first_day = func.greatest(FIRST_DATE, cast(venue_now, Date), type_=Date)
    # At most eight days, because today's period may have ended and be the week's only one.
    day_offsets = func.generate_series(0, func.least(LAST_DATE - first_day, 7))
    day_offset = day_offsets.column_valued("day_offset")
    day = first_day.op("+")(day_offset).self_group()
    closing_time = entry.closing_times[cast(func.extract("isodow", day), Integer)]
    open_days = select(day_offset).where(day.op("+")(closing_time) > venue_now)

    is_open = entry.closing_times.is_not(None) & open_days.correlate(entry.id.table).exists()
    return or_(is_open, sessions.correlate(entry.id.table).exists())
