import re

import pytest


@pytest.fixture
def request_code(client, sent_emails):
    async def request_code(email):
        await client.post("/delete-account", data={"email": email})
        return re.search(r"\d{6}", sent_emails[-1].subject)[0]

    return request_code


async def confirm_deletion(client, email, code):
    return await client.post("/delete-account/confirm", data={"email": email, "code": code})


async def test_correct_code_deletes_the_account(client, family, request_code):
    code = await request_code(f" {family.user.email.upper()} ")

    response = await confirm_deletion(client, family.user.email, code)

    assert "Your account is deleted" in response.text
    assert (await family.get("/me")).status_code == 401


async def test_incorrect_code_deletes_nothing(client, family, request_code):
    code = await request_code(family.user.email)

    response = await confirm_deletion(client, family.user.email, f"{(int(code) + 1) % 10**6:06}")

    assert "That code isn’t right" in response.text
    assert (await family.get("/me")).status_code == 200


async def test_code_of_another_address_deletes_nothing(client, family, request_code):
    code = await request_code("other@example.com")

    response = await confirm_deletion(client, family.user.email, code)

    assert "That code no longer works" in response.text
    assert (await family.get("/me")).status_code == 200


async def test_suspended_user_can_delete_the_account(client, factory, clock, request_code):
    user = await factory.create_user(suspended_at=clock.now())

    response = await confirm_deletion(client, user.email, await request_code(user.email))

    assert "Your account is deleted" in response.text


async def test_first_step_does_not_reveal_whether_an_account_exists(client, factory):
    form = {"email": "sam@example.com"}
    without_account = await client.post("/delete-account", data=form)
    await factory.create_user(**form)

    with_account = await client.post("/delete-account", data=form)

    assert with_account.text == without_account.text


async def test_verified_address_without_an_account_is_told_so(client, request_code):
    code = await request_code("sam@example.com")

    response = await confirm_deletion(client, "sam@example.com", code)

    assert "No account found" in response.text


async def test_invalid_address_is_kept_as_text_beside_its_error(client):
    response = await client.post("/delete-account", data={"email": '"><b>sam'})

    assert "Enter an email address" in response.text
    assert 'value="&#34;&gt;&lt;b&gt;sam"' in response.text


async def test_failed_email_is_reported(client, fakes):
    fakes.email_sender.is_failing = True

    response = await client.post("/delete-account", data={"email": "sam@example.com"})

    assert "We couldn’t send the email" in response.text


async def test_sixth_code_in_an_hour_is_refused(client, request_code):
    for _ in range(5):
        await request_code("sam@example.com")

    response = await client.post("/delete-account", data={"email": "sam@example.com"})

    assert "too many codes" in response.text


async def test_error_keeps_the_choice_to_delete_reviews(client):
    form = {"email": "sam@example.com", "code": "12", "delete_reviews": "on"}

    response = await client.post("/delete-account/confirm", data=form)

    assert 'name="delete_reviews" checked' in response.text
