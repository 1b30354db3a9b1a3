"""Writing reviews and tips."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.locking import lock_user
from puddlehop.accounts.models import User
from puddlehop.activities.service import get_published_activity
from puddlehop.errors import ConflictError, ForbiddenError, InvalidFieldError
from puddlehop.posts import service as posts
from puddlehop.providers.service import can_manage_provider
from puddlehop.reviews.models import Review, ReviewKind
from puddlehop.reviews.schemas import NewReview, ReviewChanges
from puddlehop.reviews.tallies import lock_tallies, track_tallies


class ReviewExistsError(ConflictError):
    code = "review_exists"


class OwnActivityError(ForbiddenError):
    code = "own_activity"


async def lock_review(database: AsyncSession, review_id: UUID) -> Review | None:
    """Lock the review or tip, and the tallies of its activity."""
    activity_id = await database.scalar(select(Review.activity_id).where(Review.id == review_id))
    if activity_id is None:
        return None
    await lock_tallies(database, activity_id)
    return await posts.lock_post(database, Review, Review.id == review_id)


async def lock_own_review(database: AsyncSession, user: User, review_id: UUID) -> Review:
    await lock_user(database, user.id)
    return posts.check_author(await lock_review(database, review_id), review_id, user.id)


async def lock_deleted_predecessor(
    database: AsyncSession, user: User, activity_id: UUID, request: NewReview
) -> Review | None:
    """Return the deleted post that `request` reposts, or raise ReviewExistsError."""
    conditions = [
        Review.user_id == user.id,
        Review.activity_id == activity_id,
        Review.kind == request.kind,
    ]
    if request.kind is ReviewKind.TIP:
        text_hash = posts.compute_text_hash(request.text)
        conditions += [Review.text_hash == text_hash, Review.deleted_at.is_not(None)]
    review = await posts.lock_post(database, Review, *conditions)
    if review is not None and review.deleted_at is None:
        raise ReviewExistsError(f"review_id={review.id} already reviews activity_id={activity_id}")
    return review


def set_assessment(review: Review, request: NewReview | ReviewChanges, now: datetime) -> None:
    if review.kind is ReviewKind.REVIEW and request.rating is not None:
        review.rating = request.rating
    if request.amenity_answers is None:
        return
    answers = {answer.amenity.value: answer.is_found for answer in request.amenity_answers}
    # Correcting the text must not renew old answers.
    if answers != review.amenity_answers:
        review.amenity_answers, review.answered_at = answers, now


async def create_review(
    database: AsyncSession, user: User, activity_id: UUID, request: NewReview, now: datetime
) -> Review:
    if request.kind is ReviewKind.REVIEW and request.rating is None:
        raise InvalidFieldError("rating", "is required when kind is review")
    await lock_user(database, user.id)
    if retried_review := await posts.find_retried_post(database, Review, user.id, request):
        return retried_review
    activity = await get_published_activity(database, activity_id)
    if can_manage_provider(user, activity.provider):
        raise OwnActivityError(f"user_id={user.id} manages activity_id={activity_id}")

    await lock_tallies(database, activity_id)
    review = await lock_deleted_predecessor(database, user, activity_id, request) or Review(
        id=uuid4(), user_id=user.id, activity_id=activity_id, kind=request.kind
    )
    async with track_tallies(database, review):
        await posts.publish_post(database, review, user.id, request, now)
        set_assessment(review, request, now)
        database.add(review)
    return review


async def update_review(
    database: AsyncSession, user: User, review_id: UUID, changes: ReviewChanges, now: datetime
) -> Review:
    review = await lock_own_review(database, user, review_id)
    async with track_tallies(database, review):
        await posts.set_content(database, review, user.id, changes)
        set_assessment(review, changes, now)
        review.edited_at = now
    return review


async def delete_review(database: AsyncSession, user: User, review_id: UUID, now: datetime) -> None:
    review = await lock_own_review(database, user, review_id)
    async with track_tallies(database, review):
        await posts.delete_post(database, review, now)
