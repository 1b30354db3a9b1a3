"""Capturing a payment: commit the intent, call PayPal, then record the outcome."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.prices import convert_to_major_units
from puddlehop.adapters import Adapters
from puddlehop.adapters.paypal.resources import Capture
from puddlehop.bookings.capture_outcomes import (
    MAX_CAPTURE_DURATION,
    CaptureOutcome,
    read_capture,
    request_capture,
)
from puddlehop.bookings.enums import (
    ACTIVE_STATUSES,
    UNRESOLVED_STATUSES,
    FailureReason,
    PaymentStatus,
)
from puddlehop.bookings.loading import lock_booking
from puddlehop.bookings.models import Booking, Payment
from puddlehop.bookings.refunds import start_refund
from puddlehop.bookings.transitions import confirm_booking, expire_hold_if_due, fail_booking
from puddlehop.bookings.writing import update_payment


def can_send_capture(payment: Payment, now: datetime) -> bool:
    """Allow one request at a time, so that a refusal proves that no money moved."""
    if payment.status is PaymentStatus.CAPTURING and payment.capture_sent_at:
        return now - payment.capture_sent_at >= MAX_CAPTURE_DURATION
    return payment.status in (
        PaymentStatus.AWAITING_APPROVAL,
        PaymentStatus.DECLINED,
        PaymentStatus.UNKNOWN,
    )


async def advance_payment(database: AsyncSession, adapters: Adapters, booking: Booking) -> None:
    """Capture the locked `booking` if its hold is valid, or else resolve an earlier capture.

    This commits before it calls PayPal. On return `booking` is current and locked again.
    """
    payment, client, now = booking.payment, adapters.paypal_client, adapters.clock.now()
    if payment is None or payment.order_id is None:
        return await expire_hold_if_due(database, booking, now)

    outcome: CaptureOutcome | None
    if booking.has_valid_hold(now) and can_send_capture(payment, now):
        await mark_capturing(database, payment, now)
        await database.commit()
        outcome = await request_capture(client, payment.order_id, payment.capture_request_id)
    elif booking.has_unresolved_capture and payment.capture_sent_at:
        is_under_review = payment.status is PaymentStatus.UNDER_REVIEW
        await database.commit()
        outcome = await read_capture(
            client, payment.order_id, payment.capture_sent_at, now, is_under_review
        )
    else:
        return await expire_hold_if_due(database, booking, now)
    return await record_outcome(database, booking, payment, outcome, adapters.clock.now())


async def mark_capturing(database: AsyncSession, payment: Payment, now: datetime) -> None:
    # After a definite refusal, PayPal might replay it for the same request id.
    is_repeat = payment.status in UNRESOLVED_STATUSES
    await update_payment(
        database,
        payment,
        status=PaymentStatus.CAPTURING,
        capture_request_id=payment.capture_request_id if is_repeat else uuid4(),
        capture_attempt_count=payment.capture_attempt_count + 1,
        capture_sent_at=now,
    )


async def record_outcome(
    database: AsyncSession,
    booking: Booking,
    payment: Payment,
    outcome: CaptureOutcome | None,
    now: datetime,
) -> None:
    """Lock `booking` and apply `outcome`. `payment` must be as it was before PayPal was asked."""
    state_before = (payment.status, payment.capture_attempt_count)
    await lock_booking(database, booking.id)
    is_current = state_before == (payment.status, payment.capture_attempt_count)
    # A capture is a fact whenever it is seen; its absence may be out of date.
    if outcome and payment.status is not PaymentStatus.CAPTURED and (outcome.capture or is_current):
        approval_url = outcome.approval_url or payment.approval_url
        columns = {"status": outcome.status, "approval_url": approval_url}
        if outcome.capture and outcome.status is PaymentStatus.CAPTURED:
            capture_columns = build_capture_columns(outcome.capture, now)
            await update_payment(database, payment, **columns, **capture_columns)
            await confirm_or_refund(database, booking, outcome.capture, now)
        else:
            await update_payment(database, payment, **columns)
        if outcome.status is PaymentStatus.REFUSED:
            await fail_booking(database, booking, FailureReason.PAYMENT_REFUSED, now)
    await expire_hold_if_due(database, booking, now)


def build_capture_columns(capture: Capture, now: datetime) -> dict[str, object]:
    return {
        "capture_id": capture.id,
        "captured_at": now,
        "captured_value": capture.amount.value,
        "captured_currency": capture.amount.currency_code,
    }


def is_matching_capture(booking: Booking, capture: Capture) -> bool:
    total = convert_to_major_units(booking.total_cents, booking.currency)
    return (
        capture.status == "COMPLETED"
        and (capture.amount.value, capture.amount.currency_code) == (total, booking.currency)
        and capture.custom_id in (None, str(booking.id))
    )


async def confirm_or_refund(
    database: AsyncSession, booking: Booking, capture: Capture, now: datetime
) -> None:
    if booking.status not in ACTIVE_STATUSES:
        start_refund(database, booking, now)
    elif not is_matching_capture(booking, capture):
        await fail_booking(database, booking, FailureReason.PAYMENT_MISMATCH, now)
    elif now >= booking.session.ends_at:
        await fail_booking(database, booking, FailureReason.PAYMENT_TOO_LATE, now)
    else:
        await confirm_booking(database, booking, now)
