"""Writing the rows of bookings and payments, at half the CPU time of an ORM flush."""

from collections.abc import Collection, Mapping, Sequence

from sqlalchemy import Insert, bindparam, insert, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import make_transient_to_detached
from sqlalchemy.orm.attributes import set_committed_value

from puddlehop.autocommit import execute_autocommit
from puddlehop.bookings.enums import BookingStatus
from puddlehop.bookings.models import BOOKING_TABLE, PAYMENT_TABLE, Booking, Payment

INSERT_BOOKING = insert(BOOKING_TABLE).returning(BOOKING_TABLE)
INSERT_PAYMENT = insert(PAYMENT_TABLE).returning(PAYMENT_TABLE)
# The parameters that are named after a column become the SET clause.
UPDATE_BOOKINGS = (
    update(BOOKING_TABLE)
    .where(BOOKING_TABLE.c.id.in_(bindparam("target_ids")))
    .where(BOOKING_TABLE.c.status.in_(bindparam("required_statuses")))
    .returning(BOOKING_TABLE.c.id)
)
UPDATE_PAYMENT = update(PAYMENT_TABLE).where(PAYMENT_TABLE.c.booking_id == bindparam("target_id"))


def set_committed_values(instance: object, columns: Mapping[str, object]) -> None:
    for name, value in columns.items():
        set_committed_value(instance, name, value)


async def insert_row(database: AsyncSession, statement: Insert, row: Booking | Payment) -> None:
    columns = {name: value for name, value in vars(row).items() if name in statement.table.c}
    stored_columns = (await database.execute(statement, columns)).mappings().one()
    set_committed_values(row, dict(stored_columns))
    make_transient_to_detached(row)


async def insert_booking(database: AsyncSession, booking: Booking) -> None:
    """Store a new booking and its payment, as `database.add` and a flush would."""
    await insert_row(database, INSERT_BOOKING, booking)
    if booking.payment:
        await insert_row(database, INSERT_PAYMENT, booking.payment)
    database.add(booking)


async def update_bookings(
    database: AsyncSession,
    bookings: Sequence[Booking],
    required_statuses: Collection[BookingStatus],
    **columns: object,
) -> list[Booking]:
    """Set `columns` where the stored status is among `required_statuses`; return those bookings."""
    target_ids = [booking.id for booking in bookings]
    conditions = {"target_ids": target_ids, "required_statuses": required_statuses}
    updated_ids = set((await database.execute(UPDATE_BOOKINGS, conditions | columns)).scalars())
    updated_bookings = [booking for booking in bookings if booking.id in updated_ids]
    for booking in updated_bookings:
        set_committed_values(booking, columns)
    return updated_bookings


async def update_payment(database: AsyncSession, payment: Payment, **columns: object) -> None:
    await database.execute(UPDATE_PAYMENT, {"target_id": payment.booking_id} | columns)
    set_committed_values(payment, columns)


async def commit_payment_update(
    database: AsyncSession, payment: Payment, **columns: object
) -> None:
    """Like `update_payment`, for a change that needs neither a lock nor a transaction."""
    await execute_autocommit(database, UPDATE_PAYMENT, {"target_id": payment.booking_id} | columns)
    set_committed_values(payment, columns)
