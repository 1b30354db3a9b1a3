from uuid import UUID

from pydantic import Field

from puddlehop.activities.schemas import ActivityCard
from puddlehop.geo.coordinates import Latitude, Longitude
from puddlehop.ideas.models import IdeaAudience
from puddlehop.pagination import Page
from puddlehop.posts.schemas import NewPost, PostChanges, PostDetail


class NewIdea(NewPost):
    """The audience `nearby` requires `lat` and `lng`, of which only the city is stored."""

    audience: IdeaAudience
    lat: Latitude | None = None
    lng: Longitude | None = None
    activity_id: UUID | None = None


class IdeaChanges(PostChanges):
    """An omitted field keeps its value, and only `activityId` is cleared by null."""

    audience: IdeaAudience | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    activity_id: UUID | None = None


class IdeaDetail(PostDetail):
    audience: IdeaAudience
    city_label: str | None = Field(description="Null unless the audience is `nearby`")
    activity: ActivityCard | None = Field(description="Null also while it is unpublished")


class OwnIdeaPage(Page[IdeaDetail]):
    idea_count: int
