"""Who is calling. Each of these costs one query, and marks its route as taking a bearer token."""

from functools import cache
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from puddlehop.accounts.auth_sessions import authenticate_access_token
from puddlehop.accounts.models import AuthSession, Role, User
from puddlehop.accounts.tokens import TokenSigner
from puddlehop.dependencies import Database, get_current_time
from puddlehop.errors import ForbiddenError, UnauthorizedError

# A signer keeps the key that it has parsed.
create_token_signer = cache(TokenSigner)


async def get_token_signer(connection: HTTPConnection) -> TokenSigner:
    return create_token_signer(connection.app.state.settings.jwt_secret)


AppTokenSigner = Annotated[TokenSigner, Depends(get_token_signer)]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(bearerFormat="JWT", auto_error=False))
]


async def get_optional_auth_session(
    connection: HTTPConnection, bearer: BearerCredentials, database: Database
) -> AuthSession | None:
    if bearer is None:
        return None
    # Called directly, because FastAPI resolves a nested dependency again for each of its users.
    signer, now = await get_token_signer(connection), await get_current_time(connection)
    return await authenticate_access_token(database, signer, bearer.credentials, now)


OptionalAuthSession = Annotated[AuthSession | None, Depends(get_optional_auth_session)]


async def get_current_auth_session(auth_session: OptionalAuthSession) -> AuthSession:
    if auth_session is None:
        raise UnauthorizedError("Authorization header with a bearer token is required")
    return auth_session


CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]


async def get_optional_user(auth_session: OptionalAuthSession) -> User | None:
    """Return None for a guest. An expired token still gets 401, so that the app refreshes it."""
    return auth_session.user if auth_session else None


async def get_current_user(auth_session: OptionalAuthSession) -> User:
    return (await get_current_auth_session(auth_session)).user


OptionalUser = Annotated[User | None, Depends(get_optional_user)]
CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_editor(user: CurrentUser) -> User:
    if user.role != Role.EDITOR:
        raise ForbiddenError(f"role must be editor, got {user.role}")
    return user


CurrentEditor = Annotated[User, Depends(get_current_editor)]
