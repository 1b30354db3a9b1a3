"""Whether a socket's sign-in still stands. This runs for each frame and each delivery."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import AuthSession, User
from puddlehop.errors import UnauthorizedError
from puddlehop.realtime.connection import Connection

ANY_OF_IDS = any_(bindparam("ids", type_=ARRAY(Uuid)))
ACTIVE_SESSION_IDS = (
    select(AuthSession.id)
    .join(User)
    .where(AuthSession.id == ANY_OF_IDS, User.suspended_at.is_(None))
)


class SignInEndedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("access token has expired, or its session has ended")


async def find_unauthorized_connections(
    database: AsyncSession, connections: Collection[Connection], now: datetime
) -> list[Connection]:
    session_ids = [connection.auth_session_id for connection in connections]
    active_ids = set(await database.scalars(ACTIVE_SESSION_IDS, {"ids": session_ids}))
    return [
        connection
        for connection in connections
        if connection.auth_session_id not in active_ids or connection.token_expires_at <= now
    ]
