from http import HTTPStatus

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.moderation.reports import file_report
from puddlehop.moderation.schemas import NewReport

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
async def create_report(
    body: NewReport, user: CurrentUser, database: Database, now: CurrentTime
) -> None:
    """Report something that the caller can see. A repeat succeeds and changes nothing."""
    await file_report(database, user, body, now)
