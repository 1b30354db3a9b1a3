from contextlib import AsyncExitStack

import pytest
from sqlalchemy.ext.asyncio import create_async_engine

from puddlehop.database import create_session_factory
from puddlehop.jobs.runner import JOB_POOL_SIZE


async def test_jobs_that_exhaust_their_pool_leave_requests_all_connections(app, job_runner):
    checked_out_count = app.state.engine.pool.checkedout()

    async with AsyncExitStack() as stack:
        for _ in range(JOB_POOL_SIZE):
            database = await stack.enter_async_context(job_runner.session_factory())
            await database.connection()

        assert app.state.engine.pool.checkedout() == checked_out_count


@pytest.fixture
async def single_connection_engine(app, database):
    session_factory = app.state.session_factory
    engine = create_async_engine(
        app.state.engine.url, pool_size=1, max_overflow=0, pool_timeout=0.01
    )
    app.state.session_factory = create_session_factory(engine)
    yield engine
    app.state.session_factory = session_factory
    await engine.dispose()


async def test_exhausted_request_pool_is_503(family, single_connection_engine):
    async with single_connection_engine.connect():
        response = await family.get("/bookings")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
