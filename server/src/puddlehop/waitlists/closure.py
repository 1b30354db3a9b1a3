"""Ending the waitlist of a session that has started or will not take place."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.bookings.models import WaitlistEntry
from puddlehop.bookings.notices import format_session_start
from puddlehop.bookings.offer_scheduling import WaitlistPayload
from puddlehop.jobs.definitions import JobContext, define_job
from puddlehop.links.paths import LinkKind, build_link_path
from puddlehop.notifications.models import NotificationKind
from puddlehop.notifications.service import notify_user


async def close_waitlist(database: AsyncSession, session_id: UUID, now: datetime) -> None:
    """Delete the entries. Their families are told, unless the session has simply started."""
    user_ids = await database.scalars(
        delete(WaitlistEntry).filter_by(session_id=session_id).returning(WaitlistEntry.user_id)
    )
    session = await database.get(ActivitySession, session_id)
    if session is None or session.starts_at <= now:
        return
    activity = await database.get_one(Activity, session.activity_id)
    start = format_session_start(session, activity)
    for user_id in user_ids:
        notify_user(
            database,
            user_id,
            NotificationKind.BOOKINGS,
            title=f"Waitlist closed: {activity.title}",
            body=f"The session on {start} won’t take place, so its waitlist has ended.",
            path=build_link_path(LinkKind.ACTIVITY, activity.id),
        )


@define_job("close_waitlist", WaitlistPayload, max_attempts=None)
async def closure_job(context: JobContext, payload: WaitlistPayload) -> None:
    now = context.adapters.clock.now()
    session = await context.database.get(ActivitySession, payload.session_id)
    if session and now < session.starts_at:
        closure_job.enqueue(context.database, payload, run_at=session.starts_at)
    else:
        await close_waitlist(context.database, payload.session_id, now)
