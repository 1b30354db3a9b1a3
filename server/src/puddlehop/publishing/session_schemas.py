from datetime import date, datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from puddlehop.activities.fields import Capacity
from puddlehop.activities.opening_hours import VenueTime, Weekday
from puddlehop.activities.recurrence import WeeklySchedule
from puddlehop.activities.schemas import SessionSummary
from puddlehop.schemas import ApiModel, CalendarDate, RequestModel, Timestamp

MAX_REASON_LENGTH = 500


class NewSession(RequestModel):
    starts_at: Timestamp
    ends_at: Timestamp
    capacity: Capacity


class SessionSchedule(WeeklySchedule):
    """Dates and times at the venue. For a single session, lastDate equals firstDate."""

    weekdays: set[Weekday] = Field(
        default_factory=lambda: set(range(1, 8)), min_length=1, description="Every day if omitted"
    )


class NewSchedule(SessionSchedule):
    capacity: Capacity


class SessionScope(StrEnum):
    SINGLE = "single"
    FOLLOWING = "following"


class SessionPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class SessionChanges(RequestModel):
    """An omitted field keeps its value. Dates and times are the venue's."""

    scope: SessionScope = Field(
        default=SessionScope.SINGLE, description="`following` adds the rest of the series"
    )
    date: CalendarDate | None = Field(
        default=None, description="Following sessions move by the same number of days"
    )
    start_time: VenueTime | None = None
    end_time: VenueTime | None = Field(
        default=None, description="A time before startTime is on the following day"
    )
    capacity: Capacity | None = None

    @model_validator(mode="after")
    def check_times(self) -> Self:
        if (self.start_time is None) != (self.end_time is None):
            raise ValueError("startTime and endTime must be given together")
        if self.start_time is not None and self.start_time == self.end_time:
            raise ValueError(f"endTime must differ from startTime, both are {self.start_time}")
        return self


class SessionCancellation(RequestModel):
    reason: str = Field(min_length=1, max_length=MAX_REASON_LENGTH, description="Families read it")


class ScheduledDate(ApiModel):
    date: date
    starts_at: datetime
    ends_at: datetime
    exists: bool = Field(description="A session already has these times, so none is added")


class SchedulePreview(ApiModel):
    dates: list[ScheduledDate] = Field(description="Without skipped dates and past times")
    new_session_count: int


class ManagedSession(SessionSummary):
    """A session as its provider sees it."""

    series_id: UUID | None
    activity_title: str
    photo_url: str | None
    time_zone: str
    is_editable: bool = Field(description="False once the session has started")
    waitlist_length: int = Field(description="The families who are waiting for seats")


class ManagedSessions(ApiModel):
    items: list[ManagedSession]
