import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from puddlehop.adapters import Adapters
from puddlehop.api import create_api
from puddlehop.database import create_database_engine, create_session_factory
from puddlehop.jobs.runner import JobRunner
from puddlehop.notifications.devices import DatabaseDeviceRegistry
from puddlehop.realtime.hub import Hub
from puddlehop.settings import Settings


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    """Connect the API to its database and adapters."""
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    device_registry = DatabaseDeviceRegistry(session_factory, adapters.clock)
    push_sender = adapters.create_push_sender(device_registry)
    job_runner = JobRunner(session_factory, adapters, push_sender, settings.public_origin)
    hub = Hub(engine, adapters.clock)

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        # Keeps start-up's objects out of full collections, which otherwise pause requests 100 ms.
        gc.freeze()
        tasks = [
            asyncio.create_task(job_runner.poll_forever()),
            asyncio.create_task(hub.listen_forever()),
        ]
        yield
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        await engine.dispose()

    app = create_api()
    app.router.lifespan_context = manage_resources
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.job_runner = job_runner
    app.state.hub = hub
    return app
