"""Expansion of a weekly schedule in venue time into the start and end of each session."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import islice
from typing import NamedTuple, Self
from zoneinfo import ZoneInfo

from pydantic import Field, model_validator

from puddlehop.activities.opening_hours import VenueTime, Weekday
from puddlehop.errors import InvalidFieldError
from puddlehop.schemas import CalendarDate, RequestModel

MAX_OCCURRENCE_COUNT = 400


class WeeklySchedule(RequestModel):
    weekdays: set[Weekday] = Field(min_length=1)
    first_date: CalendarDate
    last_date: CalendarDate
    skipped_dates: set[CalendarDate] = Field(default_factory=set)
    start_time: VenueTime
    end_time: VenueTime = Field(description="A time before startTime is on the following day")

    @model_validator(mode="after")
    def check_ranges(self) -> Self:
        if self.last_date < self.first_date:
            raise ValueError(f"lastDate {self.last_date} is before firstDate {self.first_date}")
        if self.end_time == self.start_time:
            raise ValueError(f"endTime must differ from startTime, both are {self.start_time}")
        return self


class Occurrence(NamedTuple):
    starts_at: datetime
    ends_at: datetime


def expand_weekly_schedule(schedule: WeeklySchedule, venue_zone: ZoneInfo) -> list[Occurrence]:
    """Return the occurrences in order and in UTC, or raise if there are more than the limit."""
    day_count = (schedule.last_date - schedule.first_date).days + 1
    all_days = (schedule.first_date + timedelta(days=offset) for offset in range(day_count))
    matching_days = (
        day
        for day in all_days
        if day.isoweekday() in schedule.weekdays and day not in schedule.skipped_dates
    )
    days = list(islice(matching_days, MAX_OCCURRENCE_COUNT + 1))
    if len(days) > MAX_OCCURRENCE_COUNT:
        raise InvalidFieldError(
            "lastDate", f"gives more than the limit of {MAX_OCCURRENCE_COUNT} sessions"
        )
    return [
        build_occurrence(day, schedule.start_time, schedule.end_time, venue_zone) for day in days
    ]


def build_occurrence(
    day: date, start_time: time, end_time: time, venue_zone: ZoneInfo
) -> Occurrence:
    """Resolve venue times as RFC 5545 does.

    A time that the clocks skip moves forward by the gap; a time that they repeat is the first one.
    """
    venue_start = datetime.combine(day, start_time, venue_zone)
    venue_end = datetime.combine(day, end_time, venue_zone)
    if end_time < start_time:
        venue_end += timedelta(days=1)
    starts_at, ends_at = venue_start.astimezone(UTC), venue_end.astimezone(UTC)
    if ends_at <= starts_at:
        # The gap moved the start past the end, so the session keeps its usual duration.
        ends_at = starts_at + (venue_end - venue_start)
    return Occurrence(starts_at, ends_at)
