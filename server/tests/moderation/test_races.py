"""Moderation against the deletion of an author's account on another connection."""

import asyncio

import pytest
from sqlalchemy import text

from puddlehop.accounts.models import User
from puddlehop.workflows.account_deletion import AccountDeletion, delete_account
from tests.locks import wait_until_blocked
from tests.posts import create_review, send_report
from tests.social import create_plan, post_json


@pytest.fixture
async def author(create_user_client):
    return await create_user_client()


@pytest.fixture
async def comment(family, author):
    plan = await create_plan(family, author)
    return await post_json(author, f"/plans/{plan['id']}/comments", text="Buy my lessons")


@pytest.fixture
def request_during_deletion(database, author, clock):
    """Start `request` while the author is locked, and delete the account once it has to wait."""

    async def request_during_deletion(request):
        user = await database.get(User, author.user_id, with_for_update=True)
        task = asyncio.create_task(request)
        await wait_until_blocked(database, task)
        await delete_account(AccountDeletion(database, user, clock.now(), delete_reviews=True))
        await database.commit()
        return await task

    return request_during_deletion


async def test_report_of_a_review_waits_for_the_deletion(
    family, author, activity, request_during_deletion
):
    review = await create_review(author, activity)

    response = await request_during_deletion(send_report(family, "review", review["id"]))

    assert response.status_code == 404


async def test_report_of_a_comment_waits_for_the_deletion(family, comment, request_during_deletion):
    response = await request_during_deletion(send_report(family, "planComment", comment["id"]))

    assert response.status_code == 404


async def test_queue_loads_when_a_listed_comment_loses_its_copy(
    database, family, editor, comment, request_during_deletion
):
    await send_report(family, "planComment", comment["id"])
    # Stops the request after it has read the cases.
    await database.execute(text("LOCK TABLE reported_versions"))

    response = await request_during_deletion(editor.get("/editor/queue"))

    assert response.status_code == 200
