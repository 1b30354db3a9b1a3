import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from puddlehop.plans.invite_codes import ALPHABET, CODE_LENGTH
from puddlehop.plans.models import Plan, PlanMember
from tests.social import block_user, create_plan, get_error, get_json, post_json

NOT_FOUND = (404, "invite_not_found")


async def request_join(client, invite_code):
    return await client.post("/plans/join", json={"inviteCode": invite_code})


def test_code_has_sixty_bits():
    assert len(set(ALPHABET)) ** CODE_LENGTH >= 2**60


@pytest.mark.parametrize(
    "text",
    [
        "7g2km9q01tbd",
        " 7G2K M9Q0 1TBD\n",
        "7G2K–M9QO–lTBD",
        "７Ｇ２Ｋ-M9Q0-1TBD\u200b",
        "puddlehop://links/invites/7G2K-M9Q0-1TBD",
        "Join my plan (https://example.com/links/invites/7G2K-M9Q0-1TBD?utm_source=chat).",
    ],
)
async def test_code_works_as_people_type_or_paste_it(family, plan, database, text):
    await database.execute(update(Plan).values(invite_code="7G2K-M9Q0-1TBD"))
    await database.commit()

    assert (await post_json(family, "/plans/join", inviteCode=text))["id"] == plan["id"]


async def test_joining_again_adds_no_member(member, plan):
    joined_plan = await post_json(member, "/plans/join", inviteCode=plan["inviteUrl"])

    assert len(joined_plan["members"]) == 2


async def test_guest_preview_gives_the_title_only(client, plan):
    preview = await get_json(client, "/plans/invite-preview", inviteCode=plan["inviteCode"])

    assert preview == {"title": "Museum day", "planId": None}


async def test_preview_gives_the_plan_id_to_members_only(family, member, plan):
    previews = [
        await get_json(user, "/plans/invite-preview", inviteCode=plan["inviteCode"])
        for user in (family, member)
    ]

    assert [preview["planId"] for preview in previews] == [None, plan["id"]]


async def test_reset_replaces_the_code(owner, family, plan, plan_path):
    new_code = (await post_json(owner, f"{plan_path}/invite-code"))["inviteCode"]

    assert get_error(await request_join(family, plan["inviteCode"])) == NOT_FOUND
    assert (await request_join(family, new_code)).is_success


async def test_removed_member_cannot_return_with_the_old_code(owner, member, plan, plan_path):
    await owner.delete(f"{plan_path}/members/{member.user_id}")

    assert get_error(await request_join(member, plan["inviteCode"])) == NOT_FOUND


async def test_user_whom_the_owner_blocked_cannot_join(owner, family, plan):
    await block_user(owner, family)

    assert get_error(await request_join(family, plan["inviteCode"])) == NOT_FOUND


async def test_failed_attempts_lock_out_even_a_correct_code_for_an_hour(family, plan, clock):
    for _ in range(20):
        await request_join(family, "WRONG")

    refusal = await request_join(family, plan["inviteCode"])
    clock.advance(timedelta(hours=1))
    retry = await request_join(family, plan["inviteCode"])

    assert (get_error(refusal), retry.status_code) == ((429, "too_many_invite_attempts"), 200)


async def test_correct_codes_are_not_rate_limited(client, plan):
    responses = [await client.get(plan["inviteUrl"]) for _ in range(25)]

    assert {response.status_code for response in responses} == {200}


async def test_concurrent_joins_stop_at_fifty_members(plan, factory, create_user_client):
    for _ in range(47):
        user = await factory.create_user()
        await factory.save_row(PlanMember(plan_id=UUID(plan["id"]), user_id=user.id))
    users = [await create_user_client() for _ in range(5)]

    responses = await asyncio.gather(*(request_join(user, plan["inviteCode"]) for user in users))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


async def test_page_shows_the_title_and_code_but_no_date_or_member(client, plan):
    html = (await client.get(plan["inviteUrl"] + "&utm_source=chat")).text

    assert [text for text in ("Museum day", plan["inviteCode"]) if text not in html] == []
    assert [text for text in ("2027", "July", "Nora", "Priya", plan["id"]) if text in html] == []


async def test_page_escapes_the_title(client, owner):
    plan = await create_plan(owner, title='"><script>alert(1)</script>')

    assert "<script>" not in (await client.get(plan["inviteUrl"])).text


async def test_opening_the_page_does_not_join(family, plan):
    await family.get(plan["inviteUrl"])

    assert (await get_json(family, "/plans"))["items"] == []


async def test_page_limits_unknown_codes(client):
    responses = [await client.get("/links/invites/WRONG%00") for _ in range(21)]

    assert [response.status_code for response in responses] == [404] * 20 + [429]
