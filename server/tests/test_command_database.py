import asyncio

import pytest
from typer.testing import CliRunner

from dev.databases import (
    create_database_if_missing,
    drop_database,
    get_database_name,
    replace_database_name,
)
from dev.settings import SERVER_DIRECTORY
from puddlehop.cli import cli
from tests.test_settings import ENVIRONMENT

COMMANDS = [["serve"], ["grant-editor", "dana@example.com"], ["export-payouts"]]


@pytest.fixture
async def missing_database_url(settings):
    name = f"{get_database_name(settings.database_url)}_command"
    database_url = replace_database_name(settings.database_url, name)
    yield database_url
    await drop_database(database_url)


@pytest.fixture
def run_command(missing_database_url, tmp_path):
    async def run_command(*arguments):
        overrides = {"DATABASE_URL": str(missing_database_url), "MEDIA_DIRECTORY": str(tmp_path)}
        return await asyncio.to_thread(
            CliRunner().invoke, cli, arguments, env=ENVIRONMENT | overrides
        )

    return run_command


@pytest.mark.parametrize("arguments", [*COMMANDS, ["migrate"]])
async def test_missing_database_is_reported_in_one_line(
    run_command, missing_database_url, arguments
):
    result = await run_command(*arguments)

    name = get_database_name(missing_database_url)
    assert result.exit_code == 1
    assert result.output.splitlines()[-1] == (
        f'Cannot connect to DATABASE_URL: database "{name}" does not exist'
    )


@pytest.mark.parametrize("arguments", COMMANDS)
async def test_unmigrated_database_names_the_command_to_run(
    run_command, missing_database_url, arguments
):
    await create_database_if_missing(missing_database_url)

    result = await run_command(*arguments)

    assert result.exit_code == 1
    assert "run `puddlehop migrate`" in result.output


async def test_serve_refuses_a_media_directory_that_it_cannot_write_to(run_command, tmp_path):
    tmp_path.rmdir()
    tmp_path.write_text("a file")

    result = await run_command("serve")

    assert result.exit_code == 1
    assert "Cannot write to MEDIA_DIRECTORY" in result.output


async def test_import_without_a_database_exits_as_nothing_imported(run_command, tmp_path):
    file = tmp_path / "activities.csv"
    file.write_text("title,category,ageMin,ageMax,lat,lng\nStory Time,stories,0,3,41.9,-87.6\n")
    photo = SERVER_DIRECTORY / "dev" / "art" / "covers" / "playground.jpg"

    result = await run_command(
        "import-activities", str(file), "--provider", "Library", "--photo", str(photo)
    )

    assert result.exit_code == 2
    assert "Nothing was imported: Cannot connect to DATABASE_URL" in result.output
