"""Hourly deletion of the rows that have expired. Each reader checks the expiry itself."""

import asyncio
import logging

from sqlalchemy import delete

from puddlehop.accounts.models import AppleNonce, AuthSession, EmailCode
from puddlehop.database import SessionFactory
from puddlehop.jobs.definitions import EmptyPayload, JobContext, define_job
from puddlehop.rate_limits.models import RateLimitCounter
from puddlehop.reviews.models import ReviewTally

DELETION_INTERVAL_SECONDS = 3600
EXPIRING_MODELS = (EmailCode, AppleNonce, AuthSession, RateLimitCounter)

logger = logging.getLogger(__name__)


@define_job("delete_expired_sign_in_rows", EmptyPayload)
async def delete_expired_rows_job(context: JobContext, _payload: EmptyPayload) -> None:
    now = context.adapters.clock.now()
    statements = [delete(model).where(model.expires_at <= now) for model in EXPIRING_MODELS]
    statements.append(delete(ReviewTally).where(ReviewTally.expires_on < now.date()))
    for statement in statements:
        await context.database.execute(statement)
        await context.database.commit()


async def enqueue_expired_row_deletion(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as database:
        delete_expired_rows_job.enqueue(database, EmptyPayload())


async def delete_expired_rows_forever(session_factory: SessionFactory) -> None:
    while True:
        try:
            await enqueue_expired_row_deletion(session_factory)
        except Exception:
            logger.exception("Could not enqueue the deletion of expired rows")
        await asyncio.sleep(DELETION_INTERVAL_SECONDS)
