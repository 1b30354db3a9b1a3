"""Pages and counts of the activities that match a `SearchFilters`."""

from dataclasses import replace
from datetime import date, datetime
from functools import lru_cache, partial
from typing import Any

from sqlalchemy import Select, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import (
    CARD_QUERY,
    WINDOW_CARD_QUERY,
    CardContext,
    build_card,
    convert_to_dicts,
)
from puddlehop.activities.fit import Family
from puddlehop.activities.models import Activity
from puddlehop.activities.schemas import ActivityCard
from puddlehop.pagination import PAGE_SIZE, split_page
from puddlehop.search.conditions import STATEMENT_CACHE_SIZE, ParameterNames, select_matches
from puddlehop.search.criteria import SearchCriteria, build_parameters, resolve_criteria
from puddlehop.search.geometry import build_box_parameters, build_box_table
from puddlehop.search.ranking import (
    SearchPosition,
    build_ranking_query,
    read_ranked_rows,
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
    context = build_search_context(criteria, context)
    read_tier = partial(read_card_rows, database, context)
    rows, next_cursor = split_page(
        await read_ranked_rows(criteria, after, PAGE_SIZE + 1, read_tier),
        lambda row: SearchPosition(seed=after.seed, **row),
    )
    return SearchPage(
        items=[build_card(row, context) for row in rows],
        next_cursor=next_cursor,
        corrected_query=criteria.text.corrected_query if criteria.text else None,
    )


async def load_first_cards(
    database: AsyncSession, criteria: SearchCriteria, context: CardContext, limit: int
) -> list[ActivityCard]:
    start = resolve_position(None, context.now)
    context = build_search_context(criteria, context)
    read_tier = partial(read_card_rows, database, context)
    rows = await read_ranked_rows(criteria, start, limit, read_tier)
    return [build_card(row, context) for row in rows]


def build_search_context(criteria: SearchCriteria, context: CardContext) -> CardContext:
    """Return the context in which a card shows the availability that made it match."""
    return replace(
        context,
        center=criteria.filters.center,
        from_date=criteria.date_range.first if criteria.date_range else date.min,
        window=criteria.window,
    )


async def read_card_rows(
    database: AsyncSession, context: CardContext, tier_parameters: dict[str, Any]
) -> list[dict[str, Any]]:
    query = build_page_query(frozenset(tier_parameters), has_window=context.window is not None)
    # The session would pass each row through the ORM's loader, which nearly doubles the time.
    connection = await database.connection()
    result = await connection.execute(query, context.build_parameters() | tier_parameters)
    return convert_to_dicts(result)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_page_query(names: ParameterNames, has_window: bool) -> Select[*tuple[Any, ...]]:
    """Select the sort key and the card columns of one tier's matches."""
    matches = build_ranking_query(names).subquery()
    return (
        (WINDOW_CARD_QUERY if has_window else CARD_QUERY)
        .add_columns(matches.c.step, matches.c.tie_break)
        .join_from(Activity, matches, matches.c.id == Activity.id)
        .order_by(*matches.c)
    )


async def count_activities(
    database: AsyncSession, filters: SearchFilters, now: datetime, family: Family | None = None
) -> ResultCount:
    criteria = await resolve_criteria(database, filters, now, family)
    if not criteria.tiers:
        return ResultCount(count=0, is_capped=False)
    parameters = build_parameters(criteria, criteria.box) | build_box_parameters([criteria.box])
    result = await database.execute(build_count_query(frozenset(parameters)), parameters)
    count = result.scalar_one()
    return ResultCount(count=min(count, MAX_RESULT_COUNT), is_capped=count > MAX_RESULT_COUNT)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_count_query(names: ParameterNames) -> Select[int]:
    boxes = build_box_table()
    matches = select_matches(names, boxes).limit(MAX_RESULT_COUNT + 1).lateral()
    return select(func.count()).select_from(boxes.join(matches, true()))
