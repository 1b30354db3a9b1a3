from datetime import timedelta

import pytest

from dev.factories import CHICAGO
from tests.bookings.steps import cancel_booking, create_booking

NEW_TIMES = {"startTime": "14:00", "endTime": "15:30"}
NEW_ADDRESS = {"address": "12 Oak St, Chicago, IL"}


@pytest.fixture
async def booking(family, free_session, sent_emails):
    booking = await create_booking(family, free_session)
    sent_emails.clear()
    return booking


async def test_new_time_is_sent_in_venue_time(provider, free_session, booking, sent_emails):
    await provider.patch(f"/sessions/{free_session.id}", json=NEW_TIMES | {"date": "2027-01-14"})

    [email] = sent_emails
    assert "Your Jan 13 session is now on Thu, Jan 14 at 2:00 PM, until 3:30 PM." in email.body


async def test_new_time_is_pushed(provider, free_session, booking, sent_pushes):
    await provider.patch(f"/sessions/{free_session.id}", json=NEW_TIMES)

    assert [push.title for push in sent_pushes] == ["New time: Stay and Play"]


async def test_new_time_zone_is_a_new_time(provider, free_session, booking, sent_emails):
    path = f"/activities/{free_session.activity_id}"

    await provider.patch(path, json={"timeZone": "America/New_York"})

    assert [email.subject for email in sent_emails] == ["New time: Stay and Play"]


async def test_new_capacity_sends_nothing(provider, free_session, booking, sent_emails):
    response = await provider.patch(f"/sessions/{free_session.id}", json={"capacity": 8})

    assert (response.status_code, sent_emails) == (200, [])


async def test_cancelled_booking_is_not_notified(
    provider, family, free_session, booking, sent_emails
):
    await cancel_booking(family, booking)
    sent_emails.clear()

    response = await provider.patch(f"/sessions/{free_session.id}", json=NEW_TIMES)

    assert (response.status_code, sent_emails) == (200, [])


async def test_new_address_is_sent_once(provider, free_session, booking, sent_emails):
    for _ in range(2):
        await provider.patch(f"/activities/{free_session.activity_id}", json=NEW_ADDRESS)

    [email] = sent_emails
    assert "is now at 12 Oak St, Chicago, IL." in email.body


async def test_new_address_skips_finished_sessions(
    provider, free_session, booking, sent_emails, advance_time
):
    await advance_time(timedelta(days=3))

    response = await provider.patch(f"/activities/{free_session.activity_id}", json=NEW_ADDRESS)

    assert (response.status_code, sent_emails) == (200, [])


@pytest.mark.parametrize(("lat_shift", "expected_count"), [(0.0005, 0), (0.01, 1)])
async def test_pin_is_a_new_location_from_200_metres(
    provider, free_session, booking, sent_emails, lat_shift, expected_count
):
    position = {"lat": CHICAGO.lat + lat_shift, "lng": CHICAGO.lng}

    await provider.patch(f"/activities/{free_session.activity_id}", json=position)

    assert len(sent_emails) == expected_count
