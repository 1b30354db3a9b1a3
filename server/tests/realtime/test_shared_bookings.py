import pytest

from tests.social import book_session, create_plan, propose_activity


@pytest.fixture
async def plan(family, friend):
    return await create_plan(family, friend)


@pytest.fixture
async def activity(factory, provider):
    return await factory.create_activity(provider_id=provider.provider_id)


@pytest.fixture
async def session(factory, activity):
    return await factory.create_session(activity.id)


@pytest.fixture
async def share_path(family, plan, activity, session):
    item = await propose_activity(family, plan, activity, sessionId=str(session.id))
    return f"/plans/{plan['id']}/items/{item['id']}/booking-share"


@pytest.fixture
def collect_types(subscribe_to_plan, collect_frames, family, plan):
    """Return the types of the frames that the plan's owner is sent during `request`."""

    async def collect_types(request):
        socket = await subscribe_to_plan(family, plan)
        await request
        return [frame["type"] for frame in await collect_frames(family, socket)]

    return collect_types


async def test_shared_confirmation_updates_the_plan(collect_types, friend, session, share_path):
    await friend.put(share_path)

    frame_types = await collect_types(book_session(friend, session))

    assert frame_types == ["plan.updated"]


async def test_shared_cancellation_updates_the_plan(collect_types, friend, session, share_path):
    booking = await book_session(friend, session)
    await friend.put(share_path)

    frame_types = await collect_types(friend.post(f"/bookings/{booking['id']}/cancel"))

    assert frame_types == ["plan.updated"]


async def test_shared_move_updates_the_plan(
    collect_types, factory, friend, activity, session, share_path
):
    booking = await book_session(friend, session)
    await friend.put(share_path)
    body = {"sessionId": str((await factory.create_session(activity.id)).id)}

    frame_types = await collect_types(friend.post(f"/bookings/{booking['id']}/move", json=body))

    assert frame_types == ["plan.updated"]


async def test_private_booking_sends_no_frame(collect_types, friend, session, share_path):
    frame_types = await collect_types(book_session(friend, session))

    assert frame_types == []
