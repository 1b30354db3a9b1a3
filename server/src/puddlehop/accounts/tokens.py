"""The formats of the access token and the refresh token."""

import hashlib
import hmac
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property
from uuid import UUID

import jwt
from pydantic import SecretStr

from puddlehop.accounts.models import AuthSession
from puddlehop.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


@dataclass(frozen=True)
class TokenSigner:
    secret: SecretStr

    @cached_property
    def jwt_key(self) -> jwt.Key:
        return jwt.Key.load(self.secret.get_secret_value(), JWT_ALGORITHM)

    def encode_access_token(self, auth_session: AuthSession, now: datetime) -> str:
        claims = {
            "sub": str(auth_session.user_id),
            "sid": str(auth_session.id),
            "exp": now + ACCESS_TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self.jwt_key, JWT_ALGORITHM)

    def decode_auth_session_id(self, access_token: str, now: datetime) -> UUID:
        try:
            claims = jwt.decode(
                access_token,
                self.jwt_key,
                [JWT_ALGORITHM],
                # PyJWT would compare `exp` with the system time instead of `now`.
                options={"require": ["sid", "exp"], "verify_exp": False},
            )
        except jwt.InvalidTokenError:
            raise UnauthorizedError("access token is invalid") from None
        if claims["exp"] <= now.timestamp():
            raise UnauthorizedError("access token has expired")
        return UUID(claims["sid"])

    def derive_next_refresh_token(self, refresh_token: str) -> str:
        """Return the successor of `refresh_token`; a repeated refresh gets the same one."""
        # The prefix keeps a caller from obtaining the signature of an access token here.
        message = f"refresh:{refresh_token}".encode()
        return hmac.new(self.secret.get_secret_value().encode(), message, "sha256").hexdigest()
