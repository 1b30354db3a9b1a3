from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.publishing.access import get_managed_session
from puddlehop.publishing.context import RequestViewContext
from puddlehop.roster.schemas import Roster
from puddlehop.roster.service import load_roster, set_check_in

router = APIRouter(tags=["roster"])


@router.get("/sessions/{session_id}/roster")
async def get_roster(session_id: UUID, user: CurrentUser, context: RequestViewContext) -> Roster:
    activity, session = await get_managed_session(context.database, user, session_id)
    return await load_roster(context, session, activity)


@router.put("/sessions/{session_id}/check-ins/{booking_id}", status_code=HTTPStatus.NO_CONTENT)
async def check_in_booking(
    session_id: UUID, booking_id: UUID, user: CurrentUser, database: Database, now: CurrentTime
) -> None:
    await get_managed_session(database, user, session_id)
    await set_check_in(database, session_id, booking_id, now)


@router.delete("/sessions/{session_id}/check-ins/{booking_id}", status_code=HTTPStatus.NO_CONTENT)
async def undo_check_in(
    session_id: UUID, booking_id: UUID, user: CurrentUser, database: Database
) -> None:
    await get_managed_session(database, user, session_id)
    await set_check_in(database, session_id, booking_id, None)
