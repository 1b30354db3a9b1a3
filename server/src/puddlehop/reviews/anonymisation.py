"""What account deletion does to reviews and tips."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.reviews.models import Review
from puddlehop.reviews.tallies import lock_tallies, track_tallies


async def release_user_reviews(database: AsyncSession, user_id: UUID, delete_all: bool) -> None:
    """Strip the public reviews of `user_id` for anonymisation, and delete the others.

    Deleting the user then clears `Review.user_id`. Amenity answers go, because without an author
    nothing identifies a family's latest one.
    """
    is_by_user = Review.user_id == user_id
    activity_ids = await database.scalars(
        select(Review.activity_id).where(is_by_user).distinct().order_by(Review.activity_id)
    )
    for activity_id in activity_ids.all():
        await lock_tallies(database, activity_id)
        result = await database.scalars(
            select(Review).where(is_by_user, Review.activity_id == activity_id)
        )
        reviews = result.all()
        # An editor's decision may have purged the only one before the lock was granted.
        if not reviews:
            continue
        async with track_tallies(database, reviews[0]):
            for review in reviews:
                if delete_all or not review.is_public:
                    await database.delete(review)
                else:
                    review.photo_ids, review.amenity_answers = [], {}
                    review.client_request_id = None
