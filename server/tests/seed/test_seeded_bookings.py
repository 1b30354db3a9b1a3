import pytest
from sqlalchemy import func, select

from dev.fakes.paypal.restore import restore_orders
from dev.seed import seed_database
from dev.seed.accounts import NORA_EMAIL, get_seed_user
from puddlehop.activities.models import ActivitySession
from puddlehop.bookings.enums import ACTIVE_STATUSES
from puddlehop.bookings.models import Booking
from tests.bookings.steps import cancel_booking, get_booking


@pytest.fixture
async def nora(factory, create_user_client):
    await seed_database(factory)
    return await create_user_client(await get_seed_user(factory, NORA_EMAIL))


async def list_bookings(client, period):
    return (await client.get("/bookings", params={"period": period})).json()["items"]


async def test_booked_counts_match_the_bookings(nora, database):
    seat_count = select(func.coalesce(func.sum(Booking.qty), 0)).where(
        Booking.session_id == ActivitySession.id, Booking.status.in_(ACTIVE_STATUSES)
    )

    mismatches = await database.scalars(
        select(ActivitySession.id).where(ActivitySession.booked != seat_count.scalar_subquery())
    )

    assert mismatches.all() == []


async def test_nora_has_upcoming_past_and_refunded_bookings(nora):
    upcoming_statuses = {each["status"] for each in await list_bookings(nora, "upcoming")}

    assert upcoming_statuses == {"confirmed", "refunded"}
    assert await list_bookings(nora, "past")


async def test_seeded_payment_can_be_refunded(nora, database, fakes):
    await restore_orders(database, fakes.paypal)
    bookings = await list_bookings(nora, "upcoming")
    booking = next(each for each in bookings if each["isCancellable"] and each["totalCents"])

    await cancel_booking(nora, booking)

    assert (await get_booking(nora, booking))["status"] == "refunded"
