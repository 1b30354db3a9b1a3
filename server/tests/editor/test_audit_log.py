from dev.factories import CHICAGO
from tests.paging import fetch_all_items
from tests.posts import create_review, decide_case, list_items


async def list_actions(editor):
    entries = await fetch_all_items(editor, "/editor/audit-log")
    return [f"{entry['action']} {entry['targetType']}" for entry in reversed(entries)]


async def test_entry_says_who_did_what_and_when(editor, family, activity, hide_post):
    review = await create_review(family, activity)
    await hide_post(review)

    await decide_case(editor, "remove")

    [entry] = await list_items(editor, "/editor/audit-log")
    assert (entry["editor"]["displayName"], entry["action"]) == ("Dana Whitfield", "remove")
    assert (entry["targetId"], entry["affectedUser"]) == (review["id"], review["author"])
    assert (entry["title"], entry["createdAt"]) == ("Stay and Play", "2027-01-11T15:00:00Z")


async def test_list_changes_are_recorded(editor, activity):
    region = {"regionLat": CHICAGO.lat, "regionLng": CHICAGO.lng, "radiusKm": 30}
    fields = {"title": "Rainy days", "activityIds": [str(activity.id)]} | region

    list_id = (await editor.post("/editor/lists", json=fields)).json()["id"]
    await editor.put(f"/editor/lists/{list_id}", json=fields)
    await editor.delete(f"/editor/lists/{list_id}")

    assert await list_actions(editor) == ["create list", "update list", "delete list"]


async def test_drop_in_place_changes_are_recorded(editor, factory):
    operator = await factory.create_provider(is_operator=True)

    place = (await editor.post("/activities", json={"providerId": str(operator.id)})).json()
    await editor.patch(f"/activities/{place['id']}", json={"title": "Oz Park"})
    await editor.delete(f"/activities/{place['id']}")

    assert await list_actions(editor) == ["create activity", "update activity", "delete activity"]


async def test_creating_the_operators_provider_is_recorded_once(editor):
    for _ in range(2):
        await editor.put("/editor/operator-providers")

    assert await list_actions(editor) == ["create provider"]


async def test_cancelling_the_operators_session_is_recorded(editor, factory):
    operator = await factory.create_provider(is_operator=True)
    activity = await factory.create_activity(provider_id=operator.id)
    session = await factory.create_session(activity.id)

    await editor.post(f"/sessions/{session.id}/cancel", json={"reason": "Closed for repairs"})

    assert await list_actions(editor) == ["update activity"]


async def test_providers_own_changes_are_not_recorded(editor, provider):
    await provider.post("/activities", json={"title": "Clay Club"})

    assert await list_actions(editor) == []


async def test_repeated_request_is_recorded_once(editor, provider):
    for _ in range(2):
        await editor.post(f"/editor/providers/{provider.provider_id}/verify")
        await editor.post(f"/editor/users/{provider.user_id}/suspend")

    assert await list_actions(editor) == ["verify provider", "suspend user"]


async def test_pages_keep_the_order_of_the_actions(editor, family):
    for action in ["suspend", "restore"] * 11:
        await editor.post(f"/editor/users/{family.user_id}/{action}")

    assert await list_actions(editor) == ["suspend user", "restore user"] * 11
