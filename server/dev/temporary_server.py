"""End-to-end entry: `python -m dev.temporary_server` serves a database that it drops on exit.

Migrating takes seconds because it loads the geo tables, so the database is copied from a template.
"""

import asyncio
import hashlib
import os
import signal
import sys
from tempfile import TemporaryDirectory

from pydantic import PostgresDsn
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from dev.__main__ import main as run_dev_server
from dev.databases import (
    connect_to_cluster,
    create_database_if_missing,
    drop_database,
    get_database_name,
    replace_database_name,
)
from dev.settings import SERVER_DIRECTORY, DevSettings
from puddlehop.migrations import migrate_database
from puddlehop.settings import load_settings

TEMPLATE_INPUT_PATTERNS = ("migrations/versions/*.py", "geo/data/*")


def hash_template_inputs() -> str:
    package_directory = SERVER_DIRECTORY / "src" / "puddlehop"
    digest = hashlib.sha256()
    for pattern in TEMPLATE_INPUT_PATTERNS:
        for path in sorted(package_directory.glob(pattern)):
            digest.update(path.read_bytes())
    return digest.hexdigest()


def quote_database_name(connection: AsyncConnection, database_url: PostgresDsn) -> str:
    return connection.dialect.identifier_preparer.quote(get_database_name(database_url))


async def rebuild_template_if_stale(connection: AsyncConnection, template_url: PostgresDsn) -> None:
    """The template's comment holds the hash of the files from which it was built."""
    input_hash = hash_template_inputs()
    template_hash = await connection.scalar(
        text("SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = :name"),
        {"name": get_database_name(template_url)},
    )
    if template_hash != input_hash:
        await drop_database(template_url)
        await create_database_if_missing(template_url)
        await migrate_database(template_url)
        template_name = quote_database_name(connection, template_url)
        await connection.execute(text(f"COMMENT ON DATABASE {template_name} IS '{input_hash}'"))


async def copy_template(template_url: PostgresDsn, database_url: PostgresDsn) -> None:
    await drop_database(database_url)
    async with connect_to_cluster(database_url) as connection:
        template_name = quote_database_name(connection, template_url)
        database_name = quote_database_name(connection, database_url)
        # Workers start together, and only one may rebuild. Disconnecting releases the lock.
        await connection.execute(
            text("SELECT pg_advisory_lock(hashtext(:name))"), {"name": template_name}
        )
        await rebuild_template_if_stale(connection, template_url)
        await connection.execute(text(f"CREATE DATABASE {database_name} TEMPLATE {template_name}"))


def main() -> None:
    settings = load_settings(DevSettings)
    name_prefix = f"{get_database_name(settings.database_url)}_e2e"
    template_url = replace_database_name(settings.database_url, f"{name_prefix}_template")
    database_url = replace_database_name(settings.database_url, f"{name_prefix}_{settings.port}")

    # The default handler would end the process without running the `finally` block.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    asyncio.run(copy_template(template_url, database_url))
    try:
        with TemporaryDirectory() as media_directory:
            os.environ.update(DATABASE_URL=str(database_url), MEDIA_DIRECTORY=media_directory)
            run_dev_server()
    finally:
        asyncio.run(drop_database(database_url))


if __name__ == "__main__":
    main()
