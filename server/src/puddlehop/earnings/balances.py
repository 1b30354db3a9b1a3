"""What providers have earned, and how much of it they have received."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.bookings.enums import BookingStatus
from puddlehop.bookings.models import Booking, Payment
from puddlehop.earnings.models import Payout
from puddlehop.earnings.schemas import Balance

WAS_PAID = Booking.confirmed_at.is_not(None) & (Booking.total_cents > 0)
# A cancelled booking stops counting at once, whether or not its refund has completed.
IS_EARNED = Booking.status == BookingStatus.CONFIRMED
PAID_BOOKINGS = (
    select(Booking)
    .join(Booking.session)
    .join(Booking.activity)
    .outerjoin(Booking.payment)
    .where(WAS_PAID)
)
KEPT_CENTS = Booking.total_cents - func.coalesce(Payment.partial_refund_cents, 0)
NET_CENTS = func.coalesce(func.sum(KEPT_CENTS).filter(IS_EARNED), 0)


async def load_balances(
    database: AsyncSession, provider_ids: Collection[UUID], now: datetime
) -> defaultdict[UUID, list[Balance]]:
    """Return each provider's balances in the order of their currency codes."""
    is_finished = ActivitySession.ends_at <= now
    # One statement, so that earnings and payouts come from the same snapshot.
    entries = union_all(
        PAID_BOOKINGS.where(Activity.provider_id.in_(provider_ids))
        .with_only_columns(
            Activity.provider_id,
            Booking.currency,
            func.sum(KEPT_CENTS).filter(IS_EARNED, is_finished).label("owed"),
            func.sum(KEPT_CENTS).filter(IS_EARNED, ~is_finished).label("upcoming"),
            literal(0).label("paid_out"),
        )
        .group_by(Activity.provider_id, Booking.currency),
        select(
            Payout.provider_id,
            Payout.currency,
            -Payout.amount_cents,
            literal(0),
            Payout.amount_cents,
        ).where(Payout.provider_id.in_(provider_ids)),
    ).subquery()
    rows = await database.execute(
        select(
            entries.c.provider_id,
            entries.c.currency,
            func.coalesce(func.sum(entries.c.owed), 0).label("owed_cents"),
            func.coalesce(func.sum(entries.c.upcoming), 0).label("upcoming_cents"),
            func.sum(entries.c.paid_out).label("paid_out_cents"),
        )
        .group_by(entries.c.provider_id, entries.c.currency)
        .order_by(entries.c.currency)
    )
    balances: defaultdict[UUID, list[Balance]] = defaultdict(list)
    for row in rows:
        balances[row.provider_id].append(Balance.model_validate(row))
    return balances
