"""Deleting an account on the web, which Google Play requires for people without the app."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError
from sqlalchemy import select

from puddlehop.accounts.email_codes import redeem_email_code, send_email_code
from puddlehop.accounts.errors import ExpiredCodeError, IncorrectCodeError
from puddlehop.accounts.models import User
from puddlehop.accounts.schemas import EmailCodeRequest, EmailCodeVerification
from puddlehop.adapters.email import EmailDeliveryError
from puddlehop.dependencies import AppAdapters, CurrentTime, Database
from puddlehop.links.rendering import Renderer
from puddlehop.rate_limits.dependencies import ClientAddress
from puddlehop.rate_limits.service import RateLimitError
from puddlehop.workflows.account_deletion import AccountDeletion, delete_account

REQUEST_ERROR_TEXTS: dict[type[Exception], str] = {
    ValidationError: "Enter an email address such as name@example.com.",
    RateLimitError: "You have asked for too many codes. Try again in an hour.",
    EmailDeliveryError: "We couldn’t send the email. Try again in a moment.",
}
CONFIRMATION_ERROR_TEXTS: dict[type[Exception], str] = {
    ValidationError: "Enter the 6 digits from the email.",
    IncorrectCodeError: "That code isn’t right. Check the newest email from us.",
    ExpiredCodeError: "That code no longer works. Start again to get a new one.",
}

# Validated in the routes, so that an error appears beside its field instead of as JSON.
FormText = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account", include_in_schema=False)


@router.get("")
async def get_deletion_page(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page("deletion_request.html", email="", error=None)


@router.post("")
async def request_deletion_code(
    client_address: ClientAddress,
    database: Database,
    adapters: AppAdapters,
    now: CurrentTime,
    renderer: Renderer,
    email: FormText = "",
) -> HTMLResponse:
    try:
        email = EmailCodeRequest(email=email).email
        await send_email_code(database, adapters.email_sender, email, client_address, now)
    except tuple(REQUEST_ERROR_TEXTS) as error:
        return renderer.render_page(
            "deletion_request.html",
            HTTPStatus.UNPROCESSABLE_ENTITY,
            email=email,
            error=REQUEST_ERROR_TEXTS[type(error)],
        )
    return renderer.render_page(
        "deletion_confirmation.html", email=email, delete_reviews=False, error=None
    )


@router.post("/confirm")
async def confirm_deletion(
    database: Database,
    now: CurrentTime,
    renderer: Renderer,
    email: FormText = "",
    code: FormText = "",
    delete_reviews: Annotated[bool, Form()] = False,
) -> HTMLResponse:
    try:
        form = EmailCodeVerification(email=email, code=code)
        await redeem_email_code(database, form.email, form.code, now)
    except tuple(CONFIRMATION_ERROR_TEXTS) as error:
        return renderer.render_page(
            "deletion_confirmation.html",
            HTTPStatus.UNPROCESSABLE_ENTITY,
            email=email,
            delete_reviews=delete_reviews,
            error=CONFIRMATION_ERROR_TEXTS[type(error)],
        )
    user = await database.scalar(select(User).where(User.email == form.email))
    if user is not None:
        await delete_account(AccountDeletion(database, user, now, delete_reviews))
    return renderer.render_page("deletion_result.html", email=email, is_deleted=user is not None)
