"""FastAPI dependencies that every package uses. All are async, so that none needs a thread."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import BackgroundTasks, Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.adapters import Adapters
from puddlehop.jobs.definitions import HAS_DUE_JOB
from puddlehop.settings import Settings


async def get_database(
    connection: HTTPConnection, background_tasks: BackgroundTasks
) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.session_factory() as database:
        yield database
        await database.commit()
        if database.info.get(HAS_DUE_JOB):
            background_tasks.add_task(connection.app.state.job_runner.request_run)


async def get_adapters(connection: HTTPConnection) -> Adapters:
    adapters: Adapters = connection.app.state.adapters
    return adapters


async def get_current_time(connection: HTTPConnection) -> datetime:
    return (await get_adapters(connection)).clock.now()


async def get_public_url(connection: HTTPConnection) -> str:
    """Return the server's address as clients see it, without a trailing slash."""
    settings: Settings = connection.app.state.settings
    return settings.public_origin


# The function scope commits before the response is sent, so a failed commit is never a 200.
Database = Annotated[AsyncSession, Depends(get_database, scope="function")]
AppAdapters = Annotated[Adapters, Depends(get_adapters)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
PublicUrl = Annotated[str, Depends(get_public_url)]


async def enable_autocommit(database: Database) -> None:
    """Skip the round trips of BEGIN and COMMIT, for a router that neither writes nor locks.

    Its results are the same: under READ COMMITTED each statement takes its own snapshot anyway.
    """
    await database.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
