"""The clock starts on Monday 11 January 2027 at 09:00 venue time."""

from datetime import timedelta

MONDAY_MORNING = [{"weekday": 1, "opens_at": "08:00", "closes_at": "12:00"}]


async def get_availability(client, activity):
    return (await client.get(f"/activities/{activity.id}")).json()["availability"]


async def test_next_session_carries_the_venue_offset(client, factory, clock):
    activity = await factory.create_activity()
    await factory.create_session(activity.id, clock.now() + timedelta(hours=1))

    availability = await get_availability(client, activity)

    assert availability["startsAt"] == "2027-01-11T10:00:00-06:00"


async def test_next_session_skips_past_full_and_cancelled_ones(client, factory, clock):
    activity = await factory.create_activity()
    now = clock.now()
    await factory.create_session(activity.id, now - timedelta(hours=1))
    await factory.create_session(activity.id, now + timedelta(hours=1), capacity=2, booked=2)
    await factory.create_session(activity.id, now + timedelta(hours=2), cancelled_at=now)
    await factory.create_session(activity.id, now + timedelta(hours=3))

    availability = await get_availability(client, activity)

    assert availability["startsAt"] == "2027-01-11T12:00:00-06:00"


async def test_activity_with_only_full_sessions_is_fully_booked(client, factory):
    activity = await factory.create_activity()
    await factory.create_session(activity.id, capacity=2, booked=2)

    assert (await get_availability(client, activity))["kind"] == "fullyBooked"


async def test_drop_in_is_open_during_its_hours(client, factory):
    activity = await factory.create_activity(opening_hours=MONDAY_MORNING)

    availability = await get_availability(client, activity)

    assert (availability["kind"], availability["endsAt"]) == (
        "openNow",
        "2027-01-11T12:00:00-06:00",
    )


async def test_closed_drop_in_shows_its_next_opening(client, factory, clock):
    activity = await factory.create_activity(opening_hours=MONDAY_MORNING)

    clock.advance(timedelta(hours=3))
    availability = await get_availability(client, activity)

    assert (availability["kind"], availability["startsAt"]) == (
        "opensLater",
        "2027-01-18T08:00:00-06:00",
    )


async def test_activity_without_sessions_or_hours_has_no_dates(client, factory):
    activity = await factory.create_activity()

    assert (await get_availability(client, activity))["kind"] == "noDates"
