"""The documented rate limits that would be slow to reach by repeating their requests."""

from dataclasses import replace
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient, MockTransport
from sqlalchemy import update

from puddlehop.adapters.apple import AppleClient
from puddlehop.app import close_connections, create_app
from puddlehop.rate_limits.models import RateLimitCounter
from tests import social
from tests.accounts.fake_apple import BUNDLE_ID, SETTINGS, FakeApple
from tests.bookings.steps import create_booking
from tests.contract.samples import PHOTO


@pytest.fixture
def send_until_refused(database, clock):
    """Return the outcomes of request number `limit` and of the next one."""

    async def send_until_refused(send_request, limit):
        (await send_request()).raise_for_status()
        earlier_use_times = [clock.now()] * (limit - 1)
        await database.execute(update(RateLimitCounter).values(use_times=earlier_use_times))
        await database.commit()
        return (await send_request()).is_success, social.get_error(await send_request())

    return send_until_refused


async def test_user_uploads_100_photos_an_hour(family, send_until_refused):
    outcomes = await send_until_refused(lambda: family.post("/media", files={"file": PHOTO}), 100)

    assert outcomes == (True, (429, "too_many_uploads"))


async def test_user_creates_100_plans_a_day(family, send_until_refused):
    outcomes = await send_until_refused(lambda: family.post("/plans", json={"title": "Zoo"}), 100)

    assert outcomes == (True, (429, "too_many_plans"))


async def test_user_posts_200_times_an_hour_in_plans(family, send_until_refused):
    path = f"/plans/{(await social.create_plan(family))['id']}/comments"

    outcomes = await send_until_refused(lambda: family.post(path, json={"text": "Hi"}), 200)

    assert outcomes == (True, (429, "too_many_plan_posts"))


async def test_provider_messages_sessions_100_times_an_hour(
    family, provider, factory, send_until_refused
):
    activity = await factory.create_activity(provider_id=provider.provider_id)
    session = await factory.create_session(activity.id)
    await create_booking(family, session)

    def send_message():
        body = {"clientMessageId": str(uuid4()), "text": "Bring a towel"}
        return provider.post(f"/sessions/{session.id}/messages", json=body)

    outcomes = await send_until_refused(send_message, 100)

    assert outcomes == (True, (429, "too_many_session_messages"))


@pytest.fixture
async def apple_sign_in_client(app, settings, clock):
    transport = MockTransport(FakeApple(clock).handle_request)
    apple_client = AppleClient(SETTINGS, BUNDLE_ID, clock, transport)
    apple_app = create_app(settings, replace(app.state.adapters, apple_client=apple_client))
    yield AsyncClient(transport=ASGITransport(apple_app), base_url="http://api.test")
    await close_connections(apple_app)


async def test_client_address_gets_100_apple_nonces_an_hour(
    apple_sign_in_client, send_until_refused
):
    outcomes = await send_until_refused(lambda: apple_sign_in_client.post("/auth/apple/nonce"), 100)

    assert outcomes == (True, (429, "too_many_sign_in_attempts"))
