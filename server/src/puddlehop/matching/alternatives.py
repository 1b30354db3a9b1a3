"""Other activities near a session's venue, at about its time and for the same children."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import Child
from puddlehop.activities.ages import MonthRange
from puddlehop.activities.cards import CardContext
from puddlehop.activities.enums import TicketUnit
from puddlehop.activities.fit import (
    Family,
    build_child_fit,
    compute_age_months,
    get_activity_ages,
    get_chosen_children,
    is_pregnancy_only,
)
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.schemas import FitStatus
from puddlehop.activities.service import get_published_activity
from puddlehop.activities.tickets import Party
from puddlehop.activities.time_windows import TimeWindow
from puddlehop.errors import NotFoundError
from puddlehop.matching.prices import load_party_matches
from puddlehop.matching.schemas import AlternativeParameters, PartyMatch
from puddlehop.search.criteria import SearchCriteria
from puddlehop.search.dates import DateRange
from puddlehop.search.schemas import SearchFilters
from puddlehop.search.service import load_first_cards

ALTERNATIVE_COUNT = 3
MAX_START_DIFFERENCE = timedelta(hours=3)


async def list_session_alternatives(
    database: AsyncSession,
    session_id: UUID,
    parameters: AlternativeParameters,
    context: CardContext,
) -> list[PartyMatch]:
    session = await database.get(ActivitySession, session_id)
    if session is None:
        raise NotFoundError(f"session_id={session_id} does not exist")
    activity = await get_published_activity(database, session.activity_id)
    return await find_alternatives(database, activity, session.starts_at, parameters, context)


async def find_alternatives(
    database: AsyncSession,
    activity: Activity,
    starts_at: datetime,
    parameters: AlternativeParameters,
    context: CardContext,
) -> list[PartyMatch]:
    if activity.lat is None or activity.lng is None:
        return []
    day = starts_at.astimezone(activity.venue_zone).date()
    chosen_children = get_chosen_children(context.family, parameters.child_id)
    children = chosen_children or list_fitting_children(activity, context.family, day)
    child_count = len(chosen_children) or infer_child_count(activity, parameters.qty, children)
    window = TimeWindow(
        earliest_start=max(starts_at - MAX_START_DIFFERENCE, context.now),
        latest_start=starts_at + MAX_START_DIFFERENCE,
        party=Party(child_count, adult_count=1),
    )
    criteria = SearchCriteria(
        filters=SearchFilters(
            lat=activity.lat,
            lng=activity.lng,
            participants=activity.participants if is_pregnancy_only(activity.participants) else [],
        ),
        now=context.now,
        date_range=DateRange(day, day),
        child_ages=list_required_ages(activity, children, day),
        window=window,
    )
    # One extra, because the activity itself may be among the matches.
    cards = await load_first_cards(database, criteria, context, ALTERNATIVE_COUNT + 1)
    other_cards = [card for card in cards if card.id != activity.id][:ALTERNATIVE_COUNT]
    return await load_party_matches(database, other_cards, window.party)


def list_fitting_children(activity: Activity, family: Family | None, day: date) -> list[Child]:
    ages = get_activity_ages(activity)
    return [
        child
        for child in (family.children if family else [])
        if build_child_fit(child, ages, day).status is FitStatus.FITS
    ]


def infer_child_count(activity: Activity, qty: int, fitting_children: Sequence[Child]) -> int:
    """Return how many children `qty` tickets for `activity` admit, with one adult."""
    match activity.ticket_unit:
        case TicketUnit.CHILD:
            return qty
        case TicketUnit.PERSON:
            return qty - 1
        case TicketUnit.FAMILY:
            return len(fitting_children) or 1


def list_required_ages(
    activity: Activity, children: Sequence[Child], day: date
) -> list[MonthRange]:
    """Return the ages of `children`, or the activity's range if there are none."""
    if is_pregnancy_only(activity.participants):
        return []
    return [compute_age_months(child, day) for child in children] or [get_activity_ages(activity)]
