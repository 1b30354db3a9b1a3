from datetime import timedelta

import pytest

from dev.factories import CHICAGO
from puddlehop.activities.enums import ActivityStatus
from tests.paging import fetch_all_items

ALL_REQUIRED_FIELDS = ["title", "ageMin", "ageMax", "lat", "lng", "photoUrls"]


async def test_published_activity_appears_in_search_with_its_amenities(
    provider, family, create_draft, required_fields
):
    draft = await create_draft(**required_fields, amenities=["babyChange"])

    await provider.post(f"/activities/{draft['id']}/publish")

    [card] = (await family.get("/activities", params=CHICAGO._asdict())).json()["items"]
    assert (card["id"], card["amenities"]) == (draft["id"], ["babyChange"])


async def test_edited_activity_is_found_by_its_new_words(provider, activity, search_titles):
    await provider.patch(f"/activities/{activity.id}", json={"title": "Xylophone Hour"})

    assert await search_titles(q="xylophone") == ["Xylophone Hour"]


async def test_empty_draft_lists_what_it_lacks(create_draft):
    draft = await create_draft()

    assert (draft["status"], draft["missingFields"]) == ("draft", ALL_REQUIRED_FIELDS)


async def test_publishing_an_incomplete_draft_names_the_missing_fields(provider, create_draft):
    draft = await create_draft()

    response = await provider.post(f"/activities/{draft['id']}/publish")

    assert (response.status_code, response.json()["code"]) == (422, "activity_incomplete")
    assert list(response.json()["fields"]) == ALL_REQUIRED_FIELDS


@pytest.mark.parametrize(
    "changes", [{"title": " "}, {"photoUrls": []}, {"lat": None}, {"ageMax": None}]
)
async def test_edit_cannot_leave_a_published_activity_incomplete(provider, activity, changes):
    response = await provider.patch(f"/activities/{activity.id}", json=changes)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(changes))


async def test_pregnancy_class_is_published_without_ages(
    provider, create_draft, required_fields, search_titles
):
    fields = required_fields | {"ageMin": None, "ageMax": None, "category": "pregnancy"}
    draft = await create_draft(**fields)

    await provider.post(f"/activities/{draft['id']}/publish")

    assert await search_titles(participants="pregnancy") == ["Clay Club"]
    assert await search_titles(age=0) == []


@pytest.mark.parametrize("action", ["unpublish", "archive"])
async def test_withdrawn_activity_leaves_search(provider, activity, search_titles, action):
    await provider.post(f"/activities/{activity.id}/{action}")

    assert await search_titles() == []


@pytest.mark.parametrize("action", ["unpublish", "archive"])
async def test_future_booking_blocks_withdrawal(provider, activity, factory, action):
    await factory.create_session(activity.id, booked=1)

    response = await provider.post(f"/activities/{activity.id}/{action}")

    assert (response.status_code, response.json()["code"]) == (409, "activity_has_bookings")


async def test_past_booking_does_not_block_archiving(provider, activity, factory, clock):
    await factory.create_session(activity.id, clock.now() - timedelta(days=1), booked=1)

    response = await provider.post(f"/activities/{activity.id}/archive")

    assert response.json()["status"] == "archived"


async def test_archived_activity_is_restored_as_a_draft(provider, create_activity):
    activity = await create_activity(status=ActivityStatus.ARCHIVED)

    response = await provider.post(f"/activities/{activity.id}/restore")

    assert response.json()["status"] == "draft"


@pytest.mark.parametrize(
    ("status", "action"),
    [("archived", "publish"), ("archived", "unpublish"), ("published", "restore")],
)
async def test_action_in_the_wrong_status_is_refused(provider, create_activity, status, action):
    activity = await create_activity(status=ActivityStatus(status))

    response = await provider.post(f"/activities/{activity.id}/{action}")

    assert response.json()["code"] == "invalid_activity_status"


async def test_draft_is_deleted_with_its_sessions(provider, create_activity, factory):
    draft = await create_activity(status=ActivityStatus.DRAFT)
    await factory.create_session(draft.id)

    await provider.delete(f"/activities/{draft.id}")

    assert await fetch_all_items(provider, "/me/activities") == []


async def test_once_published_draft_cannot_be_deleted(provider, activity):
    await provider.post(f"/activities/{activity.id}/unpublish")

    response = await provider.delete(f"/activities/{activity.id}")

    assert (response.status_code, response.json()["code"]) == (409, "activity_not_deletable")


async def test_duplicate_is_a_draft_without_sessions_or_ratings(provider, create_activity, factory):
    activity = await create_activity(rating_avg=5, rating_count=2)
    await factory.create_session(activity.id)

    copy = (await provider.post(f"/activities/{activity.id}/duplicate")).json()

    assert (copy["title"], copy["status"]) == ("Stay and Play (copy)", "draft")
    assert (copy["missingFields"], copy["upcomingSessionCount"], copy["ratingCount"]) == ([], 0, 0)


async def test_own_list_pages_one_status_and_counts_all(provider, create_activity):
    drafts = [await create_activity(status=ActivityStatus.DRAFT) for _ in range(22)]
    await create_activity()

    first_page = (await provider.get("/me/activities?status=draft")).json()
    params = {"status": "draft", "cursor": first_page["nextCursor"]}
    last_page = (await provider.get("/me/activities", params=params)).json()

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(draft.id) for draft in drafts)
    assert first_page["counts"] == {"draft": 22, "published": 1, "archived": 0}


async def test_owner_previews_an_empty_draft(provider, create_draft):
    draft = await create_draft()

    detail = (await provider.get(f"/activities/{draft['id']}")).json()

    assert (detail["status"], detail["isBookable"], detail["photoUrl"]) == ("draft", False, "")


async def test_activity_of_an_owned_provider_is_bookable(client, provider, activity):
    detail = (await client.get(f"/activities/{activity.id}")).json()

    assert (detail["isBookable"], detail["provider"]["ownerId"]) == (True, str(provider.user_id))


async def test_activity_of_an_ownerless_provider_is_not_bookable(client, factory):
    activity = await factory.create_activity()

    detail = (await client.get(f"/activities/{activity.id}")).json()

    assert (detail["isBookable"], detail["provider"]["ownerId"]) == (False, None)
