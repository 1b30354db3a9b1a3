import pytest
from sqlalchemy import func, select

from dev.factories import CHICAGO
from dev.seed import seed_database
from dev.seed.curation import SeedCuration
from dev.seed.files import load_seed_file
from puddlehop.activities.enums import Category
from puddlehop.activities.models import Activity


async def test_seed_fills_every_category(factory, database):
    await seed_database(factory)

    assert set(await database.scalars(select(Activity.category))) == set(Category)


async def test_seed_gives_home_its_lists_and_campaigns(factory, client):
    await seed_database(factory)

    highlights = (await client.get("/highlights", params=CHICAGO._asdict())).json()

    assert highlights["campaigns"][0]["title"] == "Winter wonders"
    assert highlights["lists"][0]["title"] == "Best of Chicago"


async def test_database_with_activities_is_not_seeded(factory, database):
    await factory.create_activity()

    await seed_database(factory)

    assert await database.scalar(select(func.count(Activity.id))) == 1


@pytest.mark.parametrize("month", range(1, 13))
def test_every_month_has_three_campaigns(month):
    campaigns = load_seed_file("curation", SeedCuration).campaigns

    assert sum(month in campaign.months for campaign in campaigns) == 3
