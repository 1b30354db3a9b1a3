"""Lets the packages that import `bookings` follow the changes to confirmed bookings."""

from collections.abc import Awaitable, Callable, Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.bookings.models import Booking

BookingListener = Callable[[AsyncSession, Sequence[Booking]], Awaitable[None]]

BOOKING_LISTENERS: list[BookingListener] = []


def register_booking_listener(listener: BookingListener) -> BookingListener:
    """Have `listener` called in the transaction that confirms, moves or cancels a booking."""
    BOOKING_LISTENERS.append(listener)
    return listener


async def announce_booking_change(database: AsyncSession, *bookings: Booking) -> None:
    for listener in BOOKING_LISTENERS:
        await listener(database, bookings)
