"""The state machine of a booking; docs/bookings.md draws it."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.bookings.enums import ACTIVE_STATUSES, BookingStatus
from puddlehop.bookings.models import Booking
from puddlehop.bookings.writing import update_bookings

PREVIOUS_STATUSES = {
    BookingStatus.CONFIRMED: (BookingStatus.PENDING,),
    BookingStatus.FAILED: (BookingStatus.PENDING,),
    BookingStatus.CANCELLED: ACTIVE_STATUSES,
    BookingStatus.REFUNDED: (BookingStatus.CANCELLED,),
}


async def change_status(
    database: AsyncSession, bookings: Sequence[Booking], status: BookingStatus, **columns: object
) -> list[Booking]:
    """Set `status` and `columns` where the stored status allows it, and return those bookings."""
    previous_statuses = PREVIOUS_STATUSES[status]
    return await update_bookings(database, bookings, previous_statuses, status=status, **columns)
