"""A provider's earnings by session."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import exists, select

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.bookings.models import Booking
from puddlehop.earnings.balances import AMOUNTS, SESSIONS_WITH_AMOUNTS, WAS_PAID
from puddlehop.earnings.schemas import SessionAmount, SessionEarnings
from puddlehop.pagination import Page
from puddlehop.publishing.context import ViewContext
from puddlehop.publishing.session_schemas import SessionPeriod
from puddlehop.publishing.session_views import fetch_session_page


async def list_session_earnings(
    context: ViewContext, provider_id: UUID, period: SessionPeriod, cursor: str | None
) -> Page[SessionEarnings]:
    """List the sessions that have had a paid booking, cancelled sessions included."""
    query = (
        select(ActivitySession, Activity)
        .join(Activity)
        .where(Activity.provider_id == provider_id)
        .where(exists().where(Booking.session_id == ActivitySession.id, WAS_PAID))
    )
    rows, next_cursor = await fetch_session_page(context, query, period, cursor)
    amount_rows = await context.database.execute(
        SESSIONS_WITH_AMOUNTS.add_columns(ActivitySession.id.label("session_id"))
        .where(ActivitySession.id.in_([session.id for session, _activity in rows]))
        .order_by(AMOUNTS.c.currency)
    )
    amounts: defaultdict[UUID, list[SessionAmount]] = defaultdict(list)
    for row in amount_rows:
        amounts[row.session_id].append(SessionAmount.model_validate(row))
    items = [
        SessionEarnings(
            id=session.id,
            activity_title=activity.title,
            starts_at=session.starts_at.astimezone(activity.venue_zone),
            booked=session.booked,
            is_cancelled=session.cancelled_at is not None,
            amounts=amounts[session.id],
        )
        for session, activity in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
