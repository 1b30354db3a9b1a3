import asyncio
from uuid import uuid4

import pytest

from puddlehop.activities.enums import ActivityStatus
from tests.posts import (
    create_review,
    get_rating,
    get_summary,
    list_reviews,
    send_review,
    upload_picture,
)


async def test_review_is_public_with_its_author(family, client, activity):
    await create_review(family, activity, rating=4, text="  Lovely staff, small groups.\n")

    [review] = await list_reviews(client, activity)

    assert (review["rating"], review["text"]) == (4, "Lovely staff, small groups.")
    assert review["author"] == {
        "id": str(family.user_id),
        "displayName": "Sam Rivera",
        "avatarUrl": None,
    }


async def test_second_review_is_refused(family, activity):
    await create_review(family, activity)

    response = await send_review(family, activity, rating=1)

    assert (response.status_code, response.json()["code"]) == (409, "review_exists")


async def test_existing_review_can_be_fetched_for_editing(family, activity):
    await create_review(family, activity, kind="tip")
    review = await create_review(family, activity)

    response = await family.get(f"/activities/{activity.id}/own-review")

    assert response.json() == review


async def test_concurrent_reviews_by_one_user_store_one(family, activity):
    responses = await asyncio.gather(*(send_review(family, activity) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


async def test_tips_are_unlimited_and_unrated(family, activity):
    tips = [await create_review(family, activity, kind="tip", rating=1) for _ in range(3)]

    assert [tip["rating"] for tip in tips] == [None] * 3
    assert await get_rating(family, activity) == (0, 0)
    assert (await get_summary(family, activity))["tipCount"] == 3


@pytest.mark.parametrize("kind", ["review", "tip"])
async def test_retried_post_is_stored_once(family, activity, kind):
    fields = {"kind": kind, "clientRequestId": str(uuid4())}

    posts = await asyncio.gather(*(create_review(family, activity, **fields) for _ in range(3)))

    assert await list_reviews(family, activity) == posts[:1]
    assert len({post["id"] for post in posts}) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "Too short"},
        {"text": "Short" + " " * 10},
        {"text": "x" * 2001},
        {"text": "Ten letters\0"},
        {"rating": None},
        {"rating": 0},
        {"rating": 6},
        {"rating": 4.5},
        {"photoUrls": ["http://api.test/photo.jpg"] * 7},
    ],
)
async def test_invalid_field_is_named(family, activity, fields):
    response = await send_review(family, activity, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(fields))


async def test_own_photo_is_attached(family, activity):
    photo_url = await upload_picture(family)

    review = await create_review(family, activity, photoUrls=[photo_url])

    assert review["photoUrls"] == [photo_url]


async def test_another_users_photo_is_refused(family, create_user_client, activity):
    photo_url = await upload_picture(await create_user_client())

    response = await send_review(family, activity, photoUrls=[photo_url])

    assert response.json()["code"] == "unknown_photo"


async def test_provider_cannot_review_its_own_activity(provider, factory):
    activity = await factory.create_activity(provider_id=provider.provider_id)

    response = await send_review(provider, activity)

    assert (response.status_code, response.json()["code"]) == (403, "own_activity")


async def test_draft_cannot_be_reviewed(family, factory):
    draft = await factory.create_activity(status=ActivityStatus.DRAFT)

    response = await send_review(family, draft)

    assert response.status_code == 404


async def test_edit_keeps_omitted_fields(family, activity, clock):
    review = await create_review(family, activity, photoUrls=[await upload_picture(family)])

    response = await family.patch(f"/reviews/{review['id']}", json={"rating": 2})

    assert response.json() == review | {"rating": 2, "editedAt": review["createdAt"]}


async def test_activity_can_be_reviewed_again_after_deletion(family, activity):
    review = await create_review(family, activity, rating=1)
    await family.delete(f"/reviews/{review['id']}")

    await create_review(family, activity, rating=4)

    assert await get_rating(family, activity) == (4, 1)


@pytest.mark.parametrize(
    ("method", "path"), [("PATCH", "/reviews"), ("DELETE", "/reviews"), ("GET", "/me/reviews")]
)
async def test_only_the_author_manages_a_review(family, editor, activity, method, path):
    review = await create_review(family, activity)

    response = await editor.request(method, f"{path}/{review['id']}", json={"rating": 1})

    assert response.status_code == 404
    assert await list_reviews(family, activity) == [review]
