import pytest

from dev.factories import CHICAGO

# About 13 km north of the centre.
FAR_LAT = CHICAGO.lat + 0.12


@pytest.fixture
def get_suggestion(family):
    async def get_suggestion(**parameters):
        response = await family.get("/activities/suggestion", params=CHICAGO._asdict() | parameters)
        return response.json()["suggestion"]

    return get_suggestion


async def test_suggests_the_smallest_radius_that_has_matches(factory, get_suggestion):
    await factory.create_activity(lat=FAR_LAT)
    await factory.create_activity(lat=CHICAGO.lat + 0.5)

    suggestion = await get_suggestion(radiusKm=2, radiusOptionKm=[80, 1, 8, 16])

    assert suggestion == {"radiusKm": 16, "droppedFilter": None, "count": 1, "isCapped": False}


async def test_suggests_the_change_with_the_most_matches(factory, get_suggestion):
    await factory.create_activity(lat=FAR_LAT, setting="outdoor")
    await factory.create_activity(setting="indoor")
    for _ in range(2):
        await factory.create_activity(setting="outdoor", price_cents=500)

    suggestion = await get_suggestion(radiusKm=5, maxPriceCents=0, setting="outdoor")

    assert (suggestion["droppedFilter"], suggestion["count"]) == ("price", 2)


async def test_keeps_the_text_while_another_change_helps(factory, get_suggestion):
    await factory.create_activity(title="Pottery", lat=FAR_LAT)
    for _ in range(2):
        await factory.create_activity(title="Soccer")

    assert (await get_suggestion(q="pottery", radiusKm=5))["radiusKm"] == 25


async def test_drops_the_children_when_nothing_else_helps(leo, factory, get_suggestion):
    await factory.create_activity(age_min_months=36)

    assert (await get_suggestion(childId=leo.id))["droppedFilter"] == "ages"


async def test_drops_both_dates_together(factory, get_suggestion):
    await factory.create_activity()

    suggestion = await get_suggestion(fromDate="2027-02-01", toDate="2027-02-02")

    assert suggestion["droppedFilter"] == "dates"


async def test_suggests_nothing_when_no_single_change_helps(factory, get_suggestion):
    await factory.create_activity(setting="indoor", price_cents=500)

    assert await get_suggestion(maxPriceCents=0, setting="outdoor") is None
