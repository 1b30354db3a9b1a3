from datetime import timedelta

import pytest

from tests.paging import fetch_all_items
from tests.social import create_plan, get_error, get_json, post_json, propose_activity

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
OWNER_ROUTES = ["PATCH ", "DELETE ", "POST /invite-code", f"DELETE /members/{UNKNOWN_ID}"]
MEMBER_ROUTES = [
    "GET ",
    "POST /leave",
    "POST /items",
    f"DELETE /items/{UNKNOWN_ID}",
    f"PUT /items/{UNKNOWN_ID}/booking-share",
    f"DELETE /items/{UNKNOWN_ID}/booking-share",
    "GET /comments",
    "POST /comments",
    f"DELETE /comments/{UNKNOWN_ID}",
]


async def request_route(client, plan_path, route):
    method, suffix = route.split(" ")
    body = {"title": "Mine", "text": "Hi", "activityId": UNKNOWN_ID}
    return await client.request(method, plan_path + suffix, json=body)


@pytest.mark.parametrize("route", OWNER_ROUTES + MEMBER_ROUTES)
async def test_plan_does_not_exist_for_a_non_member(family, plan_path, route):
    assert get_error(await request_route(family, plan_path, route)) == (404, "plan_not_found")


@pytest.mark.parametrize("route", OWNER_ROUTES)
async def test_member_cannot_act_as_the_owner(member, plan_path, route):
    assert get_error(await request_route(member, plan_path, route)) == (403, "forbidden")


async def test_member_does_not_see_the_invite(member, plan_path):
    plan = await get_json(member, plan_path)

    assert (plan["inviteCode"], plan["inviteUrl"]) == (None, None)


async def test_plan_date_has_no_time_zone(member, plan_path):
    assert (await get_json(member, plan_path))["date"] == "2027-07-02"


async def test_members_are_listed_with_roles_in_joining_order(member, plan_path):
    members = (await get_json(member, plan_path))["members"]

    assert [(entry["displayName"], entry["role"]) for entry in members] == [
        ("Nora Bennett", "owner"),
        ("Priya Shah", "member"),
    ]


async def test_clearing_the_date_keeps_the_title(owner, plan_path):
    plan = (await owner.patch(plan_path, json={"date": None})).json()

    assert (plan["title"], plan["date"]) == ("Museum day", None)


@pytest.mark.parametrize("title", [None, " ", "a" * 121], ids=range(3))
async def test_invalid_title_is_refused(owner, plan_path, title):
    response = await owner.patch(plan_path, json={"title": title})

    assert get_error(response) == (422, "invalid_request")


async def test_deleted_plan_is_gone_for_its_members(owner, member, plan, plan_path, activity):
    await propose_activity(member, plan, activity)

    await owner.delete(plan_path)

    assert (await get_json(member, "/plans"))["items"] == []


async def test_list_has_upcoming_then_undated_then_past_plans(family, clock):
    today = clock.now().date()
    upcoming_dates = [str(today + timedelta(days=days)) for days in range(12)]
    past_dates = [str(today - timedelta(days=days)) for days in range(1, 12)]
    expected_dates = [*upcoming_dates, None, *past_dates]
    for date in reversed(expected_dates):
        await create_plan(family, date=date)

    plans = await fetch_all_items(family, "/plans")

    assert [plan["date"] for plan in plans] == expected_dates


async def test_leaving_owner_passes_the_plan_to_the_longest_standing_member(
    owner, member, family, plan, plan_path
):
    await post_json(family, "/plans/join", inviteCode=plan["inviteCode"])

    await owner.post(f"{plan_path}/leave")

    assert (await get_json(family, plan_path))["ownerId"] == str(member.user_id)


async def test_last_member_to_leave_deletes_the_plan(owner, member, plan, plan_path):
    await member.post(f"{plan_path}/leave")

    await owner.post(f"{plan_path}/leave")

    response = await owner.post("/plans/join", json={"inviteCode": plan["inviteCode"]})
    assert get_error(response) == (404, "invite_not_found")


async def test_owner_cannot_remove_themselves(owner, plan_path):
    response = await owner.delete(f"{plan_path}/members/{owner.user_id}")

    assert get_error(response) == (422, "invalid_request")


async def test_account_deletion_hands_over_the_plan_without_the_users_text(
    owner, member, plan, plan_path, activity
):
    await propose_activity(owner, plan, activity, comment="Mia loves this")
    await post_json(owner, f"{plan_path}/comments", text="I can drive")

    await owner.delete("/me")

    plan = await get_json(member, plan_path)
    assert (plan["ownerId"], plan["commentCount"]) == (str(member.user_id), 0)
    assert [(item["authorId"], item["comment"]) for item in plan["items"]] == [(None, None)]


async def test_deletion_preview_counts_transferred_and_deleted_plans(owner, plan):
    await create_plan(owner)
    await create_plan(owner)

    preview = await get_json(owner, "/me/deletion-preview")

    assert (preview["transferredPlanCount"], preview["deletedPlanCount"]) == (1, 2)


async def test_plan_runs_a_constant_number_of_queries(
    owner, plan, plan_path, factory, executed_statements
):
    query_counts = []
    for _ in range(3):
        await propose_activity(owner, plan, await factory.create_activity())
        await post_json(owner, f"{plan_path}/comments", text="Hi")
        executed_statements.clear()
        await get_json(owner, plan_path)
        query_counts.append(len(executed_statements))

    assert len(set(query_counts)) == 1
