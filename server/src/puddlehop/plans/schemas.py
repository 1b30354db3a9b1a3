import datetime as dt
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from puddlehop.accounts.schemas import PublicUser
from puddlehop.activities.schemas import ActivityCard, SessionSummary
from puddlehop.schemas import ApiModel, CalendarDate, RequestModel

MAX_TITLE_LENGTH = 120
MAX_COMMENT_LENGTH = 2000
# Room for a whole pasted invitation.
MAX_INVITE_TEXT_LENGTH = 1000

PlanTitle = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]


class NewPlan(RequestModel):
    title: PlanTitle
    date: CalendarDate | None = None


class PlanChanges(RequestModel):
    """An omitted field keeps its value. Null clears the date."""

    title: PlanTitle | None = None
    date: CalendarDate | None = None

    @model_validator(mode="after")
    def check_title_is_kept(self) -> Self:
        if "title" in self.model_fields_set and self.title is None:
            raise ValueError("title must not be null")
        return self


class InviteCodeInput(RequestModel):
    invite_code: str = Field(
        max_length=MAX_INVITE_TEXT_LENGTH, description="The code as typed, or text with its link"
    )


class NewPlanItem(RequestModel):
    activity_id: UUID
    session_id: UUID | None = None
    comment: str | None = Field(None, max_length=MAX_COMMENT_LENGTH)


class NewPlanComment(RequestModel):
    text: str = Field(min_length=1, max_length=MAX_COMMENT_LENGTH)
    client_request_id: UUID | None = Field(None, description="A repeat returns the first comment")


class InvitePreview(ApiModel):
    title: str
    plan_id: UUID | None = Field(description="Null unless the caller is already a member")


class PlanRole(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class PlanMemberProfile(PublicUser):
    role: PlanRole


class PlanItemDetail(ApiModel):
    id: UUID
    plan_id: UUID
    activity_id: UUID
    activity: ActivityCard | None = Field(description="Null when it is no longer published")
    session: SessionSummary | None
    is_session_cancelled: bool
    author_id: UUID | None
    comment: str | None
    votes: list[UUID] = Field(description="The ids of the members who voted, earliest first")
    booked_member_ids: list[UUID] = Field(
        description="Members who have booked and chose to show it"
    )
    has_booked: bool = Field(description="Whether the caller has a confirmed booking for it")
    is_booking_shared: bool = Field(description="Whether the caller chose to show their booking")
    can_remove: bool


class PlanCommentDetail(ApiModel):
    id: UUID
    author: PublicUser
    text: str
    created_at: dt.datetime
    can_delete: bool


class PlanSummary(ApiModel):
    id: UUID
    owner_id: UUID
    title: str
    date: dt.date | None
    cover_photo_url: str | None = Field(description="From the first published proposal")
    members: list[PlanMemberProfile] = Field(description="Longest-standing first")
    item_count: int


class PlanDetail(PlanSummary):
    invite_code: str | None = Field(description="Null unless the caller is the owner")
    invite_url: str | None = Field(description="Null unless the caller is the owner")
    items: list[PlanItemDetail] = Field(description="Earliest proposal first")
    top_item_id: UUID | None = Field(description="The one of several proposals with most votes")
    latest_comments: list[PlanCommentDetail] = Field(description="Up to three, newest first")
    comment_count: int
