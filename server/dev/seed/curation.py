"""Best-of lists, and the campaigns that suit the current month."""

from datetime import timedelta

from sqlalchemy import select

from dev.factories import Factory
from dev.seed.files import SeedModel, load_seed_file
from puddlehop.activities.models import Activity
from puddlehop.curation.models import BestOfList, Campaign

CAMPAIGN_DURATION = timedelta(weeks=10)


class SeedList(SeedModel):
    title: str
    description: str
    region_lat: float
    region_lng: float
    radius_km: int
    activities: list[str]


class SeedCampaign(SeedModel):
    title: str
    description: str
    picture: str
    months: list[int]
    activities: list[str]


class SeedCuration(SeedModel):
    lists: list[SeedList]
    campaigns: list[SeedCampaign]


async def seed_curation(factory: Factory) -> None:
    curation = load_seed_file("curation", SeedCuration)
    rows = await factory.database.execute(select(Activity.title, Activity.id))
    ids_by_title = {row.title: row.id for row in rows}
    today = factory.adapters.clock.now().date()

    factory.database.add_all(
        BestOfList(
            **entry.model_dump(exclude={"activities"}),
            activity_ids=[ids_by_title[title] for title in entry.activities],
        )
        for entry in curation.lists
    )
    current_campaigns = [entry for entry in curation.campaigns if today.month in entry.months]
    # Home shows the latest start first, so each campaign starts a day before the previous one.
    for elapsed_days, entry in enumerate(current_campaigns, start=7):
        starts_on = today - timedelta(days=elapsed_days)
        factory.database.add(
            Campaign(
                title=entry.title,
                description=entry.description,
                photo_id=await factory.store_picture(f"campaigns/{entry.picture}"),
                starts_on=starts_on,
                ends_on=starts_on + CAMPAIGN_DURATION,
                activity_ids=[ids_by_title[title] for title in entry.activities],
            )
        )
