import pytest

from tests.posts import decide_case, list_items, send_report
from tests.social import create_plan, post_json


@pytest.fixture
async def author(create_user_client):
    return await create_user_client(display_name="Chris M.")


@pytest.fixture
async def comments_path(family, author):
    return f"/plans/{(await create_plan(family, author))['id']}/comments"


@pytest.fixture
async def comment(family, author, comments_path):
    """A comment by `author` that `family` has reported."""
    comment = await post_json(author, comments_path, text="Buy my lessons")
    (await send_report(family, "planComment", comment["id"])).raise_for_status()
    return comment


async def test_editor_sees_the_text_and_author(editor, comment):
    [case] = await list_items(editor, "/editor/queue")

    content = case["content"]
    assert (content["text"], content["author"]["displayName"]) == ("Buy my lessons", "Chris M.")


async def test_non_member_cannot_report_a_comment(editor, comment):
    assert (await send_report(editor, "planComment", comment["id"])).status_code == 404


async def test_author_can_be_reported_as_well(family, author, editor, comment):
    await send_report(family, "user", author.user_id)

    cases = await list_items(editor, "/editor/queue")

    assert sorted(case["targetType"] for case in cases) == ["planComment", "user"]


async def test_removal_deletes_the_comment(family, editor, comments_path, comment):
    await decide_case(editor, "remove")

    assert await list_items(family, comments_path) == []


async def test_deleted_comment_stays_in_the_queue(author, editor, comments_path, comment):
    await author.delete(f"{comments_path}/{comment['id']}")

    [case] = await list_items(editor, "/editor/queue")

    assert case["content"]["text"] == "Buy my lessons"


async def test_decision_about_a_deleted_comment_is_logged(author, editor, comments_path, comment):
    await author.delete(f"{comments_path}/{comment['id']}")

    await decide_case(editor, "remove")

    [entry] = await list_items(editor, "/editor/audit-log")
    assert (entry["targetType"], entry["affectedUser"]["id"]) == (
        "planComment",
        str(author.user_id),
    )


async def test_account_deletion_erases_the_case(author, editor, comment):
    await author.delete("/me")

    assert await list_items(editor, "/editor/queue") == []
