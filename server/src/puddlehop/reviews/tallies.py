"""Keeps `review_tallies` and the activity's rating equal to a recount of the public reviews."""

from collections import Counter
from collections.abc import AsyncIterator, Iterable, Mapping
from contextlib import asynccontextmanager
from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import Activity
from puddlehop.reviews.models import Review, ReviewTally

RATINGS = range(1, 6)
ANSWER_LIFETIME = timedelta(days=365)
NEVER = date.max

TIPS_METRIC = "tips"
CONFIRMING_FAMILIES_METRIC = "confirming_families"


class TallyKey(NamedTuple):
    metric: str
    expires_on: date = NEVER


def get_rating_metric(rating: int) -> str:
    return f"rating:{rating}"


def get_amenity_metric(amenity: str, is_found: bool) -> str:
    return f"{'found' if is_found else 'not_found'}:{amenity}"


def count_contribution(reviews: Iterable[Review]) -> Counter[TallyKey]:
    """Count what one family's `reviews` of one activity add to its tallies."""
    counts: Counter[TallyKey] = Counter()
    latest_answers: dict[str, tuple[bool, date]] = {}
    public_reviews = [review for review in reviews if review.is_public]
    for review in sorted(public_reviews, key=lambda each: (each.answered_at, each.id)):
        counts[TallyKey(get_rating_metric(review.rating) if review.rating else TIPS_METRIC)] += 1
        expires_on = review.answered_at.astimezone(UTC).date() + ANSWER_LIFETIME
        for amenity, is_found in review.amenity_answers.items():
            latest_answers[amenity] = (is_found, expires_on)

    for amenity, (is_found, expires_on) in latest_answers.items():
        counts[TallyKey(get_amenity_metric(amenity, is_found), expires_on)] += 1
    if expiry_dates := [expiry for is_found, expiry in latest_answers.values() if is_found]:
        counts[TallyKey(CONFIRMING_FAMILIES_METRIC, max(expiry_dates))] += 1
    return counts


async def load_contribution(database: AsyncSession, review: Review) -> Counter[TallyKey]:
    """Count the contribution of the author of `review`; an anonymised review stands alone."""
    is_by_author = Review.user_id == review.user_id if review.user_id else Review.id == review.id
    return count_contribution(
        await database.scalars(
            select(Review).where(Review.activity_id == review.activity_id, is_by_author)
        )
    )


async def lock_tallies(database: AsyncSession, activity_id: UUID) -> None:
    """Serialize the changes to the reviews of `activity_id`. Call it before reading them."""
    await database.execute(
        select(Activity.id).where(Activity.id == activity_id).with_for_update(key_share=True)
    )


@asynccontextmanager
async def track_tallies(database: AsyncSession, review: Review) -> AsyncIterator[None]:
    """Apply what the block does to the posts of `review`'s author. Requires `lock_tallies`."""
    previous_counts = await load_contribution(database, review)
    yield
    deltas = await load_contribution(database, review)
    deltas.subtract(previous_counts)
    await add_to_tallies(database, review.activity_id, deltas)


async def add_to_tallies(
    database: AsyncSession, activity_id: UUID, deltas: Mapping[TallyKey, int]
) -> None:
    rows = [
        {"activity_id": activity_id, "total": delta, **key._asdict()}
        for key, delta in deltas.items()
        if delta
    ]
    if not rows:
        return
    statement = insert(ReviewTally)
    await database.execute(
        statement.on_conflict_do_update(
            index_elements=[ReviewTally.activity_id, ReviewTally.expires_on, ReviewTally.metric],
            set_={"total": ReviewTally.total + statement.excluded.total},
        ),
        rows,
    )
    rating_count, rating_avg = compute_rating(await load_totals(database, activity_id, NEVER))
    await database.execute(
        update(Activity)
        .where(Activity.id == activity_id)
        .values(rating_count=rating_count, rating_avg=rating_avg)
    )


async def load_current_totals(
    database: AsyncSession, activity_id: UUID, now: datetime
) -> Counter[str]:
    return await load_totals(database, activity_id, now.astimezone(UTC).date() + timedelta(days=1))


async def load_totals(database: AsyncSession, activity_id: UUID, min_expiry: date) -> Counter[str]:
    rows = await database.execute(
        select(ReviewTally.metric, func.sum(ReviewTally.total))
        .where(ReviewTally.activity_id == activity_id, ReviewTally.expires_on >= min_expiry)
        .group_by(ReviewTally.metric)
    )
    return Counter(dict(rows.all()))


def compute_rating(totals: Counter[str]) -> tuple[int, float]:
    """Return the number of ratings and their mean, which is 0 when there are none."""
    rating_count = sum(totals[get_rating_metric(rating)] for rating in RATINGS)
    rating_sum = sum(rating * totals[get_rating_metric(rating)] for rating in RATINGS)
    return rating_count, rating_sum / rating_count if rating_count else 0.0
