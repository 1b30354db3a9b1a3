"""Sample data for development. Each area is one module and one line in `SEED_STEPS`."""

from sqlalchemy import exists, select

from dev.factories import Factory
from dev.seed.accounts import seed_accounts
from dev.seed.bookings import seed_bookings
from dev.seed.curation import seed_curation
from dev.seed.ideas import seed_ideas
from dev.seed.listings import seed_listings
from dev.seed.moderation import seed_moderation_queue
from dev.seed.payouts import seed_payouts
from dev.seed.providers import seed_providers
from dev.seed.reviews import seed_reviews
from dev.seed.saved import seed_saved_activities
from dev.seed.social import seed_social
from puddlehop.activities.models import Activity

SEED_STEPS = [
    seed_accounts,
    seed_listings,
    seed_providers,
    seed_bookings,
    seed_payouts,
    seed_saved_activities,
    seed_social,
    seed_curation,
    seed_reviews,
    seed_ideas,
    seed_moderation_queue,
]


async def seed_database(factory: Factory) -> None:
    """Run every step, unless the database already has activities."""
    if await factory.database.scalar(select(exists().select_from(Activity))):
        return
    for seed_step in SEED_STEPS:
        await seed_step(factory)
    await factory.database.commit()
