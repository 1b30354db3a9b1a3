"""The database of an operator command, which exits with one line if it cannot be used."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from puddlehop.alembic_config import build_alembic_config
from puddlehop.database import open_database
from puddlehop.settings import DatabaseSettings, load_settings


def has_pending_migrations(database: Session) -> bool:
    """Return False also for a newer schema, which a server meets during a rolling deployment."""
    applied_revision = MigrationContext.configure(database.connection()).get_current_revision()
    scripts = ScriptDirectory.from_config(build_alembic_config(database)).walk_revisions()
    return applied_revision in {script.down_revision for script in scripts}


@asynccontextmanager
async def open_command_database(*, requires_schema: bool = True) -> AsyncIterator[AsyncSession]:
    """Yield a session on DATABASE_URL, and commit unless the block raises."""
    async with open_database(load_settings(DatabaseSettings).database_url) as database:
        try:
            await database.connection()
        except (OSError, DBAPIError) as error:
            cause = error.orig if isinstance(error, DBAPIError) else error
            raise SystemExit(f"Cannot connect to DATABASE_URL: {cause}") from None
        if requires_schema and await database.run_sync(has_pending_migrations):
            raise SystemExit("DATABASE_URL has pending migrations; run `puddlehop migrate`.")
        yield database
