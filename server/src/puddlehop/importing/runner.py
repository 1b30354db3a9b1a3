"""One run of the importer, in one transaction, with its progress on standard error."""

import asyncio
from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import dataclass
from datetime import datetime

from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.adapters.storage import FileStorage
from puddlehop.importing.service import Batch, ImportSource, read_batches
from puddlehop.importing.storage import (
    ImportTarget,
    derive_provider_id,
    list_external_ids,
    store_listings,
    upsert_provider,
)
from puddlehop.media.service import store_photo


@dataclass(frozen=True)
class ImportRequest:
    source: ImportSource
    provider_name: str
    photo: bytes
    # None for a dry run.
    storage: FileStorage | None


@dataclass
class ImportSummary:
    created_count: int = 0
    updated_count: int = 0
    rejected_count: int = 0
    session_count: int = 0

    def add_batch(self, batch: Batch, stored_ids: set[str | None]) -> None:
        updated_count = sum(listing.external_id in stored_ids for listing in batch.listings)
        self.created_count += len(batch.listings) - updated_count
        self.updated_count += updated_count
        self.rejected_count += len(batch.rejections)
        self.session_count += sum(len(each.upcoming_occurrences) for each in batch.listings)


def describe_source(source: ImportSource) -> list[str]:
    """Return how the file is read, so that the operator notices a wrong assumption."""
    table, conventions = source.table, source.conventions
    notes = [f"Reading {source.row_count} rows: {table.encoding}, separator {table.delimiter!r}."]
    if ignored_headers := table.list_ignored_headers():
        notes.append(f"Ignoring the columns {', '.join(ignored_headers)}.")
    if "price" not in table.columns and "price" not in source.mapping.defaults:
        notes.append("There is no price column, so every activity is free.")
    if conventions.date_order:
        notes.append(f"Dates are in {conventions.date_order} order.")
    if conventions.zero_age_max_is_unlimited:
        notes.append(
            "ageMax 0 means no upper limit, because some rows have it with ageMin above 0."
        )
    return notes


async def create_target(
    database: AsyncSession, request: ImportRequest, storage: FileStorage, now: datetime
) -> ImportTarget:
    provider_id = await upsert_provider(database, request.provider_name, now)
    photo = await store_photo(database, storage, request.photo, now)
    return ImportTarget(provider_id, photo.id)


async def prefetch_batches(
    database: AsyncSession, source: ImportSource, now: datetime
) -> AsyncGenerator[Batch]:
    """Yield each batch while the next one is being read on a second connection."""
    async with AsyncSession(database.bind) as lookup_database:
        batches = read_batches(lookup_database, source, now)
        batch = await anext(batches, None)
        while batch:
            next_batch = asyncio.ensure_future(anext(batches, None))
            try:
                yield batch
            finally:
                batch = await next_batch


async def run_import(
    database: AsyncSession, request: ImportRequest, now: datetime
) -> ImportSummary:
    # Cell text is printed, so Rich must not interpret it.
    console = Console(stderr=True, markup=False, emoji=False, highlight=False, soft_wrap=True)
    console.print("\n".join(describe_source(request.source)))
    stored_ids = await list_external_ids(database, derive_provider_id(request.provider_name))
    summary, target = ImportSummary(), None
    with Progress(*Progress.get_default_columns(), MofNCompleteColumn(), console=console) as bar:
        task_id = bar.add_task("Rows", total=request.source.row_count)
        async with aclosing(prefetch_batches(database, request.source, now)) as batches:
            async for batch in batches:
                if request.storage and batch.listings:
                    # Deferred, so that a file without a valid row leaves no provider behind.
                    target = target or await create_target(database, request, request.storage, now)
                    await store_listings(database, target, batch.listings, now)
                if rejections := sorted(batch.rejections.items()):
                    console.print("\n".join(f"line {line}: {cause}" for line, cause in rejections))
                summary.add_batch(batch, stored_ids)
                bar.advance(task_id, len(batch.listings) + len(batch.rejections))
    return summary
