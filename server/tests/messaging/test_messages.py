import asyncio
from uuid import uuid4

import pytest

from puddlehop.activities.enums import ActivityStatus
from tests.paging import fetch_all_items
from tests.social import get_error, get_json, post_message


async def fetch_thread(client, conversation_id):
    return await fetch_all_items(client, f"/conversations/{conversation_id}/messages")


async def fetch_missed_messages(client, conversation_id, after):
    return await get_json(client, f"/conversations/{conversation_id}/missed-messages", after=after)


async def test_thread_pages_from_the_newest_message(family, friend, conversation_id):
    for index in range(25):
        await post_message(family, conversation_id, str(index))

    messages = await fetch_thread(friend, conversation_id)

    assert [message["text"] for message in messages] == [str(i) for i in reversed(range(25))]


async def test_concurrent_repeats_store_one_message(family, conversation_id):
    repeated = {"clientMessageId": str(uuid4())}

    await asyncio.gather(*(post_message(family, conversation_id, **repeated) for _ in range(6)))
    await post_message(family, conversation_id)

    messages = await fetch_thread(family, conversation_id)
    assert [message["sequenceNumber"] for message in messages] == [2, 1]


async def test_catch_up_during_concurrent_sends_has_no_gap(family, friend, conversation_id):
    sends = asyncio.gather(*(post_message(user, conversation_id) for user in [family, friend] * 15))
    numbers = [0]

    while numbers[-1] < 30:
        page = await fetch_missed_messages(friend, conversation_id, numbers[-1])
        numbers += [message["sequenceNumber"] for message in page["items"]]
    await sends

    assert numbers == list(range(31))


async def test_catch_up_says_when_more_remain(family, conversation_id):
    for _ in range(101):
        await post_message(family, conversation_id)

    pages = [await fetch_missed_messages(family, conversation_id, after) for after in (0, 100)]

    assert [(len(page["items"]), page["hasMore"]) for page in pages] == [(100, True), (1, False)]


async def test_activity_can_be_sent_without_text(family, friend, factory, conversation_id):
    activity = await factory.create_activity(title="Story Time")

    await post_message(family, conversation_id, "", activityId=str(activity.id))

    [message] = await fetch_thread(friend, conversation_id)
    assert message["activity"]["title"] == "Story Time"


async def test_message_outlives_its_unpublished_activity(family, factory, conversation_id):
    activity = await factory.create_activity()
    await post_message(family, conversation_id, activityId=str(activity.id))
    activity.status = ActivityStatus.ARCHIVED
    await factory.save_row(activity)

    [message] = await fetch_thread(family, conversation_id)

    assert (message["activityId"], message["activity"]) == (str(activity.id), None)


async def test_draft_activity_cannot_be_attached(family, factory, conversation_id):
    draft = await factory.create_activity(status=ActivityStatus.DRAFT)

    response = await post_message(family, conversation_id, activityId=str(draft.id))

    assert get_error(response) == (404, "activity_not_found")


@pytest.mark.parametrize("text", ["", " \n ", "a" * 2001, "a\0b"], ids=range(4))
async def test_invalid_text_is_refused(family, conversation_id, text):
    response = await post_message(family, conversation_id, text)

    assert get_error(response) == (422, "invalid_request")


async def test_thread_runs_a_constant_number_of_queries(
    family, factory, conversation_id, executed_statements
):
    query_counts = []
    for _ in range(3):
        activity = await factory.create_activity()
        await post_message(family, conversation_id, activityId=str(activity.id))
        executed_statements.clear()
        await fetch_thread(family, conversation_id)
        query_counts.append(len(executed_statements))

    assert len(set(query_counts)) == 1
