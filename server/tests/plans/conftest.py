import pytest

from tests.social import create_plan


@pytest.fixture
async def owner(create_user_client):
    return await create_user_client(display_name="Nora Bennett")


@pytest.fixture
async def member(create_user_client):
    return await create_user_client(display_name="Priya Shah")


@pytest.fixture
async def plan(owner, member):
    return await create_plan(owner, member, date="2027-07-02")


@pytest.fixture
def plan_path(plan):
    return f"/plans/{plan['id']}"


@pytest.fixture
async def activity(factory):
    return await factory.create_activity(title="Little Dino Diggers")
