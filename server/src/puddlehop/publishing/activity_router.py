# `LockedActivity` and `ReadableActivity` read `activity_id`, which ruff cannot see.
# ruff: noqa: FAST003

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.activities.enums import ActivityStatus
from puddlehop.dependencies import Database
from puddlehop.providers.service import get_managed_provider
from puddlehop.publishing import editing, statuses
from puddlehop.publishing.access import LockedActivity, ReadableActivity
from puddlehop.publishing.activity_schemas import (
    ActivityChanges,
    DuplicationRequest,
    ManagedActivity,
    ManagedActivityPage,
    NewActivity,
)
from puddlehop.publishing.activity_views import list_managed_activities, load_managed_activity
from puddlehop.publishing.context import RequestViewContext

router = APIRouter()


@router.get("/me/activities")
async def list_own_activities(
    user: CurrentUser,
    context: RequestViewContext,
    status: ActivityStatus | None = None,
    provider_id: Annotated[UUID | None, Query(alias="providerId")] = None,
    cursor: str | None = None,
) -> ManagedActivityPage:
    """Newest first. `providerId` defaults to the caller's provider."""
    provider = await get_managed_provider(context.database, user, provider_id)
    return await list_managed_activities(context, provider.id, status, cursor)


@router.get("/me/activities/{activity_id}")
async def get_own_activity(
    activity: ReadableActivity, context: RequestViewContext
) -> ManagedActivity:
    return await load_managed_activity(context, activity)


@router.post("/activities", status_code=HTTPStatus.CREATED)
async def create_activity(
    body: NewActivity, user: CurrentUser, context: RequestViewContext
) -> ManagedActivity:
    activity = await editing.create_activity(context.database, user, body, context.now)
    return await load_managed_activity(context, activity)


@router.patch("/activities/{activity_id}")
async def update_activity(
    body: ActivityChanges, activity: LockedActivity, user: CurrentUser, context: RequestViewContext
) -> ManagedActivity:
    await editing.update_activity(context.database, user, activity, body, context.now)
    return await load_managed_activity(context, activity)


@router.delete("/activities/{activity_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_draft_activity(activity: LockedActivity, database: Database) -> None:
    await statuses.delete_draft(database, activity)


@router.post("/activities/{activity_id}/duplicate", status_code=HTTPStatus.CREATED)
async def duplicate_activity(
    activity: LockedActivity, context: RequestViewContext, body: DuplicationRequest | None = None
) -> ManagedActivity:
    request_id = body.client_request_id if body else None
    copy = await editing.duplicate_activity(context.database, activity, request_id, context.now)
    return await load_managed_activity(context, copy)


@router.post("/activities/{activity_id}/publish")
async def publish_activity(
    activity: LockedActivity, context: RequestViewContext
) -> ManagedActivity:
    """An incomplete draft gets 422 `activity_incomplete`, with `missingFields` in `fields`."""
    statuses.publish_activity(activity)
    return await load_managed_activity(context, activity)


@router.post("/activities/{activity_id}/unpublish")
async def unpublish_activity(
    activity: LockedActivity, context: RequestViewContext
) -> ManagedActivity:
    await statuses.unpublish_activity(context.database, activity, context.now)
    return await load_managed_activity(context, activity)


@router.post("/activities/{activity_id}/archive")
async def archive_activity(
    activity: LockedActivity, context: RequestViewContext
) -> ManagedActivity:
    await statuses.archive_activity(context.database, activity, context.now)
    return await load_managed_activity(context, activity)


@router.post("/activities/{activity_id}/restore")
async def restore_activity(
    activity: LockedActivity, context: RequestViewContext
) -> ManagedActivity:
    """Turn an archived activity into a draft."""
    statuses.restore_activity(activity)
    return await load_managed_activity(context, activity)
