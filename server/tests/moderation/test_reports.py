import asyncio
from uuid import uuid4

import pytest

from puddlehop.activities.enums import ActivityStatus
from puddlehop.moderation.models import ReportTargetType
from tests.posts import (
    create_idea,
    create_review,
    get_rating,
    list_feed,
    list_items,
    list_reviews,
    send_report,
)


async def test_three_reports_from_one_account_hide_nothing(family, create_user_client, activity):
    review = await create_review(family, activity)
    reporter = await create_user_client()

    responses = await asyncio.gather(
        *(send_report(reporter, "review", review["id"]) for _ in range(3))
    )

    assert {response.status_code for response in responses} == {204}
    assert await list_reviews(reporter, activity) == [review]


async def test_two_accounts_hide_nothing(family, create_user_client, client, activity):
    review = await create_review(family, activity)

    for _ in range(2):
        await send_report(await create_user_client(), "review", review["id"])

    assert [each["id"] for each in await list_reviews(client, activity)] == [review["id"]]


async def test_three_accounts_hide_a_review_and_change_the_rating(
    family, create_user_client, activity, hide_post
):
    other_review = await create_review(await create_user_client(), activity, rating=5)

    await hide_post(await create_review(family, activity, rating=1))

    assert await list_reviews(family, activity) == [other_review]
    assert await get_rating(family, activity) == (5, 1)


async def test_three_concurrent_accounts_hide_an_idea(family, create_user_client, client):
    idea = await create_idea(family)
    reporters = [await create_user_client() for _ in range(3)]

    await asyncio.gather(*(send_report(each, "idea", idea["id"]) for each in reporters))

    assert await list_feed(client) == []


async def test_tip_has_one_case_under_either_type(family, create_user_client, editor, activity):
    tip = await create_review(family, activity, kind="tip")

    for target_type in ("review", "tip"):
        await send_report(await create_user_client(), target_type, tip["id"])

    [case] = await list_items(editor, "/editor/queue")
    assert (case["targetType"], case["reportCount"]) == ("tip", 2)


async def test_reports_only_queue_an_activity(create_user_client, editor, activity):
    reporters = [await create_user_client() for _ in range(4)]

    await asyncio.gather(*(send_report(each, "activity", activity.id) for each in reporters))

    assert [case["reportCount"] for case in await list_items(editor, "/editor/queue")] == [4]
    assert (await reporters[0].get(f"/activities/{activity.id}")).status_code == 200


async def test_report_of_a_deleted_account_stops_counting(family, create_user_client, activity):
    review = await create_review(family, activity)

    for _ in range(3):
        reporter = await create_user_client(email="same@example.com")
        await send_report(reporter, "review", review["id"])
        await reporter.delete("/me")

    assert await list_reviews(family, activity) == [review]


@pytest.mark.parametrize("target_type", ReportTargetType)
async def test_unknown_target_is_not_found(family, target_type):
    response = await send_report(family, target_type, uuid4())

    assert (response.status_code, response.json()["code"]) == (404, "report_target_not_found")


async def test_draft_cannot_be_reported(family, factory):
    draft = await factory.create_activity(status=ActivityStatus.DRAFT)

    assert (await send_report(family, "activity", draft.id)).status_code == 404


async def test_idea_for_another_circle_cannot_be_reported(family, create_user_client):
    idea = await create_idea(await create_user_client(), audience="planMembers")

    assert (await send_report(family, "idea", idea["id"])).status_code == 404


async def test_own_review_cannot_be_reported(family, activity):
    review = await create_review(family, activity)

    assert (await send_report(family, "review", review["id"])).json()["code"] == "own_content"


async def test_reports_are_limited_to_fifty_a_day(family, factory):
    for _ in range(50):
        (await send_report(family, "user", (await factory.create_user()).id)).raise_for_status()

    response = await send_report(family, "user", (await factory.create_user()).id)

    assert (response.status_code, response.json()["code"]) == (429, "too_many_reports")
