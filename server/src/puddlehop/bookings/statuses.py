"""The state machine of a booking; docs/bookings.md draws it."""

from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from puddlehop.bookings.enums import ACTIVE_STATUSES, BookingStatus
from puddlehop.bookings.models import Booking

PREVIOUS_STATUSES = {
    BookingStatus.CONFIRMED: (BookingStatus.PENDING,),
    BookingStatus.FAILED: (BookingStatus.PENDING,),
    BookingStatus.CANCELLED: ACTIVE_STATUSES,
    BookingStatus.REFUNDED: (BookingStatus.CANCELLED,),
}
# The parameters that are named after a column become its SET clause.
UPDATE_BOOKING = (
    update(Booking)
    .where(
        Booking.id == bindparam("booking_id"), Booking.status.in_(bindparam("previous_statuses"))
    )
    .returning(Booking.id)
    .execution_options(dml_strategy="core_only")
)


async def change_status(
    database: AsyncSession, booking: Booking, status: BookingStatus, **columns: object
) -> bool:
    """Set `status` and `columns` if the stored status allows it, and return whether it did."""
    columns["status"] = status
    conditions = {"booking_id": booking.id, "previous_statuses": PREVIOUS_STATUSES[status]}
    if await database.scalar(UPDATE_BOOKING, conditions | columns) is None:
        return False
    for name, value in columns.items():
        set_committed_value(booking, name, value)
    return True
