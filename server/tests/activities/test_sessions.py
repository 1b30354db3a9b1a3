from datetime import timedelta

from tests.paging import fetch_all_items


async def test_sessions_are_paged_in_time_order(client, factory, clock):
    activity = await factory.create_activity()
    sessions = [
        await factory.create_session(activity.id, clock.now() + timedelta(days=day))
        for day in range(25, 0, -1)
    ]

    items = await fetch_all_items(client, f"/activities/{activity.id}/sessions")

    assert [item["id"] for item in items] == [str(session.id) for session in reversed(sessions)]


async def test_past_and_cancelled_sessions_are_left_out(client, factory, clock):
    activity = await factory.create_activity()
    await factory.create_session(activity.id, clock.now() - timedelta(minutes=1))
    await factory.create_session(activity.id, cancelled_at=clock.now())

    assert await fetch_all_items(client, f"/activities/{activity.id}/sessions") == []


async def test_session_reports_its_free_seats(client, factory):
    activity = await factory.create_activity()
    await factory.create_session(activity.id, capacity=10, booked=7)

    [session] = await fetch_all_items(client, f"/activities/{activity.id}/sessions")

    assert session["seatsLeft"] == 3


async def test_altered_cursor_is_refused_by_name(client, factory):
    activity = await factory.create_activity()

    response = await client.get(f"/activities/{activity.id}/sessions", params={"cursor": "é\0"})

    assert list(response.json()["fields"]) == ["cursor"]
