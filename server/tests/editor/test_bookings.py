from datetime import timedelta

import pytest

from tests.bookings.steps import (
    add_fault,
    cancel_booking,
    create_paid_booking,
    get_booking,
    get_transaction_counts,
)
from tests.posts import decide_case, list_items, send_report


@pytest.fixture
async def booking(family, provider, factory):
    activity = await factory.create_activity(provider_id=provider.provider_id, price_cents=1200)
    return await create_paid_booking(family, await factory.create_session(activity.id))


@pytest.fixture
async def failed_refund(family, editor, booking):
    await add_fault(family, "refund", "declined")
    await cancel_booking(family, booking)
    [failed_refund] = await list_items(editor, "/editor/failed-refunds")
    return failed_refund


async def test_removing_an_activity_refunds_its_bookings(family, editor, booking):
    await send_report(family, "activity", booking["activity"]["id"])

    await decide_case(editor, "remove")

    assert (await get_booking(family, booking))["status"] == "refunded"
    assert await get_transaction_counts(family, booking) == (1, 1)


async def test_removing_an_activity_leaves_past_bookings(family, editor, booking, clock):
    clock.advance(timedelta(days=3))
    await send_report(family, "activity", booking["activity"]["id"])

    await decide_case(editor, "remove")

    assert (await get_booking(family, booking))["status"] == "confirmed"


@pytest.mark.parametrize(("action", "expected_refund_count"), [("retry", 1), ("settle", 0)])
async def test_failed_refund_is_resolved_and_recorded(
    family, editor, booking, failed_refund, action, expected_refund_count
):
    await editor.post(f"/editor/failed-refunds/{failed_refund['bookingId']}/{action}")

    assert (await get_booking(family, booking))["status"] == "refunded"
    assert await get_transaction_counts(family, booking) == (1, expected_refund_count)
    assert [each["action"] for each in await list_items(editor, "/editor/audit-log")] == [action]


async def test_settled_refund_cannot_be_sent_again(editor, failed_refund):
    path = f"/editor/failed-refunds/{failed_refund['bookingId']}"
    await editor.post(f"{path}/settle")

    response = await editor.post(f"{path}/retry")

    assert (response.status_code, response.json()["code"]) == (409, "refund_not_failed")


async def test_booking_outranks_two_saves_in_trending(family, editor, activity, booking):
    for user in (family, editor):
        await user.put(f"/me/saved-activities/{activity.id}")

    items = await list_items(editor, "/editor/trending-activities")

    assert [(item["bookingCount"], item["saveCount"]) for item in items] == [(1, 0), (0, 2)]


async def test_trending_covers_fourteen_days(editor, booking, clock):
    clock.advance(timedelta(days=14))

    assert await list_items(editor, "/editor/trending-activities") == []


async def test_trending_can_be_limited_to_a_region(editor, booking):
    assert await list_items(editor, "/editor/trending-activities", lat=28.5, lng=-81.4) == []
