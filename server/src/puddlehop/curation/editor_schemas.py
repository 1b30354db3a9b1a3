from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from puddlehop.activities.fields import Title
from puddlehop.activities.schemas import ActivityCard
from puddlehop.geo.coordinates import Latitude, Longitude
from puddlehop.schemas import ApiModel, CalendarDate, RequestModel

MAX_DESCRIPTION_LENGTH = 500
MAX_ACTIVITY_COUNT = 50
MAX_REGION_RADIUS_KM = 500


class CollectionInput(RequestModel):
    title: Title
    description: str = Field("", max_length=MAX_DESCRIPTION_LENGTH)
    activity_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_ACTIVITY_COUNT)]


class BestOfListInput(CollectionInput):
    region_lat: Latitude
    region_lng: Longitude
    radius_km: int = Field(ge=1, le=MAX_REGION_RADIUS_KM)
    starts_on: CalendarDate | None = None
    ends_on: CalendarDate | None = None


class CampaignInput(CollectionInput):
    image_url: str = Field(description="A url from the caller's POST /media, or the current one")
    starts_on: CalendarDate
    ends_on: CalendarDate


class WindowState(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    ENDED = "ended"


class EditorCollection(ApiModel):
    id: UUID
    title: str
    description: str
    state: WindowState
    activity_ids: list[UUID]


class EditorList(EditorCollection):
    region_lat: float
    region_lng: float
    region_label: str
    radius_km: int
    starts_on: date | None
    ends_on: date | None
    cover_url: str | None = Field(description="Of the first published activity")


class EditorListDetail(EditorList):
    activities: list[ActivityCard] = Field(description="The published ones, in order")


class EditorCampaign(EditorCollection):
    image_url: str
    starts_on: date
    ends_on: date


class EditorCampaignDetail(EditorCampaign):
    activities: list[ActivityCard] = Field(description="The published ones, in order")
