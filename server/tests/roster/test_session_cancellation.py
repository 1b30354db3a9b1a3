import asyncio
from datetime import timedelta

import pytest

from tests.bookings.steps import (
    add_fault,
    capture_booking,
    create_approved_booking,
    create_booking,
    create_paid_booking,
    get_booking,
    get_error,
    get_transaction_counts,
    request_booking,
)


async def cancel_session(provider, session, reason="The roof is leaking."):
    return await provider.post(f"/sessions/{session.id}/cancel", json={"reason": reason})


async def test_paid_booking_is_refunded_with_the_reason(provider, family, session):
    booking = await create_paid_booking(family, session)

    await cancel_session(provider, session)

    booking = await get_booking(family, booking)
    assert (booking["status"], booking["cancellationReason"]) == ("refunded", "provider")
    assert booking["cancellationMessage"] == "The roof is leaking."
    assert await get_transaction_counts(family, booking) == (1, 1)


async def test_sales_stop(provider, family, session):
    await cancel_session(provider, session)

    response = await request_booking(family, session)

    assert get_error(response) == (409, "session_not_bookable")


async def test_approved_hold_is_never_captured(provider, family, session):
    hold = await create_approved_booking(family, session)
    await cancel_session(provider, session)

    booking = await capture_booking(family, hold)

    assert booking["status"] == "cancelled"
    assert await get_transaction_counts(family, booking) == (0, 0)


async def test_unresolved_capture_is_refunded(provider, family, session, advance_time):
    hold = await create_approved_booking(family, session)
    await add_fault(family, "capture", "responseTimeout")
    await capture_booking(family, hold)

    await cancel_session(provider, session)
    await advance_time(timedelta(minutes=20))

    assert await get_transaction_counts(family, hold) == (1, 1)


async def test_capture_in_flight_is_refunded(provider, family, session, run_during, advance_time):
    hold = await create_approved_booking(family, session)
    run_during("capture", lambda: cancel_session(provider, session))

    await capture_booking(family, hold)
    await advance_time(timedelta(minutes=20))

    assert (await get_booking(family, hold))["status"] == "refunded"
    assert await get_transaction_counts(family, hold) == (1, 1)


async def test_no_concurrent_booking_survives(
    provider, create_user_client, create_session, get_booked_count
):
    session = await create_session(price_cents=0)
    families = [await create_user_client() for _ in range(8)]
    requests = [request_booking(family, session) for family in families]

    responses = await asyncio.gather(
        *requests[:4], cancel_session(provider, session), *requests[4:]
    )

    assert responses[4].status_code == 204
    assert await get_booked_count(session) == 0


async def test_repeat_notifies_nobody_again(provider, family, free_session, sent_emails):
    await create_booking(family, free_session)
    await cancel_session(provider, free_session)
    sent_emails.clear()

    response = await cancel_session(provider, free_session)

    assert (response.status_code, sent_emails) == (204, [])


async def test_started_session_cannot_be_cancelled(provider, session, clock):
    clock.advance(timedelta(days=2))

    response = await cancel_session(provider, session)

    assert get_error(response) == (409, "session_started")


@pytest.mark.parametrize("reason", ["  ", "x" * 501])
async def test_reason_must_have_1_to_500_characters(provider, session, reason):
    response = await cancel_session(provider, session, reason)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["reason"])


async def test_nothing_that_a_family_receives_names_another(
    provider, family, create_user_client, factory, session, sent_emails, sent_pushes
):
    other_family = await create_user_client(display_name="Amara Diallo", email="amara@example.com")
    child = await factory.create_child(other_family.user_id, nickname="Sira")
    await create_paid_booking(other_family, session, childIds=[str(child.id)])
    booking = await create_paid_booking(family, session)

    await cancel_session(provider, session)

    emails = [email for email in sent_emails if email.to == family.user.email]
    received_text = str([emails, sent_pushes, await get_booking(family, booking)]).lower()
    assert any("The roof is leaking." in email.body for email in emails)
    assert [name for name in ("amara", "diallo", "sira") if name in received_text] == []
