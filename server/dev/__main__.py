"""Development entry: `python -m dev` prepares the database and serves the API with its fakes."""

import asyncio

import uvicorn
from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.databases import create_database_if_missing
from dev.fakes import Fakes
from dev.fakes.clock import FakeClock
from dev.settings import DevSettings
from puddlehop.migrations import migrate_database
from puddlehop.settings import load_settings


async def prepare_database(settings: DevSettings) -> None:
    try:
        await create_database_if_missing(settings.database_url)
    except (OSError, PostgresError, DBAPIError) as error:
        raise SystemExit(f"Cannot use PostgreSQL; start it or set DATABASE_URL. {error}") from None
    await migrate_database(settings.database_url)


def main() -> None:
    settings = load_settings(DevSettings)
    fakes = Fakes(clock=FakeClock())
    asyncio.run(prepare_database(settings))
    uvicorn.run(create_dev_app(settings, fakes), host=settings.host, port=settings.port)


if __name__ == "__main__":
    main()
