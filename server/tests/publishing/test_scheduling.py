import asyncio

import pytest

from tests.paging import fetch_all_items

SESSION = {"startsAt": "2027-02-01T16:00:00Z", "endsAt": "2027-02-01T17:00:00Z", "capacity": 5}
TUESDAYS = {
    "weekdays": [2],
    "firstDate": "2027-03-23",
    "lastDate": "2027-03-30",
    "startTime": "10:00",
    "endTime": "11:00",
    "capacity": 12,
}


async def test_session_carries_the_venues_offset(provider, activity):
    response = await provider.post(f"/activities/{activity.id}/sessions", json=SESSION)

    session = response.json()
    assert (session["startsAt"], session["booked"]) == ("2027-02-01T10:00:00-06:00", 0)


@pytest.mark.parametrize(
    "changes",
    [{"startsAt": "2027-01-01T10:00:00Z"}, {"endsAt": "2027-02-01T15:00:00Z"}, {"capacity": 0}],
)
async def test_invalid_session_is_refused_by_name(provider, activity, changes):
    response = await provider.post(f"/activities/{activity.id}/sessions", json=SESSION | changes)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(changes))


async def test_weekly_sessions_keep_their_venue_time_across_daylight_saving(
    provider, client, create_activity
):
    activity = await create_activity(time_zone="Europe/London")

    await provider.post(f"/activities/{activity.id}/schedules", json=TUESDAYS)

    sessions = await fetch_all_items(client, f"/activities/{activity.id}/sessions")
    assert [session["startsAt"] for session in sessions] == [
        "2027-03-23T10:00:00Z",
        "2027-03-30T10:00:00+01:00",
    ]


@pytest.mark.parametrize(
    ("route", "body", "expected_count"), [("sessions", SESSION, 1), ("schedules", TUESDAYS, 2)]
)
async def test_repeated_request_adds_no_sessions(provider, activity, route, body, expected_count):
    path = f"/activities/{activity.id}/{route}"

    await asyncio.gather(*(provider.post(path, json=body) for _ in range(3)))

    assert len(await fetch_all_items(provider, "/me/sessions")) == expected_count


async def test_extended_term_keeps_its_series(provider, activity):
    path = f"/activities/{activity.id}/schedules"
    first_session = (await provider.post(path, json=TUESDAYS)).json()["items"][0]

    response = await provider.post(path, json=TUESDAYS | {"lastDate": "2027-04-06"})

    assert first_session["seriesId"] is not None
    assert [each["seriesId"] for each in response.json()["items"]] == [
        first_session["seriesId"]
    ] * 3


async def test_single_date_needs_no_weekday_and_has_no_series(provider, activity):
    body = TUESDAYS | {"lastDate": TUESDAYS["firstDate"]}
    del body["weekdays"]

    response = await provider.post(f"/activities/{activity.id}/schedules", json=body)

    assert [session["seriesId"] for session in response.json()["items"]] == [None]


async def test_preview_leaves_out_past_and_skipped_dates(provider, activity):
    dates = {"firstDate": "2027-01-01", "lastDate": "2027-01-31", "skippedDates": ["2027-01-19"]}

    response = await provider.post(
        f"/activities/{activity.id}/schedules/preview", json=TUESDAYS | dates
    )

    assert [each["date"] for each in response.json()["dates"]] == ["2027-01-12", "2027-01-26"]


async def test_preview_does_not_count_existing_sessions(provider, activity):
    path = f"/activities/{activity.id}/schedules"
    await provider.post(path, json=TUESDAYS)

    response = await provider.post(f"{path}/preview", json=TUESDAYS | {"lastDate": "2027-04-06"})

    assert response.json()["newSessionCount"] == 1


@pytest.mark.parametrize(
    "dates", [{"firstDate": "2026-01-01", "lastDate": "2026-02-01"}, {"lastDate": "2040-01-01"}]
)
async def test_schedule_with_no_or_too_many_dates_is_refused(provider, activity, dates):
    response = await provider.post(f"/activities/{activity.id}/schedules", json=TUESDAYS | dates)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["lastDate"])


async def test_schedule_needs_a_time_zone(provider, create_draft):
    draft = await create_draft()

    response = await provider.post(f"/activities/{draft['id']}/schedules", json=TUESDAYS)

    assert response.json()["code"] == "time_zone_required"


@pytest.mark.parametrize(("route", "body"), [("sessions", SESSION), ("schedules", TUESDAYS)])
async def test_drop_in_takes_no_sessions(provider, create_draft, route, body):
    draft = await create_draft(
        openingHours=[{"weekday": 1, "opensAt": "09:00", "closesAt": "17:00"}]
    )

    response = await provider.post(f"/activities/{draft['id']}/{route}", json=body)

    assert response.json()["code"] == "activity_is_drop_in"


async def test_statement_count_does_not_grow_with_the_schedule(
    provider, create_activity, executed_statements
):
    statement_counts = []
    for last_date in ("2027-03-30", "2030-03-30"):
        activity = await create_activity()
        executed_statements.clear()
        body = TUESDAYS | {"lastDate": last_date}
        await provider.post(f"/activities/{activity.id}/schedules", json=body)
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1]
