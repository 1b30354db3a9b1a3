"""Operator commands."""

import asyncio
import json
from pathlib import Path
from tempfile import TemporaryFile

import typer

from puddlehop.accounts.commands import grant_editor
from puddlehop.api import create_api
from puddlehop.command_database import open_command_database
from puddlehop.earnings.commands import export_payouts, record_payout
from puddlehop.geo.commands import import_postal_codes
from puddlehop.importing.commands import import_activities
from puddlehop.main import create_production_adapters
from puddlehop.migrations import apply_migrations
from puddlehop.serving import run_server
from puddlehop.settings import ProductionSettings, load_settings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command()(grant_editor)
cli.command()(import_activities)
cli.command()(import_postal_codes)
cli.command()(export_payouts)
cli.command()(record_payout)


@cli.command()
def serve(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API."""
    # Reports an invalid setting once, instead of in each restart of each worker.
    settings = load_settings(ProductionSettings)
    create_production_adapters(settings)
    check_media_directory(settings.media_directory)
    asyncio.run(check_database())
    run_server("puddlehop.main:create_production_app", host, port, workers)


def check_media_directory(directory: Path) -> None:
    """Create `directory` if it is missing, and exit unless it is writable."""
    try:
        directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=directory).close()
    except OSError as error:
        raise SystemExit(f"Cannot write to MEDIA_DIRECTORY={directory}: {error.strerror}") from None


async def check_database() -> None:
    """Exit unless the database is reachable and migrated."""
    async with open_command_database():
        pass


@cli.command()
def migrate() -> None:
    """Bring the database schema up to date."""
    asyncio.run(connect_and_migrate())


async def connect_and_migrate() -> None:
    async with open_command_database(requires_schema=False) as database:
        await database.run_sync(apply_migrations)


@cli.command()
def export_openapi(output_file: Path) -> None:
    """Write the OpenAPI description of the API to OUTPUT_FILE."""
    output_file.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
