from datetime import timedelta

from tests.paging import fetch_all_items
from tests.posts import create_review, list_reviews


async def test_pages_hold_each_item_once_newest_first(family, client, activity, clock):
    tip_ids = [(await create_review(family, activity, kind="tip"))["id"] for _ in range(24)]
    clock.advance(timedelta(minutes=1))
    review = await create_review(family, activity)

    items = await fetch_all_items(client, f"/activities/{activity.id}/reviews")

    assert [item["id"] for item in items] == [review["id"], *sorted(tip_ids, reverse=True)]


async def test_list_is_filtered_by_kind(family, activity):
    await create_review(family, activity)
    tip = await create_review(family, activity, kind="tip")

    assert await list_reviews(family, activity, kind="tip") == [tip]


async def test_query_count_is_independent_of_the_page_size(
    create_user_client, family, activity, executed_statements
):
    query_counts = []
    for _ in range(3):
        await create_review(await create_user_client(), activity)
        executed_statements.clear()
        await list_reviews(family, activity)
        query_counts.append(len(executed_statements))

    assert len(set(query_counts)) == 1


async def test_own_list_counts_reviews_and_tips(family, create_user_client, activity):
    await create_review(await create_user_client(), activity)
    for kind in ("review", "tip", "tip"):
        await create_review(family, activity, kind=kind)

    page = (await family.get("/me/reviews", params={"kind": "review"})).json()

    assert (page["reviewCount"], page["tipCount"]) == (1, 2)
    assert [item["activity"]["title"] for item in page["items"]] == ["Stay and Play"]


async def test_author_sees_that_a_review_is_hidden(family, activity, hide_post):
    await hide_post(await create_review(family, activity))

    [review] = (await family.get("/me/reviews")).json()["items"]

    assert (review["hidden"], review["visibility"]) == (True, "hidden")
