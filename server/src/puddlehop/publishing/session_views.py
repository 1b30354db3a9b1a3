"""Sessions as their provider sees them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, select, tuple_

from puddlehop.activities.cards import build_cover_url
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.sessions import build_session_summary
from puddlehop.pagination import PAGE_SIZE, Page, TimePosition, decode_cursor, split_page
from puddlehop.publishing.context import ViewContext
from puddlehop.publishing.session_schemas import ManagedSession, SessionPeriod
from puddlehop.waitlists.views import load_waitlist_lengths

SessionQuery = Select[ActivitySession, Activity]


async def load_managed_sessions(
    context: ViewContext, rows: Sequence[tuple[ActivitySession, Activity]]
) -> list[ManagedSession]:
    session_ids = [session.id for session, _ in rows]
    waitlist_lengths = await load_waitlist_lengths(context.database, session_ids, context.now)
    return [
        ManagedSession(
            **dict(build_session_summary(session, activity.venue_zone)),
            series_id=session.series_id,
            activity_title=activity.title,
            photo_url=build_cover_url(context.public_url, next(iter(activity.photo_ids), None)),
            time_zone=activity.venue_zone.key,
            is_editable=session.starts_at > context.now,
            waitlist_length=waitlist_lengths.get(session.id, 0),
        )
        for session, activity in rows
    ]


async def load_managed_session(
    context: ViewContext, session: ActivitySession, activity: Activity
) -> ManagedSession:
    return (await load_managed_sessions(context, [(session, activity)]))[0]


def select_sessions(*conditions: ColumnElement[bool]) -> SessionQuery:
    """Select the sessions that are not cancelled, each with its activity."""
    return (
        select(ActivitySession, Activity)
        .join(Activity, Activity.id == ActivitySession.activity_id)
        .where(ActivitySession.cancelled_at.is_(None), *conditions)
    )


def select_provider_sessions(provider_id: UUID, period: SessionPeriod) -> SessionQuery:
    """Leave out the sessions that families cannot see, or never could."""
    is_offered = Activity.status == ActivityStatus.PUBLISHED
    if period is SessionPeriod.PAST:
        is_offered |= Activity.was_published
    return select_sessions(Activity.provider_id == provider_id, is_offered)


async def load_sessions(context: ViewContext, query: SessionQuery) -> list[ManagedSession]:
    rows = await context.database.execute(query)
    return await load_managed_sessions(context, rows.all())


async def fetch_session_page(
    context: ViewContext, query: SessionQuery, period: SessionPeriod, cursor: str | None
) -> tuple[Sequence[Row[ActivitySession, Activity]], str | None]:
    """Page `query`, nearest to the present first. A session is upcoming until it ends."""
    is_upcoming = period is SessionPeriod.UPCOMING
    sort_columns = (ActivitySession.starts_at, ActivitySession.id)
    if is_upcoming:
        query = query.where(ActivitySession.ends_at > context.now).order_by(*sort_columns)
    else:
        query = query.where(ActivitySession.ends_at <= context.now)
        query = query.order_by(*(column.desc() for column in sort_columns))
    if cursor:
        position = decode_cursor(cursor, TimePosition)
        sort_key, cursor_key = tuple_(*sort_columns), (position.time, position.id)
        query = query.where(sort_key > cursor_key if is_upcoming else sort_key < cursor_key)
    rows = await context.database.execute(query.limit(PAGE_SIZE + 1))
    return split_page(rows.all(), lambda row: TimePosition(time=row[0].starts_at, id=row[0].id))


async def list_sessions(
    context: ViewContext, query: SessionQuery, period: SessionPeriod, cursor: str | None
) -> Page[ManagedSession]:
    rows, next_cursor = await fetch_session_page(context, query, period, cursor)
    items = await load_managed_sessions(context, rows)
    return Page(items=items, next_cursor=next_cursor)
