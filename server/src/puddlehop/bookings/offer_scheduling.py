"""Enqueueing the job that offers free seats to the waitlist.

It is enqueued by name, because its handler is in `waitlists`, which imports this package.
"""

from collections.abc import Collection
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.bookings.models import WaitlistEntry
from puddlehop.jobs.definitions import enqueue_job

OFFER_JOB_NAME = "offer_waitlist_seats"

WAITLISTED_SESSION_IDS = (
    select(WaitlistEntry.session_id)
    .where(WaitlistEntry.session_id.in_(bindparam("session_ids")))
    .distinct()
)


class WaitlistPayload(BaseModel):
    session_id: UUID


async def schedule_offers(database: AsyncSession, session_ids: Collection[UUID]) -> None:
    """Call this after the locked sessions gain free seats."""
    waitlisted_ids = await database.scalars(
        WAITLISTED_SESSION_IDS, {"session_ids": list(session_ids)}
    )
    for session_id in waitlisted_ids:
        enqueue_job(database, OFFER_JOB_NAME, WaitlistPayload(session_id=session_id))
