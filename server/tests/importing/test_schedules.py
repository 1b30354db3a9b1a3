from datetime import date, time

import pytest

from puddlehop.importing.dates import parse_date
from puddlehop.importing.times import parse_time, parse_weekdays

# The command uses the system clock, so these dates are far ahead. 1 March 2095 is a Tuesday.
SCHEDULE = {
    "weekdays": "Tu",
    "firstDate": "2095-03-01",
    "lastDate": "2095-03-15",
    "startTime": "4:15 PM",
    "endTime": "5:00 PM",
}
SINGLE_DAY = {"firstDate": "01/03/2095", "startTime": "10:00", "endTime": "11:00"}


@pytest.fixture
def list_start_times(client, list_activities):
    async def fetch_start_times():
        activity = (await list_activities())[0]
        sessions = (await client.get(f"/activities/{activity['id']}/sessions")).json()["items"]
        return [session["startsAt"] for session in sessions]

    return fetch_start_times


async def test_schedule_becomes_sessions_in_venue_time(import_rows, list_start_times):
    await import_rows(SCHEDULE | {"skippedDates": "2095-03-08"})

    assert await list_start_times() == ["2095-03-01T16:15:00-06:00", "2095-03-15T16:15:00-05:00"]


async def test_finished_schedule_is_imported_without_sessions(import_rows, list_start_times):
    await import_rows(SCHEDULE | {"firstDate": "2010-01-01", "lastDate": "2020-01-01"})

    assert await list_start_times() == []


async def test_option_settles_the_date_order(import_rows, list_start_times):
    await import_rows(SINGLE_DAY, options=["--date-order", "dmy"])

    assert await list_start_times() == ["2095-03-01T10:00:00-06:00"]


async def test_other_dates_settle_the_date_order(import_rows, list_start_times):
    await import_rows(SINGLE_DAY, SINGLE_DAY | {"title": "Zumba", "firstDate": "01/31/2095"})

    assert await list_start_times() == ["2095-01-03T10:00:00-06:00"]


async def test_opening_hours_make_a_drop_in(import_rows, list_activities):
    await import_rows({"openingHours": "Sat-Sun: 9am - 5:30pm; Mon closed"})

    assert (await list_activities())[0]["openingHours"] == [
        {"weekday": 6, "opensAt": "09:00:00", "closesAt": "17:30:00"},
        {"weekday": 7, "opensAt": "09:00:00", "closesAt": "17:30:00"},
    ]


@pytest.mark.parametrize(
    ("cells", "expected_cause"),
    [
        (SINGLE_DAY, "firstDate '01/03/2095': is ambiguous; pass --date-order"),
        (SCHEDULE | {"firstDate": "45678"}, "is not a date"),
        (SCHEDULE | {"weekdays": "T"}, "does not name one weekday"),
        (SCHEDULE | {"startTime": "4"}, "is not a time"),
        (SCHEDULE | {"endTime": ""}, "needs firstDate, startTime and endTime"),
        (SCHEDULE | {"lastDate": ""}, "needs lastDate"),
        (SCHEDULE | {"weekdays": ""}, "needs weekdays"),
        (SCHEDULE | {"weekdays": "Mon", "lastDate": "2095-03-02"}, "falls on its weekdays"),
        (SCHEDULE | {"lastDate": "2195-03-01"}, "limit of 400"),
        (SCHEDULE | {"openingHours": "Daily 9:00-17:00"}, "has both"),
        ({"openingHours": "Mon 1:00-5:00pm"}, "write AM or PM after both times"),
    ],
)
async def test_invalid_schedule_is_rejected_with_its_cause(import_rows, cells, expected_cause):
    result = await import_rows(cells)

    assert expected_cause in result.stderr


@pytest.mark.parametrize(
    ("text", "expected_weekdays"),
    [
        ("M W F", {1, 3, 5}),
        ("Tuesdays and Thurs.", {2, 4}),
        ("Fri to Mon", {5, 6, 7, 1}),
        ("Every day", {1, 2, 3, 4, 5, 6, 7}),
    ],
)
def test_weekdays_are_read_as_written(text, expected_weekdays):
    assert parse_weekdays(text) == expected_weekdays


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("12:30 AM", time(0, 30)),
        ("noon", time(12)),
        ("4 p.m.", time(16)),
        ("16:30:00", time(16, 30)),
    ],
)
def test_time_is_read_as_written(text, expected_time):
    assert parse_time(text) == expected_time


@pytest.mark.parametrize(
    "text",
    ["2027-03-31", "2027/3/31 00:00:00", "31.03.2027", "3/31/27", "March 31, 2027", "31-Mar-27"],
)
def test_date_is_read_as_written(text):
    assert parse_date(text, None) == date(2027, 3, 31)
