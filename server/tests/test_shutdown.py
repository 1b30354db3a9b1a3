import asyncio

import pytest
from httpx import AsyncClient
from sqlalchemy import func, select

from puddlehop.app import create_app
from puddlehop.jobs.definitions import JOB_DEFINITIONS, define_job
from puddlehop.jobs.models import Job
from puddlehop.workflows.expired_rows import EmptyPayload
from tests.realtime.sockets import connect_socket
from tests.servers import serve_app


class BlockingHandler:
    def __init__(self):
        self.has_started = asyncio.Event()
        self.may_finish = asyncio.Event()

    async def run(self):
        self.has_started.set()
        await self.may_finish.wait()


@pytest.fixture
def handler():
    return BlockingHandler()


@pytest.fixture
def new_app(app, settings, database):
    return create_app(settings, app.state.adapters)


@pytest.fixture
async def blocking_job(handler, database):
    definition = define_job("block", EmptyPayload)(lambda _context, _payload: handler.run())
    definition.enqueue(database, EmptyPayload())
    await database.commit()
    yield
    del JOB_DEFINITIONS["block"]


async def wait_until(condition):
    while not condition():  # noqa: ASYNC110  (the server has no event for its states)
        await asyncio.sleep(0.01)


async def count_blocking_jobs(database):
    return await database.scalar(select(func.count()).where(Job.name == "block"))


async def test_running_request_is_answered(new_app, handler):
    new_app.add_api_route("/block", handler.run)
    async with (
        serve_app(new_app, lifespan="on") as (server, port),
        AsyncClient(trust_env=False) as client,
    ):
        request = asyncio.create_task(client.get(f"http://127.0.0.1:{port}/block"))
        await handler.has_started.wait()

        server.should_exit = True
        await wait_until(lambda: not server.servers[0].is_serving())
        handler.may_finish.set()

        assert (await request).status_code == 200


async def test_running_job_finishes(new_app, handler, blocking_job, database):
    async with serve_app(new_app, lifespan="on") as (server, _port):
        await handler.has_started.wait()

        server.should_exit = True
        await wait_until(lambda: new_app.state.job_runner.is_stopping)
        handler.may_finish.set()

    assert await count_blocking_jobs(database) == 0


async def test_hanging_job_is_left_for_another_process(
    new_app, handler, blocking_job, database, monkeypatch
):
    monkeypatch.setattr("puddlehop.app.JOB_DRAIN_TIMEOUT_SECONDS", 0)

    async with serve_app(new_app, lifespan="on"):
        await handler.has_started.wait()

    assert await count_blocking_jobs(database) == 1


async def test_socket_is_told_to_reconnect(new_app, family):
    async with serve_app(new_app, lifespan="on") as (_server, port):
        await new_app.state.hub.is_listening.wait()
        socket = await connect_socket(port)
        await socket.exchange_frames("auth", token=family.access_token)

    assert await socket.read_until_closed() == ([], 1012)
