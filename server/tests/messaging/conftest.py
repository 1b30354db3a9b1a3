import pytest

from tests.social import start_conversation


@pytest.fixture
async def friend(create_user_client):
    return await create_user_client(display_name="Priya Shah")


@pytest.fixture
async def conversation_id(family, friend):
    return await start_conversation(family, friend)
