"""The refunds that PayPal refused, for the Editor Console. Mounted under /editor."""

from fastapi import APIRouter
from sqlalchemy import select, tuple_

from puddlehop.activities.models import Activity
from puddlehop.bookings.enums import RefundStatus
from puddlehop.bookings.models import Booking, Payment, Refund
from puddlehop.bookings.schemas import FailedRefund
from puddlehop.dependencies import Database
from puddlehop.pagination import PAGE_SIZE, Page, TimePosition, decode_cursor, split_page

FAILED_REFUNDS = (
    select(
        Refund.booking_id,
        Refund.failure_issue,
        Refund.created_at,
        Activity.title.label("activity_title"),
        Payment.capture_id,
        Payment.captured_value.label("value"),
        Payment.captured_currency.label("currency"),
    )
    .select_from(Booking)
    .join(Booking.refund)
    .join(Booking.payment)
    .join(Booking.activity)
    .where(Refund.status == RefundStatus.FAILED)
    .order_by(Refund.created_at, Refund.booking_id)
)

router = APIRouter()


@router.get("/failed-refunds")
async def list_failed_refunds(database: Database, cursor: str | None = None) -> Page[FailedRefund]:
    query = FAILED_REFUNDS.limit(PAGE_SIZE + 1)
    if cursor:
        position = decode_cursor(cursor, TimePosition)
        sort_key = tuple_(Refund.created_at, Refund.booking_id)
        query = query.where(sort_key > (position.time, position.id))
    rows, next_cursor = split_page(
        (await database.execute(query)).all(),
        lambda row: TimePosition(time=row.created_at, id=row.booking_id),
    )
    return Page(items=[FailedRefund.model_validate(row) for row in rows], next_cursor=next_cursor)
