"""A provider's earnings by day."""

from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, Date, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.earnings.balances import AMOUNTS, SESSIONS_WITH_AMOUNTS, load_balances
from puddlehop.earnings.schemas import Balance, CurrencyEarnings, DailyEarnings, Earnings
from puddlehop.providers.models import Provider

SESSION_DATE = cast(func.timezone(Activity.time_zone, ActivitySession.starts_at), Date)
NET_CENTS_BY_DAY = (
    SESSIONS_WITH_AMOUNTS.with_only_columns(
        AMOUNTS.c.currency, SESSION_DATE, cast(func.sum(AMOUNTS.c.net_cents), BigInteger)
    )
    .where(Activity.provider_id == bindparam("provider_id"))
    .where(ActivitySession.starts_at.between(bindparam("earliest"), bindparam("latest")))
    .group_by(AMOUNTS.c.currency, SESSION_DATE)
)
# Covers the rest of today, and a venue whose date differs from the provider's.
TIME_ZONE_MARGIN = timedelta(days=3)


async def get_provider_date(database: AsyncSession, provider_id: UUID, now: datetime) -> date:
    """Return today's date in the time zone that most of the provider's activities have."""
    zone_name = await database.scalar(
        select(func.mode().within_group(Activity.time_zone)).where(
            Activity.provider_id == provider_id
        )
    )
    return now.astimezone(ZoneInfo(zone_name or "UTC")).date()


def build_currency_earnings(
    balance: Balance, net_cents_by_day: dict[tuple[str, date], int], dates: list[date]
) -> CurrencyEarnings:
    """`dates` has the period before in its first half, and the period in its second."""
    days = [
        DailyEarnings(date=each, net_cents=net_cents_by_day.get((balance.currency, each), 0))
        for each in dates
    ]
    day_count = len(days) // 2
    previous_cents = sum(day.net_cents for day in days[:day_count])
    net_cents = sum(day.net_cents for day in days[day_count:])
    return CurrencyEarnings(
        **dict(balance),
        days=days[day_count:],
        net_cents=net_cents,
        change_percent=round(100 * net_cents / previous_cents) - 100 if previous_cents else None,
    )


async def load_earnings(
    database: AsyncSession, provider: Provider, day_count: int, now: datetime
) -> Earnings:
    today = await get_provider_date(database, provider.id, now)
    dates = [today - timedelta(days=offset) for offset in reversed(range(2 * day_count))]
    parameters = {
        "provider_id": provider.id,
        "earliest": now - timedelta(days=len(dates)) - TIME_ZONE_MARGIN,
        "latest": now + TIME_ZONE_MARGIN,
    }
    rows = await database.execute(NET_CENTS_BY_DAY, parameters)
    net_cents_by_day = {(currency, day): net_cents for currency, day, net_cents in rows}
    balances = (await load_balances(database, [provider.id], now))[provider.id]
    return Earnings(
        is_verified=provider.verified,
        currencies=[build_currency_earnings(each, net_cents_by_day, dates) for each in balances],
    )
