"""Pages and counts of the activities that match a `SearchFilters`."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime
from functools import lru_cache

from sqlalchemy import Select, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import CardContext, load_activity_cards
from puddlehop.activities.fit import Family
from puddlehop.activities.schemas import ActivityCard
from puddlehop.pagination import PAGE_SIZE, split_page
from puddlehop.search.conditions import STATEMENT_CACHE_SIZE, ParameterNames, select_matches
from puddlehop.search.criteria import SearchCriteria, build_parameters, resolve_criteria
from puddlehop.search.geometry import build_box_parameters, build_box_table
from puddlehop.search.ranking import (
    RankedMatch,
    SearchPosition,
    find_ranked_matches,
    resolve_position,
)
from puddlehop.search.schemas import MAX_RESULT_COUNT, ResultCount, SearchFilters, SearchPage


async def search_activities(
    database: AsyncSession, filters: SearchFilters, cursor: str | None, context: CardContext
) -> SearchPage:
    criteria = await resolve_criteria(database, filters, context.now, context.family)
    return await load_search_page(database, criteria, cursor, context)


async def load_search_page(
    database: AsyncSession, criteria: SearchCriteria, cursor: str | None, context: CardContext
) -> SearchPage:
    after = resolve_position(cursor, context.now)
    matches, next_cursor = split_page(
        await find_ranked_matches(database, criteria, after, PAGE_SIZE + 1),
        lambda match: SearchPosition(seed=after.seed, **match._asdict()),
    )
    return SearchPage(
        items=await load_match_cards(database, criteria, matches, context),
        next_cursor=next_cursor,
        corrected_query=criteria.text.corrected_query if criteria.text else None,
    )


async def load_match_cards(
    database: AsyncSession,
    criteria: SearchCriteria,
    matches: Sequence[RankedMatch],
    context: CardContext,
) -> list[ActivityCard]:
    """Return the cards, each with the availability that made it match."""
    search_context = replace(
        context,
        center=criteria.filters.center,
        from_date=criteria.date_range.first if criteria.date_range else date.min,
        window=criteria.window,
    )
    return await load_activity_cards(database, [match.id for match in matches], search_context)


async def count_activities(
    database: AsyncSession, filters: SearchFilters, now: datetime, family: Family | None = None
) -> ResultCount:
    criteria = await resolve_criteria(database, filters, now, family)
    if not criteria.tiers:
        return ResultCount(count=0, is_capped=False)
    parameters = build_parameters(criteria) | build_box_parameters([criteria.box])
    result = await database.execute(build_count_query(frozenset(parameters)), parameters)
    count = result.scalar_one()
    return ResultCount(count=min(count, MAX_RESULT_COUNT), is_capped=count > MAX_RESULT_COUNT)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_count_query(names: ParameterNames) -> Select[int]:
    boxes = build_box_table()
    matches = select_matches(names, boxes).limit(MAX_RESULT_COUNT + 1).lateral()
    return select(func.count()).select_from(boxes.join(matches, true()))
