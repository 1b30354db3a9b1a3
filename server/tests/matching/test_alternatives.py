from uuid import uuid4

import pytest

from dev.factories import CHICAGO

SATURDAY_MORNING = "2027-01-16T10:00"


@pytest.fixture
async def full_session(create_class):
    return await create_class("Full", SATURDAY_MORNING, booked=10)


@pytest.fixture
async def cancelled_booking(family, provider, create_class, mia):
    session = await create_class(
        "Booked", SATURDAY_MORNING, provider_id=provider.provider_id, age_min_months=24
    )
    body = {"sessionId": str(session.id), "qty": 1, "childIds": [str(mia.id)]}
    booking = (await family.post("/bookings", json=body)).json()
    return (await family.post(f"/bookings/{booking['id']}/cancel")).json()


async def list_titles(client, path, **parameters):
    response = await client.get(f"{path}/alternatives", params=parameters)
    return [match["activity"]["title"] for match in response.json()["items"]]


async def test_offers_the_three_nearest(client, full_session, create_class):
    for number in range(5):
        await create_class(f"Class {number}", SATURDAY_MORNING, lat=CHICAGO.lat + number / 100)

    titles = await list_titles(client, f"/sessions/{full_session.id}")

    assert titles == ["Class 0", "Class 1", "Class 2"]


async def test_offers_starts_within_three_hours(client, full_session, create_class):
    await create_class("Lunchtime", "2027-01-16T13:00")
    await create_class("Afternoon", "2027-01-16T13:30")
    await create_class("Friday", "2027-01-15T10:00")

    assert await list_titles(client, f"/sessions/{full_session.id}") == ["Lunchtime"]


async def test_offers_a_drop_in_that_is_open_then(client, create_class, create_drop_in):
    session = await create_class("Full", "2027-01-18T10:00", booked=10)
    await create_drop_in("Museum")
    await create_drop_in("Evening", opens_at="15:00")

    assert await list_titles(client, f"/sessions/{session.id}") == ["Museum"]


async def test_leaves_out_the_same_activity(client, full_session, factory):
    await factory.create_session(full_session.activity_id, full_session.ends_at)

    assert await list_titles(client, f"/sessions/{full_session.id}") == []


async def test_needs_seats_for_the_quantity(client, full_session, create_class):
    await create_class("Two seats", SATURDAY_MORNING, booked=8)
    await create_class("Three seats", SATURDAY_MORNING, booked=7)

    assert await list_titles(client, f"/sessions/{full_session.id}", qty=3) == ["Three seats"]


@pytest.mark.parametrize(("ticket_unit", "qty"), [("child", 2), ("person", 3), ("family", 1)])
async def test_price_is_for_the_party_that_the_tickets_admit(
    family, mia, leo, create_class, ticket_unit, qty
):
    session = await create_class("Full", SATURDAY_MORNING, booked=10, ticket_unit=ticket_unit)
    await create_class("Clay", SATURDAY_MORNING, price_cents=1000, ticket_unit="child")

    response = await family.get(f"/sessions/{session.id}/alternatives", params={"qty": qty})

    assert [match["totalCents"] for match in response.json()["items"]] == [2000]


async def test_suits_the_chosen_children(family, mia, leo, full_session, create_class):
    await create_class("Babies", SATURDAY_MORNING, age_max_months=18)
    await create_class("Preschool", SATURDAY_MORNING, age_min_months=36)

    assert await list_titles(family, f"/sessions/{full_session.id}", childId=leo.id) == ["Babies"]


async def test_without_children_the_age_ranges_must_overlap(client, full_session, create_class):
    await create_class("Teens", SATURDAY_MORNING, age_min_months=156, age_max_months=215)
    await create_class("Babies", SATURDAY_MORNING, age_max_months=18)

    assert await list_titles(client, f"/sessions/{full_session.id}") == ["Babies"]


async def test_pregnancy_class_gets_other_pregnancy_classes(client, create_class):
    session = await create_class("Full", SATURDAY_MORNING, booked=10, participants=["pregnancy"])
    await create_class("Bump Yoga", SATURDAY_MORNING, participants=["pregnancy"])
    await create_class("Toddlers", SATURDAY_MORNING)

    assert await list_titles(client, f"/sessions/{session.id}") == ["Bump Yoga"]


async def test_cancelled_booking_gets_what_suits_the_children_that_it_suited(
    family, leo, cancelled_booking, create_class
):
    await create_class("Twos", SATURDAY_MORNING, age_min_months=24, age_max_months=35)
    await create_class("Preschool", SATURDAY_MORNING, age_min_months=36)

    assert await list_titles(family, f"/bookings/{cancelled_booking['id']}") == ["Preschool"]


async def test_booking_of_another_user_is_not_found(create_user_client, cancelled_booking):
    stranger = await create_user_client()

    response = await stranger.get(f"/bookings/{cancelled_booking['id']}/alternatives")

    assert response.status_code == 404


async def test_session_of_a_draft_is_not_found(client, create_class):
    session = await create_class("Draft", status="draft")

    assert (await client.get(f"/sessions/{session.id}/alternatives")).status_code == 404


async def test_unknown_session_is_not_found(client):
    assert (await client.get(f"/sessions/{uuid4()}/alternatives")).status_code == 404
