from typing import Annotated

from fastapi import APIRouter, Query

from puddlehop.dependencies import CurrentTime, Database
from puddlehop.earnings import daily, sessions
from puddlehop.earnings.schemas import Earnings, SessionEarnings
from puddlehop.pagination import Page
from puddlehop.providers.dependencies import CurrentProvider
from puddlehop.publishing.context import RequestViewContext
from puddlehop.publishing.session_schemas import SessionPeriod

MAX_DAY_COUNT = 366

router = APIRouter(tags=["earnings"])


@router.get("/me/earnings")
async def get_earnings(
    provider: CurrentProvider,
    database: Database,
    now: CurrentTime,
    day_count: Annotated[int, Query(alias="dayCount", ge=1, le=MAX_DAY_COUNT)] = 7,
) -> Earnings:
    return await daily.load_earnings(database, provider, day_count, now)


@router.get("/me/earnings/sessions")
async def list_session_earnings(
    provider: CurrentProvider,
    context: RequestViewContext,
    period: SessionPeriod = SessionPeriod.PAST,
    cursor: str | None = None,
) -> Page[SessionEarnings]:
    return await sessions.list_session_earnings(context, provider.id, period, cursor)
