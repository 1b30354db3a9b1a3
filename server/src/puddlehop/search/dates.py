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
    bindparam,
    cast,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import ActivitySession
from puddlehop.geo.nearest import get_time_zone
from puddlehop.schemas import MAX_YEAR, MIN_YEAR
from puddlehop.search.schemas import RelativeDate, SearchFilters

ISO_SUNDAY = 7
MAX_UTC_OFFSET = timedelta(hours=14)


class DateRange(NamedTuple):
    first: date
    last: date

    def build_parameters(self, now: datetime) -> dict[str, Any]:
        # These bounds hold in every time zone, and let the index skip sessions on other dates.
        earliest_start = datetime.combine(self.first, time.min, UTC) - MAX_UTC_OFFSET
        latest_start = datetime.combine(self.last, time.max, UTC) + MAX_UTC_OFFSET
        return {
            "now": now,
            "first_date": self.first,
            "last_date": self.last,
            "earliest_start": earliest_start,
            "latest_start": latest_start,
        }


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


def build_date_condition(entry: ColumnCollection[str, Any]) -> ColumnElement[bool]:
    """Build "has a session with seats, or is open, from `first_date` through `last_date`"."""
    now = bindparam("now", type_=DateTime(timezone=True))
    first_date, last_date = bindparam("first_date", type_=Date), bindparam("last_date", type_=Date)

    session_date = cast(func.timezone(entry.time_zone, ActivitySession.starts_at), Date)
    sessions = select(ActivitySession.id).where(
        ActivitySession.activity_id == entry.id,
        ActivitySession.starts_at > now,
        ActivitySession.starts_at.between(bindparam("earliest_start"), bindparam("latest_start")),
        ActivitySession.cancelled_at.is_(None),
        ActivitySession.booked < ActivitySession.capacity,
        session_date.between(first_date, last_date),
    )

    venue_now = func.timezone(entry.time_zone, now)
    first_day = func.greatest(first_date, cast(venue_now, Date), type_=Date)
    # At most eight days, because today's period may have ended and be the week's only one.
    day_offsets = func.generate_series(0, func.least(last_date - first_day, 7))
    day_offset = day_offsets.column_valued("day_offset")
    day = first_day.op("+")(day_offset).self_group()
    closing_time = entry.closing_times[cast(func.extract("isodow", day), Integer)]
    open_days = select(day_offset).where(day.op("+")(closing_time) > venue_now)

    is_open = entry.closing_times.is_not(None) & open_days.correlate(entry.id.table).exists()
    return or_(is_open, sessions.correlate(entry.id.table).exists())
