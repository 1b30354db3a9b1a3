# `LockedActivity` and `ReadableActivity` read `activity_id`, which ruff cannot see.
# ruff: noqa: FAST003

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.activities.models import Activity
from puddlehop.audit.models import AuditAction
from puddlehop.audit.places import record_activity_change
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.pagination import Page
from puddlehop.providers.dependencies import CurrentProvider
from puddlehop.publishing import (
    access,
    scheduling,
    session_cancellation,
    session_editing,
    session_views,
)
from puddlehop.publishing.access import LockedActivity, ReadableActivity
from puddlehop.publishing.context import RequestViewContext
from puddlehop.publishing.session_schemas import (
    ManagedSession,
    ManagedSessions,
    NewSchedule,
    NewSession,
    SchedulePreview,
    SessionCancellation,
    SessionChanges,
    SessionPeriod,
    SessionSchedule,
    SessionScope,
)
from puddlehop.publishing.session_views import load_managed_session, load_managed_sessions

router = APIRouter()


@router.get("/me/sessions")
async def list_own_sessions(
    provider: CurrentProvider,
    context: RequestViewContext,
    period: SessionPeriod = SessionPeriod.UPCOMING,
    cursor: str | None = None,
) -> Page[ManagedSession]:
    query = session_views.select_provider_sessions(provider.id, period)
    return await session_views.list_sessions(context, query, period, cursor)


@router.get("/me/sessions/{session_id}")
async def get_own_session(
    session_id: UUID, user: CurrentUser, context: RequestViewContext
) -> ManagedSession:
    activity, session = await access.get_managed_session(context.database, user, session_id)
    return await load_managed_session(context, session, activity)


@router.get("/me/activities/{activity_id}/sessions")
async def list_own_activity_sessions(
    activity: ReadableActivity,
    context: RequestViewContext,
    period: SessionPeriod = SessionPeriod.UPCOMING,
    cursor: str | None = None,
) -> Page[ManagedSession]:
    query = session_views.select_sessions(Activity.id == activity.id)
    return await session_views.list_sessions(context, query, period, cursor)


@router.post("/activities/{activity_id}/sessions", status_code=HTTPStatus.CREATED)
async def create_session(
    body: NewSession, activity: LockedActivity, context: RequestViewContext
) -> ManagedSession:
    session = await scheduling.create_session(context.database, activity, body, context.now)
    return await load_managed_session(context, session, activity)


@router.post("/activities/{activity_id}/schedules/preview")
async def preview_schedule(
    body: SessionSchedule, activity: ReadableActivity, database: Database, now: CurrentTime
) -> SchedulePreview:
    return await scheduling.preview_schedule(database, activity, body, now)


@router.post("/activities/{activity_id}/schedules", status_code=HTTPStatus.CREATED)
async def create_scheduled_sessions(
    body: NewSchedule, activity: LockedActivity, context: RequestViewContext
) -> ManagedSessions:
    """Add one session or a weekly series. Times that already have a session add none."""
    sessions = await scheduling.create_scheduled_sessions(
        context.database, activity, body, context.now
    )
    rows = [(each, activity) for each in sessions]
    return ManagedSessions(items=await load_managed_sessions(context, rows))


@router.patch("/sessions/{session_id}")
async def update_sessions(
    session_id: UUID, body: SessionChanges, user: CurrentUser, context: RequestViewContext
) -> ManagedSessions:
    activity, session = await access.lock_managed_session(context.database, user, session_id)
    record_activity_change(context.database, user, activity, AuditAction.UPDATE, context.now)
    sessions = await session_editing.update_sessions(
        context.database, activity, session, body, context.now
    )
    rows = [(each, activity) for each in sessions]
    return ManagedSessions(items=await load_managed_sessions(context, rows))


@router.delete("/sessions/{session_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_sessions(
    session_id: UUID,
    user: CurrentUser,
    database: Database,
    now: CurrentTime,
    scope: SessionScope = SessionScope.SINGLE,
) -> None:
    activity, session = await access.lock_managed_session(database, user, session_id)
    record_activity_change(database, user, activity, AuditAction.UPDATE, now)
    await session_editing.remove_sessions(database, session, scope, now)


@router.post("/sessions/{session_id}/cancel", status_code=HTTPStatus.NO_CONTENT)
async def cancel_session(
    session_id: UUID,
    body: SessionCancellation,
    user: CurrentUser,
    database: Database,
    now: CurrentTime,
) -> None:
    """Stop sales, and refund and notify each family. Possible until the session starts."""
    await session_cancellation.cancel_session(database, user, session_id, body.reason, now)
