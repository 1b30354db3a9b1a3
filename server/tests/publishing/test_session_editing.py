from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from tests.paging import fetch_all_items


@pytest.fixture
async def series(activity, factory):
    """Tuesdays at 10:00 in Chicago, where the clocks change before the third."""
    series_id = uuid4()
    return [
        await factory.create_session(
            activity.id,
            datetime(2027, 3, day, 10, tzinfo=ZoneInfo("America/Chicago")),
            series_id=series_id,
        )
        for day in (2, 9, 16)
    ]


async def list_values(provider, field):
    return [session[field] for session in await fetch_all_items(provider, "/me/sessions")]


@pytest.mark.parametrize(
    ("scope", "expected_capacities"), [("single", [10, 4, 10]), ("following", [10, 4, 4])]
)
async def test_edit_reaches_its_scope(provider, series, scope, expected_capacities):
    await provider.patch(f"/sessions/{series[1].id}", json={"scope": scope, "capacity": 4})

    assert await list_values(provider, "capacity") == expected_capacities


async def test_following_sessions_move_in_venue_time(provider, series):
    changes = {"scope": "following", "date": "2027-03-10", "startTime": "09:30", "endTime": "10:15"}

    await provider.patch(f"/sessions/{series[1].id}", json=changes)

    assert await list_values(provider, "startsAt") == [
        "2027-03-02T10:00:00-06:00",
        "2027-03-10T09:30:00-06:00",
        "2027-03-17T09:30:00-05:00",
    ]


async def test_new_date_keeps_the_venue_times(provider, series):
    response = await provider.patch(f"/sessions/{series[0].id}", json={"date": "2027-03-20"})

    [session] = response.json()["items"]
    assert (session["startsAt"], session["endsAt"]) == (
        "2027-03-20T10:00:00-05:00",
        "2027-03-20T11:00:00-05:00",
    )


async def test_session_cannot_move_into_the_past(provider, series):
    response = await provider.patch(f"/sessions/{series[0].id}", json={"date": "2027-01-01"})

    assert list(response.json()["fields"]) == ["date"]


async def test_capacity_cannot_drop_below_booked(provider, activity, factory):
    session = await factory.create_session(activity.id, booked=5)

    response = await provider.patch(f"/sessions/{session.id}", json={"capacity": 4})

    assert (response.status_code, response.json()["code"]) == (409, "capacity_below_booked")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_started_session_cannot_be_changed(provider, activity, factory, clock, method):
    session = await factory.create_session(activity.id, clock.now())

    response = await provider.request(method, f"/sessions/{session.id}", json={"capacity": 4})

    assert response.json()["code"] == "session_started"


@pytest.mark.parametrize(("scope", "kept_indexes"), [("single", [0, 2]), ("following", [0])])
async def test_removal_reaches_its_scope(provider, series, scope, kept_indexes):
    await provider.delete(f"/sessions/{series[1].id}", params={"scope": scope})

    assert await list_values(provider, "id") == [str(series[index].id) for index in kept_indexes]


async def test_one_booked_session_blocks_removing_the_series(provider, series, factory):
    series[2].booked = 1
    await factory.save_row(series[2])

    response = await provider.delete(f"/sessions/{series[0].id}?scope=following")

    assert response.json()["code"] == "session_has_bookings"
    assert len(await list_values(provider, "id")) == 3


async def test_new_time_zone_keeps_future_sessions_at_their_venue_time(provider, activity, series):
    await provider.patch(f"/activities/{activity.id}", json={"timeZone": "Europe/London"})

    assert await list_values(provider, "startsAt") == [
        f"2027-03-{day}T10:00:00Z" for day in ("02", "09", "16")
    ]


async def test_new_time_zone_cannot_move_a_booked_session_into_the_past(
    provider, activity, factory, clock
):
    await factory.create_session(activity.id, clock.now() + timedelta(hours=1), booked=1)

    response = await provider.patch(f"/activities/{activity.id}", json={"timeZone": "Asia/Tokyo"})

    assert list(response.json()["fields"]) == ["timeZone"]


@pytest.mark.parametrize(("period", "direction"), [("upcoming", 1), ("past", -1)])
async def test_sessions_are_paged_away_from_the_present(
    provider, activity, factory, clock, period, direction
):
    await factory.create_session(activity.id, clock.now() - timedelta(days=direction))
    sessions = [
        await factory.create_session(activity.id, clock.now() + timedelta(days=direction * day))
        for day in range(1, 23)
    ]

    items = await fetch_all_items(provider, f"/me/activities/{activity.id}/sessions", period=period)

    assert [item["id"] for item in items] == [str(session.id) for session in sessions]
