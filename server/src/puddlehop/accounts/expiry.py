"""Removes what sign-in leaves behind: unused codes and nonces, old sessions and counters."""

from datetime import datetime, timedelta

from pydantic import BaseModel
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import AppleNonce, AuthSession, EmailCode
from puddlehop.jobs.definitions import JobContext, define_job
from puddlehop.rate_limits.models import RateLimitCounter

# No shorter than the lifetime of a code or a nonce, or the window of a sign-in limit.
DELETION_DELAY = timedelta(hours=1)


class EmptyPayload(BaseModel):
    pass


@define_job("delete_expired_sign_in_rows", EmptyPayload)
async def delete_expired_rows_job(context: JobContext, _payload: EmptyPayload) -> None:
    now = context.adapters.clock.now()
    for model in (EmailCode, AppleNonce, AuthSession, RateLimitCounter):
        await context.database.execute(delete(model).where(model.expires_at <= now))
        await context.database.commit()


def schedule_expired_row_deletion(database: AsyncSession, now: datetime) -> None:
    delete_expired_rows_job.enqueue(database, EmptyPayload(), run_at=now + DELETION_DELAY)
