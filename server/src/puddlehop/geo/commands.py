import asyncio
from collections.abc import Sequence
from pathlib import Path
from typing import Annotated
from zipfile import BadZipFile

import typer

from puddlehop.command_database import open_command_database
from puddlehop.geo.postal_codes import upsert_postal_codes
from puddlehop.geo.postal_file import PostalRecord, read_postal_file


def import_postal_codes(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Add or update postal codes from a GeoNames postal code FILE (txt or zip)."""
    try:
        records, rejected_lines = read_postal_file(file)
    except BadZipFile as error:
        raise typer.BadParameter(f"corrupt zip archive: {error}", param_hint="FILE") from None

    for line_number, reason in rejected_lines:
        typer.echo(f"line {line_number}: {reason}", err=True)
    if not records:
        raise typer.BadParameter("no valid postal code line found", param_hint="FILE")
    asyncio.run(store_postal_codes(records))
    typer.echo(f"Imported {len(records)} postal codes; rejected {len(rejected_lines)} lines.")
    if rejected_lines:
        raise typer.Exit(1)


async def store_postal_codes(records: Sequence[PostalRecord]) -> None:
    async with open_command_database() as database:
        await upsert_postal_codes(database, records)
