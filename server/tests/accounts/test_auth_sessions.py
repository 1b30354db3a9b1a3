import asyncio
from datetime import timedelta

import pytest
from pydantic import SecretStr

from puddlehop.accounts.dependencies import get_current_editor
from puddlehop.accounts.models import Role
from puddlehop.accounts.tokens import TokenSigner
from puddlehop.errors import ForbiddenError


async def get_profile(client, access_token):
    return await client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def sign_out(client, refresh_token):
    return await client.post("/auth/sign-out", json={"refreshToken": refresh_token})


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_access_token_lasts_fifteen_minutes(
    client, sign_in, clock, age_seconds, expected_status
):
    tokens = await sign_in()

    clock.advance(timedelta(seconds=age_seconds))

    assert (await get_profile(client, tokens["accessToken"])).status_code == expected_status


async def test_access_token_signed_with_another_secret_is_refused(client, family, clock):
    signer = TokenSigner(SecretStr("another-secret-of-sufficient-length"))

    response = await get_profile(
        client, signer.encode_access_token(family.auth_session, clock.now())
    )

    assert response.json()["code"] == "unauthorized"


async def test_refresh_token_is_not_an_access_token(client, family):
    response = await get_profile(client, family.refresh_token)

    assert response.status_code == 401


async def test_refresh_gives_a_working_access_token(client, family, clock):
    clock.advance(timedelta(days=59))

    tokens = (await refresh_tokens(client, family.refresh_token)).json()

    assert (await get_profile(client, tokens["accessToken"])).json()["id"] == str(family.user_id)


async def test_refresh_token_expires_after_sixty_days(client, family, clock):
    clock.advance(timedelta(days=60))

    response = await refresh_tokens(client, family.refresh_token)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_refresh_token")


async def test_refresh_extends_the_session(client, family, clock):
    clock.advance(timedelta(days=59))
    tokens = (await refresh_tokens(client, family.refresh_token)).json()

    clock.advance(timedelta(days=59))

    assert (await refresh_tokens(client, tokens["refreshToken"])).status_code == 200


async def test_refresh_whose_response_was_lost_can_be_retried(client, family, clock):
    await refresh_tokens(client, family.refresh_token)
    clock.advance(timedelta(days=3))

    tokens = (await refresh_tokens(client, family.refresh_token)).json()

    assert (await refresh_tokens(client, tokens["refreshToken"])).status_code == 200


async def test_parallel_refreshes_get_the_same_token(client, family):
    requests = [refresh_tokens(client, family.refresh_token) for _ in range(5)]

    responses = await asyncio.gather(*requests)

    assert len({response.json()["refreshToken"] for response in responses}) == 1


async def test_refresh_token_stops_working_once_its_successor_is_used(client, family):
    tokens = (await refresh_tokens(client, family.refresh_token)).json()

    await refresh_tokens(client, tokens["refreshToken"])

    assert (await refresh_tokens(client, family.refresh_token)).status_code == 401


async def test_sign_out_ends_both_tokens_at_once(client, family):
    await sign_out(client, family.refresh_token)

    assert (await family.get("/me")).status_code == 401
    assert (await refresh_tokens(client, family.refresh_token)).status_code == 401


async def test_sign_out_works_after_a_lost_refresh_response(client, family):
    await refresh_tokens(client, family.refresh_token)

    await sign_out(client, family.refresh_token)

    assert (await family.get("/me")).status_code == 401


async def test_sign_out_can_be_repeated(client, family):
    await sign_out(client, family.refresh_token)

    response = await sign_out(client, family.refresh_token)

    assert response.status_code == 204


async def test_sign_out_leaves_other_devices_signed_in(client, family, create_user_client):
    other_device = await create_user_client(family.user)

    await sign_out(client, family.refresh_token)

    assert (await other_device.get("/me")).status_code == 200


async def test_suspension_applies_to_both_tokens_at_once(client, family, database, clock):
    family.user.suspended_at = clock.now()
    await database.commit()

    responses = [await family.get("/me"), await refresh_tokens(client, family.refresh_token)]

    assert [response.json()["code"] for response in responses] == ["account_suspended"] * 2


@pytest.mark.parametrize("role", [Role.FAMILY, Role.PROVIDER])
async def test_editor_dependency_refuses_other_roles(factory, role):
    user = await factory.create_user(role=role)

    with pytest.raises(ForbiddenError):
        await get_current_editor(user)


async def test_dev_route_returns_a_signed_in_user(client):
    tokens = (await client.post("/dev/users", json={"role": "editor"})).json()

    response = await get_profile(client, tokens["accessToken"])

    assert response.json()["role"] == "editor"


async def test_server_without_apple_settings_says_so(client):
    response = await client.post("/auth/apple/nonce")

    assert (response.status_code, response.json()["code"]) == (503, "apple_not_configured")
