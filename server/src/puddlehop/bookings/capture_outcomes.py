"""Asking PayPal about a capture, and translating its answer. Nothing here uses the database."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from puddlehop.adapters.paypal.client import (
    PayPalClient,
    PayPalError,
    PayPalNotFoundError,
    PayPalRefusalError,
)
from puddlehop.adapters.paypal.resources import Capture, Order, is_declined
from puddlehop.bookings.enums import PaymentStatus

# After this long, a capture request is taken to have ended at PayPal too.
MAX_CAPTURE_DURATION = timedelta(minutes=2)
# PayPal forgets an order that was never captured, so by then a 404 is final.
MAX_ORDER_LIFETIME = timedelta(hours=12)

STATUS_BY_ISSUE = {
    "ORDER_NOT_APPROVED": PaymentStatus.AWAITING_APPROVAL,
    "PAYER_ACTION_REQUIRED": PaymentStatus.AWAITING_APPROVAL,
    "INSTRUMENT_DECLINED": PaymentStatus.DECLINED,
    "REDIRECT_PAYER_FOR_ALTERNATE_FUNDING": PaymentStatus.DECLINED,
}
ALREADY_CAPTURED_ISSUES = {"ORDER_ALREADY_CAPTURED", "DUPLICATE_INVOICE_ID"}


@dataclass(frozen=True)
class CaptureOutcome:
    status: PaymentStatus
    # Set if the status is CAPTURED or UNDER_REVIEW.
    capture: Capture | None = None
    approval_url: str | None = None


UNKNOWN_OUTCOME = CaptureOutcome(PaymentStatus.UNKNOWN)


def interpret_order(order: Order, order_id: str) -> CaptureOutcome | None:
    """Return None if the order has no capture, whatever its own status says."""
    if order.id != order_id:
        raise PayPalError(f"PayPal returned order_id={order.id} for order_id={order_id}")
    capture = order.find_capture()
    if capture is None:
        return None
    if is_declined(capture):
        return CaptureOutcome(PaymentStatus.REFUSED)
    is_pending = capture.status == "PENDING"
    return CaptureOutcome(
        PaymentStatus.UNDER_REVIEW if is_pending else PaymentStatus.CAPTURED, capture
    )


async def interpret_refusal(
    client: PayPalClient, order_id: str, refusal: PayPalRefusalError
) -> CaptureOutcome | None:
    if refusal.issue in STATUS_BY_ISSUE:
        return CaptureOutcome(STATUS_BY_ISSUE[refusal.issue], approval_url=refusal.approval_url)
    # An earlier request whose response was lost may have captured the order.
    outcome = interpret_order(await client.get_order(order_id), order_id)
    if outcome is None and refusal.issue not in ALREADY_CAPTURED_ISSUES:
        return CaptureOutcome(PaymentStatus.REFUSED)
    return outcome


async def request_capture(client: PayPalClient, order_id: str, request_id: UUID) -> CaptureOutcome:
    try:
        try:
            outcome = interpret_order(await client.capture_order(order_id, request_id), order_id)
        except PayPalRefusalError as refusal:
            outcome = await interpret_refusal(client, order_id, refusal)
    except PayPalError:
        return UNKNOWN_OUTCOME
    return outcome or UNKNOWN_OUTCOME


async def read_capture(
    client: PayPalClient, order_id: str, sent_at: datetime, now: datetime, is_under_review: bool
) -> CaptureOutcome | None:
    """Find out what the request of `sent_at` did, without capturing. None means no answer yet."""
    not_captured = CaptureOutcome(PaymentStatus.AWAITING_APPROVAL)
    try:
        outcome = interpret_order(await client.get_order(order_id), order_id)
    except PayPalNotFoundError:
        # An order with a pending capture does not expire, so its 404 is an intermittent one.
        is_final = not is_under_review and now - sent_at >= MAX_ORDER_LIFETIME
        return not_captured if is_final else None
    except PayPalError:
        return None
    return outcome or (not_captured if now - sent_at >= MAX_CAPTURE_DURATION else None)
