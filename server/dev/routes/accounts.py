from fastapi import APIRouter
from sqlalchemy import select

from dev.dependencies import AppFakes, RequestFactory
from puddlehop.accounts.auth_sessions import start_auth_session
from puddlehop.accounts.dependencies import AppTokenSigner
from puddlehop.accounts.fields import EmailAddress
from puddlehop.accounts.models import Role, User
from puddlehop.accounts.schemas import SignInResponse
from puddlehop.accounts.users import load_sign_in_response
from puddlehop.adapters.email import Email
from puddlehop.dependencies import CurrentTime, PublicUrl
from puddlehop.schemas import ApiModel, RequestModel

router = APIRouter()


class NewUser(RequestModel):
    email: EmailAddress | None = None
    display_name: str | None = None
    role: Role | None = None


class SentEmails(ApiModel):
    items: list[Email]


@router.post("/users")
async def create_signed_in_user(
    body: NewUser,
    factory: RequestFactory,
    signer: AppTokenSigner,
    now: CurrentTime,
    public_url: PublicUrl,
) -> SignInResponse:
    """Sign in the user who has `email`, such as a seeded login, or else a new user."""
    user = body.email and await factory.database.scalar(
        select(User).where(User.email == body.email)
    )
    if not user:
        user = await factory.create_user(**body.model_dump(exclude_none=True))
    sign_in = await start_auth_session(factory.database, signer, user, now)
    return await load_sign_in_response(factory.database, sign_in, public_url)


@router.get("/emails")
async def list_emails(fakes: AppFakes, to: EmailAddress | None = None) -> SentEmails:
    emails = reversed(fakes.email_sender.sent_emails)
    return SentEmails(items=[email for email in emails if to in (None, email.to)])
