"""Reviews and tips. They are inserted in bulk, because posting each one would take seconds."""

from collections import Counter
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.factories import Factory
from dev.seed.accounts import NORA_EMAIL, get_seed_user
from dev.seed.files import SeedModel, load_seed_file
from puddlehop.accounts.models import User
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.posts.models import Visibility
from puddlehop.posts.service import compute_text_hash
from puddlehop.reviews.models import Review, ReviewKind
from puddlehop.reviews.tallies import TallyKey, add_to_tallies, count_contribution

FEATURED_TITLE = "Little Dino Diggers"
TITLES_REVIEWED_BY_NORA = {"Tumble Town Soft Play", "Splat! Toddler Painting", "Mini Pizza Makers"}
TITLES_WITH_TIPS_BY_NORA = {"A Day at Lakeshore Zoo", "Saturday Farmers Market"}
PHOTO_SHARE = 0.4
ANSWER_SHARE = 0.6


class GeneralReview(SeedModel):
    rating: int
    text: str


class SeedReviews(SeedModel):
    reviewers: list[str]
    general_reviews: list[GeneralReview]
    reviews: dict[str, str]
    tips: dict[str, str]


def get_reviewer_email(number: int) -> str:
    return f"reviewer{number}@example.com"


async def seed_reviews(factory: Factory) -> None:
    database, now = factory.database, factory.adapters.clock.now()
    data = load_seed_file("reviews", SeedReviews)
    nora = await get_seed_user(factory, NORA_EMAIL)
    reviewers = [
        await factory.create_user(email=get_reviewer_email(number), display_name=name)
        for number, name in enumerate(data.reviewers, start=1)
    ]
    activities = await database.scalars(
        select(Activity).where(
            Activity.status == ActivityStatus.PUBLISHED, Activity.title.in_(data.reviews)
        )
    )
    for activity in activities.all():
        reviews = build_activity_reviews(data, activity, reviewers, nora, now)
        database.add_all(reviews)
        # Each has a different author, so each is one family's whole contribution.
        counts = sum((count_contribution([review]) for review in reviews), Counter[TallyKey]())
        await add_to_tallies(database, activity.id, counts)


def build_activity_reviews(
    data: SeedReviews, activity: Activity, reviewers: list[User], nora: User, now: datetime
) -> list[Review]:
    title = activity.title
    random = Random(title)
    general_count = 13 if title == FEATURED_TITLE else random.randint(1, 8)
    entries: list[tuple[int | None, str]] = [(5, data.reviews[title])]
    if title in data.tips:
        entries.append((None, data.tips[title]))
    entries += [
        (each.rating, each.text) for each in random.sample(data.general_reviews, general_count)
    ]
    authors = random.sample(reviewers, len(entries))
    if title in TITLES_REVIEWED_BY_NORA:
        authors[0] = nora
    elif title in TITLES_WITH_TIPS_BY_NORA:
        authors[1] = nora

    reviews = []
    for author, (rating, text) in zip(authors, entries, strict=True):
        now -= timedelta(hours=random.randint(30, 500))
        review = build_review(activity, author, rating, text, now)
        if random.random() < ANSWER_SHARE:
            review.amenity_answers = dict.fromkeys(activity.amenities, True)
        reviews.append(review)
    if title == FEATURED_TITLE or random.random() < PHOTO_SHARE:
        reviews[0].photo_ids = activity.photo_ids[:3]
    return reviews


def build_review(
    activity: Activity, author: User, rating: int | None, text: str, created_at: datetime
) -> Review:
    return Review(
        id=uuid4(),
        activity_id=activity.id,
        user_id=author.id,
        kind=ReviewKind.REVIEW if rating else ReviewKind.TIP,
        rating=rating,
        text=text,
        text_hash=compute_text_hash(text),
        photo_ids=[],
        visibility=Visibility.VISIBLE,
        amenity_answers={},
        answered_at=created_at,
        created_at=created_at,
    )
