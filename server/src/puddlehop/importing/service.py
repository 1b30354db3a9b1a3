"""The import of a table's records, a batch at a time."""

from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.errors import InvalidFieldError
from puddlehop.importing.conventions import Conventions, infer_conventions
from puddlehop.importing.errors import UnusableInputError, describe_error
from puddlehop.importing.identifiers import ExternalIdRegistry
from puddlehop.importing.listings import Listing, build_listing
from puddlehop.importing.mapping import FieldMapping
from puddlehop.importing.rows import ImportRow
from puddlehop.importing.table import Record, Table, read_table
from puddlehop.importing.venues import find_venues

BATCH_ROW_COUNT = 2000


@dataclass(frozen=True)
class ImportSource:
    table: Table
    mapping: FieldMapping
    conventions: Conventions
    row_count: int


class Batch(NamedTuple):
    listings: list[Listing]
    # The cause of each rejection, by line number.
    rejections: dict[int, str]


def open_source(
    path: Path, mapping: FieldMapping, stated_conventions: Conventions, encoding: str | None
) -> ImportSource:
    table = read_table(path, mapping, encoding)
    row_count = sum(1 for _ in table.read_data_records())
    if row_count == 0:
        raise UnusableInputError(f"{path.name} has no rows below its header")
    rows = (mapping.build_values(table.columns, each.cells) for each in table.read_data_records())
    return ImportSource(table, mapping, infer_conventions(rows, stated_conventions), row_count)


async def read_batches(
    database: AsyncSession, source: ImportSource, now: datetime
) -> AsyncIterator[Batch]:
    """Yield every record of `source` as a listing or a rejection. Writes nothing."""
    registry = ExternalIdRegistry()
    records = source.table.read_data_records()
    while batch_records := list(islice(records, BATCH_ROW_COUNT)):
        rows, external_ids, rejections = parse_records(source, batch_records, registry)
        venues, venue_rejections = await find_venues(database, rows)
        listings = []
        for line, venue in venues.items():
            try:
                listings.append(
                    build_listing(external_ids[line], rows[line], venue, source.conventions, now)
                )
            except (ValueError, InvalidFieldError) as error:
                rejections[line] = describe_error(error)
        yield Batch(listings, rejections | venue_rejections)


def parse_records(
    source: ImportSource, records: Sequence[Record], registry: ExternalIdRegistry
) -> tuple[dict[int, ImportRow], dict[int, str], dict[int, str]]:
    """Return the valid rows, their external ids and the rejections, each by line number."""
    rows, external_ids, rejections = {}, {}, {}
    for line_number, cells, syntax_error in records:
        if syntax_error:
            rejections[line_number] = syntax_error
            continue
        values = source.mapping.build_values(source.table.columns, cells)
        try:
            row = ImportRow.model_validate(values, context=source.conventions)
            external_ids[line_number] = registry.assign_id(row, values, line_number)
            rows[line_number] = row
        except ValueError as error:
            rejections[line_number] = describe_error(error)
    return rows, external_ids, rejections
