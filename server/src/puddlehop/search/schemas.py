from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from puddlehop.accounts.children import MAX_CHILD_COUNT
from puddlehop.activities.ages import MAX_AGE_MONTHS, MAX_AGE_YEARS
from puddlehop.activities.enums import Amenity, Category, Participant, Setting
from puddlehop.activities.schemas import ActivityCard
from puddlehop.geo.coordinates import Coordinates, Latitude, Longitude
from puddlehop.pagination import Page
from puddlehop.schemas import ApiModel, CalendarDate, RequestModel

DEFAULT_RADIUS_KM = 25
MAX_RADIUS_KM = 100
MAX_QUERY_LENGTH = 200
MAX_INT32 = 2**31 - 1
MAX_RESULT_COUNT = 100
MAX_CLUSTER_COUNT = 200

RadiusKm = Annotated[float, Field(ge=1, le=MAX_RADIUS_KM)]
ChildIds = Annotated[
    list[UUID],
    Field(max_length=MAX_CHILD_COUNT, description="The caller's own children; all must match"),
]


class RelativeDate(StrEnum):
    TODAY = "today"
    WEEKEND = "weekend"


class SearchFilters(RequestModel):
    """Everything that decides whether an activity matches."""

    lat: Latitude
    lng: Longitude
    radius_km: RadiusKm = DEFAULT_RADIUS_KM
    q: str = Field(default="", max_length=MAX_QUERY_LENGTH)
    age: list[Annotated[int, Field(ge=0, le=MAX_AGE_YEARS)]] = Field(
        default=[], description="Ages in years; all must match"
    )
    age_months: list[Annotated[int, Field(ge=0, le=MAX_AGE_MONTHS)]] = Field(
        default=[], description="Ages in months; all must match"
    )
    child_id: ChildIds = Field(default=[])
    participants: list[Participant] = Field(default=[], description="Any may match")
    category: list[Category] = Field(default=[], description="Any may match")
    amenities: list[Amenity] = Field(default=[], description="All must be present")
    setting: Setting | None = Field(default=None, description="Each value also matches `both`")
    max_price_cents: int | None = Field(default=None, ge=0, le=MAX_INT32, description="0 is free")
    from_date: CalendarDate | None = Field(default=None, description="Inclusive, in venue time")
    to_date: CalendarDate | None = Field(default=None, description="Inclusive, in venue time")
    when: RelativeDate | None = Field(
        default=None, description="In place of fromDate and toDate; by the date at lat and lng"
    )

    @field_validator("to_date")
    @classmethod
    def check_date_order(
        cls, to_date: CalendarDate | None, info: ValidationInfo
    ) -> CalendarDate | None:
        from_date = info.data.get("from_date")
        if from_date and to_date and to_date < from_date:
            raise ValueError(f"must not be before fromDate={from_date}")
        return to_date

    @field_validator("when")
    @classmethod
    def check_no_dates(cls, when: RelativeDate | None, info: ValidationInfo) -> RelativeDate | None:
        if when and (info.data.get("from_date") or info.data.get("to_date")):
            raise ValueError("must not be combined with fromDate or toDate")
        return when

    @property
    def center(self) -> Coordinates:
        return Coordinates(self.lat, self.lng)


class SearchParameters(SearchFilters):
    cursor: str | None = None


class ClusterParameters(SearchFilters):
    south: Latitude
    north: Latitude
    west: Longitude
    east: Longitude = Field(description="Less than west when the viewport spans the antimeridian")

    @field_validator("north")
    @classmethod
    def check_latitude_order(cls, north: float, info: ValidationInfo) -> float:
        if north < info.data.get("south", north):
            raise ValueError(f"must not be less than south={info.data['south']}")
        return north


class SearchPage(Page[ActivityCard]):
    corrected_query: str | None = Field(description="The text searched for, if q had a typo")


class ResultCount(ApiModel):
    count: int
    is_capped: bool = Field(description="True when there are more than `count`")


class MapBounds(ApiModel):
    south: float
    north: float
    west: float
    east: float


class ActivityPin(ApiModel):
    id: UUID
    price_cents: int
    currency: str


class ActivityCluster(ResultCount):
    key: str = Field(description="The grid cell; stable while the map pans at one zoom level")
    lat: float
    lng: float
    bounds: MapBounds
    activity: ActivityPin | None = Field(description="Set when count is 1")
    is_single_venue: bool = Field(description="True when zooming in would not split the cluster")
    activity_ids: list[UUID] = Field(description="All of them for a single venue, else a few")


class ActivityClusters(ApiModel):
    items: list[ActivityCluster]


class ActivityCards(ApiModel):
    items: list[ActivityCard]


class NearestPlace(ResultCount):
    """A city, with the number of activities within the default radius of its position."""

    label: str
    lat: float
    lng: float
    distance_km: float


class NearestPlaces(ApiModel):
    items: list[NearestPlace]
