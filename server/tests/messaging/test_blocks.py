from tests.social import block_user, get_error, get_json, post_message

UNAVAILABLE = (403, "recipient_unavailable")


async def test_block_stops_messages_both_ways(family, friend, conversation_id):
    await block_user(family, friend)

    responses = [await post_message(user, conversation_id) for user in (family, friend)]

    assert [get_error(response) for response in responses] == [UNAVAILABLE, UNAVAILABLE]


async def test_blocked_user_cannot_start_a_conversation(family, friend):
    await block_user(family, friend)

    response = await friend.post("/conversations", json={"userId": str(family.user_id)})

    assert get_error(response) == UNAVAILABLE


async def test_suspended_recipient_gives_the_same_error_as_a_block(
    family, friend, factory, clock, conversation_id
):
    friend.user.suspended_at = clock.now()
    await factory.save_row(friend.user)

    assert get_error(await post_message(family, conversation_id)) == UNAVAILABLE


async def test_block_changes_nothing_that_the_blocked_user_reads(family, friend, conversation_id):
    await post_message(family, conversation_id)
    paths = ["/conversations", "/conversations/unread-total", "/blocks"]
    expected = [await get_json(friend, path) for path in paths]

    await block_user(family, friend)

    assert [await get_json(friend, path) for path in paths] == expected


async def test_block_hides_the_conversation_from_the_blocker(family, friend, conversation_id):
    await post_message(friend, conversation_id)

    await block_user(family, friend)

    assert (await get_json(family, "/conversations"))["items"] == []
    assert await get_json(family, "/conversations/unread-total") == {"unreadCount": 0}


async def test_repeated_block_is_listed_once(family, friend):
    await block_user(family, friend)
    await block_user(family, friend)

    users = (await get_json(family, "/blocks"))["items"]

    assert [user["displayName"] for user in users] == ["Priya Shah"]


async def test_unblocking_restores_messages(family, friend, conversation_id):
    await block_user(family, friend)

    await family.delete(f"/blocks/{friend.user_id}")

    assert (await post_message(friend, conversation_id)).is_success


async def test_blocked_user_cannot_remove_the_block(family, friend, conversation_id):
    await block_user(family, friend)

    await friend.delete(f"/blocks/{family.user_id}")

    assert get_error(await post_message(friend, conversation_id)) == UNAVAILABLE


async def test_blocking_oneself_is_refused(family):
    response = await family.post("/blocks", json={"userId": str(family.user_id)})

    assert get_error(response) == (422, "invalid_request")
