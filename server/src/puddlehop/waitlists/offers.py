"""Turning waiting requests into pending bookings.

Until this job has run, `seats.reserve_seats` keeps the free seats from everyone else.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.locking import LOCKED_USER_ID
from puddlehop.activities.models import ActivitySession
from puddlehop.activities.service import ActivityNotBookableError
from puddlehop.bookings.errors import SessionNotBookableError
from puddlehop.bookings.holds import build_hold
from puddlehop.bookings.models import WaitlistEntry
from puddlehop.bookings.notices import notify_offer
from puddlehop.bookings.offer_scheduling import OFFER_JOB_NAME, WaitlistPayload
from puddlehop.bookings.reconciliation import schedule_hold_expiry
from puddlehop.bookings.seats import lock_sessions, reserve_offered_seats
from puddlehop.bookings.terms import lock_bookable_session
from puddlehop.bookings.writing import insert_booking
from puddlehop.jobs.definitions import JobContext, define_job
from puddlehop.waitlists.closure import close_waitlist

OFFER_DURATION = timedelta(hours=2)

FIRST_FITTING_ENTRY = (
    select(WaitlistEntry)
    .join(ActivitySession, ActivitySession.id == WaitlistEntry.session_id)
    .where(
        WaitlistEntry.session_id == bindparam("session_id"),
        WaitlistEntry.qty <= ActivitySession.capacity - ActivitySession.booked,
    )
    .order_by(WaitlistEntry.sequence_number)
    .limit(1)
)


async def find_first_fitting_entry(
    database: AsyncSession, session_id: UUID
) -> WaitlistEntry | None:
    return await database.scalar(FIRST_FITTING_ENTRY, {"session_id": session_id})


async def offer_seats(database: AsyncSession, entry: WaitlistEntry, now: datetime) -> None:
    """Make the offer if `entry` is still the first that fits once the locks are held."""
    await database.execute(LOCKED_USER_ID, {"user_id": entry.user_id})
    session, activity = await lock_bookable_session(database, entry.session_id, now)
    await lock_sessions(database, [session.id])
    if await find_first_fitting_entry(database, session.id) is not entry:
        return
    await database.delete(entry)
    offer = build_hold(session, activity, entry.qty, now, OFFER_DURATION)
    offer.user_id, offer.is_waitlist_offer = entry.user_id, True
    await insert_booking(database, offer)
    schedule_hold_expiry(database, offer)
    notify_offer(database, offer)
    await reserve_offered_seats(database, session.id, entry.qty)


@define_job(OFFER_JOB_NAME, WaitlistPayload, max_attempts=None)
async def offer_job(context: JobContext, payload: WaitlistPayload) -> None:
    database, clock = context.database, context.adapters.clock
    try:
        while entry := await find_first_fitting_entry(database, payload.session_id):
            await offer_seats(database, entry, clock.now())
            # One offer per transaction, because a user is locked before a session.
            await database.commit()
    except (ActivityNotBookableError, SessionNotBookableError):
        await close_waitlist(database, payload.session_id, clock.now())
