import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from puddlehop.adapters import Adapters
from puddlehop.api import create_api
from puddlehop.database import create_session_factory
from puddlehop.jobs.queue import JobQueue
from puddlehop.jobs.runner import HANDLER_TIMEOUT_SECONDS, JOB_POOL_SIZE, JobRunner
from puddlehop.notifications.devices import DatabaseDeviceRegistry
from puddlehop.realtime.hub import Hub
from puddlehop.serving_database import create_serving_engine
from puddlehop.settings import Settings
from puddlehop.workflows.expired_rows import delete_expired_rows_forever

# At Python's default of 700, the collector keeps scanning the objects of requests in progress.
GC_ALLOCATION_THRESHOLD = 50_000
# Outlasts a call to PayPal or the mail server. A job that is cancelled runs again after its lease.
JOB_DRAIN_TIMEOUT_SECONDS = 12


async def close_connections(app: FastAPI) -> None:
    await app.state.engine.dispose()
    await app.state.job_engine.dispose()
    await app.state.queue_engine.dispose()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    """Connect the API to its database and adapters."""
    engine = create_serving_engine(
        settings, settings.database_pool_size, settings.database_timeout_seconds
    )
    session_factory = create_session_factory(engine)
    job_engine = create_serving_engine(settings, JOB_POOL_SIZE, HANDLER_TIMEOUT_SECONDS)
    job_session_factory = create_session_factory(job_engine)
    queue_engine = create_serving_engine(settings, 1, settings.database_timeout_seconds)
    queue = JobQueue(create_session_factory(queue_engine))
    device_registry = DatabaseDeviceRegistry(job_session_factory, adapters.clock)
    push_sender = adapters.create_push_sender(device_registry)
    job_runner = JobRunner(
        queue, job_session_factory, adapters, push_sender, settings.public_origin
    )
    hub = Hub(engine, adapters.clock)

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        # Keeps start-up's objects out of full collections, which otherwise pause requests 100 ms.
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        job_task = asyncio.create_task(job_runner.poll_until_stopped())
        tasks = [
            job_task,
            asyncio.create_task(hub.listen_forever()),
            asyncio.create_task(delete_expired_rows_forever(job_session_factory)),
        ]
        yield
        job_runner.is_stopping = True
        await asyncio.wait([job_task], timeout=JOB_DRAIN_TIMEOUT_SECONDS)
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        await close_connections(app)

    app = create_api()
    app.router.lifespan_context = manage_resources
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.engine = engine
    app.state.job_engine = job_engine
    app.state.queue_engine = queue_engine
    app.state.session_factory = session_factory
    app.state.job_runner = job_runner
    app.state.hub = hub
    return app
