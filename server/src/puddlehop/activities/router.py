from uuid import UUID

from fastapi import APIRouter, Depends

from puddlehop.accounts.dependencies import OptionalUser
from puddlehop.activities import service
from puddlehop.activities.dependencies import RequestCardContext, ViewerFamily
from puddlehop.activities.schemas import ActivityCard, ActivityDetail, SessionSummary
from puddlehop.activities.sessions import list_upcoming_sessions
from puddlehop.dependencies import CurrentTime, Database, enable_autocommit
from puddlehop.pagination import Page

router = APIRouter(tags=["activities"], dependencies=[Depends(enable_autocommit)])


@router.get("/activities/{activity_id}")
async def get_activity(
    activity_id: UUID, viewer: OptionalUser, database: Database, context: RequestCardContext
) -> ActivityDetail:
    """The owner of an unpublished activity gets a preview, with defaults for what it lacks."""
    return await service.get_activity_detail(database, activity_id, context, viewer)


@router.get("/activities/{activity_id}/sessions")
async def list_activity_sessions(
    activity_id: UUID,
    viewer: OptionalUser,
    database: Database,
    now: CurrentTime,
    family: ViewerFamily,
    cursor: str | None = None,
) -> Page[SessionSummary]:
    activity = await service.get_visible_activity(database, activity_id, viewer)
    return await list_upcoming_sessions(database, activity, cursor, now, family)


@router.get("/providers/{provider_id}/activities")
async def list_provider_activities(
    provider_id: UUID, database: Database, context: RequestCardContext, cursor: str | None = None
) -> Page[ActivityCard]:
    return await service.list_provider_activities(database, provider_id, cursor, context)
