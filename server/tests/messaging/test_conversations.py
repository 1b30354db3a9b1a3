import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.paging import fetch_all_items
from tests.social import create_plan, get_error, get_json, post_message, start_conversation


async def request_conversation(client, user_id):
    return await client.post("/conversations", json={"userId": str(user_id)})


async def start_conversations(client, factory, count):
    for _ in range(count):
        (await request_conversation(client, (await factory.create_user()).id)).raise_for_status()


async def test_users_who_start_at_once_share_one_conversation(family, friend):
    pairs = [(family, friend), (friend, family)] * 4

    conversation_ids = await asyncio.gather(*(start_conversation(*pair) for pair in pairs))

    assert len(set(conversation_ids)) == 1


async def test_conversation_with_oneself_is_refused(family):
    response = await request_conversation(family, family.user_id)

    assert get_error(response) == (422, "invalid_request")


async def test_conversation_with_an_unknown_user_is_refused(family):
    response = await request_conversation(family, uuid4())

    assert get_error(response) == (404, "user_not_found")


async def test_twenty_first_new_conversation_in_a_day_is_refused(family, friend, factory):
    await start_conversations(family, factory, 20)

    response = await request_conversation(family, friend.user_id)

    assert get_error(response) == (429, "too_many_conversations")


async def test_existing_conversation_opens_at_the_daily_limit(
    family, friend, factory, conversation_id
):
    await start_conversations(family, factory, 19)

    assert await start_conversation(family, friend) == conversation_id


async def test_list_shows_the_other_user_last_message_and_unread_count(
    family, friend, conversation_id
):
    await post_message(family, conversation_id, "Park?")
    await post_message(friend, conversation_id, "Too cold")
    await post_message(friend, conversation_id, "Museum?")

    [conversation] = (await get_json(family, "/conversations"))["items"]

    assert conversation["otherUser"]["displayName"] == "Priya Shah"
    assert (conversation["lastMessage"]["text"], conversation["unreadCount"]) == ("Museum?", 2)


async def test_list_leaves_out_a_conversation_without_messages(friend, conversation_id):
    assert (await get_json(friend, "/conversations"))["items"] == []


async def test_list_pages_by_latest_message(family, create_user_client, clock):
    conversation_ids = []
    for _ in range(22):
        sender = await create_user_client()
        conversation_ids.insert(0, await start_conversation(sender, family))
        await post_message(sender, conversation_ids[0])
        clock.advance(timedelta(seconds=1))

    conversations = await fetch_all_items(family, "/conversations")

    assert [conversation["id"] for conversation in conversations] == conversation_ids


async def test_conversation_names_a_shared_plan_only(family, friend, conversation_id):
    await create_plan(family, friend, title="Cousins’ play date")
    await create_plan(friend, title="Surprise party")

    conversation = await get_json(family, f"/conversations/{conversation_id}")

    assert conversation["sharedPlanTitle"] == "Cousins’ play date"


async def test_conversation_names_the_other_users_business(
    family, friend, factory, conversation_id
):
    await factory.create_provider(owner_id=friend.user_id, name="Little Acorns")

    conversation = await get_json(family, f"/conversations/{conversation_id}")

    assert conversation["providerName"] == "Little Acorns"


async def test_marking_read_keeps_later_messages_unread(family, friend, conversation_id):
    for _ in range(3):
        await post_message(friend, conversation_id)

    await family.post(f"/conversations/{conversation_id}/read", json={"sequenceNumber": 2})

    assert await get_json(family, "/conversations/unread-total") == {"unreadCount": 1}


async def test_sender_cannot_mark_a_message_read_for_its_recipient(family, friend, conversation_id):
    await post_message(friend, conversation_id)

    await friend.post(f"/conversations/{conversation_id}/read", json={"sequenceNumber": 1})

    assert await get_json(family, "/conversations/unread-total") == {"unreadCount": 1}


@pytest.mark.parametrize(
    "route",
    ["GET ", "GET /messages", "GET /missed-messages?after=0", "POST /messages", "POST /read"],
)
async def test_third_user_cannot_reach_a_conversation(create_user_client, conversation_id, route):
    stranger = await create_user_client()
    method, suffix = route.split(" ")
    body = {"clientMessageId": str(uuid4()), "text": "Hi", "sequenceNumber": 1}

    response = await stranger.request(
        method, f"/conversations/{conversation_id}{suffix}", json=body
    )

    assert get_error(response) == (404, "conversation_not_found")


async def test_account_deletion_removes_an_unanswered_conversation(family, friend, conversation_id):
    await post_message(friend, conversation_id)

    await friend.delete("/me")

    assert (await get_json(family, "/conversations"))["items"] == []
    assert await get_json(family, "/conversations/unread-total") == {"unreadCount": 0}
