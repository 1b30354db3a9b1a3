"""A family that messages over the socket, and reconnects as docs/product/realtime.md says."""

import asyncio
import json
import random
from dataclasses import dataclass
from itertools import count
from time import monotonic
from typing import Any
from uuid import uuid4

from httpx import AsyncClient, HTTPError
from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import WebSocketException

from dev.faults.data import Family
from dev.faults.http_load import REQUEST_TIMEOUT_SECONDS, WRITE_INTERVAL_SECONDS
from dev.faults.ledger import PRIVATE_TEXT, Action, Ledger

# As in the app.
INITIAL_RETRY_DELAY_SECONDS = 0.5
MAX_RETRY_DELAY_SECONDS = 30


@dataclass
class SocketUser:
    family: Family
    client: AsyncClient
    ledger: Ledger
    unanswered_frame: dict[str, str] | None = None
    failure_count: int = 0

    async def exchange_messages_forever(self) -> None:
        url = str(self.client.base_url.copy_with(scheme="ws", path="/ws"))
        while True:
            try:
                async with connect(url, proxy=None) as socket:
                    await self.use_socket(socket)
            except (OSError, WebSocketException, HTTPError):
                self.ledger.record_attempt(Action.MESSAGE, monotonic(), is_success=False)
            delay = min(
                INITIAL_RETRY_DELAY_SECONDS * 2**self.failure_count, MAX_RETRY_DELAY_SECONDS
            )
            self.failure_count += 1
            await asyncio.sleep(delay * random.uniform(0.5, 1))

    async def use_socket(self, socket: ClientConnection) -> None:
        await socket.send(json.dumps({"type": "auth", "token": self.family.access_token}))
        await self.receive_frame(socket)
        self.failure_count = 0
        await self.catch_up()
        while self.unanswered_frame or not self.ledger.is_ending:
            await self.send_message(socket)
            await asyncio.sleep(WRITE_INTERVAL_SECONDS)
        while True:
            await self.receive_frame(socket)

    async def catch_up(self) -> None:
        numbers = self.ledger.received_numbers[self.family.user_id]
        path = f"/conversations/{self.family.conversation_id}/missed-messages"
        has_more = True
        while has_more:
            last_number = next(number for number in count() if number + 1 not in numbers)
            response = await self.client.get(path, params={"after": last_number})
            page = response.raise_for_status().json()
            numbers.update(message["sequenceNumber"] for message in page["items"])
            has_more = page["hasMore"]

    async def send_message(self, socket: ClientConnection) -> None:
        frame = self.unanswered_frame = self.unanswered_frame or self.build_message_frame()
        started_at = monotonic()
        await socket.send(json.dumps(frame))
        message: dict[str, Any] = {}
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            while message.get("clientMessageId") != frame["clientMessageId"]:
                message = (await self.receive_frame(socket))["message"]
        self.unanswered_frame = None
        self.ledger.message_texts[message["id"]] = frame["text"]
        self.ledger.record_attempt(Action.MESSAGE, started_at, is_success=True)

    def build_message_frame(self) -> dict[str, str]:
        client_message_id = str(uuid4())
        return {
            "type": "message.send",
            "conversationId": str(self.family.conversation_id),
            "clientMessageId": client_message_id,
            "text": f"{PRIVATE_TEXT} {client_message_id}",
        }

    async def receive_frame(self, socket: ClientConnection) -> dict[str, Any]:
        frame: dict[str, Any] = json.loads(await socket.recv())
        if frame["type"] == "error":
            raise RuntimeError(f"a frame was refused: {frame}")
        if frame["type"] == "message.new":
            number = frame["message"]["sequenceNumber"]
            self.ledger.received_numbers[self.family.user_id].add(number)
        return frame
