import asyncio

import pytest

from dev.factories import CHICAGO
from puddlehop.accounts.models import Role


@pytest.mark.parametrize(
    ("role", "expected_role"), [(Role.FAMILY, "provider"), (Role.EDITOR, "editor")]
)
async def test_role_after_creating_a_provider(create_user_client, role, expected_role):
    user = await create_user_client(role=role)

    await user.post("/providers", json={"name": "Clay Club", "description": "Pots"})

    assert (await user.get("/me")).json()["role"] == expected_role


async def test_concurrent_requests_create_one_provider(family):
    responses = await asyncio.gather(
        *(family.post("/providers", json={"name": "Clay Club"}) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_guest_cannot_create_a_provider(client):
    response = await client.post("/providers", json={"name": "Clay Club"})

    assert response.status_code == 401


async def test_family_has_no_provider_to_edit(family):
    response = await family.patch("/me/provider", json={"name": "Clay Club"})

    assert (response.status_code, response.json()["code"]) == (403, "provider_required")


async def test_edit_keeps_omitted_fields(create_provider_client):
    provider = await create_provider_client(name="Clay Club")

    await provider.patch("/me/provider", json={"phone": "+44 20 7946 0000"})

    profile = (await provider.get("/me/provider")).json()
    assert (profile["name"], profile["phone"]) == ("Clay Club", "+44 20 7946 0000")


async def test_provider_cannot_verify_itself(provider):
    response = await provider.patch("/me/provider", json={"verified": True})

    assert response.json()["verified"] is False


@pytest.mark.parametrize(
    ("text", "expected_website"),
    [
        (" Example.com ", "https://example.com/"),
        ("www.example.com:8080/classes", "https://www.example.com:8080/classes"),
        ("HTTP://example.com/a", "http://example.com/a"),
        ("", None),
        (None, None),
    ],
)
async def test_website_is_accepted_as_typed(provider, text, expected_website):
    response = await provider.patch("/me/provider", json={"website": text})

    assert response.json()["website"] == expected_website


@pytest.mark.parametrize(
    "changes",
    [
        {"website": "javascript:alert(1)"},
        {"website": "ftp://example.com"},
        {"website": "hello@example.com"},
        {"website": "my site"},
        {"website": "example"},
        {"phone": "call me"},
        {"name": " "},
        {"name": None},
    ],
)
async def test_invalid_field_is_refused_by_name(provider, changes):
    response = await provider.patch("/me/provider", json=changes)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(changes))


async def test_renamed_provider_is_found_by_its_new_name(provider, client, factory):
    await factory.create_activity(provider_id=provider.provider_id)

    await provider.patch("/me/provider", json={"name": "Zephyr Studio"})

    response = await client.get("/activities", params=CHICAGO._asdict() | {"q": "zephyr"})
    assert len(response.json()["items"]) == 1


async def test_dev_route_signs_in_a_provider(client):
    sign_in = (await client.post("/dev/providers", json={"providerName": "Clay Club"})).json()

    headers = {"Authorization": f"Bearer {sign_in['accessToken']}"}
    assert (await client.get("/me/provider", headers=headers)).json()["name"] == "Clay Club"
