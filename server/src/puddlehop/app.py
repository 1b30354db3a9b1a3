from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from puddlehop.adapters import Adapters
from puddlehop.api import create_api
from puddlehop.database import create_database_engine, create_session_factory
from puddlehop.settings import Settings


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    """Connect the API to its database and adapters."""
    engine = create_database_engine(settings.database_url)

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = create_api()
    app.router.lifespan_context = manage_resources
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.engine = engine
    app.state.session_factory = create_session_factory(engine)
    return app
