"""Resolves `SearchFilters` into the parameters of the conditions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import IntEnum
from math import prod
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.ages import MonthRange, convert_years_to_months
from puddlehop.activities.enums import Setting
from puddlehop.activities.fit import Family, compute_age_months, get_chosen_children
from puddlehop.activities.time_windows import TimeWindow
from puddlehop.search.dates import DateRange, get_local_date, resolve_date_range
from puddlehop.search.geometry import (
    Box,
    build_center_parameters,
    compute_bounding_box,
    list_index_cells,
)
from puddlehop.search.schemas import SearchFilters
from puddlehop.search.vocabulary import ParsedText, format_tsquery, parse_search_text

# Up to these fractions of all entries, reading every match from the word index beats reading the
# entries by position. A page stops after 20 matches, so it reads by position sooner.
PAGE_MAX_INDEX_FREQUENCY = 0.02
AGGREGATE_MAX_INDEX_FREQUENCY = 0.3
# GIN's start-up time is quadratic in the number of keys, and a circle at a pole has thousands.
MAX_INDEX_CELL_COUNT = 200


class Tier(IntEnum):
    """Relevance, best first. Without search text, every match is in the first tier."""

    TITLE = 0
    ELSEWHERE = 1


@dataclass(frozen=True)
class SearchCriteria:
    filters: SearchFilters
    now: datetime
    date_range: DateRange | None
    text: ParsedText | None = None
    child_ages: Sequence[MonthRange] = ()
    # Narrows a `date_range` of one day.
    window: TimeWindow | None = None

    @property
    def box(self) -> Box:
        return compute_bounding_box(self.filters.center, self.filters.radius_km)

    @property
    def tiers(self) -> list[Tier]:
        """The tiers that can have a match, according to the vocabulary."""
        if self.text is None:
            return [Tier.TITLE]
        if not self.text.can_match:
            return []
        if all(term.title_frequency > 0 or term.is_open_prefix for term in self.text.terms):
            return [Tier.TITLE, Tier.ELSEWHERE]
        return [Tier.ELSEWHERE]


async def resolve_criteria(
    database: AsyncSession, filters: SearchFilters, now: datetime, family: Family | None = None
) -> SearchCriteria:
    date_range = await resolve_date_range(database, filters, now)
    child_ages = []
    if children := get_chosen_children(family, filters.child_id):
        # A relative date range starts today or later, so it needs no second time zone lookup.
        day = date_range.first if date_range else date.min
        if filters.when is None:
            day = max(day, await get_local_date(database, filters.center, now))
        child_ages = [compute_age_months(child, day) for child in children]
    return SearchCriteria(
        filters=filters,
        now=now,
        date_range=date_range,
        child_ages=child_ages,
        text=await parse_search_text(database, filters.q) if filters.q else None,
    )


def build_parameters(
    criteria: SearchCriteria, box: Box, tier: Tier | None = None
) -> dict[str, Any]:
    """Return the parameters that select the matches in `box`: those of `tier`, or of all tiers."""
    parameters = build_filter_parameters(criteria)
    if criteria.text:
        parameters |= build_text_parameters(criteria.text, box, tier)
    return parameters


def build_filter_parameters(criteria: SearchCriteria) -> dict[str, Any]:
    filters = criteria.filters
    ages = [convert_years_to_months(years, years) for years in filters.age]
    ages += [MonthRange(months, months) for months in filters.age_months]
    ages += criteria.child_ages
    values = {
        **build_center_parameters(filters.center),
        "radius_km": filters.radius_km,
        "max_price_cents": filters.max_price_cents,
        "youngest_months": min((age.last for age in ages), default=None),
        "oldest_months": max((age.first for age in ages), default=None),
        "categories": filters.category or None,
        "settings": [filters.setting, Setting.BOTH] if filters.setting else None,
        "participants": filters.participants or None,
        "amenities": filters.amenities or None,
    }
    parameters: dict[str, Any] = {
        name: value for name, value in values.items() if value is not None
    }
    if criteria.date_range:
        parameters |= criteria.date_range.build_parameters(criteria.now)
    if criteria.window:
        parameters |= criteria.window.build_parameters()
    return parameters


def build_text_parameters(text: ParsedText, box: Box, tier: Tier | None) -> dict[str, Any]:
    query = format_tsquery(text.terms)
    query_name = "title_query" if tier is Tier.TITLE else "words_query"
    parameters: dict[str, Any] = {query_name: query}
    if tier is Tier.ELSEWHERE:
        parameters["excluded_title_query"] = query

    # For an open prefix, GIN reads every entry that has a completion, whatever the other terms.
    index_terms = [term for term in text.terms if not term.is_open_prefix] or text.terms
    frequency = prod(
        term.title_frequency if tier is Tier.TITLE else term.frequency for term in index_terms
    )
    if frequency > (AGGREGATE_MAX_INDEX_FREQUENCY if tier is None else PAGE_MAX_INDEX_FREQUENCY):
        return parameters

    parameters[f"index_{query_name}"] = format_tsquery(index_terms)
    if index_terms == text.terms:
        del parameters[query_name]
    cells = list_index_cells(box)
    if len(cells) <= MAX_INDEX_CELL_COUNT:
        parameters["index_cells"] = cells
    return parameters
