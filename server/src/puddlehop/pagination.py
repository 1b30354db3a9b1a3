"""Keyset pagination: the page shape and the opaque cursor."""

import base64
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar
from uuid import UUID

from puddlehop.errors import InvalidFieldError
from puddlehop.schemas import ApiModel, RequestModel, Timestamp

PAGE_SIZE = 20

ItemT = TypeVar("ItemT")
CursorT = TypeVar("CursorT", bound=RequestModel)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class TimePosition(RequestModel):
    """The cursor of a list that is ordered by a timestamp, then by id."""

    time: Timestamp
    id: UUID


def encode_cursor(position: RequestModel) -> str:
    return base64.urlsafe_b64encode(position.model_dump_json().encode()).decode()


def decode_cursor(cursor: str, position_class: type[CursorT]) -> CursorT:
    try:
        return position_class.model_validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError("cursor", "must be the nextCursor of a previous page") from None


def split_page(
    rows: Sequence[ItemT], get_position: Callable[[ItemT], RequestModel]
) -> tuple[Sequence[ItemT], str | None]:
    """Split the result of a `LIMIT PAGE_SIZE + 1` query into a page and the next page's cursor."""
    if len(rows) <= PAGE_SIZE:
        return rows, None
    return rows[:PAGE_SIZE], encode_cursor(get_position(rows[PAGE_SIZE - 1]))
