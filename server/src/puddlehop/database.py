"""The SQLAlchemy base class, column types and connection set-up."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from pydantic import PostgresDsn
from sqlalchemy import URL, DateTime, Enum, MetaData, Table, Text, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

SessionFactory = async_sessionmaker[AsyncSession]
PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the members of `enum_class` as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: build_enum_type(StrEnum),
    }


def get_table(model: type[Base]) -> Table:
    """A statement on the table, unlike one on `model`, skips the ORM's work for each execution."""
    return Base.metadata.tables[model.__tablename__]


def build_driver_url(database_url: PostgresDsn) -> URL:
    url = make_url(str(database_url))
    # asyncpg's name for libpq's `sslmode` is `ssl`.
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_database_engine(
    database_url: PostgresDsn,
    server_settings: Mapping[str, str] = {},
    driver_options: Mapping[str, float] = {},
    **pool_options: object,
) -> AsyncEngine:
    """Without `server_settings` nothing times out, as migrations and imports need."""
    return create_async_engine(
        build_driver_url(database_url),
        max_overflow=0,
        # Parameters hold users' text and coordinates, which must stay out of logs.
        hide_parameters=True,
        # JIT compilation takes several times as long as the statements that trigger it here.
        connect_args={"server_settings": {"jit": "off", **server_settings}, **driver_options},
        **pool_options,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_database(database_url: PostgresDsn) -> AsyncIterator[AsyncSession]:
    """Yield a session for a one-off command, and commit unless the block raises."""
    engine = create_database_engine(database_url)
    try:
        async with create_session_factory(engine)() as database:
            yield database
            await database.commit()
    finally:
        await engine.dispose()
