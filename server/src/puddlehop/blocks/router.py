from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.accounts.schemas import PublicUser
from puddlehop.blocks import service
from puddlehop.blocks.schemas import NewBlock
from puddlehop.dependencies import CurrentTime, Database, PublicUrl
from puddlehop.pagination import Page

router = APIRouter(tags=["blocks"])


@router.get("/blocks")
async def list_blocked_users(
    user: CurrentUser, database: Database, public_url: PublicUrl, cursor: str | None = None
) -> Page[PublicUser]:
    """List the users whom the caller has blocked, most recently blocked first."""
    return await service.list_blocked_users(database, user.id, cursor, public_url)


@router.post("/blocks", status_code=HTTPStatus.NO_CONTENT)
async def block_user(
    body: NewBlock, user: CurrentUser, database: Database, now: CurrentTime
) -> None:
    await service.block_user(database, user.id, body.user_id, now)


@router.delete("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(user_id: UUID, user: CurrentUser, database: Database) -> None:
    await service.unblock_user(database, user.id, user_id)
