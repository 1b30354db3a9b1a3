import asyncio
from uuid import uuid4

import pytest

from dev.factories import CHICAGO
from puddlehop.activities.enums import ActivityStatus
from tests.paging import fetch_all_items
from tests.posts import create_idea, list_feed, send_idea, upload_picture

ORLANDO = {"lat": 28.5384, "lng": -81.3789}
HYDE_PARK = {"lat": 41.7943, "lng": -87.5907}
EVANSTON = {"lat": 42.0451, "lng": -87.6877}


async def test_guest_reads_a_nearby_idea(family, client, activity):
    photo_url = await upload_picture(family)
    await create_idea(family, activityId=str(activity.id), photoUrls=[photo_url])

    [idea] = await list_feed(client)

    assert (idea["activity"]["title"], idea["photoUrls"]) == ("Stay and Play", [photo_url])


async def test_idea_of_a_distant_city_is_left_out(family):
    await create_idea(family, **ORLANDO)

    assert await list_feed(family) == []


@pytest.mark.parametrize(("radius_km", "expected_count"), [(5, 0), (25, 1)])
async def test_feed_covers_the_cities_in_its_radius(family, radius_km, expected_count):
    await create_idea(family, **EVANSTON)

    assert len(await list_feed(family, radiusKm=radius_km)) == expected_count


async def test_idea_shows_the_city_and_not_the_district(family):
    idea = await create_idea(family, **HYDE_PARK)

    assert idea["cityLabel"] == "Chicago, IL"


async def test_small_radius_cannot_tell_two_districts_apart(family, client):
    await create_idea(family, **HYDE_PARK)

    feeds = [await list_feed(client, radiusKm=1, **each) for each in (HYDE_PARK, CHICAGO._asdict())]

    assert len(feeds[0]) == 1
    assert feeds[0] == feeds[1]


@pytest.mark.parametrize("center", [(90, 0), (-90, 180), (1e-300, -180)])
async def test_feed_works_at_the_edges_of_the_map(client, center):
    assert await list_feed(client, lat=center[0], lng=center[1]) == []


async def test_nearby_idea_needs_a_position(family):
    response = await send_idea(family, lat=None, lng=None)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["lat"])


async def test_draft_cannot_be_linked(family, factory):
    draft = await factory.create_activity(status=ActivityStatus.DRAFT)

    response = await send_idea(family, activityId=str(draft.id))

    assert response.json()["code"] == "activity_not_found"


async def test_retried_idea_is_stored_once(family):
    request_id = str(uuid4())

    await asyncio.gather(*(create_idea(family, clientRequestId=request_id) for _ in range(3)))

    assert (await family.get("/me/ideas")).json()["ideaCount"] == 1


async def test_feed_pages_hold_each_idea_once(family):
    variants = [{}] * 25 + [EVANSTON, {"audience": "planMembers"}] * 10
    idea_ids = [(await create_idea(family, **fields))["id"] for fields in variants]

    items = await fetch_all_items(family, "/ideas", **CHICAGO._asdict())

    assert [item["id"] for item in items] == sorted(idea_ids, reverse=True)


async def test_edit_clears_the_activity_and_keeps_the_city(family, activity):
    idea = await create_idea(family, activityId=str(activity.id))

    response = await family.patch(f"/ideas/{idea['id']}", json={"activityId": None})

    assert response.json() == idea | {"activity": None, "editedAt": idea["createdAt"]}


async def test_narrowing_the_audience_takes_an_idea_from_guests(family, client):
    idea = await create_idea(family)

    await family.patch(f"/ideas/{idea['id']}", json={"audience": "planMembers"})

    assert await list_feed(client) == []


async def test_deleted_idea_leaves_the_feed(family):
    idea = await create_idea(family)

    await family.delete(f"/ideas/{idea['id']}")

    assert await list_feed(family) == []


@pytest.mark.parametrize(
    ("method", "path"), [("PATCH", "/ideas"), ("DELETE", "/ideas"), ("GET", "/me/ideas")]
)
async def test_only_the_author_manages_an_idea(family, editor, method, path):
    idea = await create_idea(family)

    response = await editor.request(method, f"{path}/{idea['id']}", json={"text": "x" * 10})

    assert response.status_code == 404
    assert await list_feed(family) == [idea]
