import asyncio
from datetime import timedelta
from statistics import mean

import pytest

from tests.posts import (
    create_review,
    get_rating,
    get_summary,
    list_items,
    list_reviews,
    send_report,
)


def build_answers(**answers):
    return [{"amenity": amenity, "isFound": is_found} for amenity, is_found in answers.items()]


async def test_summary_has_the_mean_and_the_histogram(create_user_client, client, activity):
    for rating in (5, 5, 4, 1):
        await create_review(await create_user_client(), activity, rating=rating)

    summary = await get_summary(client, activity)

    assert (summary["ratingAvg"], summary["ratingCount"]) == (3.75, 4)
    assert [bucket["count"] for bucket in summary["histogram"]] == [2, 1, 0, 0, 1]


async def test_edit_changes_the_rating(family, activity):
    review = await create_review(family, activity, rating=5)

    await family.patch(f"/reviews/{review['id']}", json={"rating": 2})

    assert await get_rating(family, activity) == (2, 1)


async def test_deleting_the_last_review_clears_the_rating(family, activity):
    review = await create_review(family, activity)

    await family.delete(f"/reviews/{review['id']}")

    assert await get_rating(family, activity) == (0, 0)


async def test_rating_is_exact_after_concurrent_changes(
    create_user_client, editor, hide_post, activity
):
    users = [await create_user_client() for _ in range(9)]
    restored, edited, deleted, reported, _anonymised, _erased = [
        await create_review(user, activity, rating=3) for user in users[:6]
    ]
    await hide_post(restored)
    [case] = await list_items(editor, "/editor/queue")

    await asyncio.gather(
        editor.post(f"/editor/queue/{case['id']}/keep"),
        users[0].patch(f"/reviews/{restored['id']}", json={"rating": 5}),
        *(users[1].patch(f"/reviews/{edited['id']}", json={"rating": each}) for each in (1, 2, 4)),
        *(users[2].delete(f"/reviews/{deleted['id']}") for _ in range(2)),
        users[4].delete("/me"),
        users[5].delete("/me", params={"deleteReviews": True}),
        *(create_review(user, activity, rating=4) for user in users[6:]),
        *(send_report(user, "review", reported["id"]) for user in users[6:]),
    )

    ratings = [review["rating"] for review in await list_reviews(editor, activity)]
    assert await get_rating(editor, activity) == (mean(ratings), 6)


async def test_each_familys_latest_answer_counts_once(family, create_user_client, activity, clock):
    neighbour = await create_user_client()
    await create_review(neighbour, activity, amenityAnswers=build_answers(cafe=True))
    await create_review(family, activity, amenityAnswers=build_answers(cafe=True, parking=True))
    clock.advance(timedelta(days=3))

    await create_review(family, activity, kind="tip", amenityAnswers=build_answers(cafe=False))

    summary = await get_summary(family, activity)
    assert summary["confirmingFamilyCount"] == 2
    assert summary["amenities"] == [
        {"amenity": "parking", "foundCount": 1, "notFoundCount": 0},
        {"amenity": "cafe", "foundCount": 1, "notFoundCount": 1},
    ]


async def test_deleting_the_latest_answer_restores_the_previous_one(family, activity, clock):
    await create_review(family, activity, amenityAnswers=build_answers(cafe=True))
    clock.advance(timedelta(days=1))
    answers = build_answers(cafe=False)
    tip = await create_review(family, activity, kind="tip", amenityAnswers=answers)

    await family.delete(f"/reviews/{tip['id']}")

    assert (await get_summary(family, activity))["confirmingFamilyCount"] == 1


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(364, 1), (365, 0)])
async def test_answer_expires_after_a_year_despite_text_edits(
    family, activity, clock, elapsed_days, expected_count
):
    answers = build_answers(cafe=True)
    review = await create_review(family, activity, amenityAnswers=answers)
    clock.advance(timedelta(days=elapsed_days))

    changes = {"text": "Corrected a typo here.", "amenityAnswers": answers}
    await family.patch(f"/reviews/{review['id']}", json=changes)

    assert (await get_summary(family, activity))["confirmingFamilyCount"] == expected_count


async def test_summary_says_who_can_review(client, family, provider, create_user_client, factory):
    activity = await factory.create_activity(provider_id=provider.provider_id)
    review = await create_review(family, activity)
    viewers = [client, provider, await create_user_client(), family]

    summaries = [await get_summary(viewer, activity) for viewer in viewers]

    assert [(each["eligibility"], each["canReview"], each["ownReview"]) for each in summaries] == [
        ("signInRequired", False, None),
        ("ownActivity", False, None),
        ("allowed", True, None),
        ("alreadyReviewed", False, review),
    ]


async def test_guests_summary_reads_no_review(client, family, activity, executed_statements):
    await create_review(family, activity)
    executed_statements.clear()

    await get_summary(client, activity)

    assert [each for each in executed_statements if "FROM reviews" in each] == []
