from datetime import date, timedelta

import pytest

from dev.factories import CHICAGO

TRIP = CHICAGO._asdict() | {"fromDate": "2027-03-05", "toDate": "2027-03-08"}
SPRING = {"starts_on": date(2027, 3, 8), "ends_on": date(2027, 4, 30)}
WINTER = {"starts_on": date(2027, 1, 1), "ends_on": date(2027, 3, 4)}


@pytest.fixture
async def activity_ids(factory):
    return [(await factory.create_activity()).id]


async def test_highlights_have_the_campaigns_that_overlap_the_trip(client, factory, activity_ids):
    await factory.create_campaign(title="Spring", activity_ids=activity_ids, **SPRING)
    await factory.create_campaign(title="Winter", activity_ids=activity_ids, **WINTER)

    highlights = (await client.get("/highlights", params=TRIP)).json()

    assert [campaign["title"] for campaign in highlights["campaigns"]] == ["Spring"]


async def test_highlights_have_the_lists_that_overlap_the_trip(client, factory, activity_ids):
    await factory.create_best_of_list(title="Spring", activity_ids=activity_ids, **SPRING)
    await factory.create_best_of_list(title="Winter", activity_ids=activity_ids, **WINTER)

    highlights = (await client.get("/highlights", params=TRIP)).json()

    assert [best_of_list["title"] for best_of_list in highlights["lists"]] == ["Spring"]


async def test_campaign_of_the_trip_opens_with_its_dates(client, factory):
    campaign = await factory.create_campaign(**SPRING)

    assert (await client.get(f"/campaigns/{campaign.id}", params=TRIP)).status_code == 200


async def test_past_dates_do_not_bring_back_an_ended_campaign(client, factory, activity_ids):
    await factory.create_campaign(ends_on=date(2027, 1, 10), activity_ids=activity_ids)
    parameters = TRIP | {"fromDate": "2027-01-08", "toDate": "2027-01-12"}

    assert (await client.get("/highlights", params=parameters)).json()["campaigns"] == []


async def test_card_shows_the_first_session_of_the_trip(client, factory, create_class):
    session = await create_class("Clay", "2027-03-06T10:00")
    await factory.create_session(session.activity_id, session.starts_at - timedelta(weeks=1))

    detail = (await client.get(f"/activities/{session.activity_id}", params=TRIP)).json()

    assert detail["availability"]["startsAt"] == "2027-03-06T10:00:00-06:00"


async def test_reversed_trip_dates_are_refused(client):
    response = await client.get("/highlights", params=TRIP | {"toDate": "2027-03-01"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["toDate"])
