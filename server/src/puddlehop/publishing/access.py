"""Loading an activity or a session for the user who manages it.

Every write locks the activity first and its sessions second. A booking does the same through
`lock_bookable_session`, so the two take turns and cannot deadlock.
"""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.accounts.models import User
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.service import (
    ActivityNotFoundError,
    get_visible_activity,
    select_activity,
)
from puddlehop.audit.models import AuditAction
from puddlehop.audit.places import record_activity_change
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.errors import ForbiddenError
from puddlehop.providers.service import can_manage_provider
from puddlehop.publishing.errors import ActivityRemovedError, SessionNotFoundError


async def get_managed_activity(
    activity_id: UUID, user: CurrentUser, database: Database
) -> Activity:
    """Refuse other users with 403, or with 404 if the activity is not published."""
    activity = await get_visible_activity(database, activity_id, user)
    if not can_manage_provider(user, activity.provider):
        raise ForbiddenError(f"user_id={user.id} does not manage activity_id={activity_id}")
    return activity


async def lock_managed_activity(
    activity_id: UUID, user: CurrentUser, database: Database
) -> Activity:
    await get_managed_activity(activity_id, user, database)
    # `key_share` gives FOR NO KEY UPDATE, which lets other rows keep referring to the activity.
    activity = await database.scalar(
        select_activity(activity_id)
        .with_for_update(key_share=True, of=Activity)
        .execution_options(populate_existing=True)
    )
    if activity is None:
        raise ActivityNotFoundError(activity_id)
    if activity.removed_at is not None:
        raise ActivityRemovedError(f"activity_id={activity_id} was removed by an editor")
    return activity


async def lock_audited_activity(
    activity_id: UUID, request: Request, user: CurrentUser, database: Database, now: CurrentTime
) -> Activity:
    activity = await lock_managed_activity(activity_id, user, database)
    action = AuditAction.DELETE if request.method == "DELETE" else AuditAction.UPDATE
    record_activity_change(database, user, activity, action, now)
    return activity


async def get_session(database: AsyncSession, session_id: UUID) -> ActivitySession:
    session = await database.get(ActivitySession, session_id, populate_existing=True)
    if session is None or session.cancelled_at is not None:
        raise SessionNotFoundError(session_id)
    return session


async def get_managed_session(
    database: AsyncSession, user: User, session_id: UUID
) -> tuple[Activity, ActivitySession]:
    session = await get_session(database, session_id)
    return await get_managed_activity(session.activity_id, user, database), session


async def lock_managed_session(
    database: AsyncSession, user: User, session_id: UUID
) -> tuple[Activity, ActivitySession]:
    """Lock the session's activity, and return both as they are once the lock is held."""
    activity_id = (await get_session(database, session_id)).activity_id
    activity = await lock_managed_activity(activity_id, user, database)
    return activity, await get_session(database, session_id)


def select_future_sessions(activity_id: UUID, now: datetime) -> Select[ActivitySession]:
    """Select and lock, in order, the sessions that have neither started nor been cancelled."""
    return (
        select(ActivitySession)
        .where(
            ActivitySession.activity_id == activity_id,
            ActivitySession.starts_at > now,
            ActivitySession.cancelled_at.is_(None),
        )
        .order_by(ActivitySession.starts_at, ActivitySession.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


ReadableActivity = Annotated[Activity, Depends(get_managed_activity)]
LockedActivity = Annotated[Activity, Depends(lock_audited_activity)]
