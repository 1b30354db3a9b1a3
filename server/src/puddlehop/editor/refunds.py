"""Resolving the refunds that PayPal refused."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.audit.models import AuditAction, AuditTargetType
from puddlehop.audit.service import EditorContext, RequestEditorContext
from puddlehop.bookings import failed_refunds, refunds
from puddlehop.bookings.enums import RefundStatus
from puddlehop.bookings.loading import lock_booking
from puddlehop.bookings.models import Booking
from puddlehop.errors import ConflictError

router = APIRouter()
router.include_router(failed_refunds.router)


class RefundNotFailedError(ConflictError):
    code = "refund_not_failed"


async def claim_failed_refund(
    context: EditorContext, booking_id: UUID, action: AuditAction
) -> Booking:
    """Lock the booking of a failed refund, and record `action`."""
    booking = await lock_booking(context.database, booking_id)
    if booking.refund is None or booking.refund.status is not RefundStatus.FAILED:
        raise RefundNotFailedError(f"booking_id={booking_id} has no failed refund")
    context.record_action(
        action,
        AuditTargetType.REFUND,
        booking_id,
        title=booking.activity.title,
        affected_user_id=booking.user_id,
    )
    return booking


@router.post("/failed-refunds/{booking_id}/retry", status_code=HTTPStatus.NO_CONTENT)
async def retry_refund(booking_id: UUID, context: RequestEditorContext) -> None:
    """Ask PayPal again. The refund returns to the list if it is refused again."""
    await claim_failed_refund(context, booking_id, AuditAction.RETRY)
    await refunds.retry_refund(context.database, booking_id)


@router.post("/failed-refunds/{booking_id}/settle", status_code=HTTPStatus.NO_CONTENT)
async def settle_refund(booking_id: UUID, context: RequestEditorContext) -> None:
    """Record that the family was repaid by other means, and tell the family."""
    booking = await claim_failed_refund(context, booking_id, AuditAction.SETTLE)
    await refunds.complete_refund(context.database, booking, context.now)
