"""Fails when a new table would block account deletion or keep a deleted user's id."""

import re

from sqlalchemy import Uuid

import puddlehop.api  # noqa: F401  (imports every model)
from puddlehop.database import Base

USER_COLUMN_PATTERN = re.compile(
    r"(user|owner|author|sender|recipient|reporter|member|editor|uploader|blocker|blocked|by)_ids?$"
)
COLUMNS = [column for table in Base.metadata.tables.values() for column in table.columns]


def find_blocking_columns(table_name, visited_names=frozenset()):
    """Return the columns that can refuse the deletion of a row of `table_name` or its cascade."""
    blocking_columns = set()
    for column in COLUMNS:
        for key in column.foreign_keys:
            if key.column.table.name != table_name or column.table.name in visited_names:
                continue
            if key.ondelete == "CASCADE":
                blocking_columns |= find_blocking_columns(
                    column.table.name, visited_names | {table_name}
                )
            elif key.ondelete != "SET NULL" or not column.nullable:
                blocking_columns.add(str(column))
    return blocking_columns


def test_every_reference_to_a_users_data_is_deleted_or_anonymised():
    assert find_blocking_columns("users") == set()


def test_every_column_that_names_a_user_has_a_foreign_key():
    unconstrained_columns = [
        str(column)
        for column in COLUMNS
        if USER_COLUMN_PATTERN.search(column.name)
        and isinstance(getattr(column.type, "item_type", column.type), Uuid)
        and not column.foreign_keys
    ]

    assert unconstrained_columns == []
