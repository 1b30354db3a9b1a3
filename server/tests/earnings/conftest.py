from datetime import timedelta

import pytest

from tests.bookings.conftest import create_session, paypal, refund_on_website, send_webhook, session
from tests.bookings.steps import create_paid_booking

__all__ = ["create_session", "paypal", "refund_on_website", "send_webhook", "session"]


@pytest.fixture
async def provider(create_provider_client):
    return await create_provider_client(verified=True)


@pytest.fixture
def sell_tickets(family, create_session, clock):
    """Pay for `qty` seats on a new session that starts `delay` from now."""

    async def sell_tickets(qty=1, delay=timedelta(hours=1), **columns):
        session = await create_session(starts_at=clock.now() + delay, **columns)
        return await create_paid_booking(family, session, qty)

    return sell_tickets
