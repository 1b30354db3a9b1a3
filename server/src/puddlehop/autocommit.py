"""Running a statement that needs no transaction around it."""

from collections.abc import Mapping
from typing import Any, cast

from sqlalchemy import CursorResult, Executable
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession


async def execute_autocommit(
    database: AsyncSession, statement: Executable, parameters: Mapping[str, object]
) -> CursorResult[*tuple[Any, ...]]:
    """Commit `database`, then run `statement` without the round trips of BEGIN and COMMIT.

    The rows hold columns, never ORM objects. No connection stays checked out.
    """
    if database.in_transaction():
        await database.commit()
    async with cast(AsyncEngine, database.bind).connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        return await connection.execute(statement, parameters)
