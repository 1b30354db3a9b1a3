from datetime import timedelta

import pytest

from tests.bookings.steps import (
    create_approved_booking,
    create_booking,
    create_paid_booking,
    get_booking,
)


async def list_ids(client, **params):
    return [each["id"] for each in (await client.get("/bookings", params=params)).json()["items"]]


async def test_booking_holds_what_the_app_shows_offline(family, session, factory):
    child = await factory.create_child(family.user_id)
    details = {"childIds": [str(child.id)], "phone": " 312  555 0100", "note": "Peanut allergy "}

    booking = await get_booking(family, await create_paid_booking(family, session, **details))

    assert booking["activity"]["address"] == "1150 W Fullerton Ave, Chicago"
    assert booking["provider"]["name"] == "Little Acorns"
    assert booking["startsAt"] == booking["cancellableUntil"] == "2027-01-13T09:00:00-06:00"
    assert [each["nickname"] for each in booking["children"]] == ["Mia"]
    assert (booking["phone"], booking["note"]) == ("312 555 0100", "Peanut allergy")


@pytest.mark.parametrize("route", ["GET ", "POST /capture", "POST /cancel"])
async def test_booking_is_hidden_even_from_its_provider(family, provider, session, route):
    booking = await create_approved_booking(family, session)
    method, suffix = route.split(" ")

    response = await provider.request(method, f"/bookings/{booking['id']}{suffix}")

    assert response.status_code == 404
    assert await get_booking(family, booking) == booking


async def test_list_has_only_the_callers_bookings(family, provider, session):
    await create_booking(family, session)

    assert await list_ids(provider) == []


async def test_booking_is_past_once_its_session_ends(family, free_session, clock):
    booking = await create_booking(family, free_session)

    clock.advance_to(free_session.ends_at)

    assert await list_ids(family, period="upcoming") == []
    assert await list_ids(family, period="past") == [booking["id"]]


async def test_replaced_hold_is_not_listed(family, session):
    await create_booking(family, session)

    hold = await create_booking(family, session)

    assert await list_ids(family, period="upcoming") == [hold["id"]]


@pytest.mark.parametrize(("period", "elapsed_days"), [("upcoming", 0), ("past", 10)])
async def test_pages_list_each_booking_once_nearest_first(
    family, create_session, clock, period, elapsed_days
):
    sessions = [
        await create_session(0, starts_at=clock.now() + timedelta(days)) for days in (2, 1, 3)
    ]
    for session in sessions * 7:
        await create_booking(family, session)
    clock.advance(timedelta(days=elapsed_days))

    first_page = (await family.get("/bookings", params={"period": period})).json()
    params = {"period": period, "cursor": first_page["nextCursor"]}
    items = first_page["items"] + (await family.get("/bookings", params=params)).json()["items"]

    start_times = [item["startsAt"] for item in items]
    assert len({item["id"] for item in items}) == len(items) == 21
    assert start_times == sorted(start_times, reverse=period == "past")


@pytest.mark.parametrize(
    ("path", "expected_count"), [("/bookings", 2), ("/me/booking-overview", 3)]
)
async def test_query_count_is_constant(
    family, create_session, executed_statements, path, expected_count
):
    for _ in range(3):
        await create_booking(family, await create_session())
    executed_statements.clear()

    await family.get(path)

    assert len(executed_statements) == expected_count


async def test_overview_has_the_next_booking_and_the_payment_to_resume(
    family, create_session, clock
):
    sessions = [await create_session(starts_at=clock.now() + timedelta(days)) for days in (1, 2, 3)]
    hold = await create_booking(family, sessions[0])
    await create_paid_booking(family, sessions[2])
    next_booking = await create_paid_booking(family, sessions[1])

    overview = (await family.get("/me/booking-overview")).json()

    assert overview == {
        "nextBooking": next_booking,
        "pendingBookings": [hold],
        "openOffers": [],
        "upcomingCount": 3,
    }


async def test_quote_counts_the_callers_own_hold_as_available(family, provider, create_session):
    session = await create_session(capacity=3)
    await create_booking(provider, session)
    await create_booking(family, session, qty=2)

    quote = (await family.get(f"/sessions/{session.id}/quote")).json()

    assert quote["options"] == [{"qty": 1, "totalCents": 1200}, {"qty": 2, "totalCents": 2400}]
