import asyncio
import json
from uuid import uuid4

import pytest
from sqlalchemy import text

from puddlehop.errors import DatabaseUnavailableError
from puddlehop.realtime.frames import PlanUpdatedFrame
from puddlehop.realtime.limits import FRAME_BURST_COUNT, MAX_FRAME_BYTES, MAX_QUEUED_FRAME_COUNT
from tests.social import post_message


@pytest.mark.parametrize(
    "data",
    [
        "",
        "{",
        "[]",
        "null",
        "[" * 5000,
        '{"type": "unknown"}',
        '{"type": {}}',
        '{"type": "vote.cast", "planItemId": 7}',
        '{"type": "auth", "token": "\\ud800"}',
        b"\x00\x01",
    ],
    ids=lambda data: repr(data)[:30],
)
async def test_malformed_frame_gets_an_error_and_the_socket_still_works(
    open_socket, family, conversation_id, data
):
    socket = await open_socket(family)

    await socket.send(data)

    assert (await socket.receive_frame())["code"] == "invalid_frame"
    assert (await socket.send_message(conversation_id))["type"] == "message.new"


async def test_ping_is_answered_with_pong(open_socket, family):
    socket = await open_socket(family)

    assert await socket.exchange_frames("ping") == {"type": "pong"}


async def test_long_text_error_names_the_message_and_the_limit(
    open_socket, family, conversation_id
):
    socket = await open_socket(family)
    client_message_id = str(uuid4())

    answer = await socket.send_message(
        conversation_id, "a" * 2001, clientMessageId=client_message_id
    )

    assert answer["clientMessageId"] == client_message_id
    assert "2000" in answer["message"]


async def test_longest_text_fits_a_frame_in_any_script(open_socket, family, conversation_id):
    socket = await open_socket(family)

    answer = await socket.send_message(conversation_id, "🦕" * 2000)

    assert answer["message"]["text"] == "🦕" * 2000


async def test_oversized_frame_closes_only_that_socket(open_socket, family, conversation_id):
    socket, other_socket = await open_socket(family), await open_socket(family)

    await socket.send(json.dumps("a" * MAX_FRAME_BYTES))

    assert await socket.read_until_closed() == ([], 1009)
    assert (await other_socket.send_message(conversation_id))["type"] == "message.new"


async def test_too_frequent_frames_close_the_socket(open_socket, family):
    socket = await open_socket(family)

    for _ in range(FRAME_BURST_COUNT + 1):
        await socket.send_frame("message.received", messageId=str(uuid4()))

    assert await socket.read_until_closed() == (["error"], 1008)


async def test_full_queue_closes_the_socket_after_the_queued_frames(open_socket, hub, family):
    socket = await open_socket(family)
    [connection] = hub.registry.by_user.list_open(family.user_id)

    for _ in range(MAX_QUEUED_FRAME_COUNT * 2):
        connection.send_frame(PlanUpdatedFrame(plan_id=uuid4()))

    assert await socket.read_until_closed() == (["plan.updated"] * MAX_QUEUED_FRAME_COUNT, 1013)


async def test_stalled_socket_delays_no_other(open_socket, hub, family, friend, conversation_id):
    await open_socket(friend)
    [stalled_connection] = hub.registry.by_user.list_open(friend.user_id)
    # Its writer waits on the previous queue, so nothing drains this one.
    stalled_connection.outgoing = asyncio.Queue()
    socket = await open_socket(friend)

    await post_message(family, conversation_id)

    assert (await socket.receive_frame())["type"] == "message.new"
    assert stalled_connection.outgoing.qsize() == 1


async def test_open_sockets_hold_no_database_connection(app, open_socket, family):
    expected_count = app.state.engine.pool.checkedout()

    for _ in range(15):
        await open_socket(family)

    assert app.state.engine.pool.checkedout() == expected_count


async def test_lost_listener_makes_clients_reconnect_and_then_recovers(
    open_socket, hub, family, conversation_id, database
):
    socket = await open_socket(family)

    await database.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query ~ '^(LISTEN|SELECT 1$)'"
        )
    )

    assert await socket.read_until_closed() == ([], 1013)
    await hub.is_listening.wait()
    assert (await (await open_socket(family)).send_message(conversation_id))[
        "type"
    ] == "message.new"


@pytest.fixture
def fail_connections(app, monkeypatch):
    """Make each later checkout from the request pool fail, as while PostgreSQL restarts."""

    def raise_unavailable():
        raise DatabaseUnavailableError("connections are set to fail")

    return lambda: monkeypatch.setattr(app.state.engine.pool, "connect", raise_unavailable)


async def test_frame_during_a_database_outage_makes_the_client_reconnect(
    open_socket, family, fail_connections
):
    socket = await open_socket(family)
    fail_connections()

    await socket.send_frame("plan.join", planId=str(uuid4()))

    assert await socket.read_until_closed() == ([], 1013)


async def test_database_outage_is_not_reported_as_a_refused_token(
    open_socket, family, fail_connections
):
    socket = await open_socket()
    fail_connections()

    await socket.send_frame("auth", token=family.access_token)

    assert await socket.read_until_closed() == ([], 1013)
