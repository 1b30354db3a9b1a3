from datetime import timedelta
from uuid import uuid4

import pytest

from puddlehop.activities.enums import ActivityStatus
from tests.bookings.steps import (
    add_fault,
    approve_payment,
    cancel_booking,
    capture_booking,
    create_booking,
    create_paid_booking,
    get_booking,
    get_error,
    get_transaction_counts,
    request_booking,
)


async def test_hold_takes_seats_for_fifteen_minutes(family, session, get_booked_count):
    booking = await create_booking(family, session, qty=2)

    assert (booking["status"], booking["totalCents"]) == ("pending", 2400)
    assert (booking["holdExpiresAt"], booking["holdSecondsLeft"]) == ("2027-01-11T15:15:00Z", 900)
    assert await get_booked_count(session) == 2


async def test_approved_payment_confirms_and_fills_the_session(family, session, get_booked_count):
    booking = await create_paid_booking(family, session, qty=2)

    assert (booking["status"], booking["paymentProgress"]) == ("confirmed", "paid")
    assert await get_transaction_counts(family, booking) == (1, 0)
    assert await get_booked_count(session) == session.capacity


async def test_free_booking_is_confirmed_without_paypal(family, free_session, paypal):
    booking = await create_booking(family, free_session)

    assert (booking["status"], booking["paymentProgress"]) == ("confirmed", "notRequired")
    assert paypal.request_count == 0


@pytest.mark.parametrize(
    ("currency", "price_cents", "expected_value"),
    [("USD", 1205, "24.10"), ("JPY", 1500, "3000"), ("HUF", 250_000, "5000")],
)
async def test_order_states_the_total_in_major_units(
    family, create_session, paypal, currency, price_cents, expected_value
):
    session = await create_session(price_cents, currency)

    booking = await create_paid_booking(family, session, qty=2)

    order = paypal.orders[booking["paymentOrderId"]]
    assert (order.currency, order.value) == (currency, expected_value)
    assert booking["status"] == "confirmed"


async def test_price_is_fixed_when_the_booking_is_created(family, provider, session):
    booking = await create_booking(family, session)
    await provider.patch(f"/activities/{session.activity_id}", json={"priceCents": 9900})

    await approve_payment(family, booking)
    booking = await capture_booking(family, booking)

    assert (booking["status"], booking["totalCents"]) == ("confirmed", 1200)


async def test_total_other_than_the_expected_one_is_refused(family, session):
    response = await request_booking(family, session, expectedTotalCents=1000)

    assert get_error(response) == (409, "price_changed")


async def test_more_seats_than_remain_are_refused(family, session, paypal):
    response = await request_booking(family, session, qty=3)

    assert get_error(response) == (409, "session_full")
    assert (await family.get("/bookings")).json()["items"] == []
    assert paypal.request_count == 0


@pytest.mark.parametrize(
    "fields",
    [{"qty": 0}, {"qty": 11}, {"qty": 1.5}, {"note": "x" * 1001}, {"note": "\0"}, {"phone": "no"}],
)
async def test_invalid_field_is_named(family, session, fields):
    response = await request_booking(family, session, **fields)

    assert (response.status_code, response.json()["fields"].keys()) == (422, fields.keys())


async def test_unknown_session_is_not_found(family):
    response = await family.post("/bookings", json={"sessionId": str(uuid4()), "qty": 1})

    assert response.status_code == 404


async def test_started_session_refuses_bookings(family, session, clock):
    clock.advance_to(session.starts_at)

    assert get_error(await request_booking(family, session)) == (409, "session_not_bookable")


async def test_cancelled_session_refuses_bookings(family, create_session, clock):
    session = await create_session(cancelled_at=clock.now())

    assert get_error(await request_booking(family, session)) == (409, "session_not_bookable")


async def test_unpublished_activity_refuses_bookings(family, factory, provider):
    activity = await factory.create_activity(
        provider_id=provider.provider_id, status=ActivityStatus.DRAFT
    )

    response = await request_booking(family, await factory.create_session(activity.id))

    assert get_error(response) == (409, "activity_not_bookable")


async def test_ownerless_provider_refuses_bookings(family, factory):
    activity = await factory.create_activity()

    response = await request_booking(family, await factory.create_session(activity.id))

    assert get_error(response) == (409, "activity_not_bookable")


async def test_hold_ends_when_the_session_starts(family, session, clock):
    clock.advance_to(session.starts_at - timedelta(minutes=5))

    booking = await create_booking(family, session)

    assert booking["holdSecondsLeft"] == 300


async def test_child_of_another_user_is_refused(family, session, factory):
    child = await factory.create_child((await factory.create_user()).id)

    response = await request_booking(family, session, childIds=[str(child.id)])

    assert (response.status_code, list(response.json()["fields"])) == (422, ["childIds"])


@pytest.mark.parametrize("price_cents", [0, 1200])
async def test_repeated_request_returns_the_first_booking(
    family, create_session, get_booked_count, price_cents
):
    session, request_id = await create_session(price_cents), str(uuid4())
    first_booking = await create_booking(family, session, clientRequestId=request_id)

    second_booking = await create_booking(family, session, clientRequestId=request_id)

    assert second_booking == first_booking
    assert await get_booked_count(session) == 1


async def test_request_id_of_another_user_books_anew(family, create_user_client, session):
    request_id = str(uuid4())
    booking = await create_booking(family, session, clientRequestId=request_id)

    other = await create_booking(await create_user_client(), session, clientRequestId=request_id)

    assert other["id"] != booking["id"]


async def test_new_hold_replaces_the_unpaid_one(family, session, get_booked_count):
    first_hold = await create_booking(family, session, qty=2)

    await create_booking(family, session, qty=1)

    assert (await get_booking(family, first_hold))["failureReason"] == "replaced"
    assert await get_booked_count(session) == 1


async def test_refused_replacement_keeps_the_first_hold(family, session):
    first_hold = await create_booking(family, session)

    await request_booking(family, session, qty=3)

    assert (await get_booking(family, first_hold))["status"] == "pending"


async def test_hold_with_an_unresolved_capture_is_not_replaced(family, session):
    await add_fault(family, "capture", "responseTimeout")
    await create_paid_booking(family, session)

    response = await request_booking(family, session)

    assert get_error(response) == (409, "payment_in_progress")


async def test_fourth_unpaid_hold_is_refused(family, create_session):
    for _ in range(3):
        await create_booking(family, await create_session())

    response = await request_booking(family, await create_session())

    assert get_error(response) == (409, "too_many_holds")


async def test_cancelled_hold_does_not_count_towards_the_limit(family, create_session):
    holds = [await create_booking(family, await create_session()) for _ in range(3)]
    await cancel_booking(family, holds[0])

    response = await request_booking(family, await create_session())

    assert response.status_code == 201


@pytest.mark.parametrize("fault", ["serverError", "responseTimeout"])
async def test_repeat_after_a_failed_order_creation_makes_one_order(family, session, paypal, fault):
    request_id = str(uuid4())
    await add_fault(family, "create", fault)
    response = await request_booking(family, session, clientRequestId=request_id)

    booking = await create_booking(family, session, clientRequestId=request_id)

    assert get_error(response) == (503, "payment_unavailable")
    assert list(paypal.orders) == [booking["paymentOrderId"]]


async def test_capture_creates_a_missing_order(family, session):
    await add_fault(family, "create", "serverError")
    await request_booking(family, session)
    (hold,) = (await family.get("/me/booking-overview")).json()["pendingBookings"]

    booking = await capture_booking(family, hold)

    assert booking["approvalUrl"].endswith(booking["paymentOrderId"])


async def test_hold_without_an_order_expires(family, session, advance_time, get_booked_count):
    await add_fault(family, "create", "declined")
    await request_booking(family, session)

    await advance_time(timedelta(minutes=15))

    assert await get_booked_count(session) == 0
