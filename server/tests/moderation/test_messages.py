from uuid import uuid4

import pytest

from tests.posts import decide_case, list_items, send_report


@pytest.fixture
async def messages(family, create_user_client):
    """Two messages that another user has sent to `family`."""
    sender = await create_user_client(display_name="Chris M.")
    response = await sender.post("/conversations", json={"userId": str(family.user_id)})
    path = f"/conversations/{response.json()['id']}/messages"
    return [
        (await sender.post(path, json={"clientMessageId": str(uuid4()), "text": text})).json()
        for text in ("We live on Elm Street", "Buy my lessons")
    ]


async def test_editor_sees_only_the_reported_message(family, editor, messages):
    await send_report(family, "message", messages[1]["id"])

    response = await editor.get("/editor/queue")

    content = response.json()["items"][0]["content"]
    assert (content["text"], content["author"]["displayName"]) == ("Buy my lessons", "Chris M.")
    assert "Elm Street" not in response.text


async def test_outsider_cannot_report_a_message(editor, messages):
    assert (await send_report(editor, "message", messages[0]["id"])).status_code == 404


async def test_message_can_be_reported_after_a_block(family, messages):
    await family.post("/blocks", json={"userId": messages[0]["senderId"]})

    assert (await send_report(family, "message", messages[0]["id"])).status_code == 204


async def test_removal_replaces_the_text_of_that_message(family, editor, messages):
    await send_report(family, "message", messages[1]["id"])

    await decide_case(editor, "remove")

    thread = await list_items(family, f"/conversations/{messages[0]['conversationId']}/messages")
    assert [message["text"] for message in thread] == [
        "This message was removed by a moderator.",
        "We live on Elm Street",
    ]
