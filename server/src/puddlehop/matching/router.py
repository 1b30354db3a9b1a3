"""These routes must be registered before /activities/{activity_id}, which would match some."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from puddlehop.activities.dependencies import ViewerCardContext, ViewerFamily
from puddlehop.dependencies import CurrentTime, Database, enable_autocommit
from puddlehop.matching import alternatives, suggestions, today
from puddlehop.matching.schemas import (
    AlternativeParameters,
    Alternatives,
    PartyMatch,
    SearchSuggestionResult,
    SuggestionParameters,
    TodayParameters,
)
from puddlehop.pagination import Page

router = APIRouter(tags=["matching"], dependencies=[Depends(enable_autocommit)])


@router.get("/activities/today")
async def list_today_activities(
    parameters: Annotated[TodayParameters, Query()], database: Database, context: ViewerCardContext
) -> Page[PartyMatch]:
    """List what suits all the chosen children, starts soon or is open, and has enough seats."""
    return await today.list_today_matches(database, parameters, context)


@router.get("/activities/suggestion")
async def get_search_suggestion(
    parameters: Annotated[SuggestionParameters, Query()],
    database: Database,
    now: CurrentTime,
    family: ViewerFamily,
) -> SearchSuggestionResult:
    """Return the single change that helps most, for filters that match nothing."""
    suggestion = await suggestions.suggest_change(database, parameters, now, family)
    return SearchSuggestionResult(suggestion=suggestion)


@router.get("/sessions/{session_id}/alternatives")
async def list_session_alternatives(
    session_id: UUID,
    parameters: Annotated[AlternativeParameters, Query()],
    database: Database,
    context: ViewerCardContext,
) -> Alternatives:
    """List up to three other activities for a full session. Distances are from its venue."""
    items = await alternatives.list_session_alternatives(database, session_id, parameters, context)
    return Alternatives(items=items)
