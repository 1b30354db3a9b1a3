from datetime import timedelta

import pytest


def list_tokens(push_service):
    return [push.token for push in push_service.sent_pushes]


async def test_push_reaches_each_device_once(
    family, create_user_client, register_token, send_notification, push_service
):
    await register_token(family, "phone")
    await register_token(family, "phone")
    await register_token(await create_user_client(family.user), "tablet")

    await send_notification(family.user_id)

    assert list_tokens(push_service) == ["phone", "tablet"]


async def test_previous_user_of_a_token_sends_nothing_to_it(
    family, create_user_client, register_token, send_notification, push_service
):
    # The first user signs out offline, which the server never learns.
    await register_token(family, "T")
    next_user = await create_user_client()
    await register_token(next_user, "T")

    await send_notification(family.user_id)
    await send_notification(next_user.user_id)

    assert [push.user_id for push in push_service.sent_pushes] == [next_user.user_id]


async def test_sign_out_removes_only_that_device(
    family, create_user_client, register_token, send_notification, push_service
):
    await register_token(family, "phone")
    await register_token(await create_user_client(family.user), "tablet")

    await family.post("/auth/sign-out", json={"refreshToken": family.refresh_token})
    await send_notification(family.user_id)

    assert list_tokens(push_service) == ["tablet"]


async def test_token_of_an_expired_sign_in_gets_nothing(
    family, register_token, send_notification, push_service, clock
):
    await register_token(family)

    clock.advance(timedelta(days=61))
    await send_notification(family.user_id)

    assert list_tokens(push_service) == []


async def test_token_that_the_sender_drops_is_not_used_again(
    family, register_token, send_notification, push_service
):
    await register_token(family, "T")
    push_service.invalid_tokens.add("T")
    await send_notification(family.user_id)

    push_service.invalid_tokens.clear()
    await send_notification(family.user_id)

    assert list_tokens(push_service) == []


async def test_only_the_ten_newest_tokens_are_kept(
    family, register_token, send_notification, push_service, clock
):
    for token in "abcdefghijk":
        await register_token(family, token)
        clock.advance(timedelta(seconds=1))

    await send_notification(family.user_id)

    assert list_tokens(push_service) == list("bcdefghijk")


@pytest.mark.parametrize(
    ("field", "value"),
    [("token", ""), ("token", "a b"), ("token", "a" * 1025), ("platform", "web")],
)
async def test_invalid_registration_names_the_field(family, field, value):
    body = {"token": "T", "platform": "android", field: value}

    response = await family.post("/me/device-tokens", json=body)

    assert list(response.json()["fields"]) == [field]
