from uuid import uuid4

import pytest

from dev.factories import CHICAGO
from puddlehop.search import clusters, criteria, service

CITY_VIEWPORT = {"south": 41.7, "north": 42.1, "west": -87.9, "east": -87.5}
WORLD_VIEWPORT = {"south": -90, "north": 90, "west": -180, "east": 180}


@pytest.fixture
def get_clusters(search):
    async def get_items(**parameters):
        return (await search("/activities/clusters", **CITY_VIEWPORT | parameters))["items"]

    return get_items


async def test_count_applies_the_filters(create_activities, search):
    await create_activities(3, title="Yoga", price_cents=0)
    await create_activities(1, title="Yoga", price_cents=900)
    await create_activities(1, title="Chess", price_cents=0)

    result = await search("/activities/count", q="yoag", maxPriceCents=0)

    assert result == {"count": 3, "isCapped": False}


@pytest.mark.parametrize(("activity_count", "is_capped"), [(3, False), (5, True)])
async def test_count_is_capped(create_activities, search, monkeypatch, activity_count, is_capped):
    monkeypatch.setattr(service, "MAX_RESULT_COUNT", 3)
    await create_activities(activity_count)

    assert await search("/activities/count") == {"count": 3, "isCapped": is_capped}


async def test_single_activity_is_a_pin_with_its_price(factory, get_clusters):
    activity = await factory.create_activity(price_cents=1200, currency="EUR")

    [cluster] = await get_clusters()

    assert cluster["activity"] == {"id": str(activity.id), "priceCents": 1200, "currency": "EUR"}
    assert (cluster["lat"], cluster["lng"]) == CHICAGO


async def test_close_activities_form_a_cluster_with_their_bounds(factory, get_clusters):
    await factory.create_activity(lat=41.90, lng=-87.65)
    await factory.create_activity(lat=41.91, lng=-87.66)

    [cluster] = await get_clusters()

    assert (cluster["count"], cluster["activity"], cluster["isSingleVenue"]) == (2, None, False)
    assert cluster["bounds"] == {"south": 41.90, "north": 41.91, "west": -87.66, "east": -87.65}


async def test_zooming_in_splits_a_cluster(factory, get_clusters):
    await factory.create_activity(lat=41.90, lng=-87.65)
    await factory.create_activity(lat=41.91, lng=-87.66)
    [cluster] = await get_clusters()

    zoomed_clusters = await get_clusters(**cluster["bounds"])

    assert [each["count"] for each in zoomed_clusters] == [1, 1]


async def test_activities_at_one_point_are_all_reachable(create_activities, get_clusters, search):
    activities = await create_activities(clusters.SAMPLE_ID_COUNT + 2)

    [cluster] = await get_clusters()
    cards = (await search("/activities/cards", id=cluster["activityIds"]))["items"]

    assert cluster["isSingleVenue"]
    assert {card["id"] for card in cards} == {str(activity.id) for activity in activities}


async def test_activity_on_a_cell_corner_is_counted_once(factory, get_clusters):
    await factory.create_activity(lat=42.0, lng=-87.75)

    assert [cluster["count"] for cluster in await get_clusters()] == [1]


@pytest.mark.parametrize("max_index_frequency", [0, 1])
async def test_clusters_apply_the_filters(factory, get_clusters, monkeypatch, max_index_frequency):
    monkeypatch.setattr(criteria, "AGGREGATE_MAX_INDEX_FREQUENCY", max_index_frequency)
    await factory.create_activity(title="Yoga", setting="outdoor")
    await factory.create_activity(title="Yoga", setting="indoor")
    await factory.create_activity(title="Chess", setting="outdoor")

    [cluster] = await get_clusters(q="yoga", setting="outdoor")

    assert cluster["count"] == 1


async def test_world_viewport_is_limited_to_the_radius(factory, get_clusters):
    await factory.create_activity()
    await factory.create_activity(lat=51.5, lng=-0.1)

    assert [cluster["count"] for cluster in await get_clusters(**WORLD_VIEWPORT)] == [1]


async def test_viewport_may_span_the_antimeridian(factory, get_clusters):
    for lng in (179.9, -179.9, -179.7):
        await factory.create_activity(lat=-16.8, lng=lng)

    items = await get_clusters(
        lat=-16.8, lng=180, radiusKm=100, south=-17, north=-16, west=179.8, east=-179.8
    )

    assert sorted(cluster["lng"] for cluster in items) == [-179.9, 179.9]


async def test_dense_cluster_is_capped_and_bounded_by_its_cell(
    create_activities, get_clusters, monkeypatch
):
    monkeypatch.setattr(clusters, "MAX_OVERVIEW_CLUSTER_COUNT", 2)
    await create_activities(3, lat=41.90)
    await create_activities(1, lat=41.93)

    [cluster] = await get_clusters()

    assert (cluster["count"], cluster["isCapped"]) == (2, True)
    assert cluster["bounds"]["north"] >= 41.93


async def test_zooming_in_on_a_capped_venue_lists_all_its_activities(
    create_activities, get_clusters, monkeypatch
):
    monkeypatch.setattr(clusters, "MAX_OVERVIEW_CLUSTER_COUNT", 2)
    await create_activities(5)
    [city_cluster] = await get_clusters()

    [district_cluster] = await get_clusters(**city_cluster["bounds"])
    [street_cluster] = await get_clusters(**district_cluster["bounds"])

    assert (street_cluster["isSingleVenue"], len(street_cluster["activityIds"])) == (True, 5)


async def test_viewport_outside_the_radius_has_no_clusters(factory, get_clusters):
    await factory.create_activity(lat=51.5, lng=-0.1)

    assert await get_clusters(south=51, north=52, west=-1, east=1) == []


async def test_cards_keep_the_given_order_and_omit_drafts(factory, search):
    first, second = [await factory.create_activity(title=title) for title in ("First", "Second")]
    draft = await factory.create_activity(status="draft")

    body = await search("/activities/cards", id=[second.id, draft.id, uuid4(), first.id])

    assert [card["title"] for card in body["items"]] == ["Second", "First"]
