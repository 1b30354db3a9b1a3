from datetime import timedelta

import pytest

from puddlehop.accounts.models import Role
from tests.bookings.steps import (
    add_fault,
    cancel_booking,
    capture_booking,
    crash_server,
    create_approved_booking,
    create_booking,
    create_paid_booking,
    get_booking,
    get_error,
    get_transaction_counts,
    settle_review,
)


@pytest.fixture
async def editor(create_user_client):
    return await create_user_client(role=Role.EDITOR)


@pytest.fixture
async def booking(family, session):
    return await create_paid_booking(family, session, qty=2)


@pytest.fixture
async def unrefunded_booking(family, booking):
    await add_fault(family, "refund", "declined")
    return await cancel_booking(family, booking)


async def test_cancellation_frees_the_seats_before_the_refund(
    family, session, booking, get_booked_count
):
    await add_fault(family, "refund", "serverError")

    cancelled_booking = await cancel_booking(family, booking)

    assert (cancelled_booking["status"], cancelled_booking["refundStatus"]) == (
        "cancelled",
        "pending",
    )
    assert await get_booked_count(session) == 0


async def test_refund_moves_the_booking_to_refunded(family, booking):
    await cancel_booking(family, booking)

    assert (await get_booking(family, booking))["status"] == "refunded"
    assert await get_transaction_counts(family, booking) == (1, 1)


async def test_cancelled_free_booking_has_no_refund(family, free_session):
    booking = await create_booking(family, free_session)

    await cancel_booking(family, booking)

    booking = await get_booking(family, booking)
    assert (booking["status"], booking["refundStatus"]) == ("cancelled", None)


async def test_cancelled_hold_is_never_captured(family, session):
    hold = await create_approved_booking(family, session)
    await cancel_booking(family, hold)

    booking = await capture_booking(family, hold)

    assert (booking["paymentProgress"], booking["approvalUrl"]) == ("notCharged", None)
    assert await get_transaction_counts(family, booking) == (0, 0)


async def test_started_session_cannot_be_cancelled(family, session, booking, clock):
    clock.advance_to(session.starts_at)

    response = await family.post(f"/bookings/{booking['id']}/cancel")

    assert get_error(response) == (409, "cancellation_closed")


@pytest.mark.parametrize("fault", ["serverError", "responseTimeout", "pending"])
async def test_interrupted_refund_completes_once(family, booking, advance_time, fault):
    await add_fault(family, "refund", fault)
    await cancel_booking(family, booking)
    status_before_retry = (await get_booking(family, booking))["status"]

    await advance_time(timedelta(days=1))

    assert status_before_retry == "cancelled"
    assert (await get_booking(family, booking))["status"] == "refunded"
    assert await get_transaction_counts(family, booking) == (1, 1)


async def test_retry_after_a_lost_response_finds_the_pending_refund(
    family, booking, run_during, advance_time
):
    await add_fault(family, "refund", "pending")
    run_during("refund", crash_server)
    await cancel_booking(family, booking)

    await advance_time(timedelta(minutes=1))

    assert (await get_booking(family, booking))["refundStatus"] == "pending"


async def test_refund_outlasts_the_default_attempt_limit(family, booking, advance_time):
    for _ in range(25):
        await add_fault(family, "refund", "serverError")
    await cancel_booking(family, booking)

    for _ in range(25):
        await advance_time(timedelta(hours=1))

    assert (await get_booking(family, booking))["status"] == "refunded"


async def test_capture_that_completes_after_cancellation_is_refunded(family, session, advance_time):
    await add_fault(family, "capture", "pending")
    booking = await cancel_booking(family, await create_paid_booking(family, session))

    await advance_time(timedelta(days=1))

    assert (await get_booking(family, booking))["status"] == "refunded"
    assert await get_transaction_counts(family, booking) == (1, 1)


async def test_refused_refund_is_listed_for_editors(editor, unrefunded_booking):
    (refund,) = (await editor.get("/editor/failed-refunds")).json()["items"]

    assert refund["bookingId"] == unrefunded_booking["id"]
    assert (refund["value"], refund["failureIssue"]) == ("24.00", "REFUND_NOT_ALLOWED")


async def test_pending_refund_that_fails_is_marked_failed(family, booking, advance_time):
    await add_fault(family, "refund", "pending")
    await cancel_booking(family, booking)

    await settle_review(family, booking, is_successful=False)
    await advance_time(timedelta(hours=1))

    assert (await get_booking(family, booking))["refundStatus"] == "failed"


async def test_editor_retries_a_failed_refund(family, editor, unrefunded_booking):
    await editor.post(f"/editor/failed-refunds/{unrefunded_booking['id']}/retry")

    assert (await get_booking(family, unrefunded_booking))["status"] == "refunded"
    assert (await editor.get("/editor/failed-refunds")).json()["items"] == []


@pytest.mark.parametrize(
    "route", ["GET /editor/failed-refunds", "POST /editor/failed-refunds/{id}/retry"]
)
async def test_failed_refunds_are_for_editors_only(family, booking, route):
    response = await family.request(*route.format(**booking).split())

    assert response.status_code == 403


@pytest.mark.parametrize(("hour_count", "expected_status"), [(1, "pending"), (25, "failed")])
async def test_refund_of_an_unknown_capture_fails_after_a_day(
    family, session, paypal, advance_time, hour_count, expected_status
):
    booking = await create_paid_booking(family, session)
    paypal.orders.clear()

    await cancel_booking(family, booking)
    await advance_time(timedelta(hours=hour_count))

    assert (await get_booking(family, booking))["refundStatus"] == expected_status
