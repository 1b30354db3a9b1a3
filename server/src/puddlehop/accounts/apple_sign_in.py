"""Sign in with Apple: the nonce, the account behind an identity, and revocation."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.errors import AppleNotConfiguredError
from puddlehop.accounts.fields import MAX_NAME_LENGTH
from puddlehop.accounts.models import AppleCredential, AppleNonce, User
from puddlehop.accounts.schemas import AppleSignInRequest
from puddlehop.accounts.users import get_or_create_user
from puddlehop.adapters import Adapters
from puddlehop.adapters.apple import AppleClient, AppleIdentity, InvalidAppleCredentialError
from puddlehop.jobs.definitions import JobContext, define_job
from puddlehop.rate_limits.service import RateLimit

NONCE_LIFETIME = timedelta(minutes=10)
NONCE_LIMIT = RateLimit(
    "apple_nonces_per_client", 100, timedelta(hours=1), error_code="too_many_sign_in_attempts"
)


class RevocationPayload(BaseModel):
    refresh_token: str


def get_apple_client(adapters: Adapters) -> AppleClient:
    if adapters.apple_client is None:
        raise AppleNotConfiguredError("Sign in with Apple is disabled: APPLE_KEY_ID is not set")
    return adapters.apple_client


async def create_nonce(database: AsyncSession, client_address: str, now: datetime) -> str:
    await NONCE_LIMIT.consume(database, client_address, now)
    nonce = secrets.token_urlsafe()
    database.add(AppleNonce(nonce=nonce, expires_at=now + NONCE_LIFETIME))
    return nonce


async def redeem_nonce(database: AsyncSession, nonce: str, now: datetime) -> None:
    redeemed_nonce = await database.scalar(
        delete(AppleNonce)
        .where(AppleNonce.nonce == nonce, AppleNonce.expires_at > now)
        .returning(AppleNonce.nonce)
    )
    if redeemed_nonce is None:
        raise InvalidAppleCredentialError("nonce of identityToken is unknown, used or expired")


async def authenticate_apple_user(
    database: AsyncSession, apple_client: AppleClient, request: AppleSignInRequest, now: datetime
) -> User:
    identity = await apple_client.verify_identity_token(request.identity_token)
    await redeem_nonce(database, identity.nonce, now)
    await database.commit()
    refresh_token = await apple_client.exchange_code(request.authorization_code, identity.subject)

    user = await link_apple_identity(database, identity, refresh_token, now)
    if request.full_name and not user.display_name:
        # Shortened instead of refused, because Apple gives the name only once.
        user.display_name = " ".join(request.full_name.split())[:MAX_NAME_LENGTH]
    return user


async def link_apple_identity(
    database: AsyncSession, identity: AppleIdentity, refresh_token: str, now: datetime
) -> User:
    """Return the user of the subject, else the user of the verified address, else a new user."""
    user = await database.scalar(
        select(User).join(AppleCredential).where(AppleCredential.subject == identity.subject)
    )
    user = user or await get_or_create_user(database, identity.verified_email, now)
    columns = {"user_id": user.id, "refresh_token": refresh_token}
    await database.execute(
        insert(AppleCredential)
        .values(subject=identity.subject, **columns)
        .on_conflict_do_update(index_elements=[AppleCredential.subject], set_=columns)
    )
    return user


@define_job("revoke_apple_token", RevocationPayload, max_attempts=None)
async def revoke_token_job(context: JobContext, payload: RevocationPayload) -> None:
    await get_apple_client(context.adapters).revoke_refresh_token(payload.refresh_token)


async def schedule_token_revocation(database: AsyncSession, user_id: UUID) -> None:
    refresh_tokens = await database.scalars(
        select(AppleCredential.refresh_token).where(AppleCredential.user_id == user_id)
    )
    for refresh_token in refresh_tokens:
        revoke_token_job.enqueue(database, RevocationPayload(refresh_token=refresh_token))
