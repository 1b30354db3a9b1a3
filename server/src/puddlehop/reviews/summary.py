"""The block above the reviews on Activity Detail."""

from collections import Counter
from uuid import UUID

from puddlehop.accounts.models import User
from puddlehop.activities.enums import Amenity
from puddlehop.activities.models import Activity
from puddlehop.activities.service import get_visible_activity
from puddlehop.posts.models import Visibility
from puddlehop.providers.service import can_manage_provider
from puddlehop.publishing.context import ViewContext
from puddlehop.reviews import tallies
from puddlehop.reviews.attendance import find_latest_visit
from puddlehop.reviews.models import Review
from puddlehop.reviews.schemas import (
    AmenityConfirmation,
    RatingBucket,
    ReviewEligibility,
    ReviewSummary,
)
from puddlehop.reviews.views import find_user_review, load_review_detail


def get_eligibility(
    viewer: User | None, activity: Activity, review: Review | None
) -> ReviewEligibility:
    if viewer is None:
        return ReviewEligibility.SIGN_IN_REQUIRED
    if can_manage_provider(viewer, activity.provider):
        return ReviewEligibility.OWN_ACTIVITY
    if review is not None and review.visibility is Visibility.REMOVED:
        return ReviewEligibility.REVIEW_REMOVED
    if review is not None and review.deleted_at is None:
        return ReviewEligibility.ALREADY_REVIEWED
    return ReviewEligibility.ALLOWED


def list_amenity_confirmations(totals: Counter[str]) -> list[AmenityConfirmation]:
    confirmations = [
        AmenityConfirmation(
            amenity=amenity,
            found_count=totals[tallies.get_amenity_metric(amenity, is_found=True)],
            not_found_count=totals[tallies.get_amenity_metric(amenity, is_found=False)],
        )
        for amenity in Amenity
    ]
    return [each for each in confirmations if each.found_count or each.not_found_count]


async def load_review_summary(
    context: ViewContext, activity_id: UUID, viewer: User | None
) -> ReviewSummary:
    database = context.database
    activity = await get_visible_activity(database, activity_id, viewer)
    totals = await tallies.load_current_totals(database, activity_id, context.now)
    rating_count, rating_avg = tallies.compute_rating(totals)
    review = await find_user_review(database, viewer.id, activity_id) if viewer else None
    eligibility = get_eligibility(viewer, activity, review)
    own_review = None
    if review is not None and review.deleted_at is None:
        own_review = await load_review_detail(context, review)
    return ReviewSummary(
        rating_avg=rating_avg,
        rating_count=rating_count,
        tip_count=totals[tallies.TIPS_METRIC],
        histogram=[
            RatingBucket(rating=rating, count=totals[tallies.get_rating_metric(rating)])
            for rating in reversed(tallies.RATINGS)
        ],
        amenities=list_amenity_confirmations(totals),
        confirming_family_count=totals[tallies.CONFIRMING_FAMILIES_METRIC],
        own_review=own_review,
        can_review=eligibility is ReviewEligibility.ALLOWED,
        eligibility=eligibility,
        attended_at=await find_latest_visit(context, viewer, activity) if viewer else None,
    )
