"""The state machine of a booking; docs/bookings.md draws it."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.bookings.enums import ACTIVE_STATUSES, BookingStatus
from puddlehop.bookings.models import Booking

PREVIOUS_STATUSES = {
    BookingStatus.CONFIRMED: (BookingStatus.PENDING,),
    BookingStatus.FAILED: (BookingStatus.PENDING,),
    BookingStatus.CANCELLED: ACTIVE_STATUSES,
    BookingStatus.REFUNDED: (BookingStatus.CANCELLED,),
}


async def change_status(
    database: AsyncSession, booking: Booking, status: BookingStatus, **columns: object
) -> bool:
    """Set `status` and `columns` if the stored status allows it, and return whether it did."""
    changed_id = await database.scalar(
        update(Booking)
        .where(Booking.id == booking.id, Booking.status.in_(PREVIOUS_STATUSES[status]))
        .values(status=status, **columns)
        .returning(Booking.id)
        .execution_options(synchronize_session="fetch")
    )
    return changed_id is not None
