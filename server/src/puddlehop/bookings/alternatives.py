"""What a family could do in place of a booking that its provider cancelled."""

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.activities.cards import CardContext
from puddlehop.activities.fit import load_family
from puddlehop.bookings.loading import get_booking
from puddlehop.bookings.models import Booking
from puddlehop.bookings.notices import notify_cancellation
from puddlehop.bookings.payloads import BookingPayload
from puddlehop.jobs.definitions import JobContext, define_job
from puddlehop.matching.alternatives import find_alternatives
from puddlehop.matching.schemas import AlternativeParameters, PartyMatch


async def list_booking_alternatives(
    database: AsyncSession, booking: Booking, context: CardContext
) -> list[PartyMatch]:
    """`context.family` must be that of the booking's user: cancelling erases `booking.children`."""
    parameters = AlternativeParameters(qty=booking.qty)
    return await find_alternatives(
        database, booking.activity, booking.session.starts_at, parameters, context
    )


# A job, so that the searches hold no lock and see everything else that the provider withdrew.
@define_job("notify_provider_cancellation", BookingPayload)
async def provider_cancellation_job(context: JobContext, payload: BookingPayload) -> None:
    database = context.database
    booking = await get_booking(database, payload.booking_id)
    user = await database.get(User, booking.user_id) if booking.user_id else None
    if user is None:
        return
    card_context = CardContext(
        context.adapters.clock.now(), context.public_url, family=await load_family(database, user)
    )
    matches = await list_booking_alternatives(database, booking, card_context)
    notify_cancellation(database, booking, [match.activity.title for match in matches])
