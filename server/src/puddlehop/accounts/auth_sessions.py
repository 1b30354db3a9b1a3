"""Starting, checking, refreshing and ending a sign-in."""

import secrets
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from puddlehop.accounts.errors import AccountSuspendedError, InvalidRefreshTokenError
from puddlehop.accounts.models import AuthSession, User
from puddlehop.accounts.tokens import TokenSigner, hash_refresh_token
from puddlehop.errors import UnauthorizedError

REFRESH_TOKEN_LIFETIME = timedelta(days=60)

SESSIONS_WITH_USER = select(AuthSession).options(joinedload(AuthSession.user, innerjoin=True))
# Built once, because nearly every request runs it.
SESSION_BY_ID = SESSIONS_WITH_USER.where(AuthSession.id == bindparam("id"))


class SignIn(NamedTuple):
    user: User
    access_token: str
    refresh_token: str


def check_not_suspended(user: User) -> None:
    if user.suspended_at is not None:
        raise AccountSuspendedError(f"user_id={user.id} is suspended")


async def start_auth_session(
    database: AsyncSession, signer: TokenSigner, user: User, now: datetime
) -> SignIn:
    check_not_suspended(user)
    refresh_token = secrets.token_hex(32)
    auth_session = AuthSession(
        user_id=user.id,
        refresh_token_hash=hash_refresh_token(refresh_token),
        expires_at=now + REFRESH_TOKEN_LIFETIME,
    )
    user.terms_accepted_at = now
    database.add(auth_session)
    await database.flush()
    return SignIn(user, signer.encode_access_token(auth_session, now), refresh_token)


async def authenticate_access_token(
    database: AsyncSession, signer: TokenSigner, access_token: str, now: datetime
) -> AuthSession:
    return await get_active_auth_session(database, signer.decode_auth_session_id(access_token, now))


async def get_active_auth_session(database: AsyncSession, auth_session_id: UUID) -> AuthSession:
    """Return the session with its `user`, or raise after sign-out, deletion or suspension."""
    auth_session = await database.scalar(SESSION_BY_ID, {"id": auth_session_id})
    if auth_session is None:
        raise UnauthorizedError("access token belongs to a session that has ended")
    check_not_suspended(auth_session.user)
    return auth_session


def match_refresh_token(signer: TokenSigner, refresh_token: str) -> ColumnElement[bool]:
    """Match the current token or its predecessor, which a client keeps if a response is lost."""
    tokens = [refresh_token, signer.derive_next_refresh_token(refresh_token)]
    return AuthSession.refresh_token_hash.in_([hash_refresh_token(token) for token in tokens])


async def refresh_auth_session(
    database: AsyncSession, signer: TokenSigner, refresh_token: str, now: datetime
) -> SignIn:
    auth_session = await database.scalar(
        SESSIONS_WITH_USER.where(
            match_refresh_token(signer, refresh_token), AuthSession.expires_at > now
        ).with_for_update(of=AuthSession, key_share=True)
    )
    if auth_session is None:
        raise InvalidRefreshTokenError("refreshToken is unknown, superseded or expired")
    check_not_suspended(auth_session.user)
    next_token = signer.derive_next_refresh_token(refresh_token)
    auth_session.refresh_token_hash = hash_refresh_token(next_token)
    auth_session.expires_at = now + REFRESH_TOKEN_LIFETIME
    return SignIn(auth_session.user, signer.encode_access_token(auth_session, now), next_token)


async def end_auth_session(database: AsyncSession, signer: TokenSigner, refresh_token: str) -> None:
    await database.execute(delete(AuthSession).where(match_refresh_token(signer, refresh_token)))
