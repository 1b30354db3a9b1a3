import pytest
from sqlalchemy import select

from dev.app import create_dev_app
from dev.fakes.paypal.webhooks import build_delivery
from puddlehop.activities.models import ActivitySession
from puddlehop.app import close_connections
from tests.bookings.steps import create_paid_booking


@pytest.fixture
def paypal(fakes, database):
    return fakes.paypal


@pytest.fixture
def create_session(factory, provider):
    """Create a session, by default in two days, of a new activity of `provider`."""

    async def create_session(price_cents=1200, currency="USD", **columns):
        activity = await factory.create_activity(
            provider_id=provider.provider_id, price_cents=price_cents, currency=currency
        )
        return await factory.create_session(activity.id, **columns)

    return create_session


@pytest.fixture
async def session(create_session):
    return await create_session(capacity=2)


@pytest.fixture
async def free_session(create_session):
    return await create_session(price_cents=0, capacity=2)


@pytest.fixture
def get_booked_count(database):
    async def get_booked_count(session):
        query = select(ActivitySession.booked).where(ActivitySession.id == session.id)
        return await database.scalar(query)

    return get_booked_count


@pytest.fixture
def send_webhook(client):
    async def send_webhook(event_type, resource):
        headers, body = build_delivery(event_type, resource)
        return await client.post("/payments/paypal-webhook", headers=headers, content=body)

    return send_webhook


@pytest.fixture
def refund_on_website(paypal, send_webhook):
    async def refund_on_website(booking, value):
        order = paypal.orders[booking["paymentOrderId"]]
        order.partial_refund_values.append(value)
        await send_webhook("PAYMENT.CAPTURE.REFUNDED", order.build_capture_json(order.capture))

    return refund_on_website


@pytest.fixture
def run_during(paypal):
    """Run `action` once, between the next `operation` at PayPal and its response."""

    def run_during(operation, action):
        async def before_response(current_operation):
            if current_operation == operation:
                paypal.before_response = None
                await action()

        paypal.before_response = before_response

    return run_during


@pytest.fixture
async def restarted_job_runner(settings, fakes, database):
    """The job runner of a new server, which shares only the database with the first."""
    app = create_dev_app(settings, fakes)
    yield app.state.job_runner
    await close_connections(app)


@pytest.fixture
async def sent_pushes(family, fakes):
    """Register a device for `family`, and return the pushes that any user receives."""
    await family.post("/me/device-tokens", json={"token": "family-phone", "platform": "ios"})
    return fakes.push_service.sent_pushes


@pytest.fixture
async def other_family(create_user_client):
    return await create_user_client()


@pytest.fixture
async def blocking_booking(other_family, session):
    """The booking of `other_family` that fills `session`."""
    return await create_paid_booking(other_family, session, qty=session.capacity)
