from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from puddlehop.activities.ages import MAX_AGE_MONTHS, MAX_AGE_YEARS
from puddlehop.activities.enums import (
    ActivityStatus,
    Amenity,
    Category,
    Participant,
    Setting,
    TicketUnit,
)
from puddlehop.activities.fields import (
    MAX_PHOTO_COUNT,
    MAX_TITLE_LENGTH,
    Address,
    Description,
    TicketCovers,
    TimeZoneName,
)
from puddlehop.activities.opening_hours import OpeningHours, OpeningPeriod
from puddlehop.activities.prices import Currency, PriceCents
from puddlehop.geo.coordinates import Latitude, Longitude
from puddlehop.pagination import Page
from puddlehop.schemas import ApiModel, RequestModel

DraftTitle = Annotated[
    str, Field(max_length=MAX_TITLE_LENGTH), AfterValidator(lambda title: " ".join(title.split()))
]
AgeYears = Annotated[int, Field(ge=0, le=MAX_AGE_YEARS)]
AgeMonths = Annotated[int, Field(ge=0, le=MAX_AGE_MONTHS)]
WithoutRepeats = AfterValidator(lambda values: list(dict.fromkeys(values)))


class ActivityChanges(RequestModel):
    """An omitted field keeps its value."""

    title: DraftTitle = ""
    description: Description = ""
    category: Category | None = None
    participants: Annotated[list[Participant], WithoutRepeats] = Field(
        default_factory=list, description="Derived from the ages and the category when empty"
    )
    age_min: AgeYears | None = None
    age_max: AgeYears | None = None
    age_min_months: AgeMonths | None = Field(default=None, description="Refines ageMin")
    age_max_months: AgeMonths | None = Field(default=None, description="Refines ageMax")
    price_cents: PriceCents = 0
    currency: Currency = "USD"
    ticket_covers: TicketCovers = ""
    ticket_unit: TicketUnit = TicketUnit.CHILD
    setting: Setting = Setting.INDOOR
    amenities: Annotated[list[Amenity], WithoutRepeats] = Field(default_factory=list)
    lat: Latitude | None = None
    lng: Longitude | None = None
    address: Address = ""
    time_zone: TimeZoneName | None = Field(
        default=None, description="Null selects the time zone of the nearest city"
    )
    photo_urls: list[str] = Field(default_factory=list, max_length=MAX_PHOTO_COUNT)
    opening_hours: OpeningHours = Field(
        default_factory=list, description="Makes the activity a drop-in, which has no sessions"
    )


class NewActivity(ActivityChanges):
    provider_id: UUID | None = Field(default=None, description="Defaults to the caller's provider")
    client_request_id: UUID | None = Field(
        default=None, description="A repeat updates the activity that the first request created"
    )


class DuplicationRequest(RequestModel):
    client_request_id: UUID | None = Field(default=None, description="A repeat copies once")


class RequiredField(StrEnum):
    TITLE = "title"
    AGE_MIN = "ageMin"
    AGE_MAX = "ageMax"
    LAT = "lat"
    LNG = "lng"
    PHOTO_URLS = "photoUrls"


class ManagedActivity(ApiModel):
    """An activity in any status, as its owner sees it."""

    id: UUID
    provider_id: UUID
    status: ActivityStatus
    removed_at: datetime | None = Field(description="By an editor; it then refuses every change")
    title: str
    description: str
    category: Category | None
    participants: list[Participant]
    age_min: int | None
    age_max: int | None
    age_min_months: int | None
    age_max_months: int | None
    price_cents: int
    currency: str
    ticket_covers: str
    ticket_unit: TicketUnit
    setting: Setting
    amenities: list[Amenity]
    lat: float | None
    lng: float | None
    address: str
    time_zone: str | None
    photo_url: str | None = Field(description="The first photo, in card size")
    photo_urls: list[str]
    opening_hours: list[OpeningPeriod]
    rating_avg: float
    rating_count: int
    created_at: datetime
    missing_fields: list[RequiredField] = Field(description="What publishing still needs")
    is_deletable: bool = Field(description="True for a draft that has never been published")
    upcoming_session_count: int
    next_session_starts_at: datetime | None


class ActivityCounts(ApiModel):
    draft: int = 0
    published: int = 0
    archived: int = 0


class ManagedActivityPage(Page[ManagedActivity]):
    counts: ActivityCounts
