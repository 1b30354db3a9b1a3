"""What providers have earned, and how much of it they have received."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    Integer,
    bindparam,
    case,
    func,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.bookings.enums import BookingStatus
from puddlehop.bookings.models import Booking, Payment
from puddlehop.earnings.models import Payout
from puddlehop.earnings.schemas import Balance

# Not a parameter, so that a prepared statement can use the partial indexes.
ZERO = literal_column("0", Integer)
WAS_PAID = Booking.confirmed_at.is_not(None) & (Booking.total_cents > ZERO)
# Partial refunds are rare, so hashing their ids once is cheaper than a lookup for each booking.
IS_PARTLY_REFUNDED = Booking.id.in_(
    select(Payment.booking_id).where(Payment.partial_refund_cents > ZERO)
)
PARTIAL_REFUND_CENTS = (
    select(Payment.partial_refund_cents).where(Payment.booking_id == Booking.id).scalar_subquery()
)
KEPT_CENTS = Booking.total_cents - case((IS_PARTLY_REFUNDED, PARTIAL_REFUND_CENTS), else_=ZERO)
# A cancelled booking stops counting at once, whether or not its refund has completed.
NET_CENTS = func.coalesce(func.sum(KEPT_CENTS).filter(Booking.status == BookingStatus.CONFIRMED), 0)
# Summed for each session on its own, so that no plan joins a provider's bookings one by one.
AMOUNTS = (
    select(
        Booking.currency,
        NET_CENTS.label("net_cents"),
        (func.sum(Booking.total_cents) - NET_CENTS).label("refunded_cents"),
    )
    .where(Booking.session_id == ActivitySession.id, WAS_PAID)
    .group_by(Booking.currency)
    .correlate(ActivitySession)
    .lateral()
)
SESSIONS_WITH_AMOUNTS = (
    select(AMOUNTS).select_from(ActivitySession).join(Activity).join(AMOUNTS, true())
)

PROVIDER_IDS: BindParameter[list[UUID]] = bindparam("provider_ids")
IS_FINISHED = ActivitySession.ends_at <= bindparam("now")
# One statement, so that earnings and payouts come from the same snapshot.
ENTRIES = union_all(
    SESSIONS_WITH_AMOUNTS.where(Activity.provider_id.in_(PROVIDER_IDS))
    .with_only_columns(
        Activity.provider_id,
        AMOUNTS.c.currency,
        func.sum(AMOUNTS.c.net_cents).filter(IS_FINISHED).label("owed"),
        func.sum(AMOUNTS.c.net_cents).filter(~IS_FINISHED).label("upcoming"),
        ZERO.label("paid_out"),
    )
    .group_by(Activity.provider_id, AMOUNTS.c.currency),
    select(
        Payout.provider_id, Payout.currency, -Payout.amount_cents, ZERO, Payout.amount_cents
    ).where(Payout.provider_id.in_(PROVIDER_IDS)),
).subquery()
BALANCES = (
    select(
        ENTRIES.c.provider_id,
        ENTRIES.c.currency,
        func.coalesce(func.sum(ENTRIES.c.owed), 0).label("owed_cents"),
        func.coalesce(func.sum(ENTRIES.c.upcoming), 0).label("upcoming_cents"),
        func.sum(ENTRIES.c.paid_out).label("paid_out_cents"),
    )
    .group_by(ENTRIES.c.provider_id, ENTRIES.c.currency)
    .order_by(ENTRIES.c.currency)
)


async def load_balances(
    database: AsyncSession, provider_ids: Collection[UUID], now: datetime
) -> defaultdict[UUID, list[Balance]]:
    """Return each provider's balances in the order of their currency codes."""
    rows = await database.execute(BALANCES, {"provider_ids": list(provider_ids), "now": now})
    balances: defaultdict[UUID, list[Balance]] = defaultdict(list)
    for row in rows:
        balances[row.provider_id].append(Balance.model_validate(row))
    return balances
