"""Reading reviews and tips."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.activities.cards import build_cover_url
from puddlehop.activities.enums import ActivityStatus, Amenity
from puddlehop.activities.models import Activity
from puddlehop.activities.service import get_visible_activity
from puddlehop.errors import NotFoundError
from puddlehop.pagination import Page
from puddlehop.posts.views import (
    build_own_filter,
    build_post_detail,
    build_visible_filter,
    load_public_users,
)
from puddlehop.publishing.context import ViewContext
from puddlehop.reviews.attendance import find_attended_review_ids
from puddlehop.reviews.models import Review, ReviewKind
from puddlehop.reviews.schemas import (
    AmenityAnswer,
    OwnReview,
    OwnReviewPage,
    ReviewDetail,
    ReviewedActivity,
)
from puddlehop.time_paging import fetch_newest_page

SORT_COLUMNS = (Review.created_at, Review.id)


class ReviewNotFoundError(NotFoundError):
    code = "review_not_found"


def select_reviews(kind: ReviewKind | None) -> Select[Review]:
    return select(Review).where(Review.kind == kind) if kind else select(Review)


async def load_review_details(
    context: ViewContext, reviews: Sequence[Review]
) -> list[ReviewDetail]:
    author_ids = [review.user_id for review in reviews]
    authors = await load_public_users(context.database, author_ids, context.public_url)
    attended_ids = await find_attended_review_ids(context.database, reviews, context.now)
    return [
        ReviewDetail(
            **dict(build_post_detail(review, authors, context.public_url)),
            activity_id=review.activity_id,
            kind=review.kind,
            rating=review.rating,
            attended=review.id in attended_ids,
            amenity_answers=[
                AmenityAnswer(amenity=amenity, is_found=review.amenity_answers[amenity])
                for amenity in Amenity
                if amenity in review.amenity_answers
            ],
        )
        for review in reviews
    ]


async def load_review_detail(context: ViewContext, review: Review) -> ReviewDetail:
    [detail] = await load_review_details(context, [review])
    return detail


async def load_reviewed_activities(
    context: ViewContext, activity_ids: Sequence[UUID]
) -> dict[UUID, ReviewedActivity]:
    rows = await context.database.execute(
        select(Activity.id, Activity.title, Activity.photo_ids[1], Activity.status).where(
            Activity.id.in_(activity_ids)
        )
    )
    return {
        activity_id: ReviewedActivity(
            id=activity_id,
            title=title,
            photo_url=build_cover_url(context.public_url, photo_id),
            is_published=status is ActivityStatus.PUBLISHED,
        )
        for activity_id, title, photo_id, status in rows
    }


async def list_activity_reviews(
    context: ViewContext,
    activity_id: UUID,
    viewer: User | None,
    kind: ReviewKind | None,
    cursor: str | None,
) -> Page[ReviewDetail]:
    await get_visible_activity(context.database, activity_id, viewer)
    query = select_reviews(kind).where(
        Review.activity_id == activity_id, build_visible_filter(Review, viewer)
    )
    reviews, next_cursor = await fetch_newest_page(context.database, query, SORT_COLUMNS, cursor)
    return Page(items=await load_review_details(context, reviews), next_cursor=next_cursor)


async def find_user_review(
    database: AsyncSession, user_id: UUID, activity_id: UUID
) -> Review | None:
    """Return the user's one review of the activity, even if it is deleted."""
    return await database.scalar(
        select_reviews(ReviewKind.REVIEW).where(
            Review.user_id == user_id, Review.activity_id == activity_id
        )
    )


async def get_own_activity_review(
    context: ViewContext, user: User, activity_id: UUID
) -> ReviewDetail:
    review = await find_user_review(context.database, user.id, activity_id)
    if review is None or review.deleted_at is not None:
        raise ReviewNotFoundError(f"user_id={user.id} has not reviewed activity_id={activity_id}")
    return await load_review_detail(context, review)


async def load_own_reviews(context: ViewContext, reviews: Sequence[Review]) -> list[OwnReview]:
    activities = await load_reviewed_activities(context, [each.activity_id for each in reviews])
    return [
        OwnReview(**dict(detail), activity=activities[detail.activity_id])
        for detail in await load_review_details(context, reviews)
    ]


async def list_own_reviews(
    context: ViewContext, user: User, kind: ReviewKind | None, cursor: str | None
) -> OwnReviewPage:
    is_own = build_own_filter(Review, user.id)
    reviews, next_cursor = await fetch_newest_page(
        context.database, select_reviews(kind).where(is_own), SORT_COLUMNS, cursor
    )
    rows = await context.database.execute(
        select(Review.kind, func.count()).where(is_own).group_by(Review.kind)
    )
    counts = dict(rows.all())
    return OwnReviewPage(
        items=await load_own_reviews(context, reviews),
        next_cursor=next_cursor,
        review_count=counts.get(ReviewKind.REVIEW, 0),
        tip_count=counts.get(ReviewKind.TIP, 0),
    )
