"""FakePayPal keeps its orders in memory, so a development server rebuilds them when it starts."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.fakes.paypal.api import FakePayPal
from dev.fakes.paypal.orders import FakeOrder, Transaction
from puddlehop.bookings.enums import RefundStatus
from puddlehop.bookings.loading import BOOKINGS
from puddlehop.bookings.models import Booking, Payment
from puddlehop.bookings.orders import build_new_order
from puddlehop.bookings.return_page import RETURN_PAGE_PATH


async def restore_orders(database: AsyncSession, paypal: FakePayPal) -> None:
    for booking in await database.scalars(
        BOOKINGS.where(Booking.id.in_(select(Payment.booking_id)))
    ):
        if booking.payment and booking.payment.order_id:
            order = build_order(booking, booking.payment, booking.payment.order_id)
            paypal.orders[order.id] = order


def build_order(booking: Booking, payment: Payment, order_id: str) -> FakeOrder:
    new_order = build_new_order(booking, RETURN_PAGE_PATH)
    order = FakeOrder(
        id=order_id,
        currency=new_order.currency,
        value=new_order.value,
        custom_id=str(booking.id),
        description=new_order.description,
        return_url=new_order.return_url,
        cancel_url=new_order.cancel_url,
    )
    if payment.capture_id:
        order.status = "COMPLETED"
        order.capture = Transaction("COMPLETED", booking.created_at, payment.capture_id)
    refund = booking.refund
    if refund and refund.paypal_refund_id and refund.status is not RefundStatus.FAILED:
        transaction = Transaction("COMPLETED", refund.created_at, refund.paypal_refund_id)
        order.refunds[str(refund.request_id)] = transaction
    return order
