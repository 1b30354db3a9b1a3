"""Listens for events on one database connection, and delivers them to this process's sockets."""

import asyncio
import logging
from collections.abc import Sequence
from contextlib import suppress
from typing import Any

from asyncpg import Connection, Record
from sqlalchemy.ext.asyncio import AsyncEngine

from puddlehop.adapters.clock import Clock
from puddlehop.database import create_session_factory
from puddlehop.events import EVENT_ADAPTER, EVENT_CHANNEL
from puddlehop.realtime.connection import CloseCode
from puddlehop.realtime.delivery import Delivery, list_candidates
from puddlehop.realtime.registry import ConnectionRegistry

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 5
PING_TIMEOUT_SECONDS = 10
# Below a socket's queue limit, so that one batch cannot overflow a client that keeps up.
MAX_BATCH_SIZE = 100

logger = logging.getLogger(__name__)


class Hub:
    def __init__(self, engine: AsyncEngine, clock: Clock) -> None:
        self.engine = engine
        self.clock = clock
        self.registry = ConnectionRegistry()
        self.is_listening = asyncio.Event()
        # Saves the round trips of BEGIN and COMMIT where statements are independent.
        self.autocommit_session_factory = create_session_factory(
            engine.execution_options(isolation_level="AUTOCOMMIT")
        )

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen()
            except Exception:
                logger.exception("The event listener failed; closing all sockets and reconnecting")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen(self) -> None:
        payloads: asyncio.Queue[str] = asyncio.Queue()
        async with self.engine.connect() as connection:
            try:
                driver_connection: Any = (await connection.get_raw_connection()).driver_connection
                await driver_connection.add_listener(
                    EVENT_CHANNEL,
                    lambda _connection, _pid, _channel, payload: payloads.put_nowait(payload),
                )
                self.is_listening.set()
                async with asyncio.TaskGroup() as tasks:
                    tasks.create_task(self.deliver_forever(payloads))
                    await monitor_connection(driver_connection)
            finally:
                # PostgreSQL keeps no event for an absent listener, so every client must catch up.
                self.is_listening.clear()
                self.registry.close_all(CloseCode.EVENTS_MISSED)
                await connection.invalidate()

    async def deliver_forever(self, payloads: asyncio.Queue[str]) -> None:
        while True:
            batch = [await payloads.get()]
            while not payloads.empty() and len(batch) < MAX_BATCH_SIZE:
                batch.append(payloads.get_nowait())
            await self.deliver_batch(batch)

    async def deliver_batch(self, payloads: Sequence[str]) -> None:
        events = [EVENT_ADAPTER.validate_json(payload) for payload in payloads]
        if local_events := [event for event in events if list_candidates(self.registry, event)]:
            async with self.autocommit_session_factory() as database:
                delivery = Delivery(database, self.registry, self.clock.now())
                await delivery.deliver_events(local_events)


async def monitor_connection(driver_connection: "Connection[Record]") -> None:
    """Raise when the connection closes, or stops answering without closing."""
    is_terminated = asyncio.Event()
    driver_connection.add_termination_listener(lambda _connection: is_terminated.set())
    while True:
        with suppress(TimeoutError):
            await asyncio.wait_for(is_terminated.wait(), PING_INTERVAL_SECONDS)
        await driver_connection.execute("SELECT 1", timeout=PING_TIMEOUT_SECONDS)
