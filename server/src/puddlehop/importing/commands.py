import asyncio
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.exc import DBAPIError

from puddlehop.adapters.clock import SystemClock
from puddlehop.adapters.storage import FileStorage
from puddlehop.command_database import open_command_database
from puddlehop.errors import ApiError
from puddlehop.importing.conventions import Conventions
from puddlehop.importing.dates import DateOrder
from puddlehop.importing.errors import UnusableInputError
from puddlehop.importing.mapping import parse_field_mapping
from puddlehop.importing.numbers import DecimalSeparator
from puddlehop.importing.runner import ImportRequest, ImportSummary, run_import
from puddlehop.importing.service import open_source
from puddlehop.importing.text import collapse_whitespace
from puddlehop.media.images import decode_photo
from puddlehop.settings import MediaSettings, load_settings

EXIT_ROWS_REJECTED = 1
EXIT_NOTHING_IMPORTED = 2


def normalize_provider_name(name: str) -> str:
    if not name.strip():
        raise typer.BadParameter("must not be blank")
    return collapse_whitespace(name)


def import_activities(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    provider: Annotated[
        str,
        typer.Option(metavar="NAME", callback=normalize_provider_name, help="Who lists them."),
    ],
    photo: Annotated[
        Path, typer.Option(metavar="JPEG", exists=True, dir_okay=False, help="The cover of each.")
    ],
    column: Annotated[
        list[str] | None, typer.Option(metavar="FIELD=HEADER", help="The column of a field.")
    ] = None,
    default: Annotated[
        list[str] | None, typer.Option(metavar="FIELD=VALUE", help="The value of empty cells.")
    ] = None,
    replacement: Annotated[
        list[str] | None, typer.Option("--map", metavar="FIELD:OLD=NEW", help="Replace a value.")
    ] = None,
    date_order: Annotated[DateOrder | None, typer.Option(help="How to read 01/02/2027.")] = None,
    decimal_separator: Annotated[
        DecimalSeparator | None, typer.Option(help="How to read the price 1,200.")
    ] = None,
    encoding: Annotated[str | None, typer.Option(help="Such as cp1250 or shift_jis.")] = None,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Check, and write nothing.")] = False,
) -> None:
    """Create or update a provider's activities from a CSV FILE."""
    try:
        mapping = parse_field_mapping(column or [], default or [], replacement or [])
        source = open_source(file, mapping, Conventions(date_order, decimal_separator), encoding)
        photo_content = photo.read_bytes()
        decode_photo(photo_content)
        storage = None if dry_run else FileStorage(load_settings(MediaSettings).media_directory)
        summary = asyncio.run(
            connect_and_import(ImportRequest(source, provider, photo_content, storage))
        )
    # SystemExit, for a setting or the database, would exit with the code of rejected rows.
    except (UnusableInputError, ApiError, OSError, DBAPIError, SystemExit) as error:
        typer.echo(f"Nothing was imported: {error}", err=True)
        raise typer.Exit(EXIT_NOTHING_IMPORTED) from None
    report_summary(summary, dry_run)


async def connect_and_import(request: ImportRequest) -> ImportSummary:
    async with open_command_database() as database:
        return await run_import(database, request, SystemClock().now())


def report_summary(summary: ImportSummary, dry_run: bool) -> None:
    typer.echo(
        f"{'Dry run' if dry_run else 'Imported'}: {summary.created_count} created, "
        f"{summary.updated_count} updated, {summary.rejected_count} rejected; "
        f"{summary.session_count} upcoming sessions."
    )
    if summary.created_count + summary.updated_count == 0:
        raise typer.Exit(EXIT_NOTHING_IMPORTED)
    if summary.rejected_count:
        raise typer.Exit(EXIT_ROWS_REJECTED)
