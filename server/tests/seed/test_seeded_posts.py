from sqlalchemy import func, select

from dev.factories import CHICAGO
from dev.seed import seed_database
from puddlehop.accounts.models import Role
from puddlehop.activities.models import Activity
from puddlehop.posts.models import Visibility
from puddlehop.reviews.models import Review
from tests.posts import list_items


async def test_seeded_ratings_match_the_seeded_reviews(factory, database):
    await seed_database(factory)

    stored = await database.execute(
        select(Activity.id, Activity.rating_count).where(Activity.rating_count > 0)
    )
    recounted = await database.execute(
        select(Review.activity_id, func.count(Review.rating))
        .where(Review.visibility == Visibility.VISIBLE)
        .group_by(Review.activity_id)
    )

    rating_counts = dict(stored.all())
    assert rating_counts == dict(recounted.all())
    assert len(rating_counts) >= 50


async def test_seed_fills_the_feed_and_the_queue(factory, create_user_client):
    await seed_database(factory)
    editor = await create_user_client(role=Role.EDITOR)

    ideas = await list_items(editor, "/ideas", **CHICAGO._asdict())
    cases = await list_items(editor, "/editor/queue")

    assert [idea["cityLabel"] for idea in ideas] == ["Chicago, IL"] * 6
    assert [case["reportCount"] for case in cases] == [3, 1, 2]
