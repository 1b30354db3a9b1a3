import pytest

DOCUMENT_NAMES = ["terms", "privacy"]


@pytest.mark.parametrize("name", DOCUMENT_NAMES)
async def test_document_gives_the_contact_address(client, override_settings, name):
    override_settings(contact_email="help@example.org")

    response = await client.get(f"/legal/{name}")

    assert "help@example.org" in response.json()["sections"][-1]["paragraphs"][-1]


@pytest.mark.parametrize("name", DOCUMENT_NAMES)
async def test_page_has_the_same_text_as_the_app(client, name):
    document = (await client.get(f"/legal/{name}")).json()

    response = await client.get(f"/{name}")

    assert f"<h1>{document['title']}</h1>" in response.text
    assert document["sections"][0]["paragraphs"][0] in response.text


async def test_unknown_document_is_refused(client):
    response = await client.get("/legal/cookies")

    assert response.status_code == 422
