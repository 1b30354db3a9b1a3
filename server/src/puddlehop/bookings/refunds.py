"""Returning a captured payment. The job retries until PayPal gives a final answer."""

import logging
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.adapters.paypal.client import PayPalClient, PayPalNotFoundError, PayPalRefusalError
from puddlehop.bookings.enums import BookingStatus, RefundStatus
from puddlehop.bookings.loading import get_booking, lock_booking
from puddlehop.bookings.models import Booking, Refund
from puddlehop.bookings.notices import notify_refund
from puddlehop.bookings.payloads import BookingPayload
from puddlehop.bookings.statuses import change_status
from puddlehop.jobs.definitions import JobContext, RetryLaterError, define_job

# PayPal also answers 404 intermittently, so only a refund of this age fails on one.
MAX_NOT_FOUND_DURATION = timedelta(days=1)

logger = logging.getLogger(__name__)


def start_refund(database: AsyncSession, booking: Booking, now: datetime) -> None:
    """Refund the locked `booking`, unless it is not charged or already has a refund."""
    if booking.is_charged and booking.refund is None:
        booking.refund = Refund(status=RefundStatus.PENDING, created_at=now)
        refund_job.enqueue(database, BookingPayload(booking_id=booking.id))


async def retry_refund(database: AsyncSession, booking_id: UUID) -> None:
    """Send a failed refund again, as a new request."""
    refund = (await lock_booking(database, booking_id)).refund
    if refund and refund.status is RefundStatus.FAILED:
        refund.status, refund.request_id = RefundStatus.PENDING, uuid4()
        refund.paypal_refund_id = refund.failure_issue = None
        refund_job.enqueue(database, BookingPayload(booking_id=booking_id))


async def complete_refund(database: AsyncSession, booking: Booking, now: datetime) -> None:
    refund = booking.refund
    if refund and refund.status is not RefundStatus.COMPLETED:
        refund.status, refund.completed_at = RefundStatus.COMPLETED, now
        await change_status(database, [booking], BookingStatus.REFUNDED)
        notify_refund(database, booking)


def fail_refund(refund: Refund, issue: str) -> None:
    logger.error("Refund of booking_id=%s failed with issue=%s", refund.booking_id, issue)
    refund.status, refund.failure_issue = RefundStatus.FAILED, issue


async def request_refund(
    client: PayPalClient, capture_id: str, refund: Refund, now: datetime
) -> tuple[str | None, str]:
    """Return the id of PayPal's refund, if there is one, and its status or the refusal's issue."""
    if refund.paypal_refund_id:
        resource = await client.get_refund(refund.paypal_refund_id)
    else:
        try:
            resource = await client.refund_capture(capture_id, refund.request_id)
        except PayPalRefusalError as refusal:
            return None, refusal.issue
        except PayPalNotFoundError:
            if now - refund.created_at < MAX_NOT_FOUND_DURATION:
                raise
            return None, "RESOURCE_NOT_FOUND"
    return resource.id, resource.status


@define_job("refund_booking", BookingPayload, max_attempts=None)
async def refund_job(context: JobContext, payload: BookingPayload) -> None:
    database = context.database
    booking = await get_booking(database, payload.booking_id)
    await database.commit()
    refund, capture_id = booking.refund, booking.payment.capture_id if booking.payment else None
    if refund is None or capture_id is None or refund.status is not RefundStatus.PENDING:
        return
    request_id, client = refund.request_id, context.adapters.paypal_client
    refund_id, result = await request_refund(
        client, capture_id, refund, context.adapters.clock.now()
    )

    await lock_booking(database, booking.id)
    if refund.status is not RefundStatus.PENDING or refund.request_id != request_id:
        return
    refund.paypal_refund_id = refund_id
    if result in {"COMPLETED", "CAPTURE_FULLY_REFUNDED"}:
        await complete_refund(database, booking, context.adapters.clock.now())
    elif result in {"PENDING", "PENDING_CAPTURE"}:
        await database.commit()
        raise RetryLaterError(f"refund of booking_id={booking.id} is {result}")
    else:
        fail_refund(refund, result)
