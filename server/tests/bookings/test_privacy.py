from datetime import timedelta

import pytest
from sqlalchemy import select

from puddlehop.bookings.models import Booking, Payment
from tests.bookings.steps import (
    cancel_booking,
    create_paid_booking,
    get_booking,
    get_transaction_counts,
)

ERASED = ([], None, "")


@pytest.fixture
async def booking(family, session, factory):
    child = await factory.create_child(family.user_id, nickname="Zelda")
    details = {"childIds": [str(child.id)], "phone": "312 555 0100", "note": "Peanut allergy"}
    return await create_paid_booking(family, session, **details)


async def get_stored_details(database):
    query = select(Booking.children, Booking.phone, Booking.note)
    return tuple((await database.execute(query)).one())


async def test_cancellation_erases_the_details(family, booking, database):
    await cancel_booking(family, booking)

    assert await get_stored_details(database) == ERASED


async def test_details_are_erased_thirty_days_after_the_session(
    booking, session, clock, advance_time, database
):
    await advance_time(session.ends_at + timedelta(days=29) - clock.now())
    details_before = await get_stored_details(database)

    await advance_time(timedelta(days=1))

    assert details_before != ERASED
    assert await get_stored_details(database) == ERASED


async def test_deletion_preview_counts_the_affected_bookings(family, provider, booking):
    family_preview = (await family.get("/me/deletion-preview")).json()
    provider_preview = (await provider.get("/me/deletion-preview")).json()

    assert (family_preview["upcomingBookingCount"], family_preview["customerBookingCount"]) == (
        1,
        0,
    )
    assert provider_preview["customerBookingCount"] == 1


async def test_account_deletion_refunds_a_future_booking(
    family, client, session, booking, get_booked_count
):
    await family.delete("/me")

    assert await get_transaction_counts(client, booking) == (1, 1)
    assert await get_booked_count(session) == 0


async def test_account_deletion_keeps_a_past_payment_without_the_details(
    family, session, booking, clock, database
):
    clock.advance_to(session.ends_at)

    await family.delete("/me")

    query = select(Booking.user_id, Booking.status, Payment.status).join(Booking.payment)
    assert (await database.execute(query)).one() == (None, "confirmed", "captured")
    assert await get_stored_details(database) == ERASED


async def test_provider_deletion_refunds_its_families(family, provider, booking):
    await provider.delete("/me")

    booking = await get_booking(family, booking)
    assert (booking["status"], booking["cancellationReason"]) == ("refunded", "provider")


async def test_provider_cancellation_names_no_other_family(
    family, provider, create_user_client, session, booking, sent_emails
):
    other_family = await create_user_client(display_name="Ben Okafor")
    await create_paid_booking(other_family, session)

    await provider.delete("/me")

    emails = [email for email in sent_emails if email.to == other_family.user.email]
    private_values = ["Zelda", family.user.display_name, family.user.email, booking["id"]]
    assert len(emails) == 3
    assert [value for value in private_values if value in repr(emails)] == []
