import pytest
from sqlalchemy import select

from puddlehop.moderation.models import ReportedVersion
from tests.posts import (
    REVIEW_TEXT,
    create_review,
    decide_case,
    list_items,
    send_report,
    upload_picture,
)


@pytest.fixture
async def review(family, create_user_client, activity):
    """A review with a photo that two accounts have reported."""
    review = await create_review(family, activity, photoUrls=[await upload_picture(family)])
    for _ in range(2):
        await send_report(await create_user_client(), "review", review["id"])
    return review


async def get_earlier_versions(editor):
    [case] = await list_items(editor, "/editor/queue")
    return case["content"]["earlierVersions"]


async def test_unedited_post_has_no_earlier_version(editor, review):
    assert await get_earlier_versions(editor) == []


@pytest.mark.parametrize("changes", [{"text": "Quite different."}, {"photoUrls": []}])
async def test_editor_sees_what_was_reported_after_an_edit(family, editor, review, changes):
    await family.patch(f"/reviews/{review['id']}", json=changes)

    assert await get_earlier_versions(editor) == [
        {"text": REVIEW_TEXT, "photoUrls": review["photoUrls"]}
    ]


async def test_decision_erases_the_copies(editor, review, database):
    await decide_case(editor, "keep")

    assert await database.scalar(select(ReportedVersion)) is None


async def test_account_deletion_erases_the_copies(family, editor, review):
    await family.delete("/me")

    assert await get_earlier_versions(editor) == []
