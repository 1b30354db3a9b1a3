"""PayPal's webhooks. An event only triggers a job, so repeats and their order do not matter."""

from http import HTTPStatus

from fastapi import APIRouter, Request
from pydantic import ValidationError
from sqlalchemy import select

from puddlehop.activities.prices import MINOR_UNIT_DIGITS
from puddlehop.adapters.paypal.resources import WebhookEvent
from puddlehop.bookings.capture_outcomes import interpret_order
from puddlehop.bookings.captures import record_outcome
from puddlehop.bookings.enums import BookingStatus, CancellationReason
from puddlehop.bookings.loading import get_booking, lock_booking
from puddlehop.bookings.models import Payment
from puddlehop.bookings.payloads import BookingPayload
from puddlehop.bookings.reconciliation import capture_payment, reconciliation_job
from puddlehop.bookings.refunds import complete_refund
from puddlehop.bookings.transitions import cancel_locked_bookings
from puddlehop.dependencies import AppAdapters, Database
from puddlehop.errors import ForbiddenError, InvalidFieldError
from puddlehop.jobs.definitions import JobContext, define_job

router = APIRouter(include_in_schema=False)


@router.post("/payments/paypal-webhook", status_code=HTTPStatus.NO_CONTENT)
async def receive_webhook(request: Request, database: Database, adapters: AppAdapters) -> None:
    body = await request.body()
    try:
        event = WebhookEvent.model_validate_json(body)
    except ValidationError:
        raise InvalidFieldError("body", "must be a PayPal webhook event") from None
    if not await adapters.paypal_client.verify_webhook(request.headers, body):
        raise ForbiddenError("PayPal did not verify the webhook's signature")
    resource_ids = event.list_resource_ids()
    booking_id = await database.scalar(
        select(Payment.booking_id).where(
            Payment.order_id.in_(resource_ids) | Payment.capture_id.in_(resource_ids)
        )
    )
    if booking_id is not None:
        job = approval_job if event.event_type == "CHECKOUT.ORDER.APPROVED" else order_update_job
        job.enqueue(database, BookingPayload(booking_id=booking_id))


@define_job("capture_approved_order", BookingPayload)
async def approval_job(context: JobContext, payload: BookingPayload) -> None:
    """Capture for a payer whose app never comes back from PayPal."""
    booking = await lock_booking(context.database, payload.booking_id)
    await capture_payment(context.database, context.adapters, booking)


@define_job("read_updated_order", BookingPayload, max_attempts=None)
async def order_update_job(context: JobContext, payload: BookingPayload) -> None:
    database = context.database
    booking = await get_booking(database, payload.booking_id)
    await database.commit()
    payment = booking.payment
    if payment is None or payment.order_id is None or payment.capture_sent_at is None:
        return
    order = await context.adapters.paypal_client.get_order(payment.order_id)
    outcome, now = interpret_order(order, payment.order_id), context.adapters.clock.now()
    await record_outcome(database, booking, payment, outcome, now)
    if booking.has_unresolved_capture:
        reconciliation_job.enqueue(database, payload)
    elif outcome and outcome.capture and outcome.capture.status == "REFUNDED":
        await cancel_locked_bookings(database, [booking], CancellationReason.PAYMENT_REVERSED, now)
        await complete_refund(database, booking, now)
    elif booking.status is BookingStatus.CONFIRMED:
        refunded_cents = order.sum_refunds().scaleb(MINOR_UNIT_DIGITS[booking.currency])
        payment.partial_refund_cents = int(refunded_cents)
