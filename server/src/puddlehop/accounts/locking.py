"""The lock on a user's row, which a write takes before any other."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.database import get_table
from puddlehop.errors import UnauthorizedError

USER_TABLE = get_table(User)
LOCKED_USER_ID = (
    select(USER_TABLE.c.id)
    .where(USER_TABLE.c.id == bindparam("user_id"))
    .with_for_update(key_share=True)
)


async def lock_user(database: AsyncSession, user_id: UUID) -> None:
    """Serialize one user's requests with each other and with account deletion."""
    if await database.scalar(LOCKED_USER_ID, {"user_id": user_id}) is None:
        raise UnauthorizedError(f"user_id={user_id} has been deleted")
