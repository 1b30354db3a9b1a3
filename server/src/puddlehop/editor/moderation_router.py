from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from puddlehop.accounts.models import User
from puddlehop.accounts.schemas import PublicUser
from puddlehop.accounts.users import build_public_user
from puddlehop.audit.service import RequestEditorContext
from puddlehop.dependencies import Database, PublicUrl
from puddlehop.editor import decisions
from puddlehop.moderation import suspension
from puddlehop.moderation.queue import list_open_cases
from puddlehop.moderation.schemas import QueuePage
from puddlehop.pagination import Page
from puddlehop.time_paging import fetch_newest_page

SUSPENDED_USERS = select(User).where(User.suspended_at.is_not(None))

router = APIRouter()


class SuspendedUser(PublicUser):
    suspended_at: datetime


@router.get("/queue")
async def list_moderation_queue(
    database: Database, public_url: PublicUrl, cursor: str | None = None
) -> QueuePage:
    """List the reported items, most recently reported first."""
    return await list_open_cases(database, cursor, public_url)


@router.post("/queue/{case_id}/keep", status_code=HTTPStatus.NO_CONTENT)
async def keep_reported_item(case_id: UUID, context: RequestEditorContext) -> None:
    """Dismiss the reports, and restore the item if they hid it."""
    await decisions.keep_target(context, case_id)


@router.post("/queue/{case_id}/remove", status_code=HTTPStatus.NO_CONTENT)
async def remove_reported_item(case_id: UUID, context: RequestEditorContext) -> None:
    """Remove the item permanently. An activity's bookings are refunded; a user is suspended."""
    await decisions.remove_target(context, case_id)


@router.get("/suspended-users")
async def list_suspended_users(
    database: Database, public_url: PublicUrl, cursor: str | None = None
) -> Page[SuspendedUser]:
    users, next_cursor = await fetch_newest_page(
        database, SUSPENDED_USERS, (User.suspended_at, User.id), cursor
    )
    items = [
        SuspendedUser(**dict(build_public_user(user, public_url)), suspended_at=user.suspended_at)
        for user in users
    ]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/users/{user_id}/suspend", status_code=HTTPStatus.NO_CONTENT)
async def suspend_user(user_id: UUID, context: RequestEditorContext) -> None:
    await suspension.suspend_user(context, user_id)


@router.post("/users/{user_id}/restore", status_code=HTTPStatus.NO_CONTENT)
async def restore_user(user_id: UUID, context: RequestEditorContext) -> None:
    await suspension.restore_user(context, user_id)
