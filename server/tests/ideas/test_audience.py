import pytest

from tests.posts import create_idea, create_review, list_feed, list_reviews, send_report


@pytest.fixture
async def co_member(family, create_user_client):
    plan = (await family.post("/plans", json={"title": "Museum day"})).json()
    co_member = await create_user_client()
    response = await co_member.post("/plans/join", json={"inviteCode": plan["inviteCode"]})
    response.raise_for_status()
    return co_member


async def test_idea_for_plan_members_reaches_only_them(
    family, co_member, create_user_client, client
):
    await create_idea(family, audience="planMembers")
    stranger = await create_user_client()
    await stranger.post("/plans", json={"title": "Another plan"})

    feeds = [await list_feed(viewer) for viewer in (family, co_member, stranger, client)]

    assert [len(feed) for feed in feeds] == [1, 1, 0, 0]


async def test_idea_for_plan_members_has_no_city_and_shows_anywhere(family, co_member):
    await create_idea(family, audience="planMembers")

    [idea] = await list_feed(co_member, lat=51.5, lng=-0.1)

    assert idea["cityLabel"] is None


async def test_co_member_can_report_an_idea(family, co_member):
    idea = await create_idea(family, audience="planMembers")

    assert (await send_report(co_member, "idea", idea["id"])).status_code == 204


async def test_block_hides_posts_both_ways(family, co_member, activity):
    for user in (family, co_member):
        await create_review(user, activity)
        await create_idea(user)

    await family.post("/blocks", json={"userId": str(co_member.user_id)})

    for user in (family, co_member):
        posts = await list_feed(user) + await list_reviews(user, activity)
        assert [post["userId"] for post in posts] == [str(user.user_id)] * 2
