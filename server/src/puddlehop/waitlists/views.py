"""Reading waitlists. An entry counts only while its session can be booked."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.tickets import compute_total_cents
from puddlehop.bookings.models import WaitlistEntry
from puddlehop.bookings.views import build_booked_activity
from puddlehop.waitlists.errors import WaitlistEntryNotFoundError
from puddlehop.waitlists.schemas import WaitlistEntryDetail

OtherEntry = aliased(WaitlistEntry)
POSITION = (
    select(func.count())
    .where(
        OtherEntry.session_id == WaitlistEntry.session_id,
        OtherEntry.sequence_number <= WaitlistEntry.sequence_number,
    )
    .scalar_subquery()
)


def select_open_entries(now: datetime) -> Select[WaitlistEntry]:
    return (
        select(WaitlistEntry)
        .join(ActivitySession, ActivitySession.id == WaitlistEntry.session_id)
        .join(Activity, Activity.id == ActivitySession.activity_id)
        .where(
            ActivitySession.starts_at > now,
            ActivitySession.cancelled_at.is_(None),
            Activity.status == ActivityStatus.PUBLISHED,
        )
    )


async def list_own_entries(
    database: AsyncSession, user_id: UUID, now: datetime, public_url: str
) -> list[WaitlistEntryDetail]:
    rows = await database.execute(
        select_open_entries(now)
        .add_columns(ActivitySession, Activity, POSITION)
        .where(WaitlistEntry.user_id == user_id)
        .order_by(ActivitySession.starts_at, ActivitySession.id)
    )
    return [
        WaitlistEntryDetail(
            id=entry.id,
            session_id=session.id,
            qty=entry.qty,
            position=position,
            total_cents=compute_total_cents(activity, entry.qty),
            currency=activity.currency,
            created_at=entry.created_at,
            activity=build_booked_activity(activity, public_url),
            starts_at=session.starts_at.astimezone(activity.venue_zone),
            ends_at=session.ends_at.astimezone(activity.venue_zone),
        )
        for entry, session, activity, position in rows
    ]


async def get_own_entry(
    database: AsyncSession, user_id: UUID, session_id: UUID, now: datetime, public_url: str
) -> WaitlistEntryDetail:
    for entry in await list_own_entries(database, user_id, now, public_url):
        if entry.session_id == session_id:
            return entry
    raise WaitlistEntryNotFoundError(f"the caller is not waiting for session_id={session_id}")


async def load_waitlist_lengths(
    database: AsyncSession, session_ids: Collection[UUID], now: datetime
) -> dict[UUID, int]:
    """Return the number of waiting families by session id, without the empty waitlists."""
    rows = await database.execute(
        select_open_entries(now)
        .with_only_columns(WaitlistEntry.session_id, func.count())
        .where(WaitlistEntry.session_id.in_(session_ids))
        .group_by(WaitlistEntry.session_id)
    )
    return dict(rows.all())
