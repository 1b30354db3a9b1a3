from datetime import timedelta
from uuid import uuid4

import pytest

from dev.factories import CHICAGO
from puddlehop.activities.enums import ActivityStatus
from tests.paging import fetch_all_items
from tests.posts import list_items, upload_picture


@pytest.fixture
def list_fields(activity):
    region = {"regionLat": CHICAGO.lat, "regionLng": CHICAGO.lng, "radiusKm": 30}
    return {"title": "Rainy days", "activityIds": [str(activity.id)]} | region


@pytest.fixture
async def campaign_fields(editor, activity):
    return {
        "title": "Snow days",
        "imageUrl": await upload_picture(editor),
        "startsOn": "2027-01-11",
        "endsOn": "2027-01-31",
        "activityIds": [str(activity.id)],
    }


async def get_highlights(client):
    return (await client.get("/highlights", params=CHICAGO._asdict())).json()


async def test_new_list_appears_on_home_in_its_order(editor, client, factory, list_fields):
    activity_ids = [str((await factory.create_activity()).id) for _ in range(3)]

    await editor.post("/editor/lists", json=list_fields | {"activityIds": activity_ids * 2})

    [shown] = (await get_highlights(client))["lists"]
    assert [card["id"] for card in shown["activities"]] == activity_ids


async def test_new_campaign_appears_on_home(editor, client, campaign_fields):
    await editor.post("/editor/campaigns", json=campaign_fields)

    [shown] = (await get_highlights(client))["campaigns"]

    assert (shown["title"], shown["imageUrl"]) == ("Snow days", campaign_fields["imageUrl"])


@pytest.mark.parametrize(
    "fields",
    [
        {"activityIds": []},
        {"activityIds": [str(uuid4())]},
        {"activityIds": [str(uuid4()) for _ in range(51)]},
        {"radiusKm": 0},
        {"title": " "},
        {"endsOn": "2026-12-31"},
    ],
    ids=["empty", "unknown", "too_many", "radius", "title", "window"],
)
async def test_invalid_list_field_is_named(editor, list_fields, fields):
    body = list_fields | {"startsOn": "2027-01-01"} | fields

    response = await editor.post("/editor/lists", json=body)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(fields))


async def test_list_can_be_saved_after_an_activity_is_archived(editor, factory, list_fields):
    archived = await factory.create_activity(status=ActivityStatus.ARCHIVED)
    existing = await factory.create_best_of_list(activity_ids=[archived.id])
    activity_ids = [str(archived.id), *list_fields["activityIds"]]

    response = await editor.put(
        f"/editor/lists/{existing.id}", json=list_fields | {"activityIds": activity_ids}
    )

    assert (response.json()["activityIds"], len(response.json()["activities"])) == (activity_ids, 1)


async def test_campaign_keeps_an_image_that_another_editor_uploaded(
    editor, factory, campaign_fields
):
    path = f"/editor/campaigns/{(await factory.create_campaign()).id}"
    image_url = (await editor.get(path)).json()["imageUrl"]

    response = await editor.put(path, json=campaign_fields | {"imageUrl": image_url})

    assert (response.json()["title"], response.json()["imageUrl"]) == ("Snow days", image_url)


async def test_editor_previews_a_campaign_before_its_window(editor, client, campaign_fields):
    body = campaign_fields | {"startsOn": "2027-01-20"}
    campaign_id = (await editor.post("/editor/campaigns", json=body)).json()["id"]

    preview = (await editor.get(f"/editor/campaigns/{campaign_id}")).json()

    assert (preview["state"], len(preview["activities"])) == ("scheduled", 1)
    assert (await client.get(f"/campaigns/{campaign_id}")).status_code == 404


async def test_list_state_follows_the_date_in_its_region(editor, list_fields, clock):
    await editor.post("/editor/lists", json=list_fields | {"endsOn": "2027-01-11"})
    states = []

    # To 23:00 in Chicago, and then past its midnight.
    for hours in (14, 2):
        clock.advance(timedelta(hours=hours))
        states += [item["state"] for item in await list_items(editor, "/editor/lists")]

    assert states == ["live", "ended"]


async def test_deleted_collections_leave_home(editor, client, factory, activity):
    best_of_list = await factory.create_best_of_list(activity_ids=[activity.id])
    campaign = await factory.create_campaign(activity_ids=[activity.id])

    await editor.delete(f"/editor/lists/{best_of_list.id}")
    await editor.delete(f"/editor/campaigns/{campaign.id}")

    assert await get_highlights(client) == {"campaigns": [], "lists": []}


async def test_pages_hold_each_collection_once(editor, factory):
    for _ in range(22):
        await factory.create_best_of_list(activity_ids=[])
        await factory.create_campaign()

    lists = await fetch_all_items(editor, "/editor/lists")
    campaigns = await fetch_all_items(editor, "/editor/campaigns")

    assert len({item["id"] for item in lists + campaigns}) == len(lists + campaigns) == 44
