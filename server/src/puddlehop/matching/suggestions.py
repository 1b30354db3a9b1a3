"""The single change that helps an empty search most."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.fit import Family
from puddlehop.matching.schemas import FilterName, SearchSuggestion, SuggestionParameters
from puddlehop.search.schemas import SearchFilters
from puddlehop.search.service import count_activities

FIELDS_BY_FILTER = {
    FilterName.DATES: {"from_date", "to_date", "when"},
    FilterName.PRICE: {"max_price_cents"},
    FilterName.SETTING: {"setting"},
    FilterName.AMENITIES: {"amenities"},
    FilterName.CATEGORY: {"category"},
    FilterName.PARTICIPANTS: {"participants"},
    FilterName.AGES: {"age", "age_months", "child_id"},
    FilterName.TEXT: {"q"},
}
# Without one of these the count is high, but the results are not what the family looks for.
ESSENTIAL_FILTERS = [FilterName.PARTICIPANTS, FilterName.AGES, FilterName.TEXT]
OPTIONAL_FILTERS = [name for name in FilterName if name not in ESSENTIAL_FILTERS]


async def suggest_change(
    database: AsyncSession, parameters: SuggestionParameters, now: datetime, family: Family | None
) -> SearchSuggestion | None:
    """Run at most one count for each active filter and each wider radius."""
    return pick_highest_count(
        [
            *await try_wider_radii(database, parameters, now, family),
            *await try_dropping_filters(database, parameters, OPTIONAL_FILTERS, now, family),
        ]
    ) or pick_highest_count(
        await try_dropping_filters(database, parameters, ESSENTIAL_FILTERS, now, family)
    )


def pick_highest_count(suggestions: Iterable[SearchSuggestion]) -> SearchSuggestion | None:
    helpful_suggestions = [suggestion for suggestion in suggestions if suggestion.count > 0]
    return max(helpful_suggestions, key=lambda suggestion: suggestion.count, default=None)


async def try_wider_radii(
    database: AsyncSession, parameters: SuggestionParameters, now: datetime, family: Family | None
) -> list[SearchSuggestion]:
    """Return the smallest wider radius that has a match, if there is one."""
    wider_radii_km = {each for each in parameters.radius_option_km if each > parameters.radius_km}
    for radius_km in sorted(wider_radii_km):
        filters = parameters.model_copy(update={"radius_km": radius_km})
        result_count = await count_activities(database, filters, now, family)
        if result_count.count > 0:
            return [SearchSuggestion(**dict(result_count), radius_km=radius_km)]
    return []


async def try_dropping_filters(
    database: AsyncSession,
    filters: SearchFilters,
    filter_names: Sequence[FilterName],
    now: datetime,
    family: Family | None,
) -> list[SearchSuggestion]:
    active_values = filters.model_dump(exclude_defaults=True)
    suggestions = []
    for name in filter_names:
        if dropped_fields := FIELDS_BY_FILTER[name] & active_values.keys():
            relaxed_filters = SearchFilters(
                **{key: value for key, value in active_values.items() if key not in dropped_fields}
            )
            result_count = await count_activities(database, relaxed_filters, now, family)
            suggestions.append(SearchSuggestion(**dict(result_count), dropped_filter=name))
    return suggestions
