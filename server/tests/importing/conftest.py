import asyncio

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from dev.factories import ART_DIRECTORY
from puddlehop.activities.models import Activity
from puddlehop.cli import cli

PHOTO_PATH = ART_DIRECTORY / "covers" / "playground.jpg"
DEFAULT_CELLS = {"title": "Swim Club", "category": "swimming", "lat": "41.92", "lng": "-87.65"}


@pytest.fixture
def import_file(settings, database, tmp_path):
    """Run the command on `content`, which is text or bytes."""

    async def write_and_import(content, *options, provider="City Parks"):
        path = tmp_path / "activities.csv"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        arguments = [str(path), "--provider", provider, "--photo", str(PHOTO_PATH), *options]
        environment = {
            "DATABASE_URL": str(settings.database_url),
            "MEDIA_DIRECTORY": str(settings.media_directory),
        }
        # The command starts its own event loop, so it needs its own thread.
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli,
            ["import-activities", *arguments],
            env=environment,
            catch_exceptions=False,
        )

    return write_and_import


@pytest.fixture
def import_rows(import_file):
    """Import one valid row for each dictionary, whose cells replace or extend the default ones."""

    async def format_and_import(*overrides, options=()):
        rows = [DEFAULT_CELLS | cells for cells in overrides]
        lines = [rows[0].keys(), *(row.values() for row in rows)]
        content = "\n".join(",".join(f'"{cell}"' for cell in line) for line in lines)
        return await import_file(content, *options)

    return format_and_import


@pytest.fixture
def list_activities(client, database):
    """Return every activity as the API shows it, ordered by title."""

    async def fetch_activities():
        ids = await database.scalars(select(Activity.id).order_by(Activity.title))
        return [(await client.get(f"/activities/{each}")).json() for each in ids]

    return fetch_activities
