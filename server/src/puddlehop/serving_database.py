"""The server's connection pools, which time out and replace the connections that have closed."""

import asyncio
from functools import cached_property
from typing import Any

from sqlalchemy import Dialect, event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.pool import AsyncAdaptedQueuePool, ConnectionPoolEntry
from sqlalchemy.util import await_

from puddlehop.database import create_database_engine
from puddlehop.errors import DatabaseUnavailableError
from puddlehop.settings import PoolSettings

CONNECT_TIMEOUT_SECONDS = 5
# How long after `statement_timeout` the client gives up on a server that has not answered at all.
RESPONSE_MARGIN_SECONDS = 5


class FairPool(AsyncAdaptedQueuePool):
    """Serves its callers in order.

    In SQLAlchemy's pool a new caller can take the connection that a waiting one was woken for,
    which sends that one to the back. Under load, a few then time out while the rest are fast.
    """

    @cached_property
    def free_connections(self) -> asyncio.Semaphore:
        return asyncio.Semaphore(self.size())

    async def reserve_connection(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self.free_connections.acquire()
        except TimeoutError:
            raise PoolTimeoutError(f"no connection was free in {self.timeout()} s") from None

    def _do_get(self) -> ConnectionPoolEntry:
        await_(self.reserve_connection())
        try:
            return super()._do_get()
        except BaseException:
            self.free_connections.release()
            raise

    def _do_return_conn(self, record: ConnectionPoolEntry) -> None:
        super()._do_return_conn(record)
        self.free_connections.release()


def open_connection(
    dialect: Dialect, _entry: ConnectionPoolEntry, arguments: list[Any], options: dict[str, Any]
) -> object:
    """Tell a failure to reach PostgreSQL from the `OSError` of anything else."""
    try:
        return dialect.connect(*arguments, **options)
    except OSError as error:
        raise DatabaseUnavailableError(f"cannot connect: {type(error).__name__}") from error


def discard_closed_connection(
    _connection: object, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Make the pool reconnect after a restart of PostgreSQL. Unlike a ping, this sends nothing."""
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the connection")


def create_serving_engine(
    settings: PoolSettings, pool_size: int, timeout_seconds: float
) -> AsyncEngine:
    """`timeout_seconds` limits each statement, and each wait for a connection."""
    engine = create_database_engine(
        settings.database_url,
        server_settings={
            "statement_timeout": f"{timeout_seconds}s",
            "idle_in_transaction_session_timeout": f"{settings.idle_transaction_timeout_seconds}s",
        },
        driver_options={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": timeout_seconds + RESPONSE_MARGIN_SECONDS,
        },
        poolclass=FairPool,
        pool_size=pool_size,
        pool_timeout=timeout_seconds,
    )
    event.listen(engine.sync_engine, "do_connect", open_connection)
    event.listen(engine.sync_engine, "checkout", discard_closed_connection)
    return engine
