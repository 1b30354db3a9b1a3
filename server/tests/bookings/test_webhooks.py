from datetime import timedelta

import pytest

from dev.fakes.paypal.orders import Transaction
from dev.fakes.paypal.webhooks import build_delivery
from tests.bookings.steps import (
    add_fault,
    create_approved_booking,
    create_paid_booking,
    get_booking,
    get_transaction_counts,
)


async def test_approval_is_captured_when_the_app_never_returns(family, session, send_webhook):
    hold = await create_approved_booking(family, session)

    await send_webhook("CHECKOUT.ORDER.APPROVED", {"id": hold["paymentOrderId"]})

    assert (await get_booking(family, hold))["status"] == "confirmed"


async def test_approval_of_an_expired_hold_is_not_captured(family, session, clock, send_webhook):
    hold = await create_approved_booking(family, session)
    clock.advance(timedelta(minutes=16))

    await send_webhook("CHECKOUT.ORDER.APPROVED", {"id": hold["paymentOrderId"]})

    assert await get_transaction_counts(family, hold) == (0, 0)


async def test_event_is_not_trusted_over_the_order(family, session, paypal, send_webhook):
    await add_fault(family, "capture", "pending")
    booking = await create_paid_booking(family, session)
    order = paypal.orders[booking["paymentOrderId"]]

    capture = order.build_capture_json(order.capture) | {"status": "COMPLETED"}
    await send_webhook("PAYMENT.CAPTURE.COMPLETED", capture)

    assert (await get_booking(family, booking))["status"] == "pending"


async def test_capture_that_appears_after_expiry_is_refunded(
    family, session, paypal, clock, advance_time, send_webhook
):
    await add_fault(family, "capture", "serverError")
    booking = await create_paid_booking(family, session)
    await advance_time(timedelta(minutes=16))
    order = paypal.orders[booking["paymentOrderId"]]
    order.capture = Transaction("COMPLETED", clock.now())

    await send_webhook("PAYMENT.CAPTURE.COMPLETED", order.build_capture_json(order.capture))

    assert (await get_booking(family, booking))["status"] == "failed"
    assert await get_transaction_counts(family, booking) == (1, 1)


async def test_refund_on_paypals_website_frees_the_seats(
    family, session, paypal, clock, send_webhook, get_booked_count
):
    booking = await create_paid_booking(family, session)
    order = paypal.orders[booking["paymentOrderId"]]
    refund = order.refunds["website"] = Transaction("COMPLETED", clock.now())

    await send_webhook("PAYMENT.CAPTURE.REFUNDED", order.build_refund_json(refund))

    booking = await get_booking(family, booking)
    assert (booking["status"], booking["cancellationReason"]) == ("refunded", "paymentReversed")
    assert await get_booked_count(session) == 0


async def test_event_for_an_unknown_order_is_acknowledged(send_webhook):
    response = await send_webhook("CHECKOUT.ORDER.APPROVED", {"id": "UNKNOWN"})

    assert response.status_code == 204


async def test_changed_event_is_refused(client, family, session):
    hold = await create_approved_booking(family, session)
    headers, body = build_delivery("CHECKOUT.ORDER.APPROVED", {"id": "OTHER"})
    changed_body = body.replace(b"OTHER", hold["paymentOrderId"].encode())

    response = await client.post("/payments/paypal-webhook", headers=headers, content=changed_body)

    assert response.status_code == 403
    assert await get_transaction_counts(family, hold) == (0, 0)


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(b'{"event_type": "X"}', 403), (b'{"event_type": "X"}, "webhook_id": "1"', 422), (b"", 422)],
)
async def test_unsigned_or_malformed_event_is_refused(client, body, expected_status):
    response = await client.post("/payments/paypal-webhook", content=body)

    assert response.status_code == expected_status
