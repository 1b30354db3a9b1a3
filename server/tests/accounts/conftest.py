import re

import pytest

EMAIL = "nora@example.com"


@pytest.fixture
def request_code(client, sent_emails):
    """Request a code and return it as read from the email."""

    async def request_code(email=EMAIL):
        response = await client.post("/auth/email/request", json={"email": email})
        assert response.status_code == 204
        return re.search(r"\d{6}", sent_emails[-1].body).group()

    return request_code


@pytest.fixture
def verify_code(client):
    async def verify_code(code, email=EMAIL):
        return await client.post("/auth/email/verify", json={"email": email, "code": code})

    return verify_code


@pytest.fixture
def sign_in(request_code, verify_code):
    async def sign_in(email=EMAIL):
        return (await verify_code(await request_code(email), email)).json()

    return sign_in
