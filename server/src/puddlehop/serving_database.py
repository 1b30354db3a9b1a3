"""The server's connection pools, which time out and replace the connections that have closed."""

from typing import Any

from sqlalchemy import Dialect, event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.pool import ConnectionPoolEntry

from puddlehop.database import create_database_engine
from puddlehop.errors import DatabaseUnavailableError
from puddlehop.settings import PoolSettings

CONNECT_TIMEOUT_SECONDS = 5
# Shorter than the app's request timeout.
POOL_TIMEOUT_SECONDS = 10
# How long after `statement_timeout` the client gives up on a server that has not answered at all.
RESPONSE_MARGIN_SECONDS = 5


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
    settings: PoolSettings, pool_size: int, statement_timeout_seconds: float
) -> AsyncEngine:
    engine = create_database_engine(
        settings.database_url,
        server_settings={
            "statement_timeout": f"{statement_timeout_seconds}s",
            "idle_in_transaction_session_timeout": f"{settings.idle_transaction_timeout_seconds}s",
        },
        driver_options={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": statement_timeout_seconds + RESPONSE_MARGIN_SECONDS,
        },
        pool_size=pool_size,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )
    event.listen(engine.sync_engine, "do_connect", open_connection)
    event.listen(engine.sync_engine, "checkout", discard_closed_connection)
    return engine
