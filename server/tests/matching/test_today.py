"""The clock reads Monday, 09:00 in Chicago."""

from datetime import timedelta

import pytest

from dev.factories import CHICAGO
from tests.paging import fetch_all_items

NAP = {"napStart": "11:00", "napEnd": "12:30"}


@pytest.fixture
def list_matches(family):
    async def list_matches(**parameters):
        return await fetch_all_items(family, "/activities/today", **CHICAGO._asdict() | parameters)

    return list_matches


@pytest.fixture
def list_titles(list_matches):
    async def list_titles(**parameters):
        return {match["activity"]["title"] for match in await list_matches(**parameters)}

    return list_titles


async def test_lists_sessions_that_start_within_four_hours(create_class, list_titles):
    await create_class("Started", "2027-01-11T09:00")
    await create_class("Soon", "2027-01-11T13:00")
    await create_class("Later", "2027-01-11T13:01")

    assert await list_titles() == {"Soon"}


async def test_longer_window_ends_at_midnight(create_class, list_titles):
    await create_class("Tonight", "2027-01-11T23:30")
    await create_class("Tomorrow", "2027-01-12T00:30")

    assert await list_titles(withinHours=24) == {"Tonight"}


async def test_lists_drop_ins_with_time_for_a_visit(create_drop_in, list_titles):
    await create_drop_in("Open")
    await create_drop_in("Opens soon", opens_at="12:00")
    await create_drop_in("Opens later", opens_at="14:00")
    await create_drop_in("Closing", closes_at="09:20")

    assert await list_titles() == {"Open", "Opens soon"}


async def test_lists_what_suits_all_the_chosen_children(mia, leo, create_class, list_titles):
    await create_class("Babies", age_max_months=18)
    await create_class("Under Sixes")

    assert await list_titles(childId=[mia.id, leo.id]) == {"Under Sixes"}


async def test_session_needs_a_seat_for_each_ticket(mia, leo, create_class, list_titles):
    await create_class("One seat", booked=9)
    await create_class("Two seats", booked=8)
    await create_class("One family seat", booked=9, ticket_unit="family")

    assert await list_titles(childId=[mia.id, leo.id]) == {"Two seats", "One family seat"}


async def test_cancelled_session_is_left_out(factory, clock, list_titles):
    activity = await factory.create_activity()
    starts_at = clock.now() + timedelta(hours=1)
    await factory.create_session(activity.id, starts_at, cancelled_at=clock.now())

    assert await list_titles() == set()


@pytest.mark.parametrize(
    ("ticket_unit", "expected_count"), [("child", 2), ("person", 4), ("family", 1)]
)
async def test_total_follows_the_ticket_unit(
    mia, leo, create_class, list_matches, ticket_unit, expected_count
):
    await create_class(
        "Clay", price_cents=1200, ticket_unit=ticket_unit, ticket_covers="One family"
    )

    [match] = await list_matches(childId=[mia.id, leo.id], adultCount=2)

    assert (match["ticketCount"], match["totalCents"]) == (expected_count, expected_count * 1200)


async def test_guest_gives_ages_in_place_of_children(client, create_class):
    await create_class("Babies", age_max_months=18)
    await create_class("Under Sixes", price_cents=1200)
    party = {"age": [4, 4], "ageMonths": [8]}

    response = await client.get("/activities/today", params=CHICAGO._asdict() | party)

    [match] = response.json()["items"]
    assert (match["activity"]["title"], match["totalCents"]) == ("Under Sixes", 3600)


async def test_drop_in_is_not_bookable(create_drop_in, list_matches):
    await create_drop_in("Open")

    [match] = await list_matches()

    assert match["isBookable"] is False


async def test_party_without_children_needs_one_ticket(client, create_class):
    await create_class("Clay", price_cents=1200)

    response = await client.get("/activities/today", params=CHICAGO._asdict())

    assert [match["totalCents"] for match in response.json()["items"]] == [1200]


async def test_nap_excludes_the_sessions_that_overlap_it(create_class, list_titles):
    await create_class("Before", "2027-01-11T10:00")
    await create_class("Runs into it", "2027-01-11T10:30")
    await create_class("During", "2027-01-11T12:00")
    await create_class("After", "2027-01-11T12:30")

    assert await list_titles(**NAP) == {"Before", "After"}


async def test_nap_excludes_a_drop_in_that_is_open_only_then(create_drop_in, list_titles):
    await create_drop_in("During", opens_at="10:45", closes_at="12:45")
    await create_drop_in("Also after", opens_at="11:00", closes_at="13:00")

    assert await list_titles(**NAP) == {"Also after"}


async def test_card_shows_the_session_that_avoids_the_nap(factory, create_class, list_matches):
    nap_session = await create_class("Clay", "2027-01-11T11:00")
    starts_at = nap_session.starts_at + timedelta(hours=2)
    later_session = await factory.create_session(nap_session.activity_id, starts_at)

    [match] = await list_matches(**NAP)

    assert match["activity"]["availability"]["sessionId"] == str(later_session.id)


async def test_rainy_day_leaves_out_outdoor_activities(create_drop_in, list_titles):
    for setting in ("indoor", "outdoor", "both"):
        await create_drop_in(setting, setting=setting)

    assert await list_titles(isRainyDay=True) == {"indoor", "both"}


async def test_pages_hold_each_match_once(create_drop_in, list_matches):
    for number in range(25):
        await create_drop_in(f"Park {number}")

    matches = await list_matches()

    assert len({match["activity"]["id"] for match in matches}) == len(matches) == 25


@pytest.mark.parametrize(
    "nap", [{"napStart": "13:00"}, {"napEnd": "13:00"}, {"napStart": "13:00", "napEnd": "12:00"}]
)
async def test_incomplete_or_reversed_nap_is_refused(client, nap):
    response = await client.get("/activities/today", params=CHICAGO._asdict() | nap)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["napEnd"])
