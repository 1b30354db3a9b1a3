"""The import of a table's records, a batch at a time."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.errors import InvalidFieldError
from puddlehop.geo.coordinates import Coordinates
from puddlehop.geo.models import City
from puddlehop.importing.conventions import EVIDENCE_FIELDS, Conventions, infer_conventions
from puddlehop.importing.errors import UnusableInputError, describe_error
from puddlehop.importing.identifiers import ExternalIdRegistry
from puddlehop.importing.listings import Listing, build_listing
from puddlehop.importing.mapping import FieldMapping
from puddlehop.importing.rows import ImportRow
from puddlehop.importing.table import Record, Table, read_table
from puddlehop.importing.venues import Venue, find_venues

BATCH_ROW_COUNT = 2000


@dataclass(frozen=True)
class ImportSource:
    table: Table
    mapping: FieldMapping
    conventions: Conventions
    row_count: int


class ParsedRecords(NamedTuple):
    """Each dictionary is keyed by line number."""

    rows: dict[int, ImportRow]
    external_ids: dict[int, str]
    rejections: dict[int, str]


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
    columns = {field: table.columns[field] for field in EVIDENCE_FIELDS & table.columns.keys()}
    rows = (mapping.build_values(columns, each.cells) for each in table.read_data_records())
    return ImportSource(table, mapping, infer_conventions(rows, stated_conventions), row_count)


async def read_batches(
    database: AsyncSession, source: ImportSource, now: datetime
) -> AsyncIterator[Batch]:
    """Yield every record of `source` as a listing or a rejection. Writes nothing."""
    registry = ExternalIdRegistry()
    city_cache: dict[Coordinates, City] = {}
    records = source.table.read_data_records()
    while batch_records := list(islice(records, BATCH_ROW_COUNT)):
        # In a thread, so that the event loop can meanwhile write the previous batch.
        parsed = await asyncio.to_thread(parse_records, source, batch_records, registry)
        venues, venue_rejections = await find_venues(database, parsed.rows, city_cache)
        batch = await asyncio.to_thread(build_batch, parsed, venues, source.conventions, now)
        yield Batch(batch.listings, parsed.rejections | venue_rejections | batch.rejections)


def parse_records(
    source: ImportSource, records: Sequence[Record], registry: ExternalIdRegistry
) -> ParsedRecords:
    parsed = ParsedRecords({}, {}, {})
    for line_number, cells, syntax_error in records:
        if syntax_error:
            parsed.rejections[line_number] = syntax_error
            continue
        values = source.mapping.build_values(source.table.columns, cells)
        try:
            row = ImportRow.model_validate(values, context=source.conventions)
            parsed.external_ids[line_number] = registry.assign_id(row, values, line_number)
            parsed.rows[line_number] = row
        except ValueError as error:
            parsed.rejections[line_number] = describe_error(error)
    return parsed


def build_batch(
    parsed: ParsedRecords, venues: dict[int, Venue], conventions: Conventions, now: datetime
) -> Batch:
    batch = Batch([], {})
    for line_number, venue in venues.items():
        external_id, row = parsed.external_ids[line_number], parsed.rows[line_number]
        try:
            batch.listings.append(build_listing(external_id, row, venue, conventions, now))
        except (ValueError, InvalidFieldError) as error:
            batch.rejections[line_number] = describe_error(error)
    return batch
