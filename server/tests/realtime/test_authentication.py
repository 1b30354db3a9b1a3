from datetime import timedelta
from uuid import uuid4

import pytest

from puddlehop.realtime import limits
from tests.social import create_plan, get_json, post_json, post_message

REFUSED = (["error"], 4401)


@pytest.fixture(params=["sign-out", "deletion", "suspension", "expiry"])
def end_rights(request, factory, clock):
    async def end_rights(user_client):
        match request.param:
            case "sign-out":
                body = {"refreshToken": user_client.refresh_token}
                await user_client.post("/auth/sign-out", json=body)
            case "deletion":
                await user_client.delete("/me")
            case "suspension":
                user_client.user.suspended_at = clock.now()
                await factory.save_row(user_client.user)
            case "expiry":
                clock.advance(timedelta(minutes=15))

    return end_rights


async def test_invalid_token_closes_the_socket(open_socket):
    socket = await open_socket()

    await socket.send_frame("auth", token="not a token")

    assert await socket.read_until_closed() == REFUSED


async def test_frame_before_auth_closes_the_socket(open_socket):
    socket = await open_socket()

    await socket.send_frame("plan.join", planId=str(uuid4()))

    assert await socket.read_until_closed() == REFUSED


async def test_silent_socket_is_closed_at_the_deadline(open_socket, monkeypatch):
    monkeypatch.setattr(limits, "AUTH_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert await socket.read_until_closed() == REFUSED


async def test_second_auth_frame_is_refused(open_socket, family, friend):
    socket = await open_socket(family)

    answer = await socket.exchange_frames("auth", token=friend.access_token)

    assert answer["code"] == "invalid_frame"


async def test_socket_without_rights_cannot_send(
    open_socket, family, friend, conversation_id, end_rights
):
    socket = await open_socket(family)
    await end_rights(family)

    answer = await socket.send_message(conversation_id)

    assert (answer["type"], await socket.read_until_closed()) == ("error", ([], 4401))
    assert await get_json(friend, "/conversations/unread-total") == {"unreadCount": 0}


async def test_socket_without_rights_cannot_send_a_receipt(open_socket, family, end_rights):
    socket = await open_socket(family)
    await end_rights(family)

    await socket.send_frame("message.received", messageId=str(uuid4()))

    assert await socket.read_until_closed() == REFUSED


async def test_socket_without_rights_receives_no_plan_event(
    open_socket, family, friend, end_rights
):
    plan = await create_plan(friend, family)
    socket = await open_socket(family)
    await socket.exchange_frames("plan.join", planId=plan["id"])
    await end_rights(family)

    await post_json(friend, f"/plans/{plan['id']}/comments", text="Hi")

    assert await socket.read_until_closed() == REFUSED


async def test_sign_out_stops_messages_on_that_device_only(
    open_socket, create_user_client, family, friend, conversation_id
):
    socket = await open_socket(family)
    other_socket = await open_socket(await create_user_client(family.user))
    await family.post("/auth/sign-out", json={"refreshToken": family.refresh_token})

    await post_message(friend, conversation_id)

    assert await socket.read_until_closed() == REFUSED
    assert (await other_socket.receive_frame())["type"] == "message.new"
