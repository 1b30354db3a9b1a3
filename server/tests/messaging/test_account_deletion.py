import pytest
from sqlalchemy import select

from puddlehop.jobs.models import Job
from puddlehop.messaging.models import Conversation
from puddlehop.messaging.pushes import PUSH_DELAY
from tests.social import get_error, get_json, post_message


@pytest.fixture
async def thread_path(family, friend, conversation_id):
    await post_message(friend, conversation_id, "First")
    await post_message(family, conversation_id, "Own")
    await post_message(friend, conversation_id, "Last")
    return f"/conversations/{conversation_id}/messages"


async def test_other_user_keeps_only_their_own_messages(family, friend, thread_path):
    await friend.delete("/me")

    messages = (await get_json(family, thread_path))["items"]
    assert [message["text"] for message in messages] == ["Own"]


async def test_list_shows_the_last_remaining_message_without_the_user(family, friend, thread_path):
    await friend.delete("/me")

    [conversation] = (await get_json(family, "/conversations"))["items"]
    assert (conversation["otherUser"], conversation["lastMessage"]["text"]) == (None, "Own")
    assert conversation["memberIds"] == [str(family.user_id)]


async def test_deleted_user_cannot_be_messaged(family, friend, conversation_id, thread_path):
    await friend.delete("/me")

    response = await post_message(family, conversation_id)

    assert get_error(response) == (403, "recipient_unavailable")


async def test_push_to_a_deleted_user_is_dropped(database, friend, advance_time, thread_path):
    await friend.delete("/me")

    await advance_time(PUSH_DELAY)

    assert await database.scalar(select(Job.id).filter_by(name="push_message")) is None


async def test_second_deletion_removes_the_conversation(database, family, friend, thread_path):
    await friend.delete("/me")

    await family.delete("/me")

    assert await database.scalar(select(Conversation.id)) is None
