import pytest

from dev.factories import ART_DIRECTORY, CHICAGO


@pytest.fixture
def upload_cover():
    async def upload_cover(user_client):
        content = (ART_DIRECTORY / "covers/pottery.jpg").read_bytes()
        return (await user_client.post("/media", files={"file": content})).json()["url"]

    return upload_cover


@pytest.fixture
async def required_fields(provider, upload_cover):
    """The least that can be published."""
    photo_urls = [await upload_cover(provider)]
    return {"title": "Clay Club", "ageMin": 0, "ageMax": 3, "photoUrls": photo_urls} | (
        CHICAGO._asdict()
    )


@pytest.fixture
def create_draft(provider):
    async def create_draft(**fields):
        return (await provider.post("/activities", json=fields)).raise_for_status().json()

    return create_draft


@pytest.fixture
def create_activity(provider, factory):
    """Create a published activity of `provider`, with the given columns."""

    async def create_activity(**columns):
        return await factory.create_activity(provider_id=provider.provider_id, **columns)

    return create_activity


@pytest.fixture
async def activity(create_activity):
    return await create_activity()


@pytest.fixture
def search_titles(client):
    async def search_titles(**params):
        response = await client.get("/activities", params=CHICAGO._asdict() | params)
        return [card["title"] for card in response.json()["items"]]

    return search_titles
