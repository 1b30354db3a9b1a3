"""Paging through rows from the newest to the oldest."""

from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from puddlehop.database import Base
from puddlehop.pagination import PAGE_SIZE, TimePosition, decode_cursor, split_page

RowT = TypeVar("RowT", bound=Base)


async def fetch_newest_page(
    database: AsyncSession,
    query: Select[RowT],
    sort_columns: tuple[InstrumentedAttribute[datetime | None], InstrumentedAttribute[UUID]],
    cursor: str | None,
) -> tuple[Sequence[RowT], str | None]:
    """Return the page of `query` that follows `cursor`, and the cursor of the next page."""
    time_column, id_column = sort_columns
    if cursor:
        position = decode_cursor(cursor, TimePosition)
        query = query.where(tuple_(time_column, id_column) < (position.time, position.id))
    rows = await database.scalars(
        query.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)
    )
    return split_page(
        rows.all(),
        lambda row: TimePosition(
            time=getattr(row, time_column.key), id=getattr(row, id_column.key)
        ),
    )
