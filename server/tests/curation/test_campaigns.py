from datetime import UTC, date, datetime

import pytest

from dev.factories import CHICAGO
from puddlehop.activities.enums import ActivityStatus

TOKYO = {"lat": 35.68, "lng": 139.69}


async def list_campaigns(client, center=None):
    response = await client.get("/highlights", params=center or CHICAGO._asdict())
    return response.json()["campaigns"]


@pytest.mark.parametrize(
    ("first_day", "last_day", "expected_count"), [(1, 10, 0), (1, 11, 1), (11, 20, 1), (12, 20, 0)]
)
async def test_campaign_shows_from_its_first_through_its_last_day(
    client, factory, first_day, last_day, expected_count
):
    await factory.create_campaign(
        starts_on=date(2027, 1, first_day), ends_on=date(2027, 1, last_day)
    )

    assert len(await list_campaigns(client)) == expected_count


async def test_window_follows_the_date_at_the_search_centre(client, factory, clock):
    await factory.create_campaign(ends_on=date(2027, 1, 11))

    clock.advance_to(datetime(2027, 1, 12, 2, 0, tzinfo=UTC))

    assert len(await list_campaigns(client)) == 1
    assert len(await list_campaigns(client, TOKYO)) == 0


async def test_banner_counts_published_activities_only(client, factory):
    published = await factory.create_activity()
    archived = await factory.create_activity(status=ActivityStatus.ARCHIVED)
    await factory.create_campaign(activity_ids=[published.id, archived.id])

    [banner] = await list_campaigns(client)

    assert banner["activityCount"] == 1


async def test_campaign_lists_nearest_activities_first(client, factory):
    far = await factory.create_activity(title="Far", lat=CHICAGO.lat + 1)
    near = await factory.create_activity(title="Near")
    campaign = await factory.create_campaign(activity_ids=[far.id, near.id])

    response = await client.get(f"/campaigns/{campaign.id}", params=CHICAGO._asdict())

    assert [card["title"] for card in response.json()["activities"]] == ["Near", "Far"]


async def test_ended_campaign_is_not_found(client, factory):
    campaign = await factory.create_campaign(ends_on=date(2027, 1, 10))

    response = await client.get(f"/campaigns/{campaign.id}")

    assert response.json()["code"] == "campaign_not_found"


async def test_link_without_a_position_opens_on_the_last_evening(client, factory, clock):
    campaign = await factory.create_campaign(ends_on=date(2027, 1, 11))

    clock.advance_to(datetime(2027, 1, 12, 2, 0, tzinfo=UTC))
    response = await client.get(f"/campaigns/{campaign.id}")

    assert response.status_code == 200
