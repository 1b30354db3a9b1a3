"""Listing what providers are owed, and recording what the operator has sent."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import Enum, auto

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.activities.models import Activity
from puddlehop.activities.prices import convert_to_major_units
from puddlehop.bookings.models import Booking
from puddlehop.earnings.balances import WAS_PAID, load_balances
from puddlehop.earnings.models import Payout
from puddlehop.providers.models import Provider

# Keeps a statement below PostgreSQL's limit on parameters.
PROVIDER_BATCH_SIZE = 5000


class PayoutError(Exception):
    pass


class PayoutGroup(Enum):
    """Each provider is in exactly one."""

    PAYABLE = auto()
    UNVERIFIED = auto()
    SUSPENDED = auto()


GROUP_CONDITIONS = {
    PayoutGroup.PAYABLE: User.suspended_at.is_(None) & Provider.verified,
    PayoutGroup.UNVERIFIED: User.suspended_at.is_(None) & ~Provider.verified,
    PayoutGroup.SUSPENDED: User.suspended_at.is_not(None),
}
PAID_PROVIDER_IDS = (
    select(Activity.provider_id).join(Booking, Booking.activity_id == Activity.id).where(WAS_PAID)
)


@dataclass(frozen=True)
class DuePayout:
    provider: Provider
    # None after the owner's account is deleted.
    email: str | None
    currency: str
    amount: Decimal


async def list_due_payouts(
    database: AsyncSession, group: PayoutGroup, now: datetime
) -> list[DuePayout]:
    result = await database.execute(
        select(Provider, User.email)
        .outerjoin(User, User.id == Provider.owner_id)
        .where(GROUP_CONDITIONS[group], Provider.id.in_(PAID_PROVIDER_IDS))
        .order_by(Provider.name, Provider.id)
    )
    payouts = []
    for rows in result.partitions(PROVIDER_BATCH_SIZE):
        balances = await load_balances(database, [provider.id for provider, _email in rows], now)
        payouts += [
            DuePayout(
                provider,
                email,
                balance.currency,
                convert_to_major_units(balance.owed_cents, balance.currency),
            )
            for provider, email in rows
            for balance in balances[provider.id]
            if balance.owed_cents > 0
        ]
    return payouts


async def store_payout(database: AsyncSession, payout: Payout, allows_overpayment: bool) -> bool:
    """Add `payout`, or return False if it is already stored."""
    # Two commands for one provider take turns, so the second sees the payout of the first.
    provider = await database.get(Provider, payout.provider_id, with_for_update={"key_share": True})
    if provider is None:
        raise PayoutError(f"provider_id={payout.provider_id} does not exist")
    stored_cents = await database.scalar(
        select(Payout.amount_cents).filter_by(
            provider_id=provider.id, currency=payout.currency, reference=payout.reference
        )
    )
    if stored_cents == payout.amount_cents:
        return False
    if stored_cents is not None:
        stored_amount = convert_to_major_units(stored_cents, payout.currency)
        raise PayoutError(f"reference={payout.reference} is recorded with amount={stored_amount}")
    if not provider.verified:
        raise PayoutError(f"provider_id={provider.id} is not verified")
    if not allows_overpayment:
        await check_balance(database, payout)
    database.add(payout)
    return True


async def check_balance(database: AsyncSession, payout: Payout) -> None:
    balances = await load_balances(database, [payout.provider_id], payout.created_at)
    owed_cents = sum(
        each.owed_cents for each in balances[payout.provider_id] if each.currency == payout.currency
    )
    if payout.amount_cents > owed_cents:
        owed_amount = convert_to_major_units(owed_cents, payout.currency)
        raise PayoutError(
            f"amount exceeds the balance of {owed_amount} {payout.currency};"
            " pass --allow-overpayment if that much was sent"
        )
