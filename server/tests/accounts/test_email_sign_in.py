import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import select

from puddlehop.accounts.email_codes import CLIENT_LIMIT
from puddlehop.accounts.models import EmailCode


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def post_code_request(client, email="nora@example.com"):
    return await client.post("/auth/email/request", json={"email": email})


async def test_first_sign_in_creates_a_family_account_without_a_name(sign_in):
    user = (await sign_in("nora@example.com"))["user"]

    assert (user["email"], user["role"], user["displayName"]) == ("nora@example.com", "family", "")


async def test_address_is_compared_without_case_or_surrounding_space(sign_in):
    first_user = (await sign_in("nora@example.com"))["user"]

    second_user = (await sign_in("  Nora@Example.COM\n"))["user"]

    assert second_user["id"] == first_user["id"]


async def test_code_is_accepted_as_pasted(request_code, verify_code):
    code = await request_code()

    response = await verify_code(f" {code[:3]}\u00a0{code[3:]}\n")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "email", ["nora", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"]
)
async def test_anything_but_one_address_is_refused(client, email):
    response = await post_code_request(client, email)

    assert list(response.json()["fields"]) == ["email"]


async def test_code_of_another_address_is_refused(request_code, verify_code):
    code = await request_code("nora@example.com")

    response = await verify_code(code, "sam@example.com")

    assert response.json()["code"] == "code_expired"


async def test_code_works_once_even_in_parallel(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_code_expires_after_ten_minutes(request_code, verify_code, clock):
    code = await request_code()

    clock.advance(timedelta(minutes=10))

    assert (await verify_code(code)).json()["code"] == "code_expired"


async def test_new_code_replaces_the_previous_one(request_code, verify_code):
    first_code = await request_code()

    await request_code()

    assert (await verify_code(first_code)).json()["code"] == "code_incorrect"


@pytest.mark.parametrize(("wrong_guess_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(
    request_code, verify_code, wrong_guess_count, expected_status
):
    code = await request_code()

    for _ in range(wrong_guess_count):
        await verify_code(build_wrong_code(code))

    assert (await verify_code(code)).status_code == expected_status


async def test_only_five_of_many_parallel_guesses_are_compared(request_code, verify_code):
    wrong_code = build_wrong_code(await request_code())

    responses = await asyncio.gather(*(verify_code(wrong_code) for _ in range(30)))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"code_incorrect": 5, "code_expired": 25}


async def test_code_is_stored_hashed(request_code, database):
    code = await request_code()

    assert code not in await database.scalar(select(EmailCode.code_hash))


async def test_address_gets_five_codes_an_hour_even_in_parallel(client):
    responses = await asyncio.gather(*(post_code_request(client) for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 3}


async def test_client_address_gets_a_hundred_codes_an_hour(client, database, clock):
    for _ in range(99):
        await CLIENT_LIMIT.consume(database, "127.0.0.1", clock.now())
    await database.commit()

    last_allowed = await post_code_request(client, "a@example.com")
    first_refused = await post_code_request(client, "b@example.com")

    assert last_allowed.status_code == 204
    assert first_refused.json()["code"] == "too_many_codes"


async def test_limit_of_one_client_address_leaves_others_alone(app, database, clock):
    for _ in range(100):
        await CLIENT_LIMIT.consume(database, "127.0.0.1", clock.now())
    await database.commit()
    transport = ASGITransport(app, client=("127.0.0.2", 1234))

    async with AsyncClient(transport=transport, base_url="http://api.test") as other_client:
        response = await post_code_request(other_client)

    assert response.status_code == 204


async def test_mail_server_failure_is_reported(client, fakes):
    fakes.email_sender.is_failing = True

    response = await post_code_request(client)

    assert (response.status_code, response.json()["code"]) == (503, "email_not_sent")


async def test_no_connection_is_held_while_the_email_is_sent(app, client, fakes, monkeypatch):
    connection_counts = []

    async def record_connection_count(_email):
        connection_counts.append(app.state.engine.pool.checkedout())

    monkeypatch.setattr(fakes.email_sender, "send", record_connection_count)

    await post_code_request(client)

    assert connection_counts == [0]


async def test_suspended_user_cannot_sign_in(factory, clock, sign_in):
    await factory.create_user(email="nora@example.com", suspended_at=clock.now())

    body = await sign_in("nora@example.com")

    assert body["code"] == "account_suspended"


async def test_dev_inbox_lists_the_emails_of_one_address_newest_first(client, request_code):
    codes = [await request_code(), await request_code()]
    await request_code("sam@example.com")

    inbox = (await client.get("/dev/emails", params={"to": "nora@example.com"})).json()

    assert [email["subject"][:6] for email in inbox["items"]] == codes[::-1]
