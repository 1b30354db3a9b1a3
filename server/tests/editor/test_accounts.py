from dev.factories import CHICAGO
from tests.posts import list_items, upload_picture


async def test_suspension_applies_at_once(editor, family):
    await editor.post(f"/editor/users/{family.user_id}/suspend")

    assert (await family.get("/me")).json()["code"] == "account_suspended"


async def test_suspended_user_is_listed(editor, family):
    await editor.post(f"/editor/users/{family.user_id}/suspend")

    users = await list_items(editor, "/editor/suspended-users")

    assert [user["id"] for user in users] == [str(family.user_id)]


async def test_restored_user_can_continue(editor, family):
    await editor.post(f"/editor/users/{family.user_id}/suspend")

    await editor.post(f"/editor/users/{family.user_id}/restore")

    assert (await family.get("/me")).status_code == 200


async def test_editor_cannot_suspend_their_own_account(editor):
    response = await editor.post(f"/editor/users/{editor.user_id}/suspend")

    assert (response.status_code, response.json()["code"]) == (409, "cannot_suspend_self")


async def test_only_owned_providers_await_verification(editor, provider, factory):
    await factory.create_provider(name="Imported")
    await factory.create_activity(provider_id=provider.provider_id)

    [item] = await list_items(editor, "/editor/unverified-providers")

    assert (item["id"], item["publishedActivityCount"]) == (str(provider.provider_id), 1)


async def test_verified_provider_leaves_the_list(editor, provider):
    await editor.post(f"/editor/providers/{provider.provider_id}/verify")

    assert await list_items(editor, "/editor/unverified-providers") == []
    assert (await provider.get("/me/provider")).json()["verified"] is True


async def test_operator_provider_is_created_once(editor):
    first_response = await editor.put("/editor/operator-providers")

    second_response = await editor.put("/editor/operator-providers")

    assert len(first_response.json()["items"]) == 1
    assert second_response.json() == first_response.json()


async def test_editor_manages_a_drop_in_place_on_an_empty_database(editor, client):
    [operator] = (await editor.put("/editor/operator-providers")).json()["items"]
    fields = {
        "providerId": operator["id"],
        "title": "Oz Park",
        "ageMin": 0,
        "ageMax": 12,
        "photoUrls": [await upload_picture(editor)],
        "openingHours": [{"weekday": 1, "opensAt": "06:00", "closesAt": "21:00"}],
    }

    place = (await editor.post("/activities", json=fields | CHICAGO._asdict())).json()
    await editor.post(f"/activities/{place['id']}/publish")
    await editor.patch(f"/activities/{place['id']}", json={"title": "Oz Park Playground"})

    [listed] = await list_items(editor, "/me/activities", providerId=operator["id"])
    [card] = await list_items(client, "/activities", **CHICAGO._asdict())
    assert listed["title"] == card["title"] == "Oz Park Playground"
