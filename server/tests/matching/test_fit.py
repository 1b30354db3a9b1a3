from datetime import date

import pytest

from dev.factories import CHICAGO

CENTER = CHICAGO._asdict()


async def get_first_card(client, **parameters):
    return (await client.get("/activities", params=CENTER | parameters)).json()["items"][0]


async def list_titles(client, **parameters):
    response = await client.get("/activities", params=CENTER | parameters)
    return [card["title"] for card in response.json()["items"]]


def get_statuses(item):
    return {child["nickname"]: child["status"] for child in item["fit"]["children"]}


async def test_card_says_which_children_it_suits(family, mia, leo, create_class):
    await create_class("Tumbling", age_min_months=24, age_max_months=59)

    card = await get_first_card(family)

    assert get_statuses(card) == {"Mia": "fits", "Leo": "tooYoung"}


async def test_detail_says_when_a_child_will_be_old_enough(family, leo, create_class):
    session = await create_class("Tumbling", age_min_months=24, age_max_months=59)

    detail = (await family.get(f"/activities/{session.activity_id}")).json()

    assert detail["fit"]["children"][0]["oldEnoughOn"] == "2028-03-01"


async def test_card_uses_the_age_on_the_date_of_its_session(family, mia, create_class):
    await create_class("Under Fours", "2027-02-01T10:00", age_max_months=47)

    assert get_statuses(await get_first_card(family)) == {"Mia": "tooOld"}


async def test_each_session_has_the_fit_of_its_own_venue_date(family, mia, factory, create_class):
    # 23:00 in Chicago is already February in UTC.
    session = await create_class("Under Fours", "2027-01-31T23:00", age_max_months=47)
    await factory.create_session(session.activity_id, session.starts_at.replace(month=3))

    page = (await family.get(f"/activities/{session.activity_id}/sessions")).json()

    assert [get_statuses(item)["Mia"] for item in page["items"]] == ["fits", "tooOld"]


@pytest.mark.parametrize(
    ("age_min_months", "age_max_months", "expected_status"),
    [(0, 12, "tooOld"), (0, 13, "fits"), (24, 60, "fits"), (25, 60, "tooYoung")],
)
async def test_unknown_birth_month_fits_if_any_month_would_in_cards_and_in_search(
    family, factory, age_min_months, age_max_months, expected_status
):
    child = await factory.create_child(family.user_id, birth_year=2025)
    await factory.create_activity(age_min_months=age_min_months, age_max_months=age_max_months)

    card = await get_first_card(family)
    titles = await list_titles(family, childId=child.id)

    assert get_statuses(card) == {"Mia": expected_status}
    assert bool(titles) == (expected_status == "fits")


async def test_pregnancy_only_activity_suits_no_child(family, mia, factory):
    await factory.create_activity(participants=["pregnancy"])

    assert get_statuses(await get_first_card(family)) == {"Mia": "pregnancyOnly"}


@pytest.mark.parametrize(
    ("due_date", "expected"), [(date(2027, 1, 20), True), (date(2027, 1, 19), False)]
)
async def test_activity_suits_a_pregnancy_until_the_due_date(
    create_user_client, create_class, due_date, expected
):
    parent = await create_user_client(due_date=due_date)
    await create_class("Bump Yoga", "2027-01-20T10:00", participants=["pregnancy"])

    assert (await get_first_card(parent))["fit"]["suitsPregnancy"] is expected


async def test_guest_gets_no_fit_and_runs_only_the_search_query(
    client, mia, factory, executed_statements
):
    await factory.create_activity()
    executed_statements.clear()

    card = await get_first_card(client)

    assert "fit" not in card
    assert len(executed_statements) == 1


async def test_response_with_fit_is_marked_private(family, mia):
    response = await family.get("/activities", params=CENTER)

    assert response.headers["Cache-Control"] == "private"


async def test_card_in_a_plan_has_the_fit_of_each_viewer(family, mia, create_user_client, factory):
    friend = await create_user_client()
    await factory.create_child(friend.user_id, nickname="Noor")
    plan = (await family.post("/plans", json={"title": "Saturday"})).json()
    await friend.post("/plans/join", json={"inviteCode": plan["inviteCode"]})
    activity = await factory.create_activity()
    await family.post(f"/plans/{plan['id']}/items", json={"activityId": str(activity.id)})

    response = await friend.get(f"/plans/{plan['id']}")

    assert get_statuses(response.json()["items"][0]["activity"]) == {"Noor": "fits"}
    assert "Mia" not in response.text


async def test_search_by_children_lists_what_suits_them_all(family, mia, leo, factory):
    await factory.create_activity(title="Babies", age_max_months=18)
    await factory.create_activity(title="Under Sixes", age_max_months=71)

    assert await list_titles(family, childId=[mia.id, leo.id]) == ["Under Sixes"]


async def test_search_by_child_uses_the_age_on_the_searched_date(family, mia, create_class):
    await create_class("Under Fours", "2027-02-06T10:00", age_max_months=47)
    await create_class("Fours", "2027-02-06T10:00", age_min_months=48)

    assert await list_titles(family, childId=mia.id, fromDate="2027-02-06") == ["Fours"]


async def test_count_and_clusters_filter_by_child(family, leo, factory):
    await factory.create_activity(age_max_months=18)
    await factory.create_activity(age_min_months=36)
    parameters = CENTER | {"childId": leo.id}
    viewport = {"south": 41, "north": 43, "west": -88, "east": -87}

    count = await family.get("/activities/count", params=parameters)
    clusters = await family.get("/activities/clusters", params=parameters | viewport)

    assert count.json()["count"] == clusters.json()["items"][0]["count"] == 1


async def test_search_refuses_the_child_of_another_user(create_user_client, mia):
    stranger = await create_user_client()

    response = await stranger.get("/activities", params=CENTER | {"childId": mia.id})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["childId"])


async def test_search_by_child_refuses_a_guest(client, mia):
    response = await client.get("/activities", params=CENTER | {"childId": mia.id})

    assert response.status_code == 401
