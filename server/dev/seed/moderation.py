"""The moderation queue: a hidden review, a reported photo and a reported activity."""

from datetime import timedelta
from uuid import UUID

from dev.factories import Factory
from dev.seed.accounts import get_seed_user
from dev.seed.ideas import get_seed_activity
from dev.seed.reviews import get_reviewer_email
from puddlehop.moderation.models import ReportTargetType
from puddlehop.moderation.reports import file_report
from puddlehop.moderation.schemas import NewReport
from puddlehop.reviews.models import Review, ReviewKind
from puddlehop.reviews.schemas import NewReview
from puddlehop.reviews.service import create_review

POST_AGE = timedelta(hours=5)


async def seed_moderation_queue(factory: Factory) -> None:
    spam_text = "Skip this class. Message me for half-price private lessons instead."
    spam = await add_review(
        factory, "Chris M.", "Duckling Swim Club", NewReview(rating=1, text=spam_text)
    )
    await add_reports(factory, ReportTargetType.REVIEW, spam.id, ["Spam"] * 3, age_minutes=12)

    tip_request = NewReview(kind=ReviewKind.TIP, text="Do not miss the barn on your way out!")
    tip = await add_review(factory, "Alex T.", "Penguin Skate", tip_request)
    tip.photo_ids = [await factory.store_picture("covers/farm-visit")]
    await add_reports(factory, ReportTargetType.TIP, tip.id, ["Wrong place"], age_minutes=65)

    activity = await get_seed_activity(factory, "Splat! Toddler Painting")
    await add_reports(
        factory, ReportTargetType.ACTIVITY, activity.id, ["Wrong price"] * 2, age_minutes=26 * 60
    )


async def add_review(factory: Factory, author_name: str, title: str, request: NewReview) -> Review:
    email = f"{author_name.split()[0].lower()}@example.com"
    author = await factory.create_user(email=email, display_name=author_name)
    activity = await get_seed_activity(factory, title)
    created_at = factory.adapters.clock.now() - POST_AGE
    return await create_review(factory.database, author, activity.id, request, created_at)


async def add_reports(
    factory: Factory,
    target_type: ReportTargetType,
    target_id: UUID,
    reasons: list[str],
    age_minutes: int,
) -> None:
    reported_at = factory.adapters.clock.now() - timedelta(minutes=age_minutes)
    for number, reason in enumerate(reasons, start=1):
        reporter = await get_seed_user(factory, get_reviewer_email(number))
        request = NewReport(target_type=target_type, target_id=target_id, reason=reason)
        await file_report(factory.database, reporter, request, reported_at)
