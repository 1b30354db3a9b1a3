from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from puddlehop.activities.recurrence import WeeklySchedule, expand_weekly_schedule
from puddlehop.errors import InvalidFieldError

LONDON = ZoneInfo("Europe/London")
EVERY_WEEKDAY = set(range(1, 8))
ZONE_NAMES = ["Europe/London", "America/Chicago", "America/Santiago", "Australia/Lord_Howe"]


def build_schedule(**fields):
    defaults = {
        "weekdays": {2},
        "first_date": "2027-03-23",
        "last_date": "2027-03-30",
        "start_time": "10:00",
        "end_time": "11:00",
    }
    return WeeklySchedule(**defaults | fields)


def test_venue_time_is_kept_across_a_daylight_saving_change():
    occurrences = expand_weekly_schedule(build_schedule(), LONDON)

    assert [occurrence.starts_at for occurrence in occurrences] == [
        datetime(2027, 3, 23, 10, tzinfo=UTC),
        datetime(2027, 3, 30, 9, tzinfo=UTC),
    ]


def test_skipped_date_has_no_occurrence():
    schedule = build_schedule(skipped_dates={"2027-03-23"})

    [occurrence] = expand_weekly_schedule(schedule, LONDON)

    assert occurrence.starts_at.date() == date(2027, 3, 30)


def test_start_in_a_gap_moves_forward_and_keeps_its_duration():
    schedule = build_schedule(weekdays={7}, start_time="01:30", end_time="02:00")

    [occurrence] = expand_weekly_schedule(schedule, LONDON)

    assert [moment.astimezone(LONDON).time() for moment in occurrence] == [time(2, 30), time(3)]


def test_start_in_an_overlap_is_the_first_of_the_two():
    schedule = build_schedule(
        weekdays={7}, first_date="2027-10-31", last_date="2027-10-31", start_time="01:30"
    )

    [occurrence] = expand_weekly_schedule(schedule, LONDON)

    assert occurrence.starts_at == datetime(2027, 10, 31, 0, 30, tzinfo=UTC)


def test_end_time_before_start_time_is_on_the_following_day():
    schedule = build_schedule(start_time="19:00", end_time="08:00")

    occurrences = expand_weekly_schedule(schedule, LONDON)

    assert occurrences[0].ends_at == datetime(2027, 3, 24, 8, tzinfo=UTC)


def test_400_occurrences_are_allowed():
    schedule = build_schedule(weekdays=EVERY_WEEKDAY, last_date="2028-04-25")

    assert len(expand_weekly_schedule(schedule, LONDON)) == 400


def test_401_occurrences_are_refused():
    schedule = build_schedule(weekdays=EVERY_WEEKDAY, last_date="2028-04-26")

    with pytest.raises(InvalidFieldError, match="limit of 400"):
        expand_weekly_schedule(schedule, LONDON)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"last_date": "2027-03-22"}, "before firstDate"),
        ({"end_time": "10:00"}, "must differ"),
        ({"start_time": "10:00Z"}, "without a UTC offset"),
        ({"weekdays": set()}, "at least 1"),
    ],
)
def test_invalid_schedule_is_refused(fields, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        build_schedule(**fields)


@given(
    zone=st.sampled_from(ZONE_NAMES).map(ZoneInfo),
    weekdays=st.sets(st.integers(1, 7), min_size=1),
    first_date=st.dates(date(2026, 1, 1), date(2030, 1, 1)),
    times=st.lists(
        st.builds(time, st.integers(0, 23), st.sampled_from([0, 15, 30])),
        min_size=2,
        max_size=2,
        unique=True,
    ),
)
def test_a_year_of_occurrences_follows_the_venue_clock(zone, weekdays, first_date, times):
    days = [first_date + timedelta(days=offset) for offset in range(366)]
    expected_starts = [
        datetime.combine(day, times[0]) for day in days if day.isoweekday() in weekdays
    ]
    schedule = build_schedule(
        weekdays=weekdays,
        first_date=first_date,
        last_date=days[-1],
        start_time=times[0],
        end_time=times[1],
    )

    occurrences = expand_weekly_schedule(schedule, zone)

    for occurrence, expected in zip(occurrences, expected_starts, strict=True):
        gap = max(zone.utcoffset(expected.replace(fold=1)) - zone.utcoffset(expected), timedelta())
        assert occurrence.starts_at.astimezone(zone).replace(tzinfo=None) == expected + gap
        assert occurrence.starts_at < occurrence.ends_at
