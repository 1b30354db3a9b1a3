import asyncio
from contextlib import AsyncExitStack

import pytest
from httpx import ASGITransport, AsyncClient
from pydantic import PostgresDsn
from sqlalchemy import func, select, text
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from puddlehop.app import close_connections, create_app
from puddlehop.database import create_database_engine, open_database
from puddlehop.dependencies import Database
from puddlehop.errors import DatabaseUnavailableError
from puddlehop.serving_database import FairPool, create_serving_engine
from tests.social import get_error

UNAVAILABLE = (503, "database_unavailable")
# Waits up to a minute for the end of the backend.
TERMINATE_BACKEND = text("SELECT pg_terminate_backend(:pid, 60000)")


async def run_statement(statement: str, database: Database):
    return await database.scalar(text(statement))


@pytest.fixture
async def create_runner(app, settings):
    """Return a function that runs a statement in a request to an app with these settings."""
    async with AsyncExitStack() as stack:

        def create_runner(**overrides):
            test_app = create_app(settings.model_copy(update=overrides), app.state.adapters)
            test_app.add_api_route("/statement", run_statement)
            stack.push_async_callback(close_connections, test_app)
            client = AsyncClient(transport=ASGITransport(test_app), base_url="http://api.test")
            return lambda statement: client.get("/statement", params={"statement": statement})

        yield create_runner


async def test_unreachable_database_is_503(create_runner, unused_tcp_port):
    request_statement = create_runner(database_url=f"postgresql://127.0.0.1:{unused_tcp_port}/x")

    assert get_error(await request_statement("SELECT 1")) == UNAVAILABLE


async def test_statement_past_its_timeout_is_503(create_runner):
    request_statement = create_runner(database_timeout_seconds=0.2)

    assert get_error(await request_statement("SELECT pg_sleep(60)")) == UNAVAILABLE


async def test_connection_lost_during_a_request_is_503(create_runner):
    response = await create_runner()("SELECT pg_terminate_backend(pg_backend_pid())")

    assert get_error(response) == UNAVAILABLE


async def test_connection_closed_while_idle_is_replaced_without_an_error(create_runner, database):
    request_statement = create_runner()
    pid = (await request_statement("SELECT pg_backend_pid()")).json()
    await database.execute(TERMINATE_BACKEND, {"pid": pid})

    response = await request_statement("SELECT 1")

    assert response.status_code == 200


async def test_requests_have_an_idle_transaction_timeout(create_runner):
    request_statement = create_runner(idle_transaction_timeout_seconds=30)

    response = await request_statement("SHOW idle_in_transaction_session_timeout")

    assert response.json() == "30s"


@pytest.mark.parametrize("name", ["statement_timeout", "idle_in_transaction_session_timeout"])
async def test_commands_have_no_timeout(settings, name):
    async with open_database(settings.database_url) as database:
        assert await database.scalar(select(func.current_setting(name))) == "0"


async def test_database_url_can_have_an_sslmode(settings):
    separator = "&" if settings.database_url.query else "?"
    database_url = PostgresDsn(f"{settings.database_url}{separator}sslmode=prefer")

    async with open_database(database_url) as database:
        assert await database.scalar(select(1)) == 1


@pytest.fixture
async def single_connection_engine(settings):
    engine = create_serving_engine(settings, pool_size=1, timeout_seconds=60)
    yield engine
    await engine.dispose()


async def test_waiting_caller_is_served_before_a_later_one(single_connection_engine):
    served_names = []

    async def use_connection(name):
        async with single_connection_engine.connect():
            served_names.append(name)

    connection = await single_connection_engine.connect()
    waiting_task = asyncio.create_task(use_connection("waiting"))
    await asyncio.sleep(0)
    await connection.close()
    await use_connection("later")
    await waiting_task

    assert served_names == ["waiting", "later"]


async def test_wait_for_a_connection_times_out(settings):
    engine = create_database_engine(
        settings.database_url, poolclass=FairPool, pool_size=1, pool_timeout=0.01
    )

    async with engine.connect():
        with pytest.raises(PoolTimeoutError):
            await engine.connect()
    await engine.dispose()


async def test_failed_connection_does_not_shrink_the_pool(settings, unused_tcp_port):
    overrides = {"database_url": f"postgresql://127.0.0.1:{unused_tcp_port}/x"}
    engine = create_serving_engine(settings.model_copy(update=overrides), 1, 60)

    for _ in range(2):
        with pytest.raises(DatabaseUnavailableError):
            await engine.connect()
