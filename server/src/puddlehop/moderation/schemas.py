from datetime import datetime
from uuid import UUID

from pydantic import Field

from puddlehop.accounts.schemas import PublicUser
from puddlehop.moderation.models import ReportTargetType
from puddlehop.pagination import Page
from puddlehop.schemas import ApiModel, RequestModel

MAX_REASON_LENGTH = 500


class NewReport(RequestModel):
    target_type: ReportTargetType
    target_id: UUID
    reason: str = Field(min_length=1, max_length=MAX_REASON_LENGTH, description="Shown to editors")


class ModeratedUser(PublicUser):
    is_suspended: bool


class EarlierVersion(ApiModel):
    text: str
    photo_urls: list[str]


class ReportedContent(ApiModel):
    author: ModeratedUser | None = Field(description="For an activity, its provider's owner")
    text: str = ""
    photo_urls: list[str] = Field(default_factory=list)
    rating: int | None = None
    activity_id: UUID | None = Field(None, description="The target, or the activity it is about")
    activity_title: str | None = None
    is_hidden: bool = False
    is_deleted: bool = Field(False, description="By its author, after it was reported")
    edited_at: datetime | None = None
    earlier_versions: list[EarlierVersion] = Field(
        default_factory=list,
        description="What reporters saw before the author's edits, oldest first",
    )


class ReportReason(ApiModel):
    reason: str
    count: int


class QueueItem(ApiModel):
    id: UUID = Field(description="The case")
    target_type: ReportTargetType
    target_id: UUID
    content: ReportedContent
    report_count: int
    reasons: list[ReportReason] = Field(description="The most frequent ones, in that order")
    last_reported_at: datetime


class QueuePage(Page[QueueItem]):
    open_count: int
