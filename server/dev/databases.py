"""Creating, emptying and dropping the databases of development, tests and benchmarks."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pydantic import PostgresDsn
from sqlalchemy import delete, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from puddlehop.database import Base, create_database_engine

# Filled by the migration from bundled data, and never by a test.
REFERENCE_TABLE_PREFIX = "geo_"


def get_database_name(database_url: PostgresDsn) -> str:
    return make_url(str(database_url)).database or ""


def replace_database_name(database_url: PostgresDsn, name: str) -> PostgresDsn:
    url = make_url(str(database_url)).set(database=name)
    return PostgresDsn(url.render_as_string(hide_password=False))


@asynccontextmanager
async def connect_to_cluster(database_url: PostgresDsn) -> AsyncIterator[AsyncConnection]:
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        await engine.dispose()


async def create_database_if_missing(database_url: PostgresDsn) -> None:
    name = get_database_name(database_url)
    async with connect_to_cluster(database_url) as connection:
        query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            await connection.execute(text(f"CREATE DATABASE {quoted_name}"))


async def drop_database(database_url: PostgresDsn) -> None:
    async with connect_to_cluster(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(get_database_name(database_url))
        await connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


async def delete_all_rows(database: AsyncSession) -> None:
    # On nearly empty tables DELETE is many times faster than TRUNCATE.
    for table in reversed(Base.metadata.sorted_tables):
        if not table.name.startswith(REFERENCE_TABLE_PREFIX):
            await database.execute(delete(table))
