from dataclasses import replace
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient, MockTransport

from puddlehop.adapters.apple import AppleClient
from puddlehop.app import close_connections, create_app
from tests.accounts.fake_apple import BUNDLE_ID, SETTINGS, SIGNING_KEYS, FakeApple


@pytest.fixture
def apple(clock):
    return FakeApple(clock)


@pytest.fixture
async def apple_app(app, settings, clock, apple):
    apple_client = AppleClient(SETTINGS, BUNDLE_ID, clock, MockTransport(apple.handle_request))
    apple_app = create_app(settings, replace(app.state.adapters, apple_client=apple_client))
    yield apple_app
    await close_connections(apple_app)


@pytest.fixture
def client(apple_app):
    return AsyncClient(transport=ASGITransport(apple_app), base_url="http://api.test")


async def create_nonce(client):
    return (await client.post("/auth/apple/nonce")).json()["nonce"]


@pytest.fixture
def sign_in_with_apple(client, apple):
    async def sign_in_with_apple(claims=None, **body):
        claims = {"nonce": await create_nonce(client)} | (claims or {})
        credential = {
            "identityToken": apple.sign_token(claims),
            "authorizationCode": apple.issue_code(),
        }
        return await client.post("/auth/apple", json=credential | body)

    return sign_in_with_apple


async def delete_account(client, sign_in_response):
    headers = {"Authorization": f"Bearer {sign_in_response.json()['accessToken']}"}
    return await client.delete("/me", headers=headers)


async def test_first_sign_in_stores_the_name_and_address(sign_in_with_apple):
    user = (await sign_in_with_apple(fullName="Nora Bennett")).json()["user"]

    assert (user["displayName"], user["email"]) == ("Nora Bennett", "nora@example.com")


async def test_later_sign_in_finds_the_user_by_subject(sign_in_with_apple):
    first_user = (await sign_in_with_apple(fullName="Nora Bennett")).json()["user"]

    second_user = (await sign_in_with_apple({"email": None})).json()["user"]

    assert second_user == first_user


@pytest.mark.parametrize("email_verified", [True, "true"])
async def test_verified_address_joins_the_existing_account(
    sign_in_with_apple, factory, email_verified
):
    existing_user = await factory.create_user(email="nora@example.com", display_name="Nora")

    response = await sign_in_with_apple(
        {"email": "Nora@example.com", "email_verified": email_verified}, fullName="Eleanor"
    )

    user = response.json()["user"]
    assert (user["id"], user["displayName"]) == (str(existing_user.id), "Nora")


@pytest.mark.parametrize("email_verified", [False, "false", None])
async def test_unverified_address_is_ignored(sign_in_with_apple, factory, email_verified):
    await factory.create_user(email="nora@example.com")

    response = await sign_in_with_apple({"email_verified": email_verified})

    assert response.json()["user"]["email"] is None


async def test_apples_second_issuer_name_is_accepted(sign_in_with_apple):
    response = await sign_in_with_apple({"iss": "https://account.apple.com"})

    assert response.status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "com.example.other"},
        {"iss": "https://example.com"},
        {"exp": 1},
        {"exp": None},
        {"nonce": "not-issued"},
        {"nonce": None},
    ],
)
async def test_token_with_an_invalid_claim_is_refused(sign_in_with_apple, claims):
    response = await sign_in_with_apple(claims)

    assert response.json()["code"] == "invalid_apple_credential"


async def test_token_with_a_wrong_signature_is_refused(client, apple, sign_in_with_apple):
    claims = {"nonce": await create_nonce(client)}
    token = apple.sign_token(claims, signing_key=SIGNING_KEYS["second"])

    response = await sign_in_with_apple(identityToken=token)

    assert response.json()["code"] == "invalid_apple_credential"


@pytest.mark.parametrize("field", ["identityToken", "authorizationCode"])
async def test_malformed_credential_is_refused(sign_in_with_apple, field):
    response = await sign_in_with_apple(**{field: "malformed é"})

    assert response.json()["code"] == "invalid_apple_credential"


async def test_code_of_another_apple_user_is_refused(apple, sign_in_with_apple):
    response = await sign_in_with_apple(authorizationCode=apple.issue_code("002.sam"))

    assert response.json()["code"] == "invalid_apple_credential"


async def test_nonce_works_once(client, sign_in_with_apple):
    claims = {"nonce": await create_nonce(client)}
    await sign_in_with_apple(claims)

    response = await sign_in_with_apple(claims)

    assert response.json()["code"] == "invalid_apple_credential"


async def test_nonce_expires_after_ten_minutes(client, clock, sign_in_with_apple):
    claims = {"nonce": await create_nonce(client)}
    clock.advance(timedelta(minutes=10))

    response = await sign_in_with_apple(claims)

    assert response.json()["code"] == "invalid_apple_credential"


async def test_rotated_key_is_fetched(apple, clock, sign_in_with_apple):
    await sign_in_with_apple()
    apple.published_key_id = "second"
    clock.advance(timedelta(minutes=1))

    response = await sign_in_with_apple()

    assert response.status_code == 200


async def test_unknown_key_ids_share_one_key_request(apple, sign_in_with_apple):
    token = apple.sign_token({}, key_id="second")

    for _ in range(3):
        await sign_in_with_apple(identityToken=token)

    assert apple.key_request_count == 1


async def test_outage_at_apple_is_reported(apple, sign_in_with_apple):
    apple.is_unreachable = True

    response = await sign_in_with_apple()

    assert (response.status_code, response.json()["code"]) == (503, "apple_unavailable")


async def test_cached_key_outlasts_a_failed_key_request(apple, clock, sign_in_with_apple):
    await sign_in_with_apple()
    apple.broken_path = "/auth/keys"
    clock.advance(timedelta(hours=2))

    response = await sign_in_with_apple()

    assert response.status_code == 200


async def test_failed_key_request_is_repeated_once_a_minute(apple, clock, sign_in_with_apple):
    apple.broken_path = "/auth/keys"
    await sign_in_with_apple()
    apple.broken_path = None

    early_response = await sign_in_with_apple()
    clock.advance(timedelta(minutes=1))
    later_response = await sign_in_with_apple()

    assert (early_response.status_code, later_response.status_code) == (503, 200)


async def test_malformed_token_response_is_reported_as_an_outage(apple, sign_in_with_apple):
    apple.broken_path = "/auth/token"

    response = await sign_in_with_apple()

    assert (response.status_code, response.json()["code"]) == (503, "apple_unavailable")


async def test_deletion_revokes_apples_token(client, apple, sign_in_with_apple):
    sign_in_response = await sign_in_with_apple()

    await delete_account(client, sign_in_response)

    assert apple.active_refresh_tokens == set()


async def test_revocation_is_retried_after_an_outage(
    apple_app, client, apple, clock, sign_in_with_apple
):
    sign_in_response = await sign_in_with_apple()
    apple.is_unreachable = True
    response = await delete_account(client, sign_in_response)

    apple.is_unreachable = False
    clock.advance(timedelta(minutes=1))
    await apple_app.state.job_runner.run_due_jobs()

    assert response.status_code == 204
    assert apple.active_refresh_tokens == set()
