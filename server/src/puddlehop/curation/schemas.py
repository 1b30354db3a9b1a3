from datetime import date
from uuid import UUID

from puddlehop.activities.schemas import ActivityCard
from puddlehop.schemas import ApiModel


class CampaignBanner(ApiModel):
    id: UUID
    title: str
    description: str
    image_url: str
    starts_on: date
    ends_on: date
    activity_count: int


class CampaignDetail(CampaignBanner):
    activities: list[ActivityCard]


class BestOfListDetail(ApiModel):
    id: UUID
    title: str
    description: str
    activity_count: int
    activities: list[ActivityCard]


class Highlights(ApiModel):
    """What Home shows above the nearby activities. Each list holds only its first cards."""

    campaigns: list[CampaignBanner]
    lists: list[BestOfListDetail]
