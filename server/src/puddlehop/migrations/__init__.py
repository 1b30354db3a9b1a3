from alembic import command
from pydantic import PostgresDsn
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from puddlehop.alembic_config import build_alembic_config
from puddlehop.database import open_database


def apply_migrations(database: Session) -> None:
    # Machines that deploy together take turns, and the later ones find nothing to do.
    database.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
    command.upgrade(build_alembic_config(database), "head")


async def migrate_database(database_url: PostgresDsn) -> None:
    """Apply the pending migrations in one transaction."""
    async with open_database(database_url) as database:
        await database.run_sync(apply_migrations)
