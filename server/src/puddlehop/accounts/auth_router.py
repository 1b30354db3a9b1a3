from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends

from puddlehop.accounts import apple_sign_in, auth_sessions, email_codes, users
from puddlehop.accounts.dependencies import AppTokenSigner
from puddlehop.accounts.schemas import (
    AppleNonceResponse,
    AppleSignInRequest,
    EmailCodeRequest,
    EmailCodeVerification,
    RefreshTokenRequest,
    SignInResponse,
)
from puddlehop.adapters.apple import AppleClient
from puddlehop.dependencies import AppAdapters, CurrentTime, Database, PublicUrl
from puddlehop.rate_limits.dependencies import ClientAddress

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_request_apple_client(adapters: AppAdapters) -> AppleClient:
    return apple_sign_in.get_apple_client(adapters)


@router.post("/email/request", status_code=HTTPStatus.NO_CONTENT)
async def request_email_code(
    body: EmailCodeRequest,
    client_address: ClientAddress,
    database: Database,
    adapters: AppAdapters,
    now: CurrentTime,
) -> None:
    await email_codes.send_email_code(
        database, adapters.email_sender, body.email, client_address, now
    )


@router.post("/email/verify")
async def verify_email_code(
    body: EmailCodeVerification,
    database: Database,
    signer: AppTokenSigner,
    now: CurrentTime,
    public_url: PublicUrl,
) -> SignInResponse:
    await email_codes.redeem_email_code(database, body.email, body.code, now)
    user = await users.get_or_create_user(database, body.email, now)
    sign_in = await auth_sessions.start_auth_session(database, signer, user, now)
    return await users.load_sign_in_response(database, sign_in, public_url)


@router.post("/apple/nonce", dependencies=[Depends(get_request_apple_client)])
async def create_apple_nonce(
    client_address: ClientAddress, database: Database, now: CurrentTime
) -> AppleNonceResponse:
    """Issue the single-use nonce that the app passes, unhashed, to Apple."""
    return AppleNonceResponse(nonce=await apple_sign_in.create_nonce(database, client_address, now))


@router.post("/apple")
async def sign_in_with_apple(
    body: AppleSignInRequest,
    apple_client: Annotated[AppleClient, Depends(get_request_apple_client)],
    database: Database,
    signer: AppTokenSigner,
    now: CurrentTime,
    public_url: PublicUrl,
) -> SignInResponse:
    user = await apple_sign_in.authenticate_apple_user(database, apple_client, body, now)
    sign_in = await auth_sessions.start_auth_session(database, signer, user, now)
    return await users.load_sign_in_response(database, sign_in, public_url)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshTokenRequest,
    database: Database,
    signer: AppTokenSigner,
    now: CurrentTime,
    public_url: PublicUrl,
) -> SignInResponse:
    sign_in = await auth_sessions.refresh_auth_session(database, signer, body.refresh_token, now)
    return await users.load_sign_in_response(database, sign_in, public_url)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(body: RefreshTokenRequest, database: Database, signer: AppTokenSigner) -> None:
    """End the session of refreshToken. An unknown token is not an error."""
    await auth_sessions.end_auth_session(database, signer, body.refresh_token)
