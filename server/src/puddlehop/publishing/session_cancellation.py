"""Cancelling a session together with its bookings."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.activities.models import ActivitySession
from puddlehop.audit.models import AuditAction
from puddlehop.audit.places import record_activity_change
from puddlehop.bookings.enums import CancellationReason
from puddlehop.bookings.models import Booking
from puddlehop.bookings.transitions import cancel_bookings
from puddlehop.publishing.access import lock_managed_activity
from puddlehop.publishing.errors import SessionNotFoundError, SessionStartedError


async def cancel_session(
    database: AsyncSession, user: User, session_id: UUID, reason: str, now: datetime
) -> None:
    """Stop sales, then refund and notify each family. A repeat changes nothing."""
    session = await database.get(ActivitySession, session_id)
    if session is None:
        raise SessionNotFoundError(session_id)
    # Waits for the bookings in progress, and keeps new ones out until the commit.
    activity = await lock_managed_activity(session.activity_id, user, database)
    await database.refresh(session)
    if session.cancelled_at is not None:
        return
    if session.starts_at <= now:
        raise SessionStartedError(f"session_id={session_id} started at {session.starts_at}")
    await cancel_bookings(
        database, Booking.session_id == session_id, CancellationReason.PROVIDER, now, reason
    )
    session.cancelled_at = now
    record_activity_change(database, user, activity, AuditAction.UPDATE, now)
