from sqlalchemy import select

from dev.factories import Factory
from dev.seed.accounts import NORA_EMAIL, get_seed_user
from puddlehop.activities.enums import ActivityStatus, Category
from puddlehop.activities.models import Activity
from puddlehop.saved.service import save_activity

SAVED_CATEGORIES = [Category.ANIMALS, Category.SWIMMING, Category.MUSEUMS, Category.STORIES]


async def seed_saved_activities(factory: Factory) -> None:
    nora = await get_seed_user(factory, NORA_EMAIL)
    for category in SAVED_CATEGORIES:
        activity_ids = await factory.database.scalars(
            select(Activity.id)
            .where(Activity.category == category, Activity.status == ActivityStatus.PUBLISHED)
            .order_by(Activity.age_min_months, Activity.title)
            .limit(1)
        )
        now = factory.adapters.clock.now()
        await save_activity(factory.database, nora.id, activity_ids.one(), now)
