import asyncio
from datetime import timedelta

import pytest

from tests.bookings import steps
from tests.bookings.steps import get_error, request_move


@pytest.fixture
async def target(factory, session):
    starts_at = session.starts_at + timedelta(days=7)
    return await factory.create_session(session.activity_id, capacity=2, starts_at=starts_at)


@pytest.fixture
async def booking(family, session):
    return await steps.create_paid_booking(family, session, note="No nuts")


async def test_move_transfers_the_seats_without_a_payment(
    family, booking, session, target, get_booked_count
):
    moved = (await request_move(family, booking, target)).json()

    assert moved == await steps.get_booking(family, booking)
    assert (moved["sessionId"], moved["status"]) == (str(target.id), "confirmed")
    assert (await get_booked_count(session), await get_booked_count(target)) == (0, 1)
    assert await steps.get_transaction_counts(family, moved) == (1, 0)


async def test_repeated_move_takes_effect_once(family, booking, target, get_booked_count):
    responses = await asyncio.gather(*(request_move(family, booking, target) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3
    assert await get_booked_count(target) == 1


async def test_family_is_told_both_times(family, booking, target, sent_pushes):
    await request_move(family, booking, target)

    (push,) = sent_pushes
    assert "1 ticket for Wed, Jan 20" in push.body
    assert "It was on Wed, Jan 13" in push.body


async def test_reminder_follows_the_move(family, booking, target, sent_pushes, clock, advance_time):
    await request_move(family, booking, target)
    sent_pushes.clear()

    await advance_time(timedelta(hours=36))
    await advance_time(target.starts_at - timedelta(days=1) - clock.now())

    (push,) = sent_pushes
    assert push.body.startswith("1 ticket for Wed, Jan 20")


async def test_move_to_a_full_session_keeps_the_seats(
    family, other_family, booking, session, target, get_booked_count
):
    await steps.create_booking(other_family, target, qty=2)

    response = await request_move(family, booking, target)

    assert get_error(response) == (409, "session_full")
    assert await steps.get_booking(family, booking) == booking
    assert await get_booked_count(session) == 1


async def test_vacated_seats_go_to_the_waitlist(family, other_family, booking, session, target):
    await steps.join_waitlist(other_family, session, qty=2)

    await request_move(family, booking, target)

    assert len(await steps.list_offers(other_family)) == 1


async def test_opposite_moves_do_not_deadlock(family, other_family, booking, session, target):
    other_booking = await steps.create_paid_booking(other_family, target)

    responses = []
    for first, second in [(target, session), (session, target)] * 5:
        responses += await asyncio.gather(
            request_move(family, booking, first), request_move(other_family, other_booking, second)
        )

    assert {response.status_code for response in responses} == {200}


async def test_moved_booking_is_refunded_in_full(family, booking, target, get_booked_count):
    await request_move(family, booking, target)

    await steps.cancel_booking(family, booking)

    assert await steps.get_transaction_counts(family, booking) == (1, 1)
    assert await get_booked_count(target) == 0


async def test_hold_cannot_be_moved(family, session, target):
    hold = await steps.create_booking(family, session)

    response = await request_move(family, hold, target)

    assert get_error(response) == (409, "booking_not_movable")


async def test_booking_cannot_leave_a_started_session(family, booking, session, target, clock):
    clock.advance(session.starts_at - clock.now())

    response = await request_move(family, booking, target)

    assert get_error(response) == (409, "booking_not_movable")


async def test_booking_cannot_move_to_a_cancelled_session(family, provider, booking, target):
    await provider.post(f"/sessions/{target.id}/cancel", json={"reason": "Rain"})

    response = await request_move(family, booking, target)

    assert get_error(response) == (409, "session_not_bookable")


async def test_booking_cannot_move_to_another_activity(family, booking, create_session):
    response = await request_move(family, booking, await create_session())

    assert response.json()["fields"].keys() == {"sessionId"}


async def test_booking_of_another_family_cannot_be_moved(other_family, booking, target):
    response = await request_move(other_family, booking, target)

    assert get_error(response) == (404, "booking_not_found")
