"""A test client for /ws."""

import asyncio
import json
from contextlib import suppress
from uuid import uuid4

from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosed

# Ends a failing test; a passing one never waits for it.
RECEIVE_TIMEOUT_SECONDS = 30


class SocketClient(ClientConnection):
    async def send_frame(self, frame_type, **fields):
        await self.send(json.dumps({"type": frame_type, **fields}))

    async def receive_frame(self):
        return json.loads(await asyncio.wait_for(self.recv(), RECEIVE_TIMEOUT_SECONDS))

    async def exchange_frames(self, frame_type, **fields):
        await self.send_frame(frame_type, **fields)
        return await self.receive_frame()

    async def send_message(self, conversation_id, text="Hello", **fields):
        """Send `message.send`, and return the next frame."""
        fields = {"conversationId": conversation_id, "clientMessageId": str(uuid4())} | fields
        return await self.exchange_frames("message.send", text=text, **fields)

    async def read_until_closed(self):
        """Return the types of the remaining frames, and the close code."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            await self.wait_closed()
        frame_types = []
        with suppress(ConnectionClosed):
            while True:
                frame_types.append((await self.receive_frame())["type"])
        return frame_types, self.close_code


async def connect_socket(port):
    url = f"ws://127.0.0.1:{port}/ws"
    return await connect(
        url,
        create_connection=SocketClient,
        max_queue=None,
        proxy=None,
        open_timeout=RECEIVE_TIMEOUT_SECONDS,
    )
