from datetime import date

import pytest

from dev.factories import CHICAGO
from puddlehop.activities.enums import ActivityStatus


async def list_home_lists(client):
    return (await client.get("/highlights", params=CHICAGO._asdict())).json()["lists"]


@pytest.mark.parametrize(("radius_km", "expected_count"), [(111, 0), (112, 1)])
async def test_list_shows_within_its_radius(client, factory, radius_km, expected_count):
    activity = await factory.create_activity()
    await factory.create_best_of_list(
        region_lat=CHICAGO.lat + 1, radius_km=radius_km, activity_ids=[activity.id]
    )

    assert len(await list_home_lists(client)) == expected_count


@pytest.mark.parametrize(
    "window", [{"starts_on": date(2027, 1, 12)}, {"ends_on": date(2027, 1, 10)}]
)
async def test_list_is_hidden_outside_its_window(client, factory, window):
    activity = await factory.create_activity()
    best_of_list = await factory.create_best_of_list(activity_ids=[activity.id], **window)

    assert await list_home_lists(client) == []
    assert (
        await client.get(f"/lists/{best_of_list.id}", params=CHICAGO._asdict())
    ).status_code == 404


async def test_list_without_published_activities_is_not_on_home(client, factory):
    archived = await factory.create_activity(status=ActivityStatus.ARCHIVED)
    await factory.create_best_of_list(activity_ids=[archived.id])

    assert await list_home_lists(client) == []


async def test_list_keeps_the_editors_order(client, factory):
    activity_ids = [(await factory.create_activity()).id for _ in range(8)]
    best_of_list = await factory.create_best_of_list(activity_ids=activity_ids)

    response = await client.get(f"/lists/{best_of_list.id}")

    assert [card["id"] for card in response.json()["activities"]] == list(map(str, activity_ids))


async def test_home_runs_the_same_queries_for_more_lists(client, factory, executed_statements):
    query_counts = []
    for _ in range(2):
        await factory.create_best_of_list(activity_ids=[(await factory.create_activity()).id])
        executed_statements.clear()
        await list_home_lists(client)
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]
