"""Two server processes on one database, with clients that follow docs/product/realtime.md."""

import asyncio
import os
import socket
import sys
from contextlib import suppress
from uuid import uuid4

import pytest
from httpx import AsyncClient
from websockets.exceptions import ConnectionClosed

from dev.settings import SERVER_DIRECTORY
from tests.realtime.sockets import connect_socket
from tests.social import get_json


class ServerProcess:
    """The test owns the listening socket, so a client simply waits while the process starts."""

    def __init__(self, database_url):
        self.environment = os.environ | {"DATABASE_URL": str(database_url)}
        self.listening_socket = socket.create_server(("127.0.0.1", 0))
        self.port = self.listening_socket.getsockname()[1]

    async def start(self):
        descriptor = self.listening_socket.fileno()
        self.process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "--fd", str(descriptor), "--log-level", "warning"),
            *("--factory", "benchmarks.server:create_benchmark_app"),
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            pass_fds=[descriptor],
        )

    async def kill(self):
        if self.process.returncode is None:
            self.process.kill()
        await self.process.wait()

    async def open_socket(self, user_client):
        while True:
            client = await connect_socket(self.port)
            # A process whose listener has not connected yet closes the socket.
            with suppress(ConnectionClosed):
                await client.exchange_frames("auth", token=user_client.access_token)
                return client

    async def fetch_missed_messages(self, user_client, conversation_id, after):
        base_url = f"http://127.0.0.1:{self.port}"
        async with AsyncClient(base_url=base_url, auth=user_client.add_token) as client:
            path = f"/conversations/{conversation_id}/missed-messages"
            return (await get_json(client, path, after=after))["items"]


@pytest.fixture
async def servers(settings, database):
    servers = [ServerProcess(settings.database_url) for _ in range(2)]
    for server in servers:
        await server.start()
    yield servers
    for server in servers:
        await server.kill()
        server.listening_socket.close()


async def test_restarted_process_loses_and_repeats_no_message(
    servers, family, friend, conversation_id
):
    stable_server, restarted_server = servers
    family_socket = await stable_server.open_socket(family)
    friend_socket = await restarted_server.open_socket(friend)
    await family_socket.send_message(conversation_id, "before")
    received = [(await friend_socket.receive_frame())["message"]]
    unconfirmed = {"clientMessageId": str(uuid4()), "conversationId": conversation_id}
    await friend_socket.send_frame("message.send", text="unconfirmed", **unconfirmed)
    await family_socket.receive_frame()

    await restarted_server.kill()
    await family_socket.send_message(conversation_id, "during")
    await restarted_server.start()
    friend_socket = await restarted_server.open_socket(friend)
    after = received[-1]["sequenceNumber"]
    received += await restarted_server.fetch_missed_messages(friend, conversation_id, after)
    repeat = await friend_socket.send_message(conversation_id, "unconfirmed", **unconfirmed)
    last_answer = await family_socket.send_message(conversation_id, "after")
    received.append((await friend_socket.receive_frame())["message"])

    texts = [(message["sequenceNumber"], message["text"]) for message in received]
    assert texts == [(1, "before"), (2, "unconfirmed"), (3, "during"), (4, "after")]
    assert [repeat["message"], last_answer["message"]] == [received[1], received[3]]
