"""A span of hours in which a party wants to start, as conditions shared by search and cards."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    SQLColumnExpression,
    Time,
    and_,
    bindparam,
    case,
    cast,
    column,
    func,
    select,
)

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.tickets import Party, build_ticket_count

MIN_VISIT_DURATION = timedelta(minutes=30)

EARLIEST_START = bindparam("earliest_start", type_=DateTime(timezone=True))
LATEST_START = bindparam("latest_start", type_=DateTime(timezone=True))
WINDOW_DATE = bindparam("first_date", type_=Date)
NAP_START = WINDOW_DATE.op("+", return_type=DateTime)(bindparam("nap_start", type_=Time))
NAP_END = WINDOW_DATE.op("+", return_type=DateTime)(bindparam("nap_end", type_=Time))


@dataclass(frozen=True)
class TimeWindow:
    """It applies to one venue date, which the statement has as `first_date`."""

    earliest_start: datetime
    latest_start: datetime
    party: Party
    # In venue time.
    nap_start: time | None = None
    nap_end: time | None = None

    def build_parameters(self) -> dict[str, Any]:
        return {
            "earliest_start": self.earliest_start,
            "latest_start": self.latest_start,
            "nap_start": self.nap_start,
            "nap_end": self.nap_end,
            **self.party._asdict(),
        }


def convert_to_venue_time(instant: SQLColumnExpression[datetime]) -> ColumnElement[datetime]:
    return func.timezone(Activity.time_zone, instant, type_=DateTime)


def build_nap_overlap(start: ColumnElement[Any], end: ColumnElement[Any]) -> ColumnElement[bool]:
    # IS TRUE, because the comparisons are null without a nap.
    return and_(start < NAP_END, end > NAP_START).is_(True)


def build_session_condition() -> ColumnElement[bool]:
    """Build "the session starts in the window, avoids the nap and has seats for the party"."""
    venue_start = convert_to_venue_time(ActivitySession.starts_at)
    return and_(
        ActivitySession.starts_at.between(EARLIEST_START, LATEST_START),
        cast(venue_start, Date) == WINDOW_DATE,
        ~build_nap_overlap(venue_start, convert_to_venue_time(ActivitySession.ends_at)),
        ActivitySession.booked + build_ticket_count() <= ActivitySession.capacity,
    )


def build_opening_condition() -> ColumnElement[bool]:
    """Build "a visit of MIN_VISIT_DURATION that avoids the nap can start in the window"."""
    periods = (
        func.jsonb_to_recordset(Activity.opening_hours)
        .table_valued(
            column("weekday", Integer), column("opens_at", Time), column("closes_at", Time)
        )
        .render_derived("periods", with_types=True)
    )
    opens_at = WINDOW_DATE.op("+")(periods.c.opens_at)
    closes_at = WINDOW_DATE.op("+", return_type=DateTime)(periods.c.closes_at)
    arrival = func.greatest(opens_at, convert_to_venue_time(EARLIEST_START), type_=DateTime)
    visit_start = case(
        (build_nap_overlap(arrival, arrival + MIN_VISIT_DURATION), NAP_END), else_=arrival
    )
    return (
        select(periods.c.weekday)
        .where(
            periods.c.weekday == func.extract("isodow", WINDOW_DATE),
            visit_start <= convert_to_venue_time(LATEST_START),
            visit_start + MIN_VISIT_DURATION <= closes_at,
        )
        .correlate(Activity)
        .exists()
    )
