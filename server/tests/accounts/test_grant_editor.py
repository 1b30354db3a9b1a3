import asyncio

import pytest
from typer.testing import CliRunner

from puddlehop.accounts.models import Role
from puddlehop.cli import cli


@pytest.fixture
def run_grant_editor(settings, database):
    async def run_grant_editor(*arguments):
        environment = {"DATABASE_URL": str(settings.database_url)}
        return await asyncio.to_thread(
            CliRunner().invoke, cli, ["grant-editor", *arguments], env=environment
        )

    return run_grant_editor


async def test_grant_applies_to_a_signed_in_user(run_grant_editor, create_user_client):
    user_client = await create_user_client(email="dana@example.com")

    await run_grant_editor("Dana@Example.com")

    assert (await user_client.get("/me")).json()["role"] == "editor"


async def test_revoke_makes_an_editor_a_family_user(run_grant_editor, create_user_client):
    editor = await create_user_client(email="dana@example.com", role=Role.EDITOR)

    await run_grant_editor("dana@example.com", "--revoke")

    assert (await editor.get("/me")).json()["role"] == "family"


async def test_unknown_address_is_an_error(run_grant_editor):
    result = await run_grant_editor("dana@example.com")

    assert result.exit_code == 2
    assert "no account has the address" in result.output
