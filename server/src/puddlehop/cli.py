"""Operator commands."""

import asyncio
import json
from pathlib import Path

import typer
import uvicorn

from puddlehop.accounts.commands import grant_editor
from puddlehop.api import create_api
from puddlehop.earnings.commands import export_payouts, record_payout
from puddlehop.geo.commands import import_postal_codes
from puddlehop.importing.commands import import_activities
from puddlehop.main import create_production_app
from puddlehop.migrations import migrate_database
from puddlehop.realtime.limits import UVICORN_SOCKET_OPTIONS
from puddlehop.settings import DatabaseSettings, load_settings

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
    create_production_app()
    uvicorn.run(
        "puddlehop.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # Query strings hold users' coordinates.
        access_log=False,
        **UVICORN_SOCKET_OPTIONS,
    )


@cli.command()
def migrate() -> None:
    """Bring the database schema up to date."""
    asyncio.run(migrate_database(load_settings(DatabaseSettings).database_url))


@cli.command()
def export_openapi(output_file: Path) -> None:
    """Write the OpenAPI description of the API to OUTPUT_FILE."""
    output_file.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
