import asyncio
from uuid import UUID, uuid4

import pytest

from puddlehop.activities.enums import ActivityStatus
from puddlehop.plans.models import PlanItem
from tests.paging import fetch_all_items
from tests.social import (
    block_user,
    create_plan,
    get_error,
    get_json,
    post_json,
    propose_activity,
    register_device,
)


@pytest.fixture
async def sent_pushes(fakes, owner, member):
    await register_device(owner)
    await register_device(member)
    return fakes.push_service.sent_pushes


async def test_proposal_shows_its_session_in_venue_time(member, plan, activity, factory):
    session = await factory.create_session(activity.id)

    item = await propose_activity(member, plan, activity, sessionId=str(session.id))

    assert item["session"]["startsAt"] == "2027-01-13T09:00:00-06:00"


async def test_session_of_another_activity_is_refused(member, plan_path, activity, factory):
    session = await factory.create_session((await factory.create_activity()).id)
    body = {"activityId": str(activity.id), "sessionId": str(session.id)}

    response = await member.post(f"{plan_path}/items", json=body)

    assert list(response.json()["fields"]) == ["sessionId"]


async def test_same_activity_proposed_at_once_is_one_item(owner, member, plan, activity):
    items = await asyncio.gather(
        *(propose_activity(user, plan, activity) for user in (owner, member))
    )

    assert items[0]["id"] == items[1]["id"]


async def test_concurrent_proposals_stop_at_one_hundred(
    member, plan, plan_path, activity, factory, database, clock
):
    columns = {"plan_id": UUID(plan["id"]), "activity_id": activity.id, "created_at": clock.now()}
    database.add_all(PlanItem(**columns) for _ in range(99))
    bodies = [{"activityId": str((await factory.create_activity()).id)} for _ in range(4)]

    responses = await asyncio.gather(*(member.post(f"{plan_path}/items", json=b) for b in bodies))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_unpublished_proposal_stays_without_its_card(
    member, plan, plan_path, activity, factory
):
    await propose_activity(member, plan, activity)
    activity.status = ActivityStatus.DRAFT
    await factory.save_row(activity)

    plan = await get_json(member, plan_path)

    assert ([item["activity"] for item in plan["items"]], plan["coverPhotoUrl"]) == ([None], None)


async def test_owner_removes_a_members_proposal(owner, member, plan, plan_path, activity):
    item = await propose_activity(member, plan, activity)

    await owner.delete(f"{plan_path}/items/{item['id']}")

    assert (await get_json(member, plan_path))["items"] == []


async def test_member_cannot_remove_anothers_proposal(owner, member, plan, plan_path, activity):
    item = await propose_activity(owner, plan, activity)

    response = await member.delete(f"{plan_path}/items/{item['id']}")

    assert get_error(response) == (403, "forbidden")


async def test_proposal_cannot_be_removed_through_another_plan(owner, family, plan, activity):
    item = await propose_activity(owner, plan, activity)
    own_plan = await create_plan(family)

    response = await family.delete(f"/plans/{own_plan['id']}/items/{item['id']}")

    assert get_error(response) == (404, "plan_item_not_found")


async def test_proposal_notifies_the_other_members(owner, member, plan, activity, sent_pushes):
    await propose_activity(member, plan, activity)

    assert [(push.user_id, push.body, push.data["path"]) for push in sent_pushes] == [
        (owner.user_id, "Priya Shah suggested Little Dino Diggers", f"/links/plans/{plan['id']}")
    ]


async def test_comment_notifies_the_other_members(owner, member, plan_path, sent_pushes):
    await post_json(owner, f"{plan_path}/comments", text="I can drive")

    assert [(push.user_id, push.body) for push in sent_pushes] == [
        (member.user_id, "Nora Bennett: I can drive")
    ]


async def test_repeated_comment_request_is_stored_once(member, plan_path):
    request_id = str(uuid4())

    for _ in range(2):
        await post_json(member, f"{plan_path}/comments", text="Hi", clientRequestId=request_id)

    assert len(await fetch_all_items(member, f"{plan_path}/comments")) == 1


async def test_comments_page_from_the_newest_with_authors(owner, member, plan_path):
    for index in range(22):
        await post_json(member, f"{plan_path}/comments", text=str(index))

    comments = await fetch_all_items(owner, f"{plan_path}/comments")

    assert [(comment["author"]["displayName"], comment["text"]) for comment in comments] == [
        ("Priya Shah", str(index)) for index in reversed(range(22))
    ]


async def test_block_hides_a_members_comments_and_their_pushes(
    owner, member, plan_path, sent_pushes
):
    await block_user(owner, member)

    await post_json(member, f"{plan_path}/comments", text="Hi")

    plan = await get_json(owner, plan_path)
    assert (plan["latestComments"], plan["commentCount"], sent_pushes) == ([], 0, [])


async def test_author_deletes_their_comment(member, plan_path):
    comment = await post_json(member, f"{plan_path}/comments", text="Hi")

    await member.delete(f"{plan_path}/comments/{comment['id']}")

    assert (await get_json(member, plan_path))["commentCount"] == 0


async def test_member_cannot_delete_anothers_comment(owner, member, plan_path):
    comment = await post_json(owner, f"{plan_path}/comments", text="Hi")

    response = await member.delete(f"{plan_path}/comments/{comment['id']}")

    assert get_error(response) == (403, "forbidden")
