from functools import partial

import pytest

from tests.social import create_plan, get_json, post_json, propose_activity


@pytest.fixture
async def plan(family, friend):
    return await create_plan(family, friend)


@pytest.fixture
async def item(family, plan, factory):
    return await propose_activity(family, plan, await factory.create_activity())


@pytest.fixture
def subscribe(subscribe_to_plan, plan):
    return partial(subscribe_to_plan, plan=plan)


async def cast_vote(socket, item, voted=True):
    return await socket.exchange_frames("vote.cast", planItemId=item["id"], voted=voted)


async def test_owner_sees_a_members_vote_live(open_socket, subscribe, family, friend, item):
    owner_socket = await subscribe(family)

    await cast_vote(await open_socket(friend), item)

    frame = await owner_socket.receive_frame()
    assert (frame["type"], frame["planItemId"]) == ("vote.updated", item["id"])
    assert frame["votes"] == [str(friend.user_id)]


async def test_repeated_vote_changes_nothing(subscribe, friend, item):
    socket = await subscribe(friend)

    answers = [await cast_vote(socket, item, voted) for voted in (True, True, False, False)]

    assert [len(answer["votes"]) for answer in answers] == [1, 1, 0, 0]


async def test_top_item_is_the_single_leader(subscribe, friend, plan, item, factory):
    other_item = await propose_activity(friend, plan, await factory.create_activity())
    socket = await subscribe(friend)

    answers = [await cast_vote(socket, item), await cast_vote(socket, other_item)]

    assert [answer["topItemId"] for answer in answers] == [item["id"], None]


async def test_leaving_withdraws_the_members_votes(subscribe, family, friend, plan, item):
    await cast_vote(await subscribe(friend), item)

    await friend.post(f"/plans/{plan['id']}/leave")

    assert (await get_json(family, f"/plans/{plan['id']}"))["items"][0]["votes"] == []


@pytest.mark.parametrize("route", ["POST /comments", "POST /items", "PATCH ", "DELETE "])
async def test_change_reaches_a_subscriber(subscribe, family, friend, plan, factory, route):
    socket = await subscribe(friend)
    method, suffix = route.split(" ")
    body = {"text": "Hi", "title": "Zoo", "activityId": str((await factory.create_activity()).id)}

    await family.request(method, f"/plans/{plan['id']}{suffix}", json=body)

    assert await socket.receive_frame() == {"type": "plan.updated", "planId": plan["id"]}


async def test_non_member_cannot_subscribe(open_socket, create_user_client, plan):
    socket = await open_socket(await create_user_client())

    answer = await socket.exchange_frames("plan.join", planId=plan["id"])

    assert (answer["code"], answer["planId"]) == ("plan_not_found", plan["id"])


async def test_removed_member_cannot_vote(subscribe, family, friend, plan, item):
    socket = await subscribe(friend)
    await family.delete(f"/plans/{plan['id']}/members/{friend.user_id}")
    await socket.receive_frame()

    answer = await cast_vote(socket, item)

    assert (answer["code"], answer["planItemId"]) == ("plan_item_not_found", item["id"])


async def test_removed_member_receives_only_one_last_update(
    open_socket, subscribe, collect_frames, family, friend, plan, item
):
    socket = await subscribe(friend)

    await family.delete(f"/plans/{plan['id']}/members/{friend.user_id}")
    await post_json(family, f"/plans/{plan['id']}/comments", text="Hi")
    await cast_vote(await open_socket(family), item)
    await family.delete(f"/plans/{plan['id']}")

    assert await collect_frames(friend, socket) == [{"type": "plan.updated", "planId": plan["id"]}]
