from datetime import timedelta

import pytest

from tests.bookings.steps import (
    ServerCrashError,
    add_fault,
    approve_payment,
    cancel_booking,
    capture_booking,
    crash_server,
    create_approved_booking,
    create_booking,
    create_paid_booking,
    get_booking,
    get_transaction_counts,
    request_booking,
    settle_review,
)

AFTER_HOLD = timedelta(minutes=15, seconds=1)


async def test_unapproved_order_keeps_its_hold_and_approval_url(family, session):
    hold = await create_booking(family, session)

    booking = await capture_booking(family, hold)

    assert (booking["status"], booking["paymentProgress"]) == ("pending", "awaitingApproval")
    assert booking["approvalUrl"] == hold["approvalUrl"]


async def test_payment_cancelled_at_paypal_fails_when_the_hold_expires(
    family, session, advance_time, get_booked_count
):
    hold = await create_booking(family, session, qty=2)
    await family.post(f"/dev/paypal/orders/{hold['paymentOrderId']}/cancel")

    await advance_time(AFTER_HOLD)

    booking = await get_booking(family, hold)
    assert (booking["status"], booking["failureReason"]) == ("failed", "holdExpired")
    assert await get_booked_count(session) == 0


async def test_repeated_capture_charges_and_notifies_once(family, session, sent_emails):
    booking = await create_paid_booking(family, session)

    assert await capture_booking(family, booking) == booking
    assert await get_transaction_counts(family, booking) == (1, 0)
    assert len(sent_emails) == 1


async def test_late_approval_is_not_captured_and_the_next_family_keeps_the_seat(
    family, create_user_client, create_session, advance_time
):
    session, next_family = await create_session(capacity=1), await create_user_client()
    late_hold = await create_booking(family, session)
    await advance_time(timedelta(minutes=16))
    next_booking = await create_paid_booking(next_family, session)

    await approve_payment(family, late_hold)
    booking = await capture_booking(family, late_hold)

    assert (booking["status"], booking["paymentProgress"]) == ("failed", "notCharged")
    assert await get_transaction_counts(family, booking) == (0, 0)
    assert (await get_booking(next_family, next_booking))["status"] == "confirmed"


async def test_expired_hold_is_not_captured_before_its_job_has_run(family, session, clock):
    hold = await create_approved_booking(family, session)
    clock.advance(timedelta(minutes=15))

    booking = await capture_booking(family, hold)

    assert booking["status"] == "failed"
    assert await get_transaction_counts(family, booking) == (0, 0)


async def test_hold_expires_after_a_restart(
    family, create_user_client, session, clock, restarted_job_runner
):
    hold = await create_booking(family, session, qty=2)

    clock.advance(AFTER_HOLD)
    await restarted_job_runner.run_due_jobs()

    assert (await get_booking(family, hold))["status"] == "failed"
    assert (await request_booking(await create_user_client(), session, qty=2)).status_code == 201


async def test_lost_capture_response_is_confirmed_after_a_restart(
    family, session, clock, restarted_job_runner
):
    await add_fault(family, "capture", "responseTimeout")
    booking = await create_paid_booking(family, session)

    clock.advance(timedelta(minutes=16))
    await restarted_job_runner.run_due_jobs()

    assert booking["paymentProgress"] == "checking"
    assert (await get_booking(family, booking))["status"] == "confirmed"
    assert await get_transaction_counts(family, booking) == (1, 0)


async def test_crash_during_a_capture_is_confirmed_at_expiry(
    family, session, run_during, advance_time
):
    hold = await create_approved_booking(family, session)
    run_during("capture", crash_server)
    with pytest.raises(ServerCrashError):
        await capture_booking(family, hold)

    await advance_time(AFTER_HOLD)

    assert (await get_booking(family, hold))["status"] == "confirmed"


async def test_server_error_is_retried_while_the_hold_lasts(family, session, advance_time):
    await add_fault(family, "capture", "serverError")
    booking = await create_paid_booking(family, session)

    await advance_time(timedelta(seconds=5))

    assert (await get_booking(family, booking))["status"] == "confirmed"


async def test_server_error_is_not_retried_after_the_hold(family, session, advance_time):
    await add_fault(family, "capture", "serverError")
    booking = await create_paid_booking(family, session)

    await advance_time(AFTER_HOLD)

    assert (await get_booking(family, booking))["status"] == "failed"
    assert await get_transaction_counts(family, booking) == (0, 0)


async def test_seats_stay_held_while_paypal_gives_no_answer(
    family, session, advance_time, get_booked_count
):
    await add_fault(family, "capture", "responseTimeout")
    await create_paid_booking(family, session)
    for _ in range(2):
        await add_fault(family, "read", "serverError")

    await advance_time(AFTER_HOLD)

    assert await get_booked_count(session) == 1


async def test_order_that_paypal_has_forgotten_fails(family, session, paypal, advance_time):
    await add_fault(family, "capture", "serverError")
    booking = await create_paid_booking(family, session)
    paypal.orders.clear()

    await advance_time(timedelta(hours=12))

    assert (await get_booking(family, booking))["status"] == "failed"


async def test_declined_payment_can_be_approved_again(family, session):
    await add_fault(family, "capture", "declined")
    declined_booking = await create_paid_booking(family, session)

    await approve_payment(family, declined_booking)
    booking = await capture_booking(family, declined_booking)

    assert declined_booking["paymentProgress"] == "declined"
    assert booking["status"] == "confirmed"


async def test_refused_order_fails_at_once(family, session, get_booked_count):
    await add_fault(family, "capture", "refused")

    booking = await create_paid_booking(family, session)

    assert (booking["status"], booking["failureReason"]) == ("failed", "paymentRefused")
    assert await get_booked_count(session) == 0


@pytest.mark.parametrize("fault", ["pending", "missingCapture", "amountMismatch"])
async def test_completed_order_without_a_matching_capture_is_not_confirmed(family, session, fault):
    await add_fault(family, "capture", fault)

    booking = await create_paid_booking(family, session)

    assert booking["status"] != "confirmed"


@pytest.mark.parametrize(("field", "value"), [("currency", "CAD"), ("custom_id", "other")])
async def test_capture_for_something_else_is_refunded(family, session, paypal, field, value):
    hold = await create_approved_booking(family, session)
    setattr(paypal.orders[hold["paymentOrderId"]], field, value)

    booking = await capture_booking(family, hold)

    assert booking["failureReason"] == "paymentMismatch"
    assert await get_transaction_counts(family, booking) == (1, 1)


async def test_capture_under_review_outlasts_the_hold(family, session, advance_time):
    await add_fault(family, "capture", "pending")
    hold = await create_paid_booking(family, session)

    await advance_time(timedelta(hours=3))

    booking = await get_booking(family, hold)
    assert (booking["status"], booking["paymentProgress"]) == ("pending", "underReview")


async def test_intermittent_404_does_not_end_a_review(family, session, paypal, advance_time):
    await add_fault(family, "capture", "pending")
    booking = await create_paid_booking(family, session)
    order = paypal.orders.pop(booking["paymentOrderId"])

    await advance_time(timedelta(hours=13))
    paypal.orders[order.id] = order
    await advance_time(timedelta(hours=12))

    assert (await get_booking(family, booking))["status"] == "confirmed"


@pytest.mark.parametrize(
    ("is_successful", "expected_status"), [(True, "confirmed"), (False, "failed")]
)
async def test_end_of_a_review_decides_the_booking(
    family, session, advance_time, is_successful, expected_status
):
    await add_fault(family, "capture", "pending")
    booking = await create_paid_booking(family, session)

    await settle_review(family, booking, is_successful)
    await advance_time(timedelta(hours=1))

    assert (await get_booking(family, booking))["status"] == expected_status


async def test_capture_that_completes_after_the_session_is_refunded(family, session, advance_time):
    await add_fault(family, "capture", "pending")
    booking = await create_paid_booking(family, session)

    await advance_time(timedelta(days=3))

    assert (await get_booking(family, booking))["failureReason"] == "paymentTooLate"
    assert await get_transaction_counts(family, booking) == (1, 1)


async def test_revoked_access_token_is_replaced(family, session, paypal):
    hold = await create_approved_booking(family, session)
    paypal.access_token = "rotated"

    assert (await capture_booking(family, hold))["status"] == "confirmed"


async def test_access_token_is_reused(family, create_session, paypal):
    await create_booking(family, await create_session())
    paypal.request_count = 0

    await create_booking(family, await create_session())

    assert paypal.request_count == 1


async def test_no_transaction_is_open_during_a_paypal_call(family, session, paypal, database):
    engine, checked_out_counts = database.bind, []
    await database.commit()

    async def count_connections(_operation):
        checked_out_counts.append(engine.pool.checkedout())

    paypal.before_response = count_connections
    await cancel_booking(family, await create_paid_booking(family, session))

    # The refund shares its batch with the notification jobs, which hold their own connections.
    assert checked_out_counts[:2] == [0, 0]
