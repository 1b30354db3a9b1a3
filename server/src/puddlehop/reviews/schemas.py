from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from puddlehop.activities.enums import Amenity
from puddlehop.pagination import Page
from puddlehop.posts.schemas import NewPost, PostChanges, PostDetail
from puddlehop.reviews.models import ReviewKind
from puddlehop.schemas import ApiModel, RequestModel

Rating = Annotated[int, Field(ge=1, le=5, strict=True, description="Ignored for a tip")]


class AmenityAnswer(RequestModel):
    amenity: Amenity
    is_found: bool


AmenityAnswers = Annotated[list[AmenityAnswer], Field(max_length=len(Amenity))]


class NewReview(NewPost):
    kind: ReviewKind = ReviewKind.REVIEW
    rating: Rating | None = None
    amenity_answers: AmenityAnswers = Field(default_factory=list)


class ReviewChanges(PostChanges):
    """An omitted or null field keeps its value. The kind cannot change."""

    rating: Rating | None = None
    amenity_answers: AmenityAnswers | None = None


class ReviewDetail(PostDetail):
    activity_id: UUID
    kind: ReviewKind
    rating: int | None = Field(description="Null for a tip")
    amenity_answers: list[AmenityAnswer]
    attended: bool = Field(description="Whether the author booked a session that has ended")


class ReviewedActivity(ApiModel):
    id: UUID
    title: str
    photo_url: str | None
    is_published: bool


class OwnReview(ReviewDetail):
    activity: ReviewedActivity


class OwnReviewPage(Page[OwnReview]):
    """The counts include hidden and removed items, whatever the `kind` filter."""

    review_count: int
    tip_count: int


class RatingBucket(ApiModel):
    rating: int
    count: int


class AmenityConfirmation(ApiModel):
    amenity: Amenity
    found_count: int
    not_found_count: int


class ReviewEligibility(StrEnum):
    ALLOWED = "allowed"
    SIGN_IN_REQUIRED = "signInRequired"
    ALREADY_REVIEWED = "alreadyReviewed"
    REVIEW_REMOVED = "reviewRemoved"
    # The only value that rules out tips too.
    OWN_ACTIVITY = "ownActivity"


class ReviewSummary(ApiModel):
    rating_avg: float
    rating_count: int
    tip_count: int
    histogram: list[RatingBucket] = Field(description="From 5 stars to 1")
    amenities: list[AmenityConfirmation] = Field(
        description="Each family's latest answer of the past year; unanswered ones are left out"
    )
    confirming_family_count: int = Field(description="Families that found at least one amenity")
    own_review: ReviewDetail | None
    can_review: bool = Field(description="Whether `eligibility` is `allowed`")
    eligibility: ReviewEligibility
    attended_at: datetime | None = Field(description="The caller's latest visit, in venue time")


class ReviewPrompt(ApiModel):
    activity_id: UUID
    title: str
    photo_url: str | None
    attended_at: datetime = Field(description="The session's start, in venue time")


class ReviewPrompts(ApiModel):
    items: list[ReviewPrompt]
