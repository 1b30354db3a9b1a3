from uuid import uuid4

import pytest

from tests.social import block_user, book_session, get_error, get_json, start_conversation


@pytest.fixture
async def organizer(create_user_client):
    return await create_user_client()


@pytest.fixture
async def session(factory, organizer):
    provider = await factory.create_provider(owner_id=organizer.user_id)
    activity = await factory.create_activity(provider_id=provider.id)
    return await factory.create_session(activity.id, capacity=30)


@pytest.fixture
async def bookings(family, friend, session):
    return [await book_session(user, session) for user in (family, friend)]


async def post_session_message(client, session, **fields):
    body = {"clientMessageId": str(uuid4()), "text": "Bring socks"} | fields
    return await client.post(f"/sessions/{session.id}/messages", json=body)


async def get_unread_counts(*clients):
    totals = [await get_json(client, "/conversations/unread-total") for client in clients]
    return [total["unreadCount"] for total in totals]


async def test_each_family_gets_the_message_separately(
    organizer, family, friend, session, bookings
):
    await post_session_message(organizer, session)

    response = await family.get("/conversations")

    assert await get_unread_counts(family, friend) == [1, 1]
    assert str(friend.user_id) not in response.text


async def test_repeated_request_sends_once(organizer, family, friend, session, bookings):
    repeated = {"clientMessageId": str(uuid4())}

    await post_session_message(organizer, session, **repeated)
    await post_session_message(organizer, session, **repeated)

    assert await get_unread_counts(family, friend) == [1, 1]


async def test_family_that_blocked_the_provider_is_skipped(
    organizer, family, friend, session, bookings
):
    await block_user(family, organizer)

    await post_session_message(organizer, session)

    await family.delete(f"/blocks/{organizer.user_id}")
    assert await get_unread_counts(family, friend) == [0, 1]


async def test_family_that_cancelled_is_skipped(organizer, family, friend, session, bookings):
    await family.post(f"/bookings/{bookings[0]['id']}/cancel")

    await post_session_message(organizer, session)

    assert await get_unread_counts(family, friend) == [0, 1]


async def test_session_without_bookings_is_refused(organizer, session):
    assert get_error(await post_session_message(organizer, session)) == (409, "no_booked_families")


async def test_only_the_provider_may_message_a_session(family, session, bookings):
    assert get_error(await post_session_message(family, session)) == (403, "forbidden")


async def test_conversations_with_customers_are_outside_the_daily_limit(
    organizer, session, create_user_client
):
    customers = [await create_user_client() for _ in range(21)]
    for customer in customers:
        await book_session(customer, session)

    conversation_ids = {await start_conversation(organizer, customer) for customer in customers}

    assert len(conversation_ids) == 21
