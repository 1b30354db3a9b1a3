"""Weekly opening hours of drop-in activities, in venue time."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from itertools import pairwise
from typing import Annotated

from pydantic import AfterValidator, Field

from puddlehop.schemas import RequestModel

MAX_PERIOD_COUNT = 28


def reject_utc_offset(value: time) -> time:
    if value.tzinfo is not None:
        raise ValueError(f"must be a venue time without a UTC offset, got {value}")
    return value


VenueTime = Annotated[time, AfterValidator(reject_utc_offset)]
Weekday = Annotated[int, Field(ge=1, le=7, description="ISO weekday: 1 is Monday")]


class OpeningPeriod(RequestModel):
    weekday: Weekday
    opens_at: VenueTime
    closes_at: VenueTime


def normalize_opening_hours(periods: list[OpeningPeriod]) -> list[OpeningPeriod]:
    ordered_periods = sorted(periods, key=lambda period: (period.weekday, period.opens_at))
    for period in ordered_periods:
        if period.closes_at <= period.opens_at:
            raise ValueError(f"closesAt must be after opensAt on weekday {period.weekday}")
    for earlier, later in pairwise(ordered_periods):
        if earlier.weekday == later.weekday and later.opens_at < earlier.closes_at:
            raise ValueError(f"periods must not overlap on weekday {later.weekday}")
    return ordered_periods


OpeningHours = Annotated[
    list[OpeningPeriod], Field(max_length=MAX_PERIOD_COUNT), AfterValidator(normalize_opening_hours)
]


def find_next_opening(
    periods: Sequence[OpeningPeriod], venue_now: datetime, from_date: date
) -> tuple[datetime, datetime] | None:
    """Return the start and end of the first period on or after `from_date` that has not ended."""
    first_date = max(from_date, venue_now.date())
    # Eight days, because today's period may have ended and be the week's only one.
    for day in (first_date + timedelta(days=offset) for offset in range(8)):
        day_periods = [period for period in periods if period.weekday == day.isoweekday()]
        for period in sorted(day_periods, key=lambda period: period.opens_at):
            closes_at = datetime.combine(day, period.closes_at, venue_now.tzinfo)
            if closes_at > venue_now:
                return datetime.combine(day, period.opens_at, venue_now.tzinfo), closes_at
    return None
