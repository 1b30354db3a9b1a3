import asyncio
from datetime import datetime, timedelta

import pytest

from puddlehop.bookings.transitions import cancel_own_booking
from puddlehop.waitlists import entries
from tests.bookings import steps
from tests.bookings.steps import get_error, join_waitlist, list_offers
from tests.publishing.test_races import commit_once_blocking


@pytest.fixture
async def offer(family, other_family, session, blocking_booking):
    await join_waitlist(family, session, qty=2)
    await steps.cancel_booking(other_family, blocking_booking)
    return (await list_offers(family))[0]


@pytest.fixture
async def free_offer(family, other_family, free_session):
    booking = await steps.create_booking(other_family, free_session, qty=2)
    await join_waitlist(family, free_session)
    await steps.cancel_booking(other_family, booking)
    return (await list_offers(family))[0]


@pytest.fixture
def free_seats_without_jobs(database, clock, other_family, blocking_booking):
    async def free_seats_without_jobs():
        await cancel_own_booking(
            database, other_family.user_id, blocking_booking["id"], clock.now()
        )
        await database.commit()

    return free_seats_without_jobs


async def test_offer_holds_the_seats_for_two_hours_without_an_order(
    offer, family, session, get_booked_count
):
    assert (offer["status"], offer["qty"], offer["holdSecondsLeft"]) == ("pending", 2, 7200)
    assert offer["paymentOrderId"] is None
    assert await get_booked_count(session) == 2
    assert await steps.list_waitlist_entries(family) == []


async def test_offer_is_announced_with_its_price_and_deadline(sent_pushes, offer):
    (push,) = sent_pushes

    assert push.data == {"path": f"/links/bookings/{offer['id']}"}
    assert "Pay $24.00 by 11:00 AM" in push.body


@pytest.mark.usefixtures("offer")
async def test_open_offer_is_not_a_payment_to_resume(family):
    overview = (await family.get("/me/booking-overview")).json()

    assert overview["pendingBookings"] == []


async def test_offer_ends_when_the_session_starts(
    family, other_family, session, blocking_booking, clock
):
    await join_waitlist(family, session)
    clock.advance(session.starts_at - clock.now() - timedelta(minutes=30))

    await steps.cancel_booking(other_family, blocking_booking)

    (offer,) = await list_offers(family)
    assert datetime.fromisoformat(offer["holdExpiresAt"]) == session.starts_at


async def test_paid_offer_can_be_paid_after_the_usual_hold_has_passed(family, offer, advance_time):
    await advance_time(timedelta(minutes=119))

    accepted = (await steps.request_acceptance(family, offer, note="No nuts")).json()
    await steps.approve_payment(family, accepted)
    booking = await steps.capture_booking(family, accepted)

    assert (booking["status"], booking["note"]) == ("confirmed", "No nuts")
    assert await steps.get_transaction_counts(family, booking) == (1, 0)


async def test_free_offer_is_confirmed_only_by_accepting(family, free_offer):
    captured = await steps.capture_booking(family, free_offer)
    accepted = (await steps.request_acceptance(family, free_offer)).json()

    assert (captured["status"], accepted["status"]) == ("pending", "confirmed")


async def test_repeated_acceptance_returns_the_same_order(family, offer):
    responses = [await steps.request_acceptance(family, offer) for _ in range(2)]

    assert responses[0].json()["approvalUrl"] is not None
    assert responses[0].json() == responses[1].json()


async def test_expired_offer_cannot_be_accepted(family, free_offer, clock):
    clock.advance(timedelta(hours=2))

    response = await steps.request_acceptance(family, free_offer)

    assert get_error(response) == (409, "offer_closed")


async def test_offer_of_another_family_cannot_be_accepted(other_family, free_offer):
    response = await steps.request_acceptance(other_family, free_offer)

    assert get_error(response) == (404, "booking_not_found")


async def test_declined_offer_passes_to_the_next_family(family, other_family, session, offer):
    await join_waitlist(other_family, session)

    await steps.cancel_booking(family, offer)

    assert len(await list_offers(other_family)) == 1


@pytest.mark.usefixtures("offer")
async def test_expired_offer_passes_to_the_next_family(family, other_family, session, advance_time):
    await join_waitlist(other_family, session)

    await advance_time(timedelta(hours=2))

    assert (len(await list_offers(family)), len(await list_offers(other_family))) == (0, 1)


@pytest.mark.usefixtures("offer")
async def test_offer_of_a_deleted_account_passes_on(family, other_family, session):
    await join_waitlist(other_family, session)

    await family.delete("/me")

    assert len(await list_offers(other_family)) == 1


@pytest.mark.usefixtures("blocking_booking")
async def test_added_seats_go_in_order_to_the_requests_that_fit(
    create_user_client, provider, session
):
    families = [await create_user_client() for _ in range(4)]
    for family, qty in zip(families, [2, 2, 1, 1], strict=True):
        await join_waitlist(family, session, qty)

    await provider.patch(f"/sessions/{session.id}", json={"capacity": 5})

    assert [len(await list_offers(family)) for family in families] == [1, 0, 1, 0]


@pytest.mark.usefixtures("blocking_booking")
async def test_seats_that_no_waiting_request_fits_can_be_booked(
    family, other_family, provider, session
):
    await join_waitlist(family, session, qty=2)
    await provider.patch(f"/sessions/{session.id}", json={"capacity": 3})

    response = await steps.request_booking(other_family, session)

    assert response.status_code == 201


async def test_freed_seats_are_kept_until_the_offer_is_made(
    family, other_family, session, free_seats_without_jobs
):
    await join_waitlist(family, session, qty=2)
    await free_seats_without_jobs()

    quote = (await other_family.get(f"/sessions/{session.id}/quote")).json()
    response = await steps.request_booking(other_family, session)

    assert quote["options"] == []
    assert get_error(response) == (409, "session_full")


async def test_concurrent_offer_jobs_make_one_offer(
    family, session, free_seats_without_jobs, create_user_client, job_runner
):
    later_family = await create_user_client()
    await join_waitlist(family, session)
    await free_seats_without_jobs()

    await asyncio.gather(
        job_runner.run_due_jobs(), steps.request_waitlist_entry(later_family, session)
    )

    assert len(await list_offers(family)) == 1


async def test_hold_cannot_be_replaced_while_a_waiting_request_fits(family, other_family, session):
    hold = await steps.create_booking(other_family, session, qty=2)
    await join_waitlist(family, session)

    response = await steps.request_booking(other_family, session, qty=2)

    assert get_error(response) == (409, "session_full")
    assert (await steps.get_booking(other_family, hold))["status"] == "pending"


async def test_replacement_sees_a_concurrent_entry(family, other_family, session, database, clock):
    await steps.create_booking(other_family, session, qty=2)
    await entries.join_waitlist(database, family.user_id, session.id, 1, clock.now())

    response = await commit_once_blocking(database, steps.request_booking(other_family, session))

    assert get_error(response) == (409, "session_full")


async def test_cancellation_sees_a_concurrent_entry(
    family, other_family, session, blocking_booking, database, clock
):
    await entries.join_waitlist(database, family.user_id, session.id, 1, clock.now())

    await commit_once_blocking(database, steps.cancel_booking(other_family, blocking_booking))

    assert len(await list_offers(family)) == 1


async def test_booking_that_waits_for_a_cancellation_yields_to_the_waitlist(
    family, other_family, session, blocking_booking, provider, create_user_client, database, clock
):
    later_family = await create_user_client()
    await provider.patch(f"/sessions/{session.id}", json={"capacity": 3})
    await join_waitlist(family, session, qty=2)
    await cancel_own_booking(database, other_family.user_id, blocking_booking["id"], clock.now())

    response = await commit_once_blocking(database, steps.request_booking(later_family, session))

    assert get_error(response) == (409, "session_full")
