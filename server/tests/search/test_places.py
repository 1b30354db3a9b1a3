import pytest
from sqlalchemy import update

from puddlehop.activities.models import Activity

MADISON = {"lat": 43.07, "lng": -89.40}


@pytest.fixture
def get_places(search):
    async def get_items(**center):
        return (await search("/activities/nearest-places", **center))["items"]

    return get_items


async def test_no_activities_give_no_places(get_places):
    assert await get_places(**MADISON) == []


async def test_place_is_the_city_with_its_count_and_distance(factory, get_places):
    await factory.create_activity(lat=41.92, lng=-87.65)
    await factory.create_activity(lat=41.74, lng=-87.60)

    [place] = await get_places(**MADISON)

    assert (place["label"], place["count"]) == ("Chicago, IL", 2)
    assert place["distanceKm"] == pytest.approx(198, abs=5)


async def test_three_nearest_cities_are_listed_at_any_distance(factory, get_places):
    for lat, lng in [(35.68, 139.69), (51.51, -0.13), (47.61, -122.33), (41.88, -87.63)]:
        await factory.create_activity(lat=lat, lng=lng)

    labels = [place["label"] for place in await get_places(**MADISON)]

    assert labels == ["Chicago, IL", "Seattle, WA", "London, United Kingdom"]


async def test_remote_activity_is_found_from_its_place(factory, get_places, search_titles):
    await factory.create_activity(title="Desert walk", lat=-25.0, lng=127.0)

    [place] = await get_places(**MADISON)

    assert await search_titles(lat=place["lat"], lng=place["lng"]) == ["Desert walk"]


async def test_city_without_published_activities_is_not_listed(factory, database, get_places):
    await factory.create_activity()

    await database.execute(update(Activity).values(status="archived"))
    await database.commit()

    assert await get_places(**MADISON) == []
