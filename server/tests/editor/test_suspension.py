import pytest

from dev.factories import CHICAGO
from tests.bookings.steps import (
    cancel_booking,
    capture_booking,
    create_approved_booking,
    create_paid_booking,
    get_booking,
    get_error,
    get_transaction_counts,
    join_waitlist,
    list_offers,
    request_booking,
)
from tests.posts import decide_case, list_items, send_report


@pytest.fixture
async def session(provider, factory):
    activity = await factory.create_activity(
        provider_id=provider.provider_id, title="Clay Club", price_cents=1200
    )
    return await factory.create_session(activity.id, capacity=1)


async def suspend_user(editor, user):
    (await editor.post(f"/editor/users/{user.user_id}/suspend")).raise_for_status()


async def restore_user(editor, user):
    (await editor.post(f"/editor/users/{user.user_id}/restore")).raise_for_status()


async def list_search_titles(client):
    return [card["title"] for card in await list_items(client, "/activities", **CHICAGO._asdict())]


async def test_only_the_suspended_providers_activities_leave_search(
    editor, client, provider, session, factory
):
    await factory.create_activity(title="Story Time")

    await suspend_user(editor, provider)

    assert await list_search_titles(client) == ["Story Time"]


async def test_suspended_provider_takes_no_booking(editor, family, provider, session):
    await suspend_user(editor, provider)

    response = await request_booking(family, session)

    assert get_error(response) == (409, "activity_not_bookable")


async def test_suspension_refunds_the_providers_future_bookings(editor, family, provider, session):
    booking = await create_paid_booking(family, session)

    await suspend_user(editor, provider)

    assert (await get_booking(family, booking))["status"] == "refunded"
    assert await get_transaction_counts(family, booking) == (1, 1)


async def test_hold_on_a_suspended_provider_is_not_captured(editor, family, provider, session):
    booking = await create_approved_booking(family, session)
    await suspend_user(editor, provider)

    await capture_booking(family, booking)

    assert await get_transaction_counts(family, booking) == (0, 0)


async def test_restored_provider_takes_bookings_again(editor, family, provider, session):
    await suspend_user(editor, provider)

    await restore_user(editor, provider)

    assert await list_search_titles(family) == ["Clay Club"]
    assert (await request_booking(family, session)).status_code == 201


async def test_restoring_publishes_no_draft(editor, client, provider, session):
    await provider.post(f"/activities/{session.activity_id}/unpublish")
    await suspend_user(editor, provider)

    await restore_user(editor, provider)

    assert await list_search_titles(client) == []


async def test_restoring_publishes_no_removed_activity(editor, family, provider, session):
    await send_report(family, "activity", str(session.activity_id))
    await suspend_user(editor, provider)
    await decide_case(editor, "remove")

    await restore_user(editor, provider)

    assert await list_search_titles(family) == []


async def test_offer_skips_a_suspended_family(editor, family, session, create_user_client):
    booking = await create_paid_booking(family, session)
    suspended_family, next_family = await create_user_client(), await create_user_client()
    await join_waitlist(suspended_family, session)
    await join_waitlist(next_family, session)
    await suspend_user(editor, suspended_family)

    await cancel_booking(family, booking)

    assert len(await list_offers(next_family)) == 1
