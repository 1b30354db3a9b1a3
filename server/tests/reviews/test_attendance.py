from datetime import timedelta

import pytest

from tests.bookings.steps import cancel_booking, create_booking
from tests.posts import create_review, get_summary, list_items, list_reviews

AFTER_THE_SESSION = timedelta(days=2, hours=1)


@pytest.fixture
async def activity(factory, provider):
    return await factory.create_activity(provider_id=provider.provider_id)


@pytest.fixture
async def booking(family, factory, activity):
    return await create_booking(family, await factory.create_session(activity.id))


async def test_only_the_attendees_review_is_marked(
    family, create_user_client, activity, booking, clock
):
    clock.advance(AFTER_THE_SESSION)
    await create_review(family, activity, rating=5)
    await create_review(await create_user_client(), activity, rating=1)

    reviews = await list_reviews(family, activity)

    assert {review["rating"]: review["attended"] for review in reviews} == {5: True, 1: False}


async def test_future_booking_is_not_attendance(family, activity, booking):
    review = await create_review(family, activity)

    assert review["attended"] is False


async def test_cancelled_booking_is_not_attendance(family, activity, booking, clock):
    await cancel_booking(family, booking)

    clock.advance(AFTER_THE_SESSION)

    assert (await get_summary(family, activity))["attendedAt"] is None


async def test_visit_prompts_a_review_in_venue_time(family, activity, booking, clock):
    await create_review(family, activity, kind="tip")
    clock.advance(AFTER_THE_SESSION)

    [prompt] = await list_items(family, "/me/review-prompts")

    assert prompt["activityId"] == str(activity.id)
    assert prompt["attendedAt"] == "2027-01-13T09:00:00-06:00"
    assert (await get_summary(family, activity))["attendedAt"] == prompt["attendedAt"]


async def test_review_ends_the_prompt(family, activity, booking, clock):
    clock.advance(AFTER_THE_SESSION)

    await create_review(family, activity)

    assert await list_items(family, "/me/review-prompts") == []


async def test_prompt_ends_after_thirty_days(family, booking, clock):
    clock.advance(AFTER_THE_SESSION + timedelta(days=30))

    assert await list_items(family, "/me/review-prompts") == []
