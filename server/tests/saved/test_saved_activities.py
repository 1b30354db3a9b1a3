from datetime import timedelta
from uuid import uuid4

from puddlehop.activities.enums import ActivityStatus
from puddlehop.saved import service
from tests.paging import fetch_all_items


async def save_activity(client, activity_id):
    return await client.put(f"/me/saved-activities/{activity_id}")


async def get_saved_ids(client):
    return (await client.get("/me/saved-activity-ids")).json()["activityIds"]


async def test_saving_twice_saves_once(family, factory):
    activity = await factory.create_activity()

    await save_activity(family, activity.id)
    response = await save_activity(family, activity.id)

    assert response.status_code == 204
    assert await get_saved_ids(family) == [str(activity.id)]


async def test_removing_twice_is_not_an_error(family, factory):
    activity = await factory.create_activity()
    await save_activity(family, activity.id)

    await family.delete(f"/me/saved-activities/{activity.id}")
    response = await family.delete(f"/me/saved-activities/{activity.id}")

    assert response.status_code == 204
    assert await get_saved_ids(family) == []


async def test_each_user_has_their_own_list(family, factory, create_user_client):
    activity = await factory.create_activity()
    await save_activity(family, activity.id)
    stranger = await create_user_client()

    await stranger.delete(f"/me/saved-activities/{activity.id}")

    assert await get_saved_ids(stranger) == []
    assert await get_saved_ids(family) == [str(activity.id)]


async def test_draft_and_unknown_activities_cannot_be_saved(family, factory):
    draft = await factory.create_activity(status=ActivityStatus.DRAFT)

    responses = [await save_activity(family, draft.id), await save_activity(family, uuid4())]

    assert [response.json()["code"] for response in responses] == ["activity_not_found"] * 2


async def test_archived_activity_leaves_both_lists(family, factory, database):
    activity = await factory.create_activity()
    await save_activity(family, activity.id)

    activity.status = ActivityStatus.ARCHIVED
    await database.commit()

    assert await get_saved_ids(family) == []
    assert await fetch_all_items(family, "/me/saved-activities") == []


async def test_pages_list_the_most_recently_saved_first(family, factory, clock):
    titles = [f"Activity {number}" for number in range(25)]
    for title in titles:
        await save_activity(family, (await factory.create_activity(title=title)).id)
        clock.advance(timedelta(seconds=1))

    cards = await fetch_all_items(family, "/me/saved-activities")

    assert [card["title"] for card in cards] == titles[::-1]


async def test_saving_past_the_limit_is_refused(family, factory, monkeypatch):
    monkeypatch.setattr(service, "MAX_SAVED_COUNT", 1)
    await save_activity(family, (await factory.create_activity()).id)

    response = await save_activity(family, (await factory.create_activity()).id)

    assert response.json()["code"] == "too_many_saved_activities"


async def test_page_takes_four_queries(family, factory, executed_statements):
    for _ in range(3):
        await save_activity(family, (await factory.create_activity()).id)
    executed_statements.clear()

    await family.get("/me/saved-activities")

    assert len(executed_statements) == 4
