"""Sign-in codes. Both operations commit early, so that no transaction spans hashing or SMTP."""

import asyncio
import secrets
from datetime import datetime, timedelta

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from passlib.context import CryptContext
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.errors import ExpiredCodeError, IncorrectCodeError
from puddlehop.accounts.fields import CODE_LENGTH
from puddlehop.accounts.models import EmailCode
from puddlehop.adapters.email import Email, EmailSender
from puddlehop.rate_limits.service import RateLimit

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5
EMAIL_LIMIT = RateLimit("codes_per_email", 5, timedelta(hours=1), error_code="too_many_codes")
CLIENT_LIMIT = RateLimit("codes_per_client", 100, timedelta(hours=1), error_code="too_many_codes")

code_hasher = CryptContext(schemes=["bcrypt"], bcrypt__rounds=10)
templates = Environment(
    loader=PackageLoader("puddlehop.accounts"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


def build_code_email(email: str, code: str) -> Email:
    variables = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    return Email(
        to=email,
        subject=f"{code} is your Puddlehop code",
        body=templates.get_template("code_email.txt").render(variables),
        html=templates.get_template("code_email.html").render(variables),
    )


async def send_email_code(
    database: AsyncSession, sender: EmailSender, email: str, client_address: str, now: datetime
) -> None:
    """Send a new code to `email`, which invalidates the previous one."""
    await CLIENT_LIMIT.consume(database, client_address, now)
    await EMAIL_LIMIT.consume(database, email, now)
    await database.commit()

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    columns = {
        "code_hash": await asyncio.to_thread(code_hasher.hash, code),
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await database.execute(
        insert(EmailCode)
        .values(email=email, **columns)
        .on_conflict_do_update(index_elements=[EmailCode.email], set_=columns)
    )
    await database.commit()
    await sender.send(build_code_email(email, code))


async def redeem_email_code(database: AsyncSession, email: str, code: str, now: datetime) -> None:
    """Use up the code of `email`, or raise IncorrectCodeError or ExpiredCodeError."""
    # The attempt is counted before the comparison, so that parallel guesses share the limit.
    code_hash = await database.scalar(
        update(EmailCode)
        .where(EmailCode.email == email, EmailCode.expires_at > now)
        .where(EmailCode.attempt_count < MAX_ATTEMPTS)
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(EmailCode.code_hash)
    )
    await database.commit()
    if code_hash is None:
        raise ExpiredCodeError(f"code has expired, was used or had {MAX_ATTEMPTS} attempts")
    if not await asyncio.to_thread(code_hasher.verify, code, code_hash):
        raise IncorrectCodeError("code does not match the latest code sent to email")

    redeemed_email = await database.scalar(
        delete(EmailCode)
        .where(EmailCode.email == email, EmailCode.code_hash == code_hash)
        .returning(EmailCode.email)
    )
    if redeemed_email is None:
        raise ExpiredCodeError("code was used or replaced by a concurrent request")
