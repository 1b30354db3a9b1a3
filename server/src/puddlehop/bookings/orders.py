"""Creating the PayPal order of a hold."""

from datetime import datetime
from urllib.parse import urlencode

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.prices import format_paypal_amount
from puddlehop.adapters.paypal.client import NewOrder, PayPalClient, PayPalError
from puddlehop.bookings.models import Booking
from puddlehop.bookings.notices import describe_tickets
from puddlehop.bookings.return_page import PaymentResult
from puddlehop.bookings.writing import commit_payment_update


def build_return_url(page_url: str, booking: Booking, result: PaymentResult) -> str:
    separator = "&" if "?" in page_url else "?"
    return page_url + separator + urlencode({"bookingId": booking.id, "payment": result})


def build_new_order(booking: Booking, return_page_url: str) -> NewOrder:
    return NewOrder(
        booking_id=booking.id,
        description=f"{booking.activity.title} · {describe_tickets(booking)}",
        currency=booking.currency,
        value=format_paypal_amount(booking.total_cents, booking.currency),
        return_url=build_return_url(return_page_url, booking, PaymentResult.APPROVED),
        cancel_url=build_return_url(return_page_url, booking, PaymentResult.CANCELLED),
    )


async def create_order_if_missing(
    database: AsyncSession, client: PayPalClient, booking: Booking, page_url: str, now: datetime
) -> None:
    """Commit, and create the order. After a PayPalError the hold stays, and a repeat is safe."""
    payment = booking.payment
    if payment is None or payment.order_id or not booking.has_valid_hold(now):
        return
    await database.commit()
    order = await client.create_order(build_new_order(booking, page_url), payment.order_request_id)
    if order.approval_url is None:
        raise PayPalError(f"order_id={order.id} has no approval link")
    # This needs no lock: concurrent requests share `order_request_id`, and so get the same order.
    await commit_payment_update(
        database, payment, order_id=order.id, approval_url=order.approval_url
    )
