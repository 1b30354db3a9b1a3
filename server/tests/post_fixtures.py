"""Fixtures that the conftest of each of reviews, ideas, moderation and editor imports."""

import pytest

from puddlehop.accounts.models import Role
from tests.posts import send_report


@pytest.fixture
async def activity(factory):
    return await factory.create_activity()


@pytest.fixture
async def editor(create_user_client):
    return await create_user_client(role=Role.EDITOR, display_name="Dana Whitfield")


@pytest.fixture
def hide_post(create_user_client):
    """Report a review, tip or idea from three new accounts, and return their clients."""

    async def hide_post(post):
        reporters = [await create_user_client() for _ in range(3)]
        for reporter in reporters:
            (await send_report(reporter, post.get("kind", "idea"), post["id"])).raise_for_status()
        return reporters

    return hide_post
