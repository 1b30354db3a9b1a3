import pytest

from dev.factories import CHICAGO
from tests.paging import fetch_all_items


@pytest.fixture
def search(client):
    """GET a search route from the centre of Chicago, and return the body of its 200 response."""

    async def get_body(path="/activities", **parameters):
        response = await client.get(path, params=CHICAGO._asdict() | parameters)
        assert response.status_code == 200, response.text
        return response.json()

    return get_body


@pytest.fixture
def search_titles(search):
    async def get_titles(**parameters):
        return [card["title"] for card in (await search(**parameters))["items"]]

    return get_titles


@pytest.fixture
def search_all_pages(client):
    async def get_cards(**parameters):
        return await fetch_all_items(client, "/activities", **CHICAGO._asdict() | parameters)

    return get_cards


@pytest.fixture
def create_activities(factory):
    """Create `count` activities of one provider, with the same columns."""

    async def create_rows(count, **columns):
        provider = await factory.create_provider()
        return [
            await factory.create_activity(provider_id=provider.id, **columns) for _ in range(count)
        ]

    return create_rows
