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
SelectedT = TypeVar("SelectedT")
SortColumns = tuple[InstrumentedAttribute[datetime | None], InstrumentedAttribute[UUID]]


def limit_to_page(
    query: Select[SelectedT], sort_columns: SortColumns, cursor: str | None
) -> Select[SelectedT]:
    """Select the page that follows `cursor`, and one more row to show whether another follows."""
    if cursor:
        position = decode_cursor(cursor, TimePosition)
        query = query.where(tuple_(*sort_columns) < (position.time, position.id))
    return query.order_by(*(column.desc() for column in sort_columns)).limit(PAGE_SIZE + 1)


async def fetch_newest_page(
    database: AsyncSession, query: Select[RowT], sort_columns: SortColumns, cursor: str | None
) -> tuple[Sequence[RowT], str | None]:
    """Return the page of `query` that follows `cursor`, and the cursor of the next page."""
    time_key, id_key = (column.key for column in sort_columns)
    rows = await database.scalars(limit_to_page(query, sort_columns, cursor))
    return split_page(
        rows.all(), lambda row: TimePosition(time=getattr(row, time_key), id=getattr(row, id_key))
    )
