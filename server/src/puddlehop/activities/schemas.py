from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from puddlehop.activities.enums import ActivityStatus, Amenity, Category, Participant, Setting
from puddlehop.activities.opening_hours import OpeningPeriod
from puddlehop.providers.schemas import ProviderProfile
from puddlehop.schemas import ApiModel


def is_none(value: object) -> bool:
    return value is None


class AvailabilityKind(StrEnum):
    SESSION = "session"
    FULLY_BOOKED = "fullyBooked"
    OPEN_NOW = "openNow"
    OPENS_LATER = "opensLater"
    NO_DATES = "noDates"


class Availability(ApiModel):
    """The next session with seats or the next opening period, with the venue's offset."""

    kind: AvailabilityKind
    starts_at: datetime | None = None
    ends_at: datetime | None = None
    session_id: UUID | None = Field(default=None, exclude_if=is_none)


class FitStatus(StrEnum):
    FITS = "fits"
    TOO_YOUNG = "tooYoung"
    TOO_OLD = "tooOld"
    PREGNANCY_ONLY = "pregnancyOnly"


class ChildFit(ApiModel):
    child_id: UUID
    nickname: str
    status: FitStatus
    old_enough_on: date | None = Field(description="The first day of that month, when too young")
    is_birth_month_known: bool = Field(description="If not, both fields assume the best month")


class FamilyFit(ApiModel):
    """For the signed-in viewer alone; left out for one who has no child and no due date."""

    children: list[ChildFit]
    suits_pregnancy: bool


class ActivityCard(ApiModel):
    id: UUID
    title: str
    category: Category
    participants: list[Participant]
    age_min: int
    age_max: int
    age_min_months: int
    age_max_months: int
    price_cents: int
    currency: str
    setting: Setting
    amenities: list[Amenity]
    lat: float
    lng: float
    photo_url: str = Field(description="The first photo, in card size")
    rating_avg: float
    rating_count: int
    distance_km: float | None = Field(description="Null when the request has no lat and lng")
    availability: Availability
    fit: FamilyFit | None = Field(
        default=None, exclude_if=is_none, description="On the date of `availability`"
    )


class ActivityDetail(ActivityCard):
    status: ActivityStatus
    provider_id: UUID
    provider: ProviderProfile
    is_bookable: bool = Field(description="Published, not a drop-in, and its provider has an owner")
    description: str
    ticket_covers: str = Field(description="Such as 'One child and one adult'; may be empty")
    address: str
    time_zone: str
    url: str | None
    photo_urls: list[str]
    opening_hours: list[OpeningPeriod]
    created_at: datetime


class SessionSummary(ApiModel):
    id: UUID
    activity_id: UUID
    starts_at: datetime
    ends_at: datetime
    capacity: int
    booked: int
    seats_left: int
    fit: FamilyFit | None = Field(
        default=None, exclude_if=is_none, description="On the session's date"
    )
