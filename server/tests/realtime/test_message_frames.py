from uuid import UUID, uuid4

import pytest

from puddlehop.events import MessageStored, publish_event
from puddlehop.messaging.pushes import PUSH_DELAY
from tests.social import block_user, get_json, post_message, register_device


@pytest.fixture
async def sent_pushes(fakes, friend):
    await register_device(friend)
    return fakes.push_service.sent_pushes


async def test_message_with_a_card_reaches_both_users(
    open_socket, family, friend, factory, conversation_id
):
    activity = await factory.create_activity(title="Story Time")
    sender, recipient = await open_socket(family), await open_socket(friend)

    answer = await sender.send_message(conversation_id, activityId=str(activity.id))

    assert answer["message"]["activity"]["title"] == "Story Time"
    assert await recipient.receive_frame() == answer


async def test_acknowledged_message_is_already_stored(open_socket, family, friend, conversation_id):
    socket = await open_socket(family)

    answer = await socket.send_message(conversation_id)

    thread = await get_json(friend, f"/conversations/{conversation_id}/messages")
    assert thread["items"] == [answer["message"]]


async def test_repeat_is_acknowledged_again_and_delivered_once(
    open_socket, collect_frames, family, friend, conversation_id
):
    sender, recipient = await open_socket(family), await open_socket(friend)
    repeated = {"clientMessageId": str(uuid4())}

    answers = [await sender.send_message(conversation_id, **repeated) for _ in range(2)]

    assert answers[0] == answers[1]
    assert await collect_frames(friend, recipient) == [answers[0]]


async def test_third_user_cannot_send_to_a_conversation(
    open_socket, create_user_client, conversation_id
):
    socket = await open_socket(await create_user_client())
    client_message_id = str(uuid4())

    answer = await socket.send_message(conversation_id, clientMessageId=client_message_id)

    assert (answer["code"], answer["clientMessageId"]) == (
        "conversation_not_found",
        client_message_id,
    )


async def test_third_user_receives_nothing(
    open_socket, collect_frames, create_user_client, family, conversation_id
):
    stranger = await create_user_client()
    socket = await open_socket(stranger)

    await post_message(family, conversation_id)

    assert await collect_frames(stranger, socket) == []


async def test_block_stops_messages_between_open_sockets(
    open_socket, collect_frames, family, friend, conversation_id
):
    sockets = {user: await open_socket(user) for user in (family, friend)}
    await block_user(family, friend)

    answers = [await socket.send_message(conversation_id) for socket in sockets.values()]

    assert [answer["code"] for answer in answers] == ["recipient_unavailable"] * 2
    assert [await collect_frames(user, socket) for user, socket in sockets.items()] == [[], []]


async def test_block_between_storage_and_delivery_stops_the_delivery(
    open_socket, collect_frames, family, friend, conversation_id, database
):
    sender = await open_socket(family)
    message_id = UUID((await sender.send_message(conversation_id))["message"]["id"])
    recipient = await open_socket(friend)
    await block_user(friend, family)
    event = MessageStored(
        message_id=message_id, sender_id=family.user_id, recipient_id=friend.user_id
    )

    await publish_event(database, event)
    await database.commit()

    assert await collect_frames(friend, recipient) == []


async def test_delivery_to_a_socket_cancels_the_push(
    open_socket, collect_frames, family, friend, conversation_id, sent_pushes, advance_time
):
    socket = await open_socket(friend)
    await post_message(family, conversation_id)
    await socket.receive_frame()
    await collect_frames(friend, socket)

    await advance_time(PUSH_DELAY)

    assert sent_pushes == []


async def test_only_the_message_without_a_receipt_is_pushed(
    open_socket, family, friend, conversation_id, sent_pushes, advance_time
):
    socket = await open_socket(friend, sendsReceipts=True)
    await post_message(family, conversation_id, "Confirmed")
    message = (await socket.receive_frame())["message"]
    await socket.send_frame("message.received", messageId=message["id"])
    # Frames are handled in order, so this answer follows the receipt.
    await socket.send_message(conversation_id)
    await post_message(family, conversation_id, "Unconfirmed")
    await socket.receive_frame()

    await advance_time(PUSH_DELAY)

    assert [push.body for push in sent_pushes] == ["Unconfirmed"]


async def test_senders_receipt_does_not_cancel_the_push(
    open_socket, family, conversation_id, sent_pushes, advance_time
):
    socket = await open_socket(family, sendsReceipts=True)
    message = (await socket.send_message(conversation_id))["message"]
    await socket.send_frame("message.received", messageId=message["id"])
    await socket.send_message(conversation_id)

    await advance_time(PUSH_DELAY)

    assert len(sent_pushes) == 2
