from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentUser, OptionalUser
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.pagination import Page
from puddlehop.posts.service import check_author
from puddlehop.publishing.context import RequestViewContext
from puddlehop.reviews import attendance, service, views
from puddlehop.reviews.models import Review, ReviewKind
from puddlehop.reviews.schemas import (
    NewReview,
    OwnReview,
    OwnReviewPage,
    ReviewChanges,
    ReviewDetail,
    ReviewPrompts,
    ReviewSummary,
)
from puddlehop.reviews.summary import load_review_summary

router = APIRouter(tags=["reviews"])


@router.get("/activities/{activity_id}/reviews")
async def list_reviews(
    activity_id: UUID,
    viewer: OptionalUser,
    context: RequestViewContext,
    kind: ReviewKind | None = None,
    cursor: str | None = None,
) -> Page[ReviewDetail]:
    """List the public reviews and tips, newest first."""
    return await views.list_activity_reviews(context, activity_id, viewer, kind, cursor)


@router.get("/activities/{activity_id}/review-summary")
async def get_review_summary(
    activity_id: UUID, viewer: OptionalUser, context: RequestViewContext
) -> ReviewSummary:
    return await load_review_summary(context, activity_id, viewer)


@router.post("/activities/{activity_id}/reviews", status_code=HTTPStatus.CREATED)
async def create_review(
    activity_id: UUID, body: NewReview, user: CurrentUser, context: RequestViewContext
) -> ReviewDetail:
    """Post a review or a tip. A second review gets 409 `review_exists`."""
    review = await service.create_review(context.database, user, activity_id, body, context.now)
    return await views.load_review_detail(context, review)


@router.get("/activities/{activity_id}/own-review")
async def get_own_activity_review(
    activity_id: UUID, user: CurrentUser, context: RequestViewContext
) -> ReviewDetail:
    """Return the review that caused `review_exists`, or 404 `review_not_found`."""
    return await views.get_own_activity_review(context, user, activity_id)


@router.patch("/reviews/{review_id}")
async def update_review(
    review_id: UUID, body: ReviewChanges, user: CurrentUser, context: RequestViewContext
) -> ReviewDetail:
    review = await service.update_review(context.database, user, review_id, body, context.now)
    return await views.load_review_detail(context, review)


@router.delete("/reviews/{review_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_review(
    review_id: UUID, user: CurrentUser, database: Database, now: CurrentTime
) -> None:
    await service.delete_review(database, user, review_id, now)


@router.get("/me/reviews")
async def list_own_reviews(
    user: CurrentUser,
    context: RequestViewContext,
    kind: ReviewKind | None = None,
    cursor: str | None = None,
) -> OwnReviewPage:
    """List the caller's reviews and tips, newest first, with the hidden and removed ones."""
    return await views.list_own_reviews(context, user, kind, cursor)


@router.get("/me/reviews/{review_id}")
async def get_own_review(
    review_id: UUID, user: CurrentUser, context: RequestViewContext
) -> OwnReview:
    review = check_author(await context.database.get(Review, review_id), review_id, user.id)
    [own_review] = await views.load_own_reviews(context, [review])
    return own_review


@router.get("/me/review-prompts")
async def list_review_prompts(user: CurrentUser, context: RequestViewContext) -> ReviewPrompts:
    """List up to 20 activities that the caller attended in 30 days and has not reviewed."""
    return ReviewPrompts(items=await attendance.list_review_prompts(context, user))
