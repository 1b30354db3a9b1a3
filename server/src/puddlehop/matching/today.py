"""What a party can do in the next hours."""

from dataclasses import replace
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import CardContext
from puddlehop.activities.enums import Setting
from puddlehop.activities.tickets import Party
from puddlehop.activities.time_windows import TimeWindow
from puddlehop.matching.prices import load_party_matches
from puddlehop.matching.schemas import PartyMatch, TodayParameters
from puddlehop.pagination import Page
from puddlehop.search.criteria import resolve_criteria
from puddlehop.search.schemas import RelativeDate, SearchFilters
from puddlehop.search.service import load_search_page


async def list_today_matches(
    database: AsyncSession, parameters: TodayParameters, context: CardContext
) -> Page[PartyMatch]:
    filters = SearchFilters(
        lat=parameters.lat,
        lng=parameters.lng,
        radius_km=parameters.radius_km,
        child_id=parameters.child_id,
        age=parameters.age,
        age_months=parameters.age_months,
        setting=Setting.INDOOR if parameters.is_rainy_day else None,
        when=RelativeDate.TODAY,
    )
    criteria = await resolve_criteria(database, filters, context.now, context.family)
    child_count = len(criteria.child_ages) + len(parameters.age) + len(parameters.age_months)
    window = TimeWindow(
        earliest_start=context.now,
        latest_start=context.now + timedelta(hours=parameters.within_hours),
        party=Party(child_count, parameters.adult_count),
        nap_start=parameters.nap_start,
        nap_end=parameters.nap_end,
    )
    page = await load_search_page(
        database, replace(criteria, window=window), parameters.cursor, context
    )
    matches = await load_party_matches(database, page.items, window.party)
    return Page(items=matches, next_cursor=page.next_cursor)
