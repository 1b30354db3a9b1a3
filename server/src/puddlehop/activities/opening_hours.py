"""Weekly opening hours of drop-in activities, in venue time."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from typing import Annotated

from pydantic import Field

from puddlehop.schemas import RequestModel

Weekday = Annotated[int, Field(ge=1, le=7, description="ISO weekday: 1 is Monday")]


class OpeningPeriod(RequestModel):
    weekday: Weekday
    opens_at: time
    closes_at: time


def find_next_opening(
    periods: Sequence[OpeningPeriod], venue_now: datetime, from_date: date
) -> tuple[datetime, datetime] | None:
    """Return the start and end of the first period on or after `from_date` that has not ended."""
    first_date = max(from_date, venue_now.date())
    ordered_periods = sorted(periods, key=lambda period: period.opens_at)
    # Eight days, because today's period may have ended and be the week's only one.
    for day in (first_date + timedelta(days=offset) for offset in range(8)):
        for period in ordered_periods:
            closes_at = datetime.combine(day, period.closes_at, venue_now.tzinfo)
            if period.weekday == day.isoweekday() and closes_at > venue_now:
                return datetime.combine(day, period.opens_at, venue_now.tzinfo), closes_at
    return None
