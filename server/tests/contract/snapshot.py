"""A copy of every table, so that many requests can start from the same rows."""

from sqlalchemy import text

import puddlehop.api  # noqa: F401  (imports every model)
from dev.databases import REFERENCE_TABLE_PREFIX
from puddlehop.database import Base

TABLES = [
    table
    for table in Base.metadata.sorted_tables
    if not table.name.startswith(REFERENCE_TABLE_PREFIX)
]
ALL_ROWS = " UNION ALL ".join(f"SELECT t::text FROM {table.name} AS t" for table in TABLES)
CHECKSUM_QUERY = text(f"SELECT sum(hashtext(t)) FROM ({ALL_ROWS}) AS all_rows")


def build_insert(table):
    columns = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
    # Triggers have already filled the tables of the search index.
    return (
        f"INSERT INTO {table.name} ({columns}) SELECT {columns} FROM snapshot_{table.name}"
        " ON CONFLICT DO NOTHING"
    )


class DatabaseSnapshot:
    """The copies are temporary tables of `connection`, which must be in autocommit mode."""

    def __init__(self, connection):
        self.connection = connection
        self.checksum = None

    async def execute_block(self, statements):
        await self.connection.execute(text(f"DO $$ BEGIN {'; '.join(statements)}; END $$"))
        self.checksum = await self.connection.scalar(CHECKSUM_QUERY)

    async def save_rows(self):
        await self.execute_block(
            f"CREATE TEMPORARY TABLE snapshot_{table.name} AS TABLE {table.name}"
            for table in TABLES
        )

    async def restore_rows(self):
        """Undo every change since `save_rows`, and return whether there was one."""
        if await self.connection.scalar(CHECKSUM_QUERY) == self.checksum:
            return False
        deletions = [f"DELETE FROM {table.name}" for table in reversed(TABLES)]
        await self.execute_block([*deletions, *map(build_insert, TABLES)])
        return True
