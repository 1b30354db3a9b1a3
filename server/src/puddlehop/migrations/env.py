"""Alembic's environment, for `puddlehop migrate` and for the `alembic` command."""

import asyncio

from alembic import context
from sqlalchemy import Connection

import puddlehop.api  # noqa: F401  (imports every model, which fills Base.metadata)
from puddlehop.database import Base, open_database
from puddlehop.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    async with open_database(load_settings(DatabaseSettings).database_url) as database:
        await (await database.connection()).run_sync(run_migrations)


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
