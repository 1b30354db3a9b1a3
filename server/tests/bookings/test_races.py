import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.bookings.steps import (
    cancel_booking,
    capture_booking,
    create_approved_booking,
    create_booking,
    create_paid_booking,
    get_booking,
    get_error,
    get_transaction_counts,
    request_booking,
)
from tests.locks import wait_until_blocked


@pytest.mark.parametrize("price_cents", [0, 1200])
async def test_one_of_ten_families_gets_the_last_seat(
    family, create_user_client, create_session, get_booked_count, price_cents
):
    session = await create_session(price_cents, capacity=2)
    await create_booking(family, session)
    families = [await create_user_client() for _ in range(10)]

    responses = await asyncio.gather(*(request_booking(each, session) for each in families))

    errors = [get_error(response) for response in responses if not response.is_success]
    assert errors == [(409, "session_full")] * 9
    assert await get_booked_count(session) == 2


@pytest.mark.parametrize("price_cents", [0, 1200])
async def test_parallel_repeats_make_one_booking(
    family, create_session, get_booked_count, price_cents
):
    session, request_id = await create_session(price_cents), str(uuid4())

    bookings = await asyncio.gather(
        *(create_booking(family, session, clientRequestId=request_id) for _ in range(6))
    )

    assert len({(booking["id"], booking["paymentOrderId"]) for booking in bookings}) == 1
    assert await get_booked_count(session) == 1


async def test_parallel_holds_on_one_session_leave_one(family, create_session, get_booked_count):
    session = await create_session()

    await asyncio.gather(*(create_booking(family, session) for _ in range(6)))

    assert await get_booked_count(session) == 1


async def test_parallel_holds_stay_within_the_limit(family, create_session):
    sessions = [await create_session() for _ in range(6)]

    responses = await asyncio.gather(*(request_booking(family, each) for each in sessions))

    assert sum(response.is_success for response in responses) == 3


async def test_parallel_captures_and_webhook_confirm_once(
    family, session, send_webhook, sent_emails
):
    hold = await create_approved_booking(family, session)
    webhook = send_webhook("CHECKOUT.ORDER.APPROVED", {"id": hold["paymentOrderId"]})

    await asyncio.gather(webhook, *(capture_booking(family, hold) for _ in range(5)))

    assert await get_transaction_counts(family, hold) == (1, 0)
    assert [email.subject for email in sent_emails] == ["Booking confirmed: Stay and Play"]


async def test_parallel_cancellations_release_and_refund_once(
    family, create_user_client, session, get_booked_count
):
    await create_booking(await create_user_client(), session)
    booking = await create_paid_booking(family, session)

    await asyncio.gather(*(cancel_booking(family, booking) for _ in range(5)))

    assert await get_booked_count(session) == 1
    assert await get_transaction_counts(family, booking) == (1, 1)


async def test_expiry_during_a_capture_keeps_the_seat(
    family, session, run_during, advance_time, get_booked_count
):
    run_during("capture", lambda: advance_time(timedelta(minutes=16)))

    booking = await create_paid_booking(family, session)

    assert (booking["status"], await get_booked_count(session)) == ("confirmed", 1)


async def test_cancellation_during_a_capture_is_refunded(
    family, session, run_during, get_booked_count
):
    hold = await create_approved_booking(family, session)
    run_during("capture", lambda: cancel_booking(family, hold))

    await capture_booking(family, hold)

    assert (await get_booking(family, hold))["status"] == "refunded"
    assert await get_booked_count(session) == 0


async def test_new_hold_during_a_capture_is_refused(family, session, run_during):
    responses = []

    async def request_new_hold():
        responses.append(await request_booking(family, session))

    run_during("capture", request_new_hold)
    await create_paid_booking(family, session)

    assert get_error(responses[0]) == (409, "payment_in_progress")


async def test_account_deletion_during_a_capture_is_refunded(family, client, session, run_during):
    run_during("capture", lambda: family.delete("/me"))

    booking = await create_paid_booking(family, session)

    assert await get_transaction_counts(client, booking) == (1, 1)


@pytest.mark.parametrize(
    "statement",
    ["UPDATE activities SET status = 'draft'", "UPDATE activity_sessions SET cancelled_at = now()"],
)
async def test_booking_that_waits_for_a_withdrawal_is_refused(
    family, session, database, get_booked_count, statement
):
    await database.execute(text(statement))
    request = asyncio.create_task(request_booking(family, session))
    await wait_until_blocked(database, request)

    await database.commit()

    assert (await request).status_code == 409
    assert await get_booked_count(session) == 0
