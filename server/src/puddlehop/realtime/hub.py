"""Listens for events on one database connection, and delivers them to this process's sockets."""

import asyncio
import logging
from collections.abc import Sequence
from contextlib import suppress
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from puddlehop.adapters.clock import Clock
from puddlehop.database import create_session_factory
from puddlehop.events import EVENT_ADAPTER, EVENT_CHANNEL
from puddlehop.realtime.connection import CloseCode
from puddlehop.realtime.delivery import Delivery, list_candidates
from puddlehop.realtime.registry import ConnectionRegistry

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 5
DATABASE_TIMEOUT_SECONDS = 10
# Below a socket's queue limit, so that one batch cannot overflow a client that keeps up.
MAX_BATCH_SIZE = 100

# None stands for the end of the database connection.
PayloadQueue = asyncio.Queue[str | None]

logger = logging.getLogger(__name__)


async def read_batch(payloads: PayloadQueue) -> list[str]:
    """Return the waiting payloads, or none if `PING_INTERVAL_SECONDS` pass without one."""
    batch: list[str] = []
    with suppress(TimeoutError):
        async with asyncio.timeout(PING_INTERVAL_SECONDS):
            while not batch or (not payloads.empty() and len(batch) < MAX_BATCH_SIZE):
                if (payload := await payloads.get()) is None:
                    raise ConnectionError("PostgreSQL closed the listener's connection")
                batch.append(payload)
    return batch


class Hub:
    def __init__(self, engine: AsyncEngine, clock: Clock) -> None:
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
        # Deliveries use the listening connection, so that they never wait for the pool.
        database = self.autocommit_session_factory()
        try:
            payloads = await subscribe_to_events(database)
            self.is_listening.set()
            while True:
                batch = await read_batch(payloads)
                async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS):
                    if batch:
                        await self.deliver_batch(database, batch)
                    else:
                        # Detects a connection that has stopped answering without closing.
                        await database.execute(select(1))
        finally:
            # PostgreSQL keeps no event for an absent listener, so every client must catch up.
            self.is_listening.clear()
            self.registry.close_all(CloseCode.TRY_AGAIN_LATER)
            await database.invalidate()

    async def deliver_batch(self, database: AsyncSession, payloads: Sequence[str]) -> None:
        events = [EVENT_ADAPTER.validate_json(payload) for payload in payloads]
        if local_events := [event for event in events if list_candidates(self.registry, event)]:
            await Delivery(database, self.registry, self.clock.now()).deliver_events(local_events)


async def subscribe_to_events(database: AsyncSession) -> PayloadQueue:
    payloads = PayloadQueue()
    connection: Any = (await (await database.connection()).get_raw_connection()).driver_connection
    connection.add_termination_listener(lambda _connection: payloads.put_nowait(None))
    await connection.add_listener(
        EVENT_CHANNEL, lambda _connection, _pid, _channel, payload: payloads.put_nowait(payload)
    )
    return payloads
