from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.accounts.schemas import PublicUser
from puddlehop.accounts.users import build_public_user
from puddlehop.blocks.models import Block
from puddlehop.errors import InvalidFieldError, NotFoundError
from puddlehop.pagination import PAGE_SIZE, Page, TimePosition, decode_cursor, split_page


class UserNotFoundError(NotFoundError):
    code = "user_not_found"


async def get_other_user(database: AsyncSession, user_id: UUID, other_user_id: UUID) -> User:
    """Return the user that a request's `userId` names, locked against deletion."""
    if other_user_id == user_id:
        raise InvalidFieldError("userId", "must not be the caller's own id")
    other_user = await database.scalar(
        select(User).where(User.id == other_user_id).with_for_update(read=True, key_share=True)
    )
    if other_user is None:
        raise UserNotFoundError(f"user_id={other_user_id} does not exist")
    return other_user


async def block_user(
    database: AsyncSession, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    await get_other_user(database, blocker_id, blocked_id)
    await database.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def unblock_user(database: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await database.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


async def list_blocked_users(
    database: AsyncSession, blocker_id: UUID, cursor: str | None, public_url: str
) -> Page[PublicUser]:
    query = (
        select(User, Block.created_at)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker_id)
        .order_by(Block.created_at.desc(), User.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        position = decode_cursor(cursor, TimePosition)
        query = query.where(tuple_(Block.created_at, User.id) < (position.time, position.id))
    rows, next_cursor = split_page(
        (await database.execute(query)).all(),
        lambda row: TimePosition(time=row.created_at, id=row.User.id),
    )
    users = [build_public_user(row.User, public_url) for row in rows]
    return Page(items=users, next_cursor=next_cursor)
