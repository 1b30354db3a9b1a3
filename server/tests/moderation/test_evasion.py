import pytest

from tests.posts import (
    IDEA_TEXT,
    REVIEW_TEXT,
    create_idea,
    create_review,
    decide_case,
    get_rating,
    get_summary,
    list_items,
    list_reviews,
    send_idea,
    send_report,
    send_review,
)


async def test_editing_does_not_unhide(family, activity, hide_post):
    review = await create_review(family, activity)
    await hide_post(review)

    response = await family.patch(f"/reviews/{review['id']}", json={"text": "Quite different."})

    assert response.json()["hidden"] is True
    assert await get_rating(family, activity) == (0, 0)


async def test_reposted_hidden_review_stays_hidden(family, activity, hide_post):
    review = await create_review(family, activity)
    await hide_post(review)
    await family.delete(f"/reviews/{review['id']}")

    repost = await create_review(family, activity, text="Quite different words.")

    assert repost["hidden"] is True


@pytest.mark.parametrize("kind", ["review", "tip"])
async def test_repost_keeps_its_open_reports(family, create_user_client, activity, kind):
    post = await create_review(family, activity, kind=kind)
    for _ in range(2):
        await send_report(await create_user_client(), kind, post["id"])
    await family.delete(f"/reviews/{post['id']}")
    repost = await create_review(family, activity, kind=kind)

    await send_report(await create_user_client(), kind, repost["id"])

    assert await list_reviews(family, activity) == []


async def test_text_of_a_hidden_review_cannot_return_as_a_tip(family, activity, hide_post):
    await hide_post(await create_review(family, activity))

    response = await send_review(family, activity, kind="tip")

    assert (response.status_code, response.json()["code"]) == (409, "post_hidden")


async def test_deleted_post_stays_in_the_queue(family, editor, activity, hide_post):
    review = await create_review(family, activity)
    await hide_post(review)

    await family.delete(f"/reviews/{review['id']}")

    [case] = await list_items(editor, "/editor/queue")
    assert (case["content"]["text"], case["content"]["isDeleted"]) == (REVIEW_TEXT, True)
    assert await list_items(family, "/me/reviews") == []


async def test_keeping_a_deleted_post_does_not_publish_it(family, editor, activity, hide_post):
    review = await create_review(family, activity)
    await hide_post(review)
    await family.delete(f"/reviews/{review['id']}")

    await decide_case(editor, "keep")

    assert await list_reviews(family, activity) == []
    assert await get_rating(family, activity) == (0, 0)


async def test_removed_review_cannot_be_edited(family, editor, activity, hide_post):
    review = await create_review(family, activity)
    await hide_post(review)
    await decide_case(editor, "remove")

    response = await family.patch(f"/reviews/{review['id']}", json={"rating": 1})

    assert (response.status_code, response.json()["code"]) == (409, "post_removed")


async def test_removed_review_cannot_be_deleted_and_reposted(family, editor, activity, hide_post):
    review = await create_review(family, activity)
    await hide_post(review)
    await decide_case(editor, "remove")
    await family.delete(f"/reviews/{review['id']}")

    response = await send_review(family, activity, text="Quite different words.")

    assert response.json()["code"] == "post_removed"
    assert (await get_summary(family, activity))["eligibility"] == "reviewRemoved"


async def test_removed_idea_cannot_return_with_other_punctuation(family, editor, hide_post):
    idea = await create_idea(family)
    await hide_post(idea)
    await decide_case(editor, "remove")
    await family.delete(f"/ideas/{idea['id']}")

    response = await send_idea(family, text=f"{IDEA_TEXT.upper()} !!")

    assert response.json()["code"] == "post_removed"
