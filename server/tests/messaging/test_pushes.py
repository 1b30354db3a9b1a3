from datetime import timedelta

import pytest

from puddlehop.messaging.pushes import PUSH_DELAY
from tests.social import block_user, post_message, register_device


@pytest.fixture
async def sent_pushes(fakes, friend):
    await register_device(friend, "T")
    return fakes.push_service.sent_pushes


async def test_recipient_without_a_socket_gets_a_push_to_the_thread(
    family, conversation_id, sent_pushes, advance_time
):
    await post_message(family, conversation_id, "See you at 9:30!")

    await advance_time(PUSH_DELAY)

    assert [(push.title, push.body, push.data) for push in sent_pushes] == [
        ("Sam Rivera", "See you at 9:30!", {"path": f"/links/conversations/{conversation_id}"})
    ]


async def test_push_names_an_activity_that_was_sent_without_text(
    family, factory, conversation_id, sent_pushes, advance_time
):
    activity = await factory.create_activity(title="Story Time")
    await post_message(family, conversation_id, "", activityId=str(activity.id))

    await advance_time(PUSH_DELAY)

    assert [push.body for push in sent_pushes] == ["Shared Story Time"]


async def test_read_message_is_not_pushed(
    family, friend, conversation_id, sent_pushes, advance_time
):
    await post_message(family, conversation_id)
    await friend.post(f"/conversations/{conversation_id}/read", json={"sequenceNumber": 1})

    await advance_time(PUSH_DELAY)

    assert sent_pushes == []


async def test_block_cancels_a_waiting_push(
    family, friend, conversation_id, sent_pushes, advance_time
):
    await post_message(family, conversation_id)
    await block_user(friend, family)

    await advance_time(PUSH_DELAY)

    assert sent_pushes == []


async def test_failed_push_is_retried(family, fakes, conversation_id, sent_pushes, advance_time):
    fakes.push_service.is_failing = True
    await post_message(family, conversation_id)
    await advance_time(PUSH_DELAY)
    fakes.push_service.is_failing = False

    await advance_time(timedelta(minutes=1))

    assert len(sent_pushes) == 1


async def test_message_is_not_pushed_to_a_token_that_another_user_registered(
    family, create_user_client, conversation_id, sent_pushes, advance_time
):
    await register_device(await create_user_client(), "T")
    await post_message(family, conversation_id)

    await advance_time(PUSH_DELAY)

    assert sent_pushes == []
