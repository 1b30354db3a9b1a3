"""Development entry: `python -m dev` prepares the database and serves the API with its fakes."""

import asyncio

import uvicorn
from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.databases import create_database_if_missing
from dev.factories import Factory
from dev.fakes import Fakes
from dev.fakes.clock import FakeClock
from dev.fakes.paypal.restore import restore_orders
from dev.seed import seed_database
from dev.settings import DevSettings
from puddlehop.database import open_database
from puddlehop.migrations import migrate_database
from puddlehop.realtime.limits import UVICORN_SOCKET_OPTIONS
from puddlehop.settings import load_settings


async def prepare_database(settings: DevSettings, fakes: Fakes) -> None:
    try:
        await create_database_if_missing(settings.database_url)
    except (OSError, PostgresError, DBAPIError) as error:
        raise SystemExit(f"Cannot use PostgreSQL; start it or set DATABASE_URL. {error}") from None
    await migrate_database(settings.database_url)
    async with open_database(settings.database_url) as database:
        if settings.seed_data:
            await seed_database(Factory(database, fakes.build_adapters(settings.media_directory)))
        await restore_orders(database, fakes.paypal)


def main() -> None:
    settings = load_settings(DevSettings)
    fakes = Fakes(clock=FakeClock())
    asyncio.run(prepare_database(settings, fakes))
    app = create_dev_app(settings, fakes)
    uvicorn.run(app, host=settings.host, port=settings.port, **UVICORN_SOCKET_OPTIONS)


if __name__ == "__main__":
    main()
