"""A past payout to the provider test login."""

from datetime import timedelta

from sqlalchemy import select

from dev.factories import Factory
from dev.seed.providers import ELENA_PROVIDER_NAME
from puddlehop.earnings.balances import load_balances
from puddlehop.earnings.models import Payout
from puddlehop.providers.models import Provider

PAYOUT_AGE = timedelta(days=10)


async def seed_payouts(factory: Factory) -> None:
    database, paid_at = factory.database, factory.adapters.clock.now() - PAYOUT_AGE
    providers = await database.scalars(select(Provider).filter_by(name=ELENA_PROVIDER_NAME))
    provider_id = providers.one().id
    for balance in (await load_balances(database, [provider_id], paid_at))[provider_id]:
        database.add(
            Payout(
                provider_id=provider_id,
                currency=balance.currency,
                amount_cents=balance.owed_cents,
                reference="SAMPLE-1",
                created_at=paid_at,
            )
        )
