from datetime import timedelta

from dev.seed import seed_database
from dev.seed.accounts import get_seed_user
from dev.seed.providers import ELENA_EMAIL
from puddlehop.activities.enums import ActivityStatus


async def get_dashboard(provider):
    return (await provider.get("/me/provider/dashboard")).raise_for_status().json()


async def test_new_provider_has_an_empty_checklist_and_no_figures(provider, factory):
    other_activity = await factory.create_activity(rating_avg=5, rating_count=1)
    await factory.create_session(other_activity.id)

    dashboard = await get_dashboard(provider)

    assert set(dashboard["checklist"].values()) == {False}
    assert (dashboard["seats"]["filledPercent"], dashboard["ratingAvg"]) == (None, None)


async def test_seats_cover_the_published_sessions_of_the_next_week(
    provider, activity, create_activity, factory, clock
):
    await factory.create_session(activity.id, capacity=8, booked=6)
    await factory.create_session(activity.id, clock.now() + timedelta(days=8))
    await factory.create_session((await create_activity(status=ActivityStatus.DRAFT)).id)

    seats = (await get_dashboard(provider))["seats"]

    assert seats == {"sessionCount": 1, "booked": 6, "capacity": 8, "filledPercent": 75}


async def test_rating_is_weighted_by_review_count(provider, create_activity):
    await create_activity(rating_avg=5, rating_count=3)
    await create_activity(rating_avg=1, rating_count=1)

    dashboard = await get_dashboard(provider)

    assert (dashboard["ratingAvg"], dashboard["ratingCount"]) == (4, 4)


async def test_today_is_the_venues_date(provider, activity, factory, clock):
    _yesterday, morning, evening, tomorrow = [
        str((await factory.create_session(activity.id, clock.now() + timedelta(hours=hours))).id)
        for hours in (-10, -2, 14, 16)
    ]

    dashboard = await get_dashboard(provider)

    assert [session["id"] for session in dashboard["todaySessions"]] == [morning, evening]
    assert [session["id"] for session in dashboard["nextSessions"]] == [tomorrow]


async def test_seeded_provider_has_activities_in_every_status(factory, create_user_client):
    await seed_database(factory)
    elena = await create_user_client(await get_seed_user(factory, ELENA_EMAIL))

    dashboard = await get_dashboard(elena)

    assert dashboard["activityCounts"] == {"draft": 1, "published": 2, "archived": 1}
    assert set(dashboard["checklist"].values()) == {True}
