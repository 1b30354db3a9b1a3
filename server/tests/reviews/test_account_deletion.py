from tests.posts import (
    create_idea,
    create_review,
    decide_case,
    get_rating,
    get_summary,
    list_feed,
    list_items,
    list_reviews,
    upload_picture,
)


async def test_preview_counts_reviews_and_ideas(family, activity):
    await create_review(family, activity)
    await create_review(family, activity, kind="tip")
    await create_idea(family)

    preview = (await family.get("/me/deletion-preview")).json()

    assert (preview["reviewCount"], preview["ideaCount"]) == (2, 1)


async def test_deletion_anonymises_reviews(family, client, activity):
    photo_url = await upload_picture(family)
    await create_review(family, activity, rating=4, photoUrls=[photo_url])

    await family.delete("/me")

    [review] = await list_reviews(client, activity)
    assert (review["author"], review["userId"], review["photoUrls"]) == (None, None, [])
    assert await get_rating(client, activity) == (4, 1)
    assert (await client.get(photo_url)).status_code == 404


async def test_deletion_withdraws_amenity_answers(family, client, activity):
    await create_review(family, activity, amenityAnswers=[{"amenity": "cafe", "isFound": True}])

    await family.delete("/me")

    assert (await get_summary(client, activity))["amenities"] == []


async def test_switch_deletes_the_reviews_too(family, create_user_client, client, activity):
    await create_review(await create_user_client(), activity, rating=5)
    await create_review(family, activity, rating=1)

    await family.delete("/me", params={"deleteReviews": True})

    assert len(await list_reviews(client, activity)) == 1
    assert await get_rating(client, activity) == (5, 1)


async def test_deletion_removes_ideas(family, client):
    await create_idea(family)

    await family.delete("/me")

    assert await list_feed(client) == []


async def test_deletion_erases_a_hidden_review_and_its_case(family, editor, activity, hide_post):
    await hide_post(await create_review(family, activity))

    await family.delete("/me")

    assert await list_items(editor, "/editor/queue") == []


async def test_anonymised_review_can_be_moderated(
    family, create_user_client, editor, activity, hide_post
):
    other_author = await create_user_client()
    await create_review(other_author, activity, rating=5)
    review = await create_review(family, activity, rating=1)
    await other_author.delete("/me")
    await family.delete("/me")

    await hide_post(review)
    await decide_case(editor, "remove")

    assert await get_rating(editor, activity) == (5, 1)
