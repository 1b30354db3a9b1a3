"""Sample data for development. Each area is one module and one line in `SEED_STEPS`."""

from sqlalchemy import exists, select

from dev.factories import Factory
from dev.seed.curation import seed_curation
from dev.seed.listings import seed_listings
from puddlehop.activities.models import Activity

SEED_STEPS = [
    seed_listings,
    seed_curation,
]


async def seed_database(factory: Factory) -> None:
    """Run every step, unless the database already has activities."""
    if await factory.database.scalar(select(exists().select_from(Activity))):
        return
    for seed_step in SEED_STEPS:
        await seed_step(factory)
    await factory.database.commit()
