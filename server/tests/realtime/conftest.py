import asyncio
from contextlib import AsyncExitStack

import pytest

from tests.realtime.sockets import connect_socket
from tests.servers import serve_app
from tests.social import post_message, start_conversation


@pytest.fixture(scope="module")
async def port(app):
    """Serve `app` without its lifespan, so that jobs run only when a test runs them."""
    async with serve_app(app) as (_server, port):
        yield port


@pytest.fixture
async def hub(app, database):
    listener_task = asyncio.create_task(app.state.hub.listen_forever())
    await app.state.hub.is_listening.wait()
    yield app.state.hub
    listener_task.cancel()
    await asyncio.wait([listener_task])


@pytest.fixture
async def open_socket(port, hub):
    """Open a socket, and authenticate it as `user_client` if one is given."""
    async with AsyncExitStack() as stack:

        async def open_socket(user_client=None, **auth_fields):
            client = await stack.enter_async_context(await connect_socket(port))
            if user_client:
                token = user_client.access_token
                answer = await client.exchange_frames("auth", token=token, **auth_fields)
                assert answer == {"type": "auth.accepted"}
            return client

        yield open_socket


@pytest.fixture
async def friend(create_user_client):
    return await create_user_client()


@pytest.fixture
async def conversation_id(family, friend):
    return await start_conversation(family, friend)


@pytest.fixture
def collect_frames(create_user_client):
    """Return what a socket has been sent so far: events are ordered, so a new one marks the end."""

    async def collect_frames(user_client, socket_client):
        sender = await create_user_client()
        marker = await post_message(sender, await start_conversation(sender, user_client))
        frames = []
        while (frame := await socket_client.receive_frame()).get("message") != marker.json():
            frames.append(frame)
        return frames

    return collect_frames


@pytest.fixture
def subscribe_to_plan(open_socket, collect_frames):
    async def subscribe_to_plan(user_client, plan):
        socket = await open_socket(user_client)
        await collect_frames(user_client, socket)
        answer = await socket.exchange_frames("plan.join", planId=plan["id"])
        assert answer == {"type": "plan.updated", "planId": plan["id"]}
        return socket

    return subscribe_to_plan
