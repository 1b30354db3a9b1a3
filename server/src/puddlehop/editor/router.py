"""The Editor Console. Every route that is included here requires the editor role."""

from fastapi import APIRouter, Depends
from sqlalchemy import func, select

from puddlehop.accounts.dependencies import get_current_editor
from puddlehop.bookings.failed_refunds import FAILED_REFUNDS
from puddlehop.curation import editor_router as curation_router
from puddlehop.dependencies import Database
from puddlehop.editor import audit_log, moderation_router, providers, refunds, trending
from puddlehop.moderation.queue import OPEN_CASES
from puddlehop.schemas import ApiModel

COUNTED_QUERIES = {
    "open_case_count": OPEN_CASES,
    "unverified_provider_count": providers.UNVERIFIED_PROVIDERS,
    "suspended_user_count": moderation_router.SUSPENDED_USERS,
    "failed_refund_count": FAILED_REFUNDS,
}

router = APIRouter(prefix="/editor", tags=["editor"], dependencies=[Depends(get_current_editor)])
router.include_router(moderation_router.router)
router.include_router(curation_router.router)
router.include_router(trending.router)
router.include_router(providers.router)
router.include_router(refunds.router)
router.include_router(audit_log.router)


class EditorOverview(ApiModel):
    open_case_count: int
    unverified_provider_count: int
    suspended_user_count: int
    failed_refund_count: int


@router.get("/overview")
async def get_editor_overview(database: Database) -> EditorOverview:
    counts = [
        select(func.count()).select_from(query.subquery()).label(field)
        for field, query in COUNTED_QUERIES.items()
    ]
    return EditorOverview.model_validate((await database.execute(select(*counts))).one())
