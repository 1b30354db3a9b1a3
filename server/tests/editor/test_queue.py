import asyncio
from datetime import timedelta

import pytest

from tests.paging import fetch_all_items
from tests.posts import (
    REVIEW_TEXT,
    create_idea,
    create_review,
    decide_case,
    get_rating,
    list_feed,
    list_items,
    list_reviews,
    send_report,
)


async def test_queue_groups_reports_and_gives_context(family, create_user_client, editor, activity):
    review = await create_review(family, activity, rating=1)
    for reason in ("Offensive", "Spam", "Spam"):
        await send_report(await create_user_client(), "review", review["id"], reason)

    [case] = await list_items(editor, "/editor/queue")

    content = case["content"]
    assert case["reasons"] == [{"reason": "Spam", "count": 2}, {"reason": "Offensive", "count": 1}]
    assert (content["text"], content["rating"], content["isHidden"]) == (REVIEW_TEXT, 1, True)
    assert (content["activityTitle"], content["author"]["id"]) == (activity.title, review["userId"])


async def test_queue_pages_hold_each_case_once(family, editor, factory):
    user_ids = [str((await factory.create_user()).id) for _ in range(23)]
    for user_id in user_ids:
        await send_report(family, "user", user_id)

    cases = await fetch_all_items(editor, "/editor/queue")

    assert sorted(case["targetId"] for case in cases) == sorted(user_ids)
    assert (await editor.get("/editor/overview")).json()["openCaseCount"] == 23


async def test_keeping_restores_a_review_and_its_rating(family, editor, activity, hide_post):
    review = await create_review(family, activity, rating=2)
    await hide_post(review)

    await decide_case(editor, "keep")

    assert await list_reviews(family, activity) == [review]
    assert await get_rating(family, activity) == (2, 1)
    assert await list_items(editor, "/editor/queue") == []


async def test_old_reports_no_longer_count_after_keeping(
    family, create_user_client, editor, activity, hide_post
):
    review = await create_review(family, activity)
    reporters = await hide_post(review)
    await decide_case(editor, "keep")

    for reporter in [*reporters, await create_user_client()]:
        await send_report(reporter, "review", review["id"])

    assert [case["reportCount"] for case in await list_items(editor, "/editor/queue")] == [1]
    assert await list_reviews(family, activity) == [review]


async def test_kept_review_can_be_reported_again_after_an_edit(
    family, editor, activity, hide_post, clock
):
    review = await create_review(family, activity)
    reporters = await hide_post(review)
    await decide_case(editor, "keep")
    clock.advance(timedelta(minutes=1))
    await family.patch(f"/reviews/{review['id']}", json={"text": "Buy cheap lessons from me."})

    for reporter in reporters:
        await send_report(reporter, "review", review["id"])

    assert await list_reviews(family, activity) == []


async def test_removing_a_visible_review_changes_the_rating(family, editor, activity):
    review = await create_review(family, activity)
    await send_report(editor, "review", review["id"])

    await decide_case(editor, "remove")

    assert await get_rating(family, activity) == (0, 0)
    assert (await family.get(f"/me/reviews/{review['id']}")).json()["visibility"] == "removed"


@pytest.mark.parametrize(("decision", "expected_count"), [("keep", 1), ("remove", 0)])
async def test_decision_applies_to_an_idea(family, editor, hide_post, decision, expected_count):
    await hide_post(await create_idea(family))

    await decide_case(editor, decision)

    assert len(await list_feed(family)) == expected_count


async def test_only_one_of_two_concurrent_decisions_applies(family, editor, activity, hide_post):
    await hide_post(await create_review(family, activity))
    [case] = await list_items(editor, "/editor/queue")

    responses = await asyncio.gather(
        *(editor.post(f"/editor/queue/{case['id']}/{each}") for each in ("keep", "remove"))
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_removed_activity_is_gone_for_families(family, editor, activity):
    await send_report(family, "activity", activity.id)

    await decide_case(editor, "remove")

    assert (await family.get(f"/activities/{activity.id}")).status_code == 404


@pytest.mark.parametrize("action", ["restore", "publish", "duplicate"])
async def test_provider_cannot_undo_a_removal(family, editor, provider, factory, action):
    activity = await factory.create_activity(provider_id=provider.provider_id)
    await send_report(family, "activity", activity.id)
    await decide_case(editor, "remove")

    response = await provider.post(f"/activities/{activity.id}/{action}")

    assert (response.status_code, response.json()["code"]) == (409, "activity_removed")


async def test_removing_a_user_suspends_the_account(family, editor, create_user_client):
    await send_report(await create_user_client(), "user", family.user_id)

    await decide_case(editor, "remove")

    assert (await family.get("/me")).json()["code"] == "account_suspended"
