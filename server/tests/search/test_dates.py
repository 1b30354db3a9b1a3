"""The clock starts on Monday 11 January 2027, at 09:00 in Chicago."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest


def build_chicago_time(day, hour):
    return datetime(2027, 1, day, hour, tzinfo=ZoneInfo("America/Chicago"))


def build_opening_hours(weekday, closes_at="17:00"):
    return [{"weekday": weekday, "opens_at": "06:00", "closes_at": closes_at}]


@pytest.fixture
def create_daily_activities(factory):
    """Create one activity for each day of January, titled by it, with a session at 20:00."""

    async def create_rows(days):
        for day in days:
            activity = await factory.create_activity(title=str(day))
            await factory.create_session(activity.id, build_chicago_time(day, 20))

    return create_rows


@pytest.mark.parametrize(
    ("parameters", "expected_titles"),
    [
        ({"fromDate": "2027-01-15", "toDate": "2027-01-16"}, {"15", "16"}),
        ({"fromDate": "2027-01-17"}, {"17", "18"}),
        ({"toDate": "2027-01-15"}, {"11", "15"}),
        ({"when": "today"}, {"11"}),
        ({"when": "weekend"}, {"16", "17"}),
    ],
)
async def test_dates_are_in_venue_time(
    create_daily_activities, search_titles, parameters, expected_titles
):
    await create_daily_activities([11, 15, 16, 17, 18])

    assert set(await search_titles(**parameters)) == expected_titles


async def test_today_is_the_date_at_the_search_centre(
    create_daily_activities, clock, search_titles
):
    await create_daily_activities([11, 12])

    # 19:00 in Chicago, and already the 12th in UTC.
    clock.advance(timedelta(hours=10))

    assert await search_titles(when="today") == ["11"]


async def test_weekend_on_a_sunday_is_that_day(create_daily_activities, clock, search_titles):
    await create_daily_activities([17, 23])

    clock.advance(timedelta(days=6))

    assert await search_titles(when="weekend") == ["17"]


@pytest.mark.parametrize(
    "columns",
    [
        {"starts_at": build_chicago_time(11, 8)},
        {"starts_at": build_chicago_time(11, 14), "capacity": 2, "booked": 2},
        {"starts_at": build_chicago_time(11, 14), "cancelled_at": build_chicago_time(10, 9)},
    ],
    ids=["started", "full", "cancelled"],
)
async def test_unbookable_session_does_not_match(factory, search_titles, columns):
    activity = await factory.create_activity()
    await factory.create_session(activity.id, **columns)

    assert await search_titles(when="today") == []


async def test_drop_in_matches_the_days_it_is_open(factory, search_titles):
    await factory.create_activity(title="Saturdays", opening_hours=build_opening_hours(6))
    await factory.create_activity(title="Fridays", opening_hours=build_opening_hours(5))

    assert await search_titles(when="weekend") == ["Saturdays"]


async def test_drop_in_that_has_closed_does_not_match_today(factory, search_titles):
    await factory.create_activity(title="Open", opening_hours=build_opening_hours(1, "09:30"))
    await factory.create_activity(title="Closed", opening_hours=build_opening_hours(1, "08:30"))

    assert await search_titles(when="today") == ["Open"]


async def test_activity_without_dates_matches_no_date(factory, search_titles):
    await factory.create_activity()

    assert await search_titles(fromDate="2027-01-11") == []


async def test_card_shows_the_session_on_the_chosen_date(factory, search):
    activity = await factory.create_activity()
    await factory.create_session(activity.id, build_chicago_time(12, 10))
    await factory.create_session(activity.id, build_chicago_time(16, 10))

    [card] = (await search(when="weekend"))["items"]

    assert card["availability"]["startsAt"] == "2027-01-16T10:00:00-06:00"
