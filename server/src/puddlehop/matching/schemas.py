from enum import StrEnum
from typing import Annotated, Self

from pydantic import Field, model_validator

from puddlehop.accounts.children import MAX_CHILD_COUNT
from puddlehop.activities.ages import MAX_AGE_MONTHS, MAX_AGE_YEARS
from puddlehop.activities.opening_hours import VenueTime
from puddlehop.activities.schemas import ActivityCard
from puddlehop.errors import InvalidFieldError
from puddlehop.geo.coordinates import Latitude, Longitude
from puddlehop.schemas import ApiModel, RequestModel
from puddlehop.search.schemas import (
    DEFAULT_RADIUS_KM,
    ChildIds,
    RadiusKm,
    ResultCount,
    SearchFilters,
)

DEFAULT_WITHIN_HOURS = 4
MAX_ADULT_COUNT = 10
DEFAULT_RADIUS_OPTIONS_KM = [5.0, 10.0, 25.0, 50.0, 100.0]
MAX_RADIUS_OPTION_COUNT = 8

AdultCount = Annotated[
    int, Field(ge=1, le=MAX_ADULT_COUNT, description="Counts where a ticket is for one person")
]


class TodayParameters(RequestModel):
    lat: Latitude
    lng: Longitude
    radius_km: RadiusKm = DEFAULT_RADIUS_KM
    child_id: ChildIds = Field(default=[])
    age: list[Annotated[int, Field(ge=0, le=MAX_AGE_YEARS)]] = Field(
        default=[], max_length=MAX_CHILD_COUNT, description="In years, for each other child"
    )
    age_months: list[Annotated[int, Field(ge=0, le=MAX_AGE_MONTHS)]] = Field(
        default=[], max_length=MAX_CHILD_COUNT, description="In months, for each other child"
    )
    adult_count: AdultCount = 1
    within_hours: int = Field(
        default=DEFAULT_WITHIN_HOURS, ge=1, le=24, description="24 is the rest of the day"
    )
    nap_start: VenueTime | None = Field(default=None, description="Such as 13:00, in venue time")
    nap_end: VenueTime | None = None
    is_rainy_day: bool = Field(default=False, description="Leaves out outdoor activities")
    cursor: str | None = None

    @model_validator(mode="after")
    def check_nap(self) -> Self:
        if (self.nap_start is None) != (self.nap_end is None):
            raise InvalidFieldError("napEnd", "must be given together with napStart")
        if self.nap_start and self.nap_end and self.nap_end <= self.nap_start:
            raise InvalidFieldError("napEnd", f"must be after napStart={self.nap_start}")
        return self


class AlternativeParameters(RequestModel):
    child_id: ChildIds = Field(default=[])
    qty: int = Field(
        default=1, ge=1, le=MAX_CHILD_COUNT, description="Tickets; ignored with childId"
    )


class PartyMatch(ApiModel):
    """An activity whose `availability` is the session or opening period that suits the party."""

    activity: ActivityCard
    is_bookable: bool = Field(description="False for a drop-in or an imported listing")
    ticket_count: int = Field(description="The qty to book")
    ticket_covers: str = Field(description="Such as 'One child and one adult'; may be empty")
    total_cents: int = Field(description="For `ticketCount` tickets, in the activity's currency")


class Alternatives(ApiModel):
    items: list[PartyMatch]


class SuggestionParameters(SearchFilters):
    radius_option_km: list[RadiusKm] = Field(
        default=DEFAULT_RADIUS_OPTIONS_KM,
        max_length=MAX_RADIUS_OPTION_COUNT,
        description="The radii that the app can show, such as whole miles",
    )


class FilterName(StrEnum):
    """A filter as the user sees it, which may stand for several parameters."""

    DATES = "dates"
    PRICE = "price"
    SETTING = "setting"
    AMENITIES = "amenities"
    CATEGORY = "category"
    PARTICIPANTS = "participants"
    AGES = "ages"
    TEXT = "text"


class SearchSuggestion(ResultCount):
    """One change and the count that it gives. Exactly one of the two fields is set."""

    radius_km: float | None = Field(default=None, description="The radius to widen to")
    dropped_filter: FilterName | None = None


class SearchSuggestionResult(ApiModel):
    suggestion: SearchSuggestion | None = Field(description="Null when no single change helps")
