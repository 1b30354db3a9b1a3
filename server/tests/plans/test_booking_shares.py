import pytest

from tests.social import book_session, get_json, propose_activity


@pytest.fixture
async def activity(factory):
    provider = await factory.create_provider(owner_id=(await factory.create_user()).id)
    return await factory.create_activity(provider_id=provider.id)


@pytest.fixture
async def session(factory, activity):
    return await factory.create_session(activity.id)


@pytest.fixture
async def share_path(owner, plan, plan_path, activity, session):
    item = await propose_activity(owner, plan, activity, sessionId=str(session.id))
    return f"{plan_path}/items/{item['id']}/booking-share"


async def get_item(client, plan_path):
    return (await get_json(client, plan_path))["items"][0]


async def test_booking_is_private_by_default(owner, member, plan_path, session, share_path):
    await book_session(member, session)

    items = [await get_item(user, plan_path) for user in (owner, member)]

    assert [(item["bookedMemberIds"], item["hasBooked"]) for item in items] == [
        ([], False),
        ([], True),
    ]


async def test_shared_booking_is_shown(owner, member, plan_path, session, share_path):
    await book_session(member, session)

    await member.put(share_path)

    assert (await get_item(owner, plan_path))["bookedMemberIds"] == [str(member.user_id)]


async def test_cancelled_booking_is_no_longer_shown(owner, member, plan_path, session, share_path):
    booking = await book_session(member, session)
    await member.put(share_path)

    await member.post(f"/bookings/{booking['id']}/cancel")

    assert (await get_item(owner, plan_path))["bookedMemberIds"] == []


async def test_unshared_booking_is_no_longer_shown(owner, member, plan_path, session, share_path):
    await book_session(member, session)
    await member.put(share_path)

    await member.delete(share_path)

    assert (await get_item(owner, plan_path))["bookedMemberIds"] == []


async def test_booking_of_another_session_is_not_shown(
    owner, member, plan_path, activity, factory, share_path
):
    await book_session(member, await factory.create_session(activity.id))

    await member.put(share_path)

    assert (await get_item(owner, plan_path))["bookedMemberIds"] == []


async def test_any_session_counts_for_a_proposal_without_one(
    owner, member, plan, plan_path, activity, session
):
    item = await propose_activity(owner, plan, activity)
    await book_session(member, session)

    await member.put(f"{plan_path}/items/{item['id']}/booking-share")

    assert (await get_item(owner, plan_path))["bookedMemberIds"] == [str(member.user_id)]
