"""Client of Apple's sign-in service."""

import asyncio
import logging
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Any, TypeVar

import httpx
import jwt
from pydantic import BaseModel, ValidationError

from puddlehop.adapters.clock import Clock
from puddlehop.errors import InvalidRequestError, ServiceUnavailableError
from puddlehop.settings import AppleSettings

APPLE_URL = "https://appleid.apple.com"
# Apple has also issued tokens under the second name.
ISSUERS = [APPLE_URL, "https://account.apple.com"]
REQUEST_TIMEOUT_SECONDS = 10
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
KEY_CACHE_LIFETIME = timedelta(hours=1)
# Keeps tokens with invented key ids from causing a request each.
MIN_KEY_FETCH_INTERVAL = timedelta(minutes=1)

ModelT = TypeVar("ModelT", bound=BaseModel)

logger = logging.getLogger(__name__)


class InvalidAppleCredentialError(InvalidRequestError):
    code = "invalid_apple_credential"


class AppleUnavailableError(ServiceUnavailableError):
    code = "apple_unavailable"


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    nonce: str
    verified_email: str | None


class KeySet(BaseModel):
    keys: list[dict[str, Any]]


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        logger.error("Apple's %s answered with an unexpected body", response.url.path)
        raise AppleUnavailableError(f"Apple's {response.url.path} gave no usable answer") from None


class AppleClient:
    def __init__(
        self,
        settings: AppleSettings,
        bundle_id: str,
        clock: Clock,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self.settings = settings
        self.bundle_id = bundle_id
        self.clock = clock
        self.http_client = httpx.AsyncClient(
            base_url=APPLE_URL, timeout=REQUEST_TIMEOUT_SECONDS, transport=transport
        )
        self.public_keys: dict[str, jwt.PyJWK] = {}
        self.keys_requested_at = datetime.min.replace(tzinfo=UTC)
        self.has_key_fetch_failed = False
        self.key_lock = asyncio.Lock()

    async def verify_identity_token(self, identity_token: str) -> AppleIdentity:
        claims = await self.decode_token(identity_token, required_claims=["nonce"])
        # Apple sends this claim as a boolean or as a string.
        is_verified = claims.get("email_verified") in (True, "true")
        return AppleIdentity(
            subject=claims["sub"],
            nonce=claims["nonce"],
            verified_email=claims["email"].lower() if is_verified and claims.get("email") else None,
        )

    async def exchange_code(self, authorization_code: str, subject: str) -> str:
        """Return Apple's refresh token for `authorization_code`, which must belong to `subject`."""
        form = {"grant_type": "authorization_code", "code": authorization_code}
        tokens = parse_response(await self.post_form("/auth/token", form), TokenResponse)
        claims = await self.decode_token(tokens.id_token, required_claims=[])
        if claims["sub"] != subject:
            raise InvalidAppleCredentialError("authorizationCode belongs to another Apple user")
        return tokens.refresh_token

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        # `invalid_grant` means that the token is no longer valid, which is the goal.
        with suppress(InvalidAppleCredentialError):
            await self.post_form("/auth/revoke", form)

    async def decode_token(self, token: str, required_claims: list[str]) -> dict[str, Any]:
        try:
            claims = jwt.decode(
                token,
                await self.get_public_key(jwt.get_unverified_header(token).get("kid", "")),
                algorithms=["RS256"],
                audience=self.bundle_id,
                issuer=ISSUERS,
                # PyJWT would compare the times with the system time instead of the clock.
                options={
                    "require": ["sub", "exp", *required_claims],
                    "verify_exp": False,
                    "verify_iat": False,
                },
            )
        except jwt.InvalidTokenError as error:
            raise InvalidAppleCredentialError(f"identityToken is invalid: {error}") from None
        if claims["exp"] <= self.clock.now().timestamp():
            raise InvalidAppleCredentialError("identityToken has expired")
        return claims

    async def get_public_key(self, key_id: str) -> jwt.PyJWK:
        async with self.key_lock:
            is_cached = key_id in self.public_keys and not self.has_key_fetch_failed
            max_age = KEY_CACHE_LIFETIME if is_cached else MIN_KEY_FETCH_INTERVAL
            if self.clock.now() - self.keys_requested_at >= max_age:
                await self.refresh_public_keys()
        if key_id in self.public_keys:
            return self.public_keys[key_id]
        if self.has_key_fetch_failed:
            raise AppleUnavailableError("Apple's public keys could not be fetched")
        raise InvalidAppleCredentialError("identityToken is not signed with a key of Apple's")

    async def refresh_public_keys(self) -> None:
        """A failure keeps the previous keys and counts as a request, so sign-ins do not queue."""
        try:
            key_set = parse_response(await self.send_request("GET", "/auth/keys"), KeySet)
        except AppleUnavailableError:
            self.has_key_fetch_failed = True
        else:
            self.has_key_fetch_failed = False
            rsa_keys = [key for key in key_set.keys if key.get("kty") == "RSA"]
            self.public_keys = {key["kid"]: jwt.PyJWK(key) for key in rsa_keys}
        self.keys_requested_at = self.clock.now()

    def build_client_secret(self) -> str:
        now = self.clock.now()
        claims = {
            "iss": self.settings.apple_team_id,
            "sub": self.bundle_id,
            "aud": APPLE_URL,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        key = jwt.Key.load(self.settings.apple_private_key.get_secret_value(), "ES256")
        return jwt.encode(claims, key, "ES256", headers={"kid": self.settings.apple_key_id})

    async def post_form(self, path: str, form: dict[str, str]) -> httpx.Response:
        client = {"client_id": self.bundle_id, "client_secret": self.build_client_secret()}
        return await self.send_request("POST", path, client | form)

    async def send_request(
        self, method: str, path: str, form: dict[str, str] | None = None
    ) -> httpx.Response:
        try:
            response = await self.http_client.request(method, path, data=form)
        except httpx.HTTPError as error:
            logger.error("Apple's %s failed with %s", path, type(error).__name__)
            raise AppleUnavailableError(f"Apple's {path} did not respond") from None
        if response.is_success:
            return response
        if response.status_code == HTTPStatus.BAD_REQUEST and "invalid_grant" in response.text:
            raise InvalidAppleCredentialError("authorizationCode is invalid, used or expired")
        logger.error("Apple's %s answered %d: %.200s", path, response.status_code, response.text)
        raise AppleUnavailableError(f"Apple's {path} answered with status {response.status_code}")
