from uuid import uuid4

from puddlehop.activities.enums import ActivityStatus
from tests.paging import fetch_all_items


async def test_provider_page_shows_contact_details(client, factory):
    provider = await factory.create_provider(phone="312-555-0100")

    response = await client.get(f"/providers/{provider.id}")

    assert response.json()["phone"] == "312-555-0100"


async def test_unknown_provider_is_not_found(client):
    response = await client.get(f"/providers/{uuid4()}")

    assert response.json()["code"] == "provider_not_found"


async def test_activities_with_one_title_are_each_listed_once(client, factory):
    provider = await factory.create_provider()
    activities = [await factory.create_activity(provider_id=provider.id) for _ in range(25)]

    items = await fetch_all_items(client, f"/providers/{provider.id}/activities")

    assert [item["id"] for item in items] == sorted(str(activity.id) for activity in activities)


async def test_drafts_are_not_listed(client, factory):
    draft = await factory.create_activity(status=ActivityStatus.DRAFT)

    assert await fetch_all_items(client, f"/providers/{draft.provider_id}/activities") == []
