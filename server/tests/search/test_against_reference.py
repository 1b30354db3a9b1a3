"""Pages, counts and clusters against a brute-force reference, on generated listings."""

from datetime import timedelta
from math import cos, floor, radians
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import BigInteger, cast, func, select

from dev.factories import CHICAGO
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.geo.coordinates import Coordinates, compute_distance_km
from puddlehop.search import clusters, criteria
from puddlehop.search.schemas import MAX_RESULT_COUNT

CENTERS = [
    CHICAGO,
    Coordinates(0, 0),
    Coordinates(-16.8, 179.99),
    Coordinates(66, -179.5),
    Coordinates(89.9, 40),
    Coordinates(-90, 0),
]
ACTIVITIES_PER_CENTER = 90
# No word is a prefix or an inflection of another.
WORDS = ["yoga", "chess", "clay", "drum"]
CATEGORIES = ["music", "arts", "food"]
PARTICIPANTS = ["pregnancy", "infant", "child"]
AMENITIES = ["cafe", "parking", "toilets"]
SETTINGS = ["indoor", "outdoor", "both"]
TIME_ZONES = ["America/Chicago", "Pacific/Auckland"]
DATES = [f"2027-01-{day}" for day in range(10, 16)]


def generate_position(random, center):
    spread_degrees = random.choice([0, 0.002, 0.05, 0.3, 1])
    lat = center.lat + random.uniform(-1, 1) * spread_degrees
    lat = max(min(lat, 180 - lat), -180 - lat)
    lng = center.lng + random.uniform(-1, 1) * spread_degrees / max(cos(radians(lat)), 0.001)
    return {"lat": round(lat, 6), "lng": round((lng + 180) % 360 - 180, 6)}


def generate_activity(random, center, **columns):
    age_min_months = random.randint(0, 40)
    open_weekdays = random.sample(range(1, 8), random.choice([0, 0, 3]))
    return Activity(
        id=UUID(int=random.getrandbits(128)),
        status=random.choice(["published"] * 9 + ["draft"]),
        title=" ".join(random.sample(WORDS, random.randint(1, 2))),
        description=" ".join(random.sample(WORDS, 2)),
        category=random.choice(CATEGORIES),
        participants=random.sample(PARTICIPANTS, random.randint(1, 2)),
        amenities=random.sample(AMENITIES, random.randint(0, 3)),
        setting=random.choice(SETTINGS),
        age_min_months=age_min_months,
        age_max_months=age_min_months + random.randint(0, 60),
        price_cents=random.choice([0, 500, 900]),
        time_zone=random.choice(TIME_ZONES),
        opening_hours=[
            {
                "weekday": weekday,
                "opens_at": "05:00",
                "closes_at": random.choice(["08:00", "18:00"]),
            }
            for weekday in open_weekdays
        ],
        **generate_position(random, center),
        **columns,
    )


def generate_sessions(random, activity, now):
    session_count = 0 if activity.opening_hours else 2
    return [
        ActivitySession(
            activity_id=activity.id,
            starts_at=starts_at,
            ends_at=starts_at + timedelta(hours=1),
            capacity=2,
            booked=random.randint(0, 2),
            cancelled_at=random.choice([None, None, now]),
        )
        for starts_at in (
            now + timedelta(hours=hours) for hours in random.sample(range(-24, 96), session_count)
        )
    ]


def list_available_dates(activity, sessions, now):
    venue_now = now.astimezone(ZoneInfo(activity.time_zone))
    session_dates = [
        session.starts_at.astimezone(venue_now.tzinfo).date()
        for session in sessions
        if session.starts_at > now and session.booked < session.capacity
        if session.cancelled_at is None
    ]
    open_dates = [
        day
        for day in (venue_now.date() + timedelta(days=offset) for offset in range(14))
        for period in activity.opening_hours
        if period["weekday"] == day.isoweekday()
        if day > venue_now.date() or period["closes_at"] > f"{venue_now:%H:%M}"
    ]
    return [str(day) for day in session_dates + open_dates]


class Reference:
    """The Discovery rules, applied to every activity in turn."""

    def __init__(self, activities, available_dates, tie_breaks):
        self.activities = activities
        self.available_dates = available_dates
        self.tie_breaks = tie_breaks

    def is_match(self, activity, query):
        months = set(range(activity.age_min_months, activity.age_max_months + 1))
        if activity.participants == ["pregnancy"]:
            months = set()
        words = f"{activity.title} {activity.description}".split()
        is_available = any(
            query.get("fromDate", day) <= day <= query.get("toDate", day)
            for day in self.available_dates[activity.id]
        )
        return (
            activity.status == "published"
            and self.get_distance_km(activity, query) <= query["radiusKm"]
            and set(query.get("q", "").split()) <= set(words)
            and set(query.get("age", [])) <= {month // 12 for month in months}
            and set(query.get("ageMonths", [])) <= months
            and activity.category in query.get("category", CATEGORIES)
            and not set(query.get("participants", PARTICIPANTS)).isdisjoint(activity.participants)
            and set(query.get("amenities", [])) <= set(activity.amenities)
            and activity.setting in (query.get("setting", activity.setting), "both")
            and activity.price_cents <= query.get("maxPriceCents", activity.price_cents)
            and (is_available or not query.keys() & {"fromDate", "toDate"})
        )

    def get_distance_km(self, activity, query):
        center = Coordinates(query["lat"], query["lng"])
        return compute_distance_km(center, Coordinates(activity.lat, activity.lng))

    def get_sort_key(self, activity, query):
        is_title_match = set(query.get("q", "").split()) <= set(activity.title.split())
        step = floor(self.get_distance_km(activity, query) * 10)
        return not is_title_match, step, self.tie_breaks[activity.id]

    def list_ids(self, query):
        matches = [activity for activity in self.activities if self.is_match(activity, query)]
        matches.sort(key=lambda activity: self.get_sort_key(activity, query))
        return [str(activity.id) for activity in matches]


@pytest.fixture
async def reference(factory, database, clock):
    random, now = Random(1), clock.now()
    columns = {
        "provider_id": (await factory.create_provider()).id,
        "photo_ids": [UUID(int=1)],
        "created_at": now,
    }
    activities = [
        generate_activity(random, center, **columns) for center in CENTERS * ACTIVITIES_PER_CENTER
    ]
    sessions = {activity.id: generate_sessions(random, activity, now) for activity in activities}
    database.add_all(activities)
    await database.flush()
    database.add_all(session for group in sessions.values() for session in group)
    tie_break = func.uuid_hash_extended(Activity.id, cast(now.toordinal(), BigInteger))
    tie_breaks = dict((await database.execute(select(Activity.id, tie_break))).all())
    await database.commit()
    dates = {each.id: list_available_dates(each, sessions[each.id], now) for each in activities}
    return Reference(activities, dates, tie_breaks)


def draw_subset(values):
    return st.lists(st.sampled_from(values), min_size=1, max_size=2, unique=True)


FILTER_STRATEGIES = {
    "q": draw_subset(WORDS).map(" ".join),
    "age": draw_subset(range(6)),
    "ageMonths": draw_subset(range(70)),
    "category": draw_subset(CATEGORIES),
    "participants": draw_subset(PARTICIPANTS),
    "amenities": draw_subset(AMENITIES),
    "setting": st.sampled_from(SETTINGS),
    "maxPriceCents": st.sampled_from([0, 500]),
    "fromDate": st.sampled_from(DATES[:4]),
    "toDate": st.sampled_from(DATES[3:]),
}


@st.composite
def draw_query(draw):
    # Few filters at a time, so that most queries have several pages.
    names = draw(st.lists(st.sampled_from(["q", "q", *FILTER_STRATEGIES]), max_size=3))
    position = generate_position(Random(draw(st.integers())), draw(st.sampled_from(CENTERS)))
    radius_km = draw(st.sampled_from([100, 25, 1]) | st.floats(1, 100))
    filters = {name: draw(FILTER_STRATEGIES[name]) for name in names}
    return position | {"radiusKm": radius_km} | filters


# The examples only read, so they can share the rows of one fixture.
@settings(max_examples=100, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(query=draw_query(), max_index_frequency=st.sampled_from([0, 1]))
async def test_results_equal_the_reference_under_both_plans(
    reference, search, search_all_pages, monkeypatch, query, max_index_frequency
):
    monkeypatch.setattr(criteria, "PAGE_MAX_INDEX_FREQUENCY", max_index_frequency)
    monkeypatch.setattr(criteria, "AGGREGATE_MAX_INDEX_FREQUENCY", max_index_frequency)
    monkeypatch.setattr(clusters, "MAX_OVERVIEW_CLUSTER_COUNT", clusters.MAX_CLUSTER_COUNT)
    expected_ids = reference.list_ids(query)

    cards = await search_all_pages(**query)
    count = await search("/activities/count", **query)
    cluster_list = await search(
        "/activities/clusters", south=-90, north=90, west=-180, east=180, **query
    )

    assert [card["id"] for card in cards] == expected_ids
    assert count["count"] == min(len(expected_ids), MAX_RESULT_COUNT)
    assert sum(cluster["count"] for cluster in cluster_list["items"]) == len(expected_ids)
