from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.activities.dependencies import RequestCardContext
from puddlehop.activities.schemas import ActivityCard
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.pagination import Page
from puddlehop.saved import service
from puddlehop.saved.schemas import SavedActivityIds

router = APIRouter(tags=["saved"])


@router.get("/me/saved-activities")
async def list_saved_activities(
    user: CurrentUser, database: Database, context: RequestCardContext, cursor: str | None = None
) -> Page[ActivityCard]:
    """List the saved activities, most recently saved first."""
    return await service.list_saved_activities(database, user.id, cursor, context)


@router.get("/me/saved-activity-ids")
async def list_saved_activity_ids(user: CurrentUser, database: Database) -> SavedActivityIds:
    return SavedActivityIds(activity_ids=await service.list_saved_ids(database, user.id))


@router.put("/me/saved-activities/{activity_id}", status_code=HTTPStatus.NO_CONTENT)
async def save_activity(
    activity_id: UUID, user: CurrentUser, database: Database, now: CurrentTime
) -> None:
    await service.save_activity(database, user.id, activity_id, now)


@router.delete("/me/saved-activities/{activity_id}", status_code=HTTPStatus.NO_CONTENT)
async def unsave_activity(activity_id: UUID, user: CurrentUser, database: Database) -> None:
    await service.unsave_activity(database, user.id, activity_id)
