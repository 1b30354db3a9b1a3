import asyncio
from typing import Annotated

import typer
from sqlalchemy import update

from puddlehop.accounts.models import Role, User
from puddlehop.command_database import open_command_database


def grant_editor(
    email: str,
    revoke: Annotated[bool, typer.Option("--revoke", help="Make an editor a family user")] = False,
) -> None:
    """Give the editor role to the account of EMAIL, which must have signed in before."""
    email = email.strip().lower()
    asyncio.run(store_editor_role(email, is_editor=not revoke))
    typer.echo(f"{email} is {'no longer' if revoke else 'now'} an editor.")


async def store_editor_role(email: str, is_editor: bool) -> None:
    statement = update(User).where(User.email == email).returning(User.id)
    if is_editor:
        statement = statement.values(role=Role.EDITOR)
    else:
        statement = statement.where(User.role == Role.EDITOR).values(role=Role.FAMILY)
    async with open_command_database() as database:
        if await database.scalar(statement) is None:
            kind = "account" if is_editor else "editor"
            raise typer.BadParameter(f"no {kind} has the address {email}", param_hint="EMAIL")
